import {
	deleteItemAsync,
	getItemAsync,
	type SecureStoreOptions,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorage } from '@/adapters/secure-storage';

/** Omits `requireAuthentication`: enrolling a new fingerprint would invalidate the secrets. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createNativeSecureStorage(): SecureStorage {
	return {
		getSecret: async (name) => (await getItemAsync(name, OPTIONS)) ?? undefined,
		setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
		deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
	};
}
