import { fromBase64 } from '@exodus/bytes/base64.js';
import {
	aesDecryptAsync,
	aesEncryptAsync,
	AESEncryptionKey,
	AESSealedData,
	getRandomValues,
	randomUUID,
} from 'expo-crypto';

import type { Cryptography, StorageCipher } from '@/adapters/cryptography';

const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

/** expo-crypto's own `getRandomBytes` can fall back to `Math.random` in a debug build. */
function getRandomBytes(byteLength: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteLength));
}

async function createStorageCipher(keyBytes: Uint8Array): Promise<StorageCipher> {
	// eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The library's factory is typed as returning the base class.
	const key: AESEncryptionKey = await AESEncryptionKey.import(keyBytes);
	return {
		async encryptBytes(plaintext, associatedData) {
			const sealedData = await aesEncryptAsync(plaintext, key, {
				nonce: { bytes: getRandomBytes(NONCE_BYTE_LENGTH) },
				additionalData: associatedData,
			});
			return sealedData.combined('base64');
		},
		async decryptBytes(sealedValue, associatedData) {
			// Android's `fromCombined` accepts only bytes, although its type also allows base64.
			const sealedBytes = fromBase64(sealedValue);
			const output = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, {
				additionalData: associatedData,
			});
			// Android returns its whole buffer, sized by `Cipher.getOutputSize`: only an upper bound.
			return output.subarray(0, sealedBytes.length - NONCE_BYTE_LENGTH - TAG_BYTE_LENGTH);
		},
	};
}

export function createNativeCryptography(): Cryptography {
	return { getRandomBytes, createUuid: randomUUID, createStorageCipher };
}
