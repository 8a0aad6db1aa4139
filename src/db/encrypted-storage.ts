import { utf8toString } from '@exodus/bytes/utf8.js';

import type { StorageCipher } from '@/adapters/cryptography';
import type { KeyValueStorage } from '@/adapters/key-value-storage';

import { UnreadableDatabaseError } from './errors';
import { removeStorageKeys } from './storage-keys';

/** JSON values, each encrypted with its storage key as associated data. */
export interface EncryptedStorage {
	/** Rejects with `UnreadableDatabaseError` if the value is absent or fails authentication. */
	readJson(storageKey: string): Promise<unknown>;
	/** Writes all of `plaintextByKey` or none. */
	writeValues(plaintextByKey: ReadonlyMap<string, Uint8Array>): Promise<void>;
	removeKeys(storageKeys: readonly string[]): Promise<void>;
	getAllKeys(): Promise<string[]>;
}

function encodeText(text: string): Uint8Array {
	return new TextEncoder().encode(text);
}

export function encodeJson(value: unknown): Uint8Array {
	return encodeText(JSON.stringify(value));
}

export function createEncryptedStorage(
	keyValueStorage: KeyValueStorage,
	cipher: StorageCipher,
): EncryptedStorage {
	async function readJson(storageKey: string): Promise<unknown> {
		const { [storageKey]: sealedValue } = await keyValueStorage.getMany([storageKey]);
		if (!sealedValue) {
			throw new UnreadableDatabaseError(
				'damaged',
				`storage key "${storageKey}" has no value`,
			);
		}
		try {
			const plaintext = await cipher.decryptBytes(sealedValue, encodeText(storageKey));
			return JSON.parse(utf8toString(plaintext));
		} catch (cause) {
			throw new UnreadableDatabaseError(
				'damaged',
				`the value of "${storageKey}" cannot be decrypted`,
				{ cause },
			);
		}
	}

	async function writeValues(plaintextByKey: ReadonlyMap<string, Uint8Array>): Promise<void> {
		const sealedValueByKey: Record<string, string> = {};
		for (const [storageKey, plaintext] of plaintextByKey) {
			sealedValueByKey[storageKey] = await cipher.encryptBytes(
				plaintext,
				encodeText(storageKey),
			);
		}
		await keyValueStorage.setMany(sealedValueByKey);
	}

	return {
		readJson,
		writeValues,
		removeKeys: (storageKeys) => removeStorageKeys(keyValueStorage, storageKeys),
		getAllKeys: () => keyValueStorage.getAllKeys(),
	};
}
