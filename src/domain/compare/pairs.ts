import type { Entry } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { createSeriesInSlices } from '@/domain/series/create-series';
import { getDayStart, listPeriods, type TimeInterval } from '@/domain/series/period';
import {
	ENTRY_COUNT_COLUMN,
	getSeriesKind,
	type Series,
	type SeriesPoint,
} from '@/domain/series/series';
import { summarizePeriods } from '@/domain/series/summarize-periods';
import type { Summary } from '@/domain/series/summary';
import type { TimeSlicer } from '@/domain/time-slicer';

import type { ComparedVariable, DayValue, Observation, Pair } from './comparison';
import { createEntryFilter, type Variable } from './variable';

/** A text column's series has a point for each entry with a text. */
export async function createVariableSeries(
	variable: Variable,
	interval: TimeInterval,
	slicer: TimeSlicer,
): Promise<Series> {
	const { source, column } = variable;
	const { isText } = getTypeTraits(column.type);
	const series = await createSeriesInSlices(
		source,
		isText ? ENTRY_COUNT_COLUMN : column,
		interval,
		slicer,
	);
	const hasName = createEntryFilter(variable);
	if (!isText && !hasName) return series;

	const points: SeriesPoint[] = [];
	await slicer.visitItems(series.points, (point) => {
		if (isText && point.entry.values[column.id] === undefined) return;
		if (!hasName || hasName(point.entry)) points.push(point);
	});
	return { ...series, points };
}

/** Returns the entries behind an observation, oldest first. */
export function listObservedEntries(variable: Variable, observation: Observation): Entry[] {
	if ('entry' in observation) return [observation.entry];
	const entries = variable.source.entryList.getBetween(observation.day).reverse();
	const hasName = createEntryFilter(variable);
	return hasName ? entries.filter(hasName) : entries;
}

/** Pairs the values of each entry that has both, oldest first. */
export async function pairEntries(
	factorSeries: Series,
	outcomeSeries: Series,
	slicer: TimeSlicer,
): Promise<Pair[]> {
	const factorByEntry = new Map<Entry, SeriesPoint>();
	await slicer.visitItems(factorSeries.points, (point) => factorByEntry.set(point.entry, point));
	const pairs: Pair[] = [];
	await slicer.visitItems(outcomeSeries.points, (outcome) => {
		const factor = factorByEntry.get(outcome.entry);
		if (factor) pairs.push({ factor, outcome });
	});
	return pairs;
}

type DayReader = (day: TimeInterval, summary: Summary | undefined) => number | undefined;

/** A day without an entry is zero for a count or an amount, and otherwise has no value. */
function createDayReader({ series, kind }: ComparedVariable): DayReader {
	if (kind === 'choice') return (_day, summary) => summary?.count;
	if (kind === 'event') return (_day, summary) => Math.min(summary?.sum ?? 0, 1);
	switch (getSeriesKind(series.column)) {
		case 'amount':
		case 'count':
			return (_day, summary) => summary?.sum ?? 0;
		case 'meter':
			return (day, summary) =>
				series.coverage.some(({ start, end }) => start <= day.start && end >= day.end)
					? summary?.sum
					: undefined;
		default:
			return (_day, summary) => summary?.mean;
	}
}

function listDayValues(
	variable: ComparedVariable,
	days: readonly TimeInterval[],
): (DayValue | undefined)[] {
	const readDay = createDayReader(variable);
	const summaries = summarizePeriods(variable.series.points, days);
	const summaryByDay = new Map(summaries.map(({ period, summary }) => [period, summary]));
	return days.map((day) => {
		const value = readDay(day, summaryByDay.get(day));
		return value === undefined ? undefined : { timestamp: day.start, value, day };
	});
}

/**
 * Pairs the daily values, oldest first, for the days of `interval` that have both. `interval` must
 * lie between each topic's first and last entries, after an earlier variable's shift by one day.
 */
export async function pairDays(
	factorVariable: ComparedVariable,
	outcomeVariable: ComparedVariable,
	interval: TimeInterval,
	slicer: TimeSlicer,
): Promise<Pair[]> {
	const pairs: Pair[] = [];
	// A year at a time, since a decade of days takes several frames.
	for (const year of listPeriods(interval, 'year', 0)) {
		const start = getDayStart(Math.max(year.start, interval.start), -1);
		const days = listPeriods({ start, end: Math.min(year.end, interval.end) }, 'day', 0);
		const factors = listDayValues(factorVariable, days);
		await slicer.yieldIfDue();
		const outcomes = listDayValues(outcomeVariable, days);
		for (let index = 1; index < days.length; index += 1) {
			const factor = factors[factorVariable.isEarlier ? index - 1 : index];
			const outcome = outcomes[outcomeVariable.isEarlier ? index - 1 : index];
			if (factor && outcome) pairs.push({ factor, outcome });
		}
		await slicer.yieldIfDue();
	}
	return pairs;
}
