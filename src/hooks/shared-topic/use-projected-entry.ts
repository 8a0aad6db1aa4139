import { useMemo } from 'react';

import type { Entry } from '@/domain/entry';
import { useJournal } from '@/hooks/use-journal';

/** Returns an entry as the Feed has it, so a partner's is in the user's topic and units. */
export function useProjectedEntry(entryId: string): Entry | undefined {
	const entry = useJournal((state) => state.entries.get(entryId));
	const { projectEntry } = useJournal((state) => state.entryProjection);
	return useMemo(() => entry && projectEntry(entry), [entry, projectEntry]);
}
