import BTree from 'sorted-btree';

import { type Column, getColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { FieldValue } from '@tare/protocol/field';

import { findColumn, type QuerySource, type SortOrder } from './library-query';
import { normalizeSearchText } from './search-text';

function getSortKey(column: Column, entry: Entry): FieldValue | undefined {
	const value = getColumnValue(column, entry.values);
	return typeof value === 'string' ? normalizeSearchText(value) : value;
}

function compareAscending(left: FieldValue, right: FieldValue): number {
	if (left === right) return 0;
	return left < right ? -1 : 1;
}

function compareDescending(left: FieldValue, right: FieldValue): number {
	return compareAscending(right, left);
}

/** In a sort by field, equal values stay newest first, and entries without a value come last. */
export async function sortEntries(
	{ entries, topics }: QuerySource,
	{ field, direction }: SortOrder,
	slicer: TimeSlicer,
): Promise<readonly Entry[]> {
	const isAscending = direction === 'ascending';
	const column = field && findColumn(topics, field);
	if (!column) return isAscending ? entries.slice().reverse() : entries;

	// Insertion into a tree can pause between entries, which Array.prototype.sort cannot.
	const groupByKey = new BTree<FieldValue, Entry[]>(
		undefined,
		isAscending ? compareAscending : compareDescending,
	);
	const entriesWithoutValue: Entry[] = [];
	await slicer.visitItems(entries, (entry) => {
		const key = entry.topicId === field.topicId ? getSortKey(column, entry) : undefined;
		const group = key === undefined ? entriesWithoutValue : groupByKey.get(key);
		if (group) group.push(entry);
		else if (key !== undefined) groupByKey.set(key, [entry]);
	});

	const sortedEntries: Entry[] = [];
	await slicer.visitItems(groupByKey.valuesArray(), (group) => {
		for (const entry of group) sortedEntries.push(entry);
	});
	return sortedEntries.concat(entriesWithoutValue);
}
