import { startOfMonth } from 'date-fns/startOfMonth';

import { useTopicPalette } from '@/components/topic/topic-palette';
import type { Entry } from '@/domain/entry';
import { createHeatScale } from '@/domain/query/calendar';
import { findSingleTopic, type QueryResult } from '@/domain/query/run-query';

export interface HeatMapData {
	/** Newest first. */
	readonly entries: readonly Entry[];
	readonly currentTime: number;
	/** The start of the oldest entry's month. */
	readonly firstMonth: number;
	/** The start of the newest entry's month. */
	readonly lastMonth: number;
	readonly color: string;
	readonly getIntensity: (entryCount: number) => number;
}

export function useHeatMapData(result: QueryResult): HeatMapData {
	const { currentTime } = result.request;
	const { accent } = useTopicPalette(findSingleTopic(result)?.color ?? 'slate');
	const entries = result.getAllNewestFirst();
	return {
		entries,
		currentTime,
		firstMonth: startOfMonth(entries.at(-1)?.measuredAt ?? currentTime).getTime(),
		lastMonth: startOfMonth(entries[0]?.measuredAt ?? currentTime).getTime(),
		color: accent,
		getIntensity: createHeatScale(entries),
	};
}
