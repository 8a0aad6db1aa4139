import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import { getEntryValues } from '@/stores/selectors';
import type { FieldValues } from '@tare/protocol/field';

import { useJournal } from './use-journal';

/** Returns `getEntryValues`, and follows edits to the earlier entries that its formulas use. */
export function useEntryValues(entry: Entry): FieldValues {
	return useJournal(useShallow((state) => getEntryValues(state, entry)));
}
