import { type Column, getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import { createSameNameFilter } from '@/domain/fields/entry-name';
import type { TimeSlicer } from '@/domain/time-slicer';
import { MAX_TIMESTAMP, MIN_TIMESTAMP } from '@tare/protocol/limits';

import { createComparableReader } from './comparable-value';
import type { SeriesPoint, SeriesSource } from './series';

const RECENT_VALUE_COUNT = 14;

interface RankRequest {
	/** Must be fully loaded, or a record could be claimed in error. */
	readonly source: SeriesSource;
	readonly entry: Entry;
}

/** One of an entry's values among those of the earlier entries of its name. */
export interface EntryRank {
	readonly column: Column;
	/** For a meter, every value here is a use per day. */
	readonly value: number;
	readonly previousPoint: SeriesPoint | undefined;
	/** Oldest first, ending with `value`. */
	readonly recentValues: readonly number[];
	readonly earlierCount: number;
	/** The numbers of earlier values that are below and above `value`. */
	readonly lowerCount: number;
	readonly higherCount: number;
	readonly hasLaterHigherValue: boolean;
	readonly hasLaterLowerValue: boolean;
}

async function rankValue(
	{ source: { topic, entryList }, entry }: RankRequest,
	column: Column,
	slicer: TimeSlicer,
): Promise<EntryRank | undefined> {
	const hasSameName = createSameNameFilter(topic, entry.values);
	const readValue = createComparableReader(topic, column);
	const points: SeriesPoint[] = [];
	let entryIndex = -1;
	const entries = entryList.getBetween({ start: MIN_TIMESTAMP, end: MAX_TIMESTAMP }).reverse();
	await slicer.visitItems(entries, (otherEntry) => {
		const value = hasSameName(otherEntry) ? readValue(otherEntry) : undefined;
		if (value === undefined) return;
		if (otherEntry.id === entry.id) entryIndex = points.length;
		points.push({ timestamp: otherEntry.measuredAt, value, entry: otherEntry });
	});
	const value = points[entryIndex]?.value;
	if (value === undefined) return undefined;

	const earlier = { lowerCount: 0, higherCount: 0 };
	const later = { lowerCount: 0, higherCount: 0 };
	await slicer.visitItems(points, (point, index) => {
		const counts = index < entryIndex ? earlier : later;
		if (point.value < value) counts.lowerCount += 1;
		if (point.value > value) counts.higherCount += 1;
	});
	const recentPoints = points.slice(
		Math.max(0, entryIndex + 1 - RECENT_VALUE_COUNT),
		entryIndex + 1,
	);
	return {
		column,
		value,
		previousPoint: points[entryIndex - 1],
		recentValues: recentPoints.map((point) => point.value),
		earlierCount: entryIndex,
		...earlier,
		hasLaterHigherValue: later.higherCount > 0,
		hasLaterLowerValue: later.lowerCount > 0,
	};
}

/** Ranks the entry's headline values or, if it has none, the first number on its card. */
export async function rankEntry(request: RankRequest, slicer: TimeSlicer): Promise<EntryRank[]> {
	const { source, entry } = request;

	async function rankColumns(columns: readonly Column[]): Promise<EntryRank[]> {
		const ranks: EntryRank[] = [];
		for (const column of columns) {
			const rank = await rankValue(request, column, slicer);
			if (rank) ranks.push(rank);
		}
		return ranks;
	}

	// Entry detail is painted first, however long the topic is.
	await slicer.startNextSlice();
	const headlineRanks = await rankColumns(
		getHeadlineColumns(source.topic).filter(isNumericField),
	);
	if (headlineRanks.length > 0) return headlineRanks;
	const cardColumns = getSummaryValues(source.topic, entry.values).map(({ column }) => column);
	return rankColumns(cardColumns.filter(isNumericField).slice(0, 1));
}
