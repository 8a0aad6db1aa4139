import { type Entry, RECEIVED_TOPIC_ID } from '@/domain/entry';
import type { PartnerLink, PartnerLinkState } from '@/domain/shared-topic/partner-link';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

/** Returns the links with the changes that `transaction` has made. */
export function getLinkState(transaction: Transaction): PartnerLinkState {
	return {
		partnerLinks: new Map(transaction.getRows('partnerLinks').map((row) => [row.id, row])),
	};
}

/** Returns the user's entries of a topic, newest first, with the changes that `transaction` has made. */
export function listOwnTopicEntries(transaction: Transaction, topicId: string): Entry[] {
	return getTopicEntryList(transaction.state, topicId)
		.getAll()
		.flatMap(({ id }) => transaction.findRow('entries', id) ?? []);
}

/** Returns the stored entries that arrived through `links`. */
export function listPartnerEntries(
	state: Pick<JournalState, 'entryListByTopicId'>,
	links: readonly PartnerLink[],
): Entry[] {
	const linkIds = new Set(links.map(({ id }) => id));
	return (state.entryListByTopicId.get(RECEIVED_TOPIC_ID)?.getAll() ?? []).filter(({ source }) =>
		linkIds.has(source?.linkId ?? ''),
	);
}

export function listPredecessors(transaction: Transaction, linkId: string): PartnerLink[] {
	return transaction.getRows('partnerLinks').filter(({ successorId }) => successorId === linkId);
}

/** `timestamp` is by another clock, so it counts as no later than now. */
export function markContact(transaction: Transaction, linkId: string, timestamp: number): void {
	const link = transaction.findRow('partnerLinks', linkId);
	if (link?.state !== 'active') return;
	const latestTime = Math.max(link.lastContactAt ?? timestamp, timestamp);
	const lastContactAt = Math.min(latestTime, transaction.currentTime);
	if (lastContactAt !== link.lastContactAt) {
		transaction.putRow('partnerLinks', { ...link, lastContactAt });
	}
}
