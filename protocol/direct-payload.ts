import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { capabilitiesSchema } from './capabilities';
import { parseJson } from './json';
import { MAX_PHOTO_BYTE_LENGTH } from './limits';
import { acceptanceShape, batchShape, invitationShape, stopShape } from './partner-records';
import { idSchema, textSchema, timestampSchema } from './primitives';
import { type SharedEntry, sharedEntrySchema } from './shared-entry';

/** Separates the record from the photo. `JSON.stringify` never emits it. */
const SEPARATOR_BYTE = 0;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Only a record for a community member has these properties. Version 1.0 ignores them. */
const recordSchema = z.object({
	capabilities: capabilitiesSchema.optional(),
	/** Asks for a `MemberResponse`, to learn the recipient's capabilities. */
	expectsResponse: z.boolean().optional(),
});

const directRecordSchema = z.discriminatedUnion('kind', [
	recordSchema.extend({
		kind: z.literal('text'),
		messageId: idSchema,
		sentAt: timestampSchema,
		text: textSchema.min(1),
	}),
	recordSchema.extend({
		kind: z.literal('attachment'),
		messageId: idSchema,
		sentAt: timestampSchema,
		entry: sharedEntrySchema,
	}),
	recordSchema.extend({ kind: z.literal('entry-update'), entry: sharedEntrySchema }),
	recordSchema.extend(invitationShape),
	recordSchema.extend(acceptanceShape),
	recordSchema.extend(batchShape),
	recordSchema.extend(stopShape),
]);

const memberResponseSchema = z.object({
	kind: z.literal('response'),
	capabilities: capabilitiesSchema,
	/** The envelope whose record the member could not decode. */
	refusedEnvelopeId: idSchema.optional(),
});

/** What a member's app sends back for a record. It is never answered, and 1.0 drops it. */
export type MemberResponse = Readonly<z.infer<typeof memberResponseSchema>>;

export type DirectRecord = z.infer<typeof directRecordSchema>;

/** A record of a shared topic. */
export type LinkRecord = Extract<DirectRecord, { kind: `topic-${string}` }>;

/** What one person sends another, inside a Nearby session or a community's encrypted message. */
export interface DirectPayload {
	readonly record: DirectRecord;
	/** The JPEG photo of `findPhotoEntry(record)`. */
	readonly photo?: Uint8Array;
}

export function isLinkRecord(record: DirectRecord): record is LinkRecord {
	return record.kind.startsWith('topic-');
}

/** Returns the entry to which a photo beside `record` belongs. */
export function findPhotoEntry(record: DirectRecord): SharedEntry | undefined {
	if (record.kind === 'topic-entries') return record.entries[0];
	return 'entry' in record ? record.entry : undefined;
}

export function isJpeg(bytes: Uint8Array): boolean {
	return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Encodes the record as UTF-8 JSON, followed by a zero byte and the photo, if any. */
export function encodeDirectPayload({
	record,
	photo = new Uint8Array(),
}: DirectPayload): Uint8Array {
	return concatBytes(utf8ToBytes(JSON.stringify(record)), Uint8Array.of(SEPARATOR_BYTE), photo);
}

/** Returns undefined unless `bytes` hold a valid record and, at most, a JPEG within the limit. */
export function decodeDirectPayload(bytes: Uint8Array): DirectPayload | undefined {
	const separatorIndex = bytes.indexOf(SEPARATOR_BYTE);
	if (separatorIndex === -1) return undefined;

	const record = parseJson(bytes.subarray(0, separatorIndex), directRecordSchema);
	if (!record) return undefined;

	const photo = bytes.subarray(separatorIndex + 1);
	if (photo.length === 0) return { record };
	return photo.length <= MAX_PHOTO_BYTE_LENGTH && isJpeg(photo) ? { record, photo } : undefined;
}

export function encodeMemberResponse(response: MemberResponse): Uint8Array {
	return utf8ToBytes(JSON.stringify(response));
}

export function decodeMemberResponse(bytes: Uint8Array): MemberResponse | undefined {
	return parseJson(bytes, memberResponseSchema);
}
