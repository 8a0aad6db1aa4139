import { type ChangePage, changePageSchema } from '@tare/protocol/community/routes';

import { applyChanges } from './apply-changes';
import { resetCache } from './record-cache';
import { hasRefusalCode } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';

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
