import { type Column, type ColumnValue, getFormulaColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { Topic } from '@/domain/topic';
import { createValueReader } from '@/domain/value-reader';

import type { ConvertedTopic } from './convert-topic';
import { convertValues } from './unit-change';

export interface ValueChange {
	readonly before: ColumnValue;
	readonly after: ColumnValue;
}

function dependsOnFields(column: Column, fieldIds: readonly string[]): boolean {
	const fields = column.calculation?.operandFields ?? [column];
	return fields.some(({ id }) => fieldIds.includes(id));
}

function listLatestValues(
	topic: Topic,
	fieldIds: readonly string[],
	entries: readonly Entry[],
): ColumnValue[] {
	return [...topic.fields, ...getFormulaColumns(topic)]
		.filter((column) => dependsOnFields(column, fieldIds))
		.flatMap((column) => {
			const values = [...entries].reverse().map(createValueReader(topic, column));
			const value = values.findLast((candidate) => candidate !== undefined);
			return value === undefined ? [] : { column, value };
		});
}

/** Returns the latest value of each affected field and formula in `entries`, which are newest first. */
export function listExampleChanges(
	topic: Topic,
	{ topic: convertedTopic, conversion }: ConvertedTopic,
	entries: readonly Entry[],
): ValueChange[] {
	const convertedEntries = entries.map((entry) => ({
		...entry,
		values: convertValues(conversion, entry.values),
	}));
	const convertedValues = listLatestValues(convertedTopic, conversion.fieldIds, convertedEntries);
	return listLatestValues(topic, conversion.fieldIds, entries).flatMap((before) => {
		const after = convertedValues.find(({ column }) => column.id === before.column.id);
		return after ? { before, after } : [];
	});
}
