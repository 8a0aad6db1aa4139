import type { FieldDef } from '@tare/protocol/field';
import {
	MAX_ALIAS_COUNT,
	MAX_CHOICE_COUNT,
	MAX_FIELD_COUNT,
	MAX_NAME_LENGTH,
} from '@tare/protocol/limits';
import { validateValues } from '@tare/protocol/validate-values';

import { listScaleValues } from './fields/field-behavior';
import { type FormulaError, validateFormula } from './formulas/formula-column';
import type { TopicInput } from './topic';

export type NameError = 'name-missing' | 'name-too-long';

export type FieldDefError =
	| NameError
	| 'name-duplicated'
	| 'unit-too-long'
	| 'alias-too-long'
	| 'too-many-aliases'
	| 'choice-too-long'
	| 'too-many-choices'
	| 'min-above-max'
	| 'invalid-scale';

export type TopicError =
	| {
			readonly code:
				NameError | 'too-many-fields' | 'too-many-entry-names' | 'invalid-one-tap-entry';
			readonly fieldId?: undefined;
	  }
	| { readonly code: FieldDefError | FormulaError; readonly fieldId: string };

interface NamedField {
	readonly id: string;
	readonly name: string;
}

/** Validates a display name, a topic name or a field name. */
export function validateName(name: string): NameError | undefined {
	if (name.trim() === '') return 'name-missing';
	return name.length > MAX_NAME_LENGTH ? 'name-too-long' : undefined;
}

/** `namedFields` lists the topic's fields and formulas; it may include `field`. */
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
	const { unit = '', aliases, choices = [], min = -Infinity, max = Infinity } = field;
	const nameError = validateFieldName(field, namedFields);
	if (nameError) return nameError;
	if (unit.length > MAX_NAME_LENGTH) return 'unit-too-long';
	if (aliases.length > MAX_ALIAS_COUNT) return 'too-many-aliases';
	if (aliases.some((alias) => alias.length > MAX_NAME_LENGTH)) return 'alias-too-long';
	if (choices.length > MAX_CHOICE_COUNT) return 'too-many-choices';
	if (choices.some((choice) => choice.length > MAX_NAME_LENGTH)) return 'choice-too-long';
	if (min > max) return 'min-above-max';
	return field.isScale && listScaleValues(field).length === 0 ? 'invalid-scale' : undefined;
}

export function validateTopic(topic: TopicInput): TopicError[] {
	const { fields, formulas, oneTapValues } = topic;
	const namedFields = [...fields, ...formulas];
	const errors: TopicError[] = [];

	const nameError = validateName(topic.name);
	if (nameError) errors.push({ code: nameError });
	if (namedFields.length > MAX_FIELD_COUNT) errors.push({ code: 'too-many-fields' });
	if (fields.filter(({ isEntryName }) => isEntryName).length > 1) {
		errors.push({ code: 'too-many-entry-names' });
	}

	for (const field of fields) {
		const code = validateFieldDef(field, namedFields);
		if (code) errors.push({ code, fieldId: field.id });
	}
	for (const formula of formulas) {
		const isUnitTooLong = (formula.unit ?? '').length > MAX_NAME_LENGTH;
		const codes = [
			validateFieldName(formula, namedFields),
			validateFormula(formula, fields),
			isUnitTooLong ? 'unit-too-long' : undefined,
		] as const;
		for (const code of codes) if (code) errors.push({ code, fieldId: formula.id });
	}
	if (oneTapValues && validateValues(fields, oneTapValues).length > 0) {
		errors.push({ code: 'invalid-one-tap-entry' });
	}
	return errors;
}
