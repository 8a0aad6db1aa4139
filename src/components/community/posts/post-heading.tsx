import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/messages/avatar';
import { formatTimeOrDay } from '@/components/sharing/sharing-text';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Text } from '@/components/ui/text';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface PostHeadingProps {
	readonly authorKey: string;
	readonly authorName: string;
	readonly topic: TopicSnapshot;
	readonly measuredAt: number;
	readonly currentTime: number;
}

export function PostHeading({
	authorKey,
	authorName,
	topic,
	measuredAt,
	currentTime,
}: PostHeadingProps): ReactNode {
	const { t } = useLingui();
	const isOwn = authorKey === useOwnKey();
	const timeText = formatTimeOrDay(useFormatter(), measuredAt, currentTime);

	return (
		<View className="flex-row items-center gap-3">
			<Avatar name={authorName} colorKey={authorKey} />
			<View className="flex-1">
				<Text variant="label">{isOwn ? t`You` : authorName}</Text>
				<View className="flex-row items-center gap-1">
					<TopicIcon topic={topic} size={14} />
					<Text variant="caption" tone="muted" className="shrink">
						{`${topic.name} · ${timeText}`}
					</Text>
				</View>
			</View>
		</View>
	);
}
