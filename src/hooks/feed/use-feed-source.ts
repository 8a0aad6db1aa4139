import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { SeriesSource } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';
import { createSeriesSourceSelector } from '@/stores/series-source';

/** Like `useSeriesSource`, but with the topic's pending entries, so that a tap counts at once. */
export function useFeedSource(topic: Topic): SeriesSource {
	const selector = useMemo(() => createSeriesSourceSelector(topic), [topic]);
	const source = useJournal(selector);
	const pendingEntries = useJournal(
		useShallow((state: JournalState) =>
			[...state.pendingEntries.values()].filter(({ topicId }) => topicId === topic.id),
		),
	);
	return { ...source, entryList: source.entryList.applyChanges([], pendingEntries) };
}
