import type { Entry } from '@/domain/entry';
import { InvalidInputError } from '@/domain/errors';
import { getNextVersion } from '@/domain/record-version';
import { validateEntryValues } from '@/domain/validate-entry';
import { putOwnEntry } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';
import type { FieldValues } from '@tare/protocol/field';

/** Stores an edit of an entry's values, and queues an update for each destination that has them. */
export function putEntryValues(transaction: Transaction, entry: Entry, values: FieldValues): void {
	const { fields } = transaction.getRow('topics', entry.topicId);
	const errors = validateEntryValues(fields, values, entry.values);
	if (errors.length > 0) throw new InvalidInputError('values', errors);
	putOwnEntry(transaction, {
		...entry,
		values,
		...getNextVersion(entry, transaction.currentTime),
	});
}
