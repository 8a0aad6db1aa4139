import { getVisibleFields } from '@/domain/columns';
import type { Grant } from '@/domain/sharing/grant';
import type { FieldDef } from '@tare/protocol/field';
import type { LinkDirection } from '@tare/protocol/partner-records';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { type LinkTerms, reverseDirection } from './partner-link';

type GrantedParts = Omit<LinkTerms, 'direction'>;

/** Returns the preview's initial state: every visible field, but no note or photo. */
export function createDefaultTerms(topic: TopicSnapshot, direction: LinkDirection): LinkTerms {
	const fieldIds = getVisibleFields(topic).map(({ id }) => id);
	return { direction, fieldIds, includesNote: false, includesPhoto: false };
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
