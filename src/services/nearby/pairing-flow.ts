import { formatAddress } from '@/domain/nearby-address';
import type { ServiceContext } from '@/services/service-context';

import type { NearbyEndpoint } from './nearby-endpoint';
import type { NearbyStore, PairingFailureCode, PairingStep, PairingTarget } from './nearby-state';
import { savePeer } from './peer-service';
import { hasNearbyErrorCode, NearbyError } from './protocol/nearby-error';
import type { Pairing } from './protocol/pairing';

/** Two phones that ask each other at once both refuse as busy. They retry after different delays. */
const RETRY_DELAYS_MS = { lowerAddress: 200, higherAddress: 1200 };

export interface PairingActions {
	/** Pairs with the phone at `target`, or reconnects if both phones are already paired. */
	readonly startPairing: (target: PairingTarget) => void;
	readonly confirmCode: () => void;
	readonly reportMismatch: () => void;
	/** Cancels a running pairing, and clears the outcome of a finished one. */
	readonly dismissPairing: () => void;
}

interface PairingFlow extends PairingActions {
	readonly showPairingRequest: (pairing: Pairing) => void;
}

interface Attempt {
	readonly target?: PairingTarget;
	pairing?: Pairing;
}

function createFailure(error: unknown, defaultCode: PairingFailureCode): PairingStep {
	return {
		phase: 'failed',
		failureCode: error instanceof NearbyError ? error.code : defaultCode,
	};
}

/** Runs pairings and reports each step as `pairing` in `store`. */
export function createPairingFlow(
	context: ServiceContext,
	store: NearbyStore,
	getEndpoint: () => NearbyEndpoint | undefined,
): PairingFlow {
	/** An attempt that was dismissed or replaced reports nothing more. */
	let currentAttempt: Attempt | undefined;

	function reportStep(attempt: Attempt, step: PairingStep): void {
		if (attempt !== currentAttempt) return;
		store.setState({ pairing: { ...step, target: attempt.target } });
	}

	async function completePairing(attempt: Attempt, pairing: Pairing): Promise<void> {
		attempt.pairing = pairing;
		if (attempt !== currentAttempt) pairing.cancel();
		reportStep(attempt, { phase: 'comparing', code: pairing.code });
		try {
			const result = await pairing.result;
			await savePeer(context, result, attempt.target?.address);
			reportStep(attempt, { phase: 'paired', peerKey: result.publicKey });
			getEndpoint()?.dialPeers();
		} catch (error) {
			if (!(error instanceof NearbyError)) context.adapters.errorLog.logError(error);
			reportStep(attempt, createFailure(error, 'storage-failed'));
		}
	}

	/** Resolves to undefined if the phones share no pair key. */
	async function reconnectPeer(
		endpoint: NearbyEndpoint,
		{ address }: PairingTarget,
	): Promise<string | undefined> {
		try {
			return await endpoint.openSession(address);
		} catch (error) {
			if (hasNearbyErrorCode(error, 'not-paired')) return undefined;
			throw error;
		}
	}

	async function connectToTarget(attempt: Attempt, target: PairingTarget): Promise<void> {
		const endpoint = getEndpoint();
		if (!endpoint) throw new NearbyError('disconnected');

		const peerKey = await reconnectPeer(endpoint, target);
		if (peerKey !== undefined) {
			reportStep(attempt, { phase: 'reconnected', peerKey });
		} else if (attempt === currentAttempt) {
			await completePairing(attempt, await endpoint.openPairing(target.address));
		}
	}

	async function connectWithRetry(attempt: Attempt, target: PairingTarget): Promise<void> {
		try {
			await connectToTarget(attempt, target);
		} catch (error) {
			if (!hasNearbyErrorCode(error, 'busy')) throw error;
			const { ownAddress } = store.getState();
			const isLower = ownAddress && formatAddress(ownAddress) < formatAddress(target.address);
			const delayMs = RETRY_DELAYS_MS[isLower ? 'lowerAddress' : 'higherAddress'];
			await new Promise((resolve) => setTimeout(resolve, delayMs));
			if (attempt === currentAttempt) await connectToTarget(attempt, target);
		}
	}

	function cancelAttempt(): void {
		currentAttempt?.pairing?.cancel();
		currentAttempt = undefined;
	}

	return {
		startPairing(target) {
			const { pairing } = store.getState();
			// The tap landed just after the other phone's request, before its sheet covered the list.
			if (pairing?.phase === 'comparing' && !pairing.target) return;
			cancelAttempt();
			const attempt = { target };
			currentAttempt = attempt;
			reportStep(attempt, { phase: 'connecting' });
			connectWithRetry(attempt, target).catch((error: unknown) => {
				reportStep(attempt, createFailure(error, 'unreachable'));
			});
		},
		showPairingRequest(pairing) {
			const attempt = {};
			// The user may have left the Nearby screen during the handshake.
			if (store.getState().isAcceptingPairing) currentAttempt = attempt;
			void completePairing(attempt, pairing);
		},
		confirmCode() {
			const { pairing } = store.getState();
			if (pairing?.phase !== 'comparing') return;
			currentAttempt?.pairing?.confirm();
			store.setState({ pairing: { ...pairing, phase: 'confirmed' } });
		},
		reportMismatch() {
			const { pairing } = store.getState();
			if (pairing?.phase !== 'comparing') return;
			cancelAttempt();
			store.setState({
				pairing: { phase: 'failed', failureCode: 'mismatch', target: pairing.target },
			});
		},
		dismissPairing() {
			cancelAttempt();
			store.setState({ pairing: undefined });
		},
	};
}
