import { describeSentCopies } from '@/components/sharing/sharing-text';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import type { DialogRequest } from '@/stores/dialog-store';

/** Returns the question to ask before `entry` is deleted. */
export function getDeletionRequest(
	formatter: Formatter,
	{ source, visibility, grants, formerGrants = [] }: Entry,
): DialogRequest {
	if (source) {
		return {
			title: 'Remove this entry?',
			description: `It will be erased from this phone. ${source.authorName} keeps the original.`,
			confirmLabel: 'Remove',
			isDestructive: true,
		};
	}
	const wasSent = formerGrants.some(({ sentAt }) => sentAt !== undefined);
	const copyNotice =
		visibility === 'public' || wasSent ? ` ${describeSentCopies(formatter, grants)}` : '';
	return {
		title: 'Delete this entry?',
		description: `It will be erased from this phone, and you can’t get it back.${copyNotice}`,
		confirmLabel: 'Delete',
		isDestructive: true,
	};
}
