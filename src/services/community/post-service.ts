import { listCommunityRows } from '@/domain/community/community';
import { findGrant } from '@/domain/sharing/grant';
import { enqueueItem, getQueueKey } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { revokeGrant } from '@/services/sharing/entry-sends';

import { createOwnRecordRow } from './own-record-row';
import { removeRecord, removeReply } from './record-cache';
import { hasRefusalCode } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';

const ROUTE_BY_KIND = { post: '/posts', reply: '/replies', request: '/requests' } as const;

export interface OwnRecord {
	readonly kind: keyof typeof ROUTE_BY_KIND;
	readonly recordId: string;
	/** For a post: its entry, which then stops sending updates. */
	readonly entryId?: string;
}

/** Queues a reply to the post with the record id `postId`. */
export async function createReply(
	context: ServiceContext,
	communityId: string,
	postId: string,
	text: string,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const payload = { id: transaction.createUuid(), postId, text: text.trim() };
		const reply = createOwnRecordRow(transaction, communityId, 'reply', payload);
		const destination = { kind: 'community', communityId } as const;
		transaction.putRow('communityReplies', reply);
		enqueueItem(
			transaction,
			{ kind: 'reply', recordId: reply.id, destination },
			getQueueKey(destination, postId),
		);
	});
}

/** Removes a queued or failed reply. */
export async function cancelReply(context: ServiceContext, replyId: string): Promise<void> {
	await runTransaction(context, (transaction) => removeReply(transaction, replyId));
}

/** Removes one of the user's published records from the service, and then from the cache. */
export function withdrawRecord(session: CommunitySession, record: OwnRecord): Promise<void> {
	const { http, communityId, postMutex } = session;
	return postMutex.runExclusive(async () => {
		await http
			.delete(`${ROUTE_BY_KIND[record.kind]}/${record.recordId}`)
			.catch((error: unknown) => {
				if (!hasRefusalCode(error, 'record-not-found')) throw error;
			});
		await runSessionTransaction(session, (transaction) => {
			removeRecord(transaction, communityId, record);
			const destination = { kind: 'community', communityId } as const;
			const entry = transaction.findRow('entries', record.entryId ?? '');
			if (entry && findGrant(entry.grants, destination))
				revokeGrant(transaction, entry, destination);
		});
	});
}

export async function markRepliesRead(
	context: ServiceContext,
	communityId: string,
	postId: string,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		for (const reply of listCommunityRows(transaction.state.communityReplies, communityId)) {
			if (!reply.isUnread || reply.payload.postId !== postId) continue;
			transaction.putRow('communityReplies', { ...reply, isUnread: false });
		}
	});
}
