import { useLingui } from '@lingui/react/macro';

import type { Destination } from '@/domain/sharing/destination';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useIsPeerPresent, useNearby } from '@/hooks/nearby/use-nearby';

/** Says what a send is waiting for, or returns undefined if its route is off or still connecting. */
export function useQueuedText(destination: Destination): string | undefined {
	const { t } = useLingui();
	const isPeer = destination.kind === 'peer';
	const peerKey = isPeer ? destination.publicKey : '';
	const isPeerPresent = useIsPeerPresent(peerKey);
	const problem = useNearby(({ problemByPeerKey }) => problemByPeerKey[peerKey]);
	const isNearbyStopped = useNearby(({ status }) => status === 'stopped');
	const { state } = useConnectionStatus(isPeer ? '' : destination.communityId);

	if (!isPeer) return state === 'unreachable' ? t`Sends when the community is back` : undefined;
	if (problem === 'not-paired') return t`They seem to have unpaired. Pair again to send.`;
	if (problem === 'storage-failed') return t`Sends when their phone has free space`;
	if (isPeerPresent) return t`Sending…`;
	return isNearbyStopped ? undefined : t`Sends when you’re on the same Wi-Fi`;
}
