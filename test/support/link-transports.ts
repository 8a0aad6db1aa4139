import { setImmediate } from 'node:timers/promises';

import { DAY_MS } from '@/domain/time';

import { startTestCommunity } from './community';
import { createPairedDevices, waitForSession } from './nearby';
import { waitUntil } from './wait-until';
import { deleteExpiredData } from '../../server/src/services/cleanup-service';

export async function startNearby() {
	const { nearbyNetwork, barista, coach } = await createPairedDevices();
	return {
		devices: [barista, coach],
		dropConnections: () => nearbyNetwork.dropConnections(),
		waitForConnection: () => waitForSession(barista, coach),
		async advanceDays(dayCount) {
			for (const { adapters } of [barista, coach]) adapters.clock.advanceDays(dayCount);
		},
	};
}

export async function startCommunity() {
	const community = await startTestCommunity();
	const devices = [await community.addMember('Athlete'), await community.addMember('Coach')];
	return {
		devices,
		dropConnections() {
			community.setSwitches({ isOffline: true });
			community.setSwitches({ isOffline: false });
		},
		waitForConnection: () =>
			Promise.all(devices.map((device) => device.waitForState('connected'))),
		async advanceDays(dayCount) {
			community.clock.advanceMs(dayCount * DAY_MS);
			await deleteExpiredData(community.context);
		},
	};
}

export function setForeground({ adapters }, isForeground) {
	adapters.appLifecycle.setForeground(isForeground);
	return setImmediate();
}

export function waitForDelivery({ devices }) {
	return waitUntil(() =>
		devices.every(({ state }) => state.outbox.size + state.sentItems.size === 0),
	);
}

/** Returning to the foreground connects at once, without the retry delay. */
export async function reconnectDevices(transport) {
	for (const device of transport.devices) await setForeground(device, false);
	for (const device of transport.devices) await setForeground(device, true);
	await transport.waitForConnection();
	await waitForDelivery(transport);
}
