import { useLocalSearchParams } from 'expo-router';

import type { Entry } from '@/domain/entry';
import type { Destination } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { findJoinedTopic } from '@/services/community/joined-topics';

/** Returns the community in the route's `postTo` parameter, if `entry` can still be posted there. */
export function usePendingPostDestination({ topicId, grants }: Entry): Destination | undefined {
	const { postTo: communityId = '' } = useLocalSearchParams<{ postTo?: string }>();
	const joinedTopic = findJoinedTopic(useTopicLinkState(), communityId, topicId);
	const destination = { kind: 'community', communityId } as const;
	return joinedTopic && !findGrant(grants, destination) ? destination : undefined;
}
