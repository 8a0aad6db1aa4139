import { getRowId, listCommunityRows } from '@/domain/community/community';
import { createMemberNameLookup, type MemberNameLookup } from '@/domain/community/member';
import type { CommunityPost } from '@/domain/community/post';
import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

/** Removes the received entry of `post`. The user's own entry always stays. */
export function removePostEntry(transaction: Transaction, post: CommunityPost): void {
	if (transaction.findRow('entries', post.entryId)?.origin === 'community') {
		transaction.removeRow('entries', post.entryId);
	}
}

function isShownInFeed(transaction: Transaction, post: CommunityPost): boolean {
	const { communityId, authorKey, payload, entryId } = post;
	return (
		authorKey !== getIdentity(transaction.state).id &&
		transaction.findRow('topicLinks', getRowId(communityId, payload.topicId)) !== undefined &&
		!transaction.findRow('blockedMembers', getRowId(communityId, authorKey)) &&
		!transaction.findRow('deletedEntries', entryId)
	);
}

function putPostEntry(
	transaction: Transaction,
	post: CommunityPost,
	getMemberName: MemberNameLookup,
): void {
	const { communityId, authorKey, payload } = post;
	const authorName = getMemberName(authorKey);
	const savedEntry = transaction.findRow('entries', post.entryId);
	if (savedEntry?.revision === payload.revision && savedEntry.source?.authorName === authorName)
		return;

	const topic = transaction.getRow('communityTopics', getRowId(communityId, payload.topicId));
	transaction.putRow('entries', {
		id: post.entryId,
		topicId: RECEIVED_TOPIC_ID,
		values: payload.values,
		rawText: payload.note,
		photoFileName: savedEntry?.photoFileName,
		visibility: 'public',
		grants: [],
		measuredAt: payload.measuredAt,
		origin: 'community',
		authorKey,
		revision: payload.revision,
		createdAt: post.receivedAt,
		updatedAt: savedEntry ? transaction.currentTime : post.receivedAt,
		source: { authorName, topic: topic.snapshot, communityId },
	});
}

/**
 * Gives each cached post that belongs in the Feed a current received entry, and removes the entries
 * of the others. Call it after changing posts, members, topic links or blocks.
 */
export function reconcilePostEntries(transaction: Transaction, communityId: string): void {
	const getMemberName = createMemberNameLookup(
		listCommunityRows(transaction.getRows('communityMembers'), communityId),
	);
	for (const post of listCommunityRows(transaction.getRows('communityPosts'), communityId)) {
		if (isShownInFeed(transaction, post)) putPostEntry(transaction, post, getMemberName);
		else removePostEntry(transaction, post);
	}
}
