import type { Mutex } from 'async-mutex';

import { SECOND_MS } from '@/domain/time';
import { changeSchema } from '@tare/protocol/community/change';
import { SERVER_EVENT_NAMES } from '@tare/protocol/community/events';

import { applyChanges } from './apply-changes';
import { type CommunitySession, observeCheckpoint } from './session';

const MIN_CATCH_UP_DELAY_MS = 30 * SECOND_MS;

interface LiveChangeHandlers {
	readonly requestCatchUp: () => void;
	readonly onApplied: () => void;
	readonly onError: (error: unknown) => void;
}

/**
 * Applies live events without a request: otherwise each post would make every connected phone call
 * the service at once. An event that may be out of order causes a catch-up instead.
 */
export function listenForLiveChanges(
	session: CommunitySession,
	mutex: Mutex,
	{ requestCatchUp, onApplied, onError }: LiveChangeHandlers,
): void {
	let catchUpTimer: ReturnType<typeof setTimeout> | undefined;

	/** Advances the cursor and recovers any lost event. The jitter spreads out the phones. */
	function scheduleCatchUp(): void {
		const delayMs = MIN_CATCH_UP_DELAY_MS * (1 + Math.random());
		catchUpTimer ??= setTimeout(() => {
			catchUpTimer = undefined;
			requestCatchUp();
		}, delayMs);
	}

	function handleEvent(input: unknown, checkpoint: unknown): void {
		if (session.signal.aborted) return;
		const { data: change } = changeSchema.safeParse(input);
		// A running task may be about to apply a later state of the same item.
		if (!change || mutex.isLocked() || change.data.sequence <= session.appliedSequence) {
			requestCatchUp();
			return;
		}
		observeCheckpoint(session, checkpoint);
		mutex.runExclusive(() => applyChanges(session, [change])).then(onApplied, onError);
		scheduleCatchUp();
	}

	for (const eventName of SERVER_EVENT_NAMES) session.socket.on(eventName, handleEvent);
	session.signal.addEventListener('abort', () => clearTimeout(catchUpTimer));
}
