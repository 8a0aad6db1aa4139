import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, numberToBytesBE } from '@noble/ciphers/utils.js';

import type { Connection } from './connection';
import type { Message } from './handshake-messages';
import { deriveKey, getRemoteRole, type KeyMaterial, type Role } from './key-schedule';
import { NearbyError } from './nearby-error';

const NONCE_LENGTH = 12;

/** The encrypted messages. Each plaintext is a type byte and a body. */
export const MessageType = {
	confirmation: 1,
	decline: 2,
	expiry: 3,
	ready: 4,
	chunk: 5,
	finalChunk: 6,
	credit: 7,
	ping: 8,
	pong: 9,
	interleavedPayload: 10,
} as const;

export interface SecureChannel extends Omit<Connection, 'readFrame' | 'writeFrame'> {
	readonly readMessage: () => Promise<Message>;
	readonly writeMessage: (type: number, body?: Uint8Array) => Promise<void>;
	/** Writes a message with no body. Never rejects: the reader reports a closed channel. */
	readonly sendControlMessage: (type: number) => Promise<void>;
}

/** Each direction has its own key and counts its frames as the nonce, which fixes their order. */
export function createSecureChannel(
	{ readFrame, writeFrame, ...connection }: Connection,
	keyMaterial: KeyMaterial,
	role: Role,
): SecureChannel {
	const sendKey = deriveKey(keyMaterial, `${role}-key`);
	const receiveKey = deriveKey(keyMaterial, `${getRemoteRole(role)}-key`);
	let sentFrameCount = 0;
	let receivedFrameCount = 0;

	function decryptFrame(frame: Uint8Array): Message {
		const frameIndex = receivedFrameCount++;
		try {
			const nonce = numberToBytesBE(frameIndex, NONCE_LENGTH);
			const plaintext = chacha20poly1305(receiveKey, nonce).decrypt(frame);
			return { type: plaintext[0], body: plaintext.subarray(1) };
		} catch {
			throw new NearbyError('invalid-frame', `Frame ${frameIndex} failed authentication`);
		}
	}

	function writeMessage(type: number, body: Uint8Array = new Uint8Array()): Promise<void> {
		const nonce = numberToBytesBE(sentFrameCount++, NONCE_LENGTH);
		const plaintext = concatBytes(Uint8Array.of(type), body);
		return writeFrame(chacha20poly1305(sendKey, nonce).encrypt(plaintext));
	}

	return {
		...connection,
		readMessage: () => readFrame().then(decryptFrame),
		writeMessage,
		sendControlMessage: (type) => writeMessage(type).catch(() => undefined),
	};
}
