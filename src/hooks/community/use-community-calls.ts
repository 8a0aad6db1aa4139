import {
	useInfiniteQuery,
	type UseInfiniteQueryResult,
	useMutation,
	type UseMutationResult,
	useQuery,
	type UseQueryResult,
} from '@tanstack/react-query';
import { max } from 'd3-array';

import type { CommunityTopic } from '@/domain/community/community-topic';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { fetchTopicStatistics, publishTopic } from '@/services/community/community-topic-service';
import { loadOlderPosts, loadReplies } from '@/services/community/post-history';
import { type OwnRecord, withdrawRecord } from '@/services/community/post-service';
import type { TopicStatistics } from '@tare/protocol/community/routes';

import { useConnectionStatus } from './use-community';
import { useTopicPosts } from './use-community-posts';

/** A query that is enabled by this value runs again after each reconnection. */
function useIsConnected(communityId: string): boolean {
	return useConnectionStatus(communityId).state === 'connected';
}

/** Runs again when the topic's posts change, and shows the previous figures meanwhile. */
export function useStatisticsQuery(
	topic: CommunityTopic,
	from: number | undefined,
): UseQueryResult<TopicStatistics> {
	const { communityId, recordId } = topic;
	const { communities } = useServices();
	const posts = useTopicPosts(topic);
	const scopeKey = `${topic.id}:${from}`;
	return useQuery({
		queryKey: ['statistics', scopeKey, posts.length, max(posts, ({ sequence }) => sequence)],
		queryFn: () =>
			communities.runTask(communityId, (session) =>
				fetchTopicStatistics(session, recordId, from),
			),
		placeholderData: (previousData, previousQuery) =>
			previousQuery?.queryKey.includes(scopeKey) ? previousData : undefined,
		enabled: useIsConnected(communityId),
	});
}

/** Fetches a post's replies into the journal, newest page first. */
export function useRepliesQuery(communityId: string, postId: string): UseInfiniteQueryResult {
	const { communities } = useServices();
	return useInfiniteQuery({
		queryKey: ['replies', communityId, postId],
		queryFn: ({ pageParam }) =>
			communities.runTask(communityId, (session) => loadReplies(session, postId, pageParam)),
		initialPageParam: undefined as number | undefined,
		getNextPageParam: (page) => page.nextBefore,
		enabled: useIsConnected(communityId),
	});
}

export function useOlderPostsMutation(communityId: string): UseMutationResult<void, Error, void> {
	const { communities } = useServices();
	return useMutation({ mutationFn: () => communities.runTask(communityId, loadOlderPosts) });
}

export function usePublishTopicMutation(
	communityId: string,
): UseMutationResult<void, Error, Topic> {
	const { communities } = useServices();
	return useMutation({
		mutationFn: (topic: Topic) =>
			communities.runTask(communityId, (session) => publishTopic(session, topic)),
	});
}

export function useWithdrawMutation(
	communityId: string,
): UseMutationResult<void, Error, OwnRecord> {
	const { communities } = useServices();
	return useMutation({
		mutationFn: (record: OwnRecord) =>
			communities.runTask(communityId, (session) => withdrawRecord(session, record)),
	});
}
