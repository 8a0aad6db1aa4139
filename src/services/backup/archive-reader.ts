import { sum } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import type { ArchiveItem } from '@/adapters/zip-archive';
import { MANIFEST_PATH } from '@/domain/backup/archive-paths';
import { BackupError, RecoveryCodeError } from '@/domain/backup/backup-error';

/** Far above any file that an export writes, and small enough to parse in memory. */
const MAX_FILE_BYTE_LENGTH = 32 * 1024 * 1024;

/** Matches a backslash, and a segment that is empty, "." or "..". */
const UNSAFE_PATH_PATTERN = /\\|(?:^|\/)\.{0,2}\//;

/** Paths are relative to the backup's manifest, which is in a directory if the user zipped it again. */
export interface ArchiveReader {
	readonly itemCount: number;
	/** The caller builds `paths` itself. Only the validated root path comes from the archive. */
	readonly extractFiles: (paths: readonly string[]) => Promise<void>;
	readonly getExtractedUri: (path: string) => string;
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

/** Returns the path prefix of the one backup among `items`: empty, or ending with a slash. */
function findRootPath(items: readonly ArchiveItem[]): string {
	const paths = items.map(({ path }) => path);
	if (paths.includes(MANIFEST_PATH)) return '';

	const [manifestPath, ...otherPaths] = paths.filter(
		(path) => path.endsWith(`/${MANIFEST_PATH}`) && !UNSAFE_PATH_PATTERN.test(path),
	);
	if (!manifestPath)
		throw new BackupError('not-a-backup', `the archive has no "${MANIFEST_PATH}"`);
	if (otherPaths.length > 0) {
		throw new BackupError(
			'several-backups',
			`the archive has more than one "${MANIFEST_PATH}"`,
		);
	}
	return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Checks that the file is a backup whose content fits on the disk, and extracts its manifest. */
export async function openArchiveReader(
	adapters: Adapters,
	archiveUri: string,
	outputDirectoryUri: string,
	recoveryCode?: string,
): Promise<ArchiveReader> {
	const items = await adapters.zipArchive.listItems(archiveUri).catch((cause: unknown) => {
		throw new BackupError('not-a-backup', 'archiveUri is not a readable ZIP file', { cause });
	});
	const rootPath = findRootPath(items);
	const isEncrypted = items.some((item) => item.isEncrypted);
	if (isEncrypted && !recoveryCode) throw new RecoveryCodeError('recoveryCode is required');
	await assertFreeSpace(
		adapters,
		sum(items, (item) => item.uncompressedByteLength),
	);
	const itemByPath = new Map(items.map((item) => [item.path, item]));
	if (itemByPath.size < items.length)
		throw new BackupError('damaged', 'the archive repeats a path');

	async function extractFiles(relativePaths: readonly string[]): Promise<void> {
		const paths = relativePaths.map((path) => rootPath + path);
		for (const path of paths) {
			const item = itemByPath.get(path);
			if (item && item.uncompressedByteLength <= MAX_FILE_BYTE_LENGTH) continue;
			throw new BackupError(
				'damaged',
				`"${path}" is absent or exceeds ${MAX_FILE_BYTE_LENGTH} bytes`,
			);
		}
		// Extraction verifies each file's CRC or authentication code.
		await adapters.zipArchive
			.extractItems(archiveUri, paths, outputDirectoryUri, recoveryCode)
			.catch((cause: unknown) => {
				throw new BackupError('damaged', 'the archive cannot be extracted', { cause });
			});
	}

	function getExtractedUri(path: string): string {
		const segments = (rootPath + path).split('/');
		return [outputDirectoryUri, ...segments.map(encodeURIComponent)].join('/');
	}

	await extractFiles([MANIFEST_PATH]).catch((cause: unknown) => {
		if (!isEncrypted) throw cause;
		throw new RecoveryCodeError('recoveryCode does not decrypt the manifest', { cause });
	});
	return {
		itemCount: items.length,
		extractFiles,
		getExtractedUri,
		readExtractedText: (path) => adapters.fileSystem.readText(getExtractedUri(path)),
	};
}
