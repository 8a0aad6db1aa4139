import { RecordNotFoundError } from '@/domain/errors';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { SendResult } from '@/services/outbox/outbox-sender';
import { signRecord } from '@tare/protocol/community/signatures';

import { sendAnswer, sendMessage } from './send-envelope';
import { sendPost } from './send-post';
import { findFinalRefusal } from './service-error';
import type { CommunitySession } from './session';
import { emitWrite } from './socket-client';

async function sendReply(
	{ journal, socket, signer }: CommunitySession,
	replyId: string,
): Promise<SendResult> {
	const reply = journal.store.getState().communityReplies.get(replyId);
	if (!reply) throw new RecordNotFoundError('communityReplies', replyId);
	await emitWrite(socket, 'reply:new', signRecord('reply', reply.payload, signer));
	return 'sent';
}

async function sendRequest(
	{ journal, socket, signer }: CommunitySession,
	requestId: string,
): Promise<SendResult> {
	const request = journal.store.getState().dataRequests.get(requestId);
	if (!request) throw new RecordNotFoundError('dataRequests', requestId);
	await emitWrite(socket, 'request:new', signRecord('request', request.payload, signer));
	return 'sent';
}

function dispatchItem(session: CommunitySession, item: OutboxItem): Promise<SendResult> {
	const { kind, recordId, destination } = item;
	if (destination.kind === 'member') return sendMessage(session, item, destination.publicKey);
	if (kind === 'reply') return sendReply(session, recordId);
	if (kind === 'request') return sendRequest(session, recordId);
	if (kind === 'answer') return sendAnswer(session, item);
	return sendPost(session, item);
}

/** Resolves to a failure after a 4xx. Rejects after a timeout, a network failure or a 5xx. */
export async function sendCommunityItem(
	session: CommunitySession,
	item: OutboxItem,
): Promise<SendResult> {
	// The user may have cancelled the item while it waited for the session.
	if (!session.journal.store.getState().outbox.has(item.id)) {
		throw new RecordNotFoundError('outbox', item.id);
	}
	try {
		return await dispatchItem(session, item);
	} catch (error) {
		const refusal = findFinalRefusal(error);
		if (!refusal) throw error;
		return { code: 'refused', reason: refusal.reason };
	}
}
