import { z } from 'zod';

import { textSchema } from '../primitives';

export type RefusalCode =
	| 'invalid-input'
	| 'invalid-signature'
	| 'invalid-values'
	| 'invalid-challenge'
	| 'invalid-session'
	| 'not-a-member'
	| 'member-removed'
	| 'not-the-author'
	| 'invitation-not-found'
	| 'invitation-expired'
	| 'invitation-revoked'
	| 'invitation-exhausted'
	| 'route-not-found'
	| 'topic-not-found'
	| 'post-not-found'
	| 'request-not-found'
	| 'record-not-found'
	| 'recipient-not-found'
	| 'media-not-found'
	| 'request-expired'
	| 'record-withdrawn'
	| 'record-removed'
	| 'unknown-cursor'
	| 'topic-name-taken'
	| 'record-too-large'
	| 'media-too-large'
	| 'media-quota-exceeded'
	| 'storage-quota-exceeded'
	| 'topic-limit-exceeded'
	| 'unsupported-media'
	| 'rate-limited'
	| 'unavailable';

/** The body of every HTTP error, a failed acknowledgement, and the `data` of a `connect_error`. */
export const refusalSchema = z.object({
	/** A 4xx is final; a 5xx may be retried. */
	status: z.int().min(400).max(599),
	/** A `RefusalCode`, or a code that a newer service added. */
	code: z.string().max(64),
	/** Fit to show to the user. */
	reason: textSchema,
	retryAfterSeconds: z.int().positive().optional(),
});

export type Refusal = Readonly<z.infer<typeof refusalSchema>>;
