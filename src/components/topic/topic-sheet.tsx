import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import type { Topic } from '@/domain/topic';

import { TopicIcon } from './topic-icon';

interface TopicSheetProps extends SheetControlProps {
	readonly title: string;
	readonly topics: readonly Topic[];
	readonly selectedTopicId?: string;
	readonly onSelect: (topic: Topic) => void;
	/** Called instead of `onSelect` for the topic that is already selected. */
	readonly onReselect?: (topic: Topic) => void;
}

/** A choice of one of `topics`. */
export function TopicSheet({
	topics,
	selectedTopicId,
	onSelect,
	onReselect,
	...sheetProps
}: TopicSheetProps): ReactNode {
	function selectTopic(topicId: string): void {
		const topic = topics.find(({ id }) => id === topicId);
		if (!topic) return;
		if (topicId === selectedTopicId) onReselect?.(topic);
		else onSelect(topic);
	}

	return (
		<OptionSheet
			{...sheetProps}
			options={topics.map((topic) => ({
				value: topic.id,
				title: topic.name,
				leading: <TopicIcon topic={topic} />,
			}))}
			selectedValue={selectedTopicId}
			onSelect={selectTopic}
		/>
	);
}
