import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryFigures } from '@/components/entry/entry-figures';
import { TopicBanner } from '@/components/topic/topic-banner';
import { useTopicPalette } from '@/components/topic/topic-palette';
import type { Entry } from '@/domain/entry';
import { getTopicOverview, OVERVIEW_ENTRY_COUNT } from '@/domain/topic-overview';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useNewestEntries } from '@/hooks/use-newest-entries';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const BANNER_HEIGHT = 104;
/** Keeps the highest value below the floating buttons. */
const TOP_MARGIN = 32;

interface EntryBannerProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
}

/** Leads an entry that has no photo with its main values, on its topic's banner. */
export function EntryBanner({ entry, topic }: EntryBannerProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { tint, dark } = useTopicPalette(topic.color);
	const values = useEntryValues(entry);
	const topicEntries = useNewestEntries(OVERVIEW_ENTRY_COUNT, entry.topicId);
	const { bannerValues } = getTopicOverview(topic, entry.origin === 'own' ? topicEntries : []);
	return (
		<View style={{ backgroundColor: tint, paddingTop: insets.top + TOP_MARGIN }}>
			<TopicBanner
				color={topic.color}
				values={bannerValues}
				height={BANNER_HEIGHT}
				backgroundColor="transparent"
			/>
			<View className="-mt-px px-5 pb-5" style={{ backgroundColor: dark }}>
				<EntryFigures topic={topic} values={values} tone="white" />
			</View>
		</View>
	);
}
