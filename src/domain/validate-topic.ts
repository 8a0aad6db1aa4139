import type { FieldDef } from '@tare/protocol/field';
import { MAX_ALIAS_COUNT, MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

import { getCalculationResult } from './calculation';
import { getVisibleFields } from './columns';
import type { TopicInput } from './topic';

export type NameError = 'name-missing' | 'name-too-long';

export type FieldDefError =
	| NameError
	| 'name-duplicated'
	| 'unit-too-long'
	| 'alias-too-long'
	| 'too-many-aliases'
	| 'min-above-max';

export type TopicError =
	| {
			readonly code: NameError | 'no-visible-field' | 'too-many-fields';
			readonly fieldId?: undefined;
	  }
	| { readonly code: FieldDefError | 'invalid-calculation'; readonly fieldId: string };

interface NamedField {
	readonly id: string;
	readonly name: string;
}

/** Validates a display name, a topic name or a field name. */
export function validateName(name: string): NameError | undefined {
	if (name.trim() === '') return 'name-missing';
	return name.length > MAX_NAME_LENGTH ? 'name-too-long' : undefined;
}

/** `namedFields` lists the topic's stored and calculated fields; it may include `field`. */
export function validateFieldName(
	field: NamedField,
	namedFields: readonly NamedField[],
): NameError | 'name-duplicated' | undefined {
	const normalizedName = field.name.trim().toLowerCase();
	const isDuplicated = namedFields.some(
		({ id, name }) => id !== field.id && name.trim().toLowerCase() === normalizedName,
	);
	return validateName(field.name) ?? (isDuplicated ? 'name-duplicated' : undefined);
}

function validateFieldDef(
	field: FieldDef,
	namedFields: readonly NamedField[],
): FieldDefError | undefined {
	const { unit = '', aliases, min = -Infinity, max = Infinity } = field;
	const nameError = validateFieldName(field, namedFields);
	if (nameError) return nameError;
	if (unit.length > MAX_NAME_LENGTH) return 'unit-too-long';
	if (aliases.length > MAX_ALIAS_COUNT) return 'too-many-aliases';
	if (aliases.some((alias) => alias.length > MAX_NAME_LENGTH)) return 'alias-too-long';
	return min > max ? 'min-above-max' : undefined;
}

export function validateTopic(topic: TopicInput): TopicError[] {
	const { fields, calculatedFields } = topic;
	const namedFields = [...fields, ...calculatedFields];
	const errors: TopicError[] = [];

	const nameError = validateName(topic.name);
	if (nameError) errors.push({ code: nameError });
	if (getVisibleFields(topic).length === 0) errors.push({ code: 'no-visible-field' });
	if (namedFields.length > MAX_FIELD_COUNT) errors.push({ code: 'too-many-fields' });

	for (const field of fields) {
		const code = validateFieldDef(field, namedFields);
		if (code) errors.push({ code, fieldId: field.id });
	}
	for (const calculation of calculatedFields) {
		const code = getCalculationResult(calculation, fields)
			? validateFieldName(calculation, namedFields)
			: 'invalid-calculation';
		if (code) errors.push({ code, fieldId: calculation.id });
	}
	return errors;
}
