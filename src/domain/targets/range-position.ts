import type { Column } from '@/domain/columns';
import { getShownValue } from '@/domain/format/precision';
import type { TargetRange } from '@/domain/helper';
import { isAdditive } from '@/domain/series/series';
import type { Summary } from '@/domain/series/summary';
import { getShownMean, getShownTotal } from '@/domain/series/summary-format';

import type { ColumnTarget } from './topic-targets';

// Values are compared as screens show them, so that 0.1 + 0.2 is not above 0.3.

export type RangePosition = 'below' | 'within' | 'above';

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

/** Returns the figure of a period that a target applies to: its total, or a level's mean. */
export function getPeriodValue(column: Column, summary: Summary): number {
	return isAdditive(column) ? getShownTotal(column, summary.sum) : getShownMean(column, summary);
}
