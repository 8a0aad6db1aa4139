import { useShallow } from 'zustand/react/shallow';

import { listCommunityRows } from '@/domain/community/community';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { compareNames } from '@/domain/compare-names';
import type { Topic } from '@/domain/topic';
import { useJournal } from '@/hooks/use-journal';
import { useTopics } from '@/hooks/use-topics';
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

export function useCommunityTopics(communityId: string): readonly CommunityTopic[] {
	const topics = useJournal((state) => state.communityTopics);
	return listCommunityRows(topics, communityId).sort((left, right) =>
		compareNames(left.snapshot.name, right.snapshot.name),
	);
}

/** Returns the user's topics that are linked to none of the community's. */
export function useUnlinkedTopics(communityId: string): readonly Topic[] {
	const joinedTopics = useJoinedTopics(communityId);
	return useTopics().filter(
		({ id }) => !joinedTopics.some(({ localTopic }) => localTopic?.id === id),
	);
}
