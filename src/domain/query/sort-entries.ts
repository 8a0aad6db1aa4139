import BTree from 'sorted-btree';

import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { FieldValue } from '@tare/protocol/field';

import { createColumnLookup, type EntrySubset, findColumn, type SortOrder } from './library-query';
import { normalizeSearchText } from './search-text';

function getSortKey(value: FieldValue | undefined): FieldValue | undefined {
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
	subset: EntrySubset,
	{ field, direction }: SortOrder,
	slicer: TimeSlicer,
): Promise<readonly Entry[]> {
	const { entries, topics } = subset;
	const isAscending = direction === 'ascending';
	const column = field && findColumn(topics, field);
	if (!column) return isAscending ? entries.slice().reverse() : entries;

	// Insertion into a tree can pause between entries, which Array.prototype.sort cannot.
	const groupByKey = new BTree<FieldValue, Entry[]>(
		undefined,
		isAscending ? compareAscending : compareDescending,
	);
	const getValue = await createColumnLookup(subset, field.topicId, column, slicer);
	const entriesWithoutValue: Entry[] = [];
	await slicer.visitItems(entries, (entry) => {
		const key = entry.topicId === field.topicId ? getSortKey(getValue(entry)) : undefined;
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
