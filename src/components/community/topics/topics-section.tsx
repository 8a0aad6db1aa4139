import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { SectionList } from '@/components/community/section-list';
import { TopicBadge } from '@/components/community/topic-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { useActiveMembers } from '@/hooks/community/use-community';
import { useCommunityTopics } from '@/hooks/community/use-joined-topics';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { describeFields } from './describe-fields';
import { PublishTopicForm } from './publish-topic-form';
import { useTopicSheet } from './use-topic-sheet';

interface CommunityTopicCardProps {
	readonly topic: CommunityTopic;
	readonly onPress: () => void;
}

function CommunityTopicCard({ topic, onPress }: CommunityTopicCardProps): ReactNode {
	const formatter = useFormatter();
	const ownKey = useOwnKey();
	const isJoined = useJournal((state) => state.topicLinks.has(topic.id));
	// The user's own member row lags behind a change made offline.
	const otherMembers = useActiveMembers(topic.communityId).filter(
		({ publicKey, topicIds }) => publicKey !== ownKey && topicIds.includes(topic.recordId),
	);

	return (
		<Touchable onPress={onPress} className="active:opacity-80">
			<Card className="gap-3 p-4">
				<View className="flex-row items-center gap-3">
					<TopicBadge topic={topic.snapshot} />
					<View className="flex-1">
						<Text variant="label">{topic.snapshot.name}</Text>
						<Text variant="small" tone="muted">
							{formatter.formatCount(
								otherMembers.length + Number(isJoined),
								'member',
								'members',
							)}
						</Text>
					</View>
					<View
						className={cn(
							'min-h-8 flex-row items-center gap-1 rounded-full px-3',
							isJoined ? 'bg-default' : 'bg-accent',
						)}
					>
						{isJoined && <Icon icon={Check} size={14} />}
						<Text
							variant="smallLabel"
							tone={isJoined ? 'foreground' : 'inverse'}
							maxFontSizeMultiplier={1.3}
						>
							{isJoined ? 'Joined' : 'Join'}
						</Text>
					</View>
				</View>
				<Text variant="small" tone="muted" numberOfLines={2}>
					{describeFields(topic.snapshot)}
				</Text>
			</Card>
		</Touchable>
	);
}

interface TopicsSectionProps {
	readonly communityId: string;
}

export function TopicsSection({ communityId }: TopicsSectionProps): ReactNode {
	const topics = useCommunityTopics(communityId);
	const { topicSheet, openTopic } = useTopicSheet();
	const [isAdding, setIsAdding] = useState(false);

	return (
		<>
			<SectionList
				communityId={communityId}
				rows={topics}
				renderRow={(topic) => (
					<CommunityTopicCard topic={topic} onPress={() => openTopic(topic.id)} />
				)}
				keyExtractor={(topic) => topic.id}
				emptyState={
					<StateMessage
						icon={Layers}
						title="No topics yet"
						description="Add one of yours, so that members measure the same things."
					>
						<Button label="Add a topic" onPress={() => setIsAdding(true)} />
					</StateMessage>
				}
				actionLabel="Add a topic"
				onAction={() => setIsAdding(true)}
			/>
			<Sheet title="Add a topic" isOpen={isAdding} onClose={() => setIsAdding(false)}>
				<PublishTopicForm communityId={communityId} onDone={() => setIsAdding(false)} />
			</Sheet>
			{topicSheet}
		</>
	);
}
