import { bisector } from 'd3-array';

import { type Aggregation, getAggregation } from '@/domain/aggregation';
import { type Column, needsEarlierEntries } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { findEntryNameField } from '@/domain/fields/entry-name';
import type { Topic } from '@/domain/topic';
import { createChangeReader, createValueReader } from '@/domain/value-reader';

import type { TimeInterval } from './period';

export interface DataPoint {
	readonly timestamp: number;
	readonly value: number;
}

export interface SeriesPoint extends DataPoint {
	/** For a meter, the reading that revealed this use. */
	readonly entry: Entry;
	/** The denominator of a quotient. Weighting by it makes the mean total ÷ total. */
	readonly weight?: number;
	/** A meter's use on a day before its reading. It counts as no entry. */
	readonly isInterpolated?: boolean;
}

export interface Series {
	readonly column: Column;
	readonly interval: TimeInterval;
	/** Oldest first. A yes or a counted entry is 1, a no is 0, and a meter's values are its use. */
	readonly points: readonly SeriesPoint[];
	/** When the absence of points means a total of zero rather than an unknown one. */
	readonly coverage: readonly TimeInterval[];
}

interface EntryReader {
	readonly entryCount: number;
	getNewest(entryCount: number): Entry[];
	/** Newest first. */
	getBetween(interval: TimeInterval): Entry[];
	/** Newest first. */
	iterateBefore(timestamp: number): Iterable<Entry>;
	/** Oldest first. */
	iterateAfter(timestamp: number): Iterable<Entry>;
	getOldest(): Entry | undefined;
}

/** The entries that count in a topic's figures. */
export interface SeriesSource {
	readonly topic: Topic;
	readonly entryList: EntryReader;
	/** `entryList` may have other people's entries, which have a `source`. */
	readonly isShared?: boolean;
	/** Entries measured up to this time may be missing. Absent once all are loaded. */
	readonly newestUnloadedTimestamp?: number;
}

/** The column whose series counts a topic's entries. Screens supply its name. */
export const ENTRY_COUNT_COLUMN: Column = {
	id: 'entry-count',
	name: '',
	type: 'bool',
	required: false,
	aliases: [],
};

/** Finds a timestamp in points that are oldest first. */
export const timestampBisector = bisector((point: DataPoint) => point.timestamp);

export function getSeriesKind(column: Column): Aggregation['kind'] {
	return getAggregation(column).kind;
}

/** Whether the column is summarised by its total, rather than by its mean. */
export function isAdditive(column: Column): boolean {
	return ['amount', 'meter', 'count'].includes(getSeriesKind(column));
}

/** Returns the column whose series holds a meter's readings instead of its use. */
export function getReadingColumn(column: Column): Column {
	return getSeriesKind(column) === 'meter' ? { ...column, meaning: 'level' } : column;
}

/** Extends `interval` to the next accepted reading, which reveals a meter's use up to its end. */
export function getReadingInterval(
	{ topic, entryList }: SeriesSource,
	column: Column,
	interval: TimeInterval,
): TimeInterval {
	// Any later entry can be the next reading of another name.
	if (findEntryNameField(topic)) return { ...interval, end: Infinity };
	const readChange = createChangeReader(topic, column, entryList.iterateBefore(interval.end + 1));
	for (const entry of entryList.iterateAfter(interval.end)) {
		if (readChange(entry)) return { ...interval, end: entry.measuredAt };
	}
	return interval;
}

/** Whether the earlier readings that the changes in `interval` count from are loaded. */
function areBaselinesLoaded(source: SeriesSource, column: Column, interval: TimeInterval): boolean {
	const { topic, entryList, newestUnloadedTimestamp = -Infinity } = source;
	let needsUnloadedEntry = false;
	// A reader stops iterating once it has enough readings, so only one that lacks some gets to the end.
	const loadedEntries = {
		*[Symbol.iterator](): Iterator<Entry> {
			for (const entry of entryList.iterateBefore(interval.start)) {
				if (entry.measuredAt <= newestUnloadedTimestamp) break;
				yield entry;
			}
			needsUnloadedEntry = true;
		},
	};
	const isMeter = getSeriesKind(column) === 'meter';
	const createReader = isMeter ? createChangeReader : createValueReader;
	const readEntry = createReader(topic, column, loadedEntries);
	const entryInterval = isMeter ? getReadingInterval(source, column, interval) : interval;
	return entryList
		.getBetween(entryInterval)
		.reverse()
		.every((entry) => {
			readEntry(entry);
			return !needsUnloadedEntry;
		});
}

/** Whether every entry that the series depends on is loaded. */
export function isSeriesLoaded(
	source: SeriesSource,
	column: Column,
	interval: TimeInterval,
): boolean {
	const { newestUnloadedTimestamp } = source;
	if (newestUnloadedTimestamp === undefined) return true;
	if (interval.start <= newestUnloadedTimestamp) return false;
	const hasChanges = getSeriesKind(column) === 'meter' || needsEarlierEntries(column);
	return !hasChanges || areBaselinesLoaded(source, column, interval);
}
