import { type Column, getColumnValue } from '@/domain/columns';
import { getShownValue } from '@/domain/format/precision';
import type { TargetRange } from '@/domain/helper';
import { isAdditive } from '@/domain/series/series';
import type { Summary } from '@/domain/series/summary';
import { getShownMean, getShownTotal } from '@/domain/series/summary-format';
import type { FieldValues } from '@tare/protocol/field';

import type { ColumnTarget } from './topic-targets';

// Values are compared as screens show them, so that 0.1 + 0.2 is not above 0.3.

export type OutsidePosition = 'below' | 'above';
export type RangePosition = OutsidePosition | 'within';

/** By column id. */
export type OutsidePositions = ReadonlyMap<string, OutsidePosition>;

export function getRangePosition(
	{ min = -Infinity, max = Infinity }: TargetRange,
	shownValue: number,
): RangePosition {
	if (shownValue < min) return 'below';
	return shownValue > max ? 'above' : 'within';
}

export function getEntryPosition({ target, column }: ColumnTarget, value: number): RangePosition {
	return getRangePosition(target, getShownValue(column, value));
}

/** Returns the position of each of an entry's `values` that is outside its own range. */
export function findOutsidePositions(
	targets: readonly ColumnTarget[],
	values: FieldValues,
): OutsidePositions {
	const positionByColumnId = new Map<string, OutsidePosition>();
	for (const { target, column } of targets) {
		const value = getColumnValue(column, values);
		if (target.period !== 'entry' || column.isHidden || typeof value !== 'number') continue;
		const position = getEntryPosition({ target, column }, value);
		if (position !== 'within') positionByColumnId.set(column.id, position);
	}
	return positionByColumnId;
}

/** Returns the figure of a period that a target applies to: its total, or a level's mean. */
export function getPeriodValue(column: Column, summary: Summary): number {
	return isAdditive(column) ? getShownTotal(column, summary.sum) : getShownMean(column, summary);
}
