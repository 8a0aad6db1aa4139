import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { NewEntryButton } from '@/components/entry/new-entry-button';
import { EntryFeed } from '@/components/feed/entry-feed';
import { FeedHeader } from '@/components/feed/feed-header';
import { UndoBar } from '@/components/feed/undo-bar';
import { Screen } from '@/components/layout/screen';

export default function FeedScreen(): ReactNode {
	const scrollOffset = useSharedValue(0);
	return (
		<Screen>
			<EntryFeed header={<FeedHeader />} scrollOffset={scrollOffset} />
			<UndoBar />
			<NewEntryButton scrollOffset={scrollOffset} />
		</Screen>
	);
}
