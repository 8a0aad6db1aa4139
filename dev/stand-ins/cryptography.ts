import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { Cryptography, StorageCipher } from '@/adapters/cryptography';

const NONCE_BYTE_LENGTH = 12;

function createGcmParameters(nonce: Uint8Array, associatedData: Uint8Array): AesGcmParams {
	return { name: 'AES-GCM', iv: nonce.slice(), additionalData: associatedData.slice() };
}

async function createStorageCipher(keyBytes: Uint8Array): Promise<StorageCipher> {
	const key = await crypto.subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, [
		'encrypt',
		'decrypt',
	]);

	return {
		async encryptBytes(plaintext, associatedData) {
			const nonce = randomBytes(NONCE_BYTE_LENGTH);
			const parameters = createGcmParameters(nonce, associatedData);
			const ciphertext = await crypto.subtle.encrypt(parameters, key, plaintext.slice());
			return base64.encode(concatBytes(nonce, new Uint8Array(ciphertext)));
		},
		async decryptBytes(sealedValue, associatedData) {
			const sealedBytes = base64.decode(sealedValue);
			const nonce = sealedBytes.slice(0, NONCE_BYTE_LENGTH);
			const ciphertext = sealedBytes.slice(NONCE_BYTE_LENGTH);
			const parameters = createGcmParameters(nonce, associatedData);
			return new Uint8Array(await crypto.subtle.decrypt(parameters, key, ciphertext));
		},
	};
}

export function createPreviewCryptography(): Cryptography {
	return {
		getRandomBytes: randomBytes,
		createUuid: () => crypto.randomUUID(),
		createStorageCipher,
	};
}
