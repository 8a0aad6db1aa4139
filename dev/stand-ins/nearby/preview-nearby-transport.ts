import { sha256 } from '@noble/hashes/sha2.js';
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';

import type { NearbyTransport } from '@/adapters/nearby-transport';

import { createPreviewDiscovery, type DiscoveryMode } from './preview-discovery';
import { createPreviewStreams } from './preview-streams';

const HOST_COUNT = 254;

interface PreviewNearbyOptions {
	readonly deviceName: string;
	/** Read at each event. Services already found stay listed until discovery restarts. */
	readonly getDiscoveryMode: () => DiscoveryMode;
}

/** Returns a stable label in the documentation range 192.0.2.0/24. Nothing dials it. */
export function getPreviewHost(deviceName: string): string {
	const hash = createView(sha256(utf8ToBytes(deviceName))).getUint32(0);
	return `192.0.2.${1 + (hash % HOST_COUNT)}`;
}

/** Connects the tabs of one browser profile and origin over BroadcastChannel. */
export function createPreviewNearbyTransport({
	deviceName,
	getDiscoveryMode,
}: PreviewNearbyOptions): NearbyTransport {
	const host = getPreviewHost(deviceName);
	const streams = createPreviewStreams(host);
	return {
		...createPreviewDiscovery(host, getDiscoveryMode),
		startServer: streams.startServer,
		openStream: (address) =>
			getDiscoveryMode() === 'permission-denied'
				? Promise.reject(new Error('Local network permission is denied'))
				: streams.openStream(address),
	};
}
