import { msg } from '@lingui/core/macro';

import { formatGrantNames, SENT_COPIES_NOTICE } from '@/components/sharing/sharing-text';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { listDistinctGrants } from '@/domain/repair/list-recipients';

/** Says what a move or a deletion means for recipients. Returns undefined if there are none. */
export function describeEndedSharing(
	formatter: Formatter,
	entries: readonly Entry[],
): string | undefined {
	const { translate } = formatter;
	const grants = entries.flatMap((entry) => entry.grants);
	if (grants.length === 0) {
		const wasSent = entries.some(({ formerGrants }) =>
			formerGrants?.some(({ sentAt }) => sentAt !== undefined),
		);
		return wasSent ? translate(SENT_COPIES_NOTICE) : undefined;
	}
	const partnerGrants = listDistinctGrants(grants.filter(({ linkId }) => linkId !== undefined));
	const recipientNames = formatGrantNames(formatter, listDistinctGrants(grants));
	const partnerNames = formatGrantNames(formatter, partnerGrants);
	const sentences = [
		translate(msg`Sharing with ${recipientNames} ends.`),
		translate(SENT_COPIES_NOTICE),
		partnerGrants.length > 0 && translate(msg`They no longer count for ${partnerNames}.`),
	];
	return sentences.filter(Boolean).join(' ');
}
