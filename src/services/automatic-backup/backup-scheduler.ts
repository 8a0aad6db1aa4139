import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupFailureCode } from '@/domain/backup/automatic-backup';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { classifyFailure } from '@/services/classify-failure';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';

import { findEnabledBackup, updateAutomaticBackup } from './automatic-backup-settings';
import { BackupStepError } from './backup-step-error';
import { runDueBackup } from './run-due-backup';

/** Lets start-up, or the transition after a save, finish first. */
const START_DELAY_MS = 3 * SECOND_MS;
const RETRY_DELAY_MS = HOUR_MS;

interface BackupActivity {
	readonly isRunning: boolean;
	/** That of the last run, which a full disk may have prevented from being stored. */
	readonly failureCode?: BackupFailureCode;
}

export interface BackupScheduler extends BackgroundService {
	readonly store: StoreApi<BackupActivity>;
	/** Writes a copy now if one is due, even soon after a failure. Never rejects. */
	readonly runBackup: () => Promise<void>;
}

/** Checks for a due backup after start-up, on entering the foreground and after each change. */
export function startBackupScheduler(context: ServiceContext): BackupScheduler {
	const { journal } = context;
	const { appLifecycle, clock, errorLog, externalStorage, fileSystem } = context.adapters;
	const store = createStore<BackupActivity>(() => ({ isRunning: false }));
	const mutex = new Mutex();
	let abortController = new AbortController();
	let startTimeout: ReturnType<typeof setTimeout> | undefined;
	let failedAt = -Infinity;

	async function getFailureCode(error: unknown): Promise<BackupFailureCode> {
		if ((await classifyFailure(error, fileSystem)) === 'storage-full') return 'storage-full';
		return error instanceof BackupStepError ? error.code : 'unexpected';
	}

	async function recordFailure(error: unknown): Promise<void> {
		errorLog.logError(error);
		failedAt = clock.getTime();
		const failureCode = await getFailureCode(error);
		store.setState({ failureCode });
		await updateAutomaticBackup(context, ({ attempts }) => ({
			attempts: attempts && { ...attempts, failureCode },
		})).catch(errorLog.logError);
	}

	function runBackup(): Promise<void> {
		const { signal } = abortController;
		return mutex.runExclusive(async () => {
			try {
				await runDueBackup(context, signal, () => store.setState({ isRunning: true }));
				store.setState({ failureCode: undefined });
			} catch (error) {
				if (!signal.aborted) await recordFailure(error);
			}
			store.setState({ isRunning: false });
		});
	}

	function scheduleBackup(): void {
		if (!findEnabledBackup(journal.store.getState())) return;
		startTimeout ??= setTimeout(() => {
			startTimeout = undefined;
			const hasJustFailed = Math.abs(clock.getTime() - failedAt) < RETRY_DELAY_MS;
			if (!hasJustFailed && !mutex.isLocked()) void runBackup();
		}, START_DELAY_MS);
	}

	function releaseUnusedDirectories(): void {
		const reference = findEnabledBackup(journal.store.getState())?.directory.reference;
		externalStorage.releaseDirectories(reference).catch(errorLog.logError);
	}

	function handleJournalChange(state: JournalState, previousState: JournalState): void {
		if (findEnabledBackup(state)?.directory === findEnabledBackup(previousState)?.directory) {
			scheduleBackup();
			return;
		}
		abortController.abort();
		abortController = new AbortController();
		releaseUnusedDirectories();
		void runBackup();
	}

	const unsubscribes = [
		journal.store.subscribe(handleJournalChange),
		appLifecycle.subscribeToForeground(scheduleBackup),
	];

	async function stopScheduler(): Promise<void> {
		for (const unsubscribe of unsubscribes) unsubscribe();
		clearTimeout(startTimeout);
		abortController.abort();
		await mutex.waitForUnlock();
	}

	releaseUnusedDirectories();
	scheduleBackup();
	return { store, runBackup, stop: stopScheduler };
}
