import { File } from 'expo-file-system';
import {
	listContents,
	unzip,
	unzipWithPassword,
	zip,
	zipWithPassword,
} from 'react-native-zip-archive';

import type { ArchiveItem, ZipArchive } from '@/adapters/zip-archive';

import { createParentDirectory } from './native-file-system';

/** The library strips `file://` from a URI, but does not percent-decode it. */
function convertToPath(fileUri: string): string {
	return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function getFirstSegment(path: string): string {
	return path.replace(/[/\\].*$/s, '');
}

/**
 * Replaces the paths of a fully selected top-level directory with that directory. The library
 * compares every item with every selected path, which is quadratic for thousands of photos.
 */
function compactSelection(paths: readonly string[], items: readonly ArchiveItem[]): string[] {
	const selectedPaths = new Set(paths);
	const omittedItems = items.filter((item) => !selectedPaths.has(item.path));
	const partialDirectories = new Set(omittedItems.map((item) => getFirstSegment(item.path)));
	const selection = paths.map((path) => {
		const firstSegment = getFirstSegment(path);
		return partialDirectories.has(firstSegment) ? path : firstSegment;
	});
	return [...new Set(selection)];
}

async function listItems(archiveUri: string): Promise<ArchiveItem[]> {
	const entries = await listContents(convertToPath(archiveUri));
	return entries
		.filter((entry) => !entry.isDirectory)
		.map(({ path, size, isEncrypted }) => ({
			path,
			uncompressedByteLength: size,
			isEncrypted,
		}));
}

export function createNativeZipArchive(): ZipArchive {
	return {
		async createArchive(sourceDirectoryUri, archiveUri, password) {
			const archiveFile = new File(archiveUri);
			// Android would add to an existing archive and keep its old items.
			if (archiveFile.exists) archiveFile.delete();
			createParentDirectory(archiveFile);
			const sourcePath = convertToPath(sourceDirectoryUri);
			const archivePath = convertToPath(archiveUri);
			if (password === undefined) await zip(sourcePath, archivePath);
			// The library's default method is ZipCrypto, which is broken.
			else await zipWithPassword(sourcePath, archivePath, password, 'AES-256');
		},
		listItems,
		async extractItems(archiveUri, paths, outputDirectoryUri, password) {
			// The library rejects an empty selection.
			if (paths.length === 0) return;
			const entries = compactSelection(paths, await listItems(archiveUri));
			const archivePath = convertToPath(archiveUri);
			const outputPath = convertToPath(outputDirectoryUri);
			if (password === undefined) await unzip(archivePath, outputPath, { entries });
			else await unzipWithPassword(archivePath, outputPath, password, { entries });
		},
	};
}
