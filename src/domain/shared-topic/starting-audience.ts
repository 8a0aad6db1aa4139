import type { Audience } from '@/domain/entry-draft';
import type { Grant } from '@/domain/sharing/grant';
import type { Topic } from '@/domain/topic';

import {
	isSendingLink,
	listTopicLinks,
	type PartnerLink,
	type PartnerLinkState,
} from './partner-link';

export function createStandingGrant({ id, person, name, terms }: PartnerLink): Grant {
	return {
		destination: person,
		destinationName: name,
		fieldIds: terms.fieldIds,
		includesNote: terms.includesNote,
		includesPhoto: terms.includesPhoto,
		linkId: id,
		isStanding: true,
	};
}

/** Returns who gets a new entry of `topic` unless the user changes it. Show it before saving. */
export function getStartingAudience(state: PartnerLinkState, topic: Topic): Audience {
	const grants = listTopicLinks(state, topic.id).filter(isSendingLink).map(createStandingGrant);
	return { visibility: grants.length > 0 ? 'public' : topic.defaultVisibility, grants };
}
