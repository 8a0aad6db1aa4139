import type { FieldDef, FieldValues } from '@tare/protocol/field';
import type { CalculatedField } from '@tare/protocol/topic-snapshot';

import { SECONDS_PER_HOUR } from './time';

interface CalculationResult {
	readonly type: 'number' | 'duration';
	readonly unit?: string;
	/** Converts the raw result to `unit`. */
	readonly scale?: number;
}

/** Dividing one of these by a duration gives a speed per hour; other rates are per second. */
const HOURLY_RATE_UNITS = ['km', 'mi'];

const OPERATIONS: Record<CalculatedField['operator'], (left: number, right: number) => number> = {
	add: (left, right) => left + right,
	subtract: (left, right) => left - right,
	multiply: (left, right) => left * right,
	divide: (left, right) => left / right,
};

/** Results keep nine decimals, so that 0.1 + 0.2 meets a threshold of 0.3 exactly. */
const ROUNDING_FACTOR = 1e9;

function getOperandUnit(field: FieldDef): string | undefined {
	return field.type === 'duration' ? 's' : field.unit;
}

function getOperandResult(field: FieldDef): CalculationResult {
	return field.type === 'duration' ? { type: 'duration' } : { type: 'number', unit: field.unit };
}

function getProductResult(left: FieldDef, right: FieldDef): CalculationResult {
	const leftUnit = getOperandUnit(left);
	const rightUnit = getOperandUnit(right);
	if (!rightUnit) return getOperandResult(left);
	if (!leftUnit) return getOperandResult(right);
	return { type: 'number', unit: `${leftUnit}·${rightUnit}` };
}

function getQuotientResult(left: FieldDef, right: FieldDef): CalculationResult {
	const leftUnit = getOperandUnit(left) ?? '';
	const rightUnit = getOperandUnit(right);
	if (!rightUnit) return getOperandResult(left);
	if (leftUnit === rightUnit) return { type: 'number' };
	if (left.type === 'duration') return { type: 'duration', unit: `/${rightUnit}` };
	if (right.type === 'duration' && HOURLY_RATE_UNITS.includes(leftUnit)) {
		return { type: 'number', unit: `${leftUnit}/h`, scale: SECONDS_PER_HOUR };
	}
	return { type: 'number', unit: `${leftUnit}/${rightUnit}` };
}

function findOperand(fields: readonly FieldDef[], fieldId: string): FieldDef | undefined {
	return fields.find(
		({ id, type }) => id === fieldId && (type === 'number' || type === 'duration'),
	);
}

/**
 * Returns the type and unit of a calculation, or undefined if an operand is not a numeric field or
 * a sum or difference mixes units.
 */
export function getCalculationResult(
	calculation: CalculatedField,
	fields: readonly FieldDef[],
): CalculationResult | undefined {
	const left = findOperand(fields, calculation.leftFieldId);
	const right = findOperand(fields, calculation.rightFieldId);
	if (!left || !right) return undefined;
	if (calculation.operator === 'multiply') return getProductResult(left, right);
	if (calculation.operator === 'divide') return getQuotientResult(left, right);
	return getOperandUnit(left) === getOperandUnit(right) ? getOperandResult(left) : undefined;
}

/** Returns undefined if an operand is missing or the divisor is zero. */
export function computeCalculatedValue(
	calculation: CalculatedField,
	values: FieldValues,
	scale: number,
): number | undefined {
	const left = values[calculation.leftFieldId];
	const right = values[calculation.rightFieldId];
	if (typeof left !== 'number' || typeof right !== 'number') return undefined;

	const result = OPERATIONS[calculation.operator](left, right) * scale;
	if (!Number.isFinite(result)) return undefined;
	return Number.isInteger(result)
		? result
		: Math.round(result * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
