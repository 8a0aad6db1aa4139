import { useJournal } from '@/hooks/use-journal';
import type { EntryList } from '@/stores/entry-list';
import { getTopicEntryList } from '@/stores/selectors';

/** Returns all of a topic's entries, or undefined until the background load ends. */
export function useLoadedEntryList(topicId: string): EntryList | undefined {
	return useJournal((state) =>
		state.isFullyLoaded ? getTopicEntryList(state, topicId) : undefined,
	);
}
