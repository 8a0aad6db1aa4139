import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TopicIcon } from '@/components/topic/topic-icon';
import { TopicSheet } from '@/components/topic/topic-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Topic } from '@/domain/topic';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useActiveTopics } from '@/hooks/use-topics';

/** Keeps the caption on one line in the top bar. */
const MAX_CAPTION_FONT_SCALE = 1.3;

interface TopicSwitcherProps {
	readonly topic: Topic;
	readonly isFromNote: boolean;
	/** Also called if the user chooses `topic` again. */
	readonly onSelect: (topic: Topic) => void;
}

export function TopicSwitcher({ topic, isFromNote, onSelect }: TopicSwitcherProps): ReactNode {
	const { t } = useLingui();
	const topics = useActiveTopics();
	const [isOpen, setIsOpen] = useState(false);
	const topicName = topic.name;
	const label = isFromNote ? t`Topic: ${topicName}, from your note` : t`Topic: ${topicName}`;
	useAnnouncement(isFromNote ? label : undefined);

	return (
		<>
			<Touchable
				aria-label={label}
				onPress={() => setIsOpen(true)}
				className="max-w-full py-1"
			>
				<View className="min-h-9 flex-row items-center gap-1.5 rounded-3xl bg-default px-3 py-1">
					<TopicIcon topic={topic} size={16} />
					<View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
						<Text variant="smallLabel" numberOfLines={1} className="max-w-full">
							{topic.name}
						</Text>
						{isFromNote && (
							<Text
								variant="caption"
								tone="muted"
								numberOfLines={1}
								maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
								className="max-w-full"
							>
								{t({
									message: 'from your note',
									comment: 'Follows the name of the topic that Tare detected',
								})}
							</Text>
						)}
					</View>
					<Icon icon={ChevronDown} size={16} tone="foreground" />
				</View>
			</Touchable>
			<TopicSheet
				title={t`Topic`}
				topics={topics}
				selectedTopicId={topic.id}
				onSelect={onSelect}
				onReselect={onSelect}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
