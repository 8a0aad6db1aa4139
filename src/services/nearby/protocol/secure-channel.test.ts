import { createPairedEndpoints, getEphemeralSecretKey, startSession } from '@test/nearby/endpoints';
import {
	computeHkdf,
	computeX25519,
	decryptFrame,
	encryptFrame,
	hashLabelled,
} from '@test/nearby/reference-crypto';
import { connectThroughRelay } from '@test/nearby/stream-pairs';

import { encodeFrame } from './framing';
import { MessageType } from './secure-channel';

/** Each direction starts with one handshake frame and the encrypted ready message. */
const FIRST_PAYLOAD_INDEX = 2;
const PAYLOAD = Buffer.from('18 g in, 40 g out');
const PLAINTEXT = Buffer.concat([Buffer.of(MessageType.finalChunk), PAYLOAD]);

// A ping would shift the frame indexes on a slow machine.
beforeEach(() => {
	jest.spyOn(globalThis, 'setInterval').mockReturnValue(undefined);
});
afterEach(() => {
	jest.restoreAllMocks();
});

/** Opens a session through a relay and derives its keys with node:crypto. */
async function observeSession(fromClient, endpoints = createPairedEndpoints()) {
	const relay = await connectThroughRelay({ fromClient });
	const sessions = await startSession(relay, endpoints);
	const offer = relay.clientFrames[0].subarray(2);
	const answer = relay.serverFrames[0].subarray(2);
	const { initiator, responder, pairKey } = endpoints;
	const identityKeys = Buffer.from(
		initiator.keyPair.publicKey + responder.keyPair.publicKey,
		'hex',
	);
	const transcriptHash = hashLabelled('session', identityKeys, offer, answer);
	const sharedSecret = computeX25519(getEphemeralSecretKey(initiator), answer.subarray(0, 32));
	const secret = Buffer.concat([pairKey, sharedSecret]);
	const keys = {
		initiator: computeHkdf(secret, transcriptHash, 'initiator-key'),
		responder: computeHkdf(secret, transcriptHash, 'responder-key'),
		pairKey,
		withoutPairKey: computeHkdf(sharedSecret, transcriptHash, 'initiator-key'),
		withoutSharedSecret: computeHkdf(pairKey, transcriptHash, 'initiator-key'),
	};
	return { ...sessions, relay, keys };
}

async function expectInvalidFrame({ initiator, responder }) {
	await expect(responder.receivePayload()).rejects.toMatchObject({ code: 'invalid-frame' });
	await expect(initiator.receivePayload()).rejects.toMatchObject({ code: 'disconnected' });
}

describe('a captured frame', () => {
	async function capturePayloads(endpoints) {
		const { initiator, responder, relay, keys } = await observeSession(undefined, endpoints);
		await Promise.all([initiator.sendPayload(PAYLOAD), responder.sendPayload(PAYLOAD)]);
		await Promise.all([initiator.receivePayload(), responder.receivePayload()]);
		return {
			keys,
			initiatorFrame: relay.clientFrames[FIRST_PAYLOAD_INDEX],
			responderFrame: relay.serverFrames[FIRST_PAYLOAD_INDEX],
		};
	}

	test("decrypts with node:crypto under its direction's session key", async () => {
		const { keys, initiatorFrame, responderFrame } = await capturePayloads();

		expect(decryptFrame(keys.initiator, 1, initiatorFrame)).toEqual(PLAINTEXT);
		expect(decryptFrame(keys.responder, 1, responderFrame)).toEqual(PLAINTEXT);
	});

	test.each(['responder', 'pairKey', 'withoutPairKey', 'withoutSharedSecret'])(
		'does not decrypt under the key "%s"',
		async (keyName) => {
			const { keys, initiatorFrame } = await capturePayloads();

			expect(() => decryptFrame(keys[keyName], 1, initiatorFrame)).toThrow('authenticate');
		},
	);

	test("does not decrypt under the key of the same phones' next session", async () => {
		const endpoints = createPairedEndpoints();
		const { initiatorFrame } = await capturePayloads(endpoints);
		const { keys } = await capturePayloads(endpoints);

		expect(() => decryptFrame(keys.initiator, 1, initiatorFrame)).toThrow('authenticate');
	});
});

describe('closes the connection and delivers nothing from', () => {
	test.each([
		['an altered ciphertext', (frame) => [frame.with(3, frame[3] ^ 1)]],
		['an altered tag', (frame) => [frame.with(-1, frame.at(-1) ^ 1)]],
		['a truncated frame', (frame) => [frame.subarray(0, 5)]],
		['an oversized frame', () => [new Uint8Array(65537)]],
		['the frame after a dropped one', () => []],
	])('%s', async (_, rewriteFrame) => {
		const session = await observeSession((frame, frameIndex) =>
			frameIndex === FIRST_PAYLOAD_INDEX ? rewriteFrame(frame) : [frame],
		);

		await Promise.allSettled([PAYLOAD, PAYLOAD].map(session.initiator.sendPayload));

		await expectInvalidFrame(session);
	});

	test('reordered frames', async () => {
		const session = await observeSession((frame, frameIndex, frames) => {
			if (frameIndex < FIRST_PAYLOAD_INDEX) return [frame];
			return frameIndex === FIRST_PAYLOAD_INDEX ? [] : [frame, frames[FIRST_PAYLOAD_INDEX]];
		});

		await Promise.all([PAYLOAD, PAYLOAD].map(session.initiator.sendPayload));

		await expectInvalidFrame(session);
	});

	test('a replayed frame', async () => {
		const session = await observeSession((frame, frameIndex) =>
			frameIndex === FIRST_PAYLOAD_INDEX ? [frame, frame] : [frame],
		);

		await session.initiator.sendPayload(PAYLOAD);

		expect(Buffer.from(await session.responder.receivePayload())).toEqual(PAYLOAD);
		await expectInvalidFrame(session);
	});

	test.each([
		['an unknown message type', [Buffer.of(99)]],
		['an empty plaintext', [Buffer.of()]],
		['a short non-final chunk', [Buffer.of(MessageType.chunk, 1), PLAINTEXT]],
		['a chunk over 16 KB', [Buffer.alloc(1 + 16385, MessageType.finalChunk)]],
		[
			'a peer that sends excess credits',
			[...Array(3).fill(Buffer.of(MessageType.credit)), PLAINTEXT],
		],
	])('%s', async (_, plaintexts) => {
		const session = await observeSession();
		const frames = plaintexts.map((plaintext, index) =>
			encryptFrame(session.keys.initiator, 1 + index, plaintext),
		);

		await session.relay.client.writeChunk(Buffer.concat(frames.map(encodeFrame)));

		await expectInvalidFrame(session);
	});
});
