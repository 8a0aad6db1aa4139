import { getAggregation } from '@/domain/aggregation';
import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';
import { createChangeReader, createValueReader } from '@/domain/value-reader';

import { getDayStart, type TimeInterval } from './period';
import {
	ENTRY_COUNT_COLUMN,
	getSeriesKind,
	type Series,
	type SeriesPoint,
	type SeriesSource,
	timestampBisector,
} from './series';
import { extendCoverage, spreadUse } from './spread-use';

/** Call `addEntry` with each of `entries`, oldest first, then `getSeries`. */
interface SeriesBuilder {
	/** Newest first. */
	readonly entries: Entry[];
	readonly addEntry: (entry: Entry) => void;
	readonly getSeries: () => Series;
}

function createValueBuilder(
	{ topic, entryList }: SeriesSource,
	column: Column,
	interval: TimeInterval,
): SeriesBuilder {
	function createReader(readColumn: Column): (entry: Entry) => unknown {
		if (readColumn.id === ENTRY_COUNT_COLUMN.id) return () => 1;
		return createValueReader(topic, readColumn, entryList.iterateBefore(interval.start));
	}

	const aggregation = getAggregation(column);
	const readValue = createReader(column);
	const readWeight = aggregation.kind === 'quotient' && createReader(aggregation.denominator);
	const oldestEntry = entryList.getOldest();
	const coverage = oldestEntry
		? [{ start: getDayStart(oldestEntry.measuredAt), end: Infinity }]
		: [];
	const points: SeriesPoint[] = [];
	return {
		entries: entryList.getBetween(interval),
		addEntry(entry) {
			// Both readers remember the previous entry, so each must see every one.
			const storedValue = readValue(entry);
			const weight = readWeight ? Number(readWeight(entry)) : undefined;
			const value = typeof storedValue === 'boolean' ? Number(storedValue) : storedValue;
			if (typeof value !== 'number') return;
			points.push({ timestamp: entry.measuredAt, value, entry, weight });
		},
		getSeries: () => ({ column, interval, points, coverage }),
	};
}

function createMeterBuilder(
	{ topic, entryList }: SeriesSource,
	column: Column,
	interval: TimeInterval,
): SeriesBuilder {
	const readChange = createChangeReader(topic, column, entryList.iterateBefore(interval.start));
	const points: SeriesPoint[] = [];
	const coverage: TimeInterval[] = [];
	return {
		// A later reading reveals the use up to the end of `interval`.
		entries: entryList.getBetween({ start: interval.start, end: Infinity }),
		addEntry(entry) {
			const { measuredAt } = entry;
			const change = readChange(entry);
			if (entry.values[column.id] === undefined) return;
			if (change) extendCoverage(coverage, { start: change.startTime, end: measuredAt });
			// A first, lower or replaced reading counts as an entry without use.
			const use = change ?? { amount: 0, startTime: measuredAt };
			for (const point of spreadUse(entry, use, interval)) insertPoint(points, point);
		},
		getSeries: () => ({ column, interval, points, coverage }),
	};
}

/** Keeps `points` oldest first, although the use of two named meters overlaps in time. */
function insertPoint(points: SeriesPoint[], point: SeriesPoint): void {
	if (point.timestamp >= (points.at(-1)?.timestamp ?? -Infinity)) points.push(point);
	else points.splice(timestampBisector.right(points, point.timestamp), 0, point);
}

function createBuilder(
	source: SeriesSource,
	column: Column,
	interval: TimeInterval,
): SeriesBuilder {
	return getSeriesKind(column) === 'meter'
		? createMeterBuilder(source, column, interval)
		: createValueBuilder(source, column, interval);
}

/** Returns the values of `column` within `interval`, as its meaning defines them. */
export function createSeries(source: SeriesSource, column: Column, interval: TimeInterval): Series {
	const { entries, addEntry, getSeries } = createBuilder(source, column, interval);
	entries.reverse().forEach(addEntry);
	return getSeries();
}

/** `createSeries` for an interval of any length. */
export async function createSeriesInSlices(
	source: SeriesSource,
	column: Column,
	interval: TimeInterval,
	slicer: TimeSlicer,
): Promise<Series> {
	await slicer.yieldIfDue();
	const { entries, addEntry, getSeries } = createBuilder(source, column, interval);
	await slicer.yieldIfDue();
	await slicer.visitItems(entries.reverse(), addEntry);
	return getSeries();
}
