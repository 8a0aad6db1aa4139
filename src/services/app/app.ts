import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';
import { DatabaseClosedError, UnreadableDatabaseError, type UnreadableReason } from '@/db/errors';
import { classifyFailure } from '@/services/classify-failure';
import { loadMemberSigners, sendFinalDepartures } from '@/services/community/departures';
import { retryQuarantinedPages } from '@/services/recovery/quarantine-service';
import { createDialogStore, type DialogStore } from '@/stores/dialog-store';
import { openJournal } from '@/stores/journal';

import { eraseAccount, hasDeletionMarker, writeDeletionMarker } from './erase-account';
import { type Services, startServices } from './services';
import { deleteStaleFiles } from './stale-files';

/** `unavailable` means that storage itself failed, so a retry may succeed. */
export type RecoveryReason = UnreadableReason | 'storage-full' | 'unavailable';

export type AppStatus =
	| { readonly phase: 'stopped' }
	| { readonly phase: 'recovery'; readonly reason: RecoveryReason }
	| { readonly phase: 'running'; readonly services: Services };

/** One instance of the app. It holds all state, so several can run in one process. */
export interface App {
	readonly adapters: Adapters;
	readonly statusStore: StoreApi<AppStatus>;
	readonly dialogStore: DialogStore;
	/** The number of open forms whose input a reload would discard. */
	readonly editedFormCountStore: StoreApi<number>;
}

export function createApp(adapters: Adapters): App {
	return {
		adapters,
		statusStore: createStore<AppStatus>(() => ({ phase: 'stopped' })),
		dialogStore: createDialogStore(),
		editedFormCountStore: createStore(() => 0),
	};
}

export async function stopApp({ statusStore }: App): Promise<void> {
	const status = statusStore.getState();
	statusStore.setState({ phase: 'stopped' }, true);
	if (status.phase === 'running') await status.services.stop();
}

async function getRecoveryReason({ adapters }: App, error: unknown): Promise<RecoveryReason> {
	if (error instanceof UnreadableDatabaseError) return error.reason;
	const failureKind = await classifyFailure(error, adapters.fileSystem);
	return failureKind === 'storage-full' ? failureKind : 'unavailable';
}

async function enterRecovery(app: App, error: unknown): Promise<void> {
	app.adapters.errorLog.logError(error);
	await stopApp(app);
	const reason = await getRecoveryReason(app, error);
	app.statusStore.setState({ phase: 'recovery', reason }, true);
}

async function completeLoad(app: App, services: Services): Promise<void> {
	// A file that cannot be deleted now is deleted by a later start-up.
	deleteStaleFiles(services).catch(app.adapters.errorLog.logError);
	try {
		await services.journal.getLoadedState();
	} catch (error) {
		if (!(error instanceof DatabaseClosedError)) await enterRecovery(app, error);
		return;
	}
	await retryQuarantinedPages(services).catch(app.adapters.errorLog.logError);
}

/** Opens the journal, and resolves once the status is `running` or `recovery`. Never rejects. */
export async function startApp(app: App): Promise<void> {
	const { adapters, statusStore } = app;
	try {
		await adapters.system.excludeDirectoriesFromBackup();
		if (await hasDeletionMarker(adapters)) await eraseAccount(adapters);
		const services = startServices({ adapters, journal: await openJournal(adapters) });
		statusStore.setState({ phase: 'running', services }, true);
		void completeLoad(app, services);
	} catch (error) {
		await enterRecovery(app, error);
	}
}

/** Erases all data and restarts at onboarding. After an interruption, the next start completes it. */
export async function deleteAccount(app: App): Promise<void> {
	const [markerWrite] = await Promise.allSettled([writeDeletionMarker(app.adapters)]);
	const status = app.statusStore.getState();
	const signers = status.phase === 'running' ? await loadMemberSigners(status.services) : [];
	await stopApp(app);
	// The key is in memory by now, so the erasure does not wait for any community.
	const departures = sendFinalDepartures(signers);
	try {
		// A full disk refuses the marker, and erasing is what frees the space.
		if (markerWrite.status === 'rejected') await eraseAccount(app.adapters);
	} finally {
		await startApp(app);
	}
	await departures;
}
