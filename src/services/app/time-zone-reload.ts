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

/**
 * Reloads the app when it returns to the foreground in another time zone. Hermes caches the zone
 * of `Date` for the life of the runtime, and Android's alarms keep theirs until start-up sets them.
 */
export function reloadOnTimeZoneChange(app: App): Unsubscribe {
	const { appLifecycle, errorLog, system } = app.adapters;
	const runtimeTimeZone = system.getTimeZone();
	return appLifecycle.subscribeToForeground((isForeground) => {
		if (!isForeground || system.getTimeZone() === runtimeTimeZone) return;
		void stopAfterPendingWrites(app)
			.catch(errorLog.logError)
			.then(() => system.reloadApp());
	});
}
