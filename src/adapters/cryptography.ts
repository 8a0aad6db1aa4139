/** AES-256-GCM. A sealed value is the base64 of a random 12-byte nonce, the ciphertext and the tag. */
export interface StorageCipher {
	encryptBytes(plaintext: Uint8Array, associatedData: Uint8Array): Promise<string>;
	/** Rejects if authentication fails. */
	decryptBytes(sealedValue: string, associatedData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
	/** Returns at most 1,024 bytes from the operating system's secure generator. */
	readonly getRandomBytes: (byteLength: number) => Uint8Array;
	/** Returns a lowercase version 4 UUID. */
	readonly createUuid: () => string;
	createStorageCipher(key: Uint8Array): Promise<StorageCipher>;
}
