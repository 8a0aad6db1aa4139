import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopicTitle } from '@/components/entry-editor/topic-title';
import { EntryFeed } from '@/components/feed/entry-feed';
import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { TopicMenu } from '@/components/topics/topic-menu';
import { ActionButton } from '@/components/ui/action-button';
import { IconButton } from '@/components/ui/icon-button';
import type { Topic } from '@/domain/topic';
import { useLoadedEntryList } from '@/hooks/topics/use-loaded-entry-list';

import { TopicHeader } from './topic-header';

/** Beyond this offset the page title is under the top bar, which then names the topic. */
const TITLE_SCROLL_OFFSET = 48;

interface TopicDetailProps {
	readonly topic: Topic;
}

export function TopicDetail({ topic }: TopicDetailProps): ReactNode {
	const insets = useSafeAreaInsets();
	const isEmpty = useLoadedEntryList(topic.id)?.entryCount === 0;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isTitleHidden, setIsTitleHidden] = useState(false);
	const actions = (
		<>
			<IconButton
				icon={FileSpreadsheet}
				accessibilityLabel="Import"
				onPress={() => router.push(`/import?topicId=${topic.id}`)}
			/>
			<IconButton
				icon={EllipsisVertical}
				accessibilityLabel="Topic actions"
				onPress={() => setIsMenuOpen(true)}
			/>
		</>
	);

	return (
		<Screen>
			<TopBar trailing={actions}>
				{isTitleHidden && (
					<View className="-ml-2 max-w-full self-start">
						<TopicTitle topic={topic} />
					</View>
				)}
			</TopBar>
			<EntryFeed
				topicId={topic.id}
				header={<TopicHeader topic={topic} />}
				bottomInset={insets.bottom}
				onScroll={({ nativeEvent }) =>
					setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
				}
			/>
			{!isEmpty && (
				<ActionButton
					accessibilityLabel="New entry"
					bottomInset={insets.bottom}
					onPress={() => router.push(`/entry/new?topicId=${topic.id}`)}
				/>
			)}
			<TopicMenu
				topic={topic}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				onConfirmDeletion={() => router.dismissAll()}
			/>
		</Screen>
	);
}
