import { isOpenLink, isSendingLink, type PartnerLink } from '@/domain/shared-topic/partner-link';
import { isSameDestination, type Person } from '@/domain/sharing/destination';
import type { Grant } from '@/domain/sharing/grant';
import type { EntryBatch, OutboxFailure, OutboxItem } from '@/domain/sharing/outbox-item';
import { getOutboxIndex } from '@/services/outbox/outbox-index';
import { enqueueItem } from '@/services/outbox/outbox-items';
import type { Transaction } from '@/stores/transaction';
import { MAX_BATCH_LENGTH, type Withdrawal } from '@tare/protocol/partner-records';

const EMPTY_BATCH: EntryBatch = { entryIds: [], withdrawals: [] };

/** Queues the invitation of a link that awaits an answer, and otherwise its acceptance. */
export function enqueueOffer(transaction: Transaction, { id, person }: PartnerLink): void {
	enqueueItem(transaction, { kind: 'link-offer', recordId: id, linkId: id, destination: person });
}

/** `linkId` must be one that `person` knows. The link need not exist on this phone. */
export function enqueueStop(transaction: Transaction, person: Person, linkId: string): void {
	enqueueItem(transaction, { kind: 'link-stop', recordId: linkId, linkId, destination: person });
}

function findSendingLink(transaction: Transaction, grant: Grant): PartnerLink | undefined {
	const link = transaction.findRow('partnerLinks', grant.linkId ?? '');
	return link && isSendingLink(link) ? link : undefined;
}

function hasRoom({ batch = EMPTY_BATCH, failure }: OutboxItem): boolean {
	return !failure && batch.entryIds.length + batch.withdrawals.length < MAX_BATCH_LENGTH;
}

/** Extends the link's last batch, or starts another, so that a long catch-up needs few commits. */
function extendBatch(
	transaction: Transaction,
	link: PartnerLink,
	{ entryIds = [], withdrawals = [] }: Partial<EntryBatch>,
): void {
	const lastItem = getOutboxIndex(transaction).findLastBatchItem(link.id);
	const openItem = lastItem && hasRoom(lastItem) ? lastItem : undefined;
	const batch = openItem?.batch ?? EMPTY_BATCH;
	enqueueItem(transaction, {
		kind: 'link-batch',
		recordId: openItem?.recordId ?? transaction.createUuid(),
		linkId: link.id,
		destination: link.person,
		batch: {
			entryIds: [...new Set([...batch.entryIds, ...entryIds])],
			withdrawals: [...batch.withdrawals, ...withdrawals],
		},
	});
}

function enqueueSingleEntry(transaction: Transaction, link: PartnerLink, entryId: string): void {
	enqueueItem(transaction, {
		kind: 'link-entry',
		recordId: entryId,
		linkId: link.id,
		destination: link.person,
		batch: { entryIds: [entryId], withdrawals: [] },
	});
}

/** Queues an entry for the link of `grant`. Returns false if it has none that both have agreed to. */
export function enqueueLinkedEntry(
	transaction: Transaction,
	entryId: string,
	grant: Grant,
): boolean {
	const link = findSendingLink(transaction, grant);
	if (!link) return false;
	const hasPhoto = grant.includesPhoto && transaction.getRow('entries', entryId).photoFileName;
	if (hasPhoto) enqueueSingleEntry(transaction, link, entryId);
	else extendBatch(transaction, link, { entryIds: [entryId] });
	return true;
}

/** Tells each partner who may have a copy under one of `removedGrants` to stop counting it. */
export function enqueueWithdrawals(
	transaction: Transaction,
	{ id, revision }: Withdrawal,
	removedGrants: readonly Grant[],
): void {
	for (const grant of removedGrants) {
		const link = findSendingLink(transaction, grant);
		if (!link || (!grant.isDispatched && grant.sentAt === undefined)) continue;
		extendBatch(transaction, link, { withdrawals: [{ id, revision }] });
	}
}

/** Handles a failure of a link's item that needs no action from the user. Returns false otherwise. */
export function recoverLinkItem(
	transaction: Transaction,
	item: OutboxItem,
	{ code }: OutboxFailure,
): boolean {
	const link = transaction.findRow('partnerLinks', item.linkId ?? '');
	if (!link || !isOpenLink(link)) {
		// The partner's next record is answered with another stop.
		transaction.removeRow('outbox', item.id);
		return true;
	}
	if (code === 'uncollected' || code === 'lost') {
		enqueueItem(transaction, item);
		return true;
	}
	if (code !== 'too-large' || item.kind !== 'link-batch') return false;

	const { entryIds, withdrawals } = item.batch ?? EMPTY_BATCH;
	enqueueItem(transaction, { ...item, batch: { entryIds: [], withdrawals } });
	for (const entryId of entryIds) enqueueSingleEntry(transaction, link, entryId);
	return true;
}

/** Queues again the links' items for `person` that failed with one of `codes`, or with any. */
export function requeueLinkItems(
	transaction: Transaction,
	person: Person,
	codes?: readonly OutboxFailure['code'][],
): void {
	for (const item of transaction.getRows('outbox')) {
		const { linkId, failure, destination } = item;
		if (linkId === undefined || !failure || !isSameDestination(destination, person)) continue;
		if (!codes || codes.includes(failure.code)) enqueueItem(transaction, item);
	}
}
