import {
	useInfiniteQuery,
	type UseInfiniteQueryResult,
	useMutation,
	type UseMutationResult,
	useQuery,
	type UseQueryResult,
} from '@tanstack/react-query';
import { max } from 'd3-array';

import { hasComparableFormulas, type PostSample } from '@/domain/community/formula-comparison';
import type { Topic } from '@/domain/topic';
import { useServices } from '@/hooks/use-app';
import { publishTopic } from '@/services/community/community-topic-service';
import type { JoinedTopic } from '@/services/community/joined-topics';
import { loadOlderPosts, loadReplies } from '@/services/community/post-history';
import { type OwnRecord, withdrawRecord } from '@/services/community/post-service';
import { fetchPostSamples, fetchTopicStatistics } from '@/services/community/topic-statistics';
import type { TopicStatistics } from '@tare/protocol/community/routes';

import { useConnectionStatus } from './use-community';
import { useTopicPosts } from './use-community-posts';

/** A query that is enabled by this value runs again after each reconnection. */
function useIsConnected(communityId: string): boolean {
	return useConnectionStatus(communityId).state === 'connected';
}

interface CommunityFigures {
	readonly statistics: TopicStatistics;
	/** Empty unless a formula needs them. */
	readonly samples: readonly PostSample[];
}

/** Runs again when the topic's posts change, and shows the previous figures meanwhile. */
export function useStatisticsQuery(
	joinedTopic: JoinedTopic,
	from: number | undefined,
): UseQueryResult<CommunityFigures> {
	const { communityTopic: topic } = joinedTopic;
	const hasFormulas = hasComparableFormulas(joinedTopic);
	const { communityId, recordId } = topic;
	const { communities } = useServices();
	const posts = useTopicPosts(topic);
	const scopeKey = `${topic.id}:${from}:${hasFormulas}`;
	return useQuery({
		queryKey: ['statistics', scopeKey, posts.length, max(posts, ({ sequence }) => sequence)],
		queryFn: () =>
			communities.runTask(communityId, async (session) => {
				const [statistics, samples] = await Promise.all([
					fetchTopicStatistics(session, recordId, from),
					hasFormulas ? fetchPostSamples(session, recordId, from) : [],
				]);
				return { statistics, samples };
			}),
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
