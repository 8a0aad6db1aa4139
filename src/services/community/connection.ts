import { Mutex } from 'async-mutex';

import { type ConnectionStatus, isInCommunity } from '@/domain/community/community';
import type { RefusalDetails } from '@/domain/community/refusal-details';
import { DatabaseWriteError, PhotoWriteError } from '@/domain/errors';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { MINUTE_MS } from '@/domain/time';
import { createOutboxSender, type SendResult } from '@/services/outbox/outbox-sender';
import type { TransferStore } from '@/services/outbox/transfer-store';
import { computeRetryDelayMs } from '@/services/retry-delay';
import type { ServiceContext } from '@/services/service-context';

import { deduplicateTopicNames } from './deduplicate-topic-names';
import { createDownloadTracker, type DownloadProgress } from './download-tracker';
import { trimPosts } from './post-cache';
import { pruneExpiredRequests } from './request-service';
import { recoverFromRestore } from './restore-recovery';
import { sendCommunityItem } from './send-item';
import { findRefusal, hasRefusalCode, SocketClosedError } from './service-error';
import { type CommunitySession, openSession, runSessionTransaction } from './session';
import { startSessionSync } from './session-sync';
import type { ProgressListener } from './uploads';

/** A shorter session does not reset the backoff, so a call that always fails cannot cause a loop. */
const STABLE_SESSION_MS = MINUTE_MS;

export type SessionTask<Result> = (session: CommunitySession) => Promise<Result>;

/** The succession of sessions with one community, and the sender of its outbox items. */
export interface CommunityConnection {
	/** Opens a session now, unless one is open or opening. After a failure it retries with backoff. */
	connect(): void;
	/** Ends the session and its retries. Resolves once its running task and sends have ended. */
	disconnect(): Promise<void>;
	/** Runs `task` alone in the current session, first opening one if necessary. */
	runTask<Result>(task: SessionTask<Result>): Promise<Result>;
}

interface ConnectionListeners {
	readonly onStatusChange: (status: ConnectionStatus) => void;
	readonly onDownloadChange: (progress: DownloadProgress | undefined) => void;
}

interface Attempt {
	readonly abortController: AbortController;
	/** Resolves as soon as the session can send. */
	readonly openedSession: Promise<CommunitySession>;
	/** Resolves after its first catch-up. */
	readonly syncedSession: Promise<CommunitySession>;
}

function getStatusAfterFailure(error: unknown, failureCount: number): ConnectionStatus {
	if (error instanceof DatabaseWriteError || error instanceof PhotoWriteError)
		return { state: 'write-failed' };
	const refusal = findRefusal(error);
	if (refusal && hasRefusalCode(error, 'member-removed', 'not-a-member')) {
		return { state: 'refused', refusalCode: refusal.code, reason: refusal.reason };
	}
	// An expired token shows in either way, and the next session renews it.
	const isRenewal =
		error instanceof SocketClosedError || hasRefusalCode(error, 'invalid-session');
	return { state: isRenewal && failureCount === 1 ? 'connecting' : 'unreachable' };
}

export function createCommunityConnection(
	context: ServiceContext,
	communityId: string,
	transferStore: TransferStore,
	{ onStatusChange, onDownloadChange }: ConnectionListeners,
): CommunityConnection {
	const { clock, errorLog } = context.adapters;
	// Keeps a page of history from restoring a removed post. Sending does not take it.
	const mutex = new Mutex();
	const activeSends = new Set<Promise<SendResult>>();
	const downloads = createDownloadTracker(onDownloadChange);
	const sender = createOutboxSender(
		context,
		{ acceptsItem, sendItem, onError: handleSendError },
		transferStore,
	);
	let attempt: Attempt | undefined;
	let retryTimeout: ReturnType<typeof setTimeout> | undefined;
	let connectedAt: number | undefined;
	let failureCount = 0;
	let membershipRefusal: RefusalDetails | undefined;
	let isTrimmed = false;

	function acceptsItem(item: OutboxItem): boolean {
		return isInCommunity(item.destination, communityId);
	}

	async function sendItem(
		item: OutboxItem,
		reportProgress: ProgressListener,
	): Promise<SendResult> {
		if (membershipRefusal) return { code: 'refused', ...membershipRefusal };
		const send = ensureAttempt().openedSession.then((session) =>
			sendCommunityItem(session, item, reportProgress),
		);
		activeSends.add(send);
		return send.finally(() => activeSends.delete(send));
	}

	function handleSendError(error: unknown): void {
		if (attempt) handleFailure(error, attempt.abortController.signal);
	}

	function handleFailure(error: unknown, signal: AbortSignal): void {
		if (signal.aborted) return;
		const wasStable =
			connectedAt !== undefined && clock.getTime() - connectedAt >= STABLE_SESSION_MS;
		failureCount = wasStable ? 1 : failureCount + 1;
		endAttempt();
		const status = getStatusAfterFailure(error, failureCount);
		onStatusChange(status);
		if (status.state === 'write-failed') errorLog.logError(error);

		if (status.state === 'refused') {
			membershipRefusal = { refusalCode: status.refusalCode, reason: status.reason };
			sender.resume();
		} else {
			const delayMs = computeRetryDelayMs(
				failureCount,
				findRefusal(error)?.retryAfterSeconds,
			);
			retryTimeout = setTimeout(ensureAttempt, delayMs);
		}
	}

	async function establishSession(signal: AbortSignal): Promise<CommunitySession> {
		const session = await openSession(context, communityId, signal, downloads);
		// Before any send, whose checkpoint would replace the one that reveals the restore.
		if (session.isRestored) await mutex.runExclusive(() => recoverFromRestore(session));
		if (!session.socket.connected) throw new SocketClosedError('not connected');

		onStatusChange({ state: 'connecting' });
		membershipRefusal = undefined;
		sender.resume();
		return session;
	}

	async function syncSession(session: CommunitySession): Promise<CommunitySession> {
		const { signal } = session;
		await startSessionSync(session, mutex, (error) => handleFailure(error, signal));
		// Once per launch, so that older posts stay while the user is reading them.
		if (!isTrimmed) {
			await runSessionTransaction(session, (transaction) => {
				trimPosts(transaction, communityId);
				pruneExpiredRequests(transaction, communityId);
				deduplicateTopicNames(transaction, communityId);
			});
			isTrimmed = true;
		}
		if (signal.aborted) throw new SocketClosedError('aborted');

		connectedAt = clock.getTime();
		onStatusChange({ state: 'connected' });
		return session;
	}

	function ensureAttempt(): Attempt {
		if (attempt) return attempt;
		endAttempt();
		const abortController = new AbortController();
		const openedSession = establishSession(abortController.signal);
		const syncedSession = openedSession.then(syncSession);
		syncedSession.catch((error: unknown) => handleFailure(error, abortController.signal));
		attempt = { abortController, openedSession, syncedSession };
		return attempt;
	}

	function endAttempt(): void {
		clearTimeout(retryTimeout);
		sender.pause();
		attempt?.abortController.abort();
		attempt = undefined;
		connectedAt = undefined;
	}

	async function runTask<Result>(task: SessionTask<Result>): Promise<Result> {
		const session = await ensureAttempt().syncedSession;
		return mutex.runExclusive(() => task(session));
	}

	return {
		connect: () => {
			if (attempt) return;
			failureCount = 0;
			onStatusChange({ state: 'connecting' });
			ensureAttempt();
		},
		disconnect: async () => {
			endAttempt();
			await Promise.allSettled([mutex.waitForUnlock(), ...activeSends]);
		},
		runTask,
	};
}
