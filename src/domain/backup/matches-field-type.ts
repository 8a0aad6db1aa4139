import type { FieldDef, FieldValues } from '@tare/protocol/field';
import { validateValue } from '@tare/protocol/validate-values';

/** Ignores limits and `required`, which can change after an entry is saved. */
export function matchesFieldType(field: FieldDef, values: FieldValues): boolean {
	return validateValue(field, values[field.id])?.code !== 'invalid-type';
}
