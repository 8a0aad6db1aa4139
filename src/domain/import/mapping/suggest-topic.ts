import { greatest } from 'd3-array';

import { getVisibleFields } from '@/domain/columns';
import type { Sheet } from '@/domain/import/sheet';
import type { Topic } from '@/domain/topic';

import { listFieldMatches } from './match-fields';
import { MATCH_SCORES } from './score-match';

/**
 * Returns the topic with the most fields that `sheet` names, if those are most of its fields. The
 * parts of a sheet differ only in their first column, so that must name the topic's first field.
 */
export function suggestTopic(
	sheet: Sheet,
	topics: readonly Topic[],
	locale: string,
): Topic | undefined {
	const isPart = sheet.partName !== undefined;
	const namedFields = new Set(
		listFieldMatches(sheet, topics.flatMap(getVisibleFields), locale)
			.filter(
				({ score, columnIndex }) =>
					score >= MATCH_SCORES.alias && (!isPart || columnIndex === 0),
			)
			.map(({ field }) => field),
	);
	const candidates = topics.flatMap((topic) => {
		const fields = getVisibleFields(topic).filter(
			({ required }, index) => !isPart || index === 0 || required,
		);
		const matchCount = fields.filter((field) => namedFields.has(field)).length;
		return matchCount * 2 > fields.length ? [{ topic, matchCount }] : [];
	});
	return greatest(candidates, ({ matchCount }) => matchCount)?.topic;
}
