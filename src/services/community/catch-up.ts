import { getRowId } from '@/domain/community/community';
import type { Change } from '@tare/protocol/community/change';
import { type ChangePage, changePageSchema } from '@tare/protocol/community/routes';

import { reconcilePostEntries } from './post-entries';
import { applyReceipt, receiveEnvelope } from './receive-envelope';
import { putRecord, removeRecord, resetCache } from './record-cache';
import { hasRefusalCode } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';
import { verifyNewRecords } from './verify-records';

async function fetchChangePage(session: CommunitySession): Promise<ChangePage> {
	const { http, journal, communityId } = session;
	const cursor = journal.store.getState().communities.get(communityId)?.cursor;
	try {
		return changePageSchema.parse((await http.get('/changes', { params: { cursor } })).data);
	} catch (error) {
		if (cursor === undefined || !hasRefusalCode(error, 'unknown-cursor')) throw error;
		await runSessionTransaction(session, (transaction) => resetCache(transaction, communityId));
		return fetchChangePage(session);
	}
}

/** A page holds each item once, so only the order of its records matters. */
async function applyChanges(session: CommunitySession, changes: readonly Change[]): Promise<void> {
	const { communityId } = session;
	const records = await verifyNewRecords(
		session,
		changes.flatMap(({ type, data }) => (type === 'record' ? data : [])),
	);
	await runSessionTransaction(session, (transaction) => {
		for (const record of records) putRecord(transaction, communityId, record);
		for (const { type, data } of changes) {
			if (type === 'removal') removeRecord(transaction, communityId, data);
			if (type === 'receipt') applyReceipt(transaction, communityId, data);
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
}

/**
 * Applies every change since the stored cursor. The cursor advances only after its page is stored
 * and acknowledged; applying a page twice changes nothing.
 */
export async function applyPendingChanges(session: CommunitySession): Promise<void> {
	let hasMore = true;
	while (hasMore) {
		const page = await fetchChangePage(session);
		await applyChanges(session, page.changes);
		await runSessionTransaction(session, (transaction, community) => {
			if (community.cursor === page.cursor) return;
			transaction.putRow('communities', { ...community, cursor: page.cursor });
		});
		hasMore = page.hasMore;
	}
}
