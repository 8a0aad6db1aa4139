import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { computeSum } from '@/domain/helpers/stat';
import type { LocaleSettings } from '@/domain/locale-settings';

import { type DataPoint, timestampBisector } from './data-points';
import { createDayInterval, type TimeInterval } from './time-axis';

export type TotalPeriod = 'day' | 'week' | 'month';

type Weekday = LocaleSettings['firstWeekday'];

/** `timestamp` is the middle of the period. */
export interface PeriodTotal extends DataPoint, TimeInterval {
	readonly pointCount: number;
}

/** Returns the local day, week or month that contains `timestamp`. */
export function getPeriodInterval(
	timestamp: number,
	period: TotalPeriod,
	weekStartsOn: Weekday,
): TimeInterval {
	switch (period) {
		case 'day':
			return createDayInterval(timestamp, timestamp);
		case 'week':
			return {
				start: startOfWeek(timestamp, { weekStartsOn }).getTime(),
				end: endOfWeek(timestamp, { weekStartsOn }).getTime(),
			};
		case 'month':
			return {
				start: startOfMonth(timestamp).getTime(),
				end: endOfMonth(timestamp).getTime(),
			};
	}
}

/** Returns a total for each period that has a point. `points` is oldest first. */
export function computePeriodTotals(
	points: readonly DataPoint[],
	period: TotalPeriod,
	weekStartsOn: Weekday,
): PeriodTotal[] {
	const totals: PeriodTotal[] = [];
	let startIndex = 0;
	for (let point = points[0]; point; point = points[startIndex]) {
		const { start, end } = getPeriodInterval(point.timestamp, period, weekStartsOn);
		const endIndex = timestampBisector.right(points, end, startIndex + 1);
		const periodPoints = points.slice(startIndex, endIndex);
		totals.push({
			start,
			end,
			timestamp: (start + end) / 2,
			value: computeSum(periodPoints),
			pointCount: periodPoints.length,
		});
		startIndex = endIndex;
	}
	return totals;
}
