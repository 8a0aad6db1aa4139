import { findInheritedGrant } from '@/domain/shared-topic/earlier-entries';
import { narrowGrant } from '@/domain/shared-topic/link-terms';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { findGrant, type Grant, restrictGrant } from '@/domain/sharing/grant';
import { TimeSlicer } from '@/domain/time-slicer';
import type { Transaction } from '@/stores/transaction';

import { stopLink } from './end-link';
import { grantLinkedEntry } from './link-grants';
import { listOwnTopicEntries, listPredecessors } from './link-rows';
import { removeDuplicateEntries } from './partner-entries';

function redirectGrant(grant: Grant, { id, person, name, terms }: PartnerLink): Grant {
	return {
		...narrowGrant(grant, terms),
		destination: person,
		destinationName: name,
		linkId: id,
		sentAt: undefined,
		isDispatched: undefined,
	};
}

/**
 * Makes one link the successor of another with the same person. The former link stops, their
 * entries are matched by id, and the successor gets what the former link had been granted.
 */
export async function replaceLink(
	transaction: Transaction,
	linkId: string,
	formerLinkId: string,
): Promise<void> {
	const link = transaction.getRow('partnerLinks', linkId);
	const formerLink = transaction.getRow('partnerLinks', formerLinkId);
	if (formerLink.topicId !== link.topicId || formerLinkId === linkId) {
		throw new RangeError(`formerLinkId must name another link of topic "${link.topicId}"`);
	}

	const entries = listOwnTopicEntries(transaction, link.topicId);
	stopLink(transaction, { ...formerLink, successorId: linkId });
	for (const predecessor of listPredecessors(transaction, formerLinkId)) {
		transaction.putRow('partnerLinks', { ...predecessor, successorId: linkId });
	}
	transaction.putRow('partnerLinks', {
		...link,
		lastContactAt: link.lastContactAt ?? formerLink.lastContactAt,
		isCounted: link.state === 'active' || formerLink.isCounted,
	});
	removeDuplicateEntries(transaction, link);

	if (link.terms.direction === 'receive') return;
	await new TimeSlicer().visitItems(entries, (entry) => {
		const grant = findInheritedGrant(entry, formerLink, link.person);
		if (!grant || findGrant(entry.grants, link.person)?.linkId === linkId) return;
		const inheritedGrant = restrictGrant(redirectGrant(grant, link), entry);
		grantLinkedEntry(transaction, transaction.getRow('entries', entry.id), inheritedGrant);
	});
}
