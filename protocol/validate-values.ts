import { z } from 'zod';

import type { FieldDef, FieldType, FieldValue, FieldValues } from './field';
import { MAX_NUMBER_MAGNITUDE, MAX_TEXT_LENGTH } from './limits';

export type ValueError =
	| { readonly code: 'required' }
	| { readonly code: 'unknown-field' }
	| { readonly code: 'invalid-type'; readonly expectedType: FieldType }
	| { readonly code: 'below-min'; readonly min: number }
	| { readonly code: 'above-max'; readonly max: number }
	| { readonly code: 'text-too-long'; readonly maxLength: number };

export type FieldError = ValueError & { readonly fieldId: string };

const isoDateSchema = z.iso.date();

function hasFieldType(value: FieldValue, type: FieldType): boolean {
	switch (type) {
		case 'number':
			return Number.isFinite(value);
		case 'duration':
			return typeof value === 'number' && Number.isFinite(value) && value >= 0;
		case 'text':
			return typeof value === 'string';
		case 'bool':
			return typeof value === 'boolean';
		case 'date':
			return isoDateSchema.safeParse(value).success;
	}
}

/** Returns the first rule of `field` that `value` violates, or undefined if it is valid. */
export function validateValue(
	field: FieldDef,
	value: FieldValue | undefined,
): ValueError | undefined {
	if (value === undefined) {
		return field.required && !field.isHidden ? { code: 'required' } : undefined;
	}
	if (!hasFieldType(value, field.type)) return { code: 'invalid-type', expectedType: field.type };
	if (typeof value === 'string' && value.length > MAX_TEXT_LENGTH) {
		return { code: 'text-too-long', maxLength: MAX_TEXT_LENGTH };
	}
	if (typeof value !== 'number') return undefined;

	const { min = -MAX_NUMBER_MAGNITUDE, max = MAX_NUMBER_MAGNITUDE } = field;
	if (value < min) return { code: 'below-min', min };
	if (value > max) return { code: 'above-max', max };
	return undefined;
}

/** Returns one error per invalid field, followed by one per value that belongs to no field. */
export function validateValues(fields: readonly FieldDef[], values: FieldValues): FieldError[] {
	const errors: FieldError[] = [];
	for (const field of fields) {
		const error = validateValue(field, values[field.id]);
		if (error) errors.push({ ...error, fieldId: field.id });
	}
	for (const fieldId of Object.keys(values)) {
		if (!fields.some(({ id }) => id === fieldId))
			errors.push({ code: 'unknown-field', fieldId });
	}
	return errors;
}
