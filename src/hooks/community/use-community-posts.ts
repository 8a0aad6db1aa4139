import { group } from 'd3-array';

import { type Community, getRowId, listCommunityRows } from '@/domain/community/community';
import type { CommunityTopic } from '@/domain/community/community-topic';
import {
	type CommunityPost,
	type CommunityReply,
	isInLoadedHistory,
} from '@/domain/community/post';
import type { Entry } from '@/domain/entry';
import { isSameDestination } from '@/domain/sharing/destination';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useJournal } from '@/hooks/use-journal';

import { useOwnKey } from './use-member-details';

export type PostListRow =
	| { readonly kind: 'unsent'; readonly key: string; readonly item: OutboxItem }
	| { readonly kind: 'reply'; readonly key: string; readonly reply: CommunityReply }
	| {
			readonly kind: 'post';
			readonly key: string;
			readonly post: CommunityPost;
			readonly replyCount: number;
			readonly unreadReplyCount: number;
	  };

/** Returns whether a record's author is not blocked. */
export function useUnblockedFilter(
	communityId: string,
): (record: { readonly authorKey: string }) => boolean {
	const blockedMembers = useJournal((state) => state.blockedMembers);
	return ({ authorKey }) => !blockedMembers.has(getRowId(communityId, authorKey));
}

/** Returns the post that `entry` shows, if another member wrote it. */
export function useReceivedPost({ id, origin }: Entry): CommunityPost | undefined {
	const posts = useJournal((state) => state.communityPosts);
	if (origin !== 'community') return undefined;
	return [...posts.values()].find(({ entryId }) => entryId === id);
}

/** Returns the communities that have a post of the user's `entry`, shared now or earlier. */
export function usePostedCommunityIds({ id, grants }: Entry): readonly string[] {
	const posts = useJournal((state) => state.communityPosts);
	const grantedIds = grants.flatMap(({ destination, sentAt }) =>
		destination.kind === 'community' && sentAt !== undefined ? destination.communityId : [],
	);
	const cachedIds = [...posts.values()].flatMap((post) =>
		post.entryId === id ? post.communityId : [],
	);
	return [...new Set([...grantedIds, ...cachedIds])];
}

/** Returns the cached posts in `topic`. */
export function useTopicPosts({ communityId, recordId }: CommunityTopic): readonly CommunityPost[] {
	const posts = useJournal((state) => state.communityPosts);
	return listCommunityRows(posts, communityId).filter(
		({ payload }) => payload.topicId === recordId,
	);
}

function useCommunityReplies(communityId: string): CommunityReply[] {
	const replies = useJournal((state) => state.communityReplies);
	return listCommunityRows(replies, communityId).filter(useUnblockedFilter(communityId));
}

/** Returns the cached replies to a post, oldest first, followed by the user's unsent ones. */
export function usePostReplies(communityId: string, postId: string): readonly CommunityReply[] {
	return useCommunityReplies(communityId)
		.filter(({ payload }) => payload.postId === postId)
		.sort(
			(left, right) =>
				Number(right.isPublished) - Number(left.isPublished) ||
				left.createdAt - right.createdAt,
		);
}

/**
 * Returns the user's unsent posts, their unsent replies to missing posts, the posts with unread
 * replies, and then the rest, newest first.
 */
export function usePostListRows(community: Community): readonly PostListRow[] {
	const { id: communityId } = community;
	const posts = useJournal((state) => state.communityPosts);
	const outbox = useJournal((state) => state.outbox);
	const deletedEntries = useJournal((state) => state.deletedEntries);
	const ownKey = useOwnKey();
	const isUnblocked = useUnblockedFilter(communityId);
	const communityReplies = useCommunityReplies(communityId);
	const repliesByPostId = group(communityReplies, ({ payload }) => payload.postId);

	const unsentRows = [...outbox.values()]
		.filter(
			({ kind, destination }) =>
				kind === 'entry' &&
				isSameDestination(destination, { kind: 'community', communityId }),
		)
		.sort((left, right) => right.sequence - left.sequence)
		.map((item): PostListRow => ({ kind: 'unsent', key: item.recordId, item }));
	const unsentEntryIds = new Set(unsentRows.map(({ key }) => key));
	const unsentRecordIds = new Set([...outbox.values()].map(({ recordId }) => recordId));
	const replyRows = communityReplies
		.filter(
			({ id, payload }) =>
				unsentRecordIds.has(id) && !posts.has(getRowId(communityId, payload.postId)),
		)
		.map((reply): PostListRow => ({ kind: 'reply', key: reply.id, reply }));
	const postRows = listCommunityRows(posts, communityId)
		.filter((post) => isUnblocked(post) && !unsentEntryIds.has(post.entryId))
		// An own post stays listed after its entry is deleted, because the community still has it.
		.filter((post) => post.authorKey === ownKey || !deletedEntries.has(post.entryId))
		.map((post) => {
			const replies = repliesByPostId.get(post.recordId) ?? [];
			return {
				kind: 'post' as const,
				key: post.id,
				post,
				replyCount: post.unloadedReplyCount + replies.length,
				unreadReplyCount: replies.filter(({ isUnread }) => isUnread).length,
			};
		})
		.filter((row) => row.unreadReplyCount > 0 || isInLoadedHistory(community, row.post))
		.sort(
			(left, right) =>
				Math.sign(right.unreadReplyCount) - Math.sign(left.unreadReplyCount) ||
				right.post.receivedAt - left.post.receivedAt,
		);
	return [...unsentRows, ...replyRows, ...postRows];
}
