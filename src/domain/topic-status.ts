import { type Column, type ColumnValue, getHeadlineColumns } from './columns';
import { createSameNameFilter, getEntryName } from './fields/entry-name';
import { getTypeTraits } from './fields/field-behavior';
import { parseMoneyUnit } from './format/money-format';
import { getOneTapIncrement } from './one-tap';
import { createSeries } from './series/create-series';
import { createDayInterval } from './series/period';
import {
	ENTRY_COUNT_COLUMN,
	getSeriesKind,
	isSeriesLoaded,
	type SeriesSource,
} from './series/series';
import { summarizePoints } from './series/summary';
import { findLastValues, listRecentEntries } from './topic-overview';
import { resolveStoredUnit } from './units/find-unit';

const NAME_INDEPENDENT_DIMENSIONS = ['energy', 'length', 'time'];

interface TodayStatus {
	readonly kind: 'today';
	readonly column: Column;
	readonly total: number;
	/** Present if the total covers only the entries of this name. */
	readonly entryName?: string;
	/** The time of the newest entry in the total. */
	readonly measuredAt?: number;
}

interface LastValueStatus {
	readonly kind: 'last-value';
	/** One value, or a pair. */
	readonly columnValues: readonly ColumnValue[];
	readonly entryName?: string;
	readonly measuredAt: number;
}

/** The figure on a topic's tile and card. It is `loading` while an entry that it needs may be missing. */
export type TopicStatus = TodayStatus | LastValueStatus | { readonly kind: 'loading' | 'empty' };

/** The calories of two dishes add up. The milligrams of two medicines do not. */
function isSummedAcrossNames({ type, unit = '' }: Column): boolean {
	return (
		!getTypeTraits(type).canHaveUnit ||
		parseMoneyUnit(unit) !== undefined ||
		NAME_INDEPENDENT_DIMENSIONS.includes(resolveStoredUnit(unit).dimension)
	);
}

function getTodayStatus(source: SeriesSource, column: Column, currentTime: number): TodayStatus {
	const { topic } = source;
	const dayPoints = createSeries(source, column, createDayInterval(currentTime)).points;
	const namingValues = topic.oneTapValues ?? dayPoints.at(-1)?.entry.values ?? {};
	const entryName = isSummedAcrossNames(column) ? undefined : getEntryName(topic, namingValues);
	const hasSameName = createSameNameFilter(topic, namingValues);
	const points = dayPoints.filter(({ entry }) => entryName === undefined || hasSameName(entry));
	return {
		kind: 'today',
		column,
		total: summarizePoints(points)?.sum ?? 0,
		entryName,
		measuredAt: points.filter(({ value }) => value !== 0).at(-1)?.timestamp,
	};
}

function getLastValueStatus(source: SeriesSource): TopicStatus {
	const { topic, newestUnloadedTimestamp } = source;
	const lastValues = findLastValues(topic, listRecentEntries(source));
	if (newestUnloadedTimestamp !== undefined && !lastValues?.isHeadline)
		return { kind: 'loading' };
	if (!lastValues) return { kind: 'empty' };

	const { entry, columnValues } = lastValues;
	const isNameShown = columnValues.some(({ column }) => column.isEntryName);
	const entryName = isNameShown ? undefined : getEntryName(topic, entry.values);
	return { kind: 'last-value', columnValues, entryName, measuredAt: entry.measuredAt };
}

/**
 * Returns today's count or total if the topic is counted, has a one-tap entry, or has an amount
 * as its headline and was logged today. Otherwise returns the last value.
 */
export function getTopicStatus(source: SeriesSource, currentTime: number): TopicStatus {
	const { topic } = source;
	const [headlineColumn = ENTRY_COUNT_COLUMN] = getHeadlineColumns(topic);
	const column = topic.oneTapValues ? getOneTapIncrement(topic).column : headlineColumn;
	const kind = getSeriesKind(column);
	if (kind !== 'amount' && kind !== 'count') return getLastValueStatus(source);
	if (!isSeriesLoaded(source, column, createDayInterval(currentTime))) return { kind: 'loading' };

	const status = getTodayStatus(source, column, currentTime);
	const showsZero = kind === 'count' || topic.oneTapValues !== undefined;
	return showsZero || status.measuredAt !== undefined ? status : getLastValueStatus(source);
}
