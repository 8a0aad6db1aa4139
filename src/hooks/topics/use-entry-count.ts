import { useJournal } from '@/hooks/use-journal';
import { getTopicEntryList } from '@/stores/selectors';

export function useEntryCount(topicId: string): number {
	return useJournal((state) => getTopicEntryList(state, topicId).entryCount);
}
