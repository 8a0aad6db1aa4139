import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type ColumnValue, getColumns, getColumnValues, isNumericField } from './columns';

const SUMMARY_VALUE_COUNT = 3;

/** Returns the values that represent an entry, in field order. Headline, then numeric ones win. */
export function getSummaryValues(topic: TopicSnapshot, values: FieldValues): ColumnValue[] {
	function getPriority({ column }: ColumnValue): number {
		if (topic.headlineFieldIds.includes(column.id)) return 2;
		return isNumericField(column) ? 1 : 0;
	}

	const columnValues = getColumnValues(getColumns(topic), values);
	const selectedValues = [2, 1, 0]
		.flatMap((priority) =>
			columnValues.filter((columnValue) => getPriority(columnValue) === priority),
		)
		.slice(0, SUMMARY_VALUE_COUNT);
	return columnValues.filter((columnValue) => selectedValues.includes(columnValue));
}
