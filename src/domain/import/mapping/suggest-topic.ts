import { greatest } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import type { Sheet } from '@/domain/import/sheet';
import type { Topic } from '@/domain/topic';

import { createMatchScorer, MATCH_SCORES, summarizeColumn } from './score-match';

/** Returns the topic with the most fields that `sheet` names, if those are most of its fields. */
export function suggestTopic(
	sheet: Sheet,
	topics: readonly Topic[],
	locale: string,
): Topic | undefined {
	const columns = sheet.headers.map((_, columnIndex) => summarizeColumn(sheet, columnIndex));
	const candidates = topics.flatMap((topic) => {
		const fields = getVisibleFields(topic);
		const matchCount = fields.filter((field) =>
			columns
				.map(createMatchScorer(field, locale))
				.some((score) => score >= MATCH_SCORES.alias),
		).length;
		return matchCount * 2 > fields.length ? [{ topic, matchCount }] : [];
	});
	return greatest(candidates, ({ matchCount }) => matchCount)?.topic;
}
