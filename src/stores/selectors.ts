import type { Entry } from '@/domain/entry';
import type { Identity } from '@/domain/identity';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import { resolveEntryValues } from '@/domain/value-reader';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { EMPTY_ENTRY_LIST, type EntryList } from './entry-list';
import type { JournalState } from './journal-state';

/** Returns undefined before onboarding. */
export function findIdentity(state: JournalState): Identity | undefined {
	return state.identities.values().next().value;
}

export function getIdentity(state: JournalState): Identity {
	const identity = findIdentity(state);
	if (!identity) throw new Error('state.identities is empty: onboarding is not complete');
	return identity;
}

export function getSettings(state: JournalState): Settings {
	return state.settings.get(INITIAL_SETTINGS.id) ?? INITIAL_SETTINGS;
}

/** Returns the user's own entries of a topic. */
export function getTopicEntryList(state: JournalState, topicId: string): EntryList {
	return state.entryListByTopicId.get(topicId) ?? EMPTY_ENTRY_LIST;
}

/** Adds the entries of the topic's partners, for reading only. */
export function getCountedEntryList(state: JournalState, topicId: string): EntryList {
	return state.sharedEntryListByTopicId.get(topicId) ?? getTopicEntryList(state, topicId);
}

/**
 * Returns a selector of `getCountedEntryList`. Once its result has `minEntryCount` entries, it keeps
 * that result until all are loaded, so that the remaining batches cause no render.
 */
export function createEntryListSelector(
	topicId: string,
	minEntryCount: number,
): (state: JournalState) => EntryList {
	let entryList = EMPTY_ENTRY_LIST;
	return (state) => {
		if (state.newestUnloadedTimestamp === undefined || entryList.entryCount < minEntryCount) {
			entryList = getCountedEntryList(state, topicId);
		}
		return entryList;
	};
}

/** Returns a topic's newest entries without a gap, so fewer while older ones are still loading. */
export function getContiguousEntries(
	state: JournalState,
	topicId: string,
	entryCount: number,
): Entry[] {
	const { newestUnloadedTimestamp = -Infinity } = state;
	return getTopicEntryList(state, topicId)
		.getNewest(entryCount)
		.filter(({ measuredAt }) => measuredAt > newestUnloadedTimestamp);
}

/** Returns the user's topic if `entry` counts in one, and otherwise the sender's snapshot. */
export function findEntryTopic(
	{ topics }: Pick<JournalState, 'topics'>,
	entry: Entry,
): TopicSnapshot | undefined {
	return topics.get(entry.topicId) ?? entry.source?.topic;
}

/** Ends `entries`, which are newest first, where an entry that is still loading could be missing. */
function iterateContiguous(state: JournalState, entries: Iterable<Entry>): Iterable<Entry> {
	const { newestUnloadedTimestamp } = state;
	if (newestUnloadedTimestamp === undefined) return entries;
	return {
		*[Symbol.iterator]() {
			for (const entry of entries) {
				if (entry.measuredAt <= newestUnloadedTimestamp) return;
				yield entry;
			}
		},
	};
}

/** Returns the values of `entry` with the results of the formulas that need earlier entries. */
export function getEntryValues(state: JournalState, entry: Entry): FieldValues {
	const topic = state.topics.get(entry.topicId);
	if (!topic) return entry.values;
	const olderEntries = getCountedEntryList(state, topic.id).iterateOlder(entry);
	return resolveEntryValues(topic, entry, iterateContiguous(state, olderEntries));
}

export function getUnreadCount(state: JournalState): number {
	return [...state.conversations.values()].reduce(
		(total, { unreadCount }) => total + unreadCount,
		0,
	);
}
