import { useShallow } from 'zustand/react/shallow';

import { useJournal } from '@/hooks/use-journal';
import {
	type JoinedTopic,
	listJoinedTopics,
	type TopicLinkState,
} from '@/services/community/joined-topics';

export function useTopicLinkState(): TopicLinkState {
	return useJournal(
		useShallow(({ topics, communityTopics, topicLinks }: TopicLinkState) => ({
			topics,
			communityTopics,
			topicLinks,
		})),
	);
}

export function useJoinedTopics(communityId: string): readonly JoinedTopic[] {
	return listJoinedTopics(useTopicLinkState(), communityId);
}
