import { getRowId, listCommunityRows } from '@/domain/community/community';
import { mergeAnswerPoints } from '@/domain/community/data-request';
import { createMemberNameLookup } from '@/domain/community/member';
import { deliverSentItem, failSentItem } from '@/services/outbox/item-results';
import { findCapabilities, putCapabilities } from '@/services/sharing/announcements';
import { receiveMemberPayload } from '@/services/sharing/member-payloads';
import type { Transaction } from '@/stores/transaction';
import { decodeAnswer } from '@tare/protocol/community/answer';
import { decryptEnvelope, encryptEnvelope } from '@tare/protocol/community/encryption';
import type { Envelope, Receipt } from '@tare/protocol/community/envelope';
import { encodeMemberResponse } from '@tare/protocol/direct-payload';
import { validateValue } from '@tare/protocol/validate-values';

import { findRequestSubject } from './request-service';
import { ignoreFinalRefusal } from './service-error';
import { type CommunitySession, emitWrite, runSessionTransaction } from './session';

async function storeMessage(
	session: CommunitySession,
	{ id, senderKey }: Envelope,
	plaintext: Uint8Array,
): Promise<void> {
	const { journal, adapters, communityId, signer } = session;
	const members = listCommunityRows(journal.store.getState().communityMembers, communityId);
	const person = { kind: 'member', communityId, publicKey: senderKey } as const;
	const sender = { person, name: createMemberNameLookup(members)(senderKey) };
	const response = await receiveMemberPayload(session, sender, id, plaintext);
	if (!response) return;

	const responseEnvelope = encryptEnvelope(
		{
			kind: 'message',
			id: adapters.cryptography.createUuid(),
			recipientKey: senderKey,
			plaintext: encodeMemberResponse(response),
		},
		signer,
		adapters.cryptography.getRandomBytes,
	);
	await emitWrite(session, 'message:send', responseEnvelope).catch(ignoreFinalRefusal);
}

/** Keeps one row per member, for a request of the user's own. */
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
		const earlierPoints = transaction.findRow('dataAnswers', id)?.points ?? [];
		transaction.putRow('dataAnswers', {
			id,
			communityId,
			requestId,
			senderKey,
			points: mergeAnswerPoints(earlierPoints, points),
		});
	});
}

/** Stores an envelope, then acknowledges it. A forged one, or a blocked member's, is dropped. */
export async function receiveEnvelope(
	session: CommunitySession,
	envelope: Envelope,
): Promise<void> {
	const { journal, communityId, signer } = session;
	const { kind, id, senderKey, requestId } = envelope;
	const isBlocked = journal.store.getState().blockedMembers.has(getRowId(communityId, senderKey));
	const plaintext = isBlocked ? undefined : decryptEnvelope(envelope, signer);

	if (plaintext && requestId) await storeAnswer(session, senderKey, requestId, plaintext);
	else if (plaintext) await storeMessage(session, envelope, plaintext);
	await emitWrite(session, 'message:delivered', { kind, senderKey, id }).catch(
		ignoreFinalRefusal,
	);
}

export function applyReceipt(
	transaction: Transaction,
	communityId: string,
	receipt: Receipt,
): void {
	const recipient = { kind: 'member', communityId, publicKey: receipt.recipientKey } as const;
	// The envelope of a response has no item, and asks for no response.
	const item =
		transaction.findRow('sentItems', receipt.id) ?? transaction.findRow('outbox', receipt.id);
	const hasAskedForResponse = receipt.kind === 'message' && item !== undefined;
	// A later release would have announced its capabilities before it acknowledged the message.
	const capabilities = findCapabilities(transaction.state, recipient);
	if (hasAskedForResponse && !capabilities) putCapabilities(transaction, recipient, []);

	// Version 1.0 acknowledges the records that it drops.
	if (item?.linkId && !capabilities?.includes('shared-topics')) {
		failSentItem(transaction, recipient, receipt.id, { code: 'unsupported' });
	} else {
		deliverSentItem(transaction, recipient, receipt.id, receipt.deliveredAt);
	}
}
