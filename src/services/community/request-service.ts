import { getRowId, listCommunityRows } from '@/domain/community/community';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { type DataRequest, isRequestExpired } from '@/domain/community/data-request';
import { DAY_MS } from '@/domain/time';
import { enqueueItem } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import type { FieldDef } from '@tare/protocol/field';

import { removeUnsentAnswer } from './answer-service';
import { createOwnRecordRow } from './own-record-row';

/** How long another member's request is kept after it has expired. */
const EXPIRED_REQUEST_RETENTION_MS = 14 * DAY_MS;

export type RequestInput = Omit<DataRequest['payload'], 'id'>;

export interface RequestSubject {
	readonly topic: CommunityTopic;
	readonly field: FieldDef;
}

/** Returns the topic and the field that `request` asks for. */
export function findRequestSubject(
	{ communityTopics }: Pick<JournalState, 'communityTopics'>,
	{ communityId, payload, lostTopic }: DataRequest,
): RequestSubject | undefined {
	const topic = communityTopics.get(getRowId(communityId, payload.topicId)) ?? lostTopic;
	const field = topic?.snapshot.fields.find(({ id }) => id === payload.fieldId);
	return topic && field && { topic, field };
}

/** Queues a data request, and resolves to its row id. */
export function createRequest(
	context: ServiceContext,
	communityId: string,
	input: RequestInput,
): Promise<string> {
	return runTransaction(context, (transaction) => {
		const note = input.note?.trim() ? input.note.trim() : undefined;
		const payload = { ...input, note, id: transaction.createUuid() };
		const request = createOwnRecordRow(transaction, communityId, 'request', payload);
		transaction.putRow('dataRequests', request);
		enqueueItem(transaction, {
			kind: 'request',
			recordId: request.id,
			destination: { kind: 'community', communityId },
		});
		return request.id;
	});
}

/** Removes a request with the user's response, the received answers and whatever is queued. */
export function removeRequest(transaction: Transaction, requestId: string): void {
	removeUnsentAnswer(transaction, requestId);
	transaction.removeMatchingRows('outbox', ({ recordId }) => recordId === requestId);
	transaction.removeMatchingRows(
		'dataAnswers',
		(answer) => getRowId(answer.communityId, answer.requestId) === requestId,
	);
	transaction.removeRow('requestResponses', requestId);
	transaction.removeRow('dataRequests', requestId);
}

/** Removes other members' long-expired requests, except those that the user answered. */
export function pruneExpiredRequests(transaction: Transaction, communityId: string): void {
	const { state, currentTime } = transaction;
	const ownKey = getIdentity(state).id;
	for (const request of listCommunityRows(state.dataRequests, communityId)) {
		if (request.authorKey === ownKey || state.requestResponses.get(request.id)?.answer)
			continue;
		if (isRequestExpired(request, currentTime - EXPIRED_REQUEST_RETENTION_MS)) {
			removeRequest(transaction, request.id);
		}
	}
}

/** Removes a queued or failed request. */
export async function cancelRequest(context: ServiceContext, requestId: string): Promise<void> {
	await runTransaction(context, (transaction) => removeRequest(transaction, requestId));
}

/** Sends nothing: the requester does not learn of it. */
export async function declineRequest(context: ServiceContext, requestId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		if (transaction.findRow('requestResponses', requestId)) return;
		const { communityId } = transaction.getRow('dataRequests', requestId);
		transaction.putRow('requestResponses', { id: requestId, communityId });
	});
}
