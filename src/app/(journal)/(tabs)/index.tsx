import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { NewEntryButton } from '@/components/entry/new-entry-button';
import { EmptyFeed } from '@/components/feed/empty-feed';
import { EntryFeed } from '@/components/feed/entry-feed';
import { FeedHeader } from '@/components/feed/feed-header';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { useJournal } from '@/hooks/use-journal';

export default function FeedScreen(): ReactNode {
	const hasEntries = useJournal((state) => state.entryList.entryCount > 0);
	const scrollOffset = useSharedValue(0);
	return (
		<Screen>
			{hasEntries ? (
				<EntryFeed header={<FeedHeader />} scrollOffset={scrollOffset} />
			) : (
				<ScrollBody>
					<FeedHeader />
					<EmptyFeed />
				</ScrollBody>
			)}
			<NewEntryButton scrollOffset={scrollOffset} />
		</Screen>
	);
}
