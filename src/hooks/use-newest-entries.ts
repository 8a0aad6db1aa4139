import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';

import { useJournal } from './use-journal';

/** Returns the newest entries of the journal or of one topic. Older changes cause no render. */
export function useNewestEntries(entryCount: number, topicId?: string): readonly Entry[] {
	return useJournal(
		useShallow((state: JournalState) => {
			const entryList =
				topicId === undefined ? state.entryList : getTopicEntryList(state, topicId);
			return entryList.getNewest(entryCount);
		}),
	);
}
