import { findUnit, resolveStoredUnit } from './find-unit';
import type { Unit } from './unit-table';

const SIGNIFICANT_DIGIT_COUNT = 13;

/** Removes binary floating-point error from a computed value: 0.30000000000000004 becomes 0.3. */
export function removeRoundingError(value: number): number {
	return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/**
 * Keeps one digit more than `sourceValue` has, so that converting back reproduces it, and at least
 * `minDigitCount`: with 4 digits, 6 lb is 2.722 kg.
 */
export function roundConversion(value: number, sourceValue: number, minDigitCount: number): number {
	if (value === sourceValue || Number.isInteger(value)) return value;
	const digitCount = Math.max(
		minDigitCount,
		String(sourceValue).replace(/\D/g, '').length + 1,
		value.toFixed().length + 1,
	);
	return Number(value.toPrecision(digitCount));
}

/** Converts between two units of one dimension. */
export function convertBetweenUnits(value: number, fromUnit: Unit, toUnit: Unit): number {
	if (fromUnit.factor === toUnit.factor) return value;
	const scaledValue = ((value + fromUnit.offset) * fromUnit.factor) / toUnit.factor;
	if (fromUnit.offset === toUnit.offset) return removeRoundingError(scaledValue);
	// An offset cancels leading digits, so the error is absolute instead of relative.
	return removeRoundingError(Number((scaledValue - toUnit.offset).toFixed(10)));
}

/**
 * Converts `value` to a field's stored unit `toUnit`, or returns undefined if the dimensions
 * differ. `locale` only decides a regional spelling of `fromUnit`, such as "gal".
 */
export function convertValue(
	value: number,
	fromUnit: string,
	toUnit: string,
	locale: string,
): number | undefined {
	const targetUnit = resolveStoredUnit(toUnit);
	const sourceUnit = findUnit(fromUnit, locale, [targetUnit]) ?? resolveStoredUnit(fromUnit);
	if (sourceUnit.dimension !== targetUnit.dimension) return undefined;
	return convertBetweenUnits(value, sourceUnit, targetUnit);
}
