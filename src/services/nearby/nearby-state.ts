import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiscoveryErrorCode } from '@/adapters/nearby-transport';
import type { NearbyAddress } from '@/domain/nearby-address';

import type { NearbyErrorCode } from './protocol/nearby-error';

export interface PairingTarget {
	readonly address: NearbyAddress;
	/** From the advertisement, so unauthenticated. A typed address has none. */
	readonly displayName?: string;
}

export type DiscoveredPhone = Required<PairingTarget>;

export type PairingFailureCode = NearbyErrorCode | 'mismatch' | 'unreachable' | 'storage-failed';

export type PairingStep =
	| { readonly phase: 'connecting' }
	| { readonly phase: 'comparing' | 'confirmed'; readonly code: string }
	| { readonly phase: 'paired' | 'reconnected'; readonly peerKey: string }
	| { readonly phase: 'failed'; readonly failureCode: PairingFailureCode };

/** `target` is absent if the other phone started the pairing. */
export type PairingState = PairingStep & { readonly target?: PairingTarget };

/** `not-paired` is a refusal at the peer's last address, which is not authenticated. */
type PeerProblem = 'not-paired' | 'storage-failed';

export interface NearbyState {
	/** 'failed' means that the server could not listen. It is retried. */
	readonly status: 'stopped' | 'no-wifi' | 'listening' | 'failed';
	readonly ownAddress?: NearbyAddress;
	readonly discoveryErrorCode?: DiscoveryErrorCode;
	/** Phones that accept pairing, paired ones included. */
	readonly discoveredPhones: readonly DiscoveredPhone[];
	/** The peers that have an open session. */
	readonly presentPeerKeys: ReadonlySet<string>;
	/** Why a peer that is on this network takes nothing. */
	readonly problemByPeerKey: Readonly<Partial<Record<string, PeerProblem>>>;
	readonly isAcceptingPairing: boolean;
	readonly isPairingSuspended: boolean;
	/** The running pairing, or its outcome until the user dismisses it. */
	readonly pairing?: PairingState;
}

export type NearbyStore = StoreApi<NearbyState>;

export function createNearbyStore(): NearbyStore {
	return createStore<NearbyState>(() => ({
		status: 'stopped',
		discoveredPhones: [],
		presentPeerKeys: new Set(),
		problemByPeerKey: {},
		isAcceptingPairing: false,
		isPairingSuspended: false,
	}));
}

export function setPeerProblem(
	store: NearbyStore,
	peerKey: string,
	problem: PeerProblem | undefined,
): void {
	const { problemByPeerKey } = store.getState();
	if (problemByPeerKey[peerKey] === problem) return;
	store.setState({ problemByPeerKey: { ...problemByPeerKey, [peerKey]: problem } });
}
