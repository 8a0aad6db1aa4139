import { getColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TargetInput, Threshold } from '@/domain/helper';
import { createSeries } from '@/domain/series/create-series';
import {
	type BarUnit,
	getPeriodInterval,
	type TimeInterval,
	type Weekday,
} from '@/domain/series/period';
import {
	getSeriesKind,
	isAdditive,
	isSeriesLoaded,
	type SeriesSource,
} from '@/domain/series/series';
import { summarizePoints } from '@/domain/series/summary';

import { getEntryPosition, getPeriodValue } from './range-position';
import type { ColumnTarget } from './topic-targets';

export interface AlertContext {
	/** Includes `entry`. */
	readonly source: SeriesSource;
	/** With the values of `getEntryValues`. */
	readonly entry: Entry;
	readonly firstWeekday: Weekday;
}

export interface ThresholdMatch {
	readonly value: number;
	readonly threshold: Threshold;
	/** Present if `value` is the total or mean of a period. */
	readonly unit?: BarUnit;
}

/** A period starts below its minimum, so only its maximum can alert. */
export function canTargetAlert({ period, max }: Pick<TargetInput, 'period' | 'max'>): boolean {
	return period === 'entry' || max !== undefined;
}

function matchEntryValue(columnTarget: ColumnTarget, entry: Entry): ThresholdMatch | undefined {
	const { min = -Infinity, max = Infinity } = columnTarget.target;
	const value = getColumnValue(columnTarget.column, entry.values);
	if (typeof value !== 'number') return undefined;
	switch (getEntryPosition(columnTarget, value)) {
		case 'below':
			return { value, threshold: { operator: '<', value: min } };
		case 'above':
			return { value, threshold: { operator: '>', value: max } };
		case 'within':
			return undefined;
	}
}

/** Returns the figure of `period` as it was once `entry` was saved, if `entry` added to it. */
function getValueAfterEntry(
	{ column }: ColumnTarget,
	period: TimeInterval,
	{ source, entry }: AlertContext,
): number | undefined {
	if (!isSeriesLoaded(source, column, period)) return undefined;
	const points = createSeries(source, column, period).points.filter(
		(point) =>
			point.entry.createdAt <= entry.createdAt || point.entry.measuredAt < entry.measuredAt,
	);
	const hasContributed = points.some(
		(point) => point.entry.id === entry.id && (point.value > 0 || !isAdditive(column)),
	);
	const summary = hasContributed ? summarizePoints(points) : undefined;
	return summary && getPeriodValue(column, summary);
}

/** Returns the bound that an entry's value, or its period with it, has crossed. */
export function matchTargetBound(
	columnTarget: ColumnTarget,
	context: AlertContext,
): ThresholdMatch | undefined {
	const { entry, firstWeekday } = context;
	const { period: unit, max } = columnTarget.target;
	if (unit === 'entry') return matchEntryValue(columnTarget, entry);
	if (max === undefined) return undefined;

	const entryPeriod = getPeriodInterval(entry.measuredAt, unit, firstWeekday);
	// A meter's reading also completes the use of the period before it.
	const periods =
		getSeriesKind(columnTarget.column) === 'meter'
			? [entryPeriod, getPeriodInterval(entryPeriod.start - 1, unit, firstWeekday)]
			: [entryPeriod];
	const value = periods
		.flatMap((period) => getValueAfterEntry(columnTarget, period, context) ?? [])
		.find((periodValue) => periodValue > max);
	return value === undefined
		? undefined
		: { value, threshold: { operator: '>', value: max }, unit };
}
