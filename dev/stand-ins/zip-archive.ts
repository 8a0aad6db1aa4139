import {
	configure,
	type FileEntry,
	Uint8ArrayReader,
	Uint8ArrayWriter,
	ZipReader,
	ZipWriter,
} from '@zip.js/zip.js/index-native.js';

import type { FileSystem } from '@/adapters/file-system';
import type { ZipArchive } from '@/adapters/zip-archive';

configure({ useWebWorkers: false });

function getItemUri(directoryUri: string, path: string): string {
	return `${directoryUri}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function listFilePaths(fileSystem: FileSystem, directoryUri: string): Promise<string[]> {
	const paths: string[] = [];
	for (const name of await fileSystem.listNames(directoryUri)) {
		const uri = getItemUri(directoryUri, name);
		if ((await fileSystem.getByteLength(uri)) !== undefined) paths.push(name);
		else paths.push(...(await listFilePaths(fileSystem, uri)).map((path) => `${name}/${path}`));
	}
	return paths;
}

/** zip.js encrypts with AES-256 by default. */
export function createPreviewZipArchive(fileSystem: FileSystem): ZipArchive {
	async function listFileEntries(archiveUri: string): Promise<FileEntry[]> {
		const reader = new ZipReader(new Uint8ArrayReader(await fileSystem.readBytes(archiveUri)));
		return (await reader.getEntries()).filter((entry) => !entry.directory);
	}

	return {
		async createArchive(sourceDirectoryUri, archiveUri, password) {
			const writer = new ZipWriter(new Uint8ArrayWriter(), { password });
			for (const path of await listFilePaths(fileSystem, sourceDirectoryUri)) {
				const bytes = await fileSystem.readBytes(getItemUri(sourceDirectoryUri, path));
				await writer.add(path, new Uint8ArrayReader(bytes));
			}
			await fileSystem.writeFile(archiveUri, await writer.close());
		},
		async listItems(archiveUri) {
			return (await listFileEntries(archiveUri)).map((entry) => ({
				path: entry.filename,
				uncompressedByteLength: entry.uncompressedSize,
				isEncrypted: entry.encrypted,
			}));
		},
		async extractItems(archiveUri, paths, outputDirectoryUri, password) {
			const pathSet = new Set(paths);
			for (const entry of await listFileEntries(archiveUri)) {
				if (!pathSet.has(entry.filename)) continue;
				const bytes = await entry.getData(new Uint8ArrayWriter(), { password });
				await fileSystem.writeFile(getItemUri(outputDirectoryUri, entry.filename), bytes);
			}
		},
	};
}
