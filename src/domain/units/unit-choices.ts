import { PHYSICAL_UNIT_ROWS } from './unit-table';

export type Dimension = keyof typeof PHYSICAL_UNIT_ROWS;

export interface UnitChoice {
	readonly symbol: string;
	readonly name: string;
}

export interface UnitChoiceGroup {
	readonly dimension: Dimension;
	readonly units: readonly UnitChoice[];
}

/** The convertible units that a number field can store. */
export const UNIT_CHOICE_GROUPS: readonly UnitChoiceGroup[] = Object.entries(
	PHYSICAL_UNIT_ROWS,
).map(([dimension, rows]) => ({
	dimension: dimension as Dimension,
	units: rows.map(([symbol, name]) => ({ symbol, name })),
}));
