import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';

export function describeMemberCount(
	{ formatNumber, translate }: Formatter,
	memberCount: number,
): string {
	const count = formatNumber(memberCount);
	return translate(
		msg`${plural(memberCount, { one: `${count} member`, other: `${count} members` })}`,
	);
}

export function describeNewReplyCount(
	{ formatNumber, translate }: Formatter,
	replyCount: number,
): string {
	const count = formatNumber(replyCount);
	return translate(
		msg`${plural(replyCount, { one: `${count} new reply`, other: `${count} new replies` })}`,
	);
}
