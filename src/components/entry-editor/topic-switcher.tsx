import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { TopicSheet } from '@/components/topic/topic-sheet';
import { Pill } from '@/components/ui/pill';
import type { Topic } from '@/domain/topic';
import { useTopics } from '@/hooks/use-topics';

interface TopicSwitcherProps {
	readonly topic: Topic;
	readonly onSelect: (topic: Topic) => void;
}

export function TopicSwitcher({ topic, onSelect }: TopicSwitcherProps): ReactNode {
	const topics = useTopics();
	const { accent } = useTopicPalette(topic.color);
	const [isOpen, setIsOpen] = useState(false);

	return (
		<View className="max-w-full flex-row">
			<Pill
				isSingleLine
				icon={TOPIC_GLYPHS[topic.icon]}
				iconColor={accent}
				label={topic.name}
				accessibilityLabel={`Topic: ${topic.name}`}
				trailingIcon={ChevronDown}
				onPress={() => setIsOpen(true)}
			/>
			<TopicSheet
				title="Topic"
				topics={topics}
				selectedTopicId={topic.id}
				onSelect={onSelect}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</View>
	);
}
