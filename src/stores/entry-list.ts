import BTree from 'sorted-btree';
import { bulkLoad } from 'sorted-btree/extended/bulkLoad';
import union from 'sorted-btree/extended/union';

import type { Entry } from '@/domain/entry';
import type { TimeInterval } from '@/domain/series/period';

export function compareNewestFirst(left: Entry, right: Entry): number {
	const timeDifference = right.measuredAt - left.measuredAt || right.createdAt - left.createdAt;
	if (timeDifference !== 0 || left.id === right.id) return timeDifference;
	return left.id < right.id ? -1 : 1;
}

/** An immutable list of entries, newest first. Changing one entry costs O(log n). */
export class EntryList {
	private cachedEntries?: readonly Entry[];

	constructor(
		private readonly tree = new BTree<Entry, undefined>(undefined, compareNewestFirst),
	) {}

	get entryCount(): number {
		return this.tree.size;
	}

	/** Returns the same array on every call. */
	getAll(): readonly Entry[] {
		this.cachedEntries ??= this.tree.keysArray();
		return this.cachedEntries;
	}

	getNewest(entryCount: number): Entry[] {
		return this.takeWhile((_entry, index) => index < entryCount);
	}

	/** Returns the entries measured at or after `timestamp`. */
	getSince(timestamp: number): Entry[] {
		return this.takeWhile((entry) => entry.measuredAt >= timestamp);
	}

	/** Returns the entries measured from `start` to `end` inclusive, without visiting any other. */
	getBetween({ start, end }: TimeInterval): Entry[] {
		const newestKey = { measuredAt: end, createdAt: Infinity } as Entry;
		const oldestKey = { measuredAt: start, createdAt: -Infinity } as Entry;
		const entries: Entry[] = [];
		this.tree.forRange(newestKey, oldestKey, true, (entry) => {
			entries.push(entry);
		});
		return entries;
	}

	getOldest(): Entry | undefined {
		return this.tree.maxKey();
	}

	findNewest(isMatch: (entry: Entry) => boolean): Entry | undefined {
		for (const entry of this.tree.keys()) {
			if (isMatch(entry)) return entry;
		}
		return undefined;
	}

	/** Returns the entries measured before `timestamp`, lazily. It can be iterated many times. */
	iterateBefore(timestamp: number): Iterable<Entry> {
		// The comparator reads no other property, and sorts this key after every entry at `timestamp`.
		const key = { measuredAt: timestamp, createdAt: -Infinity } as Entry;
		return { [Symbol.iterator]: () => this.tree.keys(key) };
	}

	/** Returns the entries measured after `timestamp`, lazily and oldest first. */
	*iterateAfter(timestamp: number): Iterable<Entry> {
		let entry = this.tree.nextLowerKey({ measuredAt: timestamp, createdAt: Infinity } as Entry);
		while (entry) {
			yield entry;
			entry = this.tree.nextLowerKey(entry);
		}
	}

	/** Returns the entries that follow `entry` in the list, lazily. It can be iterated many times. */
	iterateOlder(entry: Entry): Iterable<Entry> {
		return {
			[Symbol.iterator]: () => {
				const olderEntry = this.tree.nextHigherKey(entry);
				return olderEntry ? this.tree.keys(olderEntry) : [].values();
			},
		};
	}

	applyChanges(removedEntries: readonly Entry[], addedEntries: readonly Entry[]): EntryList {
		const tree = this.tree.clone();
		removedEntries.forEach((entry) => tree.delete(entry));
		addedEntries.forEach((entry) => tree.set(entry, undefined));
		return new EntryList(tree);
	}

	/**
	 * `entries` must be newest first, and absent from the list. This is several times as fast as
	 * `applyChanges` if the list has few entries in their period.
	 */
	addSortedEntries(entries: Entry[]): EntryList {
		const values = new Array<undefined>(entries.length);
		const addedTree = bulkLoad(entries, values, this.tree.maxNodeSize, compareNewestFirst);
		return new EntryList(
			union<BTree<Entry, undefined>, Entry, undefined>(this.tree, addedTree, () => undefined),
		);
	}

	private takeWhile(isIncluded: (entry: Entry, index: number) => boolean): Entry[] {
		const entries: Entry[] = [];
		for (const entry of this.tree.keys()) {
			if (!isIncluded(entry, entries.length)) break;
			entries.push(entry);
		}
		return entries;
	}
}

export const EMPTY_ENTRY_LIST = new EntryList();
