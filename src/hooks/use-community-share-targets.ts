import type { Href } from 'expo-router';

import type { Topic } from '@/domain/topic';
import { findJoinedTopic } from '@/services/community/joined-topics';

import { getCommunityHref } from './community/community-hrefs';
import { useTopicLinkState } from './community/use-joined-topics';
import { useJournal } from './use-journal';

interface TargetCommunity {
	readonly destination: { readonly kind: 'community'; readonly communityId: string };
	readonly name: string;
	readonly mediaNotice: string;
}

interface AvailableTarget extends TargetCommunity {
	readonly isAvailable: true;
	/** The community topic that receives the post. */
	readonly topicName: string;
	/** The local fields that the community topic has too. */
	readonly fieldIds: readonly string[];
}

interface UnavailableTarget extends TargetCommunity {
	readonly isAvailable: false;
	readonly reason: 'no-joined-topic';
	/** The screen on which the user joins or creates a topic. */
	readonly fixHref: Href;
}

export type CommunityShareTarget = AvailableTarget | UnavailableTarget;

/** Returns each joined community as a destination for the entries of `topic`. */
export function useCommunityShareTargets(
	topic: Pick<Topic, 'id'>,
): readonly CommunityShareTarget[] {
	const communities = useJournal((state) => state.communities);
	const linkState = useTopicLinkState();

	return [...communities.values()].map(({ id: communityId, name, mediaNotice }) => {
		const target: TargetCommunity = {
			destination: { kind: 'community', communityId },
			name,
			mediaNotice,
		};
		const joinedTopic = findJoinedTopic(linkState, communityId, topic.id);
		if (!joinedTopic) {
			const fixHref = getCommunityHref(communityId, 'topics');
			return { ...target, isAvailable: false, reason: 'no-joined-topic', fixHref };
		}
		return {
			...target,
			isAvailable: true,
			topicName: joinedTopic.communityTopic.snapshot.name,
			fieldIds: joinedTopic.fieldPairs.map(({ localField }) => localField.id),
		};
	});
}
