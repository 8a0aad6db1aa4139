import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { TopicBanner } from '@/components/topic/topic-banner';
import { useTopicPalette } from '@/components/topic/topic-palette';
import type { Entry } from '@/domain/entry';
import { listBannerValues, OVERVIEW_ENTRY_COUNT } from '@/domain/topic-overview';
import { useColorScheme } from '@/hooks/use-color-scheme';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';
import { getCountedEntryList } from '@/stores/selectors';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const BANNER_HEIGHT = 124;

/** Returns `entry` and those before it in the user's topic, newest first. */
function listEntriesUpTo(state: JournalState, entry: Entry): Entry[] {
	if (!state.topics.has(entry.topicId)) return [];
	const entries = [entry];
	for (const olderEntry of getCountedEntryList(state, entry.topicId).iterateOlder(entry)) {
		if (entries.length === OVERVIEW_ENTRY_COUNT) break;
		entries.push(olderEntry);
	}
	return entries;
}

interface EntryBannerProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
}

/** Leads an entry that has no photo with its topic's banner, drawn up to that entry. */
export function EntryBanner({ entry, topic }: EntryBannerProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { light, tint } = useTopicPalette(topic.color);
	// The dark theme's status bar is white.
	const backgroundColor = useColorScheme() === 'dark' ? tint : light;
	const entries = useJournal(useShallow((state: JournalState) => listEntriesUpTo(state, entry)));
	return (
		<View style={{ backgroundColor, paddingTop: insets.top }}>
			<TopicBanner
				color={topic.color}
				values={listBannerValues(topic, entries)}
				height={BANNER_HEIGHT}
				backgroundColor="transparent"
			/>
		</View>
	);
}
