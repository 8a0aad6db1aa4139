import { Mutex } from 'async-mutex';

import type { PendingDeparture } from '@/domain/community/community';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { computeRetryDelayMs } from '@/services/retry-delay';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { CHALLENGE_LIFETIME_MS } from '@tare/protocol/community/limits';
import type { Signer } from '@tare/protocol/community/signatures';

import { authenticateClient, loadSigner } from './authentication';
import { createHttpClient } from './http-client';
import { hasRefusalCode } from './service-error';

/** A service that stays unreachable for this long is not contacted again. */
const DEPARTURE_LIFETIME_MS = 30 * DAY_MS;
const FINAL_DEPARTURE_TIMEOUT_MS = 5 * SECOND_MS;

type DepartureResult = 'left' | 'not-a-member' | 'unreachable';

/** Tells services about the `pendingDepartures`, and retries with backoff until paused. */
export interface DepartureSender {
	/** Tries now, without waiting for the backoff. */
	resume(): void;
	/** Resolves once the running attempt has ended. */
	pause(): Promise<void>;
	/** Tries now, unless paused, and resolves after the attempt. Never rejects. */
	sendDepartures(): Promise<void>;
	/** Sends nothing to `origin` until `signal` aborts. Resolves once no request to it is running. */
	holdDeparture(origin: string, signal: AbortSignal): Promise<void>;
	releaseDeparture(origin: string): void;
}

async function requestDeparture(signer: Signer, signal: AbortSignal): Promise<DepartureResult> {
	try {
		const http = createHttpClient(signer.origin, signal);
		await authenticateClient(http, signer);
		await http.delete('/members/me');
		return 'left';
	} catch (error) {
		return hasRefusalCode(error, 'not-a-member', 'member-removed')
			? 'not-a-member'
			: 'unreachable';
	}
}

function isSettled(
	{ createdAt, isJoinUnconfirmed }: PendingDeparture,
	result: DepartureResult,
	currentTime: number,
): boolean {
	const ageMs = currentTime - createdAt;
	if (result === 'unreachable') return ageMs >= DEPARTURE_LIFETIME_MS;
	// An aborted join can still reach the service for as long as its challenge is valid.
	return result === 'left' || !isJoinUnconfirmed || ageMs >= CHALLENGE_LIFETIME_MS;
}

/** Creates a paused sender. */
export function createDepartureSender(context: ServiceContext): DepartureSender {
	const { journal, adapters } = context;
	const mutex = new Mutex();
	const holdSignalByOrigin = new Map<string, AbortSignal>();
	let abortController: AbortController | undefined;
	let retryTimeout: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;

	function listDueDepartures(): PendingDeparture[] {
		const departures = [...journal.store.getState().pendingDepartures.values()];
		return departures.filter(({ id }) => holdSignalByOrigin.get(id)?.aborted ?? true);
	}

	async function sendDeparture(departure: PendingDeparture, signal: AbortSignal): Promise<void> {
		const result = await requestDeparture(await loadSigner(context, departure.id), signal);
		if (!isSettled(departure, result, adapters.clock.getTime())) return;
		await runTransaction(context, (transaction) =>
			transaction.removeRow('pendingDepartures', departure.id),
		);
	}

	async function attemptDepartures(): Promise<void> {
		if (!abortController) return;
		const { signal } = abortController;
		clearTimeout(retryTimeout);
		await Promise.all(
			listDueDepartures().map((departure) =>
				sendDeparture(departure, signal).catch(adapters.errorLog.logError),
			),
		);
		if (signal.aborted || listDueDepartures().length === 0) return;
		failureCount += 1;
		retryTimeout = setTimeout(() => void sendDepartures(), computeRetryDelayMs(failureCount));
	}

	function sendDepartures(): Promise<void> {
		return mutex.runExclusive(attemptDepartures);
	}

	return {
		resume() {
			abortController ??= new AbortController();
			failureCount = 0;
			void sendDepartures();
		},
		pause() {
			clearTimeout(retryTimeout);
			abortController?.abort();
			abortController = undefined;
			return mutex.waitForUnlock();
		},
		sendDepartures,
		async holdDeparture(origin, signal) {
			holdSignalByOrigin.set(origin, signal);
			signal.addEventListener('abort', () => void sendDepartures());
			if (journal.store.getState().pendingDepartures.has(origin)) await mutex.waitForUnlock();
		},
		releaseDeparture: (origin) => holdSignalByOrigin.delete(origin),
	};
}

/** Returns a signer for each service that may count the user as a member. Never rejects. */
export async function loadMemberSigners(context: ServiceContext): Promise<Signer[]> {
	const { communities, pendingDepartures } = context.journal.store.getState();
	const origins = [...communities.keys(), ...pendingDepartures.keys()];
	try {
		return await Promise.all(origins.map((origin) => loadSigner(context, origin)));
	} catch (error) {
		context.adapters.errorLog.logError(error);
		return [];
	}
}

/** Tries once, for a few seconds, to leave each community. It uses no storage, and never rejects. */
export async function sendFinalDepartures(signers: readonly Signer[]): Promise<void> {
	const abortController = new AbortController();
	const timeout = setTimeout(() => abortController.abort(), FINAL_DEPARTURE_TIMEOUT_MS);
	await Promise.all(signers.map((signer) => requestDeparture(signer, abortController.signal)));
	clearTimeout(timeout);
}
