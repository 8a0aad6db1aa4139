/** Older Android versions bind at most 999 SQL variables, and each key takes one. */
export const MAX_KEYS_PER_CALL = 900;

/** Persistent strings. Calls run concurrently, and take at most `MAX_KEYS_PER_CALL` keys. */
export interface KeyValueStorage {
	/** Maps an absent key to null. */
	getMany(keys: string[]): Promise<Record<string, string | null>>;
	/** Writes all of `values` or none. */
	setMany(values: Record<string, string>): Promise<void>;
	removeMany(keys: string[]): Promise<void>;
	getAllKeys(): Promise<string[]>;
}
