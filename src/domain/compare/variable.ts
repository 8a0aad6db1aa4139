import { listChartFields } from '@/domain/chart/chart-fields';
import { type Column, getColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { removeDuplicateTexts } from '@/domain/fields/choices';
import { createSameNameFilter, findEntryNameField, getEntryName } from '@/domain/fields/entry-name';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { countDays, createDayInterval, type TimeInterval } from '@/domain/series/period';
import { ENTRY_COUNT_COLUMN, type SeriesSource } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';

/** The names on offer come from this many of the newest entries. */
const NAME_SAMPLE_ENTRY_COUNT = 1000;
const MAX_NAME_COUNT = 40;

/** One side of a comparison. */
export interface Variable {
	readonly source: SeriesSource;
	readonly column: Column;
	/** Limits the variable to the entries of this name. */
	readonly entryName?: string;
}

export function isSameTopic(first: Variable, second: Variable): boolean {
	return first.source.topic.id === second.source.topic.id;
}

/** Returns the columns of `topic` that can be compared with `other`. Two texts cannot. */
export function listComparableColumns(topic: Topic, other?: Variable): Column[] {
	const excludedId = other?.source.topic.id === topic.id ? other.column.id : undefined;
	const isOtherText = other !== undefined && getTypeTraits(other.column.type).isText;
	return [...getColumns(topic), ENTRY_COUNT_COLUMN].filter(({ id, type }) => {
		const { isNumeric, isCategorical, isText } = getTypeTraits(type);
		return id !== excludedId && (isNumeric || isCategorical) && !(isText && isOtherText);
	});
}

export function getMainColumn(topic: Topic): Column {
	return listChartFields(topic)[0]?.columns[0] ?? ENTRY_COUNT_COLUMN;
}

/** Returns the whole days from the topic's first entry to its last. */
export function getLoggedInterval({ entryList }: SeriesSource): TimeInterval | undefined {
	const oldestEntry = entryList.getOldest();
	return (
		oldestEntry &&
		createDayInterval(oldestEntry.measuredAt, entryList.getNewest(1)[0]?.measuredAt)
	);
}

/**
 * Returns the column that stands for a topic beside another topic. One that is rated on a scale on
 * fewer than half of its days, such as a migraine, is compared by its occurrence.
 */
export function chooseDailyColumn(source: SeriesSource): Column {
	const column = getMainColumn(source.topic);
	const interval = getLoggedInterval(source);
	const isSparse = interval && source.entryList.entryCount < countDays(interval) / 2;
	return column.isScale && isSparse ? ENTRY_COUNT_COLUMN : column;
}

/** Returns the names of the topic's recent entries, newest first. */
export function listEntryNames({ topic, entryList }: SeriesSource): string[] {
	if (!findEntryNameField(topic)) return [];
	const names = entryList
		.getNewest(NAME_SAMPLE_ENTRY_COUNT)
		.flatMap(({ values }) => getEntryName(topic, values) ?? []);
	return removeDuplicateTexts(names).slice(0, MAX_NAME_COUNT);
}

/** Returns undefined if the variable includes every entry. */
export function createEntryFilter({
	source: { topic },
	entryName,
}: Variable): ((entry: Entry) => boolean) | undefined {
	if (entryName === undefined) return undefined;
	const nameField = findEntryNameField(topic);
	return nameField && createSameNameFilter(topic, { [nameField.id]: entryName });
}
