import { requireNativeModule } from 'expo';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

interface InterfaceAddress {
	readonly interfaceName: string;
	readonly host: string;
}

/** Implemented in modules/local-network. expo-network ignores a hotspot, and reports one address. */
interface LocalNetworkModule {
	/** Lists the IPv4 addresses of the interfaces that are up. */
	listAddresses(): Promise<InterfaceAddress[]>;
	/** Android only. Makes new sockets use the default network again. */
	unbindProcess(): Promise<boolean>;
}

const WIFI_INTERFACE_PATTERN = /^(en0|wlan0)$/;
/** A hotspot that this phone hosts, under each vendor's name, or a wired adapter. */
const OTHER_LOCAL_INTERFACE_PATTERN = /^(ap|bridge|en|eth|softap|swlan|wlan)/;
/** Link-local addresses, as of a USB cable, and the translation addresses of an IPv6-only network. */
const UNREACHABLE_HOST_PATTERN = /^(169\.254|192\.0\.0)\./;

function getModule(): LocalNetworkModule {
	return requireNativeModule<LocalNetworkModule>('LocalNetwork');
}

async function findHost(interfacePattern: RegExp): Promise<string | undefined> {
	const addresses = await getModule().listAddresses();
	return addresses.find(
		({ interfaceName, host }) =>
			interfacePattern.test(interfaceName) && !UNREACHABLE_HOST_PATTERN.test(host),
	)?.host;
}

export async function getLocalAddress(): Promise<string | undefined> {
	return (await findHost(WIFI_INTERFACE_PATTERN)) ?? findHost(OTHER_LOCAL_INTERFACE_PATTERN);
}

/** Android routes unbound sockets over mobile data while its Wi-Fi has no internet. */
export async function isWifiBypassed(): Promise<boolean> {
	if (Platform.OS !== 'android') return false;
	const { type } = await getNetworkStateAsync();
	return type !== NetworkStateType.WIFI && (await findHost(WIFI_INTERFACE_PATTERN)) !== undefined;
}

export async function unbindProcess(): Promise<void> {
	await getModule().unbindProcess();
}
