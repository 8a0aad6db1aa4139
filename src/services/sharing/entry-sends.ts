import type { Entry } from '@/domain/entry';
import { isWithheldAudience } from '@/domain/shared-topic/earlier-entries';
import { resolveLinkGrants } from '@/domain/shared-topic/resolve-link-grants';
import { getStartingAudience } from '@/domain/shared-topic/starting-audience';
import { getAudienceChanges, hasSameContent } from '@/domain/sharing/audience-changes';
import {
	createSharedEntry,
	type OutgoingEntry,
	SharingForbiddenError,
} from '@/domain/sharing/create-shared-entry';
import { type Destination, isPerson, isSameDestination } from '@/domain/sharing/destination';
import {
	addFormerGrants,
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
import { enqueueLinkedEntry, enqueueWithdrawals } from '@/services/shared-topic/link-items';
import { getLinkState } from '@/services/shared-topic/link-rows';
import type { TransactionOptions } from '@/stores/journal';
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

/** Returns the version of an entry that a person holds, given the entry before its latest change. */
function findHeldEntry(
	transaction: Transaction,
	savedEntry: Entry | undefined,
	destination: Destination,
): OutgoingEntry | undefined {
	if (!savedEntry || !isPerson(destination) || !findGrant(savedEntry.grants, destination)) {
		return undefined;
	}
	const items = findEntryItems(transaction, savedEntry.id, destination);
	return (
		items.find(({ heldEntry }) => heldEntry)?.heldEntry ??
		createSharedEntry(savedEntry, transaction.getRow('topics', savedEntry.topicId), destination)
	);
}

/** Queues an attachment for a person, or a post for a community. */
function enqueueEntry(
	transaction: Transaction,
	entryId: string,
	grant: Grant,
	heldEntry: OutgoingEntry | undefined,
): void {
	const { destination, destinationName, sentAt } = grant;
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
		sentAt === undefined ? undefined : heldEntry,
	);
}

/** Returns false unless a link carries the entry, now or once it is accepted. */
function enqueueThroughLink(transaction: Transaction, entryId: string, grant: Grant): boolean {
	return enqueueLinkedEntry(transaction, entryId, grant) || grant.isStanding === true;
}

function enqueueUpdate(
	transaction: Transaction,
	entryId: string,
	grant: Grant,
	heldEntry: OutgoingEntry | undefined,
): void {
	if (enqueueThroughLink(transaction, entryId, grant)) return;
	const { destination, sentAt } = grant;
	// Only the user retries a failed first send, which then carries the current revision.
	const hasFirstSendFailed =
		sentAt === undefined &&
		findEntryItems(transaction, entryId, destination).some(({ failure }) => failure);
	if (hasFirstSendFailed) return;
	enqueueItem(transaction, { kind: 'entry', recordId: entryId, destination, heldEntry });
}

/** Queues an update under each of `grants`. `savedEntry` is the entry before its change. */
export function enqueueEntryUpdates(
	transaction: Transaction,
	savedEntry: Entry,
	grants: readonly Grant[],
): void {
	for (const grant of grants) {
		const heldEntry = findHeldEntry(transaction, savedEntry, grant.destination);
		enqueueUpdate(transaction, savedEntry.id, grant, heldEntry);
	}
}

/**
 * Stores the next revision of one of the user's entries and brings the outbox in line with its
 * grants: a new destination gets the entry, an existing one gets an update if its part changed, and
 * a removed one gets nothing more but, if it is a partner, a withdrawal. A private entry keeps no
 * grants. The destinations of `resentGrants` get the entry even if they already have it.
 */
export function putOwnEntry(
	transaction: Transaction,
	content: Omit<Entry, 'revision'>,
	resentGrants: readonly Grant[] = [],
): Entry {
	const savedEntry = transaction.findRow('entries', content.id);
	if (savedEntry && savedEntry.origin !== 'own') {
		throw new SharingForbiddenError(
			`entry "${content.id}" is read-only: its origin is "${savedEntry.origin}"`,
		);
	}
	const topic = transaction.getRow('topics', content.topicId);
	const startingAudience = getStartingAudience(getLinkState(transaction), topic);
	const savedGrants = savedEntry?.grants ?? [];
	const chosenGrants = resolveLinkGrants(content.visibility === 'public' ? content.grants : [], {
		startingAudience,
		savedGrants,
		resentGrants,
	});
	const grants = chosenGrants.map((grant) => ({
		...restrictGrant(grant, content, savedEntry),
		sentAt: findGrant(savedGrants, grant.destination)?.sentAt,
	}));
	const revisedEntry = { ...content, grants, revision: (savedEntry?.revision ?? 0) + 1 };
	const { addedGrants, updatedGrants, removedGrants } = getAudienceChanges(
		topic,
		revisedEntry,
		savedEntry,
	);
	const formerGrants = addFormerGrants(savedEntry?.formerGrants, removedGrants);
	const isWithheld = isWithheldAudience(revisedEntry, startingAudience, savedEntry) || undefined;
	const entry = { ...revisedEntry, formerGrants, isWithheld };
	transaction.putRow('entries', entry);

	cancelEntrySends(transaction, entry.id, removedGrants);
	enqueueWithdrawals(transaction, entry, removedGrants);
	for (const grant of excludeGrants(addedGrants, resentGrants)) {
		if (enqueueThroughLink(transaction, entry.id, grant)) continue;
		enqueueEntry(transaction, entry.id, grant, undefined);
	}
	for (const grant of grants.filter(({ destination }) => findGrant(resentGrants, destination))) {
		const heldEntry = findHeldEntry(transaction, savedEntry, grant.destination);
		enqueueEntry(transaction, entry.id, grant, heldEntry);
		enqueueLinkedEntry(transaction, entry.id, grant);
	}
	if (savedEntry) {
		enqueueEntryUpdates(transaction, savedEntry, excludeGrants(updatedGrants, resentGrants));
	}
	return entry;
}

/** Returns what `putOwnEntry` needs loaded for a new entry. A standing grant reads only the outbox. */
export function getNewEntryOptions(grants: readonly Grant[]): TransactionOptions {
	return {
		allowsPartialLoad: grants.every(({ isStanding }) => isStanding),
		requiredCollection: grants.length > 0 ? 'outbox' : undefined,
	};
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

/**
 * Undoes the grant of a cancelled attachment, so that no later edit sends what it held. A person
 * who has an earlier version keeps a grant for its parts, and gets their changes.
 */
export function revertAttachmentGrant(
	transaction: Transaction,
	entry: Entry,
	{ destination, heldEntry }: OutboxItem,
): void {
	const grant = findGrant(entry.grants, destination);
	if (!heldEntry || grant?.sentAt === undefined) {
		revokeGrant(transaction, entry, destination);
		return;
	}

	const { topic: heldTopic, note } = heldEntry.sharedEntry;
	const revertedGrant = {
		...grant,
		fieldIds: heldTopic.fields.map(({ id }) => id).filter((id) => grant.fieldIds.includes(id)),
		includesNote: grant.includesNote && note !== undefined,
		includesPhoto: grant.includesPhoto && heldEntry.photoFileName !== undefined,
	};
	const grants = mergeGrants(entry.grants, [revertedGrant]);
	const revertedEntry = { ...entry, grants, revision: entry.revision + 1 };
	transaction.putRow('entries', revertedEntry);

	const topic = transaction.getRow('topics', entry.topicId);
	if (hasSameContent(heldEntry, createSharedEntry(revertedEntry, topic, destination))) return;
	enqueueUpdate(transaction, entry.id, revertedGrant, heldEntry);
}
