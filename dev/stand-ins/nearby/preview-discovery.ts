import type {
	DiscoveredService,
	DiscoveryListener,
	NearbyTransport,
} from '@/adapters/nearby-transport';

import { joinTabBus } from './tab-bus';

export type DiscoveryMode = 'working' | 'blocked' | 'permission-denied';

type DiscoveryMessage =
	| { readonly type: 'query' }
	| { readonly type: 'found' | 'lost'; readonly service: DiscoveredService };

/** Stands in for mDNS between browser tabs. */
export function createPreviewDiscovery(
	host: string,
	getDiscoveryMode: () => DiscoveryMode,
): Pick<NearbyTransport, 'startAdvertising' | 'startDiscovery'> {
	const ownServices = new Set<DiscoveredService>();
	const listeners = new Set<DiscoveryListener>();
	const sendMessage = joinTabBus('tare-nearby-discovery', handleMessage);

	function handleMessage(message: DiscoveryMessage): void {
		if (message.type === 'query') {
			ownServices.forEach(announceService);
		} else if (message.type === 'lost') {
			for (const listener of listeners) listener.onLost(message.service.instanceName);
		} else if (getDiscoveryMode() === 'working') {
			for (const listener of listeners) listener.onFound(message.service);
		}
	}

	function announceService(service: DiscoveredService): void {
		if (getDiscoveryMode() === 'working') sendMessage({ type: 'found', service });
	}

	function withdrawService(service: DiscoveredService): void {
		if (ownServices.delete(service)) sendMessage({ type: 'lost', service });
	}

	function checkPermission(onError: DiscoveryListener['onError']): void {
		if (getDiscoveryMode() !== 'permission-denied') return;
		queueMicrotask(() => onError('permission-denied'));
	}

	window.addEventListener('pagehide', () => ownServices.forEach(withdrawService));

	return {
		startAdvertising(advertisement, onError) {
			const service = { ...advertisement, host };
			checkPermission(onError);
			ownServices.add(service);
			announceService(service);
			return { close: () => withdrawService(service) };
		},
		startDiscovery(listener) {
			checkPermission((code) => listener.onError(code));
			listeners.add(listener);
			sendMessage({ type: 'query' });
			return { close: () => listeners.delete(listener) };
		},
	};
}
