import type { Entry } from '@/domain/entry';
import { findLinkGrant, listEarlierEntries } from '@/domain/shared-topic/earlier-entries';
import { hasExtraParts, narrowGrant } from '@/domain/shared-topic/link-terms';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { createStandingGrant } from '@/domain/shared-topic/starting-audience';
import { getAudienceChanges } from '@/domain/sharing/audience-changes';
import {
	addFormerGrants,
	excludeGrants,
	findGrant,
	type Grant,
	mergeGrants,
} from '@/domain/sharing/grant';
import { TimeSlicer } from '@/domain/time-slicer';
import { cancelEntrySends } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';

import { enqueueLinkedEntry } from './link-items';
import { listOwnTopicEntries } from './link-rows';

function putGrant(transaction: Transaction, entry: Entry, grant: Grant): Entry {
	const grants = mergeGrants(entry.grants, [grant]);
	const grantedEntry: Entry = {
		...entry,
		visibility: 'public',
		grants,
		revision: entry.revision + 1,
	};
	transaction.putRow('entries', grantedEntry);
	return grantedEntry;
}

/** Makes `entry` public for a partner. It is queued only once both have agreed to the link. */
export function grantLinkedEntry(transaction: Transaction, entry: Entry, grant: Grant): void {
	putGrant(transaction, entry, grant);
	enqueueLinkedEntry(transaction, entry.id, grant);
}

/** An entry that the partner already has keeps the parts that the user previewed for it. */
export function grantEarlierEntries(transaction: Transaction, link: PartnerLink): Promise<void> {
	const entries = listEarlierEntries(listOwnTopicEntries(transaction, link.topicId), link.person);
	const standingGrant = createStandingGrant(link);
	return new TimeSlicer().visitItems(entries, (entry) => {
		const grant = findGrant(entry.grants, link.person);
		grantLinkedEntry(transaction, entry, grant ? { ...grant, linkId: link.id } : standingGrant);
	});
}

export function enqueueGrantedEntries(transaction: Transaction, link: PartnerLink): Promise<void> {
	const entries = listOwnTopicEntries(transaction, link.topicId);
	return new TimeSlicer().visitItems(entries, ({ id, grants }) => {
		const grant = findLinkGrant(grants, link.id);
		if (grant) enqueueLinkedEntry(transaction, id, grant);
	});
}

/** Narrows the link's standing grants to its terms. With `allowsWidening` they also gain parts. */
export function applyTermsToGrants(
	transaction: Transaction,
	link: PartnerLink,
	allowsWidening: boolean,
): Promise<void> {
	const topic = transaction.getRow('topics', link.topicId);
	return new TimeSlicer().visitItems(listOwnTopicEntries(transaction, topic.id), (entry) => {
		const savedGrant = findLinkGrant(entry.grants, link.id);
		if (!savedGrant?.isStanding) return;
		const grant = allowsWidening
			? { ...savedGrant, ...createStandingGrant(link) }
			: narrowGrant(savedGrant, link.terms);
		if (!hasExtraParts(grant, savedGrant) && !hasExtraParts(savedGrant, grant)) return;

		const { updatedGrants } = getAudienceChanges(
			topic,
			putGrant(transaction, entry, grant),
			entry,
		);
		if (updatedGrants.length > 0) enqueueLinkedEntry(transaction, entry.id, grant);
	});
}

/** Removes the grants of `link`. If it was never accepted, the entries are again as they were. */
export function revokeLinkGrants(transaction: Transaction, link: PartnerLink): void {
	const wasAccepted = link.state !== 'invited';
	for (const entry of listOwnTopicEntries(transaction, link.topicId)) {
		const grant = findLinkGrant(entry.grants, link.id);
		if (!grant) continue;
		if (!wasAccepted && grant.sentAt !== undefined) {
			putGrant(transaction, entry, { ...grant, linkId: undefined });
			continue;
		}

		const grants = excludeGrants(entry.grants, [grant]);
		cancelEntrySends(transaction, entry.id, [grant]);
		transaction.putRow('entries', {
			...entry,
			visibility: wasAccepted || grants.length > 0 ? 'public' : 'private',
			grants,
			formerGrants: addFormerGrants(entry.formerGrants, wasAccepted ? [grant] : []),
			revision: entry.revision + 1,
		});
	}
}
