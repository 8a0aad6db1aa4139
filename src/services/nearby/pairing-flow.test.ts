import { DEFAULT_NEARBY_PORT } from '@/domain/nearby-address';
import {
	createNearbyDevices,
	createPairedDevices,
	getNearbyState,
	getPublicKey,
	listReceivedTexts,
	pairDevices,
	sendText,
	showPairingCodes,
	waitForEmptyOutbox,
	waitForPairing,
	waitForSession,
} from '@test/support/nearby';

import { unpairPeer } from './peer-service';
import { CONFIRMATION_TIMEOUT_MS, MAX_ABORTED_PAIRING_COUNT } from './protocol/limits';

afterEach(() => jest.useRealTimers());

async function waitForFailureCode(device) {
	return (await waitForPairing(device, 'failed')).failureCode;
}

function countPeers(...devices) {
	return devices.map((device) => device.state.peers.size);
}

function dialDevice(initiator, responder) {
	initiator.services.nearby.startPairing({ address: getNearbyState(responder).ownAddress });
}

async function abortPairings(initiator, responder) {
	for (let index = 0; index < MAX_ABORTED_PAIRING_COUNT; index++) {
		await showPairingCodes(initiator, responder);
		initiator.services.nearby.dismissPairing();
		await waitForPairing(responder, 'failed');
	}
	initiator.services.nearby.resumePairing();
}

test('shows the same six digits on both phones', async () => {
	const { barista, coach } = await createNearbyDevices();

	const [initiatorState, responderState] = await showPairingCodes(barista, coach);

	expect(initiatorState.code).toMatch(/^\d{6}$/);
	expect(responderState.code).toBe(initiatorState.code);
});

test('stores the other phone’s name and one shared pair key', async () => {
	const { barista, coach } = await createPairedDevices();

	const { displayName, pairKey } = barista.state.peers.get(getPublicKey(coach));

	expect(displayName).toBe('Coach');
	expect(coach.state.peers.get(getPublicKey(barista))).toMatchObject({
		displayName: 'Home barista',
		pairKey,
	});
});

test.each([
	{
		event: 'a mismatch',
		interruptPairing: ({ coach }) => coach.services.nearby.reportMismatch(),
		expectedCode: 'declined',
	},
	{
		event: 'a cancellation',
		interruptPairing: ({ coach }) => coach.services.nearby.dismissPairing(),
		expectedCode: 'declined',
	},
	{
		event: 'leaving the Nearby screen',
		interruptPairing: ({ coach }) => coach.services.nearby.setAcceptingPairing(false),
		expectedCode: 'declined',
	},
	{
		event: 'a timeout',
		interruptPairing: () => jest.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS),
		expectedCode: 'timeout',
	},
	{
		event: 'a dropped connection',
		interruptPairing: ({ nearbyNetwork }) => nearbyNetwork.dropConnections(),
		expectedCode: 'disconnected',
	},
	{
		event: 'a move to the background',
		interruptPairing: ({ coach }) => coach.adapters.appLifecycle.setForeground(false),
		expectedCode: 'disconnected',
	},
])(
	'stores nothing after one confirmation and $event',
	async ({ interruptPairing, expectedCode }) => {
		const devices = await createNearbyDevices();
		const { barista, coach } = devices;
		jest.useFakeTimers();
		await showPairingCodes(barista, coach);
		barista.services.nearby.confirmCode();
		await jest.advanceTimersByTimeAsync(0);

		await interruptPairing(devices);
		await jest.advanceTimersByTimeAsync(0);

		expect(await waitForFailureCode(barista)).toBe(expectedCode);
		expect(countPeers(barista, coach)).toEqual([0, 0]);
	},
);

test('repairs a one-sided result by pairing again, and delivers what was queued', async () => {
	const { barista, coach } = await createNearbyDevices();
	await showPairingCodes(barista, coach);
	coach.adapters.keyValueStorage.shouldFailWrite = () => true;
	for (const device of [barista, coach]) device.services.nearby.confirmCode();
	await waitForPairing(barista, 'paired');
	expect(await waitForFailureCode(coach)).toBe('storage-failed');
	await sendText(barista, coach, 'Still there?');
	coach.adapters.keyValueStorage.shouldFailWrite = () => false;

	await pairDevices(barista, coach);
	await waitForEmptyOutbox(barista);

	expect(countPeers(barista, coach)).toEqual([1, 1]);
	expect(listReceivedTexts(coach)).toEqual(['Still there?']);
});

test('replaces the pair key when the phone that unpaired pairs again', async () => {
	const { barista, coach } = await createPairedDevices();
	const { pairKey } = barista.state.peers.get(getPublicKey(coach));
	await unpairPeer(coach.services, getPublicKey(barista));

	await pairDevices(coach, barista);

	expect(barista.state.peers.get(getPublicKey(coach)).pairKey).not.toBe(pairKey);
});

test('refuses a pairing request while the Nearby screen is closed', async () => {
	const { barista, coach } = await createNearbyDevices();

	dialDevice(barista, coach);

	expect(await waitForFailureCode(barista)).toBe('not-accepting');
	expect(getNearbyState(coach).pairing).toBeUndefined();
});

test('reports an address where nothing listens as unreachable', async () => {
	const { barista, coach } = await createNearbyDevices();
	const address = getNearbyState(coach).ownAddress;
	coach.adapters.appLifecycle.setForeground(false);

	barista.services.nearby.startPairing({ address });

	expect(await waitForFailureCode(barista)).toBe('unreachable');
});

test('opens no stream to an address outside the local network', async () => {
	const { barista } = await createNearbyDevices();
	const openStream = jest.spyOn(barista.adapters.nearbyTransport, 'openStream');

	barista.services.nearby.startPairing({
		address: { host: '203.0.113.9', port: DEFAULT_NEARBY_PORT },
	});
	await waitForPairing(barista, 'failed');

	expect(openStream).not.toHaveBeenCalled();
});

test('shows no code on either phone if the user cancels while connecting', async () => {
	const { barista, coach } = await createNearbyDevices();
	jest.useFakeTimers();
	coach.services.nearby.setAcceptingPairing(true);

	dialDevice(barista, coach);
	barista.services.nearby.dismissPairing();
	await jest.advanceTimersByTimeAsync(0);

	expect([barista, coach].map((device) => getNearbyState(device).pairing)).toEqual([
		undefined,
		undefined,
	]);
});

test('reconnects without a code when the address belongs to a paired phone', async () => {
	const { nearbyNetwork, barista, coach } = await createPairedDevices();
	nearbyNetwork.setDiscoveryBlocked(true);
	for (const device of [barista, coach]) {
		const [peer] = device.state.peers.values();
		await device.putRows('peers', [{ ...peer, lastAddress: undefined }]);
	}
	await barista.restartApp();

	dialDevice(barista, coach);
	await waitForSession(barista, coach);

	expect((await waitForPairing(barista, 'reconnected')).peerKey).toBe(getPublicKey(coach));
	expect(getNearbyState(coach).pairing).toBeUndefined();
});

test('stays suspended after five aborted attempts, also when the screen is reopened', async () => {
	const { barista, coach } = await createNearbyDevices();
	await abortPairings(barista, coach);

	coach.services.nearby.setAcceptingPairing(false);
	coach.services.nearby.setAcceptingPairing(true);
	dialDevice(barista, coach);

	expect(await waitForFailureCode(barista)).toBe('not-accepting');
	expect(getNearbyState(coach).isPairingSuspended).toBe(true);
});

test('pairs again once the user ends the suspension', async () => {
	const { barista, coach } = await createNearbyDevices();
	await abortPairings(barista, coach);

	coach.services.nearby.resumePairing();
	await pairDevices(barista, coach);

	expect(countPeers(barista, coach)).toEqual([1, 1]);
});

describe('when both users tap Pair', () => {
	function startPairing(device, otherDevice) {
		device.services.nearby.setAcceptingPairing(true);
		device.services.nearby.startPairing({ address: getNearbyState(otherDevice).ownAddress });
	}

	test('at once, both phones show the same code', async () => {
		const { barista, coach } = await createNearbyDevices();

		startPairing(barista, coach);
		startPairing(coach, barista);

		const { code } = await waitForPairing(barista, 'comparing');
		expect(await waitForPairing(coach, 'comparing')).toMatchObject({ code });
	});

	test('a moment apart, the first request stands', async () => {
		const { barista, coach } = await createNearbyDevices();
		const [{ code }] = await showPairingCodes(barista, coach);

		startPairing(coach, barista);

		expect(getNearbyState(coach).pairing).toMatchObject({ phase: 'comparing', code });
	});
});
