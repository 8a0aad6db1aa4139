import { range } from 'd3-array';

import { getAggregation } from '@/domain/aggregation';
import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';
import { createChangeReader, createValueReader } from '@/domain/value-reader';

import { getDayStart, type TimeInterval } from './period';
import {
	ENTRY_COUNT_COLUMN,
	getReadingInterval,
	getSeriesKind,
	type Series,
	type SeriesPoint,
	type SeriesSource,
	timestampBisector,
} from './series';
import { extendCoverage, spreadUse } from './spread-use';

/** The average number of entries that one step of `createSeriesInSlices` reads from the index. */
const BATCH_ENTRY_COUNT = 2000;

/** Call `addEntry` with each entry in `entryInterval`, oldest first, then `getSeries`. */
interface SeriesBuilder {
	readonly entryInterval: TimeInterval;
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
		entryInterval: interval,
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
	source: SeriesSource,
	column: Column,
	interval: TimeInterval,
): SeriesBuilder {
	const { topic, entryList } = source;
	const readChange = createChangeReader(topic, column, entryList.iterateBefore(interval.start));
	const points: SeriesPoint[] = [];
	const coverage: TimeInterval[] = [];
	return {
		entryInterval: getReadingInterval(source, column, interval),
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
	const { entryInterval, addEntry, getSeries } = createBuilder(source, column, interval);
	source.entryList.getBetween(entryInterval).reverse().forEach(addEntry);
	return getSeries();
}

/** Divides the part of `interval` that has entries into equal parts, oldest first. */
function listBatches({ entryList }: SeriesSource, interval: TimeInterval): TimeInterval[] {
	const start = Math.max(interval.start, entryList.getOldest()?.measuredAt ?? Infinity);
	const end = Math.min(interval.end, entryList.getNewest(1)[0]?.measuredAt ?? -Infinity);
	if (start > end) return [];
	const batchCount = Math.ceil(entryList.entryCount / BATCH_ENTRY_COUNT);
	const durationMs = Math.ceil((end + 1 - start) / batchCount);
	return range(start, end + 1, durationMs).map((batchStart) => ({
		start: batchStart,
		end: Math.min(batchStart + durationMs - 1, end),
	}));
}

/** `createSeries` for an interval of any length. */
export async function createSeriesInSlices(
	source: SeriesSource,
	column: Column,
	interval: TimeInterval,
	slicer: TimeSlicer,
): Promise<Series> {
	await slicer.yieldIfDue();
	const { entryInterval, addEntry, getSeries } = createBuilder(source, column, interval);
	for (const batch of listBatches(source, entryInterval)) {
		await slicer.visitItems(source.entryList.getBetween(batch).reverse(), addEntry);
	}
	return getSeries();
}
