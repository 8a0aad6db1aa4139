import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { fieldValuesSchema } from '../field';
import { idSchema, publicKeySchema, textSchema, timestampSchema } from '../primitives';
import { topicSnapshotSchema } from '../topic-snapshot';
import { sequenceSchema, signatureSchema, tokenSchema } from './primitives';

// A payload's `id` is chosen by its author. `topicId` and `postId` are record ids.

const topicPayloadSchema = z.object({ id: idSchema, snapshot: topicSnapshotSchema });

const postPayloadSchema = z.object({
	/** The author's entry id. */
	id: idSchema,
	/** Only a higher revision replaces a post, or restores a withdrawn one. */
	revision: z.int32().positive(),
	topicId: idSchema,
	measuredAt: timestampSchema,
	/** Any subset of the community topic's fields, in its units. */
	values: fieldValuesSchema,
	note: textSchema.optional(),
	mediaId: tokenSchema.optional(),
});

const replyPayloadSchema = z.object({ id: idSchema, postId: idSchema, text: textSchema.min(1) });

const requestPayloadSchema = z
	.object({
		id: idSchema,
		topicId: idSchema,
		fieldId: idSchema,
		/** Inclusive `YYYY-MM-DD` dates. */
		from: z.iso.date(),
		to: z.iso.date(),
		note: textSchema.optional(),
	})
	.refine(({ from, to }) => from <= to, 'from must not be after to');

export interface PayloadByKind {
	readonly topic: Readonly<z.infer<typeof topicPayloadSchema>>;
	readonly post: Readonly<z.infer<typeof postPayloadSchema>>;
	readonly reply: Readonly<z.infer<typeof replyPayloadSchema>>;
	readonly request: Readonly<z.infer<typeof requestPayloadSchema>>;
}

export type RecordKind = keyof PayloadByKind;

export const PAYLOAD_SCHEMA_BY_KIND: { [Kind in RecordKind]: z.ZodType<PayloadByKind[Kind]> } = {
	topic: topicPayloadSchema,
	post: postPayloadSchema,
	reply: replyPayloadSchema,
	request: requestPayloadSchema,
};

const recordKindSchema = z.enum(['topic', 'post', 'reply', 'request']);

const signedRecordSchema = z.object({
	kind: recordKindSchema,
	authorKey: publicKeySchema,
	/** JSON text, which is stored and relayed unchanged. */
	payload: z.string(),
	signature: signatureSchema,
});

export const storedRecordSchema = signedRecordSchema.extend({
	sequence: sequenceSchema,
	/** When the service accepted the first revision. */
	receivedAt: timestampSchema,
});

/** A topic's removal also removes its posts and data requests, and a post's its replies. */
export const removalSchema = z.object({
	kind: recordKindSchema,
	recordId: idSchema,
	removedBy: z.enum(['author', 'organiser']),
	sequence: sequenceSchema,
});

export type SignedRecord = Readonly<z.infer<typeof signedRecordSchema>>;
export type StoredRecord = Readonly<z.infer<typeof storedRecordSchema>>;
export type Removal = Readonly<z.infer<typeof removalSchema>>;

export function createSignedRecordSchema(kind: RecordKind): z.ZodType<SignedRecord> {
	return signedRecordSchema.extend({ kind: z.literal(kind) });
}

/**
 * Returns the id under which the community knows a record, in UUID form. It depends on
 * `authorKey`, so no member can claim or overwrite another's id.
 */
export function deriveRecordId(kind: RecordKind, authorKey: string, payloadId: string): string {
	const digest = bytesToHex(sha256(utf8ToBytes(`${kind}\n${authorKey}\n${payloadId}`)));
	return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}
