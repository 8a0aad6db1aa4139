import { useStore } from 'zustand';

import { compareNames } from '@/domain/compare-names';
import { isSameAddress } from '@/domain/nearby-address';
import type { Peer } from '@/domain/peer';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import type { DiscoveredPhone, NearbyState } from '@/services/nearby/nearby-state';

/** `selector` must return a stable value, never a new array or object. */
export function useNearby<Value>(selector: (state: NearbyState) => Value): Value {
	return useStore(useServices().nearby.store, selector);
}

export function useIsPeerPresent(peerKey: string): boolean {
	return useNearby((state) => state.presentPeerKeys.has(peerKey));
}

function comparePhones(left: Pick<Peer, 'displayName'>, right: Pick<Peer, 'displayName'>): number {
	return compareNames(left.displayName, right.displayName);
}

/** Sorted by name, so that a row does not move when its peer arrives or leaves. */
export function usePeers(): readonly Peer[] {
	const peers = useJournal((state) => state.peers);
	return [...peers.values()].sort(comparePhones);
}

/** Returns the phones that accept pairing and have no session with this one. */
export function useUnpairedPhones(): readonly DiscoveredPhone[] {
	const phones = useNearby((state) => state.discoveredPhones);
	const presentPeerKeys = useNearby((state) => state.presentPeerKeys);
	const presentPeers = usePeers().filter(({ id }) => presentPeerKeys.has(id));
	return phones
		.filter(
			({ address }) => !presentPeers.some((peer) => isSameAddress(address, peer.lastAddress)),
		)
		.sort(comparePhones);
}
