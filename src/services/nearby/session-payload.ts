import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { formatAddress, type NearbyAddress, parseAddress } from '@/domain/nearby-address';
import {
	decodeDirectPayload,
	type DirectPayload,
	encodeDirectPayload,
} from '@tare/protocol/direct-payload';

import { createUnexpectedMessageError } from './protocol/handshake-messages';

const PAYLOAD_TYPES = { address: 1, record: 2, acknowledgement: 3 } as const;

export type SessionPayload =
	| { readonly kind: 'address'; readonly address: NearbyAddress }
	| { readonly kind: 'record'; readonly directPayload: DirectPayload }
	| { readonly kind: 'acknowledgement' };

function encodeBody(payload: SessionPayload): Uint8Array {
	switch (payload.kind) {
		case 'address':
			return utf8ToBytes(formatAddress(payload.address));
		case 'record':
			return encodeDirectPayload(payload.directPayload);
		case 'acknowledgement':
			return new Uint8Array();
	}
}

export function encodeSessionPayload(payload: SessionPayload): Uint8Array {
	return concatBytes(Uint8Array.of(PAYLOAD_TYPES[payload.kind]), encodeBody(payload));
}

/** Throws a `NearbyError` if the type is unknown or the body is invalid. */
export function decodeSessionPayload(bytes: Uint8Array): SessionPayload {
	const type = bytes[0];
	const body = bytes.subarray(1);
	if (type === PAYLOAD_TYPES.acknowledgement && body.length === 0) {
		return { kind: 'acknowledgement' };
	}

	const address = type === PAYLOAD_TYPES.address && parseAddress(bytesToUtf8(body));
	if (address) return { kind: 'address', address };

	const directPayload = type === PAYLOAD_TYPES.record && decodeDirectPayload(body);
	if (directPayload) return { kind: 'record', directPayload };

	throw createUnexpectedMessageError({ type, body });
}
