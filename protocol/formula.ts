import { z } from 'zod';

import { MAX_FORMULA_TOKEN_COUNT, MAX_NUMBER_MAGNITUDE } from './limits';
import { idSchema, nameSchema } from './primitives';

export const operatorSchema = z.enum(['add', 'subtract', 'multiply', 'divide']);

const formulaTokenSchema = z.discriminatedUnion('kind', [
	/** `change` is the field's difference from the previous entry of the same name. */
	z.object({ kind: z.enum(['field', 'change']), fieldId: idSchema }),
	z.object({ kind: z.literal('constant'), value: z.number().min(0).max(MAX_NUMBER_MAGNITUDE) }),
	z.object({ kind: z.literal('operator'), operator: operatorSchema }),
	z.object({ kind: z.enum(['open', 'close']) }),
]);

export const formulaSchema = z
	.object({
		id: idSchema,
		name: nameSchema,
		/** In infix order. */
		tokens: z.array(formulaTokenSchema).max(MAX_FORMULA_TOKEN_COUNT).readonly(),
		/** Replaces the unit that is derived from the operands, and converts nothing. */
		unit: nameSchema.optional(),
	})
	.readonly();

export type Operator = z.infer<typeof operatorSchema>;
export type FormulaToken = Readonly<z.infer<typeof formulaTokenSchema>>;
export type Formula = z.infer<typeof formulaSchema>;
