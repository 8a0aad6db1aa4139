import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

/** Returns, for example, "18 g · 40 g · 27 s", or the note of an entry without values. */
export function describeValues(formatter: Formatter, topic: TopicSnapshot, entry: Entry): string {
	const valueTexts = getSummaryValues(topic, entry.values).map(({ column, value }) =>
		formatValueText(formatter, column, value),
	);
	return valueTexts.length > 0 ? valueTexts.join(' · ') : (entry.rawText ?? 'No values');
}

/** Returns the topic's name, followed by the author of a received entry. */
export function describeTopic(topic: TopicSnapshot, { source }: Entry): string {
	return source ? `${topic.name} · ${source.authorName}` : topic.name;
}
