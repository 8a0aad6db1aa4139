import { z } from 'zod';

import { MAX_ALIAS_COUNT } from './limits';
import { idSchema, nameSchema, textSchema } from './primitives';

export const fieldDefSchema = z
	.object({
		id: idSchema,
		name: nameSchema,
		type: z.enum(['number', 'text', 'duration', 'bool', 'date']),
		/** Number fields only. */
		unit: nameSchema.optional(),
		required: z.boolean(),
		/** In the field's unit; in seconds for a duration. */
		min: z.number().optional(),
		max: z.number().optional(),
		aliases: z.array(nameSchema).max(MAX_ALIAS_COUNT).readonly(),
		/** A new entry starts with the field's last value. */
		shouldPrefill: z.boolean().optional(),
		/** A hidden field keeps its values, but is neither shown nor required. */
		isHidden: z.boolean().optional(),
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
