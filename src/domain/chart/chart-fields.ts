import { hasTotal } from '@/domain/aggregation';
import {
	type Column,
	getColumns,
	getColumnValue,
	getHeadlineColumns,
	isNumericField,
} from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** A numeric column, or a headline pair that shares one axis. */
export interface ChartField {
	readonly id: string;
	readonly label: string;
	readonly columns: readonly [Column, ...Column[]];
}

function createChartField(...columns: [Column, ...Column[]]): ChartField {
	return {
		id: columns.map(({ id }) => id).join('/'),
		label: columns.map(({ name }) => name).join(' / '),
		columns,
	};
}

/** Returns what a topic can chart, with its headline first. */
export function listChartFields(topic: TopicSnapshot): ChartField[] {
	const headlineColumns = getHeadlineColumns(topic).filter(isNumericField);
	const otherColumns = getColumns(topic).filter(
		(column) => isNumericField(column) && !headlineColumns.some(({ id }) => id === column.id),
	);
	const singleFields = [...headlineColumns, ...otherColumns].map((column) =>
		createChartField(column),
	);

	const [first, second] = headlineColumns;
	const isPairOnOneAxis = first && second?.type === first.type && second.unit === first.unit;
	return isPairOnOneAxis ? [createChartField(first, second), ...singleFields] : singleFields;
}

/** Returns the first of `fields` that has a value in `entries`, or else the first. */
export function chooseInitialField(
	fields: readonly ChartField[],
	entries: readonly Entry[],
): ChartField | undefined {
	const filledField = fields.find(({ columns: [column] }) =>
		entries.some(({ values }) => getColumnValue(column, values) !== undefined),
	);
	return filledField ?? fields[0];
}

/** A pair has no single total, and a sum of ratios or paces has no meaning. */
export function canTotalField({ columns }: ChartField): boolean {
	return columns.length === 1 && hasTotal(columns[0]);
}
