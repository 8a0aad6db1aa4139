import type { SentItem } from '@/domain/sharing/outbox-item';
import type { Transaction } from '@/stores/transaction';
import { MAX_LOOKUP_ID_COUNT } from '@tare/protocol/community/limits';
import { type LookupRequest, lookupSchema } from '@tare/protocol/community/routes';

import { resetCache, restartCatchUp } from './cache-reset';
import {
	applyLostRecord,
	applyLostRevision,
	failLostEnvelope,
	type KnownRecord,
	listKnownRecords,
	listUndeliveredItems,
} from './lost-items';
import { removeRecord } from './record-cache';
import { type CommunitySession, runSessionTransaction } from './session';

/** The revision of each id that the service knows. */
type RevisionMap = ReadonlyMap<string, number | 'removed'>;

async function fetchRevisions(
	{ http }: CommunitySession,
	kind: LookupRequest['kind'],
	ids: readonly string[],
): Promise<RevisionMap> {
	const revisions = new Map<string, number | 'removed'>();
	for (let index = 0; index < ids.length; index += MAX_LOOKUP_ID_COUNT) {
		const response = await http.post('/lookups', {
			kind,
			ids: ids.slice(index, index + MAX_LOOKUP_ID_COUNT),
		});
		const { revisionById, removedIds } = lookupSchema.parse(response.data);
		for (const [id, revision] of Object.entries(revisionById)) revisions.set(id, revision);
		for (const id of removedIds) revisions.set(id, 'removed');
	}
	return revisions;
}

async function fetchLostEnvelopes(session: CommunitySession): Promise<SentItem[]> {
	const items = await runSessionTransaction(session, (transaction, { id }) =>
		listUndeliveredItems(transaction, id),
	);
	const answerIds = items.filter(({ kind }) => kind === 'answer').map(({ id }) => id);
	const messageIds = items.filter(({ kind }) => kind !== 'answer').map(({ id }) => id);
	const answers = await fetchRevisions(session, 'answer', answerIds);
	const messages = await fetchRevisions(session, 'message', messageIds);
	return items.filter(({ id }) => !answers.has(id) && !messages.has(id));
}

function reconcileRecords(
	transaction: Transaction,
	communityId: string,
	records: readonly KnownRecord[],
	revisions: RevisionMap,
): void {
	// Removals come first: the service deleted their dependents, which are therefore not lost.
	for (const record of records) {
		if (revisions.get(record.recordId) === 'removed')
			removeRecord(transaction, communityId, record);
	}
	for (const record of records) {
		const revision = revisions.get(record.recordId);
		if (revision === undefined) applyLostRecord(transaction, communityId, record);
		else if (revision !== 'removed' && revision < (record.revision ?? 1)) {
			applyLostRevision(transaction, communityId, record);
		}
	}
}

function clearCheckpoint(transaction: Transaction, communityId: string): void {
	const community = transaction.getRow('communities', communityId);
	transaction.putRow('communities', { ...community, checkpoint: undefined });
}

/**
 * After a restore of the service's database, fails what the user lost and prepares a full reload.
 * One transaction does both, so an interrupted recovery is repeated by the next session.
 */
export async function recoverFromRestore(session: CommunitySession): Promise<void> {
	const { journal, communityId, apiVersion } = session;
	session.cursor = undefined;
	session.checkpoint = undefined;
	session.appliedSequence = 0;

	// API version 1 cannot tell what survived.
	if (apiVersion < 2) {
		return runSessionTransaction(session, (transaction) => {
			resetCache(transaction, communityId);
			clearCheckpoint(transaction, communityId);
		});
	}

	const lostEnvelopes = await fetchLostEnvelopes(session);
	const records = listKnownRecords(journal.store.getState(), communityId);
	const revisions = await fetchRevisions(
		session,
		'record',
		records.map(({ recordId }) => recordId),
	);
	await runSessionTransaction(session, (transaction) => {
		for (const item of lostEnvelopes) failLostEnvelope(transaction, item);
		reconcileRecords(transaction, communityId, records, revisions);
		restartCatchUp(transaction, communityId);
		clearCheckpoint(transaction, communityId);
	});
}
