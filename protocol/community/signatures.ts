import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { type KeyPair, signBytes, verifySignature } from '../identity-keys';
import { parseJson } from '../json';
import {
	deriveRecordId,
	PAYLOAD_SCHEMA_BY_KIND,
	type PayloadByKind,
	type RecordKind,
	type SignedRecord,
} from './records';
import type { SignedChallenge } from './routes';

/** One member's identity within one community. */
export interface Signer {
	/** The origin that the phone dialled, never one that a service claims. */
	readonly origin: string;
	readonly keyPair: KeyPair;
	/** A native Ed25519 implementation, where the runtime has one. */
	readonly signBytes?: typeof signBytes;
}

export type VerifiedRecord<Kind extends RecordKind = RecordKind> = {
	[EachKind in Kind]: {
		readonly kind: EachKind;
		readonly recordId: string;
		readonly authorKey: string;
		readonly payload: PayloadByKind[EachKind];
	};
}[Kind];

type SignaturePurpose = RecordKind | 'challenge';

function encodeSignedBytes(purpose: SignaturePurpose, origin: string, text: string): Uint8Array {
	return utf8ToBytes(`tare/community/v1/${purpose}\n${origin}\n${text}`);
}

function signText(purpose: SignaturePurpose, text: string, signer: Signer): string {
	const message = encodeSignedBytes(purpose, signer.origin, text);
	return bytesToHex((signer.signBytes ?? signBytes)(message, signer.keyPair.privateKey));
}

export function signChallenge(challenge: string, signer: Signer): SignedChallenge {
	const signature = signText('challenge', challenge, signer);
	return { publicKey: signer.keyPair.publicKey, challenge, signature };
}

export function verifyChallenge(signedChallenge: SignedChallenge, origin: string): boolean {
	const { publicKey, challenge, signature } = signedChallenge;
	const message = encodeSignedBytes('challenge', origin, challenge);
	return verifySignature(hexToBytes(signature), message, publicKey);
}

export function signRecord<Kind extends RecordKind>(
	kind: Kind,
	payload: PayloadByKind[Kind],
	signer: Signer,
): SignedRecord {
	const json = JSON.stringify(payload);
	const signature = signText(kind, json, signer);
	return { kind, authorKey: signer.keyPair.publicKey, payload: json, signature };
}

export function hasValidSignature(
	{ kind, authorKey, payload, signature }: SignedRecord,
	origin: string,
	verifyBytes = verifySignature,
): boolean {
	return verifyBytes(hexToBytes(signature), encodeSignedBytes(kind, origin, payload), authorKey);
}

/** Does not check the signature. Returns undefined if the payload violates its schema. */
export function parseRecord<Kind extends RecordKind>(
	record: Omit<SignedRecord, 'kind'> & { readonly kind: Kind },
): VerifiedRecord<Kind> | undefined {
	const { kind, authorKey } = record;
	const payload = parseJson(record.payload, PAYLOAD_SCHEMA_BY_KIND[kind]);
	if (!payload) return undefined;
	return { kind, recordId: deriveRecordId(kind, authorKey, payload.id), authorKey, payload };
}

/** Returns undefined unless `authorKey` signed a valid payload of this kind for `origin`. */
export function verifyRecord(record: SignedRecord, origin: string): VerifiedRecord | undefined {
	return hasValidSignature(record, origin) ? parseRecord(record) : undefined;
}
