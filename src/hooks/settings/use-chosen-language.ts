import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Language } from '@/domain/language';
import { useApp } from '@/hooks/use-app';
import { createJournalState } from '@/stores/journal-state';
import { getSettings } from '@/stores/selectors';

const EMPTY_JOURNAL_STORE = createStore(createJournalState);

/** Returns the language chosen in Settings, or undefined while the journal is not open. */
export function useChosenLanguage(): Language | undefined {
	const journalStore = useStore(useApp().statusStore, (status) =>
		status.phase === 'running' ? status.services.journal.store : EMPTY_JOURNAL_STORE,
	);
	return useStore(journalStore, (state) => getSettings(state).language);
}
