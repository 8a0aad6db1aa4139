import { getRowId, listCommunityRows } from '@/domain/community/community';
import { getIdentity } from '@/stores/selectors';

import { removeRecord } from './record-cache';
import { hasRefusalCode, ignoreFinalRefusal } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';

async function publishTopicMembership(session: CommunitySession, recordId: string): Promise<void> {
	try {
		await session.http.put(`/topics/${recordId}/membership`, {});
	} catch (error) {
		ignoreFinalRefusal(error);
		if (!hasRefusalCode(error, 'topic-not-found')) return;
		// With API version 1, only this reveals a topic that a restore has lost.
		await runSessionTransaction(session, (transaction) =>
			removeRecord(transaction, session.communityId, { kind: 'topic', recordId }),
		);
	}
}

/** Sends the user's name and joined topics where the service's member row differs from this phone. */
export async function publishProfile(session: CommunitySession): Promise<void> {
	const { http, journal, communityId } = session;
	const state = journal.store.getState();
	const { id: ownKey, displayName } = getIdentity(state);
	const member = state.communityMembers.get(getRowId(communityId, ownKey));
	if (!member) return;

	if (member.displayName !== displayName) {
		await http.patch('/members/me', { displayName }).catch(ignoreFinalRefusal);
	}
	const topicIds = listCommunityRows(state.topicLinks, communityId).map(
		({ recordId }) => recordId,
	);
	for (const topicId of topicIds.filter((id) => !member.topicIds.includes(id))) {
		await publishTopicMembership(session, topicId);
	}
	for (const topicId of member.topicIds.filter((id) => !topicIds.includes(id))) {
		await http.delete(`/topics/${topicId}/membership`).catch(ignoreFinalRefusal);
	}
}
