import { delMany, getMany, keys as getKeys, setMany, type UseStore } from 'idb-keyval';

import { type KeyValueStorage, MAX_KEYS_PER_CALL } from '@/adapters/key-value-storage';

import type { AnswerStore } from './answers';

function assertKeyCount(keyCount: number): void {
	if (keyCount <= MAX_KEYS_PER_CALL) return;
	throw new RangeError(`keyCount must be at most ${MAX_KEYS_PER_CALL}, received ${keyCount}`);
}

export function createPreviewKeyValueStorage(
	database: UseStore,
	answerStore: AnswerStore,
): KeyValueStorage {
	function assertWritable(): void {
		if (answerStore.getState().isStorageWriteFailing)
			throw new Error('SQLITE_IOERR: disk I/O error');
	}

	return {
		async getMany(keys) {
			assertKeyCount(keys.length);
			const values = await getMany<string | undefined>(keys, database);
			return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
		},
		async setMany(values) {
			const entries = Object.entries(values);
			assertKeyCount(entries.length);
			assertWritable();
			if (answerStore.getState().isDiskFull)
				throw new Error('SQLITE_FULL: database or disk is full');
			await setMany(entries, database);
		},
		async removeMany(keys) {
			assertKeyCount(keys.length);
			assertWritable();
			await delMany(keys, database);
		},
		getAllKeys: () => getKeys<string>(database),
	};
}
