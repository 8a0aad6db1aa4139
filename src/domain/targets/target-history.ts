import { createSeriesInSlices } from '@/domain/series/create-series';
import {
	addPeriods,
	type BarUnit,
	type CalendarContext,
	getPeriodInterval,
	listPeriods,
	type TimeInterval,
} from '@/domain/series/period';
import {
	getSeriesKind,
	isAdditive,
	isSeriesLoaded,
	type Series,
	type SeriesSource,
} from '@/domain/series/series';
import { listPeriodTotals, summarizePeriods } from '@/domain/series/summarize-periods';
import { getShownTotal } from '@/domain/series/summary-format';
import type { TimeSlicer } from '@/domain/time-slicer';

import {
	getEntryPosition,
	getPeriodValue,
	getRangePosition,
	type RangePosition,
} from './range-position';
import type { ColumnTarget } from './topic-targets';

/** Periods are read backwards in batches of this size, so that the cost follows the streak. */
const BATCH_PERIOD_COUNTS: Record<BarUnit, number> = { day: 120, week: 16, month: 4 };

interface HistoryRequest extends ColumnTarget, CalendarContext {
	readonly source: SeriesSource;
	/** The chart's series of the column. A period's target uses only its interval. */
	readonly series: Series;
}

interface PeriodRequest extends HistoryRequest {
	readonly unit: BarUnit;
}

interface EntryHistory {
	readonly unit: 'entry';
	readonly counts: Readonly<Record<RangePosition, number>>;
}

interface PeriodHistory {
	readonly unit: BarUnit;
	/** The periods that overlap the interval and have an outcome. */
	readonly periodCount: number;
	readonly metCount: number;
	/** The consecutive periods on target up to the interval's end. Absent until they are loaded. */
	readonly streakLength?: number;
}

export type TargetHistory = EntryHistory | PeriodHistory;

interface PeriodValue {
	readonly value: number;
	readonly isComplete: boolean;
}

/** A period without entries has a total of zero, but no mean. */
function listPeriodValues(series: Series, request: PeriodRequest): PeriodValue[] {
	const { column, unit, currentTime, firstWeekday } = request;
	if (isAdditive(column)) {
		return listPeriodTotals(series, request).map(({ value, isComplete }) => ({
			value: getShownTotal(column, value),
			isComplete,
		}));
	}
	const periods = listPeriods(series.interval, unit, firstWeekday);
	return summarizePeriods(series.points, periods).map(({ period, summary }) => ({
		value: getPeriodValue(column, summary),
		isComplete: period.end < currentTime,
	}));
}

/**
 * Returns whether each period of `batch` was on target, newest first. An incomplete period has an
 * outcome only if it has reached a total that further entries cannot take out of the range.
 */
async function listOutcomes(
	request: PeriodRequest,
	batch: TimeInterval,
	slicer: TimeSlicer,
): Promise<boolean[]> {
	const { source, target, column } = request;
	const series = await createSeriesInSlices(source, column, batch, slicer);
	await slicer.yieldIfDue();
	const canBeMetEarly = isAdditive(column) && target.max === undefined;
	return listPeriodValues(series, request)
		.flatMap(({ value, isComplete }) => {
			const isMet = getRangePosition(target, value) === 'within';
			return isComplete || (isMet && canBeMetEarly) ? [isMet] : [];
		})
		.reverse();
}

/** Divides the whole periods that overlap `interval` into batches, newest first. */
function* iterateBatches(
	{ source, unit, firstWeekday, currentTime }: PeriodRequest,
	interval: TimeInterval,
): Generator<TimeInterval> {
	const firstTime = Math.max(
		interval.start,
		source.entryList.getOldest()?.measuredAt ?? Infinity,
	);
	let { end } = getPeriodInterval(Math.min(interval.end, currentTime), unit, firstWeekday);
	while (end >= firstTime) {
		const startTime = Math.max(firstTime, addPeriods(end, unit, 1 - BATCH_PERIOD_COUNTS[unit]));
		const { start } = getPeriodInterval(startTime, unit, firstWeekday);
		yield { start, end };
		end = start - 1;
	}
}

async function computePeriodHistory(
	request: PeriodRequest,
	slicer: TimeSlicer,
): Promise<PeriodHistory | undefined> {
	const { source, column, series, unit, firstWeekday } = request;
	const { start } = getPeriodInterval(series.interval.start, unit, firstWeekday);
	if (!isSeriesLoaded(source, column, { ...series.interval, start })) return undefined;

	const outcomes: boolean[] = [];
	for (const batch of iterateBatches(request, series.interval)) {
		outcomes.push(...(await listOutcomes(request, batch, slicer)));
	}
	const counts = {
		unit,
		periodCount: outcomes.length,
		metCount: outcomes.filter(Boolean).length,
	};
	if (!outcomes.includes(false) && source.newestUnloadedTimestamp !== undefined) return counts;

	for (const batch of iterateBatches(request, { start: -Infinity, end: start - 1 })) {
		if (outcomes.includes(false)) break;
		outcomes.push(...(await listOutcomes(request, batch, slicer)));
	}
	const missIndex = outcomes.indexOf(false);
	return { ...counts, streakLength: missIndex === -1 ? outcomes.length : missIndex };
}

/** Counts the entries or periods on target. Resolves to undefined if it cannot tell yet. */
export async function computeTargetHistory(
	request: HistoryRequest,
	slicer: TimeSlicer,
): Promise<TargetHistory | undefined> {
	const { target, series } = request;
	const unit = target.period;
	if (unit !== 'entry') return computePeriodHistory({ ...request, unit }, slicer);
	// The range is that of the readings, and the series holds the use.
	if (getSeriesKind(series.column) === 'meter') return undefined;

	const counts = { below: 0, within: 0, above: 0 };
	await slicer.visitItems(series.points, ({ value }) => {
		counts[getEntryPosition(request, value)] += 1;
	});
	return { unit, counts };
}
