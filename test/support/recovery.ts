import { stopApp } from '@/services/app/app';
import { inspectStore, salvageStore } from '@/services/recovery/salvage-store';

import { waitUntil } from './wait-until';

/** Stops the app and corrupts the first value under each prefix. Resolves to a function that undoes it. */
export async function damageValues({ app, adapters }, ...keyPrefixes) {
	await stopApp(app);
	const { values } = adapters.keyValueStorage;
	const intactValues = keyPrefixes.map((keyPrefix) =>
		[...values].find(([key]) => key.startsWith(`${keyPrefix}/`)),
	);
	for (const [key] of intactValues) values.set(key, 'AAAA');
	return () => {
		// A value that the app has erased or replaced stays so.
		for (const [key, value] of intactValues) {
			if (values.get(key) === 'AAAA') values.set(key, value);
		}
	};
}

/** Does what "Keep what is readable" does. */
export async function salvageDevice(device) {
	await salvageStore(device.adapters, await inspectStore(device.adapters));
	await device.restartApp();
}

/** Resolves to a function that makes the values readable again, and restarts the app. */
export async function quarantineValues(device, ...keyPrefixes) {
	const undoDamage = await damageValues(device, ...keyPrefixes);
	await salvageDevice(device);
	return async () => {
		await stopApp(device.app);
		undoDamage();
		await device.restartApp();
		await waitUntil(() => device.state.quarantinedPages.size === 0);
	};
}
