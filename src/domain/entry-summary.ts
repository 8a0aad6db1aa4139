import type { FieldValues } from '@tare/protocol/field';
import { MAX_CARD_VALUE_COUNT } from '@tare/protocol/limits';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import {
	type Column,
	type ColumnValue,
	getColumns,
	getColumnValues,
	isNumericField,
} from './columns';

const FIRST_SENTENCE_PATTERN = /^.*?(?:\.\s+|\n\s*|$)/;
const WORD_PATTERN = /\p{L}+/gu;
/** Anything else, such as an emoji or a question mark, says more than the values do. */
const NOTATION_PATTERN = /^[\p{L}\d\s.,:/@%°×-]+$/u;
const NOTATION_WORDS = ['and', 'at', 'in', 'h', 'm', 'min', 's', 'x'];

function getSummaryPriority({ headlineFieldIds }: TopicSnapshot, column: Column): number {
	const { id, calculation } = column;
	if (headlineFieldIds.includes(id)) return 3;
	if (calculation?.operandFields.some((field) => headlineFieldIds.includes(field.id))) return 2;
	return isNumericField(column) ? 1 : 0;
}

/**
 * Returns the values that represent an entry, apart from its name: those that the user picked, in
 * that order. If it has none of them, it prefers the headline, then values calculated from the
 * headline, then numeric ones, in field order.
 */
function selectSummaryValues(topic: TopicSnapshot, values: FieldValues): ColumnValue[] {
	const columns = getColumns(topic).filter(({ isEntryName }) => !isEntryName);
	const columnValues = getColumnValues(columns, values);
	const { cardFieldIds = [] } = 'formulas' in topic ? topic : {};
	const pickedValues = cardFieldIds.flatMap((fieldId) =>
		columnValues.filter(({ column }) => column.id === fieldId),
	);
	if (pickedValues.length > 0) return pickedValues;

	const selectedValues = [3, 2, 1, 0]
		.flatMap((priority) =>
			columnValues.filter(({ column }) => getSummaryPriority(topic, column) === priority),
		)
		.slice(0, MAX_CARD_VALUE_COUNT);
	return columnValues.filter((columnValue) => selectedValues.includes(columnValue));
}

/** Returns the values that represent an entry. That of `featuredFieldId` displaces the last one. */
export function getSummaryValues(
	topic: TopicSnapshot,
	values: FieldValues,
	featuredFieldId?: string,
): ColumnValue[] {
	const summaryValues = selectSummaryValues(topic, values);
	if (!featuredFieldId || summaryValues.some(({ column }) => column.id === featuredFieldId)) {
		return summaryValues;
	}
	const featuredValues = getColumnValues(
		getColumns(topic).filter(({ id, isEntryName }) => id === featuredFieldId && !isEntryName),
		values,
	);
	return [
		...summaryValues.slice(0, MAX_CARD_VALUE_COUNT - featuredValues.length),
		...featuredValues,
	];
}

function listWords(text: string): string[] {
	return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/**
 * Returns `note` without its first sentence if that only lists values, as "121/78, pulse 64" does,
 * or undefined if nothing remains.
 */
export function getSummaryNote(
	topic: TopicSnapshot,
	values: FieldValues,
	note = '',
): string | undefined {
	const [firstSentence = ''] = FIRST_SENTENCE_PATTERN.exec(note) ?? [];
	const filledFields = topic.fields.filter(
		(field) => isNumericField(field) && values[field.id] !== undefined,
	);
	const fieldWords = filledFields.flatMap(({ name, unit, aliases }) =>
		listWords([name, unit, ...aliases].join(' ')),
	);
	const isValueList =
		filledFields.length > 0 &&
		NOTATION_PATTERN.test(firstSentence) &&
		listWords(firstSentence).every(
			(word) => fieldWords.includes(word) || NOTATION_WORDS.includes(word),
		);
	return (isValueList ? note.slice(firstSentence.length) : note) || undefined;
}
