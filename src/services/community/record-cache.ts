import { getRowId, listCommunityRows } from '@/domain/community/community';
import { listFormulas } from '@/domain/formulas/calculated-fields';
import { deriveLocalId } from '@/domain/sharing/derive-local-id';
import { validateTopic } from '@/domain/validate-topic';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import type { Removal } from '@tare/protocol/community/records';
import { validateValues } from '@tare/protocol/validate-values';

import { unlinkTopic } from './community-topic-service';
import { deduplicateTopicNames } from './deduplicate-topic-names';
import { evictPost } from './post-cache';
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
	deduplicateTopicNames(transaction, communityId);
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
