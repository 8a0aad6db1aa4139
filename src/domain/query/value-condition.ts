import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { getShownValue } from '@/domain/format/precision';
import type { Threshold } from '@/domain/helper';
import { meetsThreshold } from '@/domain/helpers/alert';
import type { FieldType, FieldValue } from '@tare/protocol/field';

import { normalizeSearchText } from './search-text';

export type Operator = Threshold['operator'] | '=' | 'contains' | 'present' | 'missing';

export interface ValueCondition {
	readonly operator: Operator;
	/** Present if `requiresOperand(operator)`. */
	readonly operand?: FieldValue;
}

type ValuePredicate = (value: FieldValue | undefined) => boolean;

/** The first operator of each type is its default. */
export const OPERATORS_BY_TYPE: Readonly<Record<FieldType, readonly [Operator, ...Operator[]]>> = {
	number: ['≥', '≤', '>', '<', '=', 'present', 'missing'],
	duration: ['≥', '≤', '>', '<', '=', 'present', 'missing'],
	text: ['contains', '=', 'present', 'missing'],
	bool: ['=', 'present', 'missing'],
	date: ['=', '<', '>', 'present', 'missing'],
};

export function requiresOperand(operator: Operator): boolean {
	return operator !== 'present' && operator !== 'missing';
}

function createEqualityPredicate(column: Column, operand?: FieldValue): ValuePredicate {
	if (getTypeTraits(column.type).isText) {
		const text = normalizeSearchText(String(operand));
		return (value) => typeof value === 'string' && normalizeSearchText(value) === text;
	}
	if (!column.calculation) return (value) => value === operand;
	// The user sees a calculated value rounded, and types what they see.
	return (value) =>
		typeof value === 'number' &&
		(value === operand || getShownValue(column, value) === operand);
}

/** Maps a `YYYY-MM-DD` date to a number with the same order. */
function getOrdinal(value?: FieldValue): number {
	return Number(typeof value === 'string' ? value.replace(/-/g, '') : value);
}

/** A missing value satisfies only the `missing` operator. */
export function createValuePredicate(
	column: Column,
	{ operator, operand }: ValueCondition,
): ValuePredicate {
	switch (operator) {
		case 'present':
			return (value) => value !== undefined;
		case 'missing':
			return (value) => value === undefined;
		case '=':
			return createEqualityPredicate(column, operand);
		case 'contains': {
			const text = normalizeSearchText(String(operand));
			return (value) =>
				typeof value === 'string' && normalizeSearchText(value).includes(text);
		}
		default: {
			const threshold = { operator, value: getOrdinal(operand) };
			return (value) =>
				value !== undefined && meetsThreshold(column, getOrdinal(value), threshold);
		}
	}
}
