import type { Adapters } from '@/adapters/adapters';

/** Start-up empties this directory. */
export function getTemporaryRootUri({ fileSystem }: Adapters): string {
	return `${fileSystem.cacheDirectoryUri}/temporary`;
}

export async function listChildUris(
	{ fileSystem }: Adapters,
	directoryUri: string,
): Promise<string[]> {
	const names = await fileSystem.listNames(directoryUri);
	return names.map((name) => `${directoryUri}/${encodeURIComponent(name)}`);
}
