import { getColumnValue } from '@/domain/columns';
import type { TimeSlicer } from '@/domain/time-slicer';

import { choosePeriodUnit, listPeriods, type Weekday } from './period';
import type { Series } from './series';
import { type GroupName, type PointGroup, type Split, splitPoints, TIMES_OF_DAY } from './split';
import { type PeriodSummary, summarizePeriods } from './summarize-periods';
import { summarizePoints, type Summary } from './summary';

/** The figures of one series, or of a pair such as Systolic and Diastolic. */
export interface SeriesFigures {
	readonly series: readonly Series[];
	/** One for each series. Undefined for a series without points. */
	readonly summaries: readonly (Summary | undefined)[];
	/** The entries with a value in any of the series. */
	readonly entryCount: number;
}

export interface GroupFigures extends SeriesFigures, GroupName {
	/** The first series by day, week or month, as fits its interval. */
	readonly periodSummaries: readonly PeriodSummary[];
}

export function summarizeSeries(series: readonly Series[]): SeriesFigures {
	const summaries = series.map(({ points }) => summarizePoints(points));
	const [first, second] = series;
	const unpairedPoints =
		first &&
		second?.points.filter(
			({ entry }) => getColumnValue(first.column, entry.values) === undefined,
		);
	const entryCount = (summaries[0]?.count ?? 0) + (unpairedPoints?.length ?? 0);
	return { series, summaries, entryCount };
}

/** Texts and people are ordered by their entry count, the others naturally; "no value" is last. */
function getSortKey(split: Split, group: GroupFigures, firstWeekday: Weekday): number {
	const { value, entryCount } = group;
	if (value === undefined) return Number.MAX_SAFE_INTEGER;
	switch (split.kind) {
		case 'field':
			return typeof value === 'boolean' ? -Number(value) : -entryCount;
		case 'person':
			return -entryCount;
		case 'time-of-day':
			return TIMES_OF_DAY.findIndex((timeOfDay) => timeOfDay === value);
		case 'weekday':
			return (Number(value) - firstWeekday + 7) % 7;
	}
}

/** Splits one series or a pair, and returns each group's figures in display order. */
export async function summarizeGroups(
	series: readonly Series[],
	split: Split,
	firstWeekday: Weekday,
	slicer: TimeSlicer,
): Promise<GroupFigures[]> {
	const interval = series[0]?.interval;
	if (!interval) return [];

	const groupMaps: Map<string, PointGroup>[] = [];
	for (const { points } of series) groupMaps.push(await splitPoints(points, split, slicer));
	const names = new Map(groupMaps.flatMap((groupByKey) => [...groupByKey])).values();
	const periods = listPeriods(interval, choosePeriodUnit(interval), firstWeekday);
	const groups: GroupFigures[] = [];
	for (const { key, value } of names) {
		await slicer.yieldIfDue();
		const figures = summarizeSeries(
			series.map((whole, index) => ({
				...whole,
				points: groupMaps[index]?.get(key)?.points ?? [],
			})),
		);
		await slicer.yieldIfDue();
		const periodSummaries = summarizePeriods(figures.series[0]?.points ?? [], periods);
		groups.push({ key, value, ...figures, periodSummaries });
	}
	return groups.sort(
		(left, right) =>
			getSortKey(split, left, firstWeekday) - getSortKey(split, right, firstWeekday),
	);
}
