import type { Unsubscribe } from './unsubscribe';

export interface NetworkState {
	/** A hint for retries; a server can be reachable while this is false. */
	readonly isConnected: boolean;
	readonly isWifi: boolean;
}

export interface Network {
	getState(): Promise<NetworkState>;
	/** Calls `listener` when the connection or the local address changes. */
	subscribeToState(listener: (state: NetworkState) => void): Unsubscribe;
	/** Resolves to this phone's IPv4 address on its Wi-Fi or its own hotspot, if it has one. */
	getLocalAddress(): Promise<string | undefined>;
}
