import { getRowId, listCommunityRows } from '@/domain/community/community';
import { getIdentity } from '@/stores/selectors';

import { ignoreFinalRefusal } from './service-error';
import type { CommunitySession } from './session';

/** Sends the user's name and joined topics where the service's member row differs from this phone. */
export async function publishProfile({
	http,
	journal,
	communityId,
}: CommunitySession): Promise<void> {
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
		await http.put(`/topics/${topicId}/membership`, {}).catch(ignoreFinalRefusal);
	}
	for (const topicId of member.topicIds.filter((id) => !topicIds.includes(id))) {
		await http.delete(`/topics/${topicId}/membership`).catch(ignoreFinalRefusal);
	}
}
