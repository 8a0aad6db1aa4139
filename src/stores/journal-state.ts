import type { ChangeSet, RowChanges } from '@/db/change-set';
import { COLLECTION_NAMES, type CollectionName, type Rows } from '@/db/schema';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import {
	createEntryIndexes,
	type EntryIndexes,
	updateEntryIndexes,
	updateEntryProjection,
} from './entry-indexes';

/** Indexing this many entries fits in about one frame. */
const INDEX_BATCH_ENTRY_COUNT = 1000;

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

export function applyChangeSet(
	state: JournalState,
	changeSet: ChangeSet,
	names = changeSet.getChangedNames(),
): JournalState {
	let nextState = state;
	for (const name of names) {
		const update =
			name === 'entries'
				? updateEntryIndexes(state, changeSet.getChanges(name))
				: { [name]: updateRowMap<unknown>(state[name], changeSet.getChanges(name)) };
		nextState = { ...nextState, ...update };
	}
	const affectsProjection = names.includes('topics') || names.includes('partnerLinks');
	return affectsProjection ? updateEntryProjection(nextState) : nextState;
}

export function isLargeChangeSet(changeSet: ChangeSet): boolean {
	return changeSet.getChanges('entries').size > INDEX_BATCH_ENTRY_COUNT;
}

/** Yields between batches of entries. It updates a copy, so readers never see part of the change. */
export async function applyLargeChangeSet(
	state: JournalState,
	changeSet: ChangeSet,
): Promise<JournalState> {
	let indexes: EntryIndexes = { ...state, entries: new Map(state.entries) };
	const batch = new Map<string, Rows['entries'] | undefined>();
	for (const [entryId, entry] of changeSet.getChanges('entries')) {
		batch.set(entryId, entry);
		if (batch.size < INDEX_BATCH_ENTRY_COUNT) continue;
		await yieldToEventLoop();
		indexes = updateEntryIndexes(indexes, batch);
		batch.clear();
	}
	const otherNames = changeSet.getChangedNames().filter((name) => name !== 'entries');
	return applyChangeSet(
		{ ...state, ...updateEntryIndexes(indexes, batch) },
		changeSet,
		otherNames,
	);
}
