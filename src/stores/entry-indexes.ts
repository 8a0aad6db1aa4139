import type { RowChanges } from '@/db/change-set';
import { type Entry, RECEIVED_TOPIC_ID } from '@/domain/entry';
import {
	createEntryProjection,
	type EntryProjection,
	type ProjectionState,
} from '@/domain/shared-topic/entry-projection';
import { createCommitSlicer } from '@/domain/time-slicer';

import { compareNewestFirst, EMPTY_ENTRY_LIST, type EntryList } from './entry-list';

export interface EntryLists {
	/** Own and received entries, after `entryProjection`. */
	readonly entryList: EntryList;
	/** Entries as they are stored, so a topic's list has only the user's own. */
	readonly entryListByTopicId: ReadonlyMap<string, EntryList>;
	/** For each shared topic, the user's entries and those of its partners that count. */
	readonly sharedEntryListByTopicId: ReadonlyMap<string, EntryList>;
}

export interface EntryIndexes extends EntryLists {
	/**
	 * Updated in place, because a copy per save would cost O(n). Select one entry from it, and watch
	 * `entryList` to notice that any has changed.
	 */
	readonly entries: Map<string, Entry>;
	readonly entryProjection: EntryProjection;
}

type ListUpdater = (list: EntryList, entries: Entry[]) => EntryList;

const removeEntries: ListUpdater = (list, entries) => list.applyChanges(entries, []);
const addEntries: ListUpdater = (list, entries) => list.applyChanges([], entries);
const addSortedEntries: ListUpdater = (list, entries) => list.addSortedEntries(entries);

export function createEntryIndexes(): EntryIndexes {
	return {
		entries: new Map(),
		entryList: EMPTY_ENTRY_LIST,
		entryListByTopicId: new Map(),
		sharedEntryListByTopicId: new Map(),
		entryProjection: createEntryProjection({ topics: new Map(), partnerLinks: new Map() }),
	};
}

function groupByTopicId(entries: readonly Entry[]): Map<string, Entry[]> {
	const entriesByTopicId = new Map<string, Entry[]>();
	entries.forEach((entry) => {
		const topicEntries = entriesByTopicId.get(entry.topicId);
		if (topicEntries) topicEntries.push(entry);
		else entriesByTopicId.set(entry.topicId, [entry]);
	});
	return entriesByTopicId;
}

function updateTopicLists(
	listByTopicId: ReadonlyMap<string, EntryList>,
	entries: readonly Entry[],
	updateList: ListUpdater,
): Map<string, EntryList> {
	const updatedListByTopicId = new Map(listByTopicId);
	groupByTopicId(entries).forEach((topicEntries, topicId) => {
		const topicList = listByTopicId.get(topicId) ?? EMPTY_ENTRY_LIST;
		updatedListByTopicId.set(topicId, updateList(topicList, topicEntries));
	});
	return updatedListByTopicId;
}

/** Calls `updateList` for each list with those of `entries` that belong to it. */
function updateEntryLists(
	lists: EntryLists,
	{ projectEntry, sharedTopicIds }: EntryProjection,
	entries: readonly Entry[],
	updateList: ListUpdater,
): EntryLists {
	if (entries.length === 0) return lists;
	const projections = entries.map(projectEntry);
	const sharedProjections = projections.filter(({ topicId }) => sharedTopicIds.has(topicId));
	return {
		entryList: updateList(lists.entryList, projections),
		entryListByTopicId: updateTopicLists(lists.entryListByTopicId, entries, updateList),
		sharedEntryListByTopicId: updateTopicLists(
			lists.sharedEntryListByTopicId,
			sharedProjections,
			updateList,
		),
	};
}

/** Adds `loadedEntries` to `indexes.entries`, and returns the lists that include them. */
export function addLoadedEntries(
	indexes: EntryIndexes,
	loadedEntries: readonly Entry[],
): EntryLists {
	const { entries, entryProjection } = indexes;
	const addedEntries: Entry[] = [];
	loadedEntries.forEach((entry) => {
		if (entries.has(entry.id)) return;
		entries.set(entry.id, entry);
		addedEntries.push(entry);
	});
	addedEntries.sort(compareNewestFirst);
	return updateEntryLists(indexes, entryProjection, addedEntries, addSortedEntries);
}

/** Returns the lists after `changes`. It may yield, and leaves `indexes.entries` as it is. */
export async function prepareEntryLists(
	indexes: EntryIndexes,
	changes: RowChanges<Entry>,
): Promise<EntryLists> {
	const { entries, entryProjection, entryList, entryListByTopicId, sharedEntryListByTopicId } =
		indexes;
	const entryIds = [...changes.keys()];
	let lists: EntryLists = { entryList, entryListByTopicId, sharedEntryListByTopicId };
	await createCommitSlicer(entryIds.length).visitBatches(
		entryIds.length,
		(startIndex, endIndex) => {
			const batchIds = entryIds.slice(startIndex, endIndex);
			const findEntries = (entryById: RowChanges<Entry>): Entry[] =>
				batchIds.map((id) => entryById.get(id)).filter((entry) => entry !== undefined);
			lists = updateEntryLists(lists, entryProjection, findEntries(entries), removeEntries);
			lists = updateEntryLists(lists, entryProjection, findEntries(changes), addEntries);
		},
	);
	return lists;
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
		sharedEntryListByTopicId: updateTopicLists(
			ownListByTopicId,
			projections.filter(({ topicId }) => sharedTopicIds.has(topicId)),
			addEntries,
		),
		entryProjection,
	};
}
