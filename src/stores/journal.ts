import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';
import type { RowLists } from '@/db/change-set';
import { DatabaseClosedError } from '@/db/errors';
import { openDatabase } from '@/db/open-storage';
import { COLLECTION_NAMES, type CollectionName, LOAD_PHASES, type Rows } from '@/db/schema';
import { DatabaseWriteError } from '@/domain/errors';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import { prepareEntryLists } from './entry-indexes';
import {
	addLoadedRows,
	applyChangeSet,
	createJournalState,
	type JournalState,
} from './journal-state';
import { createTransaction, type Transaction } from './transaction';

/** The newest entries that are in the state, without a gap, before the full load completes. */
export const START_UP_ENTRY_COUNT = 30;

/** Decoding and indexing this many pages fits in about one frame. */
const LOAD_BATCH_PAGE_COUNT = 2;

type JournalAdapters = Pick<
	Adapters,
	'keyValueStorage' | 'secureStorage' | 'cryptography' | 'clock'
>;

export interface TransactionOptions {
	/**
	 * Runs the transaction without waiting for the full load. It may then use the start-up collections
	 * and add an entry with a new id, but nothing else: an unloaded row would seem to be absent.
	 */
	readonly allowsPartialLoad?: boolean;
	/** With `allowsPartialLoad`, a background collection that is loaded first and may be used too. */
	readonly requiredCollection?: Exclude<CollectionName, 'entries'>;
}

/** May be async in order to yield to the event loop. Awaiting another transaction deadlocks. */
export type ChangePreparer<Result> = (transaction: Transaction) => Result | Promise<Result>;

/** The database and its in-memory copy. The copy changes only after a write has succeeded. */
export interface Journal {
	readonly store: Pick<StoreApi<JournalState>, 'getState' | 'getInitialState' | 'subscribe'>;
	/** Starts the full load if necessary, and resolves to the state once it is complete. */
	getLoadedState(): Promise<JournalState>;
	/**
	 * Waits for the full load and for earlier transactions, then commits what `prepareChanges` puts
	 * and removes. Services call this through `runTransaction`.
	 */
	commitTransaction<Result>(
		prepareChanges: ChangePreparer<Result>,
		options?: TransactionOptions,
	): Promise<Result>;
	/** Waits for the running write, and rejects all later ones. */
	close(): Promise<void>;
}

/** Resolves as soon as the first screen can be shown. */
export async function openJournal(adapters: JournalAdapters): Promise<Journal> {
	const database = await openDatabase(adapters);
	const startUpRows = await database.loadStartUpRows(START_UP_ENTRY_COUNT);
	const store = createStore(() => addRows(createJournalState(), startUpRows));
	const mutex = new Mutex();
	const loadByCollectionName = new Map<CollectionName, Promise<void>>();
	let fullLoad: Promise<void> | undefined;
	let isClosed = false;

	function addRows(state: JournalState, loadedRows: RowLists): JournalState {
		return {
			...addLoadedRows(state, loadedRows),
			newestUnloadedTimestamp: database.getNewestUnloadedTimestamp(),
		};
	}

	function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
		return mutex.runExclusive(() => {
			if (isClosed) throw new DatabaseClosedError();
			return operation();
		});
	}

	async function loadEntryBatch(): Promise<void> {
		const entries = await database.loadNextEntries(LOAD_BATCH_PAGE_COUNT);
		store.setState((state) => addRows(state, { entries }));
	}

	async function loadCollection(name: CollectionName): Promise<void> {
		const rows: Rows[CollectionName][] = [];
		for (const pageNumber of database.listPageNumbers(name)) {
			await yieldToEventLoop();
			rows.push(...(await runExclusive(() => database.loadPage(name, pageNumber))));
		}
		if (rows.length > 0) store.setState((state) => addLoadedRows(state, { [name]: rows }));
	}

	function loadCollectionOnce(name: CollectionName): Promise<void> {
		const load = loadByCollectionName.get(name) ?? loadCollection(name);
		loadByCollectionName.set(name, load);
		return load;
	}

	async function loadRemainingPages(): Promise<void> {
		while (store.getState().newestUnloadedTimestamp !== undefined) {
			await yieldToEventLoop();
			await runExclusive(loadEntryBatch);
		}
		for (const name of COLLECTION_NAMES) {
			if (name !== 'entries' && LOAD_PHASES[name] === 'background')
				await loadCollectionOnce(name);
		}
		// A failed clean-up only wastes space until the next start-up.
		await runExclusive(() => Promise.allSettled([database.removeUnreferencedPages()]));
		store.setState({ isFullyLoaded: true });
	}

	async function getLoadedState(): Promise<JournalState> {
		fullLoad ??= loadRemainingPages();
		await fullLoad;
		return store.getState();
	}

	/** Readers see all of a change or none, even if it takes several slices to index. */
	async function publishChanges(transaction: Transaction): Promise<void> {
		const lists = await prepareEntryLists(store.getState(), transaction.getChanges('entries'));
		store.setState((state) => applyChangeSet(state, transaction, lists));
	}

	async function commitTransaction<Result>(
		prepareChanges: ChangePreparer<Result>,
		{ allowsPartialLoad = false, requiredCollection }: TransactionOptions = {},
	): Promise<Result> {
		if (!store.getState().isFullyLoaded) {
			if (!allowsPartialLoad) await getLoadedState();
			else if (requiredCollection) await loadCollectionOnce(requiredCollection);
		}
		return runExclusive(async () => {
			const transaction = createTransaction(adapters, store.getState());
			const result = await prepareChanges(transaction);
			if (transaction.getChangedNames().length > 0) {
				await database.commitChanges(transaction).catch((cause: unknown) => {
					throw new DatabaseWriteError(cause);
				});
				await publishChanges(transaction);
			}
			return result;
		});
	}

	async function closeJournal(): Promise<void> {
		isClosed = true;
		await mutex.waitForUnlock();
	}

	return { store, getLoadedState, commitTransaction, close: closeJournal };
}
