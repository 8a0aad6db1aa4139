import {
	type Destination,
	isPerson,
	isSameDestination,
	type Person,
} from '@/domain/sharing/destination';
import { findGrant, mergeGrants } from '@/domain/sharing/grant';
import {
	findItemEntryId,
	type OutboxFailure,
	type OutboxItem,
	type OutboxRecord,
	type SentItem,
} from '@/domain/sharing/outbox-item';
import { recoverLinkItem } from '@/services/shared-topic/link-items';
import { markContact } from '@/services/shared-topic/link-rows';
import { suspendAnswer } from '@/services/sharing/answer-grants';
import type { Transaction } from '@/stores/transaction';

import { getOutboxIndex } from './outbox-index';
import { enqueueItem, setMessageState } from './outbox-items';

/** Returns the entries that `record` gives its destination. An update gives it none. */
function listIntroducedEntryIds(transaction: Transaction, record: OutboxRecord): readonly string[] {
	const { kind, recordId, destination, batch } = record;
	if (batch) return batch.entryIds;
	if (kind === 'answer') {
		return transaction.findRow('requestResponses', recordId)?.answer?.entryIds ?? [];
	}
	if (kind === 'entry' && isPerson(destination)) return [];
	const entryId = findItemEntryId(record, transaction.findRow('messages', recordId));
	return entryId ? [entryId] : [];
}

/** Records in their grants whether the destination has the entries of `record`. */
function setEntriesSent(transaction: Transaction, record: OutboxRecord, isSent: boolean): void {
	const sentAt = isSent ? transaction.currentTime : undefined;
	for (const entryId of listIntroducedEntryIds(transaction, record)) {
		const entry = transaction.findRow('entries', entryId);
		const grant = entry && findGrant(entry.grants, record.destination);
		if (!grant || (grant.sentAt !== undefined) === isSent) continue;
		const grants = mergeGrants(entry.grants, [{ ...grant, sentAt }]);
		transaction.putRow('entries', { ...entry, grants });
	}
}

/** `sent`: a community service stored the record. `delivered`: a nearby peer did. */
export function completeItem(
	transaction: Transaction,
	item: OutboxItem,
	state: 'sent' | 'delivered',
): void {
	const queuedItem = transaction.findRow('outbox', item.id);
	if (queuedItem?.failure) {
		// The item expired while it was being sent. Edits since then queued no update, so send it again.
		if (queuedItem.failure.code === 'expired') enqueueItem(transaction, item);
		return;
	}

	setEntriesSent(transaction, item, true);
	setMessageState(transaction, item, state, transaction.currentTime);
	transaction.removeRow('outbox', item.id);
	if (queuedItem && state === 'sent' && item.destination.kind !== 'community') {
		transaction.putRow('sentItems', item);
	}
}

export function failItem(transaction: Transaction, item: OutboxItem, failure: OutboxFailure): void {
	// The item may have been cancelled or replaced while it was being sent.
	const queuedItem = transaction.findRow('outbox', item.id);
	if (!queuedItem || queuedItem.failure) return;
	if (item.linkId !== undefined && recoverLinkItem(transaction, item, failure)) return;
	transaction.putRow('outbox', { ...item, failure });
	setMessageState(transaction, item, 'failed');
	if (item.kind === 'answer') suspendAnswer(transaction, item.destination);
}

/** Returns false if the user has deleted the record, or has stopped sharing it. */
function isRecordCurrent(
	transaction: Transaction,
	{ kind, recordId, destination }: OutboxRecord,
): boolean {
	if (kind === 'message') return transaction.findRow('messages', recordId) !== undefined;
	if (kind === 'answer') return transaction.findRow('requestResponses', recordId) !== undefined;
	if (kind !== 'entry') return true;
	const grants = transaction.findRow('entries', recordId)?.grants ?? [];
	return findGrant(grants, destination) !== undefined;
}

/** Turns a record that a service had accepted into a failed item, unless it has an item already. */
export function failRecord(
	transaction: Transaction,
	record: OutboxRecord,
	failure: OutboxFailure,
	queueKey?: string,
): void {
	if (!record.heldEntry) setEntriesSent(transaction, record, false);
	if (!isRecordCurrent(transaction, record)) return;
	if (getOutboxIndex(transaction).findRecordItem(record)) return;
	failItem(transaction, enqueueItem(transaction, record, queueKey), failure);
}

/** Version 1.0 kept no sent items, and gave a message's envelope the id of the message. */
function findVersion1SentItem(transaction: Transaction, id: string): SentItem | undefined {
	const message = transaction.findRow('messages', id);
	if (message?.state !== 'sent' || message.acknowledgedAt !== undefined) return undefined;
	const destination = transaction.findRow('conversations', message.conversationId)?.person;
	return (
		destination && { id, kind: 'message', recordId: id, destination, queuedAt: message.sentAt }
	);
}

/** Returns every item that awaits a receipt. */
export function listSentItems(transaction: Transaction): SentItem[] {
	const version1Items = transaction
		.getRows('messages')
		.flatMap(({ id }) => findVersion1SentItem(transaction, id) ?? []);
	return [...transaction.getRows('sentItems'), ...version1Items];
}

function isAddressedTo(destination: Destination, recipient: Person): boolean {
	return isSameDestination(
		destination.kind === 'requester' ? { ...destination, kind: 'member' } : destination,
		recipient,
	);
}

/** Returns the item of an envelope, and stops awaiting it. It may still await its acknowledgement. */
function takeSentItem(
	transaction: Transaction,
	recipient: Person,
	envelopeId: string,
): SentItem | undefined {
	const queuedItem = transaction.findRow('outbox', envelopeId);
	if (queuedItem?.failure) return undefined;
	const sentItem = transaction.findRow('sentItems', envelopeId);
	const item = queuedItem ?? sentItem ?? findVersion1SentItem(transaction, envelopeId);
	if (!item || !isAddressedTo(item.destination, recipient)) return undefined;

	if (sentItem) transaction.removeRow('sentItems', envelopeId);
	return item;
}

/** Applies a receipt. `deliveredAt` is by the service's clock; a 1.0 service does not give it. */
export function deliverSentItem(
	transaction: Transaction,
	recipient: Person,
	envelopeId: string,
	deliveredAt?: number,
): void {
	const item = takeSentItem(transaction, recipient, envelopeId);
	if (!item) return;
	setEntriesSent(transaction, item, true);
	setMessageState(transaction, item, 'delivered', deliveredAt);
	if (item.linkId !== undefined)
		markContact(transaction, item.linkId, deliveredAt ?? item.queuedAt);
	if (transaction.findRow('outbox', envelopeId)) transaction.removeRow('outbox', envelopeId);
}

/** Fails the item of an envelope that the recipient refused or will never get. */
export function failSentItem(
	transaction: Transaction,
	recipient: Person,
	envelopeId: string,
	failure: OutboxFailure,
): void {
	const item = takeSentItem(transaction, recipient, envelopeId);
	if (!item) return;
	const queuedItem = transaction.findRow('outbox', envelopeId);
	if (queuedItem) failItem(transaction, queuedItem, failure);
	else failRecord(transaction, item, failure);
}
