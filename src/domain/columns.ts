import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { CalculatedField, TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { computeCalculatedValue, getCalculationResult } from './calculation';

/** A stored or calculated field, as screens, helpers and queries read it. */
export interface Column extends FieldDef {
	readonly calculation?: CalculatedField & { readonly scale: number };
}

export function isNumericField({ type }: FieldDef): boolean {
	return type === 'number' || type === 'duration';
}

export function getVisibleFields(topic: TopicSnapshot): FieldDef[] {
	return topic.fields.filter((field) => !field.isHidden);
}

function createCalculatedColumn(
	calculation: CalculatedField,
	fields: readonly FieldDef[],
): Column | undefined {
	const result = getCalculationResult(calculation, fields);
	if (!result) return undefined;
	return {
		id: calculation.id,
		name: calculation.name,
		type: result.type,
		unit: result.unit,
		required: false,
		aliases: [],
		calculation: { ...calculation, scale: result.scale ?? 1 },
	};
}

/** Returns the visible fields, followed by the calculated ones. */
export function getColumns(topic: TopicSnapshot): Column[] {
	const calculatedColumns = topic.calculatedFields.flatMap(
		(calculation) => createCalculatedColumn(calculation, topic.fields) ?? [],
	);
	return [...getVisibleFields(topic), ...calculatedColumns];
}

/** Returns the chosen headline column or pair; by default the first numeric column, or the first. */
export function getHeadlineColumns(topic: TopicSnapshot): Column[] {
	const columns = getColumns(topic);
	const chosenColumns = topic.headlineFieldIds.flatMap(
		(fieldId) => columns.find(({ id }) => id === fieldId) ?? [],
	);
	if (chosenColumns.length > 0) return chosenColumns;

	const defaultColumn = columns.find(isNumericField) ?? columns[0];
	return defaultColumn ? [defaultColumn] : [];
}

export function getColumnValue(column: Column, values: FieldValues): FieldValue | undefined {
	const { calculation } = column;
	return calculation
		? computeCalculatedValue(calculation, values, calculation.scale)
		: values[column.id];
}

export interface ColumnValue {
	readonly column: Column;
	readonly value: FieldValue;
}

/** Pairs each of `columns` with its value, leaving out those without one. */
export function getColumnValues(columns: readonly Column[], values: FieldValues): ColumnValue[] {
	return columns.flatMap((column) => {
		const value = getColumnValue(column, values);
		return value === undefined ? [] : [{ column, value }];
	});
}
