import { range, rollup, sum } from 'd3-array';

import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type ColumnValue, getHeadlineColumns, isNumericField } from './columns';
import type { Entry } from './entry';
import { getSummaryValues } from './entry-summary';
import { createSameNameFilter } from './fields/entry-name';
import { createComparableReader } from './series/comparable-value';
import { getDayStart } from './series/period';
import { type DataPoint, getSeriesKind, type SeriesSource } from './series/series';
import { createValueLookup } from './value-reader';

const BANNER_VALUE_COUNT = 16;
/** Exceeds `BANNER_VALUE_COUNT`, because an entry may lack the headline value or have another name. */
export const OVERVIEW_ENTRY_COUNT = 200;

interface LastValues {
	readonly entry: Entry;
	readonly columnValues: readonly ColumnValue[];
	readonly isHeadline: boolean;
}

/** Returns the newest entries without a gap, so fewer while older ones are still loading. */
export function listRecentEntries({
	entryList,
	newestUnloadedTimestamp = -Infinity,
}: SeriesSource): Entry[] {
	return entryList
		.getNewest(OVERVIEW_ENTRY_COUNT)
		.filter(({ measuredAt }) => measuredAt > newestUnloadedTimestamp);
}

/**
 * Returns the newest headline value or pair; without one, the newest entry's first value.
 * `entries` is newest first.
 */
export function findLastValues(
	topic: TopicSnapshot,
	entries: readonly Entry[],
): LastValues | undefined {
	const lookups = getHeadlineColumns(topic).map((column) => ({
		column,
		getValue: createValueLookup(topic, column, entries),
	}));
	for (const entry of entries) {
		const columnValues = lookups.flatMap(({ column, getValue }) => {
			const value = getValue(entry);
			return value === undefined ? [] : { column, value };
		});
		if (columnValues.length > 0) return { entry, columnValues, isHeadline: true };
	}
	const [entry] = entries;
	if (!entry) return undefined;
	return {
		entry,
		columnValues: getSummaryValues(topic, entry.values).slice(0, 1),
		isHeadline: false,
	};
}

function sumByDayStart(points: readonly DataPoint[]): Map<number, number> {
	return rollup(
		points,
		(dayPoints) => sum(dayPoints, ({ value }) => value),
		({ timestamp }) => getDayStart(timestamp),
	);
}

/**
 * Returns the numbers that a topic's banner draws, oldest first: the values of a level, the daily
 * totals of an amount, the daily use of a meter, or else daily counts. They come from those of
 * `entries`, newest first, that share the name of the last value.
 */
export function listBannerValues(topic: TopicSnapshot, entries: readonly Entry[]): number[] {
	const lastValues = findLastValues(topic, entries);
	if (!lastValues) return [];
	const column = lastValues.columnValues[0]?.column;
	const namedEntries = entries
		.filter(createSameNameFilter(topic, lastValues.entry.values))
		.reverse();

	if (!column || !isNumericField(column)) {
		const countByDayStart = sumByDayStart(
			namedEntries.map(({ measuredAt, values }) => ({
				timestamp: measuredAt,
				value: column && values[column.id] === false ? 0 : 1,
			})),
		);
		return range(1 - BANNER_VALUE_COUNT, 1).map(
			(dayOffset) =>
				countByDayStart.get(getDayStart(lastValues.entry.measuredAt, dayOffset)) ?? 0,
		);
	}

	const readValue = createComparableReader(topic, column);
	const points = namedEntries.flatMap((entry) => {
		const value = readValue(entry);
		return value === undefined ? [] : { timestamp: entry.measuredAt, value };
	});
	const values =
		getSeriesKind(column) === 'amount'
			? [...sumByDayStart(points).values()]
			: points.map(({ value }) => value);
	return values.slice(-BANNER_VALUE_COUNT);
}
