import { min } from 'd3-array';

import { getRowId, listCommunityRows } from '@/domain/community/community';
import { type CommunityPost, isInLoadedHistory } from '@/domain/community/post';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { CACHED_POST_COUNT } from '@tare/protocol/community/limits';
import { deriveRecordId, type PayloadByKind } from '@tare/protocol/community/records';

import { removePostEntry } from './post-entries';

/** Lists a post that the service has just accepted, until the service's own copy arrives. */
export function putSentPost(
	transaction: Transaction,
	communityId: string,
	payload: PayloadByKind['post'],
): void {
	const authorKey = getIdentity(transaction.state).id;
	const recordId = deriveRecordId('post', authorKey, payload.id);
	const id = getRowId(communityId, recordId);
	const savedPost = transaction.findRow('communityPosts', id);
	if (savedPost && savedPost.payload.revision >= payload.revision) return;

	transaction.putRow('communityPosts', {
		id,
		communityId,
		recordId,
		authorKey,
		payload,
		receivedAt: savedPost?.receivedAt ?? transaction.currentTime,
		entryId: payload.id,
		unloadedReplyCount: savedPost?.unloadedReplyCount ?? 0,
	});
}

export function evictPost(transaction: Transaction, postId: string): void {
	const post = transaction.findRow('communityPosts', postId);
	if (!post) return;
	removePostEntry(transaction, post);
	transaction.removeRow('communityPosts', postId);
}

/** Also discards the published replies that are left without a cached post. */
export function evictPosts(
	transaction: Transaction,
	communityId: string,
	posts: readonly CommunityPost[],
): void {
	for (const { id } of posts) evictPost(transaction, id);
	transaction.removeMatchingRows(
		'communityReplies',
		(reply) =>
			reply.communityId === communityId &&
			reply.isPublished &&
			!transaction.findRow('communityPosts', getRowId(communityId, reply.payload.postId)),
	);
}

/** The user's own posts stay cached however old they are, so that a reply to one is recognised. */
function excludeOwnPosts({ state }: Transaction, posts: readonly CommunityPost[]): CommunityPost[] {
	const ownKey = getIdentity(state).id;
	return posts.filter(({ authorKey }) => authorKey !== ownKey);
}

/** Discards other members' posts beyond the newest `CACHED_POST_COUNT`. */
export function trimPosts(transaction: Transaction, communityId: string): void {
	const community = transaction.getRow('communities', communityId);
	if (!community.isHistoryComplete && community.historyCursor === undefined) return;

	const posts = listCommunityRows(transaction.getRows('communityPosts'), communityId)
		.filter((post) => isInLoadedHistory(community, post))
		.sort(
			(left, right) =>
				right.receivedAt - left.receivedAt || (right.sequence ?? 0) - (left.sequence ?? 0),
		);
	evictPosts(
		transaction,
		communityId,
		excludeOwnPosts(transaction, posts.slice(CACHED_POST_COUNT)),
	);
	if (posts.length <= CACHED_POST_COUNT) return;

	// An edit only raises a post's sequence, so the next page can overlap the cache but leaves no gap.
	const historyCursor = min(posts.slice(0, CACHED_POST_COUNT), ({ sequence }) => sequence);
	transaction.putRow('communities', { ...community, historyCursor, isHistoryComplete: false });
}

/** Discards other members' posts, so that history loads again from the newest post. */
export function restartHistory(transaction: Transaction, communityId: string): void {
	const posts = listCommunityRows(transaction.getRows('communityPosts'), communityId);
	evictPosts(transaction, communityId, excludeOwnPosts(transaction, posts));
	transaction.putRow('communities', {
		...transaction.getRow('communities', communityId),
		historyCursor: undefined,
		isHistoryComplete: false,
	});
}
