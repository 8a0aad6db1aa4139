import type { Href } from 'expo-router';

import { getDestinationKey } from '@/domain/sharing/destination';
import type { Recipient } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import { useCommunityMembers } from '@/hooks/community/use-member-details';
import {
	type CommunityShareTarget,
	useCommunityShareTargets,
} from '@/hooks/use-community-share-targets';
import { useJournal } from '@/hooks/use-journal';

export interface RecipientOption extends Recipient {
	/** The community through which a member is reached. */
	readonly communityName?: string;
	/** Present if a community cannot take the entry until the user joins one of its topics. */
	readonly joinTopicHref?: Href;
}

function createCommunityOption(target: CommunityShareTarget): RecipientOption {
	const { destination, name, mediaNotice } = target;
	if (!target.isAvailable) return { destination, name, joinTopicHref: target.fixHref };
	const { topicName, fieldIds } = target;
	return { destination, name, post: { topicName, fieldIds, mediaNotice } };
}

/** Returns paired people and members with a conversation, by name, followed by communities. */
export function useRecipientOptions(topic: Topic): readonly RecipientOption[] {
	const peers = useJournal((state) => state.peers);
	const conversations = useJournal((state) => state.conversations);
	const members = useCommunityMembers();
	const communityTargets = useCommunityShareTargets(topic);

	const peerOptions = [...peers.values()].map(({ id, displayName }): RecipientOption => ({
		destination: { kind: 'peer', publicKey: id },
		name: displayName,
	}));
	const memberOptions = members
		.filter(({ person }) => conversations.has(getDestinationKey(person)))
		.map(({ person, name, communityName }) => ({ destination: person, name, communityName }));
	const personOptions = [...peerOptions, ...memberOptions].sort((left, right) =>
		left.name.localeCompare(right.name),
	);
	return [...personOptions, ...communityTargets.map(createCommunityOption)];
}
