import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareScreen } from '@/components/compare/compare-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useJournal } from '@/hooks/use-journal';

export default function CompareTopicScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId, columnId, entryName } = useLocalSearchParams<{
		topicId: string;
		columnId?: string;
		entryName?: string;
	}>();
	const topic = useJournal(({ topics }) => topics.get(topicId));

	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <CompareScreen topic={topic} initialChoice={{ columnId, entryName }} />;
}
