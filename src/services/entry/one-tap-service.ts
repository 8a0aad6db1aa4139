import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entry } from '@/domain/entry';
import type { Audience } from '@/domain/entry-draft';
import type { Alert } from '@/domain/helpers/alert';
import { SECOND_MS } from '@/domain/time';
import type { Topic } from '@/domain/topic';
import { fireEntryAlerts } from '@/services/alert/alert-service';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { commitPendingEntry, deletePendingEntry, storePendingEntry } from './pending-entries';

export const UNDO_TIMEOUT_MS = 5 * SECOND_MS;

interface OneTapState {
	/** The ids of the pending entries that can still be undone, oldest first. */
	readonly undoableIds: readonly string[];
	/** The alerts of committed entries that no notification reported. */
	readonly unreportedAlerts: readonly Alert[];
}

export interface OneTapService extends BackgroundService {
	readonly store: StoreApi<OneTapState>;
	/** Stores `topic.oneTapValues` as a pending entry, and commits it after `UNDO_TIMEOUT_MS`. */
	addEntry(topic: Topic, audience: Audience): Promise<void>;
	/** Does nothing unless `entryId` is undoable. If it rejects, the entry is undoable again. */
	undoEntry(entryId: string): Promise<void>;
	/** Commits every pending entry without waiting for its timeout. Never rejects. */
	commitEntries(): Promise<void>;
	clearUnreportedAlerts(): void;
}

/**
 * Also commits at start-up and whenever the app enters or leaves the foreground. That covers a
 * closed app, suspended timers and an earlier commit whose write failed.
 */
export function startOneTapService(context: ServiceContext): OneTapService {
	const { appLifecycle, clock, cryptography, errorLog } = context.adapters;
	const store = createStore<OneTapState>(() => ({ undoableIds: [], unreportedAlerts: [] }));
	const timeoutByEntryId = new Map<string, ReturnType<typeof setTimeout>>();

	function clearUndoTimeout(entryId: string): void {
		clearTimeout(timeoutByEntryId.get(entryId));
		timeoutByEntryId.delete(entryId);
		store.setState({ undoableIds: [...timeoutByEntryId.keys()] });
	}

	function startUndoTimeout(entryId: string): void {
		const timeout = setTimeout(() => {
			clearUndoTimeout(entryId);
			void commitDueEntries();
		}, UNDO_TIMEOUT_MS);
		timeoutByEntryId.set(entryId, timeout);
		store.setState({ undoableIds: [...timeoutByEntryId.keys()] });
	}

	async function commitEntry(pendingEntry: Entry): Promise<void> {
		const entry = await commitPendingEntry(context, pendingEntry);
		const alerts = entry ? await fireEntryAlerts(context, entry) : [];
		if (alerts.length === 0) return;
		store.setState((state) => ({ unreportedAlerts: [...state.unreportedAlerts, ...alerts] }));
	}

	async function commitDueEntries(): Promise<void> {
		const { pendingEntries } = context.journal.store.getState();
		const dueEntries = [...pendingEntries.values()].filter(
			({ id }) => !timeoutByEntryId.has(id),
		);
		for (const entry of dueEntries) await commitEntry(entry).catch(errorLog.logError);
	}

	async function addEntry(topic: Topic, audience: Audience): Promise<void> {
		const { id: topicId, oneTapValues: values } = topic;
		if (!values) throw new TypeError(`topic "${topicId}" has no oneTapValues`);
		const id = cryptography.createUuid();
		const measuredAt = clock.getTime();
		// Before the write, so that the timeout of an earlier entry cannot find this one due.
		startUndoTimeout(id);
		try {
			await storePendingEntry(context, { ...audience, id, topicId, values, measuredAt });
		} catch (error) {
			clearUndoTimeout(id);
			throw error;
		}
	}

	async function undoEntry(entryId: string): Promise<void> {
		if (!timeoutByEntryId.has(entryId)) return;
		clearUndoTimeout(entryId);
		try {
			await deletePendingEntry(context, entryId);
		} catch (error) {
			startUndoTimeout(entryId);
			throw error;
		}
	}

	function commitEntries(): Promise<void> {
		store.getState().undoableIds.forEach(clearUndoTimeout);
		return commitDueEntries();
	}

	void commitDueEntries();
	const unsubscribe = appLifecycle.subscribeToForeground(() => void commitEntries());
	return {
		store,
		addEntry,
		undoEntry,
		commitEntries,
		clearUnreportedAlerts: () => store.setState({ unreportedAlerts: [] }),
		stop() {
			unsubscribe();
			store.getState().undoableIds.forEach(clearUndoTimeout);
		},
	};
}
