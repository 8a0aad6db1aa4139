import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';

import type {
	Advertisement,
	Closeable,
	DiscoveredService,
	DiscoveryErrorCode,
	DiscoveryListener,
} from '@/adapters/nearby-transport';
import { nameSchema } from '@tare/protocol/primitives';

/** `_tare._tcp`, which NSBonjourServices must list. */
const SERVICE_TYPE = { type: 'tare', protocol: 'tcp' };
/** kDNSServiceErr_PolicyDenied: the user refused Local Network access on iOS. */
const POLICY_DENIED_ERROR_CODE = -65570;

function getErrorCode(error: unknown): DiscoveryErrorCode {
	const isDenied =
		error instanceof Error && 'code' in error && error.code === POLICY_DENIED_ERROR_CODE;
	return isDenied ? 'permission-denied' : 'failed';
}

function parseService({ name, addresses, port, txt }: Service): DiscoveredService | undefined {
	// The library lists IPv4 addresses first.
	const [host] = addresses;
	if (host === undefined) return undefined;
	return { instanceName: name, host, port, displayName: nameSchema.safeParse(txt.name).data };
}

export function startAdvertising(
	{ instanceName, port, displayName }: Advertisement,
	onError: (code: DiscoveryErrorCode) => void,
): Closeable {
	const zeroconf = new Zeroconf();
	// Publishing reports through promises, so this instance needs no events.
	zeroconf.removeDeviceListeners();
	/** Differs from `instanceName` after a name collision. */
	let publishedName: string | undefined;
	let isClosed = false;

	function unpublishService(): void {
		if (publishedName !== undefined) void zeroconf.unpublishService(publishedName);
		publishedName = undefined;
	}

	const txt = displayName === undefined ? undefined : { name: displayName };
	zeroconf.publishService({ ...SERVICE_TYPE, name: instanceName, port, txt }).then(
		(service) => {
			publishedName = service.name;
			if (isClosed) unpublishService();
		},
		(error: unknown) => {
			if (!isClosed) onError(getErrorCode(error));
		},
	);

	return {
		close() {
			isClosed = true;
			unpublishService();
		},
	};
}

export function startDiscovery(listener: DiscoveryListener): Closeable {
	const zeroconf = new Zeroconf();
	zeroconf.on('resolved', (resolvedService) => {
		const service = parseService(resolvedService);
		if (service) listener.onFound(service);
	});
	zeroconf.on('remove', (instanceName) => listener.onLost(instanceName));
	zeroconf.on('error', (error: ZeroconfError) => {
		// An error that names a service concerns only that service; the scan continues.
		if (error.serviceName === undefined) listener.onError(getErrorCode(error));
	});
	zeroconf.scan(SERVICE_TYPE);

	return {
		close() {
			zeroconf.stop();
			zeroconf.removeDeviceListeners();
		},
	};
}
