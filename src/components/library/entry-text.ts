import { msg } from '@lingui/core/macro';

import { type ColumnValue, getColumnValues, getHeadlineColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import { getEntryName } from '@/domain/fields/entry-name';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatStandaloneValue,
	formatValue,
	joinHeadlineValues,
} from '@/domain/format/value-format';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const NO_BREAK_SPACE = '\u00a0';

/** A longer pair can be wider than a row, so it gets a space at which to wrap. */
const MAX_UNSPACED_PAIR_LENGTH = 9;

/** Names the field of a bare number or a boolean, which would mean nothing alone. */
export function describeValue(formatter: Formatter, { column, value }: ColumnValue): string {
	const { text, unit } = formatStandaloneValue(formatter, column, value);
	if (unit) return text + NO_BREAK_SPACE + unit;
	const { isSelfDescribing } = getTypeTraits(column.type);
	return isSelfDescribing ? text : column.name + NO_BREAK_SPACE + text;
}

/** Returns "121/78 mmHg" for a headline pair with one unit, and otherwise undefined. */
function describePair(formatter: Formatter, pair: readonly ColumnValue[]): string | undefined {
	const values = pair.map(({ column, value }) => formatValue(formatter, column, value));
	const joinedValue =
		values[0]?.unit === values[1]?.unit ? joinHeadlineValues(values) : undefined;
	if (!joinedValue?.unit) return undefined;

	const { text, unit } = joinedValue;
	const separator = text.length > MAX_UNSPACED_PAIR_LENGTH ? `${NO_BREAK_SPACE}/ ` : '/';
	return text.replace('/', separator) + NO_BREAK_SPACE + unit;
}

/** Returns, for example, "Guji · 18 g · 40 g · 27 s", or the note of an entry without values. */
export function describeValues(formatter: Formatter, topic: TopicSnapshot, entry: Entry): string {
	const pairText = describePair(
		formatter,
		getColumnValues(getHeadlineColumns(topic), entry.values),
	);
	const valueTexts = getSummaryValues(topic, entry.values)
		.filter(({ column }) => !pairText || !topic.headlineFieldIds.includes(column.id))
		.map((columnValue) => describeValue(formatter, columnValue));
	if (pairText) valueTexts.unshift(pairText);
	const entryName = getEntryName(topic, entry.values);
	if (entryName) valueTexts.unshift(entryName);
	const emptyText = topic.fields.length === 0 ? '+1' : formatter.translate(msg`No values`);
	return valueTexts.length > 0
		? valueTexts.join(`${NO_BREAK_SPACE}· `)
		: (entry.rawText ?? emptyText);
}

/** Returns the topic's name, followed by the author of a received entry. */
export function describeTopic(topic: TopicSnapshot, { source }: Entry): string {
	return source ? `${topic.name} · ${source.authorName}` : topic.name;
}
