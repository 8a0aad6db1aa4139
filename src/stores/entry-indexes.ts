import type { RowChanges } from '@/db/change-set';
import type { Entry } from '@/domain/entry';

import { EMPTY_ENTRY_LIST, type EntryList } from './entry-list';

export interface EntryIndexes {
	/**
	 * Updated in place, because a copy per save would cost O(n). Select one entry from it, and watch
	 * `entryList` to notice that any has changed.
	 */
	readonly entries: Map<string, Entry>;
	/** Own and received entries. */
	readonly entryList: EntryList;
	readonly entryListByTopicId: ReadonlyMap<string, EntryList>;
}

interface ListChanges {
	readonly removedEntries: Entry[];
	readonly addedEntries: Entry[];
}

export function createEntryIndexes(): EntryIndexes {
	return { entries: new Map(), entryList: EMPTY_ENTRY_LIST, entryListByTopicId: new Map() };
}

function groupByTopicId({ removedEntries, addedEntries }: ListChanges): Map<string, ListChanges> {
	const changesByTopicId = new Map<string, ListChanges>();

	function getTopicChanges({ topicId }: Entry): ListChanges {
		let changes = changesByTopicId.get(topicId);
		if (!changes) {
			changes = { removedEntries: [], addedEntries: [] };
			changesByTopicId.set(topicId, changes);
		}
		return changes;
	}

	for (const entry of removedEntries) getTopicChanges(entry).removedEntries.push(entry);
	for (const entry of addedEntries) getTopicChanges(entry).addedEntries.push(entry);
	return changesByTopicId;
}

export function updateEntryIndexes(
	indexes: EntryIndexes,
	changes: RowChanges<Entry>,
): EntryIndexes {
	const { entries } = indexes;
	const removedEntries: Entry[] = [];
	const addedEntries: Entry[] = [];
	changes.forEach((entry, entryId) => {
		const previousEntry = entries.get(entryId);
		if (previousEntry) removedEntries.push(previousEntry);
		if (entry) {
			addedEntries.push(entry);
			entries.set(entryId, entry);
		} else {
			entries.delete(entryId);
		}
	});

	const entryListByTopicId = new Map(indexes.entryListByTopicId);
	for (const [topicId, topicChanges] of groupByTopicId({ removedEntries, addedEntries })) {
		const topicList = entryListByTopicId.get(topicId) ?? EMPTY_ENTRY_LIST;
		entryListByTopicId.set(
			topicId,
			topicList.applyChanges(topicChanges.removedEntries, topicChanges.addedEntries),
		);
	}
	return {
		entries,
		entryList: indexes.entryList.applyChanges(removedEntries, addedEntries),
		entryListByTopicId,
	};
}
