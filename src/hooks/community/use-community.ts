import { useStore } from 'zustand';

import {
	type Community,
	type ConnectionStatus,
	listCommunityRows,
} from '@/domain/community/community';
import type { CommunityMember } from '@/domain/community/member';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import type { DownloadProgress } from '@/services/community/download-tracker';

const INITIAL_STATUS: ConnectionStatus = { state: 'connecting' };

/** Returns the joined communities, in the order of joining. */
export function useCommunities(): readonly Community[] {
	const communities = useJournal((state) => state.communities);
	return [...communities.values()].sort((left, right) => left.joinedAt - right.joinedAt);
}

export function useCommunity(communityId = ''): Community | undefined {
	return useJournal((state) => state.communities.get(communityId));
}

export function useConnectionStatus(communityId: string): ConnectionStatus {
	const { store } = useServices().communities;
	return useStore(store, (state) => state.statusByCommunityId[communityId] ?? INITIAL_STATUS);
}

/** Returns undefined unless a download from the community has lasted over a second. */
export function useDownloadProgress(communityId: string): DownloadProgress | undefined {
	const { store } = useServices().communities;
	return useStore(store, (state) => state.downloadByCommunityId[communityId]);
}

export function useActiveMembers(communityId: string): readonly CommunityMember[] {
	const members = useJournal((state) => state.communityMembers);
	return listCommunityRows(members, communityId).filter(({ status }) => status === 'active');
}
