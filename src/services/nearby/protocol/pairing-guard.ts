import { MAX_ABORTED_PAIRING_COUNT } from './limits';
import { NearbyError } from './nearby-error';

/** 'unstarted' means that the attempt ended before the other side could compute the code. */
type AttemptOutcome = 'paired' | 'aborted' | 'unstarted';

/**
 * Permits one pairing at a time, and suspends pairing after five aborted attempts. An interceptor
 * learns one random code per attempt, so it must not be able to retry unnoticed.
 */
export interface PairingGuard {
	readonly getStatus: () => 'idle' | 'busy' | 'suspended';
	/** Ends a suspension. Call it only on the user's request. */
	readonly resumePairing: () => void;
	/** For the handshake. Throws unless the status is 'idle'. */
	readonly beginAttempt: () => void;
	/** For the handshake. */
	readonly endAttempt: (outcome: AttemptOutcome) => void;
}

/** An app instance uses one guard for incoming and outgoing pairings alike. */
export function createPairingGuard(onSuspend: () => void): PairingGuard {
	let isBusy = false;
	let abortedAttemptCount = 0;

	function getStatus(): ReturnType<PairingGuard['getStatus']> {
		if (abortedAttemptCount >= MAX_ABORTED_PAIRING_COUNT) return 'suspended';
		return isBusy ? 'busy' : 'idle';
	}

	return {
		getStatus,
		resumePairing() {
			abortedAttemptCount = 0;
		},
		beginAttempt() {
			const status = getStatus();
			if (status !== 'idle') throw new NearbyError(status);
			isBusy = true;
		},
		endAttempt(outcome) {
			isBusy = false;
			if (outcome === 'paired') abortedAttemptCount = 0;
			if (outcome === 'aborted') abortedAttemptCount++;
			if (getStatus() === 'suspended') onSuspend();
		},
	};
}
