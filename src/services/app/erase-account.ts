import type { Adapters } from '@/adapters/adapters';
import { SECRET_NAMES } from '@/adapters/secure-storage';
import { removeStorageKeys } from '@/db/storage-keys';
import { getPhotoDirectoryUri } from '@/services/entry/photo-service';
import { listChildUris } from '@/services/temporary-files';

/** Present from the first step of a deletion until after the last. */
const DELETION_MARKER_KEY = 'deletion-in-progress';

/** Erases everything that the app stores. The journal must be closed. */
export async function eraseAccount(adapters: Adapters): Promise<void> {
	const { keyValueStorage, secureStorage, fileSystem, images, notifications } = adapters;
	// Files go first: on a full disk, the keystore and SQLite need free space even to delete.
	await fileSystem.deletePath(getPhotoDirectoryUri(adapters));
	for (const uri of await listChildUris(adapters, fileSystem.cacheDirectoryUri)) {
		await fileSystem.deletePath(uri);
	}
	await images.clearCache();

	for (const secretName of SECRET_NAMES) await secureStorage.deleteSecret(secretName);

	const storageKeys = await keyValueStorage.getAllKeys();
	await removeStorageKeys(
		keyValueStorage,
		storageKeys.filter((storageKey) => storageKey !== DELETION_MARKER_KEY),
	);

	await notifications.clearNotifications();
	await adapters.errorLog.clearRecords();
	await keyValueStorage.removeMany([DELETION_MARKER_KEY]);
}

export async function writeDeletionMarker({ keyValueStorage }: Adapters): Promise<void> {
	await keyValueStorage.setMany({ [DELETION_MARKER_KEY]: 'true' });
}

export async function hasDeletionMarker({ keyValueStorage }: Adapters): Promise<boolean> {
	const values = await keyValueStorage.getMany([DELETION_MARKER_KEY]);
	return Boolean(values[DELETION_MARKER_KEY]);
}
