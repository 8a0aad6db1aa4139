import type { Entry } from '@/domain/entry';
import { getAudienceChanges } from '@/domain/sharing/audience-changes';
import { type Destination, isPerson, isSameDestination } from '@/domain/sharing/destination';
import {
	excludeGrants,
	findGrant,
	type Grant,
	mergeGrants,
	restrictGrant,
} from '@/domain/sharing/grant';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { enqueueMessage } from '@/services/message/append-message';
import { getOutboxIndex } from '@/services/outbox/outbox-index';
import { enqueueItem } from '@/services/outbox/outbox-items';
import type { Transaction } from '@/stores/transaction';

/** Returns the unsent posts, updates and attachments of an entry for `destination`. */
function findEntryItems(
	transaction: Transaction,
	entryId: string,
	destination: Destination,
): OutboxItem[] {
	return getOutboxIndex(transaction).findItems(entryId, destination);
}

/** Removes whatever is unsent of an entry for the destinations of `grants`. */
export function cancelEntrySends(
	transaction: Transaction,
	entryId: string,
	grants: readonly Grant[],
): void {
	for (const { destination } of grants) {
		for (const item of findEntryItems(transaction, entryId, destination)) {
			transaction.removeRow('outbox', item.id);
			if (item.kind === 'message') transaction.removeRow('messages', item.recordId);
		}
	}
}

/** Queues an attachment for a person, or a post for a community. */
function enqueueEntry(transaction: Transaction, entryId: string, grant: Grant): void {
	const { destination, destinationName } = grant;
	if (!isPerson(destination)) {
		enqueueItem(transaction, { kind: 'entry', recordId: entryId, destination });
		return;
	}
	// The new attachment supersedes an unsent attachment or update, failed ones included.
	cancelEntrySends(transaction, entryId, [grant]);
	enqueueMessage(
		transaction,
		{ person: destination, name: destinationName },
		{ text: '', entryId },
	);
}

function enqueueUpdate(transaction: Transaction, entryId: string, grant: Grant): void {
	const { destination, sentAt } = grant;
	// Only the user retries a failed first send, which then carries the current revision.
	const hasFirstSendFailed =
		sentAt === undefined &&
		findEntryItems(transaction, entryId, destination).some(({ failure }) => failure);
	if (hasFirstSendFailed) return;
	enqueueItem(transaction, { kind: 'entry', recordId: entryId, destination });
}

/**
 * Stores the next revision of one of the user's entries and brings the outbox in line with its
 * grants: a new destination gets the entry, an existing one gets an update if its part changed, and
 * a removed one gets nothing more. A private entry keeps no grants. The destinations of
 * `resentGrants` get the entry even if they already have it.
 */
export function putOwnEntry(
	transaction: Transaction,
	content: Omit<Entry, 'revision'>,
	resentGrants: readonly Grant[] = [],
): Entry {
	const savedEntry = transaction.findRow('entries', content.id);
	const grants = (content.visibility === 'public' ? content.grants : []).map((grant) => ({
		...restrictGrant(grant, content),
		sentAt: findGrant(savedEntry?.grants ?? [], grant.destination)?.sentAt,
	}));
	const entry = { ...content, grants, revision: (savedEntry?.revision ?? 0) + 1 };
	transaction.putRow('entries', entry);

	const topic = transaction.getRow('topics', entry.topicId);
	const { addedGrants, updatedGrants, removedGrants } = getAudienceChanges(
		topic,
		entry,
		savedEntry,
	);
	cancelEntrySends(transaction, entry.id, removedGrants);
	for (const grant of mergeGrants(addedGrants, resentGrants)) {
		enqueueEntry(transaction, entry.id, grant);
	}
	for (const grant of excludeGrants(updatedGrants, resentGrants)) {
		enqueueUpdate(transaction, entry.id, grant);
	}
	return entry;
}

/** Queues again whatever failed of an entry for `destination`. */
export function requeueEntrySends(
	transaction: Transaction,
	entryId: string,
	destination: Destination,
): void {
	for (const item of findEntryItems(transaction, entryId, destination)) {
		if (item.failure) enqueueItem(transaction, item);
	}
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
