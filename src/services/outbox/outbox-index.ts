import { type Destination, getDestinationKey } from '@/domain/sharing/destination';
import { findItemEntryId, type OutboxItem, type OutboxRecord } from '@/domain/sharing/outbox-item';
import type { Transaction } from '@/stores/transaction';

/** Lets one transaction queue or cancel any number of items with a single pass over the outbox. */
class OutboxIndex {
	private readonly itemIdsByKey = new Map<string, Set<string>>();
	private readonly lastBatchItemByLinkId = new Map<string | undefined, OutboxItem>();
	private lastSequence = 0;

	constructor(private readonly transaction: Transaction) {
		for (const item of transaction.getRows('outbox')) this.addItem(item);
	}

	/** Returns the unsent posts, updates and attachments of an entry, or the item of another record. */
	findItems(subjectId: string, destination: Destination): OutboxItem[] {
		const itemIds = this.itemIdsByKey.get(getKey(subjectId, destination)) ?? [];
		return [...itemIds].flatMap((id) => this.transaction.findRow('outbox', id) ?? []);
	}

	findRecordItem(record: OutboxRecord): OutboxItem | undefined {
		return this.findItems(this.getSubjectId(record), record.destination).find(
			({ kind, recordId }) => kind === record.kind && recordId === record.recordId,
		);
	}

	findLastBatchItem(linkId: string): OutboxItem | undefined {
		const item = this.lastBatchItemByLinkId.get(linkId);
		return item && this.transaction.findRow('outbox', item.id);
	}

	getNextSequence(): number {
		return this.lastSequence + 1;
	}

	/** Every new item is stored through this method. A removal needs no call. */
	putItem(item: OutboxItem): void {
		this.transaction.putRow('outbox', item);
		this.addItem(item);
	}

	private addItem(item: OutboxItem): void {
		const key = getKey(this.getSubjectId(item), item.destination);
		this.itemIdsByKey.set(key, (this.itemIdsByKey.get(key) ?? new Set<string>()).add(item.id));
		this.lastSequence = Math.max(this.lastSequence, item.sequence);

		const lastBatchSequence = this.lastBatchItemByLinkId.get(item.linkId)?.sequence ?? 0;
		if (item.kind === 'link-batch' && item.sequence >= lastBatchSequence) {
			this.lastBatchItemByLinkId.set(item.linkId, item);
		}
	}

	private getSubjectId(record: OutboxRecord): string {
		const message = this.transaction.findRow('messages', record.recordId);
		return findItemEntryId(record, message) ?? record.recordId;
	}
}

const indexByTransaction = new WeakMap<Transaction, OutboxIndex>();

function getKey(subjectId: string, destination: Destination): string {
	return `${subjectId}:${getDestinationKey(destination)}`;
}

export function getOutboxIndex(transaction: Transaction): OutboxIndex {
	const index = indexByTransaction.get(transaction) ?? new OutboxIndex(transaction);
	indexByTransaction.set(transaction, index);
	return index;
}
