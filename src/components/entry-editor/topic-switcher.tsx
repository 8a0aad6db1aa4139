import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { TopicIcon } from '@/components/topic/topic-icon';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { OptionSheet } from '@/components/ui/option-sheet';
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

	function selectTopic(topicId: string): void {
		const selectedTopic = topics.find(({ id }) => id === topicId);
		if (selectedTopic && topicId !== topic.id) onSelect(selectedTopic);
	}

	return (
		<View className="max-w-full flex-row">
			<Pill
				icon={TOPIC_GLYPHS[topic.icon]}
				iconColor={accent}
				label={topic.name}
				accessibilityLabel={`Topic: ${topic.name}`}
				trailingIcon={ChevronDown}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				title="Topic"
				options={topics.map((option) => ({
					value: option.id,
					title: option.name,
					leading: <TopicIcon topic={option} />,
				}))}
				selectedValue={topic.id}
				onSelect={selectTopic}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</View>
	);
}
