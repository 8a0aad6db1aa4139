import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';
import {
	completePairing,
	createEndpoint,
	getErrorCodes,
	startPairing,
	startSession,
} from '@test/nearby/endpoints';
import { connectStreams } from '@test/nearby/stream-pairs';

import { acceptConnection } from './accept-connection';
import { encodeFrame } from './framing';
import { CHUNK_LENGTH } from './limits';
import { initiatePairing } from './pairing-handshake';
import { initiateSession } from './session-handshake';

let network;
let streams;

beforeEach(async () => {
	jest.useFakeTimers({ doNotFake: ['setImmediate'] });
	network = createFakeNearbyNetwork();
	streams = await connectStreams(network.createTransport());
});

afterEach(() => {
	jest.useRealTimers();
});

function flushMicrotasks() {
	return new Promise((resolve) => setImmediate(resolve));
}

describe('timeouts', () => {
	test.each([acceptConnection, initiatePairing, initiateSession])(
		'%p closes a silent connection after 10 seconds',
		async (startHandshake) => {
			const codes = getErrorCodes(startHandshake(streams.client, createEndpoint('Coach')));

			await jest.advanceTimersByTimeAsync(9_999);
			expect(network.getOpenSocketCount()).toBe(2);
			await jest.advanceTimersByTimeAsync(1);

			expect(await codes).toEqual(['timeout']);
			expect(network.getOpenSocketCount()).toBe(0);
		},
	);

	test('a code that only one user confirms expires after 2 minutes', async () => {
		const { initiator, responder } = await startPairing(streams);
		initiator.confirm();

		await jest.advanceTimersByTimeAsync(119_999);
		expect(network.getOpenSocketCount()).toBe(2);
		await jest.advanceTimersByTimeAsync(1);

		expect(await getErrorCodes(initiator.result, responder.result)).toEqual([
			'timeout',
			'timeout',
		]);
	});

	test('an idle session stays open', async () => {
		await startSession(streams);

		await jest.advanceTimersByTimeAsync(120_000);

		expect(network.getOpenSocketCount()).toBe(2);
	});

	test('a session ends 10 seconds after its peer vanishes', async () => {
		const { initiator, responder } = await startSession(streams);
		network.setTrafficBlocked(true);

		await jest.advanceTimersByTimeAsync(10_000);

		expect(await getErrorCodes(initiator.receivePayload(), responder.receivePayload())).toEqual(
			['timeout', 'timeout'],
		);
	});

	test('a dropped session leaves no timer', async () => {
		const { initiator, responder } = await startSession(streams);

		network.dropConnections();
		await Promise.all([initiator.closed, responder.closed]);

		expect(jest.getTimerCount()).toBe(0);
	});

	test('a completed pairing leaves no timer or socket', async () => {
		await completePairing(streams);

		expect(jest.getTimerCount()).toBe(0);
		expect(network.getOpenSocketCount()).toBe(0);
	});
});

describe('flow control', () => {
	function sendPayloads(session, payloadCount) {
		return Array.from({ length: payloadCount }, (_, index) =>
			session.sendPayload(Buffer.from(String(index))),
		);
	}

	test('pauses the sender while the receiver does not read', async () => {
		const { initiator } = await startSession(streams);
		const onSettled = jest.fn();

		for (const send of sendPayloads(initiator, 400)) send.then(onSettled, onSettled);
		await flushMicrotasks();

		expect(onSettled).toHaveBeenCalledTimes(256 + 16);
	});

	test('resumes the sender in order once the receiver reads', async () => {
		const { initiator, responder } = await startSession(streams);
		sendPayloads(initiator, 400);
		await flushMicrotasks();

		for (let index = 0; index < 400; index++) {
			expect(Buffer.from(await responder.receivePayload()).toString()).toBe(String(index));
		}
	});

	test('ends a session whose peer returns no credit for a minute', async () => {
		const { initiator } = await startSession(streams);
		const codes = getErrorCodes(...sendPayloads(initiator, 400));

		await jest.advanceTimersByTimeAsync(60_000);

		expect((await codes).at(-1)).toBe('timeout');
	});

	test('closes a connection that floods the frame queue', async () => {
		await streams.client.writeChunk(Buffer.concat(Array(65).fill(encodeFrame(Buffer.of(1)))));

		await expect(acceptConnection(streams.server, createEndpoint('Coach'))).rejects.toThrow(
			'More than 64 frames are unread',
		);
	});

	test.each([
		[true, 2],
		[false, 32],
	])(
		'with allowsInterleaving %s, %i chunks are written before any answer',
		async (allowsInterleaving, expectedCount) => {
			const { initiator } = await startSession(streams);
			const writes = network.captureChunks();
			network.setTrafficBlocked(true);

			void getErrorCodes(
				initiator.sendPayload(new Uint8Array(40 * CHUNK_LENGTH), { allowsInterleaving }),
			);
			await jest.advanceTimersByTimeAsync(1000);

			expect(writes.filter(({ length }) => length > CHUNK_LENGTH)).toHaveLength(
				expectedCount,
			);
		},
	);

	test('yields to the event loop between chunks', async () => {
		const { initiator } = await startSession(streams);
		const writes = network.captureChunks();
		const listChunks = () => writes.filter(({ length }) => length > CHUNK_LENGTH);

		const send = initiator.sendPayload(new Uint8Array(3 * CHUNK_LENGTH));
		await flushMicrotasks();
		expect(listChunks()).toHaveLength(1);

		await jest.advanceTimersByTimeAsync(10);
		await send;
		expect(listChunks()).toHaveLength(3);
	});
});
