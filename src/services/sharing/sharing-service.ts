import type { Entry } from '@/domain/entry';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import type { Destination } from '@/domain/sharing/destination';
import { type Grant, mergeGrants } from '@/domain/sharing/grant';
import type { Visibility } from '@/domain/topic';
import { cancelMatchingItems } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { closePersonLinks } from '@/services/shared-topic/end-link';
import type { Transaction } from '@/stores/transaction';

import { revokeAnswerGrants } from './answer-grants';
import { putOwnEntry, requeueEntrySends, revokeGrant } from './entry-sends';

function getOwnEntry(transaction: Transaction, entryId: string): Entry {
	const entry = transaction.getRow('entries', entryId);
	if (entry.origin !== 'own') {
		throw new SharingForbiddenError(
			`entry "${entryId}" is read-only: its origin is "${entry.origin}"`,
		);
	}
	return entry;
}

/** Making an entry private erases its grants and cancels its queued sends. */
export async function setEntryVisibility(
	context: ServiceContext,
	entryId: string,
	visibility: Visibility,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		putOwnEntry(transaction, { ...getOwnEntry(transaction, entryId), visibility });
	});
}

/**
 * Adds `grants` to a public entry, replacing those for the same destinations, and queues it for
 * each. A person who already has the entry gets another attachment.
 */
export async function shareEntry(
	context: ServiceContext,
	entryId: string,
	grants: readonly Grant[],
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const entry = getOwnEntry(transaction, entryId);
		if (entry.visibility !== 'public') {
			throw new SharingForbiddenError(
				`entry "${entryId}" cannot be shared while it is private`,
			);
		}
		putOwnEntry(transaction, { ...entry, grants: mergeGrants(entry.grants, grants) }, grants);
	});
}

export async function retryEntrySends(
	context: ServiceContext,
	entryId: string,
	destination: Destination,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		requeueEntrySends(transaction, entryId, destination);
	});
}

export async function stopSharingEntry(
	context: ServiceContext,
	entryId: string,
	destination: Destination,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		if (destination.kind === 'requester')
			revokeAnswerGrants(transaction, destination, [entryId]);
		else revokeGrant(transaction, getOwnEntry(transaction, entryId), destination);
	});
}

/** Ends every link, grant and queued item for the matching destinations, on unpairing or leaving. */
export function removeDestinations(
	transaction: Transaction,
	isMatch: (destination: Destination) => boolean,
): void {
	closePersonLinks(transaction, isMatch);
	for (const { id, grants } of transaction.state.entryList.getAll()) {
		const entry = grants.length > 0 ? transaction.findRow('entries', id) : undefined;
		if (!entry?.grants.some(({ destination }) => isMatch(destination))) continue;
		putOwnEntry(transaction, {
			...entry,
			grants: entry.grants.filter(({ destination }) => !isMatch(destination)),
		});
	}
	cancelMatchingItems(transaction, ({ destination }) => isMatch(destination));
	transaction.removeMatchingRows('announcements', ({ person }) => isMatch(person));
	// A message's receipt can still arrive, after the user joins again or while a member is blocked.
	transaction.removeMatchingRows(
		'sentItems',
		({ kind, destination }) => kind !== 'message' && isMatch(destination),
	);
}
