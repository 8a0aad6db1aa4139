import { createPrivateKey, createPublicKey, randomBytes, sign } from 'node:crypto';

import type { Signer } from '@tare/protocol/community/signatures';
import { PRIVATE_KEY_BYTE_LENGTH } from '@tare/protocol/identity-keys';

/** The DER bytes that precede an Ed25519 private key in PKCS #8 (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

/** Returns a signer backed by OpenSSL, for signing hundreds of records at start-up. */
export function createNativeSigner(
	origin: string,
	privateKey: Uint8Array = randomBytes(PRIVATE_KEY_BYTE_LENGTH),
): Signer {
	const der = Buffer.concat([PKCS8_PREFIX, privateKey]);
	const key = createPrivateKey({ key: der, format: 'der', type: 'pkcs8' });
	const { x = '' } = createPublicKey(key).export({ format: 'jwk' });
	return {
		origin,
		keyPair: { publicKey: Buffer.from(x, 'base64url').toString('hex'), privateKey },
		signBytes: (message) => sign(null, message, key),
	};
}
