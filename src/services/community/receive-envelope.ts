import { getRowId, listCommunityRows } from '@/domain/community/community';
import { createMemberNameLookup } from '@/domain/community/member';
import { getDestinationKey } from '@/domain/sharing/destination';
import { receiveDirectPayload } from '@/services/sharing/receive-direct-payload';
import type { Transaction } from '@/stores/transaction';
import { decodeAnswer } from '@tare/protocol/community/answer';
import { decryptEnvelope } from '@tare/protocol/community/encryption';
import type { Envelope, Receipt } from '@tare/protocol/community/envelope';
import { decodeDirectPayload } from '@tare/protocol/direct-payload';
import { validateValue } from '@tare/protocol/validate-values';

import { findRequestSubject } from './request-service';
import { ignoreFinalRefusal } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';
import { emitWrite } from './socket-client';

async function storeMessage(
	session: CommunitySession,
	senderKey: string,
	plaintext: Uint8Array,
): Promise<void> {
	const payload = decodeDirectPayload(plaintext);
	if (!payload) return;

	const { journal, communityId } = session;
	const members = listCommunityRows(journal.store.getState().communityMembers, communityId);
	const person = { kind: 'member', communityId, publicKey: senderKey } as const;
	await receiveDirectPayload(
		session,
		{ person, name: createMemberNameLookup(members)(senderKey) },
		payload,
	);
}

/** Keeps one answer per member, to a request of the user's own. */
async function storeAnswer(
	session: CommunitySession,
	senderKey: string,
	requestId: string,
	plaintext: Uint8Array,
): Promise<void> {
	const { communityId, signer } = session;
	await runSessionTransaction(session, (transaction) => {
		const request = transaction.findRow('dataRequests', getRowId(communityId, requestId));
		const subject = request && findRequestSubject(transaction.state, request);
		if (!subject || request.authorKey !== signer.keyPair.publicKey) return;

		// The topic's limits apply to posts. An answer reports whatever was measured.
		const field = { ...subject.field, min: undefined, max: undefined };
		const points = decodeAnswer(plaintext) ?? [];
		if (points.length === 0 || points.some(({ value }) => validateValue(field, value))) return;

		const id = getRowId(communityId, `${requestId}:${senderKey}`);
		transaction.putRow('dataAnswers', { id, communityId, requestId, senderKey, points });
	});
}

/** Stores an envelope, then acknowledges it. One that is invalid or from a blocked member is dropped. */
export async function receiveEnvelope(
	session: CommunitySession,
	envelope: Envelope,
): Promise<void> {
	const { journal, communityId, signer, socket } = session;
	const { kind, id, senderKey, requestId } = envelope;
	const isBlocked = journal.store.getState().blockedMembers.has(getRowId(communityId, senderKey));
	const plaintext = isBlocked ? undefined : decryptEnvelope(envelope, signer);

	if (plaintext && requestId) await storeAnswer(session, senderKey, requestId, plaintext);
	else if (plaintext) await storeMessage(session, senderKey, plaintext);
	await emitWrite(socket, 'message:delivered', { kind, senderKey, id }).catch(ignoreFinalRefusal);
}

export function applyReceipt(
	transaction: Transaction,
	communityId: string,
	receipt: Receipt,
): void {
	const conversationId = getDestinationKey({
		kind: 'member',
		communityId,
		publicKey: receipt.recipientKey,
	});
	const message = transaction.findRow('messages', receipt.id);
	if (message?.conversationId === conversationId) {
		transaction.putRow('messages', { ...message, state: 'delivered' });
	}
}
