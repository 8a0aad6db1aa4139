import { listCommunityRows } from '@/domain/community/community';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { type FieldPair, pairFields } from '@/domain/community/field-mapping';
import type { Topic } from '@/domain/topic';
import type { JournalState } from '@/stores/journal-state';

export type TopicLinkState = Pick<JournalState, 'topics' | 'communityTopics' | 'topicLinks'>;

export interface JoinedTopic {
	readonly communityTopic: CommunityTopic;
	/** Absent if the user deleted it. */
	readonly localTopic?: Topic;
	readonly fieldPairs: readonly FieldPair[];
}

export function listJoinedTopics(state: TopicLinkState, communityId: string): JoinedTopic[] {
	return listCommunityRows(state.topicLinks, communityId).flatMap((link) => {
		const communityTopic = state.communityTopics.get(link.id);
		if (!communityTopic) return [];

		const localTopic = state.topics.get(link.localTopicId);
		const fieldPairs = localTopic
			? pairFields(localTopic, communityTopic.snapshot, link.localFieldIdByFieldId)
			: [];
		return { communityTopic, localTopic, fieldPairs };
	});
}

/** Returns the community topic to which the entries of a local topic are posted. */
export function findJoinedTopic(
	state: TopicLinkState,
	communityId: string,
	localTopicId: string,
): JoinedTopic | undefined {
	return listJoinedTopics(state, communityId).find(
		({ localTopic }) => localTopic?.id === localTopicId,
	);
}
