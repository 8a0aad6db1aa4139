import { useLingui } from '@lingui/react/macro';
import { sort } from 'd3-array';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { describeMemberCount } from '@/components/community/count-text';
import { TopicBanner } from '@/components/topic/topic-banner';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getColumnValue, getHeadlineColumns } from '@/domain/columns';
import type { CommunityTopic } from '@/domain/community/community-topic';
import type { CommunityPost } from '@/domain/community/post';
import { useActiveMembers } from '@/hooks/community/use-community';
import { useTopicPosts } from '@/hooks/community/use-community-posts';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { describeFields } from './describe-fields';

const BANNER_HEIGHT = 64;
const BANNER_VALUE_COUNT = 16;

/** Returns each post's number in the topic's first headline column, oldest first. */
function listHeadlineValues(
	{ snapshot }: CommunityTopic,
	posts: readonly CommunityPost[],
): number[] {
	const [column] = getHeadlineColumns(snapshot);
	if (!column) return [];
	return sort(posts, ({ payload }) => payload.measuredAt)
		.map(({ payload }) => getColumnValue(column, payload.values))
		.filter((value) => typeof value === 'number');
}

interface CommunityTopicCardProps {
	readonly topic: CommunityTopic;
	readonly onPress: () => void;
}

export function CommunityTopicCard({ topic, onPress }: CommunityTopicCardProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const ownKey = useOwnKey();
	const isJoined = useJournal((state) => state.topicLinks.has(topic.id));
	// The user's own member row lags behind a change made offline.
	const otherMembers = useActiveMembers(topic.communityId).filter(
		({ publicKey, topicIds }) => publicKey !== ownKey && topicIds.includes(topic.recordId),
	);

	const bannerValues = listHeadlineValues(topic, useTopicPosts(topic)).slice(-BANNER_VALUE_COUNT);

	return (
		<Touchable onPress={onPress} className="active:opacity-80">
			<Card>
				<TopicBanner
					color={topic.snapshot.color}
					values={bannerValues}
					height={BANNER_HEIGHT}
				/>
				<View className="gap-2 px-4 pt-3 pb-4">
					<View className="flex-row items-center gap-3">
						<TopicIcon topic={topic.snapshot} />
						<View className="flex-1">
							<Text variant="label">{topic.snapshot.name}</Text>
							<Text variant="small" tone="muted">
								{describeMemberCount(
									formatter,
									otherMembers.length + Number(isJoined),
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
								{isJoined
									? t({
											message: 'Joined',
											comment: 'The user has joined this community topic',
										})
									: t`Join`}
							</Text>
						</View>
					</View>
					<Text variant="small" tone="muted" numberOfLines={2}>
						{describeFields(topic.snapshot)}
					</Text>
				</View>
			</Card>
		</Touchable>
	);
}
