import { createApp, startApp, stopApp } from '@/services/app/app';
import { saveEntry } from '@/services/entry/entry-service';
import { createIdentity } from '@/services/identity-service';
import { runTransaction } from '@/services/run-transaction';
import { createFakeAdapters } from '@test/fakes/create-fake-adapters';

import { buildEntry, buildTopic } from './builders';

const startedApps = [];

afterEach(async () => {
	await Promise.all(startedApps.splice(0).map(stopApp));
});

/**
 * Starts a complete app on fake adapters. `displayName: null` leaves it at onboarding; the other
 * options go to `createFakeAdapters`. The app stops after the test.
 */
export async function createTestDevice({ displayName = 'Home barista', ...adapterOptions } = {}) {
	const adapters = createFakeAdapters(adapterOptions);
	const app = createApp(adapters);
	startedApps.push(app);

	const device = {
		app,
		adapters,
		get status() {
			return app.statusStore.getState();
		},
		get services() {
			return device.status.services;
		},
		get state() {
			return device.services.journal.store.getState();
		},
		/** Discards everything in memory, starts from storage and waits for the full load. */
		async restartApp() {
			await stopApp(app);
			await startApp(app);
			await Promise.allSettled([device.services?.journal.getLoadedState()]);
		},
		/** Stores rows as they are, without a service's rules. */
		putRows: (collectionName, rows) =>
			runTransaction(device.services, (transaction) =>
				transaction.putRows(collectionName, rows),
			),
		async addTopic(overrides) {
			const topic = buildTopic(overrides);
			await device.putRows('topics', [topic]);
			return topic;
		},
		async addEntry(topic, valueByFieldName, overrides) {
			const input = buildEntry(topic, valueByFieldName, {
				measuredAt: adapters.clock.getTime(),
				...overrides,
			});
			return (await saveEntry(device.services, input)).entry;
		},
	};

	await device.restartApp();
	if (displayName !== null) await createIdentity(device.services, displayName);
	return device;
}
