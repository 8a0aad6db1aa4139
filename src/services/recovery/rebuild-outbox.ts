import { getRowId } from '@/domain/community/community';
import { isOpenLink } from '@/domain/shared-topic/partner-link';
import { excludeGrants, type Grant } from '@/domain/sharing/grant';
import type { OutboxFailure, OutboxRecord } from '@/domain/sharing/outbox-item';
import { failItem, failRecord } from '@/services/outbox/item-results';
import { getOutboxIndex } from '@/services/outbox/outbox-index';
import { getQueueKey } from '@/services/outbox/outbox-items';
import {
	enqueueLinkedEntry,
	enqueueOffer,
	enqueueWithdrawals,
} from '@/services/shared-topic/link-items';
import type { Transaction } from '@/stores/transaction';

const INTERRUPTED: OutboxFailure = { code: 'interrupted' };

/** Returns undefined for an attachment, whose message has the state. */
function findUnsentRecord(
	entryId: string,
	{ destination, sentAt }: Grant,
): OutboxRecord | undefined {
	if (sentAt !== undefined) return undefined;
	if (destination.kind === 'community') return { kind: 'entry', recordId: entryId, destination };
	if (destination.kind !== 'requester') return undefined;
	const recordId = getRowId(destination.communityId, destination.requestId);
	return { kind: 'answer', recordId, destination };
}

/** Covers everything that each link may have lost, since a partner ignores what they already have. */
function rebuildLinkItems(transaction: Transaction): void {
	const links = transaction.getRows('partnerLinks').filter(isOpenLink);
	if (links.length === 0) return;
	for (const link of links) enqueueOffer(transaction, link);
	for (const { id, revision, grants, formerGrants = [] } of transaction.getRows('entries')) {
		for (const grant of grants) enqueueLinkedEntry(transaction, id, grant);
		enqueueWithdrawals(transaction, { id, revision }, excludeGrants(formerGrants, grants));
	}
	for (const item of transaction.getRows('outbox')) {
		if (item.linkId !== undefined) failItem(transaction, item, INTERRUPTED);
	}
}

/**
 * Gives a failed item to each unsent record that has none, which would otherwise appear to be sent
 * or wait forever. Only the user queues it again.
 */
export function rebuildOutbox(transaction: Transaction): void {
	function ensureItem(record: OutboxRecord, queueKey?: string): void {
		if (getOutboxIndex(transaction).findRecordItem(record)) return;
		failRecord(transaction, record, INTERRUPTED, queueKey);
	}

	rebuildLinkItems(transaction);
	for (const { id, state, conversationId } of transaction.getRows('messages')) {
		if (state !== 'queued') continue;
		const destination = transaction.getRow('conversations', conversationId).person;
		ensureItem({ kind: 'message', recordId: id, destination });
	}
	for (const { id, grants } of transaction.getRows('entries')) {
		for (const grant of grants) {
			const record = findUnsentRecord(id, grant);
			if (record) ensureItem(record);
		}
	}
	for (const { id, communityId, isPublished, payload } of transaction.getRows(
		'communityReplies',
	)) {
		if (isPublished) continue;
		const destination = { kind: 'community', communityId } as const;
		ensureItem(
			{ kind: 'reply', recordId: id, destination },
			getQueueKey(destination, payload.postId),
		);
	}
	for (const { id, communityId, isPublished } of transaction.getRows('dataRequests')) {
		if (isPublished) continue;
		ensureItem({
			kind: 'request',
			recordId: id,
			destination: { kind: 'community', communityId },
		});
	}
}
