import {
	createAnswerPoints,
	getRequester,
	isRequestExpired,
	validateAnswer,
} from '@/domain/community/data-request';
import type { FieldPair } from '@/domain/community/field-mapping';
import type { Entry } from '@/domain/entry';
import { InvalidInputError } from '@/domain/errors';
import type { Destination } from '@/domain/sharing/destination';
import { type Grant, mergeGrants } from '@/domain/sharing/grant';
import { enqueueItem } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { revokeAnswerGrants } from '@/services/sharing/answer-grants';
import { putOwnEntry } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';

interface AnswerInput {
	readonly requestId: string;
	readonly requesterName: string;
	readonly fieldPair: FieldPair;
	/** The picked entries, as the preview showed them. */
	readonly entries: readonly Entry[];
}

/** Returns a test for entries that are private, or are public only because of other answers. */
function createPrivateEntryTest(transaction: Transaction): (entry: Entry) => boolean {
	const formerlyPrivateEntryIds = new Set(
		transaction
			.getRows('requestResponses')
			.flatMap(({ answer }) => answer?.formerlyPrivateEntryIds ?? []),
	);
	return ({ id, visibility, grants }) => {
		if (grants.length === 0) return visibility === 'private';
		const hasOnlyAnswers = grants.every(({ destination }) => destination.kind === 'requester');
		return hasOnlyAnswers && formerlyPrivateEntryIds.has(id);
	};
}

function createAnswerGrant(
	{ measuredAt, values }: Entry,
	destination: Destination,
	{ requesterName, fieldPair }: AnswerInput,
): Grant {
	const fieldId = fieldPair.localField.id;
	const value = values[fieldId];
	return {
		destination,
		destinationName: requesterName,
		fieldIds: [fieldId],
		includesNote: false,
		includesPhoto: false,
		frozenReading: { measuredAt, values: value === undefined ? {} : { [fieldId]: value } },
	};
}

/** Makes each entry public for the requester, for one field only, and queues the answer. */
export async function answerRequest(context: ServiceContext, input: AnswerInput): Promise<void> {
	const { requestId, fieldPair, entries } = input;
	const code = validateAnswer(createAnswerPoints(entries, fieldPair));
	if (code) throw new InvalidInputError('answer', [{ code }]);

	await runTransaction(context, (transaction) => {
		const request = transaction.getRow('dataRequests', requestId);
		if (isRequestExpired(request, transaction.currentTime)) {
			throw new InvalidInputError('request', [{ code: 'expired' }]);
		}
		if (transaction.findRow('requestResponses', requestId)?.answer) {
			throw new InvalidInputError('request', [{ code: 'already-answered' }]);
		}

		const destination = getRequester(request);
		const isPrivate = createPrivateEntryTest(transaction);
		const formerlyPrivateEntryIds: string[] = [];
		for (const previewedEntry of entries) {
			const entry = transaction.getRow('entries', previewedEntry.id);
			if (isPrivate(entry)) formerlyPrivateEntryIds.push(entry.id);
			const grant = createAnswerGrant(previewedEntry, destination, input);
			const grants = mergeGrants(entry.grants, [grant]);
			putOwnEntry(transaction, { ...entry, visibility: 'public', grants });
		}
		transaction.putRow('requestResponses', {
			id: requestId,
			communityId: request.communityId,
			answer: {
				entryIds: entries.map(({ id }) => id),
				formerlyPrivateEntryIds,
				fieldPair,
			},
		});
		enqueueItem(transaction, { kind: 'answer', recordId: requestId, destination });
	});
}

/** Undoes a queued or failed answer. An entry that became public only for it is private again. */
export function removeUnsentAnswer(transaction: Transaction, requestId: string): void {
	const answer = transaction.findRow('requestResponses', requestId)?.answer;
	const item = transaction
		.getRows('outbox')
		.find(({ kind, recordId }) => kind === 'answer' && recordId === requestId);
	if (!answer || !item) return;

	revokeAnswerGrants(transaction, item.destination, answer.entryIds);
	transaction.removeRow('requestResponses', requestId);
	transaction.removeRow('outbox', item.id);
}

export async function cancelAnswer(context: ServiceContext, requestId: string): Promise<void> {
	await runTransaction(context, (transaction) => removeUnsentAnswer(transaction, requestId));
}
