import type { ChangeSet, RowChanges } from '@/db/change-set';
import { COLLECTION_NAMES, type CollectionName, type Rows } from '@/db/schema';

import { createEntryIndexes, type EntryIndexes, updateEntryIndexes } from './entry-indexes';

export type RowMaps = { readonly [Name in CollectionName]: ReadonlyMap<string, Rows[Name]> };

/** The committed content of the database, by collection and id. */
export type JournalState = RowMaps &
	EntryIndexes & {
		/** Until this is true, a background collection may lack rows. */
		readonly isFullyLoaded: boolean;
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

export function applyChangeSet(state: JournalState, changeSet: ChangeSet): JournalState {
	let nextState = state;
	for (const name of changeSet.getChangedNames()) {
		const update =
			name === 'entries'
				? updateEntryIndexes(state, changeSet.getChanges(name))
				: { [name]: updateRowMap<unknown>(state[name], changeSet.getChanges(name)) };
		nextState = { ...nextState, ...update };
	}
	return nextState;
}
