import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/time';

import { parseMoneyUnit } from './money-format';

// A resolution is the step between two neighbouring values: 0.01 for 25.03, and 60 for a duration
// in whole minutes.

const RESOLUTIONS = [SECONDS_PER_MINUTE, 1, 0.1, 0.01, 0.001, 0.0001, 0.00001, 0.000001];

/** A quotient that ends within three decimals is shown whole; a longer one is rounded. */
const MIN_CALCULATED_RESOLUTION = 0.001;

/** The floating-point error that a short calculation leaves, relative to its result. */
export const RELATIVE_TOLERANCE = 1e-13;

export function roundToResolution(value: number, resolution: number): number {
	const magnitude = Math.abs(value);
	if (resolution >= 1) return Math.sign(value) * Math.round(magnitude / resolution) * resolution;
	// Dividing by an integer gives the double nearest to the decimal, which multiplying does not.
	const scale = Math.round(1 / resolution);
	return (Math.sign(value) * Math.round(magnitude * scale)) / scale;
}

/** Returns the coarsest resolution that holds `value`, or undefined if it has over six decimals. */
export function findResolution(value: number): number | undefined {
	const tolerance = Math.abs(value) * RELATIVE_TOLERANCE;
	return RESOLUTIONS.find(
		(resolution) => Math.abs(roundToResolution(value, resolution) - value) <= tolerance,
	);
}

/** Returns the resolution that leaves `value` with `digitCount` significant digits. */
export function getSignificantResolution(value: number, digitCount: number): number {
	return value === 0 ? 1 : 10 ** (Math.floor(Math.log10(Math.abs(value))) + 1 - digitCount);
}

function getReadableResolution(column: Column, value: number): number {
	const magnitude = Math.abs(value);
	const { isInSeconds } = getTypeTraits(column.type);
	if (isInSeconds && magnitude >= SECONDS_PER_HOUR) return SECONDS_PER_MINUTE;
	if (isInSeconds && magnitude >= SECONDS_PER_MINUTE) return 1;

	const money = parseMoneyUnit(column.unit);
	if (money && (!money.rateUnit || magnitude >= 1)) return 10 ** -money.decimalCount;
	if (magnitude >= 1000) return 1;
	if (magnitude >= 10) return 0.1;
	// Specific gravity, such as 1.025, varies only in its third decimal.
	return magnitude >= 1 && magnitude < 1.2 ? 0.001 : getSignificantResolution(value, 3);
}

/**
 * Rounds a value derived from those of `column` to the digits worth reading, but never more
 * coarsely than `dataResolution`, the resolution of the values that it came from.
 */
export function roundDerivedValue(column: Column, value: number, dataResolution: number): number {
	return roundToResolution(value, Math.min(getReadableResolution(column, value), dataResolution));
}

/** Infers the resolution of a result whose operands are unknown from its own digits. */
export function inferResolution(column: Column, value: number): number {
	const isPace = getTypeTraits(column.type).isInSeconds && column.unit !== undefined;
	const resolution = findResolution(value) ?? 0;
	return isPace || resolution < MIN_CALCULATED_RESOLUTION ? 1 : resolution;
}

/** Returns the number that screens show for an entry's `value`. Conditions compare this one. */
export function getShownValue(column: Column, value: number): number {
	if (!column.calculation) return value;
	// Only a division gives more digits than its operands have.
	const exactResolution = column.calculation.hasDivision ? undefined : findResolution(value);
	return roundDerivedValue(column, value, exactResolution ?? inferResolution(column, value));
}
