import { startOfDay } from 'date-fns/startOfDay';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/domain/entry';
import { DEFAULT_QUERY, type LibraryQuery, pruneQuery } from '@/domain/query/library-query';
import {
	createDefaultResult,
	type QueryRequest,
	type QueryResult,
	runQuery,
} from '@/domain/query/run-query';
import { SearchIndexCache } from '@/domain/query/search-index';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useJournal } from '@/hooks/use-journal';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';
import type { JournalState } from '@/stores/journal-state';
import { getCountedEntryList } from '@/stores/selectors';

export interface QueryControls {
	readonly query: LibraryQuery;
	readonly updateQuery: (changes: Partial<LibraryQuery>) => void;
}

export interface Library extends QueryControls {
	/** The last completed result. It is absent until the journal is fully loaded. */
	readonly result?: QueryResult;
	readonly status: 'pending' | 'failed' | 'complete';
	/** Starts building the search index, ahead of the first keystroke. */
	readonly prepareSearch: () => void;
	/** Present while the user selects entries. */
	readonly selectionStart?: { readonly firstEntry?: Entry };
	readonly startSelection: (firstEntry?: Entry) => void;
	readonly endSelection: () => void;
}

type JournalSnapshot = Pick<JournalState, 'entryList' | 'topics' | 'isFullyLoaded'>;

/** Omits the entries during the background load, whose every batch would render the screen. */
function selectSnapshot(state: JournalState, topicId?: string): JournalSnapshot {
	const { topics, isFullyLoaded } = state;
	const entryList = topicId === undefined ? state.entryList : getCountedEntryList(state, topicId);
	return { entryList: isFullyLoaded ? entryList : EMPTY_ENTRY_LIST, topics, isFullyLoaded };
}

/** Follows the journal only while the screen is focused, so a save elsewhere starts no query. */
function useFocusedSnapshot(topicId?: string): JournalSnapshot {
	const isFocused = useIsFocused();
	const currentSnapshot = useJournal(
		useShallow((state: JournalState) => selectSnapshot(state, topicId)),
	);
	const [snapshot, setSnapshot] = useState(currentSnapshot);
	if (isFocused && snapshot !== currentSnapshot) setSnapshot(currentSnapshot);
	return snapshot;
}

/**
 * Holds a query over the journal, or over the topic with `topicId`, and runs it in the background.
 * A newer query aborts the running one.
 */
export function useLibrary(topicId?: string): Library {
	const { entryList, topics: allTopics, isFullyLoaded } = useFocusedSnapshot(topicId);
	const topics = useMemo(
		() => new Map([...allTopics].filter(([id]) => topicId === undefined || id === topicId)),
		[allTopics, topicId],
	);
	const currentTime = startOfDay(useCurrentTime()).getTime();
	const [storedQuery, setStoredQuery] = useState(DEFAULT_QUERY);
	const query = useMemo(() => pruneQuery(storedQuery, topics), [storedQuery, topics]);
	const request = useMemo(
		() => ({ query, entryList, topics, currentTime }),
		[query, entryList, topics, currentTime],
	);
	const [indexCache] = useState(() => new SearchIndexCache());
	const [result, setResult] = useState(isFullyLoaded ? createDefaultResult(request) : undefined);
	const [failedRequest, setFailedRequest] = useState<QueryRequest>();
	const [selectionStart, setSelectionStart] = useState<Library['selectionStart']>();
	const isComplete = result?.request === request;

	useEffect(() => {
		if (!isFullyLoaded || isComplete) return undefined;
		const controller = new AbortController();
		const { signal } = controller;
		runQuery(request, indexCache, signal).then(
			(nextResult) => {
				// Not a transition: FlashList changes its layouts while rendering, so it cannot be interrupted.
				if (!signal.aborted) setResult(nextResult);
			},
			() => {
				if (!signal.aborted) setFailedRequest(request);
			},
		);
		return () => controller.abort();
	}, [request, indexCache, isFullyLoaded, isComplete]);

	function updateQuery(changes: Partial<LibraryQuery>): void {
		setStoredQuery((currentQuery) => pruneQuery({ ...currentQuery, ...changes }, topics));
	}

	async function buildSearchIndex(): Promise<void> {
		await indexCache.getIndex({ entries: entryList.getAll(), topics });
	}

	function prepareSearch(): void {
		// The query repeats a failed build, and reports it.
		void Promise.allSettled([buildSearchIndex()]);
	}

	const incompleteStatus = failedRequest === request ? 'failed' : 'pending';
	const status = isComplete ? 'complete' : incompleteStatus;
	return {
		query,
		updateQuery,
		result,
		status,
		prepareSearch,
		selectionStart,
		startSelection: (firstEntry) => setSelectionStart({ firstEntry }),
		endSelection: () => setSelectionStart(undefined),
	};
}
