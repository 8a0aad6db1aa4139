import type { Change } from '@tare/protocol/community/change';
import type {
	Envelope,
	EnvelopeReference,
	StoredEnvelope,
} from '@tare/protocol/community/envelope';
import { isWithinRecordLimit, REQUEST_LIFETIME_MS } from '@tare/protocol/community/limits';

import { RefusalError } from '../errors';
import { requireMember } from './access-service';
import { commitChange, type ServiceContext } from './context';
import { enforceStorageQuota, releaseStorage } from './quota-service';
import { requireRecord } from './record-rows';
import type { EnvelopeRow } from '../store/rows';
import type { StoreReader, StoreTransaction } from '../store/store';

export function convertEnvelopeToChange(row: EnvelopeRow): Change {
	const { kind, id, senderKey, recipientKey, sequence, requestId, ciphertext, receivedAt } = row;
	const header = { kind, id, senderKey, recipientKey, sequence };
	if (row.failureCode)
		return { type: 'envelope-failure', data: { ...header, code: row.failureCode } };
	if (row.settledAt !== null)
		return { type: 'receipt', data: { ...header, deliveredAt: row.settledAt } };
	if (ciphertext === null) return { type: 'receipt', data: header };

	// An absent requestId is omitted: between instances, MessagePack turns undefined into null.
	const data = { ...header, ciphertext, receivedAt };
	return { type: 'envelope', data: requestId === null ? data : { ...data, requestId } };
}

async function validateRecipient(
	reader: StoreReader,
	{ recipientKey, requestId }: Envelope,
	currentTime: number,
): Promise<void> {
	const recipient = await reader.findMember(recipientKey);
	if (recipient?.status !== 'active') throw new RefusalError('recipient-not-found');
	if (requestId === undefined) return;

	const request = await requireRecord(reader, 'request', requestId);
	if (request.authorKey !== recipientKey) throw new RefusalError('request-not-found');
	if (request.receivedAt + REQUEST_LIFETIME_MS <= currentTime) {
		throw new RefusalError('request-expired');
	}
}

/** Stores `envelope` for its recipient. A repeated id changes nothing, unless its delivery failed. */
export async function sendEnvelope(
	context: ServiceContext,
	memberKey: string,
	envelope: Envelope,
): Promise<void> {
	if (!isWithinRecordLimit(envelope)) throw new RefusalError('record-too-large');
	if (envelope.senderKey !== memberKey) throw new RefusalError('not-the-author');

	await commitChange(context, async (transaction) => {
		await requireMember(transaction, memberKey);
		const previousRow = await transaction.findEnvelope(envelope);
		if (previousRow && !previousRow.failureCode) return undefined;

		const receivedAt = context.getCurrentTime();
		await validateRecipient(transaction, envelope, receivedAt);
		await enforceStorageQuota(transaction, memberKey, envelope.ciphertext);
		const row = {
			...envelope,
			requestId: envelope.requestId ?? null,
			inboxKey: envelope.recipientKey,
			failureCode: null,
			settledAt: null,
			receivedAt,
			sequence: await transaction.allocateSequence(),
		};
		await transaction.saveEnvelope(row);
		return convertEnvelopeToChange(row);
	});
}

/** Throws unless the envelope awaits delivery to `recipientKey`. */
export async function getEnvelope(
	reader: StoreReader,
	recipientKey: string,
	reference: EnvelopeReference,
): Promise<StoredEnvelope> {
	const row = await reader.findEnvelope(reference);
	const change = row?.recipientKey === recipientKey ? convertEnvelopeToChange(row) : undefined;
	if (change?.type !== 'envelope') throw new RefusalError('record-not-found');
	return change.data;
}

/** Erases the ciphertext and tells the sender. A null `failureCode` means that it was delivered. */
export async function settleEnvelope(
	transaction: StoreTransaction,
	row: EnvelopeRow,
	result: Pick<EnvelopeRow, 'failureCode' | 'settledAt'>,
): Promise<Change> {
	const sequence = await transaction.allocateSequence();
	const settledRow = { ...row, ...result, ciphertext: null, inboxKey: row.senderKey, sequence };
	await transaction.saveEnvelope(settledRow);
	await releaseStorage(transaction, row.senderKey, row.ciphertext);
	return convertEnvelopeToChange(settledRow);
}

export async function isAwaitingDelivery(
	reader: StoreReader,
	recipientKey: string,
	reference: EnvelopeReference,
): Promise<boolean> {
	const row = await reader.findEnvelope(reference);
	return row?.recipientKey === recipientKey && row.ciphertext !== null;
}

export function confirmDelivery(
	context: ServiceContext,
	memberKey: string,
	reference: EnvelopeReference,
): Promise<void> {
	return commitChange(context, async (transaction) => {
		await requireMember(transaction, memberKey);
		const row = await transaction.findEnvelope(reference);
		if (row?.recipientKey !== memberKey) throw new RefusalError('record-not-found');
		// A recipient who stored the envelope just before it expired has it, so the receipt wins.
		if (row.ciphertext === null && !row.failureCode) return undefined;
		return settleEnvelope(transaction, row, {
			failureCode: null,
			settledAt: context.getCurrentTime(),
		});
	});
}
