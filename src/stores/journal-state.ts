import type { ChangeSet, RowChanges, RowLists } from '@/db/change-set';
import { COLLECTION_NAMES, type CollectionName, type Rows } from '@/db/schema';

import {
	addLoadedEntries,
	createEntryIndexes,
	type EntryIndexes,
	type EntryLists,
	updateEntryProjection,
} from './entry-indexes';

export type RowMaps = { readonly [Name in CollectionName]: ReadonlyMap<string, Rows[Name]> };

/** The committed content of the database, by collection and id. */
export type JournalState = RowMaps &
	EntryIndexes & {
		/** Until this is true, a background collection may lack rows. */
		readonly isFullyLoaded: boolean;
		/** Every entry measured after this time is loaded. Undefined once all entries are. */
		readonly newestUnloadedTimestamp?: number;
	};

export function createJournalState(): JournalState {
	const rowMaps = Object.fromEntries(
		COLLECTION_NAMES.map((name) => [name, new Map<string, never>()]),
	);
	return {
		...(rowMaps as Record<CollectionName, Map<string, never>>),
		...createEntryIndexes(),
		isFullyLoaded: false,
	};
}

/** Returns a copy of `rowById` with `changes` applied. */
export function updateRowMap<Row>(
	rowById: ReadonlyMap<string, Row>,
	changes: RowChanges<Row>,
): Map<string, Row> {
	const updatedRowById = new Map(rowById);
	for (const [id, row] of changes) {
		if (row) updatedRowById.set(id, row);
		else updatedRowById.delete(id);
	}
	return updatedRowById;
}

/** Adds `entries` to those already loaded. Any other collection is loaded whole. */
export function addLoadedRows(
	state: JournalState,
	{ entries, ...collections }: RowLists,
): JournalState {
	const nextState = { ...state, ...(entries && addLoadedEntries(state, entries)) };
	for (const [name, rows] of Object.entries(collections)) {
		Object.assign(nextState, { [name]: new Map(rows.map((row) => [row.id, row])) });
	}
	return collections.partnerLinks ? updateEntryProjection(nextState) : nextState;
}

/** `entryLists` is the result of `prepareEntryLists` for the same `state` and changes. */
export function applyChangeSet(
	state: JournalState,
	changeSet: ChangeSet,
	entryLists: EntryLists,
): JournalState {
	changeSet.getChanges('entries').forEach((entry, entryId) => {
		if (entry) state.entries.set(entryId, entry);
		else state.entries.delete(entryId);
	});
	const nextState = { ...state, ...entryLists };
	const names = changeSet.getChangedNames().filter((name) => name !== 'entries');
	for (const name of names) {
		const rowById = updateRowMap<unknown>(state[name], changeSet.getChanges(name));
		Object.assign(nextState, { [name]: rowById });
	}
	const affectsProjection = names.includes('topics') || names.includes('partnerLinks');
	return affectsProjection ? updateEntryProjection(nextState) : nextState;
}
