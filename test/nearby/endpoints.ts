import { getRandomValues } from 'node:crypto';

import { acceptConnection } from '@/services/nearby/protocol/accept-connection';
import { createPairingGuard } from '@/services/nearby/protocol/pairing-guard';
import { initiatePairing } from '@/services/nearby/protocol/pairing-handshake';
import { initiateSession } from '@/services/nearby/protocol/session-handshake';
import { deriveKeyPair } from '@tare/protocol/identity-keys';

import type { StreamPair } from './stream-pairs';

type Endpoint = ReturnType<typeof createEndpoint>;

function getRandomBytes(byteLength: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteLength));
}

/** Returns one phone's options for every protocol function. */
export function createEndpoint(displayName: string) {
	const onSuspend = jest.fn();
	return {
		displayName,
		keyPair: deriveKeyPair(getRandomBytes(32)),
		getRandomBytes: jest.fn(getRandomBytes),
		peers: [] as { publicKey: string; pairKey: Uint8Array }[],
		pairingGuard: createPairingGuard(onSuspend),
		isAcceptingPairing: () => true,
		onSuspend,
	};
}

export function createEndpoints() {
	return { initiator: createEndpoint('Runner'), responder: createEndpoint('Coach') };
}

export function createPairedEndpoints({ initiator, responder } = createEndpoints()) {
	const pairKey = getRandomBytes(32);
	initiator.peers.push({ publicKey: responder.keyPair.publicKey, pairKey });
	responder.peers.push({ publicKey: initiator.keyPair.publicKey, pairKey });
	return { initiator, responder, pairKey };
}

/** Returns the X25519 secret key of the endpoint's first handshake. */
export function getEphemeralSecretKey(endpoint: Endpoint): Uint8Array {
	return endpoint.getRandomBytes.mock.results[0].value;
}

export async function startPairing(streams: StreamPair, endpoints = createEndpoints()) {
	const [initiator, accepted] = await Promise.all([
		initiatePairing(streams.client, endpoints.initiator),
		acceptConnection(streams.server, endpoints.responder),
	]);
	if (accepted.kind !== 'pairing')
		throw new Error(`Expected a pairing, received ${accepted.kind}`);
	return { initiator, responder: accepted.pairing };
}

export async function completePairing(streams: StreamPair, endpoints = createEndpoints()) {
	const { initiator, responder } = await startPairing(streams, endpoints);
	initiator.confirm();
	responder.confirm();
	return {
		code: initiator.code,
		initiatorResult: await initiator.result,
		responderResult: await responder.result,
	};
}

export async function startSession(
	streams: StreamPair,
	endpoints: ReturnType<typeof createEndpoints> = createPairedEndpoints(),
) {
	const [initiator, accepted] = await Promise.all([
		initiateSession(streams.client, endpoints.initiator),
		acceptConnection(streams.server, endpoints.responder),
	]);
	if (accepted.kind !== 'session')
		throw new Error(`Expected a session, received ${accepted.kind}`);
	return { initiator, responder: accepted.session };
}

/** Resolves to the error code of each promise, or undefined for one that resolves. */
export async function getErrorCodes(...promises: Promise<unknown>[]) {
	const results = await Promise.allSettled(promises);
	return results.map((result) => (result.status === 'rejected' ? result.reason.code : undefined));
}
