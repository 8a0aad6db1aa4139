import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TOPIC_GLYPHS } from '@/components/topic/topic-glyphs';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StateMessage } from '@/components/ui/state-message';
import type { Topic } from '@/domain/topic';

interface NoEntriesCardProps {
	readonly topic: Topic;
}

export function NoEntriesCard({ topic }: NoEntriesCardProps): ReactNode {
	const { t } = useLingui();
	return (
		<Card className="px-4">
			<StateMessage
				icon={TOPIC_GLYPHS[topic.icon]}
				title={t`No entries yet`}
				description={t`Write the first one, or import older records.`}
			>
				<View className="max-w-full gap-2">
					<Button
						label={t`Write an entry`}
						onPress={() => router.push(`/entry/new?topicId=${topic.id}`)}
					/>
					<Button
						variant="secondary"
						label={t`Import a spreadsheet`}
						onPress={() => router.push(`/import?topicId=${topic.id}`)}
					/>
				</View>
			</StateMessage>
		</Card>
	);
}
