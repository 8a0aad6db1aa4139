import type { Backup, BackupEntry } from '@/domain/backup/backup-format';
import { getRestoredRevision, type RestoreOptions } from '@/domain/backup/restore-plan';
import { TimeSlicer } from '@/domain/time-slicer';
import { removeEntry } from '@/services/entry/entry-service';
import { cancelEntrySends } from '@/services/sharing/entry-sends';
import { findIdentity, getSettings } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { hasOwnRecords, listOwnEntries } from './own-records';
import { putMessages } from './put-messages';
import { putHelpers, putReminders, putTopics, type TopicIdLookup } from './put-topics';
import type { PhotoFileNames } from './restore-photos';

export interface RestoreReport {
	readonly entryCount: number;
	readonly photoCount: number;
	readonly messageCount: number;
}

interface Restoration {
	readonly backup: Backup;
	readonly mode: RestoreOptions['mode'];
	/** The backup's entries to write. */
	readonly entries: readonly BackupEntry[];
	readonly photoFileNames: PhotoFileNames;
	/** This phone's public key, which becomes the author of every restored record. */
	readonly publicKey: string;
}

/** Leaves the entries, most of which the backup overwrites. */
function removeOwnRecords(transaction: Transaction): void {
	for (const name of ['topics', 'drafts', 'helpers', 'reminders'] as const) {
		transaction.removeMatchingRows(name, () => true);
	}
	transaction.removeMatchingRows('outbox', ({ kind }) => kind === 'message');
	transaction.removeMatchingRows('messages', ({ direction }) => direction === 'outgoing');
}

function removeUnrestoredEntries(transaction: Transaction): Promise<void> {
	const restoredEntryById = transaction.getChanges('entries');
	return new TimeSlicer().visitItems(listOwnEntries(transaction.state), (entry) => {
		if (!restoredEntryById.has(entry.id)) removeEntry(transaction, entry);
	});
}

function putEntries(
	transaction: Transaction,
	{ entries, photoFileNames, publicKey }: Restoration,
	getTopicId: TopicIdLookup,
): Promise<void> {
	const { state, currentTime } = transaction;
	return new TimeSlicer().visitItems(entries, (entry) => {
		const savedEntry = state.entries.get(entry.id);
		if (savedEntry) cancelEntrySends(transaction, entry.id, savedEntry.grants);
		if (state.deletedEntries.has(entry.id)) transaction.removeRow('deletedEntries', entry.id);
		// The draft holds the replaced version's values, and refers to a photo that is now deleted.
		if (state.drafts.has(entry.id)) transaction.removeRow('drafts', entry.id);
		transaction.putRow('entries', {
			id: entry.id,
			topicId: getTopicId(entry.topicId),
			values: entry.values,
			rawText: entry.note,
			photoFileName: photoFileNames.get(entry.id),
			visibility: 'private',
			grants: [],
			measuredAt: entry.measuredAt,
			origin: 'own',
			authorKey: publicKey,
			revision: getRestoredRevision(entry, savedEntry, currentTime),
			createdAt: entry.createdAt,
			updatedAt: entry.updatedAt,
		});
	});
}

/** Puts every change of a restore into `transaction`. It queues no send. */
export async function putBackup(
	transaction: Transaction,
	restoration: Restoration,
): Promise<RestoreReport> {
	const { backup, mode, entries, photoFileNames, publicKey } = restoration;
	const { state, currentTime } = transaction;
	if (!findIdentity(state)) {
		transaction.putRow('identities', {
			id: publicKey,
			displayName: backup.displayName,
			createdAt: currentTime,
		});
	}
	// The journal will hold exactly what the backup holds.
	if (mode === 'replace' || !hasOwnRecords(state)) {
		transaction.putRow('settings', { ...getSettings(state), lastExportAt: backup.exportedAt });
	}
	if (mode === 'replace') removeOwnRecords(transaction);

	const getTopicId = putTopics(transaction, backup, entries);
	await putEntries(transaction, restoration, getTopicId);
	if (mode === 'replace') await removeUnrestoredEntries(transaction);
	putHelpers(transaction, backup, getTopicId);
	putReminders(transaction, backup, getTopicId);
	const messageCount = putMessages(transaction, backup);
	return { entryCount: entries.length, photoCount: photoFileNames.size, messageCount };
}
