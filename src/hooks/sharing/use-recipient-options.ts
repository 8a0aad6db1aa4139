import type { Href } from 'expo-router';

import type { Community } from '@/domain/community/community';
import { compareNames } from '@/domain/compare-names';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Recipient } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import { getCommunityHref } from '@/hooks/community/community-hrefs';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { useCommunityMembers } from '@/hooks/community/use-member-details';
import { useJournal } from '@/hooks/use-journal';
import {
	findJoinedTopic,
	type JoinedTopic,
	type TopicLinkState,
} from '@/services/community/joined-topics';

export interface RecipientOption extends Recipient {
	/** The community through which a member is reached. */
	readonly communityName?: string;
	/** When a member joined. It tells apart the old and the new phone of one person. */
	readonly joinedAt?: number;
	/** When a paired phone last had a session. */
	readonly lastSeenAt?: number;
	/** The community topic that receives a post. */
	readonly joinedTopic?: JoinedTopic;
	/** Present if a community cannot take the entry until the user joins one of its topics. */
	readonly joinTopicHref?: Href;
}

export function createCommunityOption(
	linkState: TopicLinkState,
	{ id: communityId, name, mediaNotice }: Community,
	topic: Topic,
): RecipientOption {
	const destination = { kind: 'community', communityId } as const;
	const joinedTopic = findJoinedTopic(linkState, communityId, topic.id);
	if (!joinedTopic) {
		return { destination, name, joinTopicHref: getCommunityHref(communityId, 'topics') };
	}
	const topicName = joinedTopic.communityTopic.snapshot.name;
	const fieldIds = joinedTopic.fieldPairs.map(({ localField }) => localField.id);
	return { destination, name, joinedTopic, post: { topicName, fieldIds, mediaNotice } };
}

/** Returns paired people and members with a conversation, by name, followed by communities. */
export function useRecipientOptions(topic: Topic): readonly RecipientOption[] {
	const peers = useJournal((state) => state.peers);
	const conversations = useJournal((state) => state.conversations);
	const members = useCommunityMembers();
	const communities = useJournal((state) => state.communities);
	const linkState = useTopicLinkState();

	const peerOptions = [...peers.values()].map(
		({ id, displayName, lastSeenAt }): RecipientOption => ({
			destination: { kind: 'peer', publicKey: id },
			name: displayName,
			lastSeenAt,
		}),
	);
	const memberOptions = members
		.filter(({ person }) => conversations.has(getDestinationKey(person)))
		.map(({ person, ...member }) => ({ ...member, destination: person }));
	const personOptions = [...peerOptions, ...memberOptions].sort((left, right) =>
		compareNames(left.name, right.name),
	);
	const communityOptions = [...communities.values()].map((community) =>
		createCommunityOption(linkState, community, topic),
	);
	return [...personOptions, ...communityOptions];
}
