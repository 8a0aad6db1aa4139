import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackupReminderCard } from '@/components/backup/backup-reminder-card';
import { PageTitle } from '@/components/layout/page-title';
import { Pill, PillRow } from '@/components/ui/pill';
import { useTopics } from '@/hooks/use-topics';

export function FeedHeader(): ReactNode {
	const topics = useTopics();
	return (
		<View className="gap-1 pt-4 pb-2">
			<PageTitle title="Feed" />
			<PillRow>
				{topics.map(({ id, name }) => (
					<Pill
						key={id}
						icon={Plus}
						label={name}
						accessibilityLabel={`Log ${name}`}
						onPress={() => router.push(`/entry/new?topicId=${id}`)}
					/>
				))}
			</PillRow>
			<BackupReminderCard />
		</View>
	);
}
