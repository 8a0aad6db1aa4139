import type { Destination } from '@/domain/sharing/destination';
import { useJournal } from '@/hooks/use-journal';
import { getSettings } from '@/stores/selectors';

/** Says what a send to a peer is waiting for. Returns undefined for other destinations. */
export function useQueuedText(destination: Destination): string | undefined {
	const isNearbyEnabled = useJournal((state) => getSettings(state).isNearbyEnabled);
	if (destination.kind !== 'peer') return undefined;
	return isNearbyEnabled
		? 'Sends when you’re on the same Wi-Fi'
		: 'Waiting for you to turn on Nearby';
}
