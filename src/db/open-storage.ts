import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Adapters } from '@/adapters/adapters';
import { SECRET_NAMES } from '@/adapters/secure-storage';

import { Database } from './database';
import { createEncryptedStorage, encodeJson, type EncryptedStorage } from './encrypted-storage';
import { UnreadableDatabaseError } from './errors';
import { EMPTY_MANIFEST, readManifest } from './manifest';
import { migrateStore } from './migrations/migrate-store';
import { FORMAT_VERSION } from './schema';
import { findFormatVersion, MANIFEST_KEY } from './storage-keys';

export const DATABASE_KEY_BYTE_LENGTH = 32;

type StorageAdapters = Pick<Adapters, 'keyValueStorage' | 'secureStorage' | 'cryptography'>;

export interface OpenedStorage {
	readonly storage: EncryptedStorage;
	/** 0 if the store has no manifest. */
	readonly formatVersion: number;
}

async function initializeStorage({
	keyValueStorage,
	secureStorage,
	cryptography,
}: StorageAdapters): Promise<EncryptedStorage> {
	// On iOS, the secrets of an earlier installation survive uninstalling.
	for (const secretName of SECRET_NAMES) await secureStorage.deleteSecret(secretName);

	const databaseKey = cryptography.getRandomBytes(DATABASE_KEY_BYTE_LENGTH);
	await secureStorage.setSecret('database-key', bytesToHex(databaseKey));
	const storage = createEncryptedStorage(
		keyValueStorage,
		await cryptography.createStorageCipher(databaseKey),
	);
	await storage.writeValues(new Map([[MANIFEST_KEY, encodeJson(EMPTY_MANIFEST)]]));
	return storage;
}

/**
 * Opens the stored data, or creates an empty database. A key is created only when storage is known
 * to be empty, because secure storage can report an existing key as absent.
 */
export async function openStorage(adapters: StorageAdapters): Promise<OpenedStorage> {
	const { keyValueStorage, secureStorage, cryptography } = adapters;
	const storageKeys = await keyValueStorage.getAllKeys();
	if (storageKeys.length === 0) {
		return { storage: await initializeStorage(adapters), formatVersion: FORMAT_VERSION };
	}

	const formatVersion = findFormatVersion(storageKeys);
	if (formatVersion > FORMAT_VERSION) {
		throw new UnreadableDatabaseError(
			'newer-version',
			`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
		);
	}
	const databaseKey = await secureStorage.getSecret('database-key');
	if (!databaseKey) {
		throw new UnreadableDatabaseError('missing-key', 'secure storage has no "database-key"');
	}
	const cipher = await cryptography.createStorageCipher(hexToBytes(databaseKey));
	return { storage: createEncryptedStorage(keyValueStorage, cipher), formatVersion };
}

/** Opens the database, after migrating a store of an earlier format. */
export async function openDatabase(adapters: StorageAdapters): Promise<Database> {
	const { storage, formatVersion } = await openStorage(adapters);
	if (formatVersion < FORMAT_VERSION) await migrateStore(storage, formatVersion);
	return new Database(storage, await readManifest(storage, FORMAT_VERSION));
}
