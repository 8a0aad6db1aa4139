import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { TargetEditor } from '@/components/targets/target-editor';
import { useJournal } from '@/hooks/use-journal';

export default function TargetsScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId, fieldId } = useLocalSearchParams<{ topicId: string; fieldId?: string }>();
	const topic = useJournal((state) => state.topics.get(topicId));
	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <TargetEditor topic={topic} firstFieldId={fieldId} />;
}
