/** expo-crypto on node:crypto, with the stricter behaviour of its Android module. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomFillSync, randomUUID } from 'node:crypto';

const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

export const expoCryptoMock = {
	randomUUID,
	getRandomValues: randomFillSync,
	AESEncryptionKey: { import: async (keyBytes) => keyBytes },
	AESSealedData: {
		fromCombined(combined) {
			if (typeof combined === 'string') {
				throw new TypeError('combined must be a Uint8Array, received a string');
			}
			return combined;
		},
	},
	async aesEncryptAsync(plaintext, key, { nonce, additionalData }) {
		const cipher = createCipheriv('aes-256-gcm', key, nonce.bytes).setAAD(additionalData);
		const parts = [nonce.bytes, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
		return { combined: async (encoding) => Buffer.concat(parts).toString(encoding) };
	},
	async aesDecryptAsync(sealedBytes, key, { additionalData }) {
		const nonce = sealedBytes.subarray(0, NONCE_BYTE_LENGTH);
		const ciphertext = sealedBytes.subarray(NONCE_BYTE_LENGTH, -TAG_BYTE_LENGTH);
		const decipher = createDecipheriv('aes-256-gcm', key, nonce)
			.setAAD(additionalData)
			.setAuthTag(sealedBytes.subarray(-TAG_BYTE_LENGTH));
		// Android's output buffer may be longer than the plaintext.
		const output = new Uint8Array(sealedBytes.length);
		output.set(decipher.update(ciphertext));
		decipher.final();
		return output;
	},
};
