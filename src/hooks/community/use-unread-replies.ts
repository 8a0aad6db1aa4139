import { useEffect } from 'react';

import { getRowId } from '@/domain/community/community';
import type { CommunityReply } from '@/domain/community/post';
import { useServices } from '@/hooks/use-app';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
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
	const isVisible = useIsScreenVisible();
	const unreadCount = useUnreadReplies().filter(
		(reply) => reply.communityId === communityId && reply.payload.postId === postId,
	).length;

	useEffect(() => {
		if (!isVisible || unreadCount === 0) return;
		markRepliesRead(services, communityId, postId).catch(services.adapters.errorLog.logError);
	}, [services, communityId, postId, isVisible, unreadCount]);
}
