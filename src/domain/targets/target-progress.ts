import { getHeadlineColumns } from '@/domain/columns';
import { createSeries } from '@/domain/series/create-series';
import { type BarUnit, type CalendarContext, getPeriodInterval } from '@/domain/series/period';
import { isAdditive, isSeriesLoaded, type SeriesSource } from '@/domain/series/series';
import { summarizePoints } from '@/domain/series/summary';
import type { Topic } from '@/domain/topic';

import { getPeriodValue, getRangePosition, type RangePosition } from './range-position';
import type { ColumnTarget } from './topic-targets';

export interface TargetProgress extends ColumnTarget {
	readonly unit: BarUnit;
	/** The current period's total or mean. */
	readonly value: number;
	readonly position: RangePosition;
	/** The minimum until it is reached, and then the maximum if there is one. */
	readonly bound: number;
	/** From 0 to 1. A mean does not accumulate, so it has 1 within its range and otherwise 0. */
	readonly fraction: number;
}

/** Returns undefined for a target on each entry, a mean of no values, and until loaded. */
export function getTargetProgress(
	source: SeriesSource,
	{ target, column }: ColumnTarget,
	{ currentTime, firstWeekday }: CalendarContext,
): TargetProgress | undefined {
	const { period: unit, min, max } = target;
	if (unit === 'entry') return undefined;
	const interval = getPeriodInterval(currentTime, unit, firstWeekday);
	if (!isSeriesLoaded(source, column, interval)) return undefined;
	const summary = summarizePoints(createSeries(source, column, interval).points);
	if (!summary && !isAdditive(column)) return undefined;

	const value = summary ? getPeriodValue(column, summary) : 0;
	const position = getRangePosition(target, value);
	const bound = (position === 'below' ? min : (max ?? min)) ?? 0;
	const fraction =
		isAdditive(column) && bound > 0
			? Math.min(Math.max(value / bound, 0), 1)
			: Number(position === 'within');
	return { target, column, unit, value, position, bound, fraction };
}

/** Returns the total to show on a tile: that of the headline if it has a target, or else the first. */
export function chooseTileProgress(
	topic: Topic,
	progresses: readonly TargetProgress[],
): TargetProgress | undefined {
	const totals = progresses.filter(({ column }) => isAdditive(column));
	const [headlineColumn] = getHeadlineColumns(topic);
	return totals.find(({ column }) => column.id === headlineColumn?.id) ?? totals[0];
}
