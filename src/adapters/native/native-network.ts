import {
	addNetworkStateListener,
	getIpAddressAsync,
	getNetworkStateAsync,
	type NetworkState as ExpoNetworkState,
	NetworkStateType,
} from 'expo-network';

import type { Network, NetworkState } from '@/adapters/network';

/** What both platforms report for a phone without a Wi-Fi address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

/** Ignores `isInternetReachable`, which is false on Android when the Wi-Fi has no internet. */
function convertState({ isConnected, type }: ExpoNetworkState): NetworkState {
	return { isConnected: isConnected ?? false, isWifi: type === NetworkStateType.WIFI };
}

export function createNativeNetwork(): Network {
	return {
		getState: async () => convertState(await getNetworkStateAsync()),
		subscribeToState(listener) {
			const subscription = addNetworkStateListener((state) => listener(convertState(state)));
			return () => subscription.remove();
		},
		async getLocalAddress() {
			const address = await getIpAddressAsync();
			return address === UNSPECIFIED_ADDRESS ? undefined : address;
		},
	};
}
