import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { describeField } from '@/components/community/topics/describe-fields';
import type { Formatter } from '@/domain/format/formatter';
import { type LinkTerms, MAX_PARTNER_COUNT } from '@/domain/shared-topic/partner-link';
import type { FieldDef } from '@tare/protocol/field';

export const PARTNER_LIMIT_NOTICE = msg`A topic can be kept with up to ${MAX_PARTNER_COUNT} people. Stop with one to add another.`;

export function describeSharedFields(
	{ translate }: Formatter,
	fields: readonly FieldDef[],
): string {
	return fields.length > 0
		? fields.map(describeField).join(', ')
		: translate(msg`The time of each entry`);
}

export function describeSharedParts({
	includesNote,
	includesPhoto,
}: Pick<LinkTerms, 'includesNote' | 'includesPhoto'>): MessageDescriptor {
	if (includesNote) return includesPhoto ? msg`Values, notes and photos` : msg`Values and notes`;
	return includesPhoto ? msg`Values and photos` : msg`Values only`;
}

/** `communityName` is absent for a paired phone. */
export function describeLinkRoute(communityName: string | undefined): MessageDescriptor {
	return communityName === undefined
		? msg`Entries go phone to phone, on the same Wi-Fi, while you both have Tare open.`
		: msg`Entries go through ${communityName}, end to end encrypted.`;
}
