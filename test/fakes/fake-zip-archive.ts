import { unzipSync, zipSync } from 'fflate';

function encodePath(path) {
	return path.split('/').map(encodeURIComponent).join('/');
}

/** Reads and writes real ZIP bytes in a fake file system. */
export function createFakeZipArchive(fileSystem) {
	const readArchive = async (archiveUri) => unzipSync(await fileSystem.readBytes(archiveUri));
	return {
		async createArchive(sourceDirectoryUri, archiveUri) {
			const files = [...fileSystem.files]
				.filter(([fileUri]) => fileUri.startsWith(`${sourceDirectoryUri}/`))
				.map(([fileUri, bytes]) => [
					decodeURIComponent(fileUri.slice(sourceDirectoryUri.length + 1)),
					bytes,
				]);
			await fileSystem.writeFile(archiveUri, zipSync(Object.fromEntries(files)));
		},
		async listItems(archiveUri) {
			return Object.entries(await readArchive(archiveUri)).map(([path, bytes]) => ({
				path,
				uncompressedByteLength: bytes.length,
			}));
		},
		async extractItems(archiveUri, paths, outputDirectoryUri) {
			const bytesByPath = await readArchive(archiveUri);
			for (const path of paths)
				await fileSystem.writeFile(
					`${outputDirectoryUri}/${encodePath(path)}`,
					bytesByPath[path],
				);
		},
	};
}
