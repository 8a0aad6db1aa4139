import { type KeyValueStorage, MAX_KEYS_PER_CALL } from '@/adapters/key-value-storage';

import { COLLECTION_NAMES, type CollectionName, FORMAT_VERSION } from './schema';

const MANIFEST_KEY_PREFIX = 'manifest/v';

/** The format version is part of the key, so it is known before anything is decrypted. */
export function getManifestKey(formatVersion: number): string {
	return `${MANIFEST_KEY_PREFIX}${formatVersion}`;
}

export const MANIFEST_KEY = getManifestKey(FORMAT_VERSION);

export interface PageAddress {
	readonly collectionName: CollectionName;
	readonly pageNumber: number;
}

export function getPageKey({ collectionName, pageNumber }: PageAddress): string {
	return `${collectionName}/${pageNumber}`;
}

/** Returns the pages among `storageKeys`, in the order in which they were written. */
export function findPageAddresses(storageKeys: readonly string[]): PageAddress[] {
	const addresses = storageKeys.flatMap((storageKey) => {
		const [prefix, suffix] = storageKey.split('/');
		const collectionName = COLLECTION_NAMES.find((name) => name === prefix);
		return collectionName ? [{ collectionName, pageNumber: Number(suffix) }] : [];
	});
	return addresses.sort((left, right) => left.pageNumber - right.pageNumber);
}

export function findManifestKeys(storageKeys: readonly string[]): string[] {
	return storageKeys.filter((storageKey) => storageKey.startsWith(MANIFEST_KEY_PREFIX));
}

/** Returns the highest format version among `storageKeys`, or 0 if there is no manifest. */
export function findFormatVersion(storageKeys: readonly string[]): number {
	const versions = findManifestKeys(storageKeys).map((storageKey) =>
		Number(storageKey.slice(MANIFEST_KEY_PREFIX.length)),
	);
	return Math.max(0, ...versions);
}

export async function removeStorageKeys(
	keyValueStorage: KeyValueStorage,
	storageKeys: readonly string[],
): Promise<void> {
	for (let start = 0; start < storageKeys.length; start += MAX_KEYS_PER_CALL) {
		await keyValueStorage.removeMany(storageKeys.slice(start, start + MAX_KEYS_PER_CALL));
	}
}
