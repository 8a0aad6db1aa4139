import { type Column, getColumns, getHeadlineColumns, needsEarlierEntries } from '@/domain/columns';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from '@/domain/series/series';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** A column, or a headline pair of levels that share one axis. */
export interface ChartField {
	readonly id: string;
	readonly columns: readonly [Column, ...Column[]];
}

function createChartField(...columns: [Column, ...Column[]]): ChartField {
	return { id: columns.map(({ id }) => id).join('/'), columns };
}

function canShareAxis(first: Column, second: Column): boolean {
	const areLevels = [first, second].every(
		(column) => getSeriesKind(column) === 'level' && !needsEarlierEntries(column),
	);
	return areLevels && first.type === second.type && first.unit === second.unit;
}

export const ENTRY_COUNT_FIELD = createChartField(ENTRY_COUNT_COLUMN);

/** Returns what a topic can chart: its headline first, and the count of its entries last. */
export function listChartFields(topic: TopicSnapshot): ChartField[] {
	const headlineColumns = getHeadlineColumns(topic);
	const singleFields = [...new Set([...headlineColumns, ...getColumns(topic)])]
		.filter((column) => getSeriesKind(column) !== 'none')
		.map((column) => createChartField(column));
	const [first, second] = headlineColumns;
	const pairFields =
		first && second && canShareAxis(first, second) ? [createChartField(first, second)] : [];
	return [...pairFields, ...singleFields, ENTRY_COUNT_FIELD];
}
