import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Adapters } from '@/adapters/adapters';

import type { ChangeSet } from './change-set';
import { createEncryptedStorage } from './encrypted-storage';
import { DATABASE_KEY_BYTE_LENGTH } from './open-storage';
import { rebuildDatabase } from './salvage';
import { findManifestKeys, MANIFEST_KEY } from './storage-keys';

/**
 * Makes `rows` the whole content of a database that is damaged, has lost its key or has a newer
 * format. The old values are removed last, so they are intact if this rejects.
 */
export async function replaceDatabase(
	{ keyValueStorage, secureStorage, cryptography }: Adapters,
	rows: ChangeSet,
): Promise<void> {
	const oldKeys = new Set(await keyValueStorage.getAllKeys());
	const obsoleteKeys = [...oldKeys].filter((storageKey) => storageKey !== MANIFEST_KEY);
	const oldManifest = await keyValueStorage.getMany([MANIFEST_KEY]).then(
		(values) => values[MANIFEST_KEY],
		() => undefined,
	);
	const storedSecret = await secureStorage.getSecret('database-key');
	const databaseKey = storedSecret
		? hexToBytes(storedSecret)
		: cryptography.getRandomBytes(DATABASE_KEY_BYTE_LENGTH);
	const storage = createEncryptedStorage(
		keyValueStorage,
		await cryptography.createStorageCipher(databaseKey),
	);

	async function rollBackWrites(): Promise<void> {
		if (oldManifest) await keyValueStorage.setMany({ [MANIFEST_KEY]: oldManifest });
		else await storage.removeKeys([MANIFEST_KEY]);
		const storageKeys = await storage.getAllKeys();
		await storage.removeKeys(storageKeys.filter((storageKey) => !oldKeys.has(storageKey)));
	}

	try {
		await rebuildDatabase(storage, rows);
		if (!storedSecret) await secureStorage.setSecret('database-key', bytesToHex(databaseKey));
		// The new database opens only once no other format's manifest remains.
		await storage.removeKeys(findManifestKeys(obsoleteKeys));
	} catch (error) {
		await rollBackWrites();
		throw error;
	}
	// The change is committed. If this removal fails, the next start-up removes the old pages.
	await Promise.allSettled([storage.removeKeys(obsoleteKeys)]);
}
