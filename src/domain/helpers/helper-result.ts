import { MAX_DRAWN_POINT_COUNT } from '@/domain/chart/chart-line';
import { downsamplePoints } from '@/domain/chart/downsample-points';
import type { Column } from '@/domain/columns';
import { createNameFilter } from '@/domain/fields/entry-name';
import type { HelperInput } from '@/domain/helper';
import { createSeriesInSlices } from '@/domain/series/create-series';
import {
	type CalendarContext,
	getPeriodInterval,
	getWindowInterval,
	type TimeInterval,
} from '@/domain/series/period';
import {
	type DataPoint,
	getReadingColumn,
	getSeriesKind,
	isSeriesLoaded,
	type Series,
	type SeriesPoint,
	type SeriesSource,
} from '@/domain/series/series';
import { listPeriodTotalsInSlices } from '@/domain/series/summarize-periods';
import { summarizePoints, type Summary } from '@/domain/series/summary';
import { computeTrend, type Trend } from '@/domain/series/trend';
import type { TimeSlicer } from '@/domain/time-slicer';

import { meetsThreshold } from './alert';
import { findHelperColumn } from './helper-columns';

interface HelperRequest extends CalendarContext {
	readonly source: SeriesSource;
	readonly helper: HelperInput;
}

export interface HelperResult<Input = HelperInput> {
	readonly helper: Input;
	readonly column: Column;
	readonly interval: TimeInterval;
	/** Thinned for a chart, oldest first. */
	readonly points: readonly DataPoint[];
	/** Absent if the window has no values. */
	readonly summary?: Summary;
	readonly trend?: Trend;
	/** The number of values that meet an alert's threshold. */
	readonly matchCount: number;
}

async function limitToEntryName(
	series: Series,
	{ source, helper: { entryName } }: HelperRequest,
	slicer: TimeSlicer,
): Promise<Series> {
	if (entryName === undefined) return series;
	const hasName = createNameFilter(source.topic, entryName);
	const points: SeriesPoint[] = [];
	await slicer.visitItems(series.points, (point) => {
		if (hasName(point.entry)) points.push(point);
	});
	return { ...series, points };
}

/** Apart from their total, a meter's use and a count are read by whole day. */
async function listHelperPoints(
	series: Series,
	{ helper, currentTime, firstWeekday }: HelperRequest,
	slicer: TimeSlicer,
): Promise<readonly DataPoint[]> {
	const isTotal = helper.kind === 'stat' && helper.stat === 'sum';
	if (isTotal || !['meter', 'count'].includes(getSeriesKind(series.column))) return series.points;
	const options = { unit: 'day', firstWeekday, currentTime } as const;
	const days = await listPeriodTotalsInSlices(series, options, slicer);
	return days.filter(({ isComplete }) => isComplete);
}

/** Computes a helper in time slices. Resolves to undefined until its entries are loaded. */
export async function computeHelperResult(
	request: HelperRequest,
	slicer: TimeSlicer,
): Promise<HelperResult | undefined> {
	const { source, helper, currentTime, firstWeekday } = request;
	const field = findHelperColumn(source.topic, helper);
	const usesReadings =
		helper.kind === 'alert' || (helper.kind === 'stat' && helper.stat === 'last');
	const column = field && usesReadings ? getReadingColumn(field) : field;
	const interval = helper.calendarWindow
		? getPeriodInterval(currentTime, helper.calendarWindow, firstWeekday)
		: getWindowInterval(helper.windowDays, currentTime);
	if (!column || !isSeriesLoaded(source, column, interval)) return undefined;

	const wholeSeries = await createSeriesInSlices(source, column, interval, slicer);
	const series = await limitToEntryName(wholeSeries, request, slicer);
	const points = await listHelperPoints(series, request, slicer);
	let matchCount = 0;
	if (helper.kind === 'alert') {
		await slicer.visitItems(points, ({ value }) => {
			if (meetsThreshold(column, value, helper.threshold)) matchCount += 1;
		});
	}
	await slicer.yieldIfDue();
	const summary = summarizePoints(points);
	await slicer.yieldIfDue();
	const trend = helper.kind === 'trend' ? computeTrend(points, summary) : undefined;
	await slicer.yieldIfDue();
	const drawnPoints = downsamplePoints(points, MAX_DRAWN_POINT_COUNT);
	return { helper, column, interval, points: drawnPoints, summary, trend, matchCount };
}
