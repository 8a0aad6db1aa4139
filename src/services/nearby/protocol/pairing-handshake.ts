import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { Cryptography } from '@/adapters/cryptography';
import type { ByteStream } from '@/adapters/nearby-transport';

import { type Connection, runHandshake } from './connection';
import {
	HandshakeType,
	readHandshakeBody,
	refuseHandshake,
	writeHandshakeMessage,
} from './handshake-messages';
import {
	computeSharedSecret,
	generateEphemeralKeyPair,
	KEY_LENGTH,
	labelBytes,
} from './key-schedule';
import { NearbyError } from './nearby-error';
import { createPairing, type Pairing } from './pairing';
import type { PairingGuard } from './pairing-guard';
import type { LocalIdentity } from './pairing-identity';

export interface PairingOptions extends LocalIdentity, Pick<Cryptography, 'getRandomBytes'> {
	readonly pairingGuard: PairingGuard;
}

function computeCommitment(initiatorKey: Uint8Array): Uint8Array {
	return sha256(labelBytes('commitment', initiatorKey));
}

function hashTranscript(initiatorKey: Uint8Array, responderKey: Uint8Array): Uint8Array {
	return sha256(labelBytes('pairing', initiatorKey, responderKey));
}

/**
 * Holds `guard` until the pairing ends. `exchangeKeys` calls `markKeyDisclosed` before it sends its
 * ephemeral key: from then on the other side knows the code, so any failure counts as aborted.
 */
async function runGuardedAttempt(
	guard: PairingGuard,
	exchangeKeys: (markKeyDisclosed: () => void) => Promise<Pairing>,
): Promise<Pairing> {
	let failureOutcome: 'unstarted' | 'aborted' = 'unstarted';
	guard.beginAttempt();
	try {
		const pairing = await exchangeKeys(() => {
			failureOutcome = 'aborted';
		});
		pairing.result.then(
			() => guard.endAttempt('paired'),
			() => guard.endAttempt('aborted'),
		);
		return pairing;
	} catch (error) {
		guard.endAttempt(failureOutcome);
		throw error;
	}
}

/** Resolves once the code is known. On failure, closes `stream` and rejects with a `NearbyError`. */
export function initiatePairing(stream: ByteStream, options: PairingOptions): Promise<Pairing> {
	return runHandshake(stream, (connection) =>
		runGuardedAttempt(options.pairingGuard, async (markKeyDisclosed) => {
			const { secretKey, publicKey } = generateEphemeralKeyPair(options.getRandomBytes);
			const commitment = computeCommitment(publicKey);
			await writeHandshakeMessage(connection, HandshakeType.pairingCommitment, commitment);
			const responderKey = await readHandshakeBody(
				connection,
				HandshakeType.pairingKey,
				KEY_LENGTH,
			);
			markKeyDisclosed();
			await writeHandshakeMessage(connection, HandshakeType.pairingReveal, publicKey);

			const secret = computeSharedSecret(secretKey, responderKey);
			const transcriptHash = hashTranscript(publicKey, responderKey);
			return createPairing(connection, { secret, transcriptHash }, 'initiator', options);
		}),
	);
}

export function acceptPairing(
	connection: Connection,
	commitment: Uint8Array,
	options: PairingOptions,
): Promise<Pairing> {
	const status = options.pairingGuard.getStatus();
	if (status === 'busy') return refuseHandshake(connection, 'busy');
	if (status === 'suspended') return refuseHandshake(connection, 'not-accepting');

	return runGuardedAttempt(options.pairingGuard, async (markKeyDisclosed) => {
		const { secretKey, publicKey } = generateEphemeralKeyPair(options.getRandomBytes);
		markKeyDisclosed();
		await writeHandshakeMessage(connection, HandshakeType.pairingKey, publicKey);
		const initiatorKey = await readHandshakeBody(
			connection,
			HandshakeType.pairingReveal,
			KEY_LENGTH,
		);
		if (!equalBytes(computeCommitment(initiatorKey), commitment)) {
			throw new NearbyError('invalid-frame', 'initiatorKey does not match its commitment');
		}

		const secret = computeSharedSecret(secretKey, initiatorKey);
		const transcriptHash = hashTranscript(initiatorKey, publicKey);
		return createPairing(connection, { secret, transcriptHash }, 'responder', options);
	});
}
