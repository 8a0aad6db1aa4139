import { z } from 'zod';

import {
	envelopeFailureSchema,
	envelopeNoticeSchema,
	receiptSchema,
	storedEnvelopeSchema,
} from './envelope';
import { memberSchema } from './member';
import { removalSchema, storedRecordSchema } from './records';

export const changeSchema = z.discriminatedUnion('type', [
	z.object({ type: z.literal('member'), data: memberSchema }),
	z.object({ type: z.literal('record'), data: storedRecordSchema }),
	z.object({ type: z.literal('removal'), data: removalSchema }),
	z.object({ type: z.literal('envelope'), data: storedEnvelopeSchema }),
	z.object({ type: z.literal('receipt'), data: receiptSchema }),
	// Only for a client with API version 2.
	z.object({ type: z.literal('envelope-notice'), data: envelopeNoticeSchema }),
	z.object({ type: z.literal('envelope-failure'), data: envelopeFailureSchema }),
]);

/** The current state of one item. Catch-up pages and live events both carry this shape. */
export type Change = Readonly<z.infer<typeof changeSchema>>;
