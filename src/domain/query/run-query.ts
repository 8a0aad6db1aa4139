import type { Entry } from '@/domain/entry';
import { TimeSlicer } from '@/domain/time-slicer';
import type { Topic } from '@/domain/topic';

import { filterEntries } from './filter-entries';
import { isDefaultQuery, type LibraryQuery, type TopicMap } from './library-query';
import { searchEntries, type SearchIndexCache } from './search-index';
import { splitSearchTerms } from './search-text';
import { sortEntries } from './sort-entries';

/** All entries of the journal, newest first. */
interface EntryReader {
	readonly entryCount: number;
	getNewest(entryCount: number): readonly Entry[];
	getAll(): readonly Entry[];
}

export interface QueryRequest {
	readonly query: LibraryQuery;
	readonly entryList: EntryReader;
	readonly topics: TopicMap;
	/** Any time on the day from which date presets count. */
	readonly currentTime: number;
}

export interface QueryResult {
	readonly request: QueryRequest;
	readonly entryCount: number;
	readonly getFirst: (entryCount: number) => readonly Entry[];
	readonly getAll: () => readonly Entry[];
	/** Ignores the query's sort order. */
	readonly getAllNewestFirst: () => readonly Entry[];
}

/** Returns the result of the default query in O(1), by reading the journal's list on demand. */
export function createDefaultResult(request: QueryRequest): QueryResult {
	const { entryList } = request;
	return {
		request,
		entryCount: entryList.entryCount,
		getFirst: (entryCount) => entryList.getNewest(entryCount),
		getAll: () => entryList.getAll(),
		getAllNewestFirst: () => entryList.getAll(),
	};
}

/** Returns the only topic that the query selects or the user has, if it holds the whole result. */
export function findSingleTopic({ request, getAll }: QueryResult): Topic | undefined {
	const { query, topics } = request;
	const [topicId = '', ...otherIds] = query.topicIds.length > 0 ? query.topicIds : topics.keys();
	const isSingle = otherIds.length === 0 && getAll().every((entry) => entry.topicId === topicId);
	return isSingle ? topics.get(topicId) : undefined;
}

/** Searches, filters and sorts in time slices, none of which runs in the caller's macrotask. */
export async function runQuery(
	request: QueryRequest,
	indexCache: SearchIndexCache,
	signal?: AbortSignal,
): Promise<QueryResult> {
	const { query, entryList, topics, currentTime } = request;
	const slicer = new TimeSlicer(signal);
	await slicer.startNextSlice();
	if (isDefaultQuery(query)) return createDefaultResult(request);

	const allEntries = entryList.getAll();
	let entries = allEntries;
	const terms = splitSearchTerms(query.searchText);
	if (terms.length > 0) {
		const index = await indexCache.getIndex({ entries, topics });
		entries = await searchEntries(index, terms, slicer);
	}
	const matches = await filterEntries(
		{ entries, allEntries, topics },
		query,
		currentTime,
		slicer,
	);
	const sortedMatches = await sortEntries(
		{ entries: matches, allEntries, topics },
		query.sortOrder,
		slicer,
	);
	return {
		request,
		entryCount: matches.length,
		getFirst: (entryCount) => sortedMatches.slice(0, entryCount),
		getAll: () => sortedMatches,
		getAllNewestFirst: () => matches,
	};
}
