import type { MessageState } from '@/domain/message';
import {
	type Destination,
	getDestinationKey,
	isPerson,
	isSameDestination,
} from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import type { OutboxFailure, OutboxItem } from '@/domain/sharing/outbox-item';
import type { Transaction } from '@/stores/transaction';

export type OutboxRecord = Pick<OutboxItem, 'kind' | 'recordId' | 'destination'>;

function isItemForRecord(item: OutboxItem, record: OutboxRecord): boolean {
	return (
		item.kind === record.kind &&
		item.recordId === record.recordId &&
		isSameDestination(item.destination, record.destination)
	);
}

/** A conversation has one queue. In a community, so has each post with its replies. */
export function getQueueKey(destination: Destination, postOrRequestId: string): string {
	const destinationKey = getDestinationKey(destination);
	return destination.kind === 'community'
		? `${destinationKey}:${postOrRequestId}`
		: destinationKey;
}

function setMessageState(transaction: Transaction, item: OutboxRecord, state: MessageState): void {
	const message =
		item.kind === 'message' ? transaction.findRow('messages', item.recordId) : undefined;
	// A delivery receipt can overtake the service's acknowledgement.
	if (message && message.state !== 'delivered')
		transaction.putRow('messages', { ...message, state });
}

/**
 * Queues `record`. An earlier item for it is replaced in the same position, under a new id, so that
 * the acknowledgement of a send in progress does not complete the newer version.
 */
export function enqueueItem(
	transaction: Transaction,
	record: OutboxRecord,
	queueKey = getQueueKey(record.destination, record.recordId),
): void {
	const items = transaction.getRows('outbox');
	const replacedItem = items.find((item) => isItemForRecord(item, record));
	const lastSequence = items.reduce((maximum, { sequence }) => Math.max(maximum, sequence), 0);
	if (replacedItem) transaction.removeRow('outbox', replacedItem.id);
	transaction.putRow('outbox', {
		id: transaction.createUuid(),
		kind: record.kind,
		recordId: record.recordId,
		destination: record.destination,
		queueKey: replacedItem?.queueKey ?? queueKey,
		sequence: replacedItem?.sequence ?? lastSequence + 1,
		queuedAt: transaction.currentTime,
	});
	setMessageState(transaction, record, 'queued');
}

/** Records in its grant that `destination` has received the entry. */
export function markEntrySent(
	transaction: Transaction,
	entryId: string,
	destination: Destination,
): void {
	const entry = transaction.findRow('entries', entryId);
	const sentGrant = entry && findGrant(entry.grants, destination);
	if (!sentGrant || sentGrant.sentAt !== undefined) return;
	const grants = entry.grants.map((grant) =>
		grant === sentGrant ? { ...grant, sentAt: transaction.currentTime } : grant,
	);
	transaction.putRow('entries', { ...entry, grants });
}

/** Returns the entry that a post, an update or an attachment carries. */
export function findItemEntryId(transaction: Transaction, item: OutboxItem): string | undefined {
	if (item.kind === 'message') return transaction.findRow('messages', item.recordId)?.entryId;
	return item.kind === 'entry' ? item.recordId : undefined;
}

export function completeItem(
	transaction: Transaction,
	item: OutboxItem,
	state: 'sent' | 'delivered',
): void {
	// The item expired while it was being sent. Edits since then queued no update, so send it again.
	if (transaction.findRow('outbox', item.id)?.failure) {
		enqueueItem(transaction, item);
		return;
	}

	const entryId = findItemEntryId(transaction, item);
	const isUpdateOnly = item.kind === 'entry' && isPerson(item.destination);
	if (entryId && !isUpdateOnly) markEntrySent(transaction, entryId, item.destination);
	setMessageState(transaction, item, state);
	transaction.removeRow('outbox', item.id);
}

export function failItem(transaction: Transaction, item: OutboxItem, failure: OutboxFailure): void {
	// The item may have been cancelled or replaced while it was being sent.
	if (!transaction.findRow('outbox', item.id)) return;
	transaction.putRow('outbox', { ...item, failure });
	setMessageState(transaction, item, 'failed');
}

/** Cancels the matching items, as unpairing or leaving does. Their messages stay, as failed. */
export function abandonItems(
	transaction: Transaction,
	isMatch: (item: OutboxItem) => boolean,
): void {
	for (const item of transaction.getRows('outbox').filter(isMatch)) {
		setMessageState(transaction, item, 'failed');
		transaction.removeRow('outbox', item.id);
	}
}
