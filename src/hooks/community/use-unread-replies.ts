import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getRowId } from '@/domain/community/community';
import type { CommunityReply } from '@/domain/community/post';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { markRepliesRead } from '@/services/community/post-service';

/** Returns the unread replies to the user's posts in every community, except blocked members'. */
export function useUnreadReplies(): readonly CommunityReply[] {
	const replies = useJournal((state) => state.communityReplies);
	const blockedMembers = useJournal((state) => state.blockedMembers);
	return [...replies.values()].filter(
		({ isUnread, communityId, authorKey }) =>
			isUnread && !blockedMembers.has(getRowId(communityId, authorKey)),
	);
}

/** Marks the replies to a post as read while the user can see its screen. */
export function useMarkRepliesRead(communityId: string, postId: string): void {
	const services = useServices();
	const isFocused = useIsFocused();
	const isLocked = useStore(services.appLock.store, (state) => state.isLocked);
	const unreadCount = useUnreadReplies().filter(
		(reply) => reply.communityId === communityId && reply.payload.postId === postId,
	).length;

	useEffect(() => {
		if (!isFocused || isLocked || unreadCount === 0) return;
		markRepliesRead(services, communityId, postId).catch(services.adapters.errorLog.logError);
	}, [services, communityId, postId, isFocused, isLocked, unreadCount]);
}
