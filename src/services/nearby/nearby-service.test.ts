import { DEFAULT_NEARBY_PORT } from '@/domain/nearby-address';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { deleteAccount } from '@/services/app/app';
import { updateSettings } from '@/services/settings-service';
import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';
import {
	createNearbyDevices,
	createPairedDevices,
	enableNearby,
	getNearbyState,
	getPublicKey,
	restartWithFakeTimers,
} from '@test/support/nearby';
import { createTestDevice } from '@test/support/test-device';

import { IDLE_TIMEOUT_MS, MAX_DISCOVERED_SERVICE_COUNT } from './protocol/limits';

const NO_RESOURCES = { socketCount: 0, scanCount: 0, advertisementCount: 0 };

afterEach(() => jest.useRealTimers());

function countResources(nearbyNetwork) {
	return {
		socketCount: nearbyNetwork.getOpenSocketCount(),
		scanCount: nearbyNetwork.getActiveDiscoveryCount(),
		advertisementCount: nearbyNetwork.getAdvertisedServices().length,
	};
}

/** Resolves to what `createDevices` does, then turns on fake timers. */
async function setUpDevices(createDevices = createPairedDevices) {
	const devices = await createDevices();
	jest.useFakeTimers();
	// Restarting moves the sessions' own timers to the fake clock.
	await restartWithFakeTimers(devices.barista);
	await restartWithFakeTimers(devices.coach);
	return devices;
}

function advanceTime(durationMs = 0) {
	return jest.advanceTimersByTimeAsync(durationMs);
}

function countPresentPeers(...devices) {
	return devices.map((device) => getNearbyState(device).presentPeerKeys.size);
}

function setForeground(device, isForeground) {
	device.adapters.appLifecycle.setForeground(isForeground);
	return advanceTime();
}

describe('sockets', () => {
	test('opens nothing by default', async () => {
		const nearbyNetwork = createFakeNearbyNetwork();
		const device = await createTestDevice({ nearbyNetwork });

		await device.restartApp();

		expect(countResources(nearbyNetwork)).toEqual(NO_RESOURCES);
	});

	test('opens nothing before onboarding', async () => {
		const nearbyNetwork = createFakeNearbyNetwork();
		const device = await createTestDevice({ nearbyNetwork, displayName: null });

		await updateSettings(device.services, { isNearbyEnabled: true });
		await device.restartApp();

		expect(countResources(nearbyNetwork)).toEqual(NO_RESOURCES);
	});

	test.each([
		['Nearby is off', ({ services }) => updateSettings(services, { isNearbyEnabled: false })],
		['the app is in the background', (device) => setForeground(device, false)],
		[
			'Wi-Fi is off',
			({ adapters }) => adapters.network.setState({ isConnected: true, isWifi: false }),
		],
		['the account is deleted', ({ app }) => deleteAccount(app)],
	])('holds no socket and dials no peer once %s', async (_, stopNearby) => {
		const { nearbyNetwork, barista, coach } = await setUpDevices();
		const openStream = jest.spyOn(barista.adapters.nearbyTransport, 'openStream');

		await stopNearby(barista);
		await stopNearby(coach);
		await advanceTime(5 * MINUTE_MS);

		expect(countResources(nearbyNetwork)).toEqual(NO_RESOURCES);
		expect(openStream).not.toHaveBeenCalled();
	});

	test('closes a server that starts listening after the app has left the foreground', async () => {
		const nearbyNetwork = createFakeNearbyNetwork();
		const device = await createTestDevice({ nearbyNetwork });
		const { nearbyTransport, appLifecycle } = device.adapters;
		const { startServer } = nearbyTransport;
		nearbyTransport.startServer = (listener, port) => {
			appLifecycle.setForeground(false);
			return startServer(listener, port);
		};
		jest.useFakeTimers();

		await updateSettings(device.services, { isNearbyEnabled: true });
		await advanceTime();

		expect(countResources(nearbyNetwork)).toEqual(NO_RESOURCES);
	});

	test('listens on another port if the default one is in use', async () => {
		const device = await createTestDevice();
		await device.adapters.nearbyTransport.startServer({}, DEFAULT_NEARBY_PORT);

		await enableNearby(device);

		expect(getNearbyState(device).ownAddress.port).not.toBe(DEFAULT_NEARBY_PORT);
	});

	test('listens again after the server fails', async () => {
		const device = await createTestDevice();
		const startServer = jest.spyOn(device.adapters.nearbyTransport, 'startServer');
		jest.useFakeTimers();
		await enableNearby(device);
		await advanceTime();

		startServer.mock.lastCall[0].onError();
		expect(getNearbyState(device).status).toBe('failed');
		await advanceTime(2 * SECOND_MS);

		expect(getNearbyState(device).status).toBe('listening');
	});
});

describe('discovery', () => {
	test('lists another phone’s name only while it accepts pairing', async () => {
		const { barista, coach } = await setUpDevices(createNearbyDevices);
		const listedNames = [];

		for (const isAcceptingPairing of [false, true, false]) {
			coach.services.nearby.setAcceptingPairing(isAcceptingPairing);
			await advanceTime();
			listedNames.push(
				getNearbyState(barista).discoveredPhones.map((phone) => phone.displayName),
			);
		}

		expect(listedNames).toEqual([[], ['Coach'], []]);
	});

	test('changes its instance name together with the display name', async () => {
		const { nearbyNetwork, coach } = await setUpDevices(createNearbyDevices);
		const anonymousService = nearbyNetwork.getAdvertisedServices().at(-1);

		coach.services.nearby.setAcceptingPairing(true);

		const namedService = nearbyNetwork.getAdvertisedServices().at(-1);
		expect(namedService).toMatchObject({ host: anonymousService.host, displayName: 'Coach' });
		expect(namedService.instanceName).not.toBe(anonymousService.instanceName);
	});

	test('does not list itself', async () => {
		const { coach } = await setUpDevices(createNearbyDevices);

		coach.services.nearby.setAcceptingPairing(true);
		await advanceTime();

		expect(getNearbyState(coach).discoveredPhones).toEqual([]);
	});

	test('ignores advertisements past the limit', async () => {
		const { nearbyNetwork, barista, coach } = await setUpDevices(createNearbyDevices);
		const transport = nearbyNetwork.createTransport();
		await setForeground(coach, false);

		for (let port = 1; port <= 2 * MAX_DISCOVERED_SERVICE_COUNT; port++) {
			transport.startAdvertising({
				instanceName: `phone-${port}`,
				port,
				displayName: 'Guest',
			});
		}
		await advanceTime();

		expect(getNearbyState(barista).discoveredPhones).toHaveLength(MAX_DISCOVERED_SERVICE_COUNT);
	});

	test('reports a denied permission until it is granted', async () => {
		const { barista } = await setUpDevices(createNearbyDevices);
		barista.adapters.nearbyTransport.setPermissionDenied(true);
		await restartWithFakeTimers(barista);
		expect(getNearbyState(barista).discoveryErrorCode).toBe('permission-denied');

		barista.adapters.nearbyTransport.setPermissionDenied(false);
		await advanceTime(2 * SECOND_MS);

		expect(getNearbyState(barista).discoveryErrorCode).toBeUndefined();
	});
});

describe('reconnection', () => {
	test.each([
		['has no peer', createNearbyDevices],
		['has a session with every peer', createPairedDevices],
	])('dials no peer while it %s', async (_, createDevices) => {
		const { nearbyNetwork, barista } = await setUpDevices(createDevices);
		const openStream = jest.spyOn(barista.adapters.nearbyTransport, 'openStream');

		nearbyNetwork.createTransport().startAdvertising({ instanceName: 'unpaired', port: 1 });
		await advanceTime(MINUTE_MS);

		expect(openStream).not.toHaveBeenCalled();
	});

	test('reconnects within two seconds after a long session drops', async () => {
		const { nearbyNetwork, barista, coach } = await setUpDevices();
		barista.adapters.clock.advanceMs(MINUTE_MS);

		nearbyNetwork.dropConnections();
		await advanceTime();
		expect(countPresentPeers(barista, coach)).toEqual([0, 0]);
		await advanceTime(2 * SECOND_MS);

		expect(countPresentPeers(barista, coach)).toEqual([1, 1]);
	});

	test('dials an absent peer about once a minute in the long run', async () => {
		const { barista, coach } = await setUpDevices();
		await setForeground(coach, false);
		await advanceTime(5 * MINUTE_MS);
		const openStream = jest.spyOn(barista.adapters.nearbyTransport, 'openStream');

		await advanceTime(10 * MINUTE_MS);

		expect(openStream.mock.calls.length).toBeGreaterThanOrEqual(8);
		expect(openStream.mock.calls.length).toBeLessThanOrEqual(10);
	});

	test('finds a peer whose address has changed through discovery', async () => {
		const { barista, coach } = await setUpDevices();
		await setForeground(barista, false);
		for (const device of [barista, coach]) {
			const [peer] = device.state.peers.values();
			const lastAddress = { ...peer.lastAddress, host: '192.0.2.200' };
			await device.putRows('peers', [{ ...peer, lastAddress }]);
		}

		await setForeground(barista, true);

		expect(barista.state.peers.get(getPublicKey(coach)).lastAddress).toEqual(
			getNearbyState(coach).ownAddress,
		);
	});

	test.each(['barista', 'coach'])(
		'reconnects without discovery when %s restarts',
		async (name) => {
			const nearbyNetwork = createFakeNearbyNetwork();
			nearbyNetwork.setDiscoveryBlocked(true);
			const devices = await setUpDevices(() => createPairedDevices(nearbyNetwork));

			await restartWithFakeTimers(devices[name]);

			expect(countPresentPeers(devices.barista, devices.coach)).toEqual([1, 1]);
		},
	);

	test('keeps one session when both phones dial at once', async () => {
		const { nearbyNetwork, barista, coach } = await setUpDevices();
		// Two servers, and the two ends of one connection.
		const expectedSocketCount = 4;

		for (const isForeground of [false, true]) {
			await Promise.all(
				[barista, coach].map((device) => setForeground(device, isForeground)),
			);
		}

		expect(countPresentPeers(barista, coach)).toEqual([1, 1]);
		expect(nearbyNetwork.getOpenSocketCount()).toBe(expectedSocketCount);
	});

	test('records when a peer that went out of range was last seen', async () => {
		const { nearbyNetwork, barista, coach } = await setUpDevices();
		barista.adapters.clock.advanceMs(HOUR_MS);

		nearbyNetwork.setTrafficBlocked(true);
		await advanceTime(IDLE_TIMEOUT_MS);

		expect(countPresentPeers(barista)).toEqual([0]);
		expect(barista.state.peers.get(getPublicKey(coach)).lastSeenAt).toBe(
			barista.adapters.clock.getTime(),
		);
	});
});
