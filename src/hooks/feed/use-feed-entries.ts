import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';

/** Returns the journal's newest entries, pending ones included. Older changes cause no render. */
export function useFeedEntries(entryCount: number): readonly Entry[] {
	return useJournal(
		useShallow(({ entryList, pendingEntries }: JournalState) =>
			entryList.applyChanges([], [...pendingEntries.values()]).getNewest(entryCount),
		),
	);
}
