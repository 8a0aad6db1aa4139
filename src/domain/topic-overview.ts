import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type ColumnValue, getHeadlineColumns } from './columns';
import type { Entry } from './entry';
import { getSummaryValues } from './entry-summary';
import { createValueLookup } from './value-reader';

const BANNER_VALUE_COUNT = 16;
/** Exceeds `BANNER_VALUE_COUNT`, because an entry may lack the headline value. */
export const OVERVIEW_ENTRY_COUNT = 200;

interface TopicOverview {
	/** The newest headline value or pair; without one, the newest entry's first value. */
	readonly lastValues: readonly ColumnValue[];
	/** The recent values of the first column of `lastValues`, oldest first. */
	readonly bannerValues: readonly number[];
}

/** `entries` is newest first. */
export function getTopicOverview(topic: TopicSnapshot, entries: readonly Entry[]): TopicOverview {
	const columns = getHeadlineColumns(topic);
	const lookups = columns.map((column) => ({
		column,
		getValue: createValueLookup(topic, column, entries),
	}));
	const headlineEntry = entries.find((entry) =>
		lookups.some(({ getValue }) => getValue(entry) !== undefined),
	);
	const lastValues = headlineEntry
		? lookups.flatMap(({ column, getValue }) => {
				const value = getValue(headlineEntry);
				return value === undefined ? [] : { column, value };
			})
		: getSummaryValues(topic, entries[0]?.values ?? {}).slice(0, 1);
	const bannerColumn = lastValues[0]?.column;
	if (!bannerColumn) return { lastValues, bannerValues: [] };
	const numbers = entries
		.map(createValueLookup(topic, bannerColumn, entries))
		.filter((value) => typeof value === 'number');
	return {
		lastValues,
		bannerValues: numbers.slice(0, BANNER_VALUE_COUNT).reverse(),
	};
}
