import type { AxiosInstance } from 'axios';

import { hasSameDetails, isInCommunity, listCommunityRows } from '@/domain/community/community';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { removeDestinations } from '@/services/sharing/sharing-service';
import { getIdentity } from '@/stores/selectors';
import { communityDetailsSchema, type Invitation } from '@tare/protocol/community/invitation';

import { removeUnsentAnswer } from './answer-service';
import { fetchSignedChallenge, loadSigner } from './authentication';
import type { CommunityContext } from './community-connections';
import { createHttpClient } from './http-client';
import { reconcilePostEntries, removePostEntry } from './post-entries';
import { findFinalRefusal } from './service-error';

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

/** Runs `task` with a client whose requests end when `signal` aborts or the app leaves the foreground. */
async function runInForeground<Result>(
	{ adapters }: ServiceContext,
	origin: string,
	signal: AbortSignal,
	task: (http: AxiosInstance) => Promise<Result>,
): Promise<Result> {
	const abortController = new AbortController();
	const abortRequests = (): void => abortController.abort();
	if (signal.aborted || !adapters.appLifecycle.isForeground()) abortRequests();
	signal.addEventListener('abort', abortRequests);
	const unsubscribe = adapters.appLifecycle.subscribeToForeground(abortRequests);
	try {
		return await task(createHttpClient(origin, abortController.signal));
	} finally {
		unsubscribe();
	}
}

/** Stores a departure before the key is sent, so that a join that never completes here is undone. */
async function requestMembership(
	context: ServiceContext,
	http: AxiosInstance,
	{ origin, token }: Invitation,
): Promise<void> {
	const signedChallenge = await fetchSignedChallenge(http, await loadSigner(context, origin));
	const state = context.journal.store.getState();
	if (!state.communities.has(origin)) {
		await runTransaction(context, (transaction) => {
			const createdAt = transaction.currentTime;
			transaction.putRow('pendingDepartures', {
				id: origin,
				createdAt,
				isJoinUnconfirmed: true,
			});
		});
	}

	try {
		const { displayName } = getIdentity(state);
		await http.post('/members', { ...signedChallenge, displayName, invitationToken: token });
	} catch (error) {
		if (findFinalRefusal(error) && !state.pendingDepartures.has(origin)) {
			await runTransaction(context, (transaction) =>
				transaction.removeRow('pendingDepartures', origin),
			);
		}
		throw error;
	}
}

/**
 * Makes the first connection to a service. Call it only after the user has confirmed `invitation`.
 * Joining a saved community again keeps its topic links, grants, blocks and outbox items.
 *
 * Abort `signal` when the user cancels: an unfinished join is undone then, or at the next launch.
 * Until then a retry needs no further use of the invitation.
 */
export async function joinCommunity(
	context: CommunityContext,
	invitation: Invitation,
	signal = new AbortController().signal,
): Promise<JoinResult> {
	const { origin } = invitation;
	const { departures } = context.communities;
	await departures.holdDeparture(origin, signal);

	return runInForeground(context, origin, signal, async (http) => {
		const details = communityDetailsSchema.parse((await http.get('/info')).data);
		if (!hasSameDetails(details, invitation)) {
			return { status: 'details-changed', invitation: { ...invitation, ...details } };
		}

		await requestMembership(context, http, invitation);
		await runTransaction(context, (transaction) => {
			transaction.removeRow('pendingDepartures', origin);
			transaction.putRow('communities', {
				...transaction.findRow('communities', origin),
				...details,
				id: origin,
				joinedAt: transaction.currentTime,
			});
		});
		departures.releaseDeparture(origin);
		// A refused connection does not retry by itself.
		context.communities.reconnect();
		return { status: 'joined' };
	});
}

/**
 * Erases the community from this phone, except conversations, and then tells its service. Resolves
 * to whether the service has been told; otherwise that request is kept and retried.
 */
export async function leaveCommunity(
	context: CommunityContext,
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
		transaction.putRow('pendingDepartures', {
			id: communityId,
			createdAt: transaction.currentTime,
		});
	});

	await context.communities.departures.sendDepartures();
	return !context.journal.store.getState().pendingDepartures.has(communityId);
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
