import { describeValue } from '@/components/library/entry-text';
import {
	getColumnValues,
	getHeadlineColumns,
	getVisibleFields,
	isNumericField,
} from '@/domain/columns';
import { createSameNameFilter, getEntryName } from '@/domain/fields/entry-name';
import { formatFigure } from '@/domain/format/figure-format';
import type { Formatter } from '@/domain/format/formatter';
import { type FormattedValue, joinHeadlineValues } from '@/domain/format/value-format';
import type { DraftForm } from '@/hooks/entry-editor/use-entry-form';

interface EntryRowText {
	readonly name?: string;
	/** Whether none of the topic's recent entries has `name`. False for a topic's first entries. */
	readonly isNewName: boolean;
	readonly headline?: FormattedValue;
	/** Every value besides the name and the headline, so that none is saved unseen. */
	readonly valueTexts: readonly string[];
}

export function describeEntryRow(
	formatter: Formatter,
	{ topic, history, resolvedDraft: { values } }: DraftForm,
): EntryRowText {
	const name = getEntryName(topic, values);
	const headlineValues = getColumnValues(
		getHeadlineColumns(topic).filter(isNumericField),
		values,
	);
	const otherFields = getVisibleFields(topic).filter(
		({ id, isEntryName }) =>
			!isEntryName && !headlineValues.some(({ column }) => column.id === id),
	);
	const isKnownName = history.length === 0 || history.some(createSameNameFilter(topic, values));
	return {
		name,
		isNewName: name !== undefined && !isKnownName,
		headline: joinHeadlineValues(
			headlineValues.map(({ column, value }) => formatFigure(formatter, column, value)),
		),
		valueTexts: getColumnValues(otherFields, values).map((columnValue) =>
			describeValue(formatter, columnValue),
		),
	};
}
