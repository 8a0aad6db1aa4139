import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryFeed } from '@/components/feed/entry-feed';
import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { TopicMenu } from '@/components/topics/topic-menu';
import { ActionButton } from '@/components/ui/action-button';
import { IconButton } from '@/components/ui/icon-button';
import type { Topic } from '@/domain/topic';
import { useEntryCount } from '@/hooks/topics/use-entry-count';

import { TopicHeader } from './topic-header';

interface TopicDetailProps {
	readonly topic: Topic;
}

export function TopicDetail({ topic }: TopicDetailProps): ReactNode {
	const insets = useSafeAreaInsets();
	const hasEntries = useEntryCount(topic.id) > 0;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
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
			<TopBar trailing={actions} />
			<EntryFeed
				topicId={topic.id}
				header={<TopicHeader topic={topic} />}
				bottomInset={insets.bottom}
			/>
			{hasEntries && (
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
