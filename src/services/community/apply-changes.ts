import { getRowId } from '@/domain/community/community';
import type { Change } from '@tare/protocol/community/change';

import { reconcilePostEntries } from './post-entries';
import { applyReceipt, receiveEnvelope } from './receive-envelope';
import { putRecord, removeRecord } from './record-cache';
import { type CommunitySession, runSessionTransaction } from './session';
import { verifyNewRecords } from './verify-records';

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
		if (type === 'envelope') await receiveEnvelope(session, data);
	}
	// A member's refusal of a message must be applied before the receipt of that message.
	await runSessionTransaction(session, (transaction) => {
		for (const { type, data } of changes) {
			if (type === 'receipt') applyReceipt(transaction, communityId, data);
		}
	});
	for (const { data } of changes) {
		session.appliedSequence = Math.max(session.appliedSequence, data.sequence);
	}
}
