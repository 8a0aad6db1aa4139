import { getVisibleFields } from '@/domain/columns';
import type { Grant } from '@/domain/sharing/grant';
import type { FieldDef } from '@tare/protocol/field';
import type { LinkDirection, LinkOffer } from '@tare/protocol/partner-records';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { pairPartnerFields } from './partner-fields';
import { type LinkTerms, reverseDirection } from './partner-link';

type GrantedParts = Omit<LinkTerms, 'direction'>;

/** Returns the preview's initial state: every visible field, but no note or photo. */
export function createDefaultTerms(topic: TopicSnapshot, direction: LinkDirection): LinkTerms {
	const fieldIds = getVisibleFields(topic).map(({ id }) => id);
	return { direction, fieldIds, includesNote: false, includesPhoto: false };
}

/** Starts with only the fields that the invitation has too. */
export function createAcceptanceTerms(topic: TopicSnapshot, offer: LinkOffer): LinkTerms {
	const fields = pairPartnerFields(topic, offer.topic.fields, {}).map((pair) => pair.localField);
	return createDefaultTerms({ ...topic, fields }, reverseDirection(offer.direction));
}

/** Returns the part of `direction` that the partner's allows. A partner can never widen it. */
export function agreeDirection(
	direction: LinkDirection,
	partnerDirection: LinkDirection,
): LinkDirection {
	return direction === 'both' ? reverseDirection(partnerDirection) : direction;
}

export function narrowGrant(grant: Grant, parts: GrantedParts): Grant {
	return {
		...grant,
		fieldIds: grant.fieldIds.filter((id) => parts.fieldIds.includes(id)),
		includesNote: grant.includesNote && parts.includesNote,
		includesPhoto: grant.includesPhoto && parts.includesPhoto,
	};
}

/** Returns whether `parts` has a field, the note or the photo that `otherParts` lacks. */
export function hasExtraParts(parts: GrantedParts, otherParts: GrantedParts): boolean {
	return (
		parts.fieldIds.some((id) => !otherParts.fieldIds.includes(id)) ||
		(parts.includesNote && !otherParts.includesNote) ||
		(parts.includesPhoto && !otherParts.includesPhoto)
	);
}

export function listUnsharedFields(topic: TopicSnapshot, { fieldIds }: LinkTerms): FieldDef[] {
	return getVisibleFields(topic).filter(({ id }) => !fieldIds.includes(id));
}
