import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { type KeyPair, signBytes, verifySignature } from '@tare/protocol/identity-keys';
import { nameSchema } from '@tare/protocol/primitives';

import { KEY_LENGTH, labelBytes, type Role } from './key-schedule';
import { NearbyError } from './nearby-error';

const SIGNATURE_LENGTH = 64;

export interface LocalIdentity {
	readonly keyPair: KeyPair;
	readonly displayName: string;
}

export interface RemoteIdentity {
	readonly publicKey: string;
	readonly displayName: string;
}

/** Returns a signature of the transcript, the role and the identity, followed by the identity. */
export function encodeIdentity(
	{ keyPair, displayName }: LocalIdentity,
	signerRole: Role,
	transcriptHash: Uint8Array,
): Uint8Array {
	const identity = concatBytes(hexToBytes(keyPair.publicKey), utf8ToBytes(displayName));
	const signedBytes = labelBytes(`${signerRole}-identity`, transcriptHash, identity);
	return concatBytes(signBytes(signedBytes, keyPair.privateKey), identity);
}

/** Verifies and parses the output of `encodeIdentity`. */
export function decodeIdentity(
	body: Uint8Array,
	signerRole: Role,
	transcriptHash: Uint8Array,
): RemoteIdentity {
	const identity = body.subarray(SIGNATURE_LENGTH);
	const publicKey = bytesToHex(identity.subarray(0, KEY_LENGTH));
	const displayName = bytesToUtf8(identity.subarray(KEY_LENGTH));
	if (!nameSchema.safeParse(displayName).success) {
		throw new NearbyError(
			'invalid-frame',
			`displayName has the invalid length ${displayName.length}`,
		);
	}
	const signedBytes = labelBytes(`${signerRole}-identity`, transcriptHash, identity);
	if (!verifySignature(body.subarray(0, SIGNATURE_LENGTH), signedBytes, publicKey)) {
		throw new NearbyError('invalid-frame', `The ${signerRole}'s signature is invalid`);
	}
	return { publicKey, displayName };
}
