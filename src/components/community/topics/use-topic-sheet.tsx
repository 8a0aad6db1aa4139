import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getVisibleFields } from '@/domain/columns';
import { useJournal } from '@/hooks/use-journal';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { describeField } from './describe-fields';
import { TopicMembership } from './topic-membership';

interface TopicSheetControl {
	readonly topicSheet: ReactNode;
	readonly openTopic: (topicId: string) => void;
}

/** The sheet on which the user joins or leaves a community topic. */
export function useTopicSheet(): TopicSheetControl {
	const { item, openSheet, sheetProps } = useSheetItem<{ readonly topicId: string }>();
	const topic = useJournal((state) => item && state.communityTopics.get(item.topicId));
	const { tint } = useTopicPalette(topic?.snapshot.color ?? 'slate');

	return {
		openTopic: (topicId) => openSheet({ topicId }),
		topicSheet: topic && (
			<Sheet title={topic.snapshot.name} {...sheetProps}>
				<View className="-mt-2 flex-row flex-wrap gap-1.5">
					{getVisibleFields(topic.snapshot).map((field) => (
						<View
							key={field.id}
							className="max-w-full rounded-xl px-2.5 py-1"
							style={{ backgroundColor: tint }}
						>
							<Text variant="small">{describeField(field)}</Text>
						</View>
					))}
				</View>
				<TopicMembership key={topic.id} topic={topic} onDone={sheetProps.onClose} />
			</Sheet>
		),
	};
}
