import { useCallback } from 'react';

import { findSingleTopic, type QueryResult } from '@/domain/query/run-query';
import { summarizeEntries } from '@/domain/series/summarize-entries';
import type { Summary } from '@/domain/series/summary';
import type { TimeSlicer } from '@/domain/time-slicer';
import { useServices } from '@/hooks/use-app';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import { getSeriesSource } from '@/stores/series-source';

/** Returns summaries by column id, once computed. A result from several topics has none. */
export function useResultSummaries(result: QueryResult): ReadonlyMap<string, Summary> | undefined {
	const { store } = useServices().journal;
	const summarizeResult = useCallback(
		async (queryResult: QueryResult, slicer: TimeSlicer) => {
			const topic = findSingleTopic(queryResult);
			const source = topic && getSeriesSource(store.getState(), topic);
			const summaries =
				source && (await summarizeEntries(source, queryResult.getAllNewestFirst(), slicer));
			return { queryResult, summaries };
		},
		[store],
	);
	const outcome = useSlicedResult(result, summarizeResult);
	return outcome?.queryResult === result ? outcome.summaries : undefined;
}
