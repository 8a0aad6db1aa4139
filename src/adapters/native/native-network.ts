import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState as ExpoNetworkState,
	NetworkStateType,
} from 'expo-network';

import type { Network, NetworkState } from '@/adapters/network';
import type { Unsubscribe } from '@/adapters/unsubscribe';

import { getLocalAddress } from './local-network';

/** Ignores `isInternetReachable`, which is false on Android when the Wi-Fi has no internet. */
function convertState({ isConnected, type }: ExpoNetworkState): NetworkState {
	return { isConnected: isConnected ?? false, isWifi: type === NetworkStateType.WIFI };
}

/** Differs for another network, and for the same one once it reaches the internet. */
async function getConnectionKey({ type, isInternetReachable }: ExpoNetworkState): Promise<string> {
	const localAddress = await getLocalAddress().catch(() => undefined);
	return JSON.stringify([type, isInternetReachable, localAddress]);
}

/** Android emits on every change of a capability, such as the signal strength. */
function subscribeToState(listener: (state: NetworkState) => void): Unsubscribe {
	let reportedKey: string | undefined;
	let isSubscribed = true;

	async function reportChange(state: ExpoNetworkState): Promise<void> {
		const connectionKey = await getConnectionKey(state);
		if (!isSubscribed || connectionKey === reportedKey) return;
		reportedKey = connectionKey;
		listener(convertState(state));
	}

	const subscription = addNetworkStateListener((state) => void reportChange(state));
	return () => {
		isSubscribed = false;
		subscription.remove();
	};
}

export function createNativeNetwork(): Network {
	return {
		getState: async () => convertState(await getNetworkStateAsync()),
		subscribeToState,
		getLocalAddress,
	};
}
