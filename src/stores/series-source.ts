import type { SeriesSource } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';

import type { EntryList } from './entry-list';
import type { JournalState } from './journal-state';
import { getCountedEntryList } from './selectors';

type StoredSource = SeriesSource & { readonly entryList: EntryList };

/** Returns the entries that count in a topic's charts, helpers and other figures. */
export function getSeriesSource(state: JournalState, topic: Topic): StoredSource {
	const { newestUnloadedTimestamp } = state;
	const entryList = getCountedEntryList(state, topic.id);
	const isShared = state.sharedEntryListByTopicId.has(topic.id);
	return { topic, entryList, isShared, newestUnloadedTimestamp };
}

/**
 * Returns a selector of `getSeriesSource` that keeps its result while the entries are the same. It
 * follows the background load only when the journal has doubled, so few of its batches render.
 */
export function createSeriesSourceSelector(topic: Topic): (state: JournalState) => StoredSource {
	let result: StoredSource | undefined;
	let resultEntryCount = 0;
	let previousSource: SeriesSource | undefined;

	function isOutdated(source: SeriesSource, entryCount: number): boolean {
		const { newestUnloadedTimestamp, entryList, isShared } = source;
		return newestUnloadedTimestamp === previousSource?.newestUnloadedTimestamp
			? entryList !== previousSource?.entryList || isShared !== previousSource.isShared
			: newestUnloadedTimestamp === undefined || entryCount >= 2 * resultEntryCount;
	}

	return (state) => {
		const source = getSeriesSource(state, topic);
		const { entryCount } = state.entryList;
		if (!result || isOutdated(source, entryCount)) {
			result = source;
			resultEntryCount = entryCount;
		}
		previousSource = source;
		return result;
	};
}
