import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { SavedTopicEditor } from '@/components/topic-editor/saved-topic-editor';
import { useJournal } from '@/hooks/use-journal';
import { useNewestEntries } from '@/hooks/use-newest-entries';

export default function EditTopicScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId } = useLocalSearchParams<{ topicId: string }>();
	const topic = useJournal(({ topics }) => topics.get(topicId));
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	const hasEntries = useNewestEntries(1, topicId).length > 0;
	// One entry locks the topic's fields, so only an empty topic waits for the background load.
	const isLockStateKnown = hasEntries || isFullyLoaded;

	if (!isLockStateKnown || !topic) return <NotFoundScreen title={t`Topic not found`} />;
	return <SavedTopicEditor topic={topic} />;
}
