import { useStore } from 'zustand';

import type { JournalState } from '@/stores/journal-state';

import { useServices } from './use-app';

/** `selector` must return a stable value: a row, a map, a list or a primitive, never a new array. */
export function useJournal<Value>(selector: (state: JournalState) => Value): Value {
	return useStore(useServices().journal.store, selector);
}
