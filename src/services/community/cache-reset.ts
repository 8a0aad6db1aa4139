import { listCommunityRows } from '@/domain/community/community';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';

import { evictPosts, restartHistory } from './post-cache';

/** Makes the next catch-up and history start from nothing, as after joining. */
export function restartCatchUp(transaction: Transaction, communityId: string): void {
	restartHistory(transaction, communityId);
	transaction.removeMatchingRows('communityMembers', (row) => row.communityId === communityId);
	const community = transaction.getRow('communities', communityId);
	transaction.putRow('communities', { ...community, cursor: undefined });
}

/**
 * Discards all that the service can send again. Joined topics, and the requests that the user raised
 * or responded to, stay.
 */
export function resetCache(transaction: Transaction, communityId: string): void {
	const ownKey = getIdentity(transaction.state).id;
	const posts = listCommunityRows(transaction.getRows('communityPosts'), communityId);
	evictPosts(transaction, communityId, posts);
	transaction.removeMatchingRows(
		'communityTopics',
		(topic) =>
			topic.communityId === communityId && !transaction.findRow('topicLinks', topic.id),
	);
	transaction.removeMatchingRows(
		'dataRequests',
		(request) =>
			request.communityId === communityId &&
			request.authorKey !== ownKey &&
			!transaction.findRow('requestResponses', request.id),
	);
	restartCatchUp(transaction, communityId);
}
