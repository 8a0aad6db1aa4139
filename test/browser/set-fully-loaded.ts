import type { StoreApi } from 'zustand/vanilla';

import type { JournalState } from '@/stores/journal-state';

import type { Phone } from './phone';

/** Holds the screens in, or releases them from, the state that they have during the background load. */
export function setFullyLoaded(
	phone: Phone,
	isFullyLoaded: boolean,
	newestUnloadedTimestamp?: number,
): Promise<void> {
	return phone.evaluateInJournal(
		({ store }, changes) => (store as StoreApi<JournalState>).setState(changes),
		{ isFullyLoaded, newestUnloadedTimestamp },
	);
}
