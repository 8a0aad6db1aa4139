import type { Adapters } from '@/adapters/adapters';
import { OUTPUT_DIRECTORY_NAMES } from '@/adapters/file-system';

/** Start-up empties this directory. */
export function getTemporaryRootUri({ fileSystem }: Adapters): string {
	return `${fileSystem.cacheDirectoryUri}/temporary`;
}

export function createTemporaryUri(adapters: Adapters): string {
	return `${getTemporaryRootUri(adapters)}/${adapters.cryptography.createUuid()}`;
}

/** Never rejects: the next start-up deletes whatever remains. */
export async function deleteTemporaryPath({ fileSystem }: Adapters, uri: string): Promise<void> {
	await Promise.allSettled([fileSystem.deletePath(uri)]);
}

export async function listChildUris(
	{ fileSystem }: Adapters,
	directoryUri: string,
): Promise<string[]> {
	const names = await fileSystem.listNames(directoryUri);
	return names.map((name) => `${directoryUri}/${encodeURIComponent(name)}`);
}

/** Lists the app's temporary files. The rest of the cache, such as fonts, belongs to libraries. */
export async function listTemporaryUris(adapters: Adapters): Promise<string[]> {
	const { cacheDirectoryUri } = adapters.fileSystem;
	const directoryUris = [
		getTemporaryRootUri(adapters),
		...OUTPUT_DIRECTORY_NAMES.map((name) => `${cacheDirectoryUri}/${name}`),
	];
	const childUris = await Promise.all(directoryUris.map((uri) => listChildUris(adapters, uri)));
	return childUris.flat();
}
