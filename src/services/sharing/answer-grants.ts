import { getRowId } from '@/domain/community/community';
import type { RequestResponse } from '@/domain/community/data-request';
import type { Destination } from '@/domain/sharing/destination';
import { excludeGrants, findGrant, mergeGrants } from '@/domain/sharing/grant';
import type { Transaction } from '@/stores/transaction';

import { putOwnEntry } from './entry-sends';

function findResponse(
	transaction: Transaction,
	requester: Destination,
): RequestResponse | undefined {
	if (requester.kind !== 'requester') return undefined;
	return transaction.findRow(
		'requestResponses',
		getRowId(requester.communityId, requester.requestId),
	);
}

/**
 * Takes entries out of an answer that `requester` does not have. One that was public only for it is
 * private again. Returns the ids of those that were still in it.
 */
export function revokeAnswerGrants(
	transaction: Transaction,
	requester: Destination,
	entryIds: readonly string[],
): string[] {
	const answer = findResponse(transaction, requester)?.answer;
	const formerlyPrivateEntryIds = new Set(answer?.formerlyPrivateEntryIds);
	const revokedEntryIds: string[] = [];
	for (const entryId of entryIds) {
		const entry = transaction.findRow('entries', entryId);
		const grant = entry && findGrant(entry.grants, requester);
		if (!grant) continue;
		const grants = excludeGrants(entry.grants, [grant]);
		const isPrivate = grants.length === 0 && formerlyPrivateEntryIds.has(entryId);
		putOwnEntry(transaction, {
			...entry,
			grants,
			visibility: isPrivate ? 'private' : 'public',
		});
		revokedEntryIds.push(entryId);
	}
	return revokedEntryIds;
}

/** Revokes the grants of a failed answer, which keeps only the entries that `resumeAnswer` restores. */
export function suspendAnswer(transaction: Transaction, requester: Destination): void {
	const response = findResponse(transaction, requester);
	if (!response?.answer) return;
	const entryIds = revokeAnswerGrants(transaction, requester, response.answer.entryIds);
	transaction.putRow('requestResponses', {
		...response,
		answer: { ...response.answer, entryIds },
	});
}

/** Grants the previewed readings again, except of an entry that the user has since made private. */
export function resumeAnswer(transaction: Transaction, requester: Destination): void {
	const answer = findResponse(transaction, requester)?.answer;
	const formerlyPrivateEntryIds = new Set(answer?.formerlyPrivateEntryIds);
	for (const entryId of answer?.entryIds ?? []) {
		const entry = transaction.findRow('entries', entryId);
		const grant = entry && findGrant(entry.formerGrants ?? [], requester);
		if (!grant || (entry.visibility === 'private' && !formerlyPrivateEntryIds.has(entryId)))
			continue;
		const grants = mergeGrants(entry.grants, [grant]);
		putOwnEntry(transaction, { ...entry, grants, visibility: 'public' });
	}
}
