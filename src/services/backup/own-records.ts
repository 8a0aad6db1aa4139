import { type Entry, RECEIVED_TOPIC_ID } from '@/domain/entry';
import type { Message } from '@/domain/message';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';

/** Returns a new array, newest first. */
export function listOwnEntries({ entryList }: JournalState): Entry[] {
	return entryList.getAll().filter(({ origin }) => origin === 'own');
}

export function countOwnEntries(state: JournalState): number {
	return state.entryList.entryCount - getTopicEntryList(state, RECEIVED_TOPIC_ID).entryCount;
}

export function listOwnMessages({ messages }: JournalState): Message[] {
	return [...messages.values()].filter(({ direction }) => direction === 'outgoing');
}

/** Returns whether the journal holds anything that a replacing restore would remove. */
export function hasOwnRecords(state: JournalState): boolean {
	return state.topics.size > 0 || listOwnMessages(state).length > 0;
}
