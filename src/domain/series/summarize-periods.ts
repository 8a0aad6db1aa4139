import { bisector } from 'd3-array';

import type { TimeSlicer } from '@/domain/time-slicer';

import { type CalendarContext, listPeriods, type PeriodUnit, type TimeInterval } from './period';
import { type DataPoint, type Series, type SeriesPoint, timestampBisector } from './series';
import { summarizePoints, type Summary } from './summary';

export interface PeriodSummary {
	readonly period: TimeInterval;
	readonly summary: Summary;
}

/** The total of the part of a period that is in the series' interval. `timestamp` is its middle. */
export interface PeriodTotal extends DataPoint, TimeInterval {
	readonly entryCount: number;
	/** The period has ended, and all of it is within the series' interval and coverage. */
	readonly isComplete: boolean;
}

interface PeriodOptions extends CalendarContext {
	readonly unit: PeriodUnit;
}

const periodEndBisector = bisector((period: TimeInterval) => period.end);

/** Summarises each of `periods` that has a point. `periods` is from `listPeriods`. */
export function summarizePeriods(
	points: readonly SeriesPoint[],
	periods: readonly TimeInterval[],
): PeriodSummary[] {
	const summaries: PeriodSummary[] = [];
	let startIndex = timestampBisector.left(points, periods[0]?.start ?? Infinity);
	for (let point = points[startIndex]; point; point = points[startIndex]) {
		const period = periods[periodEndBisector.left(periods, point.timestamp)];
		if (!period) break;
		const endIndex = timestampBisector.right(points, period.end, startIndex);
		const summary = summarizePoints(points.slice(startIndex, endIndex));
		if (summary) summaries.push({ period, summary });
		startIndex = endIndex;
	}
	return summaries;
}

/** Returns the totals by period. One without points is 0 if it has begun and is covered. */
export function listPeriodTotals(
	{ points, interval, coverage }: Series,
	{ unit, firstWeekday, currentTime }: PeriodOptions,
): PeriodTotal[] {
	const periods = listPeriods(interval, unit, firstWeekday);
	const summaryByPeriod = new Map(
		summarizePeriods(points, periods).map(({ period, summary }) => [period, summary]),
	);
	return periods.flatMap((period) => {
		const summary = summaryByPeriod.get(period);
		const covered = coverage.find(
			({ start, end }) => start <= period.end && end > period.start,
		);
		if (!summary && (!covered || period.start > currentTime)) return [];

		const start = Math.max(period.start, interval.start);
		const end = Math.min(period.end, interval.end);
		const isComplete =
			covered !== undefined &&
			period.start >= Math.max(interval.start, covered.start) &&
			period.end <= Math.min(interval.end, covered.end, currentTime);
		const { sum = 0, count = 0 } = summary ?? {};
		return {
			start,
			end,
			timestamp: (start + end) / 2,
			value: sum,
			entryCount: count,
			isComplete,
		};
	});
}

/** `listPeriodTotals` for an interval of any length. A decade of days takes several frames. */
export async function listPeriodTotalsInSlices(
	series: Series,
	options: PeriodOptions,
	slicer: TimeSlicer,
): Promise<PeriodTotal[]> {
	if (options.unit !== 'day') return listPeriodTotals(series, options);
	const totals: PeriodTotal[] = [];
	for (const year of listPeriods(series.interval, 'year', options.firstWeekday)) {
		const interval = {
			start: Math.max(year.start, series.interval.start),
			end: Math.min(year.end, series.interval.end),
		};
		totals.push(...listPeriodTotals({ ...series, interval }, options));
		await slicer.yieldIfDue();
	}
	return totals;
}
