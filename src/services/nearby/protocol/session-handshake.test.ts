import {
	completePairing,
	createEndpoint,
	createEndpoints,
	createPairedEndpoints,
	getErrorCodes,
	startSession,
} from '@test/nearby/endpoints';
import { connectStreams, connectThroughRelay, readUntilClosed } from '@test/nearby/stream-pairs';

import { acceptConnection } from './accept-connection';
import { encodeFrame } from './framing';
import { initiateSession } from './session-handshake';

function getHandshakeErrorCodes({ client, server }, initiator, responder) {
	return getErrorCodes(initiateSession(client, initiator), acceptConnection(server, responder));
}

function addPeers(initiator, peerCount) {
	for (let index = 0; index < peerCount; index++) {
		createPairedEndpoints({ initiator, responder: createEndpoint('Teammate') });
	}
}

test('identifies the right peer among many on both sides', async () => {
	const endpoints = createEndpoints();
	addPeers(endpoints.initiator, 20);
	addPeers(endpoints.responder, 3);

	const sessions = await startSession(await connectStreams(), createPairedEndpoints(endpoints));

	expect(sessions.initiator.peerKey).toBe(endpoints.responder.keyPair.publicKey);
	expect(sessions.responder.peerKey).toBe(endpoints.initiator.keyPair.publicKey);
});

test.each([1, 16])('sends 16 tags for %i peers', async (peerCount) => {
	const endpoints = createPairedEndpoints();
	addPeers(endpoints.initiator, peerCount - 1);
	const relay = await connectThroughRelay();

	await startSession(relay, endpoints);

	expect(relay.clientFrames[0]).toHaveLength(2 + 32 + 16 * 32);
});

test.each([
	['pairing', completePairing],
	['session', startSession],
])('sends no name or identity key unencrypted in a %s', async (_, runExchange) => {
	const endpoints = createPairedEndpoints();
	const relay = await connectThroughRelay();

	await runExchange(relay, endpoints);

	const capture = Buffer.concat([...relay.clientFrames, ...relay.serverFrames]);
	const identifiers = [endpoints.initiator, endpoints.responder].flatMap(
		({ displayName, keyPair }) => [
			displayName,
			keyPair.publicKey,
			Buffer.from(keyPair.publicKey, 'hex'),
		],
	);
	expect(capture.length).toBeGreaterThan(300);
	expect(identifiers.filter((identifier) => capture.includes(identifier))).toEqual([]);
});

test('gives no session to a phone that dials itself', async () => {
	const { initiator } = createPairedEndpoints();

	const codes = await getHandshakeErrorCodes(await connectStreams(), initiator, initiator);

	expect(codes).toEqual(['not-paired', 'not-paired']);
});

test('refuses an unpaired phone before generating a key', async () => {
	const { initiator } = createPairedEndpoints();
	const { responder } = createPairedEndpoints();

	const codes = await getHandshakeErrorCodes(await connectStreams(), initiator, responder);

	expect(codes).toEqual(['not-paired', 'not-paired']);
	expect(responder.getRandomBytes).not.toHaveBeenCalled();
});

test('refuses a known identity with another pair key', async () => {
	const { initiator, responder } = createPairedEndpoints();
	initiator.peers[0].pairKey = new Uint8Array(32);

	const codes = await getHandshakeErrorCodes(await connectStreams(), initiator, responder);

	expect(codes).toEqual(['not-paired', 'not-paired']);
});

describe('a replayed handshake', () => {
	async function replayFrames(endpoints, direction) {
		const relay = await connectThroughRelay();
		await startSession(relay, endpoints);
		const { client, server } = await connectStreams();
		await client.writeChunk(Buffer.concat(relay[direction].map(encodeFrame)));
		return server;
	}

	test('gets no session from the responder', async () => {
		const endpoints = createPairedEndpoints();
		const stream = await replayFrames(endpoints, 'clientFrames');

		await expect(acceptConnection(stream, endpoints.responder)).rejects.toMatchObject({
			code: 'invalid-frame',
		});
	});

	test('gets no session from the initiator', async () => {
		const endpoints = createPairedEndpoints();
		const stream = await replayFrames(endpoints, 'serverFrames');

		await expect(initiateSession(stream, endpoints.initiator)).rejects.toMatchObject({
			code: 'not-paired',
		});
	});
});

test('fails when a relay appends a tag to the offer', async () => {
	const relay = await connectThroughRelay({
		fromClient: (frame, frameIndex) => [
			frameIndex === 0 ? Buffer.concat([frame, Buffer.alloc(32)]) : frame,
		],
	});

	await expect(startSession(relay)).rejects.toMatchObject({ code: 'invalid-frame' });
});

test('tells both phones about an unsupported protocol version', async () => {
	const { initiator, responder } = createPairedEndpoints();
	const relay = await connectThroughRelay({ fromClient: (frame) => [frame.with(0, 2)] });

	const codes = await getHandshakeErrorCodes(relay, initiator, responder);

	expect(codes).toEqual(['unsupported-version', 'unsupported-version']);
});

test.each([
	['an HTTP request', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
	['a message with no type', encodeFrame(Uint8Array.of(1))],
	['an unknown message type', encodeFrame(Uint8Array.of(1, 99))],
	['a short commitment', encodeFrame(Uint8Array.of(1, 1, 0))],
	['a truncated offer', encodeFrame(Uint8Array.of(1, 4, 0))],
])('closes without a reply on %s', async (_, bytes) => {
	const { client, server } = await connectStreams();

	await client.writeChunk(bytes);

	await expect(acceptConnection(server, createEndpoint('Coach'))).rejects.toMatchObject({
		code: 'invalid-frame',
	});
	expect(await readUntilClosed(client)).toHaveLength(0);
});
