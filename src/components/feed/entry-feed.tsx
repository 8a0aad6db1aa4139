import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { EntryCard } from '@/components/entry/entry-card';
import { SectionTitle } from '@/components/layout/section';
import { ACTION_BUTTON_CLEARANCE } from '@/components/ui/action-button';
import { ListCell } from '@/components/ui/list-cell';
import { LoadingMessage } from '@/components/ui/state-message';
import { useFeedEntries } from '@/hooks/feed/use-feed-entries';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { START_UP_ENTRY_COUNT } from '@/stores/journal';

import { EmptyFeed } from './empty-feed';
import { createFeedRows, type FeedRow } from './feed-rows';
import { FoldedRow } from './folded-row';

const PAGE_ENTRY_COUNT = 100;

interface EntryFeedProps {
	readonly header: ReactElement;
	/** Receives the list's offset. */
	readonly scrollOffset: SharedValue<number>;
}

/** Entries grouped by day, newest first. It reads only as many as the user has scrolled to. */
export function EntryFeed({ header, scrollOffset }: EntryFeedProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
	const entries = useFeedEntries(isFullyLoaded ? entryLimit : START_UP_ENTRY_COUNT);
	const topicById = useJournal((state) => state.topics);
	// The folded rows' state is kept here, because the list recycles their cells.
	const [entryLimitByRowKey, setEntryLimitByRowKey] = useState<Record<string, number>>({});
	const listRef = useRef<FlashListRef<FeedRow>>(null);
	useScrollToTop(listRef);

	function renderRow({ item: row }: { readonly item: FeedRow }): ReactElement {
		switch (row.kind) {
			case 'day':
				return (
					<View className="py-2">
						<SectionTitle
							title={formatter.formatRelativeDay(row.dayStart, currentTime)}
						/>
					</View>
				);
			case 'entry':
				return (
					<View className="pb-3">
						<EntryCard
							entry={row.entry}
							timeText={formatter.formatTime(row.entry.measuredAt)}
						/>
					</View>
				);
			case 'folded':
				return (
					<View className="pb-3">
						<FoldedRow
							topic={row.topic}
							dayStart={row.dayStart}
							entryLimit={entryLimitByRowKey[row.key] ?? 0}
							onChangeEntryLimit={(limit) =>
								setEntryLimitByRowKey({ ...entryLimitByRowKey, [row.key]: limit })
							}
						/>
					</View>
				);
		}
	}

	return (
		<FlashList
			CellRendererComponent={ListCell}
			ref={listRef}
			data={createFeedRows(entries, topicById)}
			renderItem={renderRow}
			keyExtractor={(row) => row.key}
			getItemType={(row) => row.kind}
			maintainVisibleContentPosition={{ disabled: true }}
			onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
			onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
			onEndReachedThreshold={3}
			ListHeaderComponent={header}
			ListEmptyComponent={<EmptyFeed />}
			ListFooterComponent={
				isFullyLoaded || entries.length === 0 ? null : (
					<LoadingMessage label={t`Loading older entries…`} />
				)
			}
			contentContainerStyle={{
				paddingHorizontal: 16,
				paddingBottom: ACTION_BUTTON_CLEARANCE,
			}}
		/>
	);
}
