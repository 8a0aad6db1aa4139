import { getPublicKey, hashes, sign, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

// The synchronous methods need a hash; the asynchronous ones need WebCrypto, which Hermes lacks.
hashes.sha512 = sha512;

export const PRIVATE_KEY_BYTE_LENGTH = 32;
const SIGNATURE_BYTE_LENGTH = 64;

export interface KeyPair {
	/** Lowercase hexadecimal. */
	readonly publicKey: string;
	readonly privateKey: Uint8Array;
}

export function deriveKeyPair(privateKey: Uint8Array): KeyPair {
	return { publicKey: bytesToHex(getPublicKey(privateKey)), privateKey };
}

export function signBytes(message: Uint8Array, privateKey: Uint8Array): Uint8Array {
	return sign(message, privateKey);
}

/** Applies the RFC 8032 rules, which reject non-canonical encodings and small-order keys. */
export function verifySignature(
	signature: Uint8Array,
	message: Uint8Array,
	publicKey: string,
): boolean {
	if (signature.length !== SIGNATURE_BYTE_LENGTH) return false;
	return verify(signature, message, hexToBytes(publicKey), { zip215: false });
}
