import type { Destination } from '@/domain/sharing/destination';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useIsPeerPresent, useNearby } from '@/hooks/nearby/use-nearby';

/** Says what a send is waiting for, or returns undefined if its route is off or still connecting. */
export function useQueuedText(destination: Destination): string | undefined {
	const isPeer = destination.kind === 'peer';
	const isPeerPresent = useIsPeerPresent(isPeer ? destination.publicKey : '');
	const isNearbyStopped = useNearby(({ status }) => status === 'stopped');
	const { state } = useConnectionStatus(isPeer ? '' : destination.communityId);

	if (!isPeer) return state === 'unreachable' ? 'Sends when the community is back' : undefined;
	if (isPeerPresent) return 'Sending…';
	return isNearbyStopped ? undefined : 'Sends when you’re on the same Wi-Fi';
}
