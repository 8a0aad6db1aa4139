import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { Topic } from '@/domain/topic';

import { useEntryCountText } from './use-entry-count-text';

interface ArchivedTopicRowProps {
	readonly topic: Topic;
	readonly onOpenMenu: () => void;
}

export function ArchivedTopicRow({ topic, onOpenMenu }: ArchivedTopicRowProps): ReactNode {
	const { t } = useLingui();
	const topicName = topic.name;
	return (
		<ListRow
			icon={TOPIC_GLYPHS[topic.icon]}
			title={topic.name}
			description={useEntryCountText(topic.id)}
			trailing={
				<IconButton
					icon={EllipsisVertical}
					accessibilityLabel={t`Actions for ${topicName}`}
					onPress={onOpenMenu}
				/>
			}
			onPress={() => router.push(`/topic/${topic.id}`)}
			onLongPress={onOpenMenu}
		/>
	);
}
