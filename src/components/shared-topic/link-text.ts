import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { describeField } from '@/components/community/topics/describe-fields';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { findInheritedGrant } from '@/domain/shared-topic/earlier-entries';
import {
	type LinkTerms,
	MAX_PARTNER_COUNT,
	type PartnerLink,
} from '@/domain/shared-topic/partner-link';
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

/** Says what happens if the phone of `link` replaces that of `formerLink`. */
export function describeReplacement(
	formatter: Formatter,
	entries: readonly Entry[],
	formerLink: PartnerLink,
	{ person, terms }: Pick<PartnerLink, 'person' | 'terms'>,
): string {
	const effectText = formatter.translate(
		msg`The old phone gets nothing more, and no entry is counted twice.`,
	);
	const entryCount = entries.filter((entry) =>
		findInheritedGrant(entry, formerLink, person),
	).length;
	if (entryCount === 0 || terms.direction === 'receive') return effectText;
	const count = formatter.formatNumber(entryCount);
	const transferText = formatter.translate(
		msg`${plural(entryCount, {
			one: `The new one gets the ${count} entry that you shared with the old.`,
			other: `The new one gets the ${count} entries that you shared with the old.`,
		})}`,
	);
	return `${effectText} ${transferText}`;
}
