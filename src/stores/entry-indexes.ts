import type { RowChanges } from '@/db/change-set';
import { type Entry, RECEIVED_TOPIC_ID } from '@/domain/entry';
import {
	createEntryProjection,
	type EntryProjection,
	type ProjectionState,
} from '@/domain/shared-topic/entry-projection';

import { EMPTY_ENTRY_LIST, type EntryList } from './entry-list';

export interface EntryIndexes {
	/**
	 * Updated in place, because a copy per save would cost O(n). Select one entry from it, and watch
	 * `entryList` to notice that any has changed.
	 */
	readonly entries: Map<string, Entry>;
	/** Own and received entries, after `entryProjection`. */
	readonly entryList: EntryList;
	/** Entries as they are stored, so a topic's list has only the user's own. */
	readonly entryListByTopicId: ReadonlyMap<string, EntryList>;
	/** For each shared topic, the user's entries and those of its partners that count. */
	readonly sharedEntryListByTopicId: ReadonlyMap<string, EntryList>;
	readonly entryProjection: EntryProjection;
}

interface ListChanges {
	readonly removedEntries: Entry[];
	readonly addedEntries: Entry[];
}

export function createEntryIndexes(): EntryIndexes {
	return {
		entries: new Map(),
		entryList: EMPTY_ENTRY_LIST,
		entryListByTopicId: new Map(),
		sharedEntryListByTopicId: new Map(),
		entryProjection: createEntryProjection({ topics: new Map(), partnerLinks: new Map() }),
	};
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

function updateTopicLists(
	listByTopicId: ReadonlyMap<string, EntryList>,
	changes: ListChanges,
): Map<string, EntryList> {
	const updatedListByTopicId = new Map(listByTopicId);
	for (const [topicId, { removedEntries, addedEntries }] of groupByTopicId(changes)) {
		const topicList = listByTopicId.get(topicId) ?? EMPTY_ENTRY_LIST;
		updatedListByTopicId.set(topicId, topicList.applyChanges(removedEntries, addedEntries));
	}
	return updatedListByTopicId;
}

export function updateEntryIndexes(
	indexes: EntryIndexes,
	changes: RowChanges<Entry>,
): EntryIndexes {
	const { entries, entryProjection } = indexes;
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

	const { projectEntry, sharedTopicIds } = entryProjection;
	const isShared = ({ topicId }: Entry): boolean => sharedTopicIds.has(topicId);
	const removedProjections = removedEntries.map(projectEntry);
	const addedProjections = addedEntries.map(projectEntry);
	return {
		entries,
		entryList: indexes.entryList.applyChanges(removedProjections, addedProjections),
		entryListByTopicId: updateTopicLists(indexes.entryListByTopicId, {
			removedEntries,
			addedEntries,
		}),
		sharedEntryListByTopicId: updateTopicLists(indexes.sharedEntryListByTopicId, {
			removedEntries: removedProjections.filter(isShared),
			addedEntries: addedProjections.filter(isShared),
		}),
		entryProjection,
	};
}

/** Projects the partners' entries again if a change of topics or links affects them. */
export function updateEntryProjection<State extends EntryIndexes & ProjectionState>(
	state: State,
): State {
	const entryProjection = createEntryProjection(state);
	if (entryProjection.key === state.entryProjection.key) return state;

	const getStoredList = (topicId: string): EntryList =>
		state.entryListByTopicId.get(topicId) ?? EMPTY_ENTRY_LIST;
	const { projectEntry, sharedTopicIds } = entryProjection;
	const partnerEntries = getStoredList(RECEIVED_TOPIC_ID)
		.getAll()
		.filter(({ source }) => source?.linkId !== undefined);
	const projections = partnerEntries.map(projectEntry);
	const ownListByTopicId = new Map([...sharedTopicIds].map((id) => [id, getStoredList(id)]));
	return {
		...state,
		entryList: state.entryList.applyChanges(partnerEntries, projections),
		sharedEntryListByTopicId: updateTopicLists(ownListByTopicId, {
			removedEntries: [],
			addedEntries: projections.filter(({ topicId }) => sharedTopicIds.has(topicId)),
		}),
		entryProjection,
	};
}
