import { greatest } from 'd3-array';

import { isOneTapEntry } from '@/domain/one-tap';
import { isActiveTopic, sortTopics, type Topic } from '@/domain/topic';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';

import { useJournal } from './use-journal';

/** Returns all topics, archived ones included, in the user's order. */
export function useTopics(): readonly Topic[] {
	return sortTopics(useJournal((state) => state.topics).values());
}

/** Returns the topics that are not archived, in the user's order. */
export function useActiveTopics(): readonly Topic[] {
	return useTopics().filter(isActiveTopic);
}

export function useArchivedTopics(): readonly Topic[] {
	return useTopics().filter((topic) => !isActiveTopic(topic));
}

function getLastUsedAt(state: JournalState, topic: Topic): number {
	const [newestEntry] = getTopicEntryList(state, topic.id).getNewest(1);
	if (!newestEntry || isOneTapEntry(topic, newestEntry)) return topic.createdAt;
	return Math.max(topic.createdAt, newestEntry.measuredAt);
}

/** Returns the active topic that was last created, or logged other than by one tap. */
export function useLastLoggedTopic(): Topic | undefined {
	const topics = useActiveTopics();
	return useJournal((state) => greatest(topics, (topic) => getLastUsedAt(state, topic)));
}
