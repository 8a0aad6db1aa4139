import type { ColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import type { Formatter } from '@/domain/format/formatter';
import { formatValue } from '@/domain/format/value-format';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const NO_BREAK_SPACE = '\u00a0';

/** Names the field of a bare number or a boolean, which would mean nothing alone. */
function describeValue(formatter: Formatter, { column, value }: ColumnValue): string {
	const { text, unit } = formatValue(formatter, column, value);
	if (unit) return text + NO_BREAK_SPACE + unit;
	const isNamed = column.type === 'number' || column.type === 'bool';
	return isNamed ? column.name + NO_BREAK_SPACE + text : text;
}

/** Returns, for example, "18 g · 40 g · 27 s", or the note of an entry without values. */
export function describeValues(formatter: Formatter, topic: TopicSnapshot, entry: Entry): string {
	const valueTexts = getSummaryValues(topic, entry.values).map((columnValue) =>
		describeValue(formatter, columnValue),
	);
	return valueTexts.length > 0
		? valueTexts.join(`${NO_BREAK_SPACE}· `)
		: (entry.rawText ?? 'No values');
}

/** Returns the topic's name, followed by the author of a received entry. */
export function describeTopic(topic: TopicSnapshot, { source }: Entry): string {
	return source ? `${topic.name} · ${source.authorName}` : topic.name;
}
