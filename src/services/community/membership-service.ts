import type { AxiosInstance } from 'axios';

import { isInCommunity, listCommunityRows } from '@/domain/community/community';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { removeDestinations } from '@/services/sharing/sharing-service';
import { getIdentity } from '@/stores/selectors';
import { communityDetailsSchema, type Invitation } from '@tare/protocol/community/invitation';

import { removeUnsentAnswer } from './answer-service';
import { authenticateClient, fetchSignedChallenge, loadSigner } from './authentication';
import type { CommunityContext } from './community-connections';
import { createHttpClient } from './http-client';
import { reconcilePostEntries, removePostEntry } from './post-entries';

const COMMUNITY_COLLECTION_NAMES = [
	'communityMembers',
	'blockedMembers',
	'communityTopics',
	'topicLinks',
	'communityPosts',
	'communityReplies',
	'dataRequests',
	'requestResponses',
	'dataAnswers',
] as const;

export type JoinResult =
	| { readonly status: 'joined' }
	/** Nothing about the user was sent. `invitation` has the service's details, to confirm again. */
	| { readonly status: 'details-changed'; readonly invitation: Invitation };

/** Runs `task` with a client whose requests end when `abortController` aborts or the app leaves the foreground. */
async function runInForeground<Result>(
	{ adapters }: ServiceContext,
	origin: string,
	task: (http: AxiosInstance) => Promise<Result>,
	abortController = new AbortController(),
): Promise<Result> {
	if (!adapters.appLifecycle.isForeground()) abortController.abort();
	const unsubscribe = adapters.appLifecycle.subscribeToForeground(() => abortController.abort());
	try {
		return await task(createHttpClient(origin, abortController.signal));
	} finally {
		unsubscribe();
	}
}

/**
 * Makes the first connection to a service. Call it only after the user has confirmed `invitation`.
 * Joining a saved community again keeps its topic links, grants, blocks and outbox items.
 */
export function joinCommunity(
	context: CommunityContext,
	invitation: Invitation,
	abortController?: AbortController,
): Promise<JoinResult> {
	const { origin, name, description, mediaNotice, token } = invitation;

	async function redeemInvitation(http: AxiosInstance): Promise<JoinResult> {
		const details = communityDetailsSchema.parse((await http.get('/info')).data);
		if (
			details.name !== name ||
			details.description !== description ||
			details.mediaNotice !== mediaNotice
		) {
			return { status: 'details-changed', invitation: { ...invitation, ...details } };
		}

		const signedChallenge = await fetchSignedChallenge(http, await loadSigner(context, origin));
		const { displayName } = getIdentity(context.journal.store.getState());
		await http.post('/members', { ...signedChallenge, displayName, invitationToken: token });
		await runTransaction(context, (transaction) => {
			transaction.putRow('communities', {
				...transaction.findRow('communities', origin),
				...details,
				id: origin,
				joinedAt: transaction.currentTime,
			});
		});
		// A refused connection does not retry by itself.
		context.communities.reconnect();
		return { status: 'joined' };
	}

	return runInForeground(context, origin, redeemInvitation, abortController);
}

/**
 * Erases the community from this phone, except conversations, and then tells its service. Resolves
 * to whether the service could be told.
 */
export async function leaveCommunity(
	context: ServiceContext,
	communityId: string,
): Promise<boolean> {
	await runTransaction(context, (transaction) => {
		const { requestResponses, communityPosts } = transaction.state;
		for (const { id } of listCommunityRows(requestResponses, communityId))
			removeUnsentAnswer(transaction, id);
		for (const post of listCommunityRows(communityPosts, communityId))
			removePostEntry(transaction, post);
		removeDestinations(transaction, (destination) => isInCommunity(destination, communityId));
		for (const name of COMMUNITY_COLLECTION_NAMES) {
			transaction.removeMatchingRows(name, (row) => row.communityId === communityId);
		}
		transaction.removeRow('communities', communityId);
	});

	const [notification] = await Promise.allSettled([
		runInForeground(context, communityId, async (http) => {
			await authenticateClient(http, await loadSigner(context, communityId));
			await http.delete('/members/me');
		}),
	]);
	return notification.status === 'fulfilled';
}

/** Hides a member's posts, replies and requests, drops their messages and stops sharing with them. */
export async function blockMember(context: ServiceContext, memberId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		const { communityId, publicKey } = transaction.getRow('communityMembers', memberId);
		transaction.putRow('blockedMembers', { id: memberId, communityId });
		for (const request of listCommunityRows(transaction.state.dataRequests, communityId)) {
			if (request.authorKey === publicKey) removeUnsentAnswer(transaction, request.id);
		}
		removeDestinations(
			transaction,
			(destination) =>
				isInCommunity(destination, communityId) &&
				destination.kind !== 'community' &&
				destination.publicKey === publicKey,
		);
		reconcilePostEntries(transaction, communityId);
	});
}

export async function unblockMember(context: ServiceContext, memberId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		const { communityId } = transaction.getRow('blockedMembers', memberId);
		transaction.removeRow('blockedMembers', memberId);
		reconcilePostEntries(transaction, communityId);
	});
}
