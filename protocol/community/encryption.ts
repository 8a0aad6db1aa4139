import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { Envelope, EnvelopeHeader } from './envelope';
import type { Signer } from './signatures';

const KEY_LABEL = 'tare/community/v1/envelope-key';
const KEY_BYTE_LENGTH = 32;
const NONCE_BYTE_LENGTH = 24;

interface EnvelopeContent extends Omit<EnvelopeHeader, 'senderKey'> {
	readonly plaintext: Uint8Array;
}

function deriveEnvelopeKey(privateKey: Uint8Array, peerKey: string): Uint8Array {
	const sharedSecret = x25519.getSharedSecret(
		ed25519.utils.toMontgomerySecret(privateKey),
		ed25519.utils.toMontgomery(hexToBytes(peerKey)),
	);
	return hkdf(sha256, sharedSecret, undefined, utf8ToBytes(KEY_LABEL), KEY_BYTE_LENGTH);
}

function encodeAssociatedData(header: EnvelopeHeader, origin: string): Uint8Array {
	const { kind, senderKey, recipientKey, id, requestId = '' } = header;
	return utf8ToBytes([kind, origin, senderKey, recipientKey, id, requestId].join('\n'));
}

export function encryptEnvelope(
	{ kind, id, recipientKey, requestId, plaintext }: EnvelopeContent,
	{ origin, keyPair }: Signer,
	getRandomBytes: (byteLength: number) => Uint8Array,
): Envelope {
	const header = { kind, id, senderKey: keyPair.publicKey, recipientKey, requestId };
	const key = deriveEnvelopeKey(keyPair.privateKey, recipientKey);
	const nonce = getRandomBytes(NONCE_BYTE_LENGTH);
	const cipher = xchacha20poly1305(key, nonce, encodeAssociatedData(header, origin));
	return { ...header, ciphertext: base64.encode(concatBytes(nonce, cipher.encrypt(plaintext))) };
}

/** Returns undefined unless `senderKey` encrypted this exact envelope for `keyPair` at `origin`. */
export function decryptEnvelope(
	envelope: Envelope,
	{ origin, keyPair }: Signer,
): Uint8Array | undefined {
	try {
		const key = deriveEnvelopeKey(keyPair.privateKey, envelope.senderKey);
		const bytes = base64.decode(envelope.ciphertext);
		const nonce = bytes.subarray(0, NONCE_BYTE_LENGTH);
		const cipher = xchacha20poly1305(key, nonce, encodeAssociatedData(envelope, origin));
		return cipher.decrypt(bytes.subarray(NONCE_BYTE_LENGTH));
	} catch {
		return undefined;
	}
}
