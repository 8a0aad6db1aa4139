import { max } from 'd3-array';

import { createSeriesInSlices } from '@/domain/series/create-series';
import { type BarUnit, countDays, type TimeInterval, type Weekday } from '@/domain/series/period';
import type { Series, SeriesPoint, SeriesSource } from '@/domain/series/series';
import type { GroupName, Split } from '@/domain/series/split';
import {
	type GroupFigures,
	type SeriesFigures,
	summarizeGroups,
	summarizeSeries,
} from '@/domain/series/summarize-groups';
import { listPeriodTotalsInSlices, type PeriodTotal } from '@/domain/series/summarize-periods';
import { summarizePoints, type Summary } from '@/domain/series/summary';
import { computeTrend, type Trend } from '@/domain/series/trend';
import { DAY_MS } from '@/domain/time';
import type { TimeSlicer } from '@/domain/time-slicer';

import type { ChartField } from './chart-fields';
import { type ChartLine, downsampleLine } from './chart-line';
import { computeMovingAverage } from './moving-average';

/** A line through more points is a scribble, so it follows their moving average instead. */
const MAX_JOINED_POINT_COUNT = 40;
const AVERAGE_SAMPLE_COUNT = 40;

export interface ChartRequest {
	readonly source: SeriesSource;
	readonly columns: ChartField['columns'];
	readonly interval: TimeInterval;
	/** Absent for a line through each value. */
	readonly barUnit?: BarUnit;
	readonly split?: Split;
	/** The group of `split` to which everything but `groups` is narrowed. */
	readonly group?: GroupName;
	readonly currentTime: number;
	readonly firstWeekday: Weekday;
}

interface ChartMarks {
	readonly lines: readonly ChartLine<SeriesPoint>[];
	/** Present if the lines follow a moving average. */
	readonly averageWindowDays?: number;
	readonly trend?: Trend;
	readonly bars: readonly PeriodTotal[];
	/** Of the complete bars, except that `max` is the highest of all. */
	readonly barSummary?: Summary;
}

export interface ChartData extends SeriesFigures, ChartMarks {
	readonly request: ChartRequest;
	readonly groups: readonly GroupFigures[];
}

function getAverageWindowDays(dayCount: number): number {
	if (dayCount <= 14) return 3;
	if (dayCount <= 120) return 7;
	return dayCount <= 800 ? 30 : 90;
}

async function prepareLines(
	{ series, entryCount }: SeriesFigures,
	interval: TimeInterval,
	slicer: TimeSlicer,
): Promise<ChartMarks> {
	const averageWindowDays =
		entryCount > MAX_JOINED_POINT_COUNT ? getAverageWindowDays(countDays(interval)) : undefined;
	const lines: ChartLine<SeriesPoint>[] = [];
	for (const { column, points } of series) {
		const averagePoints = averageWindowDays
			? computeMovingAverage(points, {
					windowMs: averageWindowDays * DAY_MS,
					startTime: interval.start,
					minSpacingMs: (interval.end - interval.start) / AVERAGE_SAMPLE_COUNT,
				})
			: undefined;
		await slicer.yieldIfDue();
		lines.push(downsampleLine({ name: column.name, points, averagePoints }));
		await slicer.yieldIfDue();
	}
	const [first, second] = series;
	const trend = first && !second ? computeTrend(first.points) : undefined;
	return { lines, averageWindowDays, trend, bars: [] };
}

async function prepareBars(
	{ series: [series] }: SeriesFigures,
	unit: BarUnit,
	{ firstWeekday, currentTime }: ChartRequest,
	slicer: TimeSlicer,
): Promise<ChartMarks> {
	if (!series) return { lines: [], bars: [] };
	const bars = await listPeriodTotalsInSlices(
		series,
		{ unit, firstWeekday, currentTime },
		slicer,
	);
	const summary = summarizePoints(bars.filter(({ isComplete }) => isComplete));
	const barSummary = summary && {
		...summary,
		max: max(bars, ({ value }) => value) ?? summary.max,
	};
	return { lines: [], bars, barSummary };
}

/** Computes a chart with its figures and groups, in time slices. */
export async function prepareChart(request: ChartRequest, slicer: TimeSlicer): Promise<ChartData> {
	const { source, columns, interval, barUnit, split, group, firstWeekday } = request;
	const series: Series[] = [];
	for (const column of columns) {
		series.push(await createSeriesInSlices(source, column, interval, slicer));
	}
	const groups = split ? await summarizeGroups(series, split, firstWeekday, slicer) : [];
	await slicer.yieldIfDue();
	const figures = summarizeSeries(
		group ? (groups.find(({ key }) => key === group.key)?.series ?? []) : series,
	);
	await slicer.yieldIfDue();
	const marks = barUnit
		? await prepareBars(figures, barUnit, request, slicer)
		: await prepareLines(figures, interval, slicer);
	return { request, groups, ...figures, ...marks };
}
