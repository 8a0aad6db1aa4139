import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
import { sharedEntrySchema } from './shared-entry';
import { topicSnapshotSchema } from './topic-snapshot';

/** Applies to the entries of one record, and to its withdrawals. */
export const MAX_BATCH_LENGTH = 50;

/** Which way entries go, as the sender of the record sees it. */
const directionSchema = z.enum(['both', 'send', 'receive']);

/** The inviter's side of a shared topic. */
const linkOfferSchema = z
	.object({
		/** The id of the sender's link. */
		linkId: idSchema,
		direction: directionSchema,
		topic: topicSnapshotSchema,
		includesNote: z.boolean(),
		includesPhoto: z.boolean(),
	})
	.readonly();

/** Applies to every version of the entry up to `revision`. */
const withdrawalSchema = z.object({ id: idSchema, revision: z.int32().positive() }).readonly();

export const invitationShape = {
	kind: z.literal('topic-invitation'),
	sentAt: timestampSchema,
	offer: linkOfferSchema,
};

export const acceptanceShape = {
	kind: z.literal('topic-acceptance'),
	sentAt: timestampSchema,
	/** The id of the recipient's link. */
	linkId: idSchema,
	senderLinkId: idSchema,
	direction: directionSchema,
	/** The fields that the sender's entries will have. */
	fields: topicSnapshotSchema.shape.fields,
	recipientFieldIdByFieldId: z.record(idSchema, idSchema).readonly(),
};

export const batchShape = {
	kind: z.literal('topic-entries'),
	sentAt: timestampSchema,
	/** The id of the recipient's link. */
	linkId: idSchema,
	entries: z.array(sharedEntrySchema).max(MAX_BATCH_LENGTH).readonly(),
	withdrawals: z.array(withdrawalSchema).max(MAX_BATCH_LENGTH).readonly(),
};

export const stopShape = {
	kind: z.literal('topic-stop'),
	/** The id of either person's link. */
	linkId: idSchema,
};

export type LinkOffer = z.infer<typeof linkOfferSchema>;
export type LinkDirection = LinkOffer['direction'];
export type Withdrawal = z.infer<typeof withdrawalSchema>;
