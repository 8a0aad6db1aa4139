import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { FileSystem } from '@/adapters/file-system';
import type { ArchiveItem, ZipArchive } from '@/adapters/zip-archive';

async function readDirectoryTree(fileSystem: FileSystem, directoryUri: string): Promise<Zippable> {
	const tree: Zippable = {};
	for (const name of await fileSystem.listNames(directoryUri)) {
		const uri = `${directoryUri}/${encodeURIComponent(name)}`;
		const isFile = (await fileSystem.getByteLength(uri)) !== undefined;
		tree[name] = isFile
			? await fileSystem.readBytes(uri)
			: await readDirectoryTree(fileSystem, uri);
	}
	return tree;
}

export function createPreviewZipArchive(fileSystem: FileSystem): ZipArchive {
	return {
		async createArchive(sourceDirectoryUri, archiveUri) {
			const tree = await readDirectoryTree(fileSystem, sourceDirectoryUri);
			await fileSystem.writeFile(archiveUri, zipSync(tree, { level: 1 }));
		},
		async listItems(archiveUri) {
			const items: ArchiveItem[] = [];
			// The filter receives each central directory record; returning false skips inflation.
			unzipSync(await fileSystem.readBytes(archiveUri), {
				filter({ name, originalSize }) {
					if (!name.endsWith('/'))
						items.push({ path: name, uncompressedByteLength: originalSize });
					return false;
				},
			});
			return items;
		},
		async extractItems(archiveUri, paths, outputDirectoryUri) {
			const pathSet = new Set(paths);
			const bytesByPath = unzipSync(await fileSystem.readBytes(archiveUri), {
				filter: ({ name }) => pathSet.has(name),
			});
			for (const [path, bytes] of Object.entries(bytesByPath)) {
				const encodedPath = path.split('/').map(encodeURIComponent).join('/');
				await fileSystem.writeFile(`${outputDirectoryUri}/${encodedPath}`, bytes);
			}
		},
	};
}
