import { randomBytes, randomUUID } from 'node:crypto';

import { gcm } from '@noble/ciphers/aes.js';

const NONCE_BYTE_LENGTH = 12;

/** Real AES-GCM that needs no thread pool, so it also resolves under Jest's fake timers. */
export function createFakeCryptography() {
	const getRandomBytes = (byteLength) => new Uint8Array(randomBytes(byteLength));
	return {
		getRandomBytes,
		createUuid: () => randomUUID(),
		createStorageCipher: async (key) => ({
			async encryptBytes(plaintext, associatedData) {
				const nonce = getRandomBytes(NONCE_BYTE_LENGTH);
				return Buffer.concat([
					nonce,
					gcm(key, nonce, associatedData).encrypt(plaintext),
				]).toString('base64');
			},
			async decryptBytes(sealedValue, associatedData) {
				const bytes = new Uint8Array(Buffer.from(sealedValue, 'base64'));
				return gcm(key, bytes.subarray(0, NONCE_BYTE_LENGTH), associatedData).decrypt(
					bytes.subarray(NONCE_BYTE_LENGTH),
				);
			},
		}),
	};
}
