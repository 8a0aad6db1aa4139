import { describeField } from '@/components/community/topics/describe-fields';
import type { LinkTerms } from '@/domain/shared-topic/partner-link';
import type { FieldDef } from '@tare/protocol/field';

export function describeSharedFields(fields: readonly FieldDef[]): string {
	return fields.length > 0 ? fields.map(describeField).join(', ') : 'The time of each entry';
}

export function describeSharedParts({
	includesNote,
	includesPhoto,
}: Pick<LinkTerms, 'includesNote' | 'includesPhoto'>): string {
	if (includesNote) return includesPhoto ? 'With notes and photos' : 'With notes, without photos';
	return includesPhoto ? 'With photos, without notes' : 'Without notes or photos';
}

/** `communityName` is absent for a paired phone. */
export function describeLinkRoute(communityName: string | undefined): string {
	return communityName === undefined
		? 'Entries go phone to phone when you both have Tare open on the same Wi-Fi.'
		: `Entries go through ${communityName}, end to end encrypted.`;
}
