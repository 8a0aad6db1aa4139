import type { Transaction } from '@/stores/transaction';

/** The collections in a backup, other than entries, which have their own tombstones. */
export const RECORD_COLLECTION_NAMES = ['topics', 'helpers', 'reminders', 'messages'] as const;

export type RecordCollectionName = (typeof RECORD_COLLECTION_NAMES)[number];

/** Removes a row at the user's request, and leaves a tombstone so that no merge brings it back. */
export function deleteRecord(
	transaction: Transaction,
	name: RecordCollectionName,
	id: string,
): void {
	transaction.removeRow(name, id);
	transaction.putRow('deletedRecords', { id, deletedAt: transaction.currentTime });
}
