import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { formatAddress, type NearbyAddress, parseAddress } from '@/domain/nearby-address';

import { createUnexpectedMessageError } from './protocol/handshake-messages';

const PAYLOAD_TYPES = {
	address: 1,
	record: 2,
	acknowledgement: 3,
	refusal: 4,
	greeting: 5,
} as const;

/** A refusal's body is one byte: an index of this array. */
const REFUSAL_CODES = ['unsupported', 'storage-failed'] as const;

export type RecordRefusalCode = (typeof REFUSAL_CODES)[number];

export type SessionPayload =
	| { readonly kind: 'address'; readonly address: NearbyAddress }
	| { readonly kind: 'record' | 'greeting'; readonly body: Uint8Array }
	| { readonly kind: 'acknowledgement' }
	| { readonly kind: 'refusal'; readonly code: RecordRefusalCode };

function encodeBody(payload: SessionPayload): Uint8Array {
	switch (payload.kind) {
		case 'address':
			return utf8ToBytes(formatAddress(payload.address));
		case 'record':
		case 'greeting':
			return payload.body;
		case 'acknowledgement':
			return new Uint8Array();
		case 'refusal':
			return Uint8Array.of(REFUSAL_CODES.indexOf(payload.code));
	}
}

export function encodeSessionPayload(payload: SessionPayload): Uint8Array {
	return concatBytes(Uint8Array.of(PAYLOAD_TYPES[payload.kind]), encodeBody(payload));
}

/** Throws a `NearbyError` if the type is unknown or the body is invalid. */
export function decodeSessionPayload(bytes: Uint8Array): SessionPayload {
	const type = bytes[0];
	const body = bytes.subarray(1);
	if (type === PAYLOAD_TYPES.record) return { kind: 'record', body };
	if (type === PAYLOAD_TYPES.greeting) return { kind: 'greeting', body };
	if (type === PAYLOAD_TYPES.acknowledgement && body.length === 0) {
		return { kind: 'acknowledgement' };
	}

	const address = type === PAYLOAD_TYPES.address && parseAddress(bytesToUtf8(body));
	if (address) return { kind: 'address', address };

	const code = REFUSAL_CODES.find((_, index) => index === body[0]);
	if (type === PAYLOAD_TYPES.refusal && code) return { kind: 'refusal', code };

	throw createUnexpectedMessageError({ type, body });
}
