import type { Unsubscribe } from '@/adapters/unsubscribe';
import { runTransaction } from '@/services/run-transaction';

import { type App, stopApp } from './app';

async function stopAfterPendingWrites(app: App): Promise<void> {
	const status = app.statusStore.getState();
	// Transactions run in order, and an editor stores its draft on entering the background.
	if (status.phase === 'running')
		await runTransaction(status.services, () => undefined, { allowsPartialLoad: true });
	await stopApp(app);
}

/** Postpones a reload until the returned function is called. */
export function postponeReload({ editedFormCountStore }: App): Unsubscribe {
	editedFormCountStore.setState((formCount) => formCount + 1);
	return () => editedFormCountStore.setState((formCount) => formCount - 1);
}

/**
 * Reloads the app when it has returned to the foreground in another time zone, as soon as no edited
 * form is open. Hermes caches the zone of `Date` for the life of the runtime, and Android's alarms
 * keep theirs until start-up sets them.
 */
export function reloadOnTimeZoneChange(app: App): void {
	const { appLifecycle, errorLog, system } = app.adapters;
	const runtimeTimeZone = system.getTimeZone();

	function reloadIfDue(): void {
		if (app.editedFormCountStore.getState() > 0) return;
		if (system.getTimeZone() === runtimeTimeZone) return;
		void stopAfterPendingWrites(app)
			.catch(errorLog.logError)
			.then(() => system.reloadApp());
	}

	app.editedFormCountStore.subscribe(reloadIfDue);
	appLifecycle.subscribeToForeground((isForeground) => {
		if (isForeground) reloadIfDue();
	});
}
