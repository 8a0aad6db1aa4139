import { z } from 'zod';

import { fieldDefSchema } from './field';
import { MAX_FIELD_COUNT } from './limits';
import { idSchema, nameSchema } from './primitives';
import { TOPIC_COLORS, TOPIC_ICONS } from './topic-appearance';

const calculatedFieldSchema = z
	.object({
		id: idSchema,
		name: nameSchema,
		leftFieldId: idSchema,
		operator: z.enum(['add', 'subtract', 'multiply', 'divide']),
		rightFieldId: idSchema,
	})
	.readonly();

export const topicSnapshotSchema = z.object({
	name: nameSchema,
	// A newer release may send an icon or a colour that this one lacks.
	icon: z.enum(TOPIC_ICONS).catch('ruler'),
	color: z.enum(TOPIC_COLORS).catch('slate'),
	fields: z
		.array(fieldDefSchema)
		.max(MAX_FIELD_COUNT)
		.refine(
			(fields) => new Set(fields.map(({ id }) => id)).size === fields.length,
			'field ids must be unique',
		)
		.readonly(),
	calculatedFields: z.array(calculatedFieldSchema).max(MAX_FIELD_COUNT).readonly(),
	/** The field, or pair of fields, on the topic's card and default chart. */
	headlineFieldIds: z.array(idSchema).max(2).readonly(),
});

export type CalculatedField = z.infer<typeof calculatedFieldSchema>;

/** The part of a topic that is needed to display its entries. */
export type TopicSnapshot = Readonly<z.infer<typeof topicSnapshotSchema>>;
