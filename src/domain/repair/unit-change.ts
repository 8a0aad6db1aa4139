import {
	convertBetweenUnits,
	removeRoundingError,
	roundConversion,
} from '@/domain/units/convert-value';
import { createUnitKey, resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 12;

/** One change of the unit that some number fields share. An empty string means no unit. */
export interface UnitChange {
	readonly fieldIds: readonly string[];
	readonly fromUnit: string;
	readonly toUnit: string;
	/** Relabelling keeps every number. */
	readonly method: 'convert' | 'relabel';
	/** The user's multiplier, for units that the unit table cannot convert. */
	readonly factor?: number;
	/** The change undoes the previous one, so it restores the digits that rounding removed. */
	readonly isReversal?: boolean;
}

/** A `UnitChange` applied to one topic. It is enough to convert any row of that topic. */
export interface UnitConversion extends UnitChange {
	readonly topicId: string;
	/** The topic's fields before the change. */
	readonly previousFields: readonly FieldDef[];
	/** The multiplier of each formula's results. */
	readonly factorByFormulaId: Readonly<Record<string, number>>;
}

export function areUnitsConvertible(fromUnit: string, toUnit: string): boolean {
	return resolveStoredUnit(fromUnit).dimension === resolveStoredUnit(toUnit).dimension;
}

export function invertUnitChange(change: UnitChange): UnitChange {
	const { fromUnit, toUnit, factor } = change;
	return {
		...change,
		fromUnit: toUnit,
		toUnit: fromUnit,
		factor: factor && 1 / factor,
		isReversal: true,
	};
}

/** Returns the terms of `newValue = oldValue * factor + offset`. */
export function getLinearTerms(change: UnitChange): { factor: number; offset: number } {
	if (change.method === 'relabel') return { factor: 1, offset: 0 };
	if (change.factor !== undefined) return { factor: change.factor, offset: 0 };
	const fromUnit = resolveStoredUnit(change.fromUnit);
	const toUnit = resolveStoredUnit(change.toUnit);
	return {
		factor: fromUnit.factor / toUnit.factor,
		offset: convertBetweenUnits(0, fromUnit, toUnit),
	};
}

export function scaleNumber(
	value: number,
	factor: number,
	minDigitCount = MIN_DIGIT_COUNT,
): number {
	if (factor === 1) return value;
	return roundConversion(removeRoundingError(value * factor), value, minDigitCount);
}

function convertAndRound(
	{ fromUnit, toUnit, factor }: UnitChange,
	value: number,
	minDigitCount = MIN_DIGIT_COUNT,
): number {
	if (factor !== undefined) return scaleNumber(value, factor, minDigitCount);
	const exactValue = convertBetweenUnits(
		value,
		resolveStoredUnit(fromUnit),
		resolveStoredUnit(toUnit),
	);
	return roundConversion(exactValue, value, minDigitCount);
}

function countSignificantDigits(value: number): number {
	return value.toExponential().replace(/e.*|\D/g, '').length;
}

/** Returns the shortest number that `change` converts to `value`: 61.23 kg was 135 lb, not 134.99. */
function findSourceNumber(change: UnitChange, value: number): number | undefined {
	const estimate = convertAndRound(invertUnitChange(change), value);
	const digitCount = Math.max(MIN_DIGIT_COUNT, countSignificantDigits(value));
	for (let decimalCount = 0; decimalCount < String(estimate).length; decimalCount += 1) {
		// `|| 0` replaces negative zero.
		const candidate = Number(estimate.toFixed(decimalCount)) || 0;
		if (convertAndRound(change, candidate, digitCount) === value) return candidate;
	}
	return undefined;
}

/** Keeps the digits that a reversal needs: 4,623.1 lb is 2,097.003 kg, since 2,097 kg was 4,623 lb. */
function convertReversibly(change: UnitChange, value: number): number {
	for (let digitCount = MIN_DIGIT_COUNT; digitCount <= MAX_DIGIT_COUNT; digitCount += 1) {
		const convertedValue = convertAndRound(change, value, digitCount);
		if (findSourceNumber(change, convertedValue) === value) return convertedValue;
	}
	return convertAndRound(change, value);
}

export function convertNumber(change: UnitChange, value: number): number {
	if (change.method === 'relabel') return value;
	const sourceValue = change.isReversal
		? findSourceNumber(invertUnitChange(change), value)
		: undefined;
	return sourceValue ?? convertReversibly(change, value);
}

/** Returns the changes of a field since it was last converted from `unit`, or none if it never was. */
export function listChangesSinceUnit(
	changes: readonly UnitChange[],
	fieldId: string,
	unit: string,
): UnitChange[] {
	const getUnitKey = (text: string): string => createUnitKey(resolveStoredUnit(text).symbol);
	const fieldChanges = changes.filter(({ fieldIds }) => fieldIds.includes(fieldId));
	const index = fieldChanges.findLastIndex(
		({ fromUnit }) => getUnitKey(fromUnit) === getUnitKey(unit),
	);
	const isCurrentUnit = getUnitKey(fieldChanges.at(-1)?.toUnit ?? unit) === getUnitKey(unit);
	return !isCurrentUnit && fieldChanges[index]?.method === 'convert'
		? fieldChanges.slice(index)
		: [];
}

/** Converts a value, limit or threshold of the field or formula `columnId`, if that is affected. */
export function convertColumnValue(
	conversion: UnitConversion,
	columnId: string,
	value: number,
): number {
	return conversion.fieldIds.includes(columnId)
		? convertNumber(conversion, value)
		: scaleNumber(value, conversion.factorByFormulaId[columnId] ?? 1);
}

export function convertValues(change: UnitChange, values: FieldValues): FieldValues {
	const convertedValues = { ...values };
	for (const fieldId of change.fieldIds) {
		const value = values[fieldId];
		if (typeof value === 'number') convertedValues[fieldId] = convertNumber(change, value);
	}
	return convertedValues;
}
