import { formatGrantNames, SENT_COPIES_NOTICE } from '@/components/sharing/sharing-text';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { listDistinctGrants } from '@/domain/repair/list-recipients';

/** Says what a move or a deletion means for recipients. Returns undefined if there are none. */
export function describeEndedSharing(
	formatter: Formatter,
	entries: readonly Entry[],
): string | undefined {
	const grants = entries.flatMap((entry) => entry.grants);
	if (grants.length === 0) {
		const wasSent = entries.some(({ formerGrants }) =>
			formerGrants?.some(({ sentAt }) => sentAt !== undefined),
		);
		return wasSent ? formatter.translate(SENT_COPIES_NOTICE) : undefined;
	}
	const partnerGrants = listDistinctGrants(grants.filter(({ linkId }) => linkId !== undefined));
	const sentences = [
		`Sharing with ${formatGrantNames(formatter, listDistinctGrants(grants))} ends.`,
		formatter.translate(SENT_COPIES_NOTICE),
		partnerGrants.length > 0 &&
			`They no longer count for ${formatGrantNames(formatter, partnerGrants)}.`,
	];
	return sentences.filter(Boolean).join(' ');
}
