import { hexToBytes } from '@noble/hashes/utils.js';

import { loadKeyPair } from '@/services/identity-service';
import { initiateSession } from '@/services/nearby/protocol/session-handshake';
import { decodeSessionPayload, encodeSessionPayload } from '@/services/nearby/session-payload';
import { encodeDirectPayload } from '@tare/protocol/direct-payload';

import { createNearbyDevices, getPublicKey, pairDevices } from './nearby';

export async function setUpDevices() {
	const devices = await createNearbyDevices();
	jest.useFakeTimers();
	await pairDevices(devices.barista, devices.coach);
	return devices;
}

export function encodeTextRecord(text) {
	const messageId = '11111111-1111-4111-8111-111111111111';
	const record = { kind: 'text', messageId, sentAt: Date.UTC(2027, 0, 9), text };
	return encodeSessionPayload({ kind: 'record', body: encodeDirectPayload({ record }) });
}

export function listMessageStates(device) {
	return [...device.state.messages.values()].map(({ state }) => state);
}

/**
 * Stops the service of `initiator`, and returns a function that runs its handshake by hand. Without
 * a greeting, it is the handshake of version 1.0.
 */
export async function openManualConnection(initiator, responder) {
	initiator.adapters.appLifecycle.setForeground(false);
	await jest.advanceTimersByTimeAsync(0);
	const { id, pairKey, lastAddress } = initiator.state.peers.get(getPublicKey(responder));
	const stream = await initiator.adapters.nearbyTransport.openStream(lastAddress);
	const options = {
		keyPair: await loadKeyPair(initiator.services),
		peers: [{ publicKey: id, pairKey: hexToBytes(pairKey) }],
		getRandomBytes: initiator.adapters.cryptography.getRandomBytes,
	};
	return (greeting) => initiateSession(stream, { ...options, greeting });
}

/** Resolves to the next payload that is not an address. */
export async function receivePayload(session) {
	const payload = decodeSessionPayload(await session.receivePayload());
	return payload.kind === 'address' ? receivePayload(session) : payload;
}
