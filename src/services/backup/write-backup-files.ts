import type { Adapters } from '@/adapters/adapters';
import { FORMAT_VERSION } from '@/db/schema';
import { CSV_DIRECTORY_NAME, getPhotoPath, MANIFEST_PATH } from '@/domain/backup/archive-paths';
import {
	BACKUP_FORMAT,
	type BackupEntry,
	type BackupManifest,
	type BackupMessage,
} from '@/domain/backup/backup-format';
import type { CsvTable } from '@/domain/backup/csv-tables';
import type { Entry } from '@/domain/entry';
import type { Message } from '@/domain/message';
import type { ProgressListener } from '@/domain/progress-listener';
import { getPhotoUri } from '@/services/entry/photo-service';
import type { JournalState } from '@/stores/journal-state';
import { getIdentity, getTopicEntryList } from '@/stores/selectors';

import { listOwnEntries, listOwnMessages } from './own-records';
import { createProgressCounter } from './progress-counter';
import { writeCsvFiles } from './write-csv-files';
import { writeRecordFiles } from './write-record-files';

/** Copying a photo takes about as long as writing this many rows. */
const PHOTO_PROGRESS_WEIGHT = 100;

/** An immutable view of the journal, so that later writes cannot make the backup inconsistent. */
export interface Snapshot {
	readonly state: JournalState;
	readonly exportedAt: number;
}

interface WriteOptions {
	/** Numbers the CSV files instead, since ZIP does not encrypt file names. */
	readonly hidesTopicNames?: boolean;
	readonly onProgress?: ProgressListener;
}

function convertEntry(entry: Entry, hasPhoto: boolean): BackupEntry {
	return {
		id: entry.id,
		topicId: entry.topicId,
		measuredAt: entry.measuredAt,
		values: entry.values,
		replacedMeterIds: entry.replacedMeterIds,
		note: entry.rawText,
		hasPhoto,
		isWithheld: entry.isWithheld,
		revision: entry.revision,
		createdAt: entry.createdAt,
		updatedAt: entry.updatedAt,
		editCount: entry.editCount,
	} satisfies Record<keyof BackupEntry, unknown>;
}

function convertMessage(message: Message): BackupMessage {
	const { id, conversationId, text, entryId, state, sentAt, createdAt } = message;
	return { id, conversationId, text, entryId, state, sentAt, createdAt };
}

function listTopicTables(state: JournalState): CsvTable[] {
	return [...state.topics.values()].map(({ id, name, fields }) => ({
		name,
		fields,
		entries: getTopicEntryList(state, id).getAll().slice().reverse(),
	}));
}

export function createManifest(
	{ state, exportedAt }: Snapshot,
	fileCounts: BackupManifest['fileCounts'],
): BackupManifest {
	const conversationIds = new Set(
		listOwnMessages(state).map((message) => message.conversationId),
	);
	return {
		format: BACKUP_FORMAT,
		version: FORMAT_VERSION,
		exportedAt,
		displayName: getIdentity(state).displayName,
		fileCounts,
		topics: [...state.topics.values()],
		helpers: [...state.helpers.values()],
		reminders: [...state.reminders.values()],
		importLayouts: [...state.importLayouts.values()],
		conversations: [...state.conversations.values()]
			.filter(({ id }) => conversationIds.has(id))
			.map(({ person, name }) => ({ person, name })),
	};
}

/** Returns the ids of the entries whose photos were copied. A lost photo must not prevent a backup. */
async function copyPhotos(
	adapters: Adapters,
	entries: readonly Entry[],
	outputDirectoryUri: string,
	onPhotoCopied: () => void,
): Promise<Set<string>> {
	const entryIds = new Set<string>();
	for (const { id, photoFileName } of entries) {
		if (!photoFileName) continue;
		const photoUri = getPhotoUri(adapters, photoFileName);
		if ((await adapters.fileSystem.getByteLength(photoUri)) === undefined) continue;
		await adapters.fileSystem.copyFile(photoUri, `${outputDirectoryUri}/${getPhotoPath(id)}`);
		entryIds.add(id);
		onPhotoCopied();
	}
	return entryIds;
}

export async function writeBackupFiles(
	adapters: Adapters,
	snapshot: Snapshot,
	outputDirectoryUri: string,
	{ hidesTopicNames, onProgress }: WriteOptions,
): Promise<void> {
	const entries = listOwnEntries(snapshot.state).reverse();
	const photoEntries = entries.filter(({ photoFileName }) => photoFileName);
	const messages = listOwnMessages(snapshot.state);
	// Each entry is written twice: as JSON and as CSV.
	const addProgress = createProgressCounter(
		photoEntries.length * PHOTO_PROGRESS_WEIGHT + 2 * entries.length + messages.length,
		onProgress,
	);

	const photoEntryIds = await copyPhotos(adapters, photoEntries, outputDirectoryUri, () =>
		addProgress(PHOTO_PROGRESS_WEIGHT),
	);
	const fileCounts = {
		entries: await writeRecordFiles(adapters, entries, {
			outputDirectoryUri,
			directoryName: 'entries',
			convertRow: (entry) => convertEntry(entry, photoEntryIds.has(entry.id)),
			onRowsWritten: addProgress,
		}),
		messages: await writeRecordFiles(adapters, messages, {
			outputDirectoryUri,
			directoryName: 'messages',
			convertRow: convertMessage,
			onRowsWritten: addProgress,
		}),
	};
	const csvDirectoryUri = `${outputDirectoryUri}/${CSV_DIRECTORY_NAME}`;
	const tables = listTopicTables(snapshot.state).map((table, index) =>
		hidesTopicNames ? { ...table, name: `topic-${index + 1}` } : table,
	);
	await writeCsvFiles(adapters, tables, csvDirectoryUri, addProgress);
	await adapters.fileSystem.writeFile(
		`${outputDirectoryUri}/${MANIFEST_PATH}`,
		JSON.stringify(createManifest(snapshot, fileCounts), undefined, '\t'),
	);
}
