import { isOpenLink, type PartnerLink } from '@/domain/shared-topic/partner-link';
import type { Destination } from '@/domain/sharing/destination';
import type { OutboxRecord } from '@/domain/sharing/outbox-item';
import type { Transaction } from '@/stores/transaction';

import { revokeLinkGrants } from './link-grants';
import { enqueueStop } from './link-items';
import { listPartnerEntries } from './link-rows';

/** Stores an ended link, or removes one that leaves nothing to explain. */
function putEndedLink(transaction: Transaction, link: PartnerLink, needsAnswer: boolean): void {
	if (needsAnswer || link.lastContactAt !== undefined) {
		transaction.putRow('partnerLinks', { ...link, state: 'ended', needsAnswer });
	} else {
		transaction.removeRow('partnerLinks', link.id);
	}
}

/** Removes the grants and items of `link`. Queued withdrawals still go. */
export function cancelLinkSends(transaction: Transaction, link: PartnerLink): void {
	const isCancelled = ({ linkId, batch }: OutboxRecord): boolean =>
		linkId === link.id && !batch?.withdrawals.length;
	revokeLinkGrants(transaction, link);
	transaction.removeMatchingRows('outbox', isCancelled);
	transaction.removeMatchingRows('sentItems', isCancelled);
}

/** Ends `link` by the user's decision, and tells the partner unless it has ended already. */
export function stopLink(transaction: Transaction, link: PartnerLink): void {
	if (isOpenLink(link)) {
		cancelLinkSends(transaction, link);
		enqueueStop(transaction, link.person, link.remoteId ?? link.id);
	}
	putEndedLink(transaction, link, false);
}

/** Ends `link` without telling the partner. The topic then asks whether their entries count. */
export function closeLink(transaction: Transaction, link: PartnerLink): void {
	cancelLinkSends(transaction, link);
	putEndedLink(transaction, link, true);
}

/** Ends the links with the matching people, and drops their invitations. */
export function closePersonLinks(
	transaction: Transaction,
	isMatch: (destination: Destination) => boolean,
): void {
	for (const link of transaction.getRows('partnerLinks')) {
		if (isOpenLink(link) && isMatch(link.person)) closeLink(transaction, link);
	}
	transaction.removeMatchingRows('topicInvitations', ({ person }) => isMatch(person));
}

/** Stops the links whose topic a restore has removed. */
export function stopOrphanedLinks(transaction: Transaction): void {
	for (const link of transaction.getRows('partnerLinks')) {
		if (!transaction.findRow('topics', link.topicId)) stopLink(transaction, link);
	}
}

/** Stops and erases the links of a topic that is being deleted, with the partners' entries. */
export function removeTopicLinks(transaction: Transaction, topicId: string): void {
	const links = transaction.getRows('partnerLinks').filter((link) => link.topicId === topicId);
	for (const link of links) {
		stopLink(transaction, link);
		transaction.removeRow('partnerLinks', link.id);
	}
	for (const { id } of listPartnerEntries(transaction.state, links)) {
		transaction.removeRow('entries', id);
	}
}
