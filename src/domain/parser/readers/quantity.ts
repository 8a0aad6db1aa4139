import { resolveStoredUnit } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';

import type { DecimalSeparator } from './numeral';
import type { UnitLookup } from './read-unit';

/** One interpretation of a quantity. A bare number has no unit. */
export interface Reading {
	readonly value: number;
	readonly unit: Unit | undefined;
}

export interface Quantity {
	/** "18", "18 g", "7 lb 4 oz" or "7:40". */
	readonly notation: 'bare' | 'unit' | 'compound' | 'colon';
	/** The likeliest first: "45m" is 45 metres or 45 minutes. */
	readonly readings: readonly Reading[];
	/** The largest unit of a compound, whose readings are in its smallest. */
	readonly leadingUnit?: Unit;
}

export interface QuantityOptions {
	readonly decimalSeparator: DecimalSeparator;
	readonly findUnits: UnitLookup;
}

export const SECOND = resolveStoredUnit('s');
export const MINUTE = resolveStoredUnit('min');
export const HOUR = resolveStoredUnit('h');

export function createBareQuantity(values: readonly number[]): Quantity {
	return { notation: 'bare', readings: values.map((value) => ({ value, unit: undefined })) };
}

/** Returns a quantity with one reading per combination of `units` and `values`. */
export function createUnitQuantity(values: readonly number[], units: readonly Unit[]): Quantity {
	const readings: Reading[] = [];
	for (const unit of units) {
		for (const value of values) readings.push({ value, unit });
	}
	return { notation: 'unit', readings };
}
