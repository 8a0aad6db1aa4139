import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EntryCard } from '@/components/entry/entry-card';
import type { Entry } from '@/domain/entry';
import { useQueryState } from '@/hooks/library/use-query-state';
import { useFormatter } from '@/hooks/use-formatter';

import { PAGE_ENTRY_COUNT, ResultList, type ResultViewProps } from './result-list';

export function CardView({ result, headerLayout, onLongPress }: ResultViewProps): ReactNode {
	const { query, currentTime } = result.request;
	const { formatShortDate, formatTime } = useFormatter();
	const [entryLimit, setEntryLimit] = useQueryState(query, PAGE_ENTRY_COUNT);
	const entries = result.getFirst(entryLimit);

	function renderCard({ item: entry }: { readonly item: Entry }): ReactElement {
		const dateText = formatShortDate(entry.measuredAt, currentTime);
		return (
			<View className="pb-3">
				<EntryCard
					entry={entry}
					timeText={`${dateText}, ${formatTime(entry.measuredAt)}`}
					featuredFieldId={query.sortOrder.field?.fieldId}
					onLongPress={() => onLongPress(entry)}
				/>
			</View>
		);
	}

	return (
		<ResultList
			query={query}
			headerLayout={headerLayout}
			data={entries}
			renderItem={renderCard}
			keyExtractor={(entry) => entry.id}
			onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
		/>
	);
}
