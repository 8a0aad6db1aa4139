import { useStore } from 'zustand';

import {
	type Community,
	type ConnectionStatus,
	listCommunityRows,
} from '@/domain/community/community';
import type { CommunityMember } from '@/domain/community/member';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';

const INITIAL_STATUS: ConnectionStatus = { state: 'connecting' };

export function useCommunity(communityId = ''): Community | undefined {
	return useJournal((state) => state.communities.get(communityId));
}

export function useConnectionStatus(communityId: string): ConnectionStatus {
	const { store } = useServices().communities;
	return useStore(store, (state) => state.statusByCommunityId[communityId] ?? INITIAL_STATUS);
}

export function useActiveMembers(communityId: string): readonly CommunityMember[] {
	const members = useJournal((state) => state.communityMembers);
	return listCommunityRows(members, communityId).filter(({ status }) => status === 'active');
}

/** Returns the unsent item of a reply, a request or an answer. */
export function useOutboxItem(recordId: string): OutboxItem | undefined {
	const outbox = useJournal((state) => state.outbox);
	return [...outbox.values()].find((item) => item.recordId === recordId);
}
