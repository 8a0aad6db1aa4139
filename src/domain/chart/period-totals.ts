import { fsum } from 'd3-array';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { LocaleSettings } from '@/domain/locale-settings';

import type { DataPoint } from './data-points';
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
	const groups: { readonly interval: TimeInterval; readonly values: number[] }[] = [];
	for (const { timestamp, value } of points) {
		const lastGroup = groups[groups.length - 1];
		if (lastGroup && timestamp <= lastGroup.interval.end) {
			lastGroup.values.push(value);
		} else {
			groups.push({
				interval: getPeriodInterval(timestamp, period, weekStartsOn),
				values: [value],
			});
		}
	}
	return groups.map(({ interval: { start, end }, values }) => ({
		start,
		end,
		timestamp: (start + end) / 2,
		value: fsum(values),
		pointCount: values.length,
	}));
}
