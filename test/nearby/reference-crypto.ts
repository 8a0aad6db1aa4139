// The key schedule of docs/reference/nearby-protocol.md on node:crypto. It shares no code with the app.
import {
	createCipheriv,
	createDecipheriv,
	createHash,
	createPrivateKey,
	createPublicKey,
	diffieHellman,
	hkdfSync,
} from 'node:crypto';

const X25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');
const X25519_SPKI_PREFIX = Buffer.from('302a300506032b656e032100', 'hex');
const TAG_LENGTH = 16;

function encodeLabel(label: string): Buffer {
	return Buffer.from(`tare-nearby/1/${label}\0`);
}

function encodeNonce(frameIndex: number): Buffer {
	const nonce = Buffer.alloc(12);
	nonce.writeUInt32BE(frameIndex, 8);
	return nonce;
}

export function hashLabelled(label: string, ...parts: Uint8Array[]): Buffer {
	return createHash('sha256')
		.update(Buffer.concat([encodeLabel(label), ...parts]))
		.digest();
}

export function computeX25519(secretKey: Uint8Array, publicKey: Uint8Array): Buffer {
	return diffieHellman({
		privateKey: createPrivateKey({
			key: Buffer.concat([X25519_PKCS8_PREFIX, secretKey]),
			format: 'der',
			type: 'pkcs8',
		}),
		publicKey: createPublicKey({
			key: Buffer.concat([X25519_SPKI_PREFIX, publicKey]),
			format: 'der',
			type: 'spki',
		}),
	});
}

export function computeHkdf(secret: Uint8Array, transcriptHash: Uint8Array, label: string): Buffer {
	return Buffer.from(hkdfSync('sha256', secret, transcriptHash, encodeLabel(label), 32));
}

export function encryptFrame(key: Uint8Array, frameIndex: number, plaintext: Uint8Array): Buffer {
	const cipher = createCipheriv('chacha20-poly1305', key, encodeNonce(frameIndex), {
		authTagLength: TAG_LENGTH,
	});
	return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptFrame(key: Uint8Array, frameIndex: number, frame: Uint8Array): Buffer {
	const decipher = createDecipheriv('chacha20-poly1305', key, encodeNonce(frameIndex), {
		authTagLength: TAG_LENGTH,
	});
	decipher.setAuthTag(frame.subarray(-TAG_LENGTH));
	return Buffer.concat([decipher.update(frame.subarray(0, -TAG_LENGTH)), decipher.final()]);
}
