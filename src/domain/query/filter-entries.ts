import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';

import { getDateInterval } from './date-range';
import {
	createColumnLookup,
	type EntrySubset,
	findColumn,
	type LibraryQuery,
} from './library-query';
import { isInTimeRange } from './time-range';
import { createValuePredicate } from './value-condition';

type EntryPredicate = (entry: Entry) => boolean;

/** Returns one predicate per filter, the cheapest first. */
async function createPredicates(
	{ topicIds, origins, dateRange, timeRange, conditions }: LibraryQuery,
	subset: EntrySubset,
	currentTime: number,
	slicer: TimeSlicer,
): Promise<EntryPredicate[]> {
	const predicates: EntryPredicate[] = [];
	if (dateRange) {
		const { start, end } = getDateInterval(dateRange, currentTime);
		predicates.push(({ measuredAt }) => measuredAt >= start && measuredAt <= end);
	}
	if (topicIds.length > 0) predicates.push(({ topicId }) => topicIds.includes(topicId));
	if (origins.length > 0) predicates.push(({ origin }) => origins.includes(origin));
	for (const condition of conditions) {
		const column = findColumn(subset.topics, condition);
		if (!column) continue;
		const isMatch = createValuePredicate(column, condition);
		const getValue = await createColumnLookup(subset, condition.topicId, column, slicer);
		predicates.push((entry) => entry.topicId !== condition.topicId || isMatch(getValue(entry)));
	}
	if (timeRange) predicates.push(({ measuredAt }) => isInTimeRange(measuredAt, timeRange));
	return predicates;
}

/** Returns the entries that pass every filter of `query`, in their original order. */
export async function filterEntries(
	subset: EntrySubset,
	query: LibraryQuery,
	currentTime: number,
	slicer: TimeSlicer,
): Promise<readonly Entry[]> {
	let remainingEntries = subset.entries;
	for (const isMatch of await createPredicates(query, subset, currentTime, slicer)) {
		const matches: Entry[] = [];
		await slicer.visitItems(remainingEntries, (entry) => {
			if (isMatch(entry)) matches.push(entry);
		});
		remainingEntries = matches;
	}
	return remainingEntries;
}
