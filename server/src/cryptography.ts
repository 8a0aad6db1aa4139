import { createHash, randomBytes, verify } from 'node:crypto';

export function generateToken(byteLength = 32): string {
	return randomBytes(byteLength).toString('hex');
}

export function computeDigest(data: string | Uint8Array): string {
	return createHash('sha256').update(data).digest('hex');
}

/**
 * Verifies Ed25519 with OpenSSL, which accepts small-order keys. Pass only a member's key: joining
 * has checked it under the strict rules.
 */
export function verifyMemberSignature(
	signature: Uint8Array,
	message: Uint8Array,
	memberKey: string,
): boolean {
	const x = Buffer.from(memberKey, 'hex').toString('base64url');
	const key = { kty: 'OKP', crv: 'Ed25519', x };
	return verify(null, message, { key, format: 'jwk' }, signature);
}
