import { bisector } from 'd3-array';

import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { computeMean, computeSum } from '@/domain/helpers/stat';
import type { LocaleSettings } from '@/domain/locale-settings';
import { DAY_MS } from '@/domain/time';

import { type ChartRange, getRangeInterval } from './chart-range';
import { type DataPoint, extractDataPoints, timestampBisector } from './data-points';
import { computeMovingAverage } from './moving-average';
import {
	computePeriodTotals,
	getPeriodInterval,
	type PeriodTotal,
	type TotalPeriod,
} from './period-totals';
import type { ChartSeries } from './series';
import { countDays, createDayInterval, type TimeInterval } from './time-axis';

const AVERAGE_SAMPLE_COUNT = 40;

export interface ChartRequest {
	/** Newest first. */
	readonly entries: readonly Entry[];
	readonly range: ChartRange;
	readonly currentTime: number;
}

export interface ColumnSeries extends ChartSeries {
	readonly column: Column;
	readonly mean?: number;
}

export interface ValueChartData {
	readonly interval: TimeInterval;
	readonly series: readonly ColumnSeries[];
	readonly averageWindowDays: number;
}

export interface TotalChartData {
	readonly interval: TimeInterval;
	readonly totals: readonly PeriodTotal[];
	readonly sum: number;
	readonly entryCount: number;
}

const newestFirstBisector = bisector((entry: Entry) => -entry.measuredAt);

function extractIntervalPoints(
	entries: readonly Entry[],
	column: Column,
	{ start, end }: TimeInterval,
): DataPoint[] {
	const startIndex = newestFirstBisector.left(entries, -end);
	const endIndex = newestFirstBisector.right(entries, -start);
	return extractDataPoints(entries.slice(startIndex, endIndex), column);
}

/** The range "all" runs from the oldest entry to the newest, so that old data fills the chart. */
function getChartInterval({ entries, range, currentTime }: ChartRequest): TimeInterval {
	if (range !== 'all') return getRangeInterval(range, currentTime);
	return createDayInterval(
		entries[entries.length - 1]?.measuredAt ?? currentTime,
		entries[0]?.measuredAt ?? currentTime,
	);
}

function getAverageWindowDays(dayCount: number): number {
	if (dayCount <= 14) return 3;
	if (dayCount <= 120) return 7;
	return dayCount <= 800 ? 30 : 90;
}

export function prepareValueChart(
	request: ChartRequest,
	columns: readonly Column[],
): ValueChartData {
	const interval = getChartInterval(request);
	const { start, end } = interval;
	const averageWindowDays = getAverageWindowDays(countDays(interval));
	const windowMs = averageWindowDays * DAY_MS;

	function createSeries(column: Column): ColumnSeries {
		const windowPoints = extractIntervalPoints(request.entries, column, {
			start: start - windowMs,
			end,
		});
		const points = windowPoints.slice(timestampBisector.left(windowPoints, start));
		return {
			name: column.name,
			column,
			points,
			mean: points.length > 0 ? computeMean(points) : undefined,
			averagePoints: computeMovingAverage(windowPoints, {
				windowMs,
				startTime: start,
				minSpacingMs: (end - start) / AVERAGE_SAMPLE_COUNT,
			}),
		};
	}

	return { interval, series: columns.map(createSeries), averageWindowDays };
}

/** Widens the range to whole periods, so that the first bar is a complete total. */
export function prepareTotalChart(
	request: ChartRequest,
	column: Column,
	period: TotalPeriod,
	weekStartsOn: LocaleSettings['firstWeekday'],
): TotalChartData {
	const { start, end } = getChartInterval(request);
	const interval = {
		start: getPeriodInterval(start, period, weekStartsOn).start,
		end: getPeriodInterval(end, period, weekStartsOn).end,
	};
	const points = extractIntervalPoints(request.entries, column, interval);
	const totals = computePeriodTotals(points, period, weekStartsOn);
	return { interval, totals, sum: computeSum(totals), entryCount: points.length };
}
