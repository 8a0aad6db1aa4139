import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { ReportScreen } from '@/components/report/report-screen';
import { parseCustomRange } from '@/domain/report/report-settings';
import { useJournal } from '@/hooks/use-journal';

export default function TopicReportScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId, from, to } = useLocalSearchParams<{
		topicId: string;
		from?: string;
		to?: string;
	}>();
	const topic = useJournal(({ topics }) => topics.get(topicId));

	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <ReportScreen topic={topic} initialSpan={parseCustomRange(from, to)} />;
}
