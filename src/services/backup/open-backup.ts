import type { Adapters } from '@/adapters/adapters';
import {
	getPhotoPath,
	getRecordFilePath,
	MANIFEST_PATH,
	type RecordDirectoryName,
} from '@/domain/backup/archive-paths';
import { BackupError } from '@/domain/backup/backup-error';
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

function listRecordPaths(
	{ fileCounts }: BackupManifest,
	directoryName: RecordDirectoryName,
): string[] {
	return Array.from({ length: fileCounts[directoryName] }, (_, index) =>
		getRecordFilePath(directoryName, index),
	);
}

async function readBackup(reader: ArchiveReader, onProgress?: ProgressListener): Promise<Backup> {
	await reader.extractFiles([MANIFEST_PATH]);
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
 * `BackupError` if the archive cannot be restored.
 */
export async function openBackup(
	adapters: Adapters,
	archiveUri: string,
	onProgress?: ProgressListener,
): Promise<OpenedBackup> {
	const directoryUri = createTemporaryUri(adapters);
	try {
		const reader = await openArchiveReader(adapters, archiveUri, directoryUri);
		const backup = await readBackup(reader, onProgress);
		const photoPaths = backup.entries
			.filter(({ hasPhoto }) => hasPhoto)
			.map(({ id }) => getPhotoPath(id));
		await reader.extractFiles(photoPaths);
		return {
			...backup,
			directoryUri,
			getExtractedUri: reader.getExtractedUri,
			photoCount: photoPaths.length,
		};
	} catch (error) {
		await deleteTemporaryPath(adapters, directoryUri);
		throw error;
	} finally {
		await deleteTemporaryPath(adapters, archiveUri);
	}
}

export function closeBackup(adapters: Adapters, { directoryUri }: OpenedBackup): Promise<void> {
	return deleteTemporaryPath(adapters, directoryUri);
}
