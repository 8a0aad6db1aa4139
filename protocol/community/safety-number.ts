import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const GROUP_COUNT_PER_KEY = 6;
const GROUP_BYTE_LENGTH = 5;
const GROUP_DIGIT_COUNT = 5;

function computeFingerprint(publicKey: string): string[] {
	const digest = sha512(utf8ToBytes(`tare/community/v1/safety-number\n${publicKey}`));
	return Array.from({ length: GROUP_COUNT_PER_KEY }, (_, groupIndex) => {
		const offset = groupIndex * GROUP_BYTE_LENGTH;
		const bytes = digest.subarray(offset, offset + GROUP_BYTE_LENGTH);
		const value = bytes.reduce((total, byte) => total * 256 + byte, 0);
		return String(value % 10 ** GROUP_DIGIT_COUNT).padStart(GROUP_DIGIT_COUNT, '0');
	});
}

/**
 * Returns 12 groups of 5 digits, equal for either argument order. Each key is hashed separately,
 * so that substituting a key takes a second preimage and not merely a collision.
 */
export function computeSafetyNumber(firstKey: string, secondKey: string): string[] {
	return [firstKey, secondKey].sort().flatMap(computeFingerprint);
}
