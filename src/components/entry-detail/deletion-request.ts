import { msg } from '@lingui/core/macro';

import { describeSentCopies } from '@/components/sharing/sharing-text';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import type { DialogRequest } from '@/stores/dialog-store';

/** Returns the question to ask before `entry` is deleted. */
export function getDeletionRequest(
	formatter: Formatter,
	{ source, visibility, grants, formerGrants = [] }: Entry,
): DialogRequest {
	const { translate } = formatter;
	if (source) {
		const { authorName } = source;
		return {
			title: translate(msg`Remove this entry?`),
			description: translate(
				msg`It will be erased from this phone. ${authorName} keeps the original.`,
			),
			confirmLabel: translate(msg`Remove`),
			isDestructive: true,
		};
	}
	const wasSent = formerGrants.some(({ sentAt }) => sentAt !== undefined);
	const sentences = [
		translate(msg`It will be erased from this phone, and you can’t get it back.`),
	];
	if (visibility === 'public' || wasSent) sentences.push(describeSentCopies(formatter, grants));
	return {
		title: translate(msg`Delete this entry?`),
		description: sentences.join(' '),
		confirmLabel: translate(msg`Delete`),
		isDestructive: true,
	};
}
