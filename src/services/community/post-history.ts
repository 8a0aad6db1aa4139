import { getRowId, listCommunityRows } from '@/domain/community/community';
import { isInLoadedHistory } from '@/domain/community/post';
import type { Transaction } from '@/stores/transaction';
import { CACHED_POST_COUNT } from '@tare/protocol/community/limits';
import { postPageSchema, recordPageSchema } from '@tare/protocol/community/routes';

import { reconcilePostEntries } from './post-entries';
import { putRecord } from './record-cache';
import { type CommunitySession, runSessionTransaction } from './session';
import { verifyNewRecords } from './verify-records';

/** Small enough that verifying a page delays another task only briefly. */
const HISTORY_PAGE_SIZE = 50;

/** `replyCount` is the service's total for the post. */
function setReplyCount(
	transaction: Transaction,
	communityId: string,
	postId: string,
	replyCount: number,
): void {
	const post = transaction.findRow('communityPosts', getRowId(communityId, postId));
	if (!post) return;
	const cachedReplies = listCommunityRows(transaction.state.communityReplies, communityId).filter(
		({ payload, isPublished }) => isPublished && payload.postId === postId,
	);
	const unloadedReplyCount = Math.max(0, replyCount - cachedReplies.length);
	if (unloadedReplyCount !== post.unloadedReplyCount) {
		transaction.putRow('communityPosts', { ...post, unloadedReplyCount });
	}
}

function assertProgress(before: number | undefined, nextBefore: number | undefined): void {
	if (before !== undefined && nextBefore !== undefined && nextBefore >= before) {
		throw new RangeError(`nextBefore must be below ${before}, received ${nextBefore}`);
	}
}

/** Returns whether the cache lacks some of the posts that must be readable offline. */
export function isBackfillNeeded({ journal, communityId }: CommunitySession): boolean {
	const { communities, communityPosts } = journal.store.getState();
	const community = communities.get(communityId);
	if (!community || community.isHistoryComplete) return false;
	if (community.historyCursor === undefined) return true;
	const posts = listCommunityRows(communityPosts, communityId);
	return posts.filter((post) => isInLoadedHistory(community, post)).length < CACHED_POST_COUNT;
}

/** Caches the next page of older posts. */
export async function loadOlderPosts(session: CommunitySession): Promise<void> {
	const { http, journal, communityId } = session;
	const before = journal.store.getState().communities.get(communityId)?.historyCursor;
	const response = await http.get('/posts', { params: { before, limit: HISTORY_PAGE_SIZE } });
	const page = postPageSchema.parse(response.data);
	assertProgress(before, page.nextBefore);
	const records = await verifyNewRecords(session, page.records);

	await runSessionTransaction(session, (transaction, community) => {
		for (const record of records) putRecord(transaction, communityId, record);
		for (const [postId, replyCount] of Object.entries(page.replyCountByPostId)) {
			setReplyCount(transaction, communityId, postId, replyCount);
		}
		reconcilePostEntries(transaction, communityId);
		transaction.putRow('communities', {
			...community,
			historyCursor: page.nextBefore,
			isHistoryComplete: page.nextBefore === undefined,
		});
	});
}

/** Caches one page of a post's replies, and resolves to the `before` of the next, older page. */
export async function loadReplies(
	session: CommunitySession,
	postId: string,
	before?: number,
): Promise<{ readonly nextBefore?: number }> {
	const { http, communityId } = session;
	const response = await http.get(`/posts/${postId}/replies`, {
		params: { before, limit: HISTORY_PAGE_SIZE },
	});
	const { records: storedRecords, nextBefore } = recordPageSchema.parse(response.data);
	assertProgress(before, nextBefore);
	const records = await verifyNewRecords(session, storedRecords);

	await runSessionTransaction(session, (transaction) => {
		for (const record of records) putRecord(transaction, communityId, record);
		const post = transaction.findRow('communityPosts', getRowId(communityId, postId));
		if (!post?.unloadedReplyCount) return;
		const remainingCount = Math.max(0, post.unloadedReplyCount - records.length);
		transaction.putRow('communityPosts', {
			...post,
			unloadedReplyCount: nextBefore ? remainingCount : 0,
		});
	});
	return { nextBefore };
}
