import { sum } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import type { ArchiveItem } from '@/adapters/zip-archive';
import { MANIFEST_PATH } from '@/domain/backup/archive-paths';
import { BackupError } from '@/domain/backup/backup-error';

/** Far above any file that an export writes, and small enough to parse in memory. */
const MAX_FILE_BYTE_LENGTH = 32 * 1024 * 1024;

export interface ArchiveReader {
	readonly itemCount: number;
	/** The caller builds `paths` itself. No path that the archive lists is used as a file name. */
	readonly extractFiles: (paths: readonly string[]) => Promise<void>;
	readonly readExtractedText: (path: string) => Promise<string>;
}

async function assertFreeSpace(
	{ fileSystem }: Adapters,
	requiredByteLength: number,
): Promise<void> {
	const freeByteLength = await fileSystem.getFreeByteLength();
	if (requiredByteLength <= freeByteLength) return;
	throw new BackupError(
		'insufficient-space',
		`requiredByteLength must be at most ${freeByteLength}, received ${requiredByteLength}`,
	);
}

async function listBackupItems(
	{ zipArchive }: Adapters,
	archiveUri: string,
): Promise<ArchiveItem[]> {
	const items = await zipArchive.listItems(archiveUri).catch((cause: unknown) => {
		throw new BackupError('not-a-backup', 'archiveUri is not a readable ZIP file', { cause });
	});
	if (items.some(({ path }) => path === MANIFEST_PATH)) return items;
	throw new BackupError('not-a-backup', `the archive has no "${MANIFEST_PATH}"`);
}

/** Checks that the file is a backup whose content fits on the disk, without extracting anything. */
export async function openArchiveReader(
	adapters: Adapters,
	archiveUri: string,
	outputDirectoryUri: string,
): Promise<ArchiveReader> {
	const items = await listBackupItems(adapters, archiveUri);
	await assertFreeSpace(
		adapters,
		sum(items, (item) => item.uncompressedByteLength),
	);
	const itemByPath = new Map(items.map((item) => [item.path, item]));
	if (itemByPath.size < items.length)
		throw new BackupError('damaged', 'the archive repeats a path');

	async function extractFiles(paths: readonly string[]): Promise<void> {
		for (const path of paths) {
			const item = itemByPath.get(path);
			if (item && item.uncompressedByteLength <= MAX_FILE_BYTE_LENGTH) continue;
			throw new BackupError(
				'damaged',
				`"${path}" is absent or exceeds ${MAX_FILE_BYTE_LENGTH} bytes`,
			);
		}
		// Extraction verifies each file's CRC.
		await adapters.zipArchive
			.extractItems(archiveUri, paths, outputDirectoryUri)
			.catch((cause: unknown) => {
				throw new BackupError('damaged', 'the archive cannot be extracted', { cause });
			});
	}

	return {
		itemCount: items.length,
		extractFiles,
		readExtractedText: (path) => adapters.fileSystem.readText(`${outputDirectoryUri}/${path}`),
	};
}
