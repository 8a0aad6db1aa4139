import { extractDataPoints } from '@/domain/chart/data-points';
import { getHeadlineColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { formatDifferenceFromMean } from '@/domain/helpers/helper-format';
import { computeDifferenceFromMean } from '@/domain/helpers/stat';
import { getWindowInterval, getWindowPoints } from '@/domain/helpers/window';
import { getTopicEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { useCurrentTime } from './use-current-time';
import { useFormatter } from './use-formatter';
import { useJournal } from './use-journal';

const AVERAGE_WINDOW_DAYS = 30;

/**
 * Returns text such as "1.4 s under your average" by headline field id. A field has none if the
 * entry was received, or if no other entry of the last 30 days has a value.
 */
export function useAverageComparisons(
	entry: Entry,
	topic: TopicSnapshot,
): ReadonlyMap<string, string> {
	const formatter = useFormatter();
	const interval = getWindowInterval(AVERAGE_WINDOW_DAYS, useCurrentTime());
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const entryList = useJournal((state) => getTopicEntryList(state, entry.topicId));
	const textByFieldId = new Map<string, string>();
	if (!isFullyLoaded || entry.origin !== 'own') return textByFieldId;

	for (const column of getHeadlineColumns(topic)) {
		const [point] = extractDataPoints([entry], column);
		const difference =
			point && computeDifferenceFromMean(point, getWindowPoints(entryList, column, interval));
		if (difference === undefined) continue;
		textByFieldId.set(column.id, formatDifferenceFromMean(formatter, column, difference));
	}
	return textByFieldId;
}
