import { RecordNotFoundError } from '@/domain/errors';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { SendResult } from '@/services/outbox/outbox-sender';
import { signRecord } from '@tare/protocol/community/signatures';

import { sendAnswer, sendMessage } from './send-envelope';
import { sendPost } from './send-post';
import { findFinalRefusal } from './service-error';
import { type CommunitySession, emitWrite, storeCheckpoint } from './session';
import type { ProgressListener } from './uploads';

async function sendReply(session: CommunitySession, replyId: string): Promise<SendResult> {
	const reply = session.journal.store.getState().communityReplies.get(replyId);
	if (!reply) throw new RecordNotFoundError('communityReplies', replyId);
	await emitWrite(session, 'reply:new', signRecord('reply', reply.payload, session.signer));
	return 'sent';
}

async function sendRequest(session: CommunitySession, requestId: string): Promise<SendResult> {
	const request = session.journal.store.getState().dataRequests.get(requestId);
	if (!request) throw new RecordNotFoundError('dataRequests', requestId);
	await emitWrite(session, 'request:new', signRecord('request', request.payload, session.signer));
	return 'sent';
}

function dispatchItem(
	session: CommunitySession,
	item: OutboxItem,
	onProgress: ProgressListener,
): Promise<SendResult> {
	const { kind, recordId, destination } = item;
	if (destination.kind === 'member')
		return sendMessage(session, item, destination.publicKey, onProgress);
	if (kind === 'reply') return sendReply(session, recordId);
	if (kind === 'request') return sendRequest(session, recordId);
	if (kind === 'answer') return sendAnswer(session, item, onProgress);
	return sendPost(session, item, onProgress);
}

/** The user can cancel or replace an item while it waits for the session, or during its upload. */
function assertQueued({ journal }: CommunitySession, { id }: OutboxItem): void {
	if (!journal.store.getState().outbox.has(id)) throw new RecordNotFoundError('outbox', id);
}

/** Resolves to a failure after a 4xx. Rejects after a timeout, a network failure or a 5xx. */
export async function sendCommunityItem(
	session: CommunitySession,
	item: OutboxItem,
	reportProgress: ProgressListener,
): Promise<SendResult> {
	assertQueued(session, item);
	try {
		const result = await dispatchItem(session, item, (fraction) => {
			assertQueued(session, item);
			reportProgress(fraction);
		});
		await storeCheckpoint(session);
		return result;
	} catch (error) {
		const refusal = findFinalRefusal(error);
		if (!refusal) throw error;
		return { code: 'refused', refusalCode: refusal.code, reason: refusal.reason };
	}
}
