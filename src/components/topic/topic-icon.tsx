import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { TOPIC_GLYPHS } from './topic-glyphs';
import { useTopicPalette } from './topic-palette';

interface TopicIconProps {
	readonly topic: Pick<TopicSnapshot, 'icon' | 'color'>;
	readonly size?: number;
}

export function TopicIcon({ topic, size }: TopicIconProps): ReactNode {
	const { accent } = useTopicPalette(topic.color);
	return <Icon icon={TOPIC_GLYPHS[topic.icon]} size={size} color={accent} />;
}
