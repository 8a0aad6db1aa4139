import { MAX_RECORD_BYTE_LENGTH } from '@tare/protocol/community/limits';

/** An upper bound for an envelope's header, nonce and tag. */
const ENVELOPE_OVERHEAD_BYTE_LENGTH = 512;
const BASE64_EXPANSION = 4 / 3;

/** Returns whether the envelope of `plaintext` is within the service's record limit. */
export function fitsInEnvelope(plaintext: Uint8Array): boolean {
	return (
		plaintext.length * BASE64_EXPANSION + ENVELOPE_OVERHEAD_BYTE_LENGTH <=
		MAX_RECORD_BYTE_LENGTH
	);
}
