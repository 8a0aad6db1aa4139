import { getRowId } from '@/domain/community/community';
import { ValidationError } from '@/domain/errors';
import { enqueueItem, getQueueKey } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { revokeGrant } from '@/services/sharing/entry-sends';
import { getIdentity } from '@/stores/selectors';
import { deriveRecordId, PAYLOAD_SCHEMA_BY_KIND } from '@tare/protocol/community/records';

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
		const { error } = PAYLOAD_SCHEMA_BY_KIND.reply.safeParse(payload);
		if (error) throw new ValidationError('reply', error.issues);

		const authorKey = getIdentity(transaction.state).id;
		const recordId = deriveRecordId('reply', authorKey, payload.id);
		const id = getRowId(communityId, recordId);
		const destination = { kind: 'community', communityId } as const;
		transaction.putRow('communityReplies', {
			id,
			communityId,
			recordId,
			authorKey,
			payload,
			createdAt: transaction.currentTime,
			isPublished: false,
		});
		enqueueItem(
			transaction,
			{ kind: 'reply', recordId: id, destination },
			getQueueKey(destination, postId),
		);
	});
}

/** Removes a queued or failed reply. */
export async function cancelReply(context: ServiceContext, replyId: string): Promise<void> {
	await runTransaction(context, (transaction) => removeReply(transaction, replyId));
}

/** Removes one of the user's published records from the service, and then from the cache. */
export async function withdrawRecord(session: CommunitySession, record: OwnRecord): Promise<void> {
	const { http, communityId } = session;
	await http
		.delete(`${ROUTE_BY_KIND[record.kind]}/${record.recordId}`)
		.catch((error: unknown) => {
			if (!hasRefusalCode(error, 'record-not-found')) throw error;
		});
	await runSessionTransaction(session, (transaction) => {
		removeRecord(transaction, communityId, record);
		const entry = record.entryId && transaction.findRow('entries', record.entryId);
		if (entry) revokeGrant(transaction, entry, { kind: 'community', communityId });
	});
}
