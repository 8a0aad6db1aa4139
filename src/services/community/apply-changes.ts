import { getRowId } from '@/domain/community/community';
import { failSentItem } from '@/services/outbox/item-results';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import type { Change } from '@tare/protocol/community/change';
import type { EnvelopeFailure } from '@tare/protocol/community/envelope';

import { receiveOrDeferEnvelope } from './deferred-envelopes';
import { reconcilePostEntries } from './post-entries';
import { applyReceipt } from './receive-envelope';
import { putRecord, removeRecord } from './record-cache';
import { type CommunitySession, runSessionTransaction } from './session';
import { verifyNewRecords } from './verify-records';

/** Marks a newly cached reply as unread, if another member wrote it to a post of the user's. */
function markReplyUnread(transaction: Transaction, replyId: string): void {
	const ownKey = getIdentity(transaction.state).id;
	const reply = transaction.getRow('communityReplies', replyId);
	const post = transaction.findRow(
		'communityPosts',
		getRowId(reply.communityId, reply.payload.postId),
	);
	if (post?.authorKey !== ownKey || reply.authorKey === ownKey) return;
	transaction.putRow('communityReplies', { ...reply, isUnread: true });
}

function applyFailure(
	transaction: Transaction,
	communityId: string,
	{ recipientKey, id, code }: EnvelopeFailure,
): void {
	failSentItem(transaction, { kind: 'member', communityId, publicKey: recipientKey }, id, {
		code,
	});
}

/** `changes` must hold each item once, so that only the order of its records matters. */
export async function applyChanges(
	session: CommunitySession,
	changes: readonly Change[],
): Promise<void> {
	const { communityId } = session;
	const records = await verifyNewRecords(
		session,
		changes.flatMap(({ type, data }) => (type === 'record' ? data : [])),
	);
	await runSessionTransaction(session, (transaction) => {
		for (const record of records) putRecord(transaction, communityId, record);
		for (const { kind, recordId } of records) {
			if (kind === 'reply') markReplyUnread(transaction, getRowId(communityId, recordId));
		}
		for (const { type, data } of changes) {
			if (type === 'removal') removeRecord(transaction, communityId, data);
			if (type === 'member') {
				const id = getRowId(communityId, data.publicKey);
				transaction.putRow('communityMembers', { ...data, id, communityId });
			}
		}
		reconcilePostEntries(transaction, communityId);
	});
	for (const { type, data } of changes) {
		if (type === 'envelope' || type === 'envelope-notice')
			await receiveOrDeferEnvelope(session, data);
	}
	// A member's refusal of a message must be applied before the receipt of that message.
	await runSessionTransaction(session, (transaction) => {
		for (const { type, data } of changes) {
			if (type === 'receipt') applyReceipt(transaction, communityId, data);
			if (type === 'envelope-failure') applyFailure(transaction, communityId, data);
		}
	});
	for (const { data } of changes) {
		session.appliedSequence = Math.max(session.appliedSequence, data.sequence);
	}
}
