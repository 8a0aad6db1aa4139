import { describeField } from '@/components/community/topics/describe-fields';
import { type LinkTerms, MAX_PARTNER_COUNT } from '@/domain/shared-topic/partner-link';
import type { FieldDef } from '@tare/protocol/field';

export const PARTNER_LIMIT_NOTICE = `A topic can be kept with up to ${MAX_PARTNER_COUNT} people. Stop with one to add another.`;

export function describeSharedFields(fields: readonly FieldDef[]): string {
	return fields.length > 0 ? fields.map(describeField).join(', ') : 'The time of each entry';
}

export function describeSharedParts({
	includesNote,
	includesPhoto,
}: Pick<LinkTerms, 'includesNote' | 'includesPhoto'>): string {
	if (includesNote) return includesPhoto ? 'Values, notes and photos' : 'Values and notes';
	return includesPhoto ? 'Values and photos' : 'Values only';
}

/** `communityName` is absent for a paired phone. */
export function describeLinkRoute(communityName: string | undefined): string {
	return communityName === undefined
		? 'Entries go phone to phone, on the same Wi-Fi, while you both have Tare open.'
		: `Entries go through ${communityName}, end to end encrypted.`;
}
