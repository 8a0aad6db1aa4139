import type { Entry } from '@/domain/entry';
import { createSharedEntry } from '@/domain/sharing/create-shared-entry';
import { type Destination, isPerson, isSameDestination } from '@/domain/sharing/destination';
import { findGrant, type Grant } from '@/domain/sharing/grant';
import { enqueueMessage } from '@/services/message/append-message';
import { enqueueItem, findItemEntryId } from '@/services/outbox/outbox-items';
import type { Transaction } from '@/stores/transaction';

/** Removes the unsent posts, updates and attachments of an entry for the destinations of `grants`. */
export function cancelEntrySends(
	transaction: Transaction,
	entryId: string,
	grants: readonly Grant[],
): void {
	if (grants.length === 0) return;
	for (const item of transaction.getRows('outbox')) {
		if (findItemEntryId(transaction, item) !== entryId || !findGrant(grants, item.destination))
			continue;
		transaction.removeRow('outbox', item.id);
		if (item.kind === 'message') transaction.removeRow('messages', item.recordId);
	}
}

function hasGrantedContentChanged(
	transaction: Transaction,
	savedEntry: Entry,
	entry: Entry,
	destination: Destination,
): boolean {
	const topic = transaction.getRow('topics', entry.topicId);
	const savedContent = createSharedEntry(
		{ ...savedEntry, revision: entry.revision },
		topic,
		destination,
	);
	return (
		JSON.stringify(savedContent) !==
		JSON.stringify(createSharedEntry(entry, topic, destination))
	);
}

function enqueueEntrySend(
	transaction: Transaction,
	savedEntry: Entry | undefined,
	entry: Entry,
	grant: Grant,
): void {
	const { destination, destinationName } = grant;
	// A data answer is queued as a whole, and gets no updates.
	if (destination.kind === 'requester') return;

	const isNewGrant = !savedEntry || !findGrant(savedEntry.grants, destination);
	if (isNewGrant && isPerson(destination)) {
		enqueueMessage(
			transaction,
			{ person: destination, name: destinationName },
			{ text: '', entryId: entry.id },
		);
	} else if (
		isNewGrant ||
		hasGrantedContentChanged(transaction, savedEntry, entry, destination)
	) {
		enqueueItem(transaction, { kind: 'entry', recordId: entry.id, destination });
	}
}

/**
 * Stores the next revision of one of the user's entries and brings the outbox in line with its
 * grants: a new destination gets the entry, an existing one gets an update if its part changed, and
 * a removed one gets nothing more. A private entry keeps no grants.
 */
export function putOwnEntry(transaction: Transaction, content: Omit<Entry, 'revision'>): Entry {
	const savedEntry = transaction.findRow('entries', content.id);
	const savedGrants = savedEntry?.grants ?? [];
	const grants = (content.visibility === 'public' ? content.grants : []).map((grant) => ({
		...grant,
		sentAt: findGrant(savedGrants, grant.destination)?.sentAt,
	}));
	const entry = { ...content, grants, revision: (savedEntry?.revision ?? 0) + 1 };

	transaction.putRow('entries', entry);
	cancelEntrySends(
		transaction,
		entry.id,
		savedGrants.filter(({ destination }) => !findGrant(grants, destination)),
	);
	for (const grant of grants) enqueueEntrySend(transaction, savedEntry, entry, grant);
	return entry;
}

/** Stops sending an entry to one destination. */
export function revokeGrant(
	transaction: Transaction,
	entry: Entry,
	destination: Destination,
): void {
	const grants = entry.grants.filter(
		(grant) => !isSameDestination(grant.destination, destination),
	);
	putOwnEntry(transaction, { ...entry, grants });
}

/** Revokes a grant whose first send is cancelled, so that a later edit does not send the entry. */
export function revokeUnsentGrant(
	transaction: Transaction,
	entryId: string,
	destination: Destination,
): void {
	const entry = transaction.findRow('entries', entryId);
	const grant = entry && findGrant(entry.grants, destination);
	if (grant && grant.sentAt === undefined) revokeGrant(transaction, entry, destination);
}
