import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MINUTE_MS } from '@/domain/time';
import { setDisplayName } from '@/services/identity-service';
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
import {
	encodeTextRecord,
	listMessageStates,
	openManualConnection,
	setUpDevices,
} from '@test/support/peer-link';
import { createTestDevice } from '@test/support/test-device';

import { unpairPeer } from './peer-service';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './protocol/limits';
import { encodeSessionPayload } from './session-payload';

afterEach(() => jest.useRealTimers());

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

	test('backs off while the peer cannot store a record', async () => {
		const { barista, coach } = await setUpDevices();
		coach.adapters.keyValueStorage.shouldFailWrite = jest.fn(() => true);

		await sendText(barista, coach, 'Hello');
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(coach.adapters.keyValueStorage.shouldFailWrite.mock.calls.length).toBeLessThan(10);
	});

	test('reports a peer that cannot store a record', async () => {
		const { barista, coach } = await setUpDevices();
		coach.adapters.keyValueStorage.shouldFailWrite = () => true;

		await sendText(barista, coach, 'Hello');
		await jest.advanceTimersByTimeAsync(0);

		expect(getNearbyState(barista).problemByPeerKey[getPublicKey(coach)]).toBe(
			'storage-failed',
		);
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

	test('shows on the other phone as a problem with that peer', async () => {
		const { barista, coach } = await setUpDevices();

		await unpairPeer(barista.services, getPublicKey(coach));
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(getNearbyState(coach).problemByPeerKey[getPublicKey(barista)]).toBe('not-paired');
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

describe('a new display name', () => {
	test.each([
		['during a session', true],
		['in the next session', false],
	])('reaches a peer %s', async (_, isForeground) => {
		const { barista, coach } = await setUpDevices();
		coach.adapters.appLifecycle.setForeground(isForeground);

		await setDisplayName(barista.services, 'Kitchen phone');
		coach.adapters.appLifecycle.setForeground(true);
		await jest.advanceTimersByTimeAsync(0);

		expect(coach.state.peers.get(getPublicKey(barista)).displayName).toBe('Kitchen phone');
	});

	test('replaces the author of the entries that the peer holds', async () => {
		const { barista, coach } = await setUpDevices();
		const topic = await barista.addTopic();
		const grants = [buildGrant(topic, getCorrespondent(coach).person)];
		await barista.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants });
		await waitForEmptyOutbox(barista);

		await setDisplayName(barista.services, 'Kitchen phone');
		await jest.advanceTimersByTimeAsync(0);

		expect(coach.state.entryList.getAll()[0].source.authorName).toBe('Kitchen phone');
	});
});
