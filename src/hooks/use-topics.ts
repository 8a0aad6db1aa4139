import { useShallow } from 'zustand/react/shallow';

import type { Topic } from '@/domain/topic';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';

import { useJournal } from './use-journal';

function getLastUsedAt(state: JournalState, topic: Topic): number {
	const [newestEntry] = getTopicEntryList(state, topic.id).getNewest(1);
	return Math.max(topic.createdAt, newestEntry?.measuredAt ?? 0);
}

function selectTopics(state: JournalState): Topic[] {
	return [...state.topics.values()].sort(
		(left, right) => getLastUsedAt(state, right) - getLastUsedAt(state, left),
	);
}

/** Returns the user's topics, most recently used first. */
export function useTopics(): readonly Topic[] {
	return useJournal(useShallow(selectTopics));
}
