import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewEntryEditor } from '@/components/entry-editor/new-entry-editor';
import { NoTopicsScreen } from '@/components/entry-editor/no-topics-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { AfterUnlock } from '@/components/lock/after-unlock';
import { findLinkedTopic } from '@/domain/entry-link';
import { useJournal } from '@/hooks/use-journal';
import { useLastLoggedTopic, useTopics } from '@/hooks/use-topics';
import { getLastUsedTopic, hasLoadedKeptValues } from '@/services/entry/draft-service';

export default function NewEntryScreen(): ReactNode {
	const { t } = useLingui();
	const {
		topicId,
		copyEntryId,
		topic: topicName,
		note,
	} = useLocalSearchParams<{
		topicId?: string;
		copyEntryId?: string;
		topic?: string;
		note?: string;
	}>();
	const topics = useTopics();
	const lastLoggedTopic = useLastLoggedTopic() ?? topics[0];
	const linkedTopic = topicName ? findLinkedTopic(topics, topicName) : undefined;
	const sourceEntry = useJournal(({ entries }) => entries.get(copyEntryId ?? ''));
	const requestedTopicId = sourceEntry?.topicId ?? linkedTopic?.id ?? topicId;
	const topic = useJournal((state) =>
		requestedTopicId
			? state.topics.get(requestedTopicId)
			: lastLoggedTopic && getLastUsedTopic(state, lastLoggedTopic),
	);
	const hasKeptValues = useJournal((state) => topic && hasLoadedKeptValues(state, topic));

	if (!lastLoggedTopic) return <NoTopicsScreen />;
	if (topicName && !linkedTopic) {
		return (
			<NotFoundScreen
				title={t`Topic not found`}
				description={t`You have no topic called “${topicName}”. Check the name in your link.`}
			/>
		);
	}
	if (!topic || !hasKeptValues) return <NotFoundScreen title={t`Topic not found`} />;
	return (
		<AfterUnlock key={[requestedTopicId, note].join('/')}>
			<NewEntryEditor
				initialTopic={topic}
				isDefaultTopic={!requestedTopicId}
				sourceEntry={sourceEntry}
				initialNote={note}
			/>
		</AfterUnlock>
	);
}
