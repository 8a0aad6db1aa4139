import {
	convertBetweenUnits,
	removeRoundingError,
	roundConversion,
} from '@/domain/units/convert-value';
import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef, FieldValues } from '@tare/protocol/field';

/** Equals the parser's count, so that a row that is imported again matches its converted entry. */
const MIN_DIGIT_COUNT = 4;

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

export function scaleNumber(value: number, factor: number): number {
	if (factor === 1) return value;
	return roundConversion(removeRoundingError(value * factor), value, MIN_DIGIT_COUNT);
}

function convertAndRound({ fromUnit, toUnit, factor }: UnitChange, value: number): number {
	if (factor !== undefined) return scaleNumber(value, factor);
	const exactValue = convertBetweenUnits(
		value,
		resolveStoredUnit(fromUnit),
		resolveStoredUnit(toUnit),
	);
	return roundConversion(exactValue, value, MIN_DIGIT_COUNT);
}

/** A reversal gives the shortest number that converts to `value`: 61.23 kg is 135 lb, not 134.99. */
export function convertNumber(change: UnitChange, value: number): number {
	if (change.method === 'relabel') return value;
	const convertedValue = convertAndRound(change, value);
	if (!change.isReversal) return convertedValue;

	const originalChange = invertUnitChange(change);
	for (let decimalCount = 0; decimalCount < String(convertedValue).length; decimalCount += 1) {
		// `|| 0` replaces negative zero.
		const candidate = Number(convertedValue.toFixed(decimalCount)) || 0;
		if (convertAndRound(originalChange, candidate) === value) return candidate;
	}
	return convertedValue;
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
