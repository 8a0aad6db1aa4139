import type { Adapters } from '@/adapters/adapters';
import {
	getPhotoPath,
	getRecordFilePath,
	MANIFEST_PATH,
	type RecordDirectoryName,
} from '@/domain/backup/archive-paths';
import { BackupError, RecoveryCodeError } from '@/domain/backup/backup-error';
import type { Backup, BackupManifest } from '@/domain/backup/backup-format';
import type { ProgressListener } from '@/domain/progress-listener';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';

import { type ArchiveReader, openArchiveReader } from './archive-reader';
import {
	createEntryFileParser,
	createMessageFileParser,
	parseManifest,
	type RecordFileParser,
} from './parse-backup';
import { createProgressCounter } from './progress-counter';

/** A validated backup. Its files stay in `directoryUri` until `closeBackup`. */
export interface OpenedBackup extends Backup {
	readonly directoryUri: string;
	readonly getExtractedUri: ArchiveReader['getExtractedUri'];
	readonly photoCount: number;
}

interface OpenOptions {
	readonly recoveryCode?: string;
	readonly onProgress?: ProgressListener;
}

function listRecordPaths(
	{ fileCounts }: BackupManifest,
	directoryName: RecordDirectoryName,
): string[] {
	return Array.from({ length: fileCounts[directoryName] }, (_, index) =>
		getRecordFilePath(directoryName, index),
	);
}

async function readBackup(reader: ArchiveReader, onProgress?: ProgressListener): Promise<Backup> {
	const manifest = parseManifest(await reader.readExtractedText(MANIFEST_PATH));
	const fileCount = manifest.fileCounts.entries + manifest.fileCounts.messages;
	if (fileCount > reader.itemCount) {
		throw new BackupError(
			'damaged',
			`fileCounts must total at most ${reader.itemCount}, received ${fileCount}`,
		);
	}
	const addProgress = createProgressCounter(fileCount, onProgress);

	async function readRecords<Item>(
		directoryName: RecordDirectoryName,
		parseFile: RecordFileParser<Item>,
	): Promise<Item[]> {
		const paths = listRecordPaths(manifest, directoryName);
		await reader.extractFiles(paths);
		const records: Item[] = [];
		for (const path of paths) {
			if (records.length > 0) await yieldToEventLoop();
			for (const record of parseFile(await reader.readExtractedText(path)))
				records.push(record);
			addProgress(1);
		}
		return records;
	}

	return {
		...manifest,
		entries: await readRecords('entries', createEntryFileParser(manifest)),
		messages: await readRecords('messages', createMessageFileParser(manifest)),
	};
}

/**
 * Extracts and validates a whole backup, then deletes the picker's copy at `archiveUri`. Rejects with
 * `BackupError` if the archive cannot be restored. After a `RecoveryCodeError` the copy remains, for
 * another attempt.
 */
export async function openBackup(
	adapters: Adapters,
	archiveUri: string,
	{ recoveryCode, onProgress }: OpenOptions = {},
): Promise<OpenedBackup> {
	const directoryUri = createTemporaryUri(adapters);
	try {
		const reader = await openArchiveReader(adapters, archiveUri, directoryUri, recoveryCode);
		const backup = await readBackup(reader, onProgress);
		const photoPaths = backup.entries
			.filter(({ hasPhoto }) => hasPhoto)
			.map(({ id }) => getPhotoPath(id));
		await reader.extractFiles(photoPaths);
		await deleteTemporaryPath(adapters, archiveUri);
		return {
			...backup,
			directoryUri,
			getExtractedUri: reader.getExtractedUri,
			photoCount: photoPaths.length,
		};
	} catch (error) {
		await deleteTemporaryPath(adapters, directoryUri);
		if (!(error instanceof RecoveryCodeError)) await deleteTemporaryPath(adapters, archiveUri);
		throw error;
	}
}

export function closeBackup(adapters: Adapters, { directoryUri }: OpenedBackup): Promise<void> {
	return deleteTemporaryPath(adapters, directoryUri);
}
