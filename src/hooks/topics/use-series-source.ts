import { useDeferredValue, useMemo } from 'react';

import type { SeriesSource } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import { createSeriesSourceSelector } from '@/stores/series-source';

/** Returns a topic's entries for `createSeries`. Check `isSeriesLoaded` before showing a figure. */
export function useSeriesSource(topic: Topic): SeriesSource {
	const selector = useMemo(() => createSeriesSourceSelector(topic), [topic]);
	// Deferred, so that a save on another screen does not wait for this one's figures.
	return useDeferredValue(useJournal(selector));
}
