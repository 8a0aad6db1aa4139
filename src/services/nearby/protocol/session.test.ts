import { randomBytes } from 'node:crypto';

import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';
import { getErrorCodes, startSession } from '@test/nearby/endpoints';
import { connectStreams } from '@test/nearby/stream-pairs';

import { CHUNK_LENGTH, MAX_PAYLOAD_LENGTH } from './limits';

test.each([0, 1, CHUNK_LENGTH, CHUNK_LENGTH + 1, MAX_PAYLOAD_LENGTH])(
	'carries a payload of %i bytes',
	async (payloadLength) => {
		const { initiator, responder } = await startSession(await connectStreams());
		const payload = randomBytes(payloadLength);

		await initiator.sendPayload(payload);

		expect(payload.equals(await responder.receivePayload())).toBe(true);
	},
);

test('refuses an oversized payload and stays usable', async () => {
	const { initiator, responder } = await startSession(await connectStreams());

	await expect(initiator.sendPayload(new Uint8Array(MAX_PAYLOAD_LENGTH + 1))).rejects.toThrow(
		'payload must be at most 6291456 bytes, received 6291457',
	);
	await initiator.sendPayload(Uint8Array.of(1));

	expect(await responder.receivePayload()).toEqual(Uint8Array.of(1));
});

test('delivers concurrent sends in call order', async () => {
	const { initiator, responder } = await startSession(await connectStreams());
	const payloads = [100_000, 1, 40_000, 2].map((length) => randomBytes(length));

	await Promise.all(payloads.map(initiator.sendPayload));

	for (const payload of payloads) {
		expect(payload.equals(await responder.receivePayload())).toBe(true);
	}
});

test('carries large payloads in both directions at once', async () => {
	const { initiator, responder } = await startSession(await connectStreams());
	const payload = randomBytes(1_000_000);

	await Promise.all([initiator.sendPayload(payload), responder.sendPayload(payload)]);

	expect(payload.equals(await initiator.receivePayload())).toBe(true);
	expect(payload.equals(await responder.receivePayload())).toBe(true);
});

test('works when the network delivers one byte at a time', async () => {
	const network = createFakeNearbyNetwork();
	network.splitChunks(() => 1);
	const { initiator, responder } = await startSession(
		await connectStreams(network.createTransport()),
	);

	await initiator.sendPayload(Uint8Array.of(1, 2, 3));

	expect(await responder.receivePayload()).toEqual(Uint8Array.of(1, 2, 3));
});

test('delivers a complete payload that preceded a disconnection', async () => {
	const { initiator, responder } = await startSession(await connectStreams());

	await initiator.sendPayload(Uint8Array.of(1));
	initiator.close();
	await responder.closed;

	expect(await responder.receivePayload()).toEqual(Uint8Array.of(1));
	await expect(responder.receivePayload()).rejects.toMatchObject({ code: 'disconnected' });
});

test('delivers no part of an interrupted payload', async () => {
	const streams = await connectStreams();
	const { initiator, responder } = await startSession(streams);
	const { writeChunk } = streams.client;
	streams.client.writeChunk = (chunk) => writeChunk(chunk).then(streams.client.close);

	const codes = await getErrorCodes(
		initiator.sendPayload(randomBytes(3 * CHUNK_LENGTH)),
		responder.receivePayload(),
	);

	expect(codes).toEqual(['disconnected', 'disconnected']);
});

test('discards unread payloads on close', async () => {
	const { initiator, responder } = await startSession(await connectStreams());
	await initiator.sendPayload(Uint8Array.of(1));
	initiator.close();
	await responder.closed;

	responder.close();

	await expect(responder.receivePayload()).rejects.toMatchObject({ code: 'disconnected' });
});

test('rejects a send after close', async () => {
	const { initiator } = await startSession(await connectStreams());

	initiator.close();

	await expect(initiator.sendPayload(Uint8Array.of(1))).rejects.toMatchObject({
		code: 'cancelled',
	});
});
