import type { Entry, EntryInput } from '@/domain/entry';
import { getNextVersion } from '@/domain/record-version';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { getNewEntryOptions, putOwnEntry } from '@/services/sharing/entry-sends';
import { getIdentity } from '@/stores/selectors';

// A pending entry is stored, so it survives a closed app, but outside `entries`, so that no send,
// alert or backup can see it before it is committed.

export function storePendingEntry(context: ServiceContext, input: EntryInput): Promise<void> {
	return runTransaction(
		context,
		(transaction) =>
			transaction.putRow('pendingEntries', {
				...input,
				origin: 'own',
				authorKey: getIdentity(transaction.state).id,
				revision: 1,
				...getNextVersion(undefined, transaction.currentTime),
			}),
		{ allowsPartialLoad: true },
	);
}

export function deletePendingEntry(context: ServiceContext, entryId: string): Promise<void> {
	return runTransaction(
		context,
		(transaction) => transaction.removeRow('pendingEntries', entryId),
		{
			allowsPartialLoad: true,
		},
	);
}

/** Rejects if the entry is no longer pending. */
export function makePendingEntryPrivate(context: ServiceContext, entryId: string): Promise<void> {
	return runTransaction(
		context,
		(transaction) => {
			const entry = transaction.getRow('pendingEntries', entryId);
			transaction.putRow('pendingEntries', { ...entry, visibility: 'private', grants: [] });
		},
		{ allowsPartialLoad: true },
	);
}

/**
 * Moves a pending entry to `entries` and queues its sends. Resolves to undefined if it is no longer
 * pending, or if its topic has been deleted.
 */
export function commitPendingEntry(
	context: ServiceContext,
	{ id, grants }: Entry,
): Promise<Entry | undefined> {
	return runTransaction(
		context,
		(transaction) => {
			const entry = transaction.findRow('pendingEntries', id);
			if (!entry) return undefined;
			transaction.removeRow('pendingEntries', id);
			// A salvage can bring back the pending row of a committed entry.
			if (transaction.findRow('entries', id)) return undefined;
			return transaction.findRow('topics', entry.topicId) && putOwnEntry(transaction, entry);
		},
		getNewEntryOptions(grants),
	);
}
