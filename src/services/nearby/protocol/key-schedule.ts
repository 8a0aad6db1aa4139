import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '@/adapters/cryptography';

import { PROTOCOL_VERSION } from './handshake-messages';
import { NearbyError } from './nearby-error';

/** The length of every key, hash and HMAC in the protocol. */
export const KEY_LENGTH = 32;

export type Role = 'initiator' | 'responder';

/** What both sides know once they have exchanged ephemeral keys. */
export interface KeyMaterial {
	readonly secret: Uint8Array;
	readonly transcriptHash: Uint8Array;
}

interface EphemeralKeyPair {
	readonly secretKey: Uint8Array;
	readonly publicKey: Uint8Array;
}

export function getRemoteRole(role: Role): Role {
	return role === 'initiator' ? 'responder' : 'initiator';
}

/** Prefixes `parts` with a terminated label, so that no value is valid in two contexts. */
export function labelBytes(label: string, ...parts: Uint8Array[]): Uint8Array {
	return concatBytes(utf8ToBytes(`tare-nearby/${PROTOCOL_VERSION}/${label}\0`), ...parts);
}

export function generateEphemeralKeyPair(
	getRandomBytes: Cryptography['getRandomBytes'],
): EphemeralKeyPair {
	const secretKey = getRandomBytes(KEY_LENGTH);
	return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
}

export function computeSharedSecret(secretKey: Uint8Array, remoteKey: Uint8Array): Uint8Array {
	try {
		return x25519.getSharedSecret(secretKey, remoteKey);
	} catch {
		throw new NearbyError('invalid-frame', 'remoteKey is a low-order X25519 point');
	}
}

export function deriveKey({ secret, transcriptHash }: KeyMaterial, label: string): Uint8Array {
	return hkdf(sha256, secret, transcriptHash, labelBytes(label), KEY_LENGTH);
}
