import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** An item that stands in for encryption, which fflate lacks. */
const PASSWORD_PATH = '.password';

function encodePath(path) {
	return path.split('/').map(encodeURIComponent).join('/');
}

/** Reads and writes real ZIP bytes in a fake file system. */
export function createFakeZipArchive(fileSystem) {
	const readArchive = async (archiveUri) => unzipSync(await fileSystem.readBytes(archiveUri));
	return {
		async createArchive(sourceDirectoryUri, archiveUri, password) {
			const files = [...fileSystem.files]
				.filter(([fileUri]) => fileUri.startsWith(`${sourceDirectoryUri}/`))
				.map(([fileUri, bytes]) => [
					decodeURIComponent(fileUri.slice(sourceDirectoryUri.length + 1)),
					bytes,
				]);
			if (password) files.push([PASSWORD_PATH, strToU8(password)]);
			await fileSystem.writeFile(archiveUri, zipSync(Object.fromEntries(files)));
		},
		async listItems(archiveUri) {
			const { [PASSWORD_PATH]: passwordBytes, ...bytesByPath } =
				await readArchive(archiveUri);
			return Object.entries(bytesByPath).map(([path, bytes]) => ({
				path,
				uncompressedByteLength: bytes.length,
				isEncrypted: passwordBytes !== undefined,
			}));
		},
		async extractItems(archiveUri, paths, outputDirectoryUri, password) {
			const { [PASSWORD_PATH]: passwordBytes, ...bytesByPath } =
				await readArchive(archiveUri);
			if (password !== (passwordBytes && strFromU8(passwordBytes)))
				throw new Error('password does not match the archive');
			for (const path of paths)
				await fileSystem.writeFile(
					`${outputDirectoryUri}/${encodePath(path)}`,
					bytesByPath[path],
				);
		},
	};
}
