import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { getTypeTraits } from './fields/field-behavior';
import { listFormulas } from './formulas/calculated-fields';
import { type Calculation, createFormulaColumn } from './formulas/formula-column';

/** A stored or calculated field, as screens, helpers and queries read it. */
export interface Column extends FieldDef {
	readonly calculation?: Calculation;
}

const formulaColumnsByTopic = new WeakMap<TopicSnapshot, readonly Column[]>();

export function isNumericField({ type }: FieldDef): boolean {
	return getTypeTraits(type).isNumeric;
}

export function getVisibleFields(topic: TopicSnapshot): FieldDef[] {
	return topic.fields.filter((field) => !field.isHidden);
}

/** Compiles a topic's formulas once. An invalid formula has no column. */
export function getFormulaColumns(topic: TopicSnapshot): readonly Column[] {
	let columns = formulaColumnsByTopic.get(topic);
	if (!columns) {
		columns = listFormulas(topic).flatMap(
			(formula) => createFormulaColumn(formula, topic.fields) ?? [],
		);
		formulaColumnsByTopic.set(topic, columns);
	}
	return columns;
}

/** Returns the visible fields, followed by the formulas. */
export function getColumns(topic: TopicSnapshot): Column[] {
	return [...getVisibleFields(topic), ...getFormulaColumns(topic)];
}

/** Returns `getColumns(topic)` with the entry name first, since it identifies a table's row. */
export function getColumnsWithNameFirst(topic: TopicSnapshot): Column[] {
	const columns = getColumns(topic);
	return [
		...columns.filter(({ isEntryName }) => isEntryName),
		...columns.filter(({ isEntryName }) => !isEntryName),
	];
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

/** Whether `column` is a formula that uses a field's change since the previous entry. */
export function needsEarlierEntries({ calculation }: Column): boolean {
	return calculation !== undefined && calculation.changedFields.length > 0;
}

/** A column that needs earlier entries has a value only if `values` is from `resolveEntryValues`. */
export function getColumnValue(column: Column, values: FieldValues): FieldValue | undefined {
	const { calculation } = column;
	return calculation && !needsEarlierEntries(column)
		? calculation.computeValue(values)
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
