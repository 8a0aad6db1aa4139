import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewEntryEditor } from '@/components/entry-editor/new-entry-editor';
import { NoTopicsScreen } from '@/components/entry-editor/no-topics-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useJournal } from '@/hooks/use-journal';
import { useTopics } from '@/hooks/use-topics';
import { getLastUsedTopic, hasLoadedKeptValues } from '@/services/entry/draft-service';

export default function NewEntryScreen(): ReactNode {
	const { topicId, copyEntryId } = useLocalSearchParams<{
		topicId?: string;
		copyEntryId?: string;
	}>();
	const [lastLoggedTopic] = useTopics();
	const sourceEntry = useJournal(({ entries }) => entries.get(copyEntryId ?? ''));
	const requestedTopicId = sourceEntry?.topicId ?? topicId;
	const topic = useJournal((state) =>
		requestedTopicId
			? state.topics.get(requestedTopicId)
			: lastLoggedTopic && getLastUsedTopic(state, lastLoggedTopic),
	);
	const hasKeptValues = useJournal((state) => topic && hasLoadedKeptValues(state, topic));

	if (!lastLoggedTopic) return <NoTopicsScreen />;
	if (!topic || !hasKeptValues) return <NotFoundScreen title="Topic not found" />;
	return <NewEntryEditor key={requestedTopicId} initialTopic={topic} sourceEntry={sourceEntry} />;
}
