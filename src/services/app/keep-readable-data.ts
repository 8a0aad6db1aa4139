import { group } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import { openStorage } from '@/db/open-storage';
import { putUndamagedRows, rebuildDatabase } from '@/db/salvage';
import { reconstructTopic } from '@/domain/reconstruct-topic';
import { abandonItems } from '@/services/outbox/outbox-items';
import { createJournalState } from '@/stores/journal-state';
import { Transaction } from '@/stores/transaction';

function reconstructMissingTopics(transaction: Transaction): void {
	const isOrphaned = ({ topicId }: { readonly topicId: string }): boolean =>
		!transaction.findRow('topics', topicId);
	for (const name of ['drafts', 'helpers', 'reminders'] as const) {
		transaction.removeMatchingRows(name, isOrphaned);
	}

	const orphanedEntries = transaction
		.getRows('entries')
		.filter((entry) => entry.origin === 'own' && isOrphaned(entry));
	const topics = [...group(orphanedEntries, ({ topicId }) => topicId)].map(
		([topicId, entries], index) =>
			reconstructTopic(topicId, `Recovered topic ${index + 1}`, entries),
	);
	transaction.putRows('topics', topics);
}

/** Replaces a damaged database with its readable rows. The journal must be closed. */
export async function keepReadableData(adapters: Adapters): Promise<void> {
	const openedStorage = await openStorage(adapters);
	const transaction = new Transaction(
		createJournalState(),
		adapters.clock.getTime(),
		adapters.cryptography.createUuid,
	);
	await putUndamagedRows(openedStorage, transaction);

	reconstructMissingTopics(transaction);
	transaction.removeMatchingRows(
		'messages',
		({ conversationId }) => !transaction.findRow('conversations', conversationId),
	);
	// Without the manifest, a replaced page can bring back the draft of an entry that was saved.
	transaction.removeMatchingRows(
		'drafts',
		({ id, isNew }) => isNew && transaction.findRow('entries', id) !== undefined,
	);
	// An item whose record is lost would block its queue.
	abandonItems(transaction, () => true);
	await rebuildDatabase(openedStorage.storage, transaction);
}
