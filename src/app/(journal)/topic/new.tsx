import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { NewTopicFlow } from '@/components/topic-editor/new-topic-flow';
import { useJournal } from '@/hooks/use-journal';

export default function NewTopicScreen(): ReactNode {
	const { t } = useLingui();
	const { sourceEntryId } = useLocalSearchParams<{ sourceEntryId?: string }>();
	const sourceTopic = useJournal(
		({ entries }) => entries.get(sourceEntryId ?? '')?.source?.topic,
	);

	if (sourceEntryId && !sourceTopic) return <NotFoundScreen title={t`Entry not found`} />;
	return <NewTopicFlow sourceTopic={sourceTopic} />;
}
