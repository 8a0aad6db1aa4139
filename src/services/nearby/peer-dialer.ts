import { Mutex } from 'async-mutex';

import { formatAddress, isSameAddress, type NearbyAddress } from '@/domain/nearby-address';
import type { Peer } from '@/domain/peer';
import type { Journal } from '@/stores/journal';

import { type NearbyStore, setPeerProblem } from './nearby-state';
import { hasNearbyErrorCode } from './protocol/nearby-error';
import { createRetryTimer } from './retry-timer';

interface PeerDialerOptions {
	readonly journal: Journal;
	readonly store: NearbyStore;
	readonly listDiscoveredAddresses: () => NearbyAddress[];
	readonly openSession: (address: NearbyAddress) => Promise<unknown>;
}

/** Dials discovered and stored addresses, with backoff, for as long as a paired peer is absent. */
interface PeerDialer {
	/** Dials `address` if an absent peer could be there. Never rejects. */
	readonly dialAddress: (address: NearbyAddress) => Promise<void>;
	/** Dials every address now, and restarts the backoff. */
	readonly dialAll: () => void;
	readonly scheduleRetry: (options: { readonly shouldResetBackoff: boolean }) => void;
	readonly close: () => void;
}

export function createPeerDialer(options: PeerDialerOptions): PeerDialer {
	const { journal, store } = options;
	const retryTimer = createRetryTimer(dialAbsentPeers);
	// Android connects on two threads, and a stale address occupies one until it times out.
	const storedAddressMutex = new Mutex();
	const attemptByAddress = new Map<string, Promise<unknown>>();
	let isClosed = false;

	function listPeers({ isPresent }: { readonly isPresent: boolean }): Peer[] {
		const { presentPeerKeys } = store.getState();
		const peers = [...journal.store.getState().peers.values()];
		return peers.filter(({ id }) => presentPeerKeys.has(id) === isPresent);
	}

	function shouldDial(address: NearbyAddress): boolean {
		if (isClosed || listPeers({ isPresent: false }).length === 0) return false;
		return !listPeers({ isPresent: true }).some((peer) =>
			isSameAddress(address, peer.lastAddress),
		);
	}

	function recordDialFailure(address: NearbyAddress, error: unknown): void {
		const problem = hasNearbyErrorCode(error, 'not-paired') ? 'not-paired' : undefined;
		for (const { id, lastAddress } of listPeers({ isPresent: false })) {
			if (isSameAddress(address, lastAddress)) setPeerProblem(store, id, problem);
		}
	}

	async function dialAddress(address: NearbyAddress): Promise<void> {
		const addressKey = formatAddress(address);
		if (!attemptByAddress.has(addressKey) && shouldDial(address)) {
			const attempt = options
				.openSession(address)
				.catch((error: unknown) => recordDialFailure(address, error));
			attemptByAddress.set(
				addressKey,
				attempt.then(() => attemptByAddress.delete(addressKey)),
			);
		}
		await attemptByAddress.get(addressKey);
	}

	async function dialStoredAddresses(): Promise<void> {
		const peers = listPeers({ isPresent: false });
		for (const { lastAddress } of peers.sort(
			(left, right) => right.lastSeenAt - left.lastSeenAt,
		)) {
			if (lastAddress) await dialAddress(lastAddress);
		}
	}

	function dialAbsentPeers(): void {
		if (isClosed || listPeers({ isPresent: false }).length === 0) return;
		for (const address of options.listDiscoveredAddresses()) void dialAddress(address);
		if (!storedAddressMutex.isLocked())
			void storedAddressMutex.runExclusive(dialStoredAddresses);
		retryTimer.schedule();
	}

	return {
		dialAddress,
		dialAll() {
			retryTimer.reset();
			dialAbsentPeers();
		},
		scheduleRetry({ shouldResetBackoff }) {
			if (isClosed) return;
			if (shouldResetBackoff) retryTimer.reset();
			retryTimer.schedule();
		},
		close() {
			isClosed = true;
			retryTimer.reset();
		},
	};
}
