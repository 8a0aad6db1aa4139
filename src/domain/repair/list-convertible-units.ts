import { sort } from 'd3-array';

import { resolveStoredUnit } from '@/domain/units/find-unit';
import { UNIT_CHOICE_GROUPS, type UnitChoice } from '@/domain/units/unit-choices';

import { areUnitsConvertible } from './unit-change';

/** Returns the other units that `fromUnit` converts to, nearest in magnitude first. */
export function listConvertibleUnits(fromUnit = ''): UnitChoice[] {
	const { factor } = resolveStoredUnit(fromUnit);
	const choices = UNIT_CHOICE_GROUPS.flatMap(({ units }) => units).filter(
		({ symbol }) => symbol !== fromUnit && areUnitsConvertible(fromUnit, symbol),
	);
	return sort(choices, ({ symbol }) =>
		Math.abs(Math.log(resolveStoredUnit(symbol).factor / factor)),
	);
}
