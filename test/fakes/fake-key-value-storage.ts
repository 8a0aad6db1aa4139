import { MAX_KEYS_PER_CALL } from '@/adapters/key-value-storage';

const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

function assertKeyCount(keys) {
	if (keys.length > MAX_KEYS_PER_CALL) {
		throw new RangeError(
			`keys.length must be at most ${MAX_KEYS_PER_CALL}, received ${keys.length}`,
		);
	}
}

/** Enforces Android's limits. Replace `shouldFailWrite` to make writes and removals reject. */
export function createFakeKeyValueStorage() {
	const storage = {
		values: new Map(),
		shouldFailWrite: () => false,
		/** Corrupts the first value whose key starts with `keyPrefix`. */
		damageValue(keyPrefix) {
			const damagedKey = [...storage.values.keys()].find((key) => key.startsWith(keyPrefix));
			storage.values.set(damagedKey, 'AAAA');
		},
		async getMany(keys) {
			assertKeyCount(keys);
			return Object.fromEntries(keys.map((key) => [key, storage.values.get(key) ?? null]));
		},
		async setMany(valueByKey) {
			assertKeyCount(Object.keys(valueByKey));
			if (Object.values(valueByKey).some((value) => value.length > MAX_VALUE_LENGTH)) {
				throw new RangeError(`value.length must be at most ${MAX_VALUE_LENGTH}`);
			}
			if (storage.shouldFailWrite())
				throw new Error('setMany failed: simulated storage error');
			for (const [key, value] of Object.entries(valueByKey)) storage.values.set(key, value);
		},
		async removeMany(keys) {
			assertKeyCount(keys);
			if (storage.shouldFailWrite())
				throw new Error('removeMany failed: simulated storage error');
			for (const key of keys) storage.values.delete(key);
		},
		getAllKeys: async () => [...storage.values.keys()],
	};
	return storage;
}
