import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { TopicDetail } from '@/components/topic-detail/topic-detail';
import { useJournal } from '@/hooks/use-journal';

export default function TopicScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId } = useLocalSearchParams<{ topicId: string }>();
	const topic = useJournal(({ topics }) => topics.get(topicId));

	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <TopicDetail topic={topic} />;
}
