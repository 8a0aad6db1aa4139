import { utf8ToBytes } from '@noble/hashes/utils.js';
import { delMany, get, keys as getKeys, set, type UseStore } from 'idb-keyval';

import type { FileSystem } from '@/adapters/file-system';

import type { AnswerStore } from './answers';

const FREE_BYTE_LENGTH = 8 * 1024 ** 3;

/** Stores each file's bytes under its URI. A directory exists while it contains a file. */
export function createPreviewFileSystem(database: UseStore, answerStore: AnswerStore): FileSystem {
	async function readBytes(fileUri: string): Promise<Uint8Array> {
		const bytes = await get<Uint8Array>(fileUri, database);
		if (!bytes) throw new Error(`ENOENT: no file at ${fileUri}`);
		return bytes;
	}

	async function writeFile(fileUri: string, content: Uint8Array | string): Promise<void> {
		if (answerStore.getState().isDiskFull)
			throw new Error(`ENOSPC: no space left for ${fileUri}`);
		await set(
			fileUri,
			typeof content === 'string' ? utf8ToBytes(content) : content.slice(),
			database,
		);
	}

	async function listDescendantUris(directoryUri: string): Promise<string[]> {
		const fileUris = await getKeys<string>(database);
		return fileUris.filter((fileUri) => fileUri.startsWith(`${directoryUri}/`));
	}

	return {
		documentDirectoryUri: 'file:///documents',
		cacheDirectoryUri: 'file:///cache',
		readBytes,
		writeFile,
		readText: async (fileUri) => new TextDecoder().decode(await readBytes(fileUri)),
		copyFile: async (sourceUri, targetUri) => writeFile(targetUri, await readBytes(sourceUri)),
		deletePath: async (uri) => delMany([uri, ...(await listDescendantUris(uri))], database),
		async listNames(directoryUri) {
			const fileUris = await listDescendantUris(directoryUri);
			const encodedNames = fileUris.flatMap((fileUri) =>
				fileUri.slice(directoryUri.length + 1).split('/', 1),
			);
			return [...new Set(encodedNames)].map(decodeURIComponent);
		},
		getByteLength: async (fileUri) => (await get<Uint8Array>(fileUri, database))?.byteLength,
		getFreeByteLength: () =>
			Promise.resolve(answerStore.getState().isDiskFull ? 0 : FREE_BYTE_LENGTH),
	};
}
