import type { Href } from 'expo-router';

import type { Community } from '@/domain/community/community';
import { compareNames } from '@/domain/compare-names';
import { getDestinationKey, type Person } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import type { Recipient } from '@/domain/sharing/recipient';
import type { Topic } from '@/domain/topic';
import { getCommunityHref } from '@/hooks/community/community-hrefs';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { useCommunityMembers } from '@/hooks/community/use-member-details';
import { useStartingAudience } from '@/hooks/shared-topic/use-starting-audience';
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

export interface PersonOption extends RecipientOption {
	readonly destination: Person;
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

/** Returns every paired phone and every member whom the user can reach. */
export function usePersonOptions(): PersonOption[] {
	const peers = useJournal((state) => state.peers);
	const members = useCommunityMembers();
	const peerOptions = [...peers.values()].map(
		({ id, displayName, lastSeenAt }): PersonOption => ({
			destination: { kind: 'peer', publicKey: id },
			name: displayName,
			lastSeenAt,
		}),
	);
	const memberOptions = members.map(({ person, ...member }) => ({
		...member,
		destination: person,
	}));
	return [...peerOptions, ...memberOptions];
}

/** Returns paired people, members with a conversation or a link, by name, and then communities. */
export function useRecipientOptions(topic: Topic): readonly RecipientOption[] {
	const conversations = useJournal((state) => state.conversations);
	const communities = useJournal((state) => state.communities);
	const linkState = useTopicLinkState();
	const partnerGrants = useStartingAudience(topic).grants;

	const isKnown = ({ destination }: PersonOption): boolean =>
		destination.kind === 'peer' ||
		conversations.has(getDestinationKey(destination)) ||
		findGrant(partnerGrants, destination) !== undefined;
	const personOptions = usePersonOptions()
		.filter(isKnown)
		.sort((left, right) => compareNames(left.name, right.name));
	const communityOptions = [...communities.values()].map((community) =>
		createCommunityOption(linkState, community, topic),
	);
	return [...personOptions, ...communityOptions];
}
