import { useShallow } from 'zustand/react/shallow';

import { getHeadlineColumns, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { computeDifferenceFromMean } from '@/domain/series/difference-from-mean';
import { getWindowInterval } from '@/domain/series/period';
import type { JournalState } from '@/stores/journal-state';
import { getSeriesSource } from '@/stores/series-source';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { describeDifferenceFromMean } from './helpers/average-text';
import { useCurrentTime } from './use-current-time';
import { useFormatter } from './use-formatter';
import { useJournal } from './use-journal';

const AVERAGE_WINDOW_DAYS = 30;

/**
 * Returns text such as "1.4 s under your average" by headline field id. A field has none if the
 * entry was received, or if no other entry of its name in the last 30 days has a value.
 */
export function useAverageComparisons(
	entry: Entry,
	snapshot: TopicSnapshot,
): ReadonlyMap<string, string> {
	const formatter = useFormatter();
	const interval = getWindowInterval(AVERAGE_WINDOW_DAYS, useCurrentTime());
	const source = useJournal(
		useShallow((state: JournalState) => {
			const topic = state.topics.get(entry.topicId);
			return topic && state.isFullyLoaded ? getSeriesSource(state, topic) : undefined;
		}),
	);
	const textByFieldId = new Map<string, string>();
	if (!source) return textByFieldId;

	for (const column of getHeadlineColumns(snapshot).filter(isNumericField)) {
		const difference = computeDifferenceFromMean(source, column, entry, interval);
		if (difference === undefined) continue;
		textByFieldId.set(column.id, describeDifferenceFromMean(formatter, column, difference));
	}
	return textByFieldId;
}
