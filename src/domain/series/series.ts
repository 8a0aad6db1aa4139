import { bisector } from 'd3-array';

import { type Aggregation, getAggregation } from '@/domain/aggregation';
import { type Column, needsEarlierEntries } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { Topic } from '@/domain/topic';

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

/** Whether every entry that the series depends on is loaded. */
export function isSeriesLoaded(
	{ newestUnloadedTimestamp }: SeriesSource,
	column: Column,
	interval: TimeInterval,
): boolean {
	if (newestUnloadedTimestamp === undefined) return true;
	// The previous entry of the same name can be of any age.
	if (getSeriesKind(column) === 'meter' || needsEarlierEntries(column)) return false;
	return interval.start > newestUnloadedTimestamp;
}
