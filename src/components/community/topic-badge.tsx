import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { useTopicPalette } from '@/components/topic/topic-palette';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface TopicBadgeProps {
	readonly topic: TopicSnapshot;
}

/** A topic's icon on a disc of its colour, the size of an avatar. */
export function TopicBadge({ topic }: TopicBadgeProps): ReactNode {
	const { tint } = useTopicPalette(topic.color);
	return (
		<View
			className="size-10 items-center justify-center rounded-full"
			style={{ backgroundColor: tint }}
		>
			<TopicIcon topic={topic} />
		</View>
	);
}
