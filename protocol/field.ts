import { z } from 'zod';

import { MAX_ALIAS_COUNT, MAX_CHOICE_COUNT, MAX_NUMBER_MAGNITUDE } from './limits';
import { idSchema, nameSchema, textSchema } from './primitives';

/** A limit can only narrow the default range of a field. */
const limitSchema = z.number().min(-MAX_NUMBER_MAGNITUDE).max(MAX_NUMBER_MAGNITUDE);

export const fieldDefSchema = z
	.object({
		id: idSchema,
		name: nameSchema,
		type: z.enum(['number', 'text', 'duration', 'bool', 'date']),
		/** Number fields only. */
		unit: nameSchema.optional(),
		required: z.boolean(),
		/** In the field's unit; in seconds for a duration. */
		min: limitSchema.optional(),
		max: limitSchema.optional(),
		aliases: z.array(nameSchema).max(MAX_ALIAS_COUNT).readonly(),
		/** A new entry starts with the field's last value. */
		shouldPrefill: z.boolean().optional(),
		/** A hidden field keeps its values, but is neither shown nor required. */
		isHidden: z.boolean().optional(),
		/**
		 * How a number or duration is summarised: a level (the default) is averaged, an amount is
		 * added up, and a meter, which must be a number, counts the change between its readings.
		 */
		meaning: z.enum(['level', 'amount', 'meter']).optional(),
		/** The number is picked with one tap from the integers between `min` and `max`. */
		isScale: z.boolean().optional(),
		/** The values that a text field offers. Other text remains valid. */
		choices: z.array(nameSchema).max(MAX_CHOICE_COUNT).readonly().optional(),
		/** The text holds any number of choices, joined by ", ". */
		allowsMultipleChoices: z.boolean().optional(),
		/** The text names the entry. At most one field of a topic does. */
		isEntryName: z.boolean().optional(),
	})
	.readonly();

export const fieldValueSchema = z.union([z.number(), textSchema, z.boolean()]);
export const fieldValuesSchema = z.record(idSchema, fieldValueSchema).readonly();

export type FieldDef = z.infer<typeof fieldDefSchema>;
export type FieldType = FieldDef['type'];

/** A number in the field's unit, a duration in seconds, a `YYYY-MM-DD` date, text or a boolean. */
export type FieldValue = z.infer<typeof fieldValueSchema>;

/** Values by field id. A field without a value has no key. */
export type FieldValues = z.infer<typeof fieldValuesSchema>;
