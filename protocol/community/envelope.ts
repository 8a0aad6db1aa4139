import { z } from 'zod';

import { idSchema, publicKeySchema, timestampSchema } from '../primitives';
import { sequenceSchema } from './primitives';

/** Identifies an envelope. `id` is chosen by the sender and is unique per sender and kind. */
export const envelopeReferenceSchema = z.object({
	kind: z.enum(['message', 'answer']),
	senderKey: publicKeySchema,
	id: idSchema,
});

const envelopeHeaderSchema = envelopeReferenceSchema.extend({
	recipientKey: publicKeySchema,
	/** The record id of the answered data request. Answers only. */
	requestId: idSchema.optional(),
});

export const envelopeSchema = envelopeHeaderSchema
	.extend({
		/** The nonce, ciphertext and tag in base64. */
		ciphertext: z.string().regex(/^[A-Za-z0-9+/]+={0,2}$/),
	})
	.refine(
		({ kind, requestId }) => (kind === 'answer') === (requestId !== undefined),
		'requestId must be present exactly when kind is "answer"',
	);

export const storedEnvelopeSchema = envelopeSchema.safeExtend({
	sequence: sequenceSchema,
	receivedAt: timestampSchema,
});

/** Tells a sender that the recipient has stored an envelope. */
export const receiptSchema = envelopeReferenceSchema.extend({
	recipientKey: publicKeySchema,
	sequence: sequenceSchema,
	/** Absent if a service with API version 1 delivered it. */
	deliveredAt: timestampSchema.optional(),
});

/** Stands for a large envelope, which its recipient downloads separately. */
export const envelopeNoticeSchema = envelopeReferenceSchema.extend({ sequence: sequenceSchema });

/** Tells a sender that the service has erased an envelope without delivering it. */
export const envelopeFailureSchema = receiptSchema.omit({ deliveredAt: true }).extend({
	code: z.enum(['recipient-left', 'uncollected']),
});

export type EnvelopeReference = Readonly<z.infer<typeof envelopeReferenceSchema>>;
export type EnvelopeHeader = Readonly<z.infer<typeof envelopeHeaderSchema>>;
/** A message or a data answer, encrypted end to end. */
export type Envelope = Readonly<z.infer<typeof envelopeSchema>>;
export type StoredEnvelope = Readonly<z.infer<typeof storedEnvelopeSchema>>;
export type Receipt = Readonly<z.infer<typeof receiptSchema>>;
export type EnvelopeFailure = Readonly<z.infer<typeof envelopeFailureSchema>>;

export function createEnvelopeSchema(kind: Envelope['kind']): z.ZodType<Envelope> {
	return envelopeSchema.safeExtend({ kind: z.literal(kind) });
}
