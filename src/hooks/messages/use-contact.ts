import type { Href } from 'expo-router';

import { getDestinationKey, type Person } from '@/domain/sharing/destination';
import { type MemberReachability, useMemberDetails } from '@/hooks/community/use-member-details';
import { useJournal } from '@/hooks/use-journal';
import type { Correspondent } from '@/services/message/append-message';

export type Reachability = MemberReachability | 'unpaired';

/** The stored details of a conversation's other participant. */
export interface Contact extends Correspondent {
	readonly reachability: Reachability;
	readonly communityName?: string;
	/** A member's screen, with the safety number and blocking. */
	readonly detailsHref?: Href;
}

/** Returns undefined for someone who is not paired, is not a member and has no conversation. */
export function useContact(person: Person): Contact | undefined {
	const conversationName = useJournal(
		(state) => state.conversations.get(getDestinationKey(person))?.name,
	);
	const peerName = useJournal((state) => state.peers.get(person.publicKey)?.displayName);
	const memberDetails = useMemberDetails(person);

	const name = (memberDetails ? memberDetails.name : peerName) ?? conversationName;
	if (name === undefined) return undefined;
	if (memberDetails) return { ...memberDetails, person, name };
	return { person, name, reachability: peerName === undefined ? 'unpaired' : 'reachable' };
}
