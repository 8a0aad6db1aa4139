import { type Column, getColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getWindowInterval } from '@/domain/helpers/window';

import type { TotalPeriod } from './period-totals';
import type { TimeInterval } from './time-axis';

export type ChartRange = 'week' | 'month' | 'year' | 'all';

export const RANGE_DAY_COUNTS = { week: 7, month: 30, year: 365 };

const INITIAL_RANGE_VALUE_COUNT = 3;

/** Returns the range's whole local days, the last of which is today. */
export function getRangeInterval(
	range: keyof typeof RANGE_DAY_COUNTS,
	currentTime: number,
): TimeInterval {
	return getWindowInterval(RANGE_DAY_COUNTS[range], currentTime);
}

/**
 * Returns week if it holds every entry, and otherwise the shortest of month, year and all that
 * holds the three newest values of `column`. `entries` is newest first.
 */
export function chooseInitialRange(
	entries: readonly Entry[],
	column: Column,
	currentTime: number,
): ChartRange {
	const timestamps: number[] = [];
	for (const { values, measuredAt } of entries) {
		if (getColumnValue(column, values) !== undefined) timestamps.push(measuredAt);
		if (timestamps.length === INITIAL_RANGE_VALUE_COUNT) break;
	}
	if (timestamps.length === 0) return 'all';

	const oldestTime = entries[entries.length - 1]?.measuredAt ?? currentTime;
	const isFirstWeek = oldestTime >= getRangeInterval('week', currentTime).start;
	const shortestRange = ([isFirstWeek ? 'week' : 'month', 'year'] as const).find((range) => {
		const { start, end } = getRangeInterval(range, currentTime);
		return timestamps.every((timestamp) => timestamp >= start && timestamp <= end);
	});
	return shortestRange ?? 'all';
}

/** Returns `range`, or the next one that holds several bars of `period`. */
export function widenRangeForPeriod(range: ChartRange, period: TotalPeriod): ChartRange {
	if (period === 'month' && range !== 'all') return 'year';
	return period === 'week' && range === 'week' ? 'month' : range;
}
