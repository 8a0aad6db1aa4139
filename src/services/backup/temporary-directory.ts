import type { Adapters } from '@/adapters/adapters';
import { getTemporaryRootUri } from '@/services/temporary-files';

export function createTemporaryDirectoryUri(adapters: Adapters): string {
	return `${getTemporaryRootUri(adapters)}/${adapters.cryptography.createUuid()}`;
}

/** Never rejects: the next start-up deletes whatever remains. */
export async function deleteTemporaryPath({ fileSystem }: Adapters, uri: string): Promise<void> {
	await Promise.allSettled([fileSystem.deletePath(uri)]);
}
