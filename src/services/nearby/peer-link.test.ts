import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { MINUTE_MS } from '@/domain/time';
import { loadKeyPair } from '@/services/identity-service';
import { shareEntry } from '@/services/sharing/sharing-service';
import { buildGrant } from '@test/support/builders';
import {
	createNearbyDevices,
	getCorrespondent,
	getNearbyState,
	getPublicKey,
	listReceivedTexts,
	pairDevices,
	sendText,
	waitForEmptyOutbox,
} from '@test/support/nearby';
import { createTestDevice } from '@test/support/test-device';

import { unpairPeer } from './peer-service';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './protocol/limits';
import { initiateSession } from './protocol/session-handshake';
import { encodeSessionPayload } from './session-payload';

afterEach(() => jest.useRealTimers());

async function setUpDevices() {
	const devices = await createNearbyDevices();
	jest.useFakeTimers();
	await pairDevices(devices.barista, devices.coach);
	return devices;
}

function encodeTextRecord(text) {
	const messageId = '11111111-1111-4111-8111-111111111111';
	const record = { kind: 'text', messageId, sentAt: Date.UTC(2027, 0, 9), text };
	return encodeSessionPayload({ kind: 'record', directPayload: { record } });
}

function listMessageStates(device) {
	return [...device.state.messages.values()].map(({ state }) => state);
}

/** Stops the service of `initiator`, and returns a function that runs its handshake by hand. */
async function openManualConnection(initiator, responder) {
	initiator.adapters.appLifecycle.setForeground(false);
	await jest.advanceTimersByTimeAsync(0);
	const { id, pairKey, lastAddress } = initiator.state.peers.get(getPublicKey(responder));
	const stream = await initiator.adapters.nearbyTransport.openStream(lastAddress);
	const options = {
		keyPair: await loadKeyPair(initiator.services),
		peers: [{ publicKey: id, pairKey: hexToBytes(pairKey) }],
		getRandomBytes: initiator.adapters.cryptography.getRandomBytes,
	};
	return () => initiateSession(stream, options);
}

describe('delivery', () => {
	test('marks a message delivered once the peer has stored it', async () => {
		const { barista, coach } = await setUpDevices();

		await sendText(barista, coach, 'Same route on Sunday?');
		await waitForEmptyOutbox(barista);

		expect(listReceivedTexts(coach)).toEqual(['Same route on Sunday?']);
		expect(listMessageStates(barista)).toEqual(['delivered']);
	});

	test('gives each of two peers only its own messages', async () => {
		const { nearbyNetwork, barista, coach } = await createNearbyDevices();
		const kitchen = await createTestDevice({ nearbyNetwork, displayName: 'Kitchen phone' });
		await pairDevices(barista, coach);
		await pairDevices(barista, kitchen);

		await sendText(barista, coach, 'For the coach');
		await sendText(barista, kitchen, 'For the kitchen');
		await waitForEmptyOutbox(barista);

		expect([coach, kitchen].map(listReceivedTexts)).toEqual([
			['For the coach'],
			['For the kitchen'],
		]);
	});

	test('keeps a message queued until the peer can store it', async () => {
		const { barista, coach } = await setUpDevices();
		coach.adapters.keyValueStorage.shouldFailWrite = () => true;
		await sendText(barista, coach, 'Hello');
		await jest.advanceTimersByTimeAsync(MINUTE_MS);
		expect(listMessageStates(barista)).toEqual(['queued']);

		coach.adapters.keyValueStorage.shouldFailWrite = () => false;
		await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

		expect(listReceivedTexts(coach)).toEqual(['Hello']);
	});

	test('backs off while every session ends in a failed write', async () => {
		const { barista, coach } = await setUpDevices();
		const openStream = jest.spyOn(barista.adapters.nearbyTransport, 'openStream');
		coach.adapters.keyValueStorage.shouldFailWrite = () => true;

		await sendText(barista, coach, 'Hello');
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(openStream.mock.calls.length).toBeLessThanOrEqual(6);
	});

	test('closes a session whose peer never acknowledges', async () => {
		const { barista, coach } = await setUpDevices();
		const runHandshake = await openManualConnection(coach, barista);
		const session = await runHandshake();

		await sendText(barista, coach, 'Hello');
		await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS);
		await session.closed;

		expect(listMessageStates(barista)).toEqual(['queued']);
	});

	test.each([
		['an empty payload', new Uint8Array()],
		['an unknown type', Uint8Array.of(99)],
		['a malformed address', utf8ToBytes('\x01phone.example')],
		['a record that is not JSON', utf8ToBytes('\x02{\x00')],
		['a text over the limit', encodeTextRecord('x'.repeat(2001))],
		['an acknowledgement of no record', encodeSessionPayload({ kind: 'acknowledgement' })],
	])('closes the session and stores nothing after %s', async (_, invalidPayload) => {
		const { barista, coach } = await setUpDevices();
		const runHandshake = await openManualConnection(coach, barista);
		const session = await runHandshake();

		await Promise.allSettled(
			[invalidPayload, encodeTextRecord('Valid')].map(session.sendPayload),
		);
		await session.closed;

		expect(listReceivedTexts(barista)).toEqual([]);
	});
});

describe('unpairing', () => {
	test('erases the pair key, the grants and the queue', async () => {
		const { barista, coach } = await setUpDevices();
		coach.adapters.appLifecycle.setForeground(false);
		const topic = await barista.addTopic();
		const entry = await barista.addEntry(topic, { Dose: 18 }, { visibility: 'public' });
		await shareEntry(barista.services, entry.id, [
			buildGrant(topic, getCorrespondent(coach).person),
		]);

		await unpairPeer(barista.services, getPublicKey(coach));

		expect(barista.state.peers.size).toBe(0);
		expect(barista.state.entries.get(entry.id).grants).toEqual([]);
		expect(barista.state.outbox.size).toBe(0);
	});

	test('receives nothing more from the former peer', async () => {
		const { barista, coach } = await setUpDevices();

		await unpairPeer(barista.services, getPublicKey(coach));
		await sendText(coach, barista, 'Hello');
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(listReceivedTexts(barista)).toEqual([]);
	});

	test('leaves the other phone paired, since a refusal is not authenticated', async () => {
		const { barista, coach } = await setUpDevices();

		await unpairPeer(barista.services, getPublicKey(coach));
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect([...coach.state.peers.keys()]).toEqual([getPublicKey(barista)]);
	});

	test('closes a session whose handshake began before the unpairing', async () => {
		const { barista, coach } = await setUpDevices();
		const runHandshake = await openManualConnection(coach, barista);

		await unpairPeer(barista.services, getPublicKey(coach));
		const session = await runHandshake();
		await session.closed;

		expect(getNearbyState(barista).presentPeerKeys.size).toBe(0);
	});
});
