import { z } from 'zod';

export interface NearbyAddress {
	readonly host: string;
	readonly port: number;
}

export type AddressErrorCode = 'malformed' | 'not-local' | 'own-address';

/** Below the ephemeral ranges of Android and iOS. A fixed port keeps a stored address valid. */
export const DEFAULT_NEARBY_PORT = 28273;

const addressSchema = z.object({
	host: z.ipv4(),
	port: z.coerce.number().min(1).max(65535).default(DEFAULT_NEARBY_PORT),
});

const ADDRESS_PATTERN = /^([\d.]+)(?::(\d+))?$/;
/** 10/8, 172.16/12, 192.168/16 and 169.254/16. */
const LOCAL_IPV4_PATTERN = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\./;
/** fe80::/16 and fc00::/7, which only discovery reports. */
const LOCAL_IPV6_PATTERN = /^(fe80|f[cd][\da-f]{2}):/i;

/** Omits the default port. Equal addresses give equal strings. */
export function formatAddress({ host, port }: NearbyAddress): string {
	return port === DEFAULT_NEARBY_PORT ? host : `${host}:${port}`;
}

/** Parses an IPv4 address with an optional port. Returns undefined for anything else. */
export function parseAddress(text: string): NearbyAddress | undefined {
	const [, host, port] = ADDRESS_PATTERN.exec(text.trim()) ?? [];
	return addressSchema.safeParse({ host, port }).data;
}

function getSubnetPrefix(host: string): string {
	return host.split('.', 3).join('.');
}

/** Accepts private ranges, and the /24 of `ownHost`, since some networks assign public addresses. */
export function isLocalHost(host: string, ownHost: string | undefined): boolean {
	if (LOCAL_IPV4_PATTERN.test(host) || LOCAL_IPV6_PATTERN.test(host)) return true;
	return ownHost !== undefined && getSubnetPrefix(host) === getSubnetPrefix(ownHost);
}

/** Parses a typed or scanned address, which must be another phone's on a local network. */
export function parseRemoteAddress(
	text: string,
	ownAddress: NearbyAddress | undefined,
): NearbyAddress | AddressErrorCode {
	const address = parseAddress(text);
	if (!address) return 'malformed';
	if (!isLocalHost(address.host, ownAddress?.host)) return 'not-local';
	return isSameAddress(address, ownAddress) ? 'own-address' : address;
}

export function isSameAddress(address: NearbyAddress, other: NearbyAddress | undefined): boolean {
	return address.host === other?.host && address.port === other.port;
}
