import type { Backup, BackupEntry } from '@/domain/backup/backup-format';
import {
	getRestoredRevision,
	type RestoreOptions,
	restoresDeletedRecords,
} from '@/domain/backup/restore-plan';
import type { Entry } from '@/domain/entry';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { addFormerGrants } from '@/domain/sharing/grant';
import { TimeSlicer } from '@/domain/time-slicer';
import { RECORD_COLLECTION_NAMES, type RecordCollectionName } from '@/services/delete-record';
import { alignBackupUnits, alignQuarantineUnits } from '@/services/repair/align-backup-units';
import { stopOrphanedLinks } from '@/services/shared-topic/end-link';
import { enqueueWithdrawals } from '@/services/shared-topic/link-items';
import { cancelEntrySends } from '@/services/sharing/entry-sends';
import { findIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { hasOwnRecords, listOwnEntries } from './own-records';
import { putMessages } from './put-messages';
import {
	putHelpers,
	putImportLayouts,
	putReminders,
	putTopics,
	type TopicIdLookup,
} from './put-topics';
import type { PhotoFileNames } from './restore-photos';

export type RecordCounts = Readonly<
	Record<'entry' | 'topic' | 'helper' | 'reminder' | 'message', number>
>;

/** How many records of each kind a restore added or updated. */
export type RestoreReport = RecordCounts & { readonly photo: number };

interface Restoration {
	readonly backup: Backup;
	readonly options: RestoreOptions;
	/** The backup's entries to write. */
	readonly entries: readonly BackupEntry[];
	readonly photoFileNames: PhotoFileNames;
	/** This phone's public key, which becomes the author of every restored record. */
	readonly publicKey: string;
}

/** Leaves the entries, most of which the backup overwrites. */
function removeOwnRecords(transaction: Transaction): void {
	for (const name of ['topics', 'drafts', 'helpers', 'reminders', 'importLayouts'] as const) {
		transaction.removeMatchingRows(name, () => true);
	}
	transaction.removeMatchingRows('outbox', ({ kind }) => kind === 'message');
	transaction.removeMatchingRows('messages', ({ direction }) => direction === 'outgoing');
}

/** The partners of a removed topic get a stop instead of withdrawals, as after its deletion. */
function endEntrySharing(transaction: Transaction, entry: Entry): void {
	cancelEntrySends(transaction, entry.id, entry.grants);
	if (transaction.findRow('topics', entry.topicId)) {
		enqueueWithdrawals(transaction, entry, entry.grants);
	}
}

/** Leaves no tombstones: the user chose a backup, not these entries, and a later merge adds them. */
function removeUnrestoredEntries(transaction: Transaction): Promise<void> {
	const restoredEntryById = transaction.getChanges('entries');
	return new TimeSlicer().visitItems(listOwnEntries(transaction.state), (entry) => {
		if (restoredEntryById.has(entry.id)) return;
		endEntrySharing(transaction, entry);
		transaction.removeRow('entries', entry.id);
	});
}

function countChangedTopics(transaction: Transaction): number {
	const { topics } = transaction.state;
	return transaction
		.getRows('topics')
		.filter((topic) => JSON.stringify(topic) !== JSON.stringify(topics.get(topic.id))).length;
}

/** Puts everything except the entries themselves. */
export function putRecords(
	transaction: Transaction,
	{ backup, options, entries }: Pick<Restoration, 'backup' | 'options' | 'entries'>,
): { counts: RecordCounts; getTopicId: TopicIdLookup } {
	const { state } = transaction;
	const entryTopicIds = new Set(entries.map(({ topicId }) => topicId));
	const isRestored = ({ id }: { readonly id: string }): boolean =>
		restoresDeletedRecords(options) || !state.deletedRecords.has(id) || entryTopicIds.has(id);
	const records = {
		...backup,
		topics: backup.topics.filter(isRestored),
		helpers: backup.helpers.filter(isRestored),
		reminders: backup.reminders.filter(isRestored),
		messages: backup.messages.filter(isRestored),
	};
	const getTopicId = putTopics(transaction, records, entries);
	putHelpers(transaction, records, getTopicId);
	putReminders(transaction, records, getTopicId);
	putImportLayouts(transaction, records, getTopicId);
	putMessages(transaction, records);

	const listPutIds = (name: RecordCollectionName): string[] =>
		[...transaction.getChanges(name).values()].flatMap((row) => row?.id ?? []);
	for (const id of RECORD_COLLECTION_NAMES.flatMap(listPutIds)) {
		if (state.deletedRecords.has(id)) transaction.removeRow('deletedRecords', id);
	}
	const counts = {
		entry: entries.length,
		topic: options.mode === 'replace' ? records.topics.length : countChangedTopics(transaction),
		helper: listPutIds('helpers').length,
		reminder: listPutIds('reminders').length,
		message: listPutIds('messages').length,
	};
	return { counts, getTopicId };
}

function putEntries(
	transaction: Transaction,
	{ entries, photoFileNames, publicKey }: Restoration,
	getTopicId: TopicIdLookup,
): Promise<void> {
	const { state, currentTime } = transaction;
	return new TimeSlicer().visitItems(entries, (entry) => {
		const savedEntry = state.entries.get(entry.id);
		if (savedEntry) endEntrySharing(transaction, savedEntry);
		if (state.deletedEntries.has(entry.id)) transaction.removeRow('deletedEntries', entry.id);
		// The draft holds the replaced version's values, and refers to a photo that is now deleted.
		if (state.drafts.has(entry.id)) transaction.removeRow('drafts', entry.id);
		transaction.putRow('entries', {
			id: entry.id,
			topicId: getTopicId(entry.topicId),
			values: entry.values,
			replacedMeterIds: entry.replacedMeterIds,
			rawText: entry.note,
			photoFileName: photoFileNames.get(entry.id),
			visibility: 'private',
			grants: [],
			formerGrants: savedEntry && addFormerGrants(savedEntry.formerGrants, savedEntry.grants),
			isWithheld: savedEntry?.isWithheld ?? entry.isWithheld,
			measuredAt: entry.measuredAt,
			origin: 'own',
			authorKey: publicKey,
			revision: getRestoredRevision(entry, savedEntry, currentTime),
			createdAt: entry.createdAt,
			updatedAt: entry.updatedAt,
			editCount: entry.editCount,
		});
	});
}

/** Puts every change of a restore into `transaction`. It shares nothing. */
export async function putBackup(
	transaction: Transaction,
	restoration: Restoration,
): Promise<RestoreReport> {
	const { backup, photoFileNames, publicKey } = restoration;
	const { mode } = restoration.options;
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
		const [settings = INITIAL_SETTINGS] = transaction.getRows('settings');
		transaction.putRow('settings', { ...settings, lastExportAt: backup.exportedAt });
	}
	if (mode === 'replace') {
		removeOwnRecords(transaction);
		alignQuarantineUnits(transaction, backup);
	}

	const alignedRestoration =
		mode === 'merge'
			? { ...restoration, ...(await alignBackupUnits(state, restoration)) }
			: restoration;
	const { counts, getTopicId } = putRecords(transaction, alignedRestoration);
	await putEntries(transaction, alignedRestoration, getTopicId);
	if (mode === 'replace') await removeUnrestoredEntries(transaction);
	stopOrphanedLinks(transaction);
	return { ...counts, photo: photoFileNames.size };
}
