import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Text } from '@/components/ui/text';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface TopicTitleProps {
	readonly topic: TopicSnapshot;
}

/** Names the topic in the top bar of an editor that cannot change it. */
export function TopicTitle({ topic }: TopicTitleProps): ReactNode {
	return (
		<View className="max-w-full flex-row items-center gap-2 px-2">
			<TopicIcon topic={topic} size={16} />
			<Text role="heading" variant="label" numberOfLines={1} className="shrink">
				{topic.name}
			</Text>
		</View>
	);
}
