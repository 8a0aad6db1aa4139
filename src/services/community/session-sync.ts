import type { Mutex } from 'async-mutex';

import { hasSameDetails } from '@/domain/community/community';
import { renameDestination } from '@/services/sharing/rename-destination';
import { communityDetailsSchema } from '@tare/protocol/community/invitation';

import { applyPendingChanges, storeCursor } from './catch-up';
import { receiveDeferredEnvelopes } from './deferred-envelopes';
import { listenForLiveChanges } from './live-changes';
import { isBackfillNeeded, loadOlderPosts } from './post-history';
import {
	attachPhoto,
	discardTruncatedPhotos,
	fetchPhoto,
	listMissingPhotos,
	type MissingPhoto,
} from './post-photos';
import { publishProfile } from './publish-profile';
import { SocketClosedError } from './service-error';
import { type CommunitySession, runSessionTransaction } from './session';

type ErrorHandler = (error: unknown) => void;

/** Returns a function that runs `task`. Any number of calls during a run cause one further run. */
function coalesceRuns(task: () => Promise<void>, onError: ErrorHandler): () => void {
	let isRunning = false;
	let isRequested = false;

	async function runWhileRequested(): Promise<void> {
		isRunning = true;
		while (isRequested) {
			isRequested = false;
			await task();
		}
		isRunning = false;
	}

	return () => {
		isRequested = true;
		if (!isRunning) runWhileRequested().catch(onError);
	};
}

/** The organiser changes these by restarting the service, which ends every session. */
async function updateDetails(session: CommunitySession): Promise<void> {
	const details = communityDetailsSchema.parse((await session.http.get('/info')).data);
	await runSessionTransaction(session, (transaction, community) => {
		if (hasSameDetails(community, details)) return;
		transaction.putRow('communities', { ...community, ...details });
		renameDestination(
			transaction,
			{ kind: 'community', communityId: community.id },
			details.name,
		);
	});
}

/**
 * Keeps the cache current until the session ends, and resolves after the first catch-up.
 * `onError` must end the session.
 */
export async function startSessionSync(
	session: CommunitySession,
	mutex: Mutex,
	onError: ErrorHandler,
): Promise<void> {
	// The next session tries these again.
	const failedMediaIds = new Set<string>();

	function findNextPhoto(): MissingPhoto | undefined {
		if (session.signal.aborted) return undefined;
		return listMissingPhotos(session).find(({ mediaId }) => !failedMediaIds.has(mediaId));
	}

	const requestPostDownloads = coalesceRuns(async () => {
		while (isBackfillNeeded(session)) await mutex.runExclusive(() => loadOlderPosts(session));
		const photo = findNextPhoto();
		if (!photo) return;

		const bytes = await fetchPhoto(session, photo.mediaId);
		if (bytes) await mutex.runExclusive(() => attachPhoto(session, photo, bytes));
		else failedMediaIds.add(photo.mediaId);
		requestPostDownloads();
	}, onError);

	const requestEnvelopeDownloads = coalesceRuns(async () => {
		await receiveDeferredEnvelopes(session, mutex);
		await mutex.runExclusive(() => storeCursor(session));
	}, onError);

	function requestDownloads(): void {
		if (session.deferredEnvelopes.length > 0) requestEnvelopeDownloads();
		requestPostDownloads();
	}

	async function syncChanges(): Promise<void> {
		await mutex.runExclusive(async () => {
			await applyPendingChanges(session);
			await publishProfile(session);
		});
		requestDownloads();
	}

	const requestSync = coalesceRuns(syncChanges, onError);
	listenForLiveChanges(session, mutex, {
		requestCatchUp: requestSync,
		onApplied: requestDownloads,
		onError,
	});
	session.socket.on('disconnect', (reason) => onError(new SocketClosedError(reason)));
	const unsubscribe = session.journal.store.subscribe((state, previousState) => {
		const collectionNames = ['identities', 'topicLinks', 'blockedMembers'] as const;
		if (collectionNames.some((name) => state[name] !== previousState[name])) requestSync();
	});
	session.signal.addEventListener('abort', unsubscribe);
	await syncChanges();
	await updateDetails(session);
	discardTruncatedPhotos(session).then(requestPostDownloads, onError);
}
