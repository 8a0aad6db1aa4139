import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackupPrompt } from '@/components/backup/backup-prompt';
import { PageTitle } from '@/components/layout/page-title';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Pill, PillRow } from '@/components/ui/pill';
import type { Topic } from '@/domain/topic';
import { useTopics } from '@/hooks/use-topics';

function LogPill({ topic }: { readonly topic: Topic }): ReactNode {
	const { accent } = useTopicPalette(topic.color);
	return (
		<Pill
			icon={Plus}
			iconColor={accent}
			label={topic.name}
			accessibilityLabel={`Log ${topic.name}`}
			onPress={() => router.push(`/entry/new?topicId=${topic.id}`)}
		/>
	);
}

export function FeedHeader(): ReactNode {
	const topics = useTopics();
	return (
		<View className="gap-1 pt-4 pb-2">
			<PageTitle title="Feed" />
			<PillRow>
				{topics.map((topic) => (
					<LogPill key={topic.id} topic={topic} />
				))}
			</PillRow>
			<BackupPrompt />
		</View>
	);
}
