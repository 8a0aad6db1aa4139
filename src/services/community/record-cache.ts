import { getRowId, listCommunityRows } from '@/domain/community/community';
import { CACHED_POST_COUNT } from '@/domain/community/post';
import { listFormulas } from '@/domain/formulas/calculated-fields';
import { deriveLocalId } from '@/domain/sharing/derive-local-id';
import { validateTopic } from '@/domain/validate-topic';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import type { Removal } from '@tare/protocol/community/records';
import { validateValues } from '@tare/protocol/validate-values';

import { unlinkTopic } from './community-topic-service';
import { removePostEntry } from './post-entries';
import { removeRequest } from './request-service';
import type { ReceivedRecord } from './verify-records';

function putTopic(
	transaction: Transaction,
	communityId: string,
	record: ReceivedRecord<'topic'>,
): void {
	const { recordId } = record;
	const { snapshot } = record.payload;
	const formulas = listFormulas(snapshot);
	if (validateTopic({ ...snapshot, formulas, defaultVisibility: 'private' }).length > 0) return;
	transaction.putRow('communityTopics', {
		id: getRowId(communityId, recordId),
		communityId,
		recordId,
		snapshot,
	});
}

function putPost(
	transaction: Transaction,
	communityId: string,
	record: ReceivedRecord<'post'>,
): void {
	const { recordId, authorKey, payload, sequence, receivedAt } = record;
	const topic = transaction.findRow('communityTopics', getRowId(communityId, payload.topicId));
	if (!topic) return;
	// A post may hold any subset of its topic's fields.
	const errors = validateValues(topic.snapshot.fields, payload.values);
	if (errors.some(({ code }) => code !== 'required')) return;

	const id = getRowId(communityId, recordId);
	const savedPost = transaction.findRow('communityPosts', id);
	// The entry is created again, without the previous photo.
	if (savedPost && savedPost.payload.mediaId !== payload.mediaId)
		removePostEntry(transaction, savedPost);

	const isOwn = authorKey === getIdentity(transaction.state).id;
	transaction.putRow('communityPosts', {
		id,
		communityId,
		recordId,
		authorKey,
		payload,
		sequence,
		receivedAt,
		entryId: isOwn
			? payload.id
			: deriveLocalId({ kind: 'community', communityId }, authorKey, payload.id),
		unloadedReplyCount: savedPost?.unloadedReplyCount ?? 0,
	});
}

/** Caches a verified record, unless it violates its topic's rules. */
export function putRecord(
	transaction: Transaction,
	communityId: string,
	record: ReceivedRecord,
): void {
	const { recordId, authorKey, receivedAt: createdAt } = record;
	const row = {
		id: getRowId(communityId, recordId),
		communityId,
		recordId,
		authorKey,
		createdAt,
		isPublished: true,
	};
	if (record.kind === 'topic') putTopic(transaction, communityId, record);
	if (record.kind === 'post') putPost(transaction, communityId, record);
	if (record.kind === 'reply')
		transaction.putRow('communityReplies', { ...row, payload: record.payload });
	if (record.kind === 'request')
		transaction.putRow('dataRequests', { ...row, payload: record.payload });
}

export function removeReply(transaction: Transaction, replyId: string): void {
	transaction.removeRow('communityReplies', replyId);
	transaction.removeMatchingRows('outbox', ({ recordId }) => recordId === replyId);
}

function evictPost(transaction: Transaction, postId: string): void {
	const post = transaction.findRow('communityPosts', postId);
	if (!post) return;
	removePostEntry(transaction, post);
	transaction.removeRow('communityPosts', postId);
}

/** The service sends no removals for the posts and requests of a removed topic. */
function removeTopic(transaction: Transaction, communityId: string, topicRecordId: string): void {
	for (const { recordId, payload } of listCommunityRows(
		transaction.getRows('communityPosts'),
		communityId,
	)) {
		if (payload.topicId === topicRecordId) {
			removeRecord(transaction, communityId, { kind: 'post', recordId });
		}
	}
	for (const { id, payload } of listCommunityRows(
		transaction.getRows('dataRequests'),
		communityId,
	)) {
		if (payload.topicId === topicRecordId) removeRequest(transaction, id);
	}
	const topicId = getRowId(communityId, topicRecordId);
	if (transaction.findRow('topicLinks', topicId)) unlinkTopic(transaction, topicId);
	transaction.removeRow('communityTopics', topicId);
}

export function removeRecord(
	transaction: Transaction,
	communityId: string,
	{ kind, recordId }: Pick<Removal, 'kind' | 'recordId'>,
): void {
	const id = getRowId(communityId, recordId);
	if (kind === 'reply') removeReply(transaction, id);
	if (kind === 'request') removeRequest(transaction, id);
	if (kind === 'topic') removeTopic(transaction, communityId, recordId);
	if (kind === 'post') {
		evictPost(transaction, id);
		for (const reply of listCommunityRows(
			transaction.getRows('communityReplies'),
			communityId,
		)) {
			if (reply.payload.postId === recordId) removeReply(transaction, reply.id);
		}
	}
}

/** Keeps the newest `postCount` posts with their replies, and every reply that is not sent yet. */
export function trimPosts(
	transaction: Transaction,
	communityId: string,
	postCount = CACHED_POST_COUNT,
): void {
	const posts = listCommunityRows(transaction.getRows('communityPosts'), communityId).sort(
		(left, right) => right.receivedAt - left.receivedAt || right.sequence - left.sequence,
	);
	for (const post of posts.slice(postCount)) evictPost(transaction, post.id);
	transaction.removeMatchingRows(
		'communityReplies',
		(reply) =>
			reply.communityId === communityId &&
			reply.isPublished &&
			!transaction.findRow('communityPosts', getRowId(communityId, reply.payload.postId)),
	);
	if (posts.length <= postCount) return;

	// An edit only raises a post's sequence, so the next page can overlap the cache but leaves no gap.
	const sequences = posts.slice(0, postCount).map(({ sequence }) => sequence);
	transaction.putRow('communities', {
		...transaction.getRow('communities', communityId),
		historyCursor: postCount > 0 ? Math.min(...sequences) : undefined,
		isHistoryComplete: false,
	});
}

/**
 * Discards what the service can send again, for a full resynchronisation. Joined topics, and the
 * requests that the user raised or responded to, stay.
 */
export function resetCache(transaction: Transaction, communityId: string): void {
	const ownKey = getIdentity(transaction.state).id;
	trimPosts(transaction, communityId, 0);
	transaction.removeMatchingRows(
		'communityMembers',
		(member) => member.communityId === communityId,
	);
	transaction.removeMatchingRows(
		'communityTopics',
		(topic) =>
			topic.communityId === communityId && !transaction.findRow('topicLinks', topic.id),
	);
	transaction.removeMatchingRows(
		'dataRequests',
		(request) =>
			request.communityId === communityId &&
			request.authorKey !== ownKey &&
			!transaction.findRow('requestResponses', request.id),
	);
	transaction.putRow('communities', {
		...transaction.getRow('communities', communityId),
		cursor: undefined,
		historyCursor: undefined,
		isHistoryComplete: false,
	});
}
