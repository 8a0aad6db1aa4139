import { Mutex } from 'async-mutex';

import { loadKeyPair } from '@/services/identity-service';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { findIdentity, getSettings } from '@/stores/selectors';

import { createNearbyEndpoint, type NearbyEndpoint } from './nearby-endpoint';
import { createNearbyStore, type NearbyState, type NearbyStore } from './nearby-state';
import { createPairingFlow, type PairingActions } from './pairing-flow';
import { startPeerLinks } from './peer-links';
import { createPairingGuard } from './protocol/pairing-guard';
import { createRetryTimer } from './retry-timer';

export interface NearbyService extends BackgroundService, PairingActions {
	readonly store: NearbyStore;
	/** While true, the advertisement holds the display name and pairing requests are answered. */
	readonly setAcceptingPairing: (isAcceptingPairing: boolean) => void;
	/** Ends a suspension. Call it only on the user's request. */
	readonly resumePairing: () => void;
	/** Retries the server, discovery and dialling now, without waiting for their backoff. */
	readonly restartSearch: () => void;
}

function isNearbyEnabled(state: JournalState): boolean {
	return findIdentity(state) !== undefined && getSettings(state).isNearbyEnabled;
}

/** Keeps an endpoint open while Nearby is on, in the foreground and on Wi-Fi, and none otherwise. */
export function startNearbyService(
	context: ServiceContext,
	transferStore: TransferStore,
): NearbyService {
	const { journal } = context;
	const { appLifecycle, network } = context.adapters;
	const store = createNearbyStore();
	const peerLinks = startPeerLinks(context, store, transferStore);
	const pairingGuard = createPairingGuard(() => store.setState({ isPairingSuspended: true }));
	const { showPairingRequest, ...pairingActions } = createPairingFlow(
		context,
		store,
		() => endpoint,
	);
	const retryTimer = createRetryTimer(reconcileEndpoint);
	const startMutex = new Mutex();
	let endpoint: NearbyEndpoint | undefined;
	let isStopped = false;

	function shouldRun(): boolean {
		return (
			!isStopped && appLifecycle.isForeground() && isNearbyEnabled(journal.store.getState())
		);
	}

	function closeEndpoint(status: NearbyState['status']): void {
		endpoint?.close();
		endpoint = undefined;
		store.setState({ status, ownAddress: undefined, problemByPeerKey: {} });
	}

	function handleFailure(): void {
		if (!shouldRun()) return;
		closeEndpoint('failed');
		retryTimer.schedule();
	}

	async function applyNetworkState(): Promise<void> {
		const [{ isWifi }, ownHost, keyPair] = await Promise.all([
			network.getState(),
			network.getLocalAddress(),
			loadKeyPair(context),
		]);
		if (!shouldRun()) return;
		// Android reports a mobile connection while its Wi-Fi has no internet, but keeps the address.
		if (!isWifi && ownHost === undefined) {
			closeEndpoint('no-wifi');
			return;
		}
		if (endpoint && endpoint.ownHost === ownHost) return;

		endpoint?.close();
		endpoint = createNearbyEndpoint(context, {
			store,
			peerLinks,
			pairingGuard,
			keyPair,
			ownHost,
			onPairingRequest: showPairingRequest,
			onServerError: handleFailure,
		});
		await endpoint.start();
		retryTimer.reset();
	}

	function reconcileEndpoint(): void {
		if (shouldRun()) {
			startMutex.runExclusive(applyNetworkState).catch(handleFailure);
		} else {
			retryTimer.reset();
			closeEndpoint('stopped');
		}
	}

	reconcileEndpoint();
	const unsubscribes = [
		journal.store.subscribe((state, previousState) => {
			if (isNearbyEnabled(state) !== isNearbyEnabled(previousState)) reconcileEndpoint();
		}),
		appLifecycle.subscribeToForeground(reconcileEndpoint),
		network.subscribeToState(reconcileEndpoint),
	];

	return {
		...pairingActions,
		store,
		setAcceptingPairing(isAcceptingPairing) {
			store.setState({ isAcceptingPairing });
			if (isAcceptingPairing) endpoint?.dialPeers();
			else pairingActions.dismissPairing();
		},
		resumePairing() {
			pairingGuard.resumePairing();
			store.setState({ isPairingSuspended: false });
		},
		restartSearch() {
			endpoint?.restartDiscovery();
			endpoint?.dialPeers();
			reconcileEndpoint();
		},
		async stop() {
			isStopped = true;
			for (const unsubscribe of unsubscribes) unsubscribe();
			reconcileEndpoint();
			await Promise.all([startMutex.waitForUnlock(), peerLinks.stop()]);
		},
	};
}
