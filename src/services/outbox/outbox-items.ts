import type { MessageState } from '@/domain/message';
import { type Destination, getDestinationKey } from '@/domain/sharing/destination';
import type { OutboxItem, OutboxRecord } from '@/domain/sharing/outbox-item';
import type { Transaction } from '@/stores/transaction';

import { getOutboxIndex } from './outbox-index';

/** A conversation has one queue. In a community, so has each post with its replies. */
export function getQueueKey(destination: Destination, postOrRequestId: string): string {
	const destinationKey = getDestinationKey(destination);
	return destination.kind === 'community'
		? `${destinationKey}:${postOrRequestId}`
		: destinationKey;
}

export function setMessageState(
	transaction: Transaction,
	{ kind, recordId }: OutboxRecord,
	state: MessageState,
	acknowledgedAt?: number,
): void {
	const message = kind === 'message' ? transaction.findRow('messages', recordId) : undefined;
	// A delivery receipt can overtake the service's acknowledgement.
	if (message && message.state !== 'delivered') {
		transaction.putRow('messages', { ...message, state, acknowledgedAt });
	}
}

/**
 * Queues `record`. An earlier item for it is replaced in the same position, under a new id, so that
 * the acknowledgement of a send in progress does not complete the newer version.
 */
export function enqueueItem(
	transaction: Transaction,
	record: OutboxRecord,
	queueKey = getQueueKey(record.destination, record.recordId),
): OutboxItem {
	const index = getOutboxIndex(transaction);
	const replacedItem = index.findRecordItem(record);
	const item = {
		id: transaction.createUuid(),
		kind: record.kind,
		recordId: record.recordId,
		destination: record.destination,
		heldEntry: replacedItem?.heldEntry ?? record.heldEntry,
		linkId: record.linkId,
		batch: record.batch,
		queueKey: replacedItem?.queueKey ?? queueKey,
		sequence: replacedItem?.sequence ?? index.getNextSequence(),
		queuedAt: transaction.currentTime,
	};
	if (replacedItem) transaction.removeRow('outbox', replacedItem.id);
	index.putItem(item);
	setMessageState(transaction, record, 'queued');
	return item;
}

/** Cancels the matching items, as unpairing or leaving does. Their messages stay, as failed. */
export function cancelMatchingItems(
	transaction: Transaction,
	isMatch: (item: OutboxItem) => boolean,
): void {
	for (const item of transaction.getRows('outbox').filter(isMatch)) {
		setMessageState(transaction, item, 'failed');
		transaction.removeRow('outbox', item.id);
	}
}
