import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import { createReceivedEntry, getLocalId } from '@/services/sharing/received-entry';
import type { Transaction } from '@/stores/transaction';
import type { Withdrawal } from '@tare/protocol/partner-records';
import type { SharedEntry } from '@tare/protocol/shared-entry';

import { listPartnerEntries, listPredecessors } from './link-rows';

function listLocalIds(links: readonly PartnerLink[], remoteId: string): string[] {
	return links.map((link) => getLocalId(link, remoteId));
}

function isPartnerEntry(transaction: Transaction, id: string): boolean {
	return transaction.findRow('entries', id)?.source?.linkId !== undefined;
}

function hasTombstone(transaction: Transaction, ids: readonly string[]): boolean {
	return ids.some((id) => transaction.findRow('deletedEntries', id));
}

/**
 * Returns the id of this phone's copy of a partner's entry, whichever of their phones sent it.
 * Returns undefined if the user has removed the copy, or has the entry from the same backup.
 */
function findCopyId(
	transaction: Transaction,
	link: PartnerLink,
	remoteId: string,
): string | undefined {
	if (transaction.findRow('entries', remoteId)) return undefined;
	const ids = listLocalIds([link, ...listPredecessors(transaction, link.id)], remoteId);
	const savedId = ids.find((id) => isPartnerEntry(transaction, id));
	return savedId ?? (hasTombstone(transaction, ids) ? undefined : ids[0]);
}

/** Stores `sharedEntry` unless the same phone has sent that revision or a later one. */
export function putPartnerEntry(
	transaction: Transaction,
	link: PartnerLink,
	sharedEntry: SharedEntry,
	photoFileName: string | undefined,
): void {
	const id = findCopyId(transaction, link, sharedEntry.id);
	if (id === undefined) return;
	const savedEntry = transaction.findRow('entries', id);
	const isCurrent =
		savedEntry?.authorKey === link.person.publicKey &&
		savedEntry.revision >= sharedEntry.revision;
	if (isCurrent && isPartnerEntry(transaction, id)) return;

	// A current copy that arrived in a message only joins the topic.
	const entry = isCurrent
		? savedEntry
		: { ...createReceivedEntry(transaction, link, id, sharedEntry), photoFileName };
	const source = entry.source && { ...entry.source, linkId: link.id, remoteId: sharedEntry.id };
	transaction.putRow('entries', { ...entry, source });
}

export function withdrawPartnerEntry(
	transaction: Transaction,
	link: PartnerLink,
	{ id: remoteId, revision }: Withdrawal,
): void {
	const entry = transaction.findRow('entries', findCopyId(transaction, link, remoteId) ?? '');
	if (entry?.source?.linkId === undefined) return;
	const authorKey = link.person.publicKey;
	const isOutdated =
		entry.authorKey === authorKey ? entry.revision > revision : link.successorId !== undefined;
	if (isOutdated) return;
	const source = { ...entry.source, isWithdrawn: true };
	transaction.putRow('entries', { ...entry, authorKey, revision, source });
}

/** Keeps one copy of each entry that both `link` and an earlier phone sent, unless it was removed. */
export function removeDuplicateEntries(transaction: Transaction, link: PartnerLink): void {
	const predecessors = listPredecessors(transaction, link.id);
	for (const { id, source } of listPartnerEntries(transaction.state, [link])) {
		const formerIds = listLocalIds(predecessors, source?.remoteId ?? '').filter(
			(formerId) => formerId !== id,
		);
		if (hasTombstone(transaction, formerIds)) transaction.removeRow('entries', id);
		for (const formerId of formerIds) {
			if (isPartnerEntry(transaction, formerId)) transaction.removeRow('entries', formerId);
		}
	}
}
