import type { FieldDef, FieldValue, FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type Column, getColumnValue, getFormulaColumns, needsEarlierEntries } from './columns';
import { createSameNameFilter, findEntryNameField, getEntryNameKey } from './fields/entry-name';
import { type FieldChange, type Measurement, ReadingHistory } from './fields/reading-history';

// A reader must be called for each entry of its topic, oldest first. `earlierEntries` are those
// before the first one, newest first; they are iterated once per entry name, and only as far as needed.

/**
 * Returns a reader of each entry's change in `field` since the previous entry of the same name.
 * `operandFields` are those of the formula that uses the change, if any.
 */
export function createChangeReader(
	topic: TopicSnapshot,
	field: FieldDef,
	earlierEntries: Iterable<Measurement> = [],
	operandFields: readonly FieldDef[] = [],
): (entry: Measurement) => FieldChange | undefined {
	const nameField = findEntryNameField(topic);
	const amountFields = operandFields.filter(({ meaning }) => meaning === 'amount');
	const historyByNameKey = new Map<string, ReadingHistory>();
	return (entry) => {
		const nameKey = getEntryNameKey(nameField, entry.values);
		let history = historyByNameKey.get(nameKey);
		if (!history) {
			history = new ReadingHistory(field, amountFields);
			history.addEarlierEntries(earlierEntries, createSameNameFilter(topic, entry.values));
			historyByNameKey.set(nameKey, history);
		}
		return history.addEntry(entry);
	};
}

/** Returns a reader of each entry's value in `column`. */
export function createValueReader(
	topic: TopicSnapshot,
	column: Column,
	earlierEntries: Iterable<Measurement> = [],
): (entry: Measurement) => FieldValue | undefined {
	const { calculation } = column;
	if (!calculation || !needsEarlierEntries(column)) {
		return (entry) => getColumnValue(column, entry.values);
	}

	const changeReaders = calculation.changedFields.map((field) => ({
		fieldId: field.id,
		readChange: createChangeReader(topic, field, earlierEntries, calculation.operandFields),
	}));
	const changes: Record<string, number | undefined> = {};
	return (entry) => {
		for (const { fieldId, readChange } of changeReaders) {
			changes[fieldId] = readChange(entry)?.amount;
		}
		return calculation.computeValue(entry.values, changes);
	};
}

/** Returns a function that reads `column` of `entries`, a whole topic newest first, in any order. */
export function createValueLookup(
	topic: TopicSnapshot,
	column: Column,
	entries: readonly Measurement[],
): (entry: Measurement) => FieldValue | undefined {
	const readValue = createValueReader(topic, column);
	if (!needsEarlierEntries(column)) return readValue;

	const valueByEntry = new Map<Measurement, FieldValue | undefined>();
	for (const entry of [...entries].reverse()) valueByEntry.set(entry, readValue(entry));
	return (entry) => valueByEntry.get(entry);
}

/**
 * Returns the values of `entry` with the result of each formula that needs `earlierEntries`, under
 * the formula's id, where `getColumnValue` finds it. The result is for reading, never for saving.
 */
export function resolveEntryValues(
	topic: TopicSnapshot,
	entry: Measurement,
	earlierEntries: Iterable<Measurement>,
): FieldValues {
	let { values } = entry;
	for (const column of getFormulaColumns(topic).filter(needsEarlierEntries)) {
		const value = createValueReader(topic, column, earlierEntries)(entry);
		if (value !== undefined) values = { ...values, [column.id]: value };
	}
	return values;
}
