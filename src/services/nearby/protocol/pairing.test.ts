import { randomBytes } from 'node:crypto';

import {
	completePairing,
	createEndpoint,
	createEndpoints,
	getEphemeralSecretKey,
	getErrorCodes,
	startPairing,
	startSession,
} from '@test/nearby/endpoints';
import {
	computeHkdf,
	computeX25519,
	decryptFrame,
	hashLabelled,
} from '@test/nearby/reference-crypto';
import { connectStreams, connectThroughRelay } from '@test/nearby/stream-pairs';

import { acceptConnection } from './accept-connection';
import { initiatePairing } from './pairing-handshake';

/** Returns a relay rewriter that replaces the bodies of the first handshake frames. */
function replaceBodies(...bodies) {
	return (frame, frameIndex) => {
		const body = bodies[frameIndex];
		return [body ? Buffer.concat([frame.subarray(0, 2), body]) : frame];
	};
}

describe('a confirmed pairing', () => {
	test('shows the same six digits on both phones', async () => {
		const { initiator, responder } = await startPairing(await connectStreams());

		expect(initiator.code).toMatch(/^\d{6}$/);
		expect(responder.code).toBe(initiator.code);
	});

	test("gives each phone the other's identity and the same pair key", async () => {
		const { initiator, responder } = createEndpoints();

		const { initiatorResult, responderResult } = await completePairing(await connectStreams(), {
			initiator,
			responder,
		});

		const { pairKey } = initiatorResult;
		expect(initiatorResult).toEqual({
			publicKey: responder.keyPair.publicKey,
			displayName: 'Coach',
			pairKey,
		});
		expect(responderResult).toEqual({
			publicKey: initiator.keyPair.publicKey,
			displayName: 'Runner',
			pairKey,
		});
	});

	test('lets the phones open a session', async () => {
		const endpoints = createEndpoints();
		const results = await completePairing(await connectStreams(), endpoints);
		endpoints.initiator.peers.push(results.initiatorResult);
		endpoints.responder.peers.push(results.responderResult);

		const { initiator } = await startSession(await connectStreams(), endpoints);

		expect(initiator.peerKey).toBe(endpoints.responder.keyPair.publicKey);
	});

	test('yields a new pair key each time', async () => {
		const endpoints = createEndpoints();

		const first = await completePairing(await connectStreams(), endpoints);
		const second = await completePairing(await connectStreams(), endpoints);

		expect(second.initiatorResult.pairKey).not.toEqual(first.initiatorResult.pairKey);
	});

	test('follows the key schedule as node:crypto computes it', async () => {
		const endpoints = createEndpoints();
		const relay = await connectThroughRelay();

		const { code, initiatorResult } = await completePairing(relay, endpoints);

		const initiatorKey = relay.clientFrames[1].subarray(2);
		const responderKey = relay.serverFrames[0].subarray(2);
		const secret = computeX25519(getEphemeralSecretKey(endpoints.initiator), responderKey);
		const transcriptHash = hashLabelled('pairing', initiatorKey, responderKey);
		const deriveKey = (label) => computeHkdf(secret, transcriptHash, label);
		const confirmation = decryptFrame(deriveKey('initiator-key'), 0, relay.clientFrames[2]);
		expect(Number(code)).toBe(
			Number(BigInt(`0x${deriveKey('code').toString('hex')}`) % 1_000_000n),
		);
		expect(Buffer.from(initiatorResult.pairKey)).toEqual(deriveKey('pair-key'));
		expect(confirmation.subarray(1 + 64 + 32).toString()).toBe('Runner');
	});
});

describe('an unconfirmed pairing', () => {
	test('reports a cancellation to the other phone as declined', async () => {
		const { initiator, responder } = await startPairing(await connectStreams());

		responder.cancel();

		expect(await getErrorCodes(initiator.result, responder.result)).toEqual([
			'declined',
			'cancelled',
		]);
	});

	test('can be cancelled by a user who has already confirmed', async () => {
		const { initiator, responder } = await startPairing(await connectStreams());

		initiator.confirm();
		initiator.cancel();

		expect(await getErrorCodes(initiator.result, responder.result)).toEqual([
			'cancelled',
			'declined',
		]);
	});

	test('sends no identity once cancelled', async () => {
		const relay = await connectThroughRelay();
		const { initiator, responder } = await startPairing(relay);

		responder.cancel();
		responder.confirm();
		await getErrorCodes(initiator.result);

		const keyFrameLength = 2 + 32;
		const declineFrameLength = 1 + 16;
		expect(relay.serverFrames.map((frame) => frame.length)).toEqual([
			keyFrameLength,
			declineFrameLength,
		]);
	});

	test('fails on both phones if the connection drops after one confirmation', async () => {
		const streams = await connectStreams();
		const { initiator, responder } = await startPairing(streams);

		initiator.confirm();
		streams.client.close();

		expect(await getErrorCodes(initiator.result, responder.result)).toEqual([
			'disconnected',
			'disconnected',
		]);
	});

	test('is refused before key generation while the responder is not accepting', async () => {
		const { client, server } = await connectStreams();
		const responder = { ...createEndpoint('Coach'), isAcceptingPairing: () => false };

		const codes = await getErrorCodes(
			initiatePairing(client, createEndpoint('Runner')),
			acceptConnection(server, responder),
		);

		expect(codes).toEqual(['not-accepting', 'not-accepting']);
		expect(responder.getRandomBytes).not.toHaveBeenCalled();
	});
});

describe('a tampered pairing', () => {
	const relayKey = Buffer.alloc(32, 9);

	test('shows different codes when a relay substitutes both keys', async () => {
		const endpoints = createEndpoints();
		endpoints.initiator.getRandomBytes.mockReturnValue(new Uint8Array(32).fill(1));
		endpoints.responder.getRandomBytes.mockReturnValue(new Uint8Array(32).fill(2));
		const relay = await connectThroughRelay({
			fromClient: replaceBodies(hashLabelled('commitment', relayKey), relayKey),
			fromServer: replaceBodies(relayKey),
		});

		const { initiator, responder } = await startPairing(relay, endpoints);

		expect(initiator.code).not.toBe(responder.code);
	});

	test('rejects a revealed key that differs from the commitment', async () => {
		const relay = await connectThroughRelay({ fromClient: replaceBodies(undefined, relayKey) });

		await expect(startPairing(relay)).rejects.toThrow('does not match its commitment');
	});

	test('rejects a low-order key', async () => {
		const relay = await connectThroughRelay({ fromServer: replaceBodies(Buffer.alloc(32)) });

		await expect(startPairing(relay)).rejects.toThrow('low-order');
	});

	test('rejects an identity key whose private key the sender lacks', async () => {
		const endpoints = createEndpoints();
		endpoints.responder.keyPair.privateKey.set(randomBytes(32));

		await expect(completePairing(await connectStreams(), endpoints)).rejects.toThrow(
			"The responder's signature is invalid",
		);
	});

	test("rejects the phone's own identity key", async () => {
		const endpoints = createEndpoints();
		endpoints.responder.keyPair = endpoints.initiator.keyPair;

		await expect(completePairing(await connectStreams(), endpoints)).rejects.toThrow(
			'equals the local one',
		);
	});

	test.each([0, 41])('rejects a display name of %i characters', async (nameLength) => {
		const endpoints = createEndpoints();
		endpoints.responder.displayName = 'a'.repeat(nameLength);

		await expect(completePairing(await connectStreams(), endpoints)).rejects.toThrow(
			`invalid length ${nameLength}`,
		);
	});
});
