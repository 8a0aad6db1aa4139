import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';

import { getRowId, listCommunityRows } from '@/domain/community/community';
import { createMemberNameLookup, type MemberNameLookup } from '@/domain/community/member';
import type { Person } from '@/domain/sharing/destination';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';
import { findIdentity } from '@/stores/selectors';

import { getMemberHref } from './community-hrefs';

export type MemberReachability = 'reachable' | 'blocked' | 'member-left' | 'community-left';

interface MemberDetails {
	/** Distinct within the community. Absent once the user has left it. */
	readonly name?: string;
	readonly communityName?: string;
	readonly reachability: MemberReachability;
	/** The screen with the safety number and Block. */
	readonly detailsHref?: Href;
}

interface ReachableMember {
	readonly person: Person;
	readonly name: string;
	readonly communityName: string;
	readonly joinedAt: number;
}

export function useOwnKey(): string | undefined {
	return useJournal((state) => findIdentity(state)?.id);
}

export function useMemberNameLookup(communityId: string): MemberNameLookup {
	const { t } = useLingui();
	const members = useJournal((state) => state.communityMembers);
	return createMemberNameLookup(listCommunityRows(members, communityId), t`Member`);
}

function getReachability(
	state: JournalState,
	communityId: string,
	memberId: string,
): MemberReachability {
	if (!state.communities.has(communityId)) return 'community-left';
	if (state.blockedMembers.has(memberId)) return 'blocked';
	const member = state.communityMembers.get(memberId);
	return member && member.status !== 'active' ? 'member-left' : 'reachable';
}

/** Returns undefined for a nearby peer. */
export function useMemberDetails(person: Person): MemberDetails | undefined {
	const communityId = person.kind === 'member' ? person.communityId : '';
	const memberId = getRowId(communityId, person.publicKey);
	const getMemberName = useMemberNameLookup(communityId);
	const communityName = useJournal((state) => state.communities.get(communityId)?.name);
	const isListed = useJournal((state) => state.communityMembers.has(memberId));
	const reachability = useJournal((state) => getReachability(state, communityId, memberId));

	if (person.kind !== 'member') return undefined;
	if (!isListed) return { communityName, reachability };
	return {
		name: getMemberName(person.publicKey),
		communityName,
		reachability,
		detailsHref: getMemberHref(memberId),
	};
}

/** Returns every member whom the user can message, across communities. */
export function useCommunityMembers(): readonly ReachableMember[] {
	const communities = useJournal((state) => state.communities);
	const communityMembers = useJournal((state) => state.communityMembers);
	const blockedMembers = useJournal((state) => state.blockedMembers);
	const ownKey = useOwnKey();

	return [...communities.values()].flatMap(({ id: communityId, name: communityName }) => {
		const members = listCommunityRows(communityMembers, communityId);
		const getMemberName = createMemberNameLookup(members);
		return members
			.filter(
				({ id, publicKey, status }) =>
					status === 'active' && publicKey !== ownKey && !blockedMembers.has(id),
			)
			.map(({ publicKey, joinedAt }): ReachableMember => ({
				person: { kind: 'member', communityId, publicKey },
				name: getMemberName(publicKey),
				communityName,
				joinedAt,
			}));
	});
}
