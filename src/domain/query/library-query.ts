import { type Column, getColumns, getColumnValue, needsEarlierEntries } from '@/domain/columns';
import type { Entry, EntryOrigin } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';
import { createValueReader } from '@/domain/value-reader';
import type { FieldValue, FieldType } from '@tare/protocol/field';

import type { DateRange } from './date-range';
import type { TimeRange } from './time-range';
import type { ValueCondition } from './value-condition';

/** A visible or calculated field of one of the user's topics. */
export interface FieldReference {
	readonly topicId: string;
	readonly fieldId: string;
}

export interface FieldCondition extends FieldReference, ValueCondition {}

export interface SortOrder {
	/** Absent to sort by `measuredAt`. */
	readonly field?: FieldReference;
	readonly direction: 'ascending' | 'descending';
}

/** An empty list or an absent range excludes nothing. */
export interface LibraryQuery {
	readonly searchText: string;
	readonly topicIds: readonly string[];
	readonly origins: readonly EntryOrigin[];
	readonly dateRange?: DateRange;
	readonly timeRange?: TimeRange;
	/** Each applies only to the entries of its own topic, which must be in `topicIds`. */
	readonly conditions: readonly FieldCondition[];
	readonly sortOrder: SortOrder;
}

export type TopicMap = ReadonlyMap<string, Topic>;

export interface QuerySource {
	/** Newest first. */
	readonly entries: readonly Entry[];
	readonly topics: TopicMap;
}

/** Some of the journal's entries. A formula that uses a change also needs the others. */
export interface EntrySubset extends QuerySource {
	readonly allEntries: readonly Entry[];
}

export const NO_FILTERS: Omit<LibraryQuery, 'searchText' | 'sortOrder'> = {
	topicIds: [],
	origins: [],
	dateRange: undefined,
	timeRange: undefined,
	conditions: [],
};

export const DEFAULT_QUERY: LibraryQuery = {
	...NO_FILTERS,
	searchText: '',
	sortOrder: { direction: 'descending' },
};

export function hasFilters({ topicIds, origins, dateRange, timeRange }: LibraryQuery): boolean {
	return topicIds.length > 0 || origins.length > 0 || Boolean(dateRange ?? timeRange);
}

export function isOldestFirst({ field, direction }: SortOrder): boolean {
	return !field && direction === 'ascending';
}

/** Text starts from A; every other type starts with its greatest value. */
export function getInitialDirection(type: FieldType): SortOrder['direction'] {
	return getTypeTraits(type).isText ? 'ascending' : 'descending';
}

export function isDefaultQuery(query: LibraryQuery): boolean {
	const { searchText, sortOrder } = query;
	if (hasFilters(query) || searchText.trim() !== '') return false;
	return !sortOrder.field && sortOrder.direction === 'descending';
}

export function isSameField(left?: FieldReference, right?: FieldReference): boolean {
	return left?.topicId === right?.topicId && left?.fieldId === right?.fieldId;
}

export function isTopicIncluded(topicIds: readonly string[], topicId: string): boolean {
	return topicIds.length === 0 || topicIds.includes(topicId);
}

/** Returns a function that reads `column` from the entries of the topic `topicId`. */
export async function createColumnLookup(
	{ topics, allEntries }: EntrySubset,
	topicId: string,
	column: Column,
	slicer: TimeSlicer,
): Promise<(entry: Entry) => FieldValue | undefined> {
	const topic = topics.get(topicId);
	if (!topic || !needsEarlierEntries(column))
		return ({ values }) => getColumnValue(column, values);

	const readValue = createValueReader(topic, column);
	const valueByEntry = new Map<Entry, FieldValue | undefined>();
	await slicer.visitItems(allEntries.slice().reverse(), (entry) => {
		if (entry.topicId === topicId) valueByEntry.set(entry, readValue(entry));
	});
	return (entry) => valueByEntry.get(entry);
}

export function findColumn(topics: TopicMap, field: FieldReference): Column | undefined {
	const topic = topics.get(field.topicId);
	return topic && getColumns(topic).find(({ id }) => id === field.fieldId);
}

/** Adds `condition` unless the query has it already, and selects its topic. */
export function addCondition(query: LibraryQuery, condition: FieldCondition): LibraryQuery {
	const isDuplicate = query.conditions.some(
		(other) =>
			isSameField(other, condition) &&
			other.operator === condition.operator &&
			other.operand === condition.operand,
	);
	if (isDuplicate) return query;
	return {
		...query,
		topicIds: [...new Set([...query.topicIds, condition.topicId])],
		conditions: [...query.conditions, condition],
	};
}

/** Removes whatever refers to a deleted or deselected topic, or to a deleted or hidden field. */
export function pruneQuery(query: LibraryQuery, topics: TopicMap): LibraryQuery {
	const topicIds = query.topicIds.filter((topicId) => topics.has(topicId));
	const conditions = query.conditions.filter(
		(condition) => topicIds.includes(condition.topicId) && findColumn(topics, condition),
	);
	const { field } = query.sortOrder;
	const isSortOrderValid =
		!field ||
		(isTopicIncluded(topicIds, field.topicId) && findColumn(topics, field) !== undefined);
	const sortOrder = isSortOrderValid ? query.sortOrder : DEFAULT_QUERY.sortOrder;
	return { ...query, topicIds, conditions, sortOrder };
}
