import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from '@/adapters/file-system';

/** Runs a synchronous native call, so that an exception becomes a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
	return new Promise((resolve) => resolve(operation()));
}

function removeTrailingSlash(uri: string): string {
	return uri.replace(/\/$/, '');
}

export function createParentDirectory(file: File): void {
	file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function writeFile(fileUri: string, content: Uint8Array | string): void {
	const file = new File(fileUri);
	createParentDirectory(file);
	file.write(content);
}

/** `exists` is false when the path holds the other kind of item. */
function deletePath(uri: string): void {
	const existingItem = [new Directory(uri), new File(uri)].find((item) => item.exists);
	existingItem?.delete();
}

function listNames(directoryUri: string): string[] {
	const directory = new Directory(directoryUri);
	return directory.exists ? directory.list().map((child) => child.name) : [];
}

function getByteLength(fileUri: string): number | undefined {
	const file = new File(fileUri);
	return file.exists ? file.size : undefined;
}

export function createNativeFileSystem(): FileSystem {
	return {
		documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
		cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),
		readBytes: async (fileUri) => new File(fileUri).bytes(),
		readText: async (fileUri) => new File(fileUri).text(),
		writeFile: (fileUri, content) => runAsPromise(() => writeFile(fileUri, content)),
		async copyFile(sourceUri, targetUri) {
			const targetFile = new File(targetUri);
			createParentDirectory(targetFile);
			await new File(sourceUri).copy(targetFile, { overwrite: true });
		},
		deletePath: (uri) => runAsPromise(() => deletePath(uri)),
		listNames: (directoryUri) => runAsPromise(() => listNames(directoryUri)),
		getByteLength: (fileUri) => runAsPromise(() => getByteLength(fileUri)),
		getFreeByteLength: () => runAsPromise(() => Paths.availableDiskSpace),
	};
}
