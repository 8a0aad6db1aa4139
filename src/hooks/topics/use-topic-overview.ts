import { extractDataPoints } from '@/domain/chart/data-points';
import {
	type ColumnValue,
	getColumnValue,
	getColumnValues,
	getHeadlineColumns,
} from '@/domain/columns';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import { getTopicEntryList } from '@/stores/selectors';

const BANNER_VALUE_COUNT = 16;

/** Exceeds `BANNER_VALUE_COUNT`, because an entry may lack the headline value. */
const BANNER_ENTRY_COUNT = 200;

interface TopicOverview {
	readonly entryCount: number;
	readonly lastMeasuredAt?: number;
	/** From the newest entry that has a headline value. */
	readonly lastValues: readonly ColumnValue[];
	/** Oldest first. */
	readonly bannerValues: readonly number[];
}

/** Returns undefined until the journal is fully loaded. */
export function useTopicOverview(topic: Topic): TopicOverview | undefined {
	const entryList = useJournal((state) =>
		state.isFullyLoaded ? getTopicEntryList(state, topic.id) : undefined,
	);
	if (!entryList) return undefined;

	const columns = getHeadlineColumns(topic);
	const [mainColumn] = columns;
	const recentEntries = entryList.getNewest(BANNER_ENTRY_COUNT);
	const points = mainColumn ? extractDataPoints(recentEntries, mainColumn) : [];
	const headlineEntry = entryList.findNewest(({ values }) =>
		columns.some((column) => getColumnValue(column, values) !== undefined),
	);
	return {
		entryCount: entryList.entryCount,
		lastMeasuredAt: recentEntries[0]?.measuredAt,
		lastValues: getColumnValues(columns, headlineEntry?.values ?? {}),
		bannerValues: points.slice(-BANNER_VALUE_COUNT).map(({ value }) => value),
	};
}
