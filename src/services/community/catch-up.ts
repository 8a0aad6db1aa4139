import { API_VERSION } from '@tare/protocol/community/api-version';
import { type ChangePage, changePageSchema } from '@tare/protocol/community/routes';

import { applyChanges } from './apply-changes';
import { restartHistory } from './post-cache';
import { recoverFromRestore } from './restore-recovery';
import { hasRefusalCode } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';

async function fetchChangePage(session: CommunitySession): Promise<ChangePage> {
	const { http, cursor, checkpoint } = session;
	const response = await http.get('/changes', {
		params: { cursor, checkpoint, apiVersion: API_VERSION },
	});
	return changePageSchema.parse(response.data);
}

async function fetchChangePageOrRecover(session: CommunitySession): Promise<ChangePage> {
	try {
		return await fetchChangePage(session);
	} catch (error) {
		if (!hasRefusalCode(error, 'unknown-cursor')) throw error;
		await recoverFromRestore(session);
		return fetchChangePage(session);
	}
}

/** Stores nothing while an envelope is deferred, so that the next session learns of it again. */
export async function storeCursor(session: CommunitySession): Promise<void> {
	await runSessionTransaction(session, (transaction, community) => {
		if (community.cursor === session.cursor || session.deferredEnvelopes.length > 0) return;
		transaction.putRow('communities', { ...community, cursor: session.cursor });
	});
}

/**
 * Applies every change since the session's cursor, which advances only after its page is stored and
 * acknowledged. Applying a page twice changes nothing.
 */
export async function applyPendingChanges(session: CommunitySession): Promise<void> {
	let hasMore = true;
	while (hasMore) {
		const page = await fetchChangePageOrRecover(session);
		if (page.isHistorySkipped) {
			await runSessionTransaction(session, (transaction, { id }) =>
				restartHistory(transaction, id),
			);
		}
		await applyChanges(session, page.changes);
		session.cursor = page.cursor;
		await storeCursor(session);
		hasMore = page.hasMore;
	}
}
