import { z } from 'zod';

import { fieldValuesSchema } from './field';
import { MAX_FIELD_COUNT } from './limits';
import { idSchema, textSchema, timestampSchema } from './primitives';
import { topicSnapshotSchema } from './topic-snapshot';
import { validateValues } from './validate-values';

export const sharedEntrySchema = z
	.object({
		id: idSchema,
		/** Orders the updates of one entry. */
		revision: z.int32().positive(),
		measuredAt: timestampSchema,
		/** Lists only the granted fields. */
		topic: topicSnapshotSchema,
		values: fieldValuesSchema,
		note: textSchema.optional(),
		/** In a shared topic, the meter fields whose reading is the first of a new meter. */
		replacedMeterIds: z.array(idSchema).max(MAX_FIELD_COUNT).readonly().optional(),
	})
	.refine(
		({ topic, values }) => validateValues(topic.fields, values).length === 0,
		'values must satisfy topic.fields',
	);

/** The part of an entry that its author granted to one destination. The photo is sent separately. */
export type SharedEntry = Readonly<z.infer<typeof sharedEntrySchema>>;
