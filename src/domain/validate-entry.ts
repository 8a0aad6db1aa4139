import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { type FieldError, validateValues } from '@tare/protocol/validate-values';

/**
 * Validates the values of a new or edited entry. A value equal to the one in `savedValues` passes,
 * because a field's limits can change after an entry is saved.
 */
export function validateEntryValues(
	fields: readonly FieldDef[],
	values: FieldValues,
	savedValues?: FieldValues,
): FieldError[] {
	const errors = validateValues(fields, values);
	if (!savedValues) return errors;
	return errors.filter(({ fieldId }) => values[fieldId] !== savedValues[fieldId]);
}
