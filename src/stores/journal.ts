import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';
import type { ChangeSet } from '@/db/change-set';
import { DatabaseClosedError } from '@/db/errors';
import { openDatabase } from '@/db/open-storage';
import { DatabaseWriteError } from '@/domain/errors';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import {
	applyChangeSet,
	applyLargeChangeSet,
	createJournalState,
	isLargeChangeSet,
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
	const unloadedPages = database.listUnloadedPages();
	const store = createStore(() => addLoadedRows(createJournalState(), startUpRows));
	const mutex = new Mutex();
	let fullLoad: Promise<void> | undefined;
	let isClosed = false;

	function addLoadedRows(state: JournalState, loadedRows: ChangeSet): JournalState {
		return {
			...applyChangeSet(state, loadedRows),
			newestUnloadedTimestamp: unloadedPages[0]?.newestTimestamp,
		};
	}

	function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
		return mutex.runExclusive(() => {
			if (isClosed) throw new DatabaseClosedError();
			return operation();
		});
	}

	async function loadNextBatch(): Promise<void> {
		const loadedRows = await database.loadPages(unloadedPages.splice(0, LOAD_BATCH_PAGE_COUNT));
		store.setState((state) => addLoadedRows(state, loadedRows));
	}

	async function loadRemainingPages(): Promise<void> {
		while (unloadedPages.length > 0) {
			await yieldToEventLoop();
			await runExclusive(loadNextBatch);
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

	async function publishChanges(transaction: Transaction): Promise<void> {
		if (isLargeChangeSet(transaction)) {
			store.setState(await applyLargeChangeSet(store.getState(), transaction));
		} else {
			store.setState((state) => applyChangeSet(state, transaction));
		}
	}

	async function commitTransaction<Result>(
		prepareChanges: ChangePreparer<Result>,
		{ allowsPartialLoad = false }: TransactionOptions = {},
	): Promise<Result> {
		if (!allowsPartialLoad && !store.getState().isFullyLoaded) await getLoadedState();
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
