import type { Change } from '@tare/protocol/community/change';
import { DAY_MS } from '@tare/protocol/time';

import { commitChange, type ServiceContext } from './context';
import { settleEnvelope } from './envelope-service';
import { eraseRecord } from './record-service';
import type { StoreTransaction } from '../store/store';

const ENVELOPE_LIFETIME_MS = 30 * DAY_MS;
/** Bounds how long a transaction holds up other writes, and how many ciphertexts are in memory. */
const BATCH_SIZE = 20;

async function closeBatch(transaction: StoreTransaction, currentTime: number): Promise<Change[]> {
	const changes: Change[] = [];
	const receivedUntil = currentTime - ENVELOPE_LIFETIME_MS;
	for (const row of await transaction.listUndeliverableEnvelopes(receivedUntil, BATCH_SIZE)) {
		const recipient = await transaction.findMember(row.recipientKey);
		const failureCode = recipient?.status === 'active' ? 'uncollected' : 'recipient-left';
		changes.push(
			await settleEnvelope(transaction, row, { failureCode, settledAt: currentTime }),
		);
	}
	for (const row of await transaction.listOrphanedRequests(BATCH_SIZE)) {
		changes.push(await eraseRecord(transaction, row, 'author'));
	}
	return changes;
}

/** Fails the undeliverable envelopes, and withdraws the requests of former members. */
export async function closeOrphanedItems(context: ServiceContext): Promise<void> {
	let changeCount = 0;
	do {
		await commitChange(context, async (transaction) => {
			const changes = await closeBatch(transaction, context.getCurrentTime());
			changeCount = changes.length;
			return changes;
		});
	} while (changeCount >= BATCH_SIZE);
}

export async function deleteExpiredData(context: ServiceContext): Promise<void> {
	const { store, getCurrentTime } = context;
	const currentTime = getCurrentTime();
	await store.deleteExpiredRows(currentTime);
	// In a transaction, so that no post is accepted while its photo is being deleted.
	await store.runTransaction((transaction) => transaction.deleteExpiredMedia(currentTime));
	await closeOrphanedItems(context);
}
