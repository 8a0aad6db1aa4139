import { useMemo } from 'react';

import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { useJournal } from '@/hooks/use-journal';
import type { EntryList } from '@/stores/entry-list';
import { getCountedEntryList } from '@/stores/selectors';

function useLoadedList(topicId: string): EntryList | undefined {
	return useJournal((state) =>
		state.isFullyLoaded ? getCountedEntryList(state, topicId) : undefined,
	);
}

/** Returns a topic's counted entries and its withdrawn ones, or undefined until they are loaded. */
export function useSharedLog(topicId: string): EntryList | undefined {
	const countedList = useLoadedList(topicId);
	const receivedList = useLoadedList(RECEIVED_TOPIC_ID);
	const { convertEntry } = useJournal((state) => state.entryProjection);
	return useMemo(() => {
		const withdrawnEntries = (receivedList?.getAll() ?? [])
			.filter(({ source }) => source?.isWithdrawn)
			.map(convertEntry)
			.filter((entry) => entry.topicId === topicId);
		return countedList?.applyChanges([], withdrawnEntries);
	}, [countedList, receivedList, convertEntry, topicId]);
}

/** Returns the ids of the user's entries whose latest version has yet to reach a partner. */
export function useUndeliveredEntryIds(): ReadonlySet<string> {
	const outbox = useJournal((state) => state.outbox);
	const sentItems = useJournal((state) => state.sentItems);
	return useMemo(() => {
		const items = [...outbox.values(), ...sentItems.values()];
		return new Set(items.flatMap(({ batch }) => batch?.entryIds ?? []));
	}, [outbox, sentItems]);
}
