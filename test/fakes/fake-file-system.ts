/** `files` maps each URI to its bytes. Replace `shouldFailWrite` to make writes and copies reject. */
export function createFakeFileSystem() {
	const files = new Map();
	let cachedFileCount = 0;

	function getBytes(fileUri) {
		if (!files.has(fileUri)) throw new Error(`no file at "${fileUri}"`);
		return files.get(fileUri);
	}

	function listDescendantUris(directoryUri) {
		return [...files.keys()].filter((fileUri) => fileUri.startsWith(`${directoryUri}/`));
	}

	const fileSystem = {
		files,
		freeByteLength: 1e10,
		shouldFailWrite: () => false,
		documentDirectoryUri: 'file:///documents',
		cacheDirectoryUri: 'file:///cache',
		/** Stores `content` as a picker does, and returns its URI. */
		addCachedFile(content) {
			cachedFileCount += 1;
			const fileUri = `${fileSystem.cacheDirectoryUri}/picker/${cachedFileCount}`;
			files.set(fileUri, new Uint8Array(Buffer.from(content)));
			return fileUri;
		},
		readBytes: async (fileUri) => getBytes(fileUri),
		readText: async (fileUri) => Buffer.from(getBytes(fileUri)).toString(),
		async writeFile(fileUri, content) {
			if (fileSystem.shouldFailWrite())
				throw new Error(`writing "${fileUri}" failed: simulated error`);
			files.set(fileUri, new Uint8Array(Buffer.from(content)));
		},
		copyFile: async (sourceUri, targetUri) =>
			fileSystem.writeFile(targetUri, getBytes(sourceUri)),
		async deletePath(uri) {
			for (const fileUri of [uri, ...listDescendantUris(uri)]) files.delete(fileUri);
		},
		async listNames(directoryUri) {
			const names = listDescendantUris(directoryUri).map((fileUri) =>
				decodeURIComponent(fileUri.slice(directoryUri.length + 1).split('/')[0]),
			);
			return [...new Set(names)];
		},
		getByteLength: async (fileUri) => files.get(fileUri)?.length,
		getFreeByteLength: async () => fileSystem.freeByteLength,
	};
	return fileSystem;
}
