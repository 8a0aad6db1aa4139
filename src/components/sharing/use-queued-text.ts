import type { Destination } from '@/domain/sharing/destination';
import { useNearby } from '@/hooks/nearby/use-nearby';

/** Says what a send to a peer is waiting for, while Nearby is on. Otherwise returns undefined. */
export function useQueuedText(destination: Destination): string | undefined {
	return useNearby(({ status, presentPeerKeys }) => {
		if (destination.kind !== 'peer') return undefined;
		if (presentPeerKeys.has(destination.publicKey)) return 'Sending…';
		return status === 'stopped' ? undefined : 'Sends when you’re on the same Wi-Fi';
	});
}
