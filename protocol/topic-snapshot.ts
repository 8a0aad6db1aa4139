import { z } from 'zod';

import { fieldDefSchema, fieldValuesSchema } from './field';
import { formulaSchema, operatorSchema } from './formula';
import { MAX_CARD_VALUE_COUNT, MAX_FIELD_COUNT } from './limits';
import { idSchema, nameSchema } from './primitives';
import { TOPIC_COLORS, TOPIC_ICONS } from './topic-appearance';

/** The only kind of formula that is transmitted. */
const calculatedFieldSchema = z
	.object({
		id: idSchema,
		name: nameSchema,
		leftFieldId: idSchema,
		operator: operatorSchema,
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

export const topicDefinitionSchema = topicSnapshotSchema.omit({ calculatedFields: true }).extend({
	formulas: z.array(formulaSchema).max(MAX_FIELD_COUNT).readonly(),
	/** The fields and formulas on an entry's card. Without any, the app chooses. */
	cardFieldIds: z.array(idSchema).max(MAX_CARD_VALUE_COUNT).readonly().optional(),
	/** The values of the entry that one tap saves. Absent if the topic has no one-tap entry. */
	oneTapValues: fieldValuesSchema.optional(),
});

export type CalculatedField = z.infer<typeof calculatedFieldSchema>;

/** The part of a topic that is sent with a shared entry or to a community. */
export type SharedTopic = Readonly<z.infer<typeof topicSnapshotSchema>>;

/** One of the user's own topics or a template, with the settings that stay on the phone. */
export type TopicDefinition = Readonly<z.infer<typeof topicDefinitionSchema>>;

/** The part of a topic that is needed to display its entries. */
export type TopicSnapshot = SharedTopic | TopicDefinition;
