import { getRowId, isInCommunity, listCommunityRows } from '@/domain/community/community';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { findGrant } from '@/domain/sharing/grant';
import type { SentItem } from '@/domain/sharing/outbox-item';
import { failItem, failRecord, failSentItem, listSentItems } from '@/services/outbox/item-results';
import { getOutboxIndex } from '@/services/outbox/outbox-index';
import { enqueueItem, getQueueKey } from '@/services/outbox/outbox-items';
import type { JournalState } from '@/stores/journal-state';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import { deriveRecordId, type RecordKind } from '@tare/protocol/community/records';

import { evictPost } from './post-cache';
import { removeRecord } from './record-cache';

const LOST = { code: 'lost' } as const;

/** A record that this phone takes the service to have. */
export interface KnownRecord {
	readonly kind: RecordKind;
	readonly recordId: string;
	readonly revision?: number;
	/** Present for a post of the user's own. */
	readonly ownEntryId?: string;
}

function listKnownPosts(state: JournalState, communityId: string): KnownRecord[] {
	const ownKey = getIdentity(state).id;
	const postByRecordId = new Map<string, KnownRecord>();
	for (const { id, grants } of state.entries.values()) {
		if (findGrant(grants, { kind: 'community', communityId })?.sentAt === undefined) continue;
		const recordId = deriveRecordId('post', ownKey, id);
		postByRecordId.set(recordId, { kind: 'post', recordId, ownEntryId: id });
	}
	for (const { recordId, authorKey, payload } of listCommunityRows(
		state.communityPosts,
		communityId,
	)) {
		const ownEntryId = authorKey === ownKey ? payload.id : undefined;
		postByRecordId.set(recordId, {
			kind: 'post',
			recordId,
			revision: payload.revision,
			ownEntryId,
		});
	}
	return [...postByRecordId.values()];
}

/** Omits the user's replies and requests that are not sent yet. */
export function listKnownRecords(state: JournalState, communityId: string): KnownRecord[] {
	const unsentIds = new Set([...state.outbox.values()].map(({ recordId }) => recordId));
	const listRecords = (
		kind: RecordKind,
		name: 'communityTopics' | 'communityReplies' | 'dataRequests',
	): KnownRecord[] =>
		[...state[name].values()]
			.filter((row) => row.communityId === communityId && !unsentIds.has(row.id))
			.map(({ recordId }) => ({ kind, recordId }));
	return [
		...listRecords('topic', 'communityTopics'),
		...listKnownPosts(state, communityId),
		...listRecords('reply', 'communityReplies'),
		...listRecords('request', 'dataRequests'),
	];
}

/** Returns the messages, updates and answers that the service accepted and has not delivered. */
export function listUndeliveredItems(transaction: Transaction, communityId: string): SentItem[] {
	return listSentItems(transaction).filter(({ destination }) =>
		isInCommunity(destination, communityId),
	);
}

export function failLostEnvelope(transaction: Transaction, { id, destination }: SentItem): void {
	if (destination.kind !== 'member' && destination.kind !== 'requester') return;
	const { communityId, publicKey } = destination;
	failSentItem(transaction, { kind: 'member', communityId, publicKey }, id, LOST);
}

/** The service has an earlier revision of `post`. */
export function applyLostRevision(
	transaction: Transaction,
	communityId: string,
	post: KnownRecord,
): void {
	evictPost(transaction, getRowId(communityId, post.recordId));
	const destination = { kind: 'community', communityId } as const;
	const entry = transaction.findRow('entries', post.ownEntryId ?? '');
	if (!entry || !findGrant(entry.grants, destination)) return;

	const update = { kind: 'entry', recordId: entry.id, destination } as const;
	if (getOutboxIndex(transaction).findRecordItem(update)) return;
	failItem(transaction, enqueueItem(transaction, update), LOST);
}

/** Keeps the topic's grants, posts, replies and requests, each of which is lost in its own right. */
function removeLostTopic(transaction: Transaction, lostTopic: CommunityTopic): void {
	const { id, communityId, recordId } = lostTopic;
	for (const request of listCommunityRows(transaction.getRows('dataRequests'), communityId)) {
		if (request.payload.topicId !== recordId) continue;
		transaction.putRow('dataRequests', { ...request, lostTopic });
	}
	transaction.removeRow('topicLinks', id);
	transaction.removeRow('communityTopics', id);
}

/** Discards another member's record. One of the user's own fails, so that they can send it again. */
export function applyLostRecord(
	transaction: Transaction,
	communityId: string,
	record: KnownRecord,
): void {
	const ownKey = getIdentity(transaction.state).id;
	const destination = { kind: 'community', communityId } as const;
	const id = getRowId(communityId, record.recordId);
	const topic = transaction.findRow('communityTopics', id);
	const reply = transaction.findRow('communityReplies', id);
	const request = transaction.findRow('dataRequests', id);

	if (record.kind === 'post') {
		evictPost(transaction, id);
		if (!record.ownEntryId) return;
		failRecord(transaction, { kind: 'entry', recordId: record.ownEntryId, destination }, LOST);
	} else if (reply?.authorKey === ownKey) {
		transaction.putRow('communityReplies', { ...reply, isPublished: false });
		const queueKey = getQueueKey(destination, reply.payload.postId);
		failRecord(transaction, { kind: 'reply', recordId: id, destination }, LOST, queueKey);
	} else if (request?.authorKey === ownKey) {
		transaction.putRow('dataRequests', { ...request, isPublished: false });
		failRecord(transaction, { kind: 'request', recordId: id, destination }, LOST);
	} else if (topic) {
		removeLostTopic(transaction, topic);
	} else {
		removeRecord(transaction, communityId, record);
	}
}
