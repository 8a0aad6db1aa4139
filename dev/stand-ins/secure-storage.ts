import { del, get, set, type UseStore } from 'idb-keyval';

import type { SecureStorage } from '@/adapters/secure-storage';

/** Keeps secrets unprotected in IndexedDB: a browser has no keychain. */
export function createPreviewSecureStorage(database: UseStore): SecureStorage {
	return {
		getSecret: (name) => get<string>(name, database),
		setSecret: (name, value) => set(name, value, database),
		deleteSecret: (name) => del(name, database),
	};
}
