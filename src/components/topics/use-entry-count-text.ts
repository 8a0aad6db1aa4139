import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getCountedEntryList } from '@/stores/selectors';

/** Describes how many entries count in a topic, once all of them are loaded. */
export function useEntryCountText(topicId: string): string {
	const formatter = useFormatter();
	const entryCount = useJournal((state) =>
		state.isFullyLoaded ? getCountedEntryList(state, topicId).entryCount : undefined,
	);
	if (entryCount === undefined) return 'Counting entries…';
	return entryCount === 0
		? 'No entries yet'
		: formatter.formatCount(entryCount, 'entry', 'entries');
}
