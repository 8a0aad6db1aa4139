import { useLingui } from '@lingui/react/macro';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import {
	PAGE_ENTRY_COUNT,
	ResultList,
	type ResultListHandle,
	type ResultViewProps,
} from '@/components/library/result-list';
import { Pill } from '@/components/ui/pill';
import { getTimelineEntries } from '@/domain/query/calendar';
import { isOldestFirst } from '@/domain/query/library-query';
import { findSingleTopic } from '@/domain/query/run-query';
import { useQueryState } from '@/hooks/library/use-query-state';

import { HeatMap } from './heat-map';
import { TimelineRow } from './timeline-row';

/** A jump restarts the list at the chosen day, so its cost is independent of the distance. */
export function TimelineView({ result, headerLayout, onLongPress }: ResultViewProps): ReactNode {
	const { t } = useLingui();
	const { query } = result.request;
	const [firstDay, setFirstDay] = useQueryState<number | undefined>(query, undefined);
	const [entryLimit, setEntryLimit] = useQueryState(query, PAGE_ENTRY_COUNT);
	const isAscending = isOldestFirst(query.sortOrder);
	const isTopicShown = !findSingleTopic(result);
	const listRef = useRef<ResultListHandle>(null);
	const entries = getTimelineEntries(result.getAllNewestFirst(), {
		firstDay,
		entryLimit,
		isAscending,
	});
	// Every entry from the chosen day onwards has been deleted or moved.
	if (firstDay !== undefined && entries.length === 0) setFirstDay(undefined);

	function jumpToDay(timestamp: number | undefined): void {
		setFirstDay(timestamp);
		setEntryLimit(PAGE_ENTRY_COUNT);
		listRef.current?.collapseHeader();
	}

	return (
		<ResultList
			ref={listRef}
			query={query}
			headerLayout={headerLayout}
			data={entries}
			renderItem={({ item, index }) => (
				<TimelineRow
					entry={item}
					previousEntry={entries[index - 1]}
					nextEntry={entries[index + 1]}
					isTopicShown={isTopicShown}
					onLongPress={onLongPress}
				/>
			)}
			keyExtractor={(entry) => entry.id}
			onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
		>
			<View className="gap-2 pb-2">
				<HeatMap result={result} selectedDay={firstDay} onSelectDay={jumpToDay} />
				{firstDay !== undefined && (
					<View className="items-center">
						<Pill
							icon={ArrowUpToLine}
							label={isAscending ? t`Back to oldest` : t`Back to newest`}
							onPress={() => jumpToDay(undefined)}
						/>
					</View>
				)}
			</View>
		</ResultList>
	);
}
