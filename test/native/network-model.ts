import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createListenerSet } from '@test/fakes/listener-set';

const LOOPBACK_ADDRESS = { interfaceName: 'lo', host: '127.0.0.1' };
const stateListeners = createListenerSet();

/**
 * Models a phone's interfaces and Android's routing behind the native modules of expo-network,
 * react-native-tcp-socket and modules/local-network. It opens no socket. Import it first: the
 * libraries look their modules up while they load.
 */
export const networkModel = {
	state: undefined,
	addresses: [],
	isProcessBound: false,
	isPeerListening: true,
	/** Emits, as Android does for every change of the default network or of its capabilities. */
	setNetwork(type, hostByInterfaceName, isInternetReachable = true) {
		networkModel.state = { type, isConnected: type !== 'NONE', isInternetReachable };
		networkModel.addresses = Object.entries(hostByInterfaceName).map(
			([interfaceName, host]) => ({ interfaceName, host }),
		);
		stateListeners.emitEvent(networkModel.state);
	},
};

function hasInterface(name) {
	return networkModel.addresses.some(({ interfaceName }) => interfaceName === name);
}

/** A hotspot is no `Network` to bind to, but unbound sockets have a route to its clients. */
function hasRouteToPeer(options) {
	if (options.interface === 'wifi') return hasInterface('wlan0');
	return networkModel.state.type === 'WIFI' || hasInterface('ap0');
}

globalThis.expo.modules.ExpoNetwork = {
	getNetworkStateAsync: async () => networkModel.state,
	addListener: (_eventName, listener) => ({ remove: stateListeners.addListener(listener) }),
};
globalThis.expo.modules.LocalNetwork = {
	listAddresses: async () => [LOOPBACK_ADDRESS, ...networkModel.addresses],
	async unbindProcess() {
		networkModel.isProcessBound = false;
		return true;
	},
};
NativeModules.RNZeroconf = {};
NativeModules.TcpSockets = {
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	setNoDelay: jest.fn(),
	destroy: jest.fn(),
	connect(id, _host, _port, options) {
		if (options.interface === 'wifi' && hasInterface('wlan0'))
			networkModel.isProcessBound = true;
		setImmediate(() => {
			if (networkModel.isPeerListening && hasRouteToPeer(options))
				DeviceEventEmitter.emit('connect', { id, connection: {} });
			else DeviceEventEmitter.emit('error', { id, error: 'connect timed out' });
		});
	},
};

beforeEach(() => {
	Object.assign(networkModel, { isProcessBound: false, isPeerListening: true });
	networkModel.setNetwork('NONE', {}, false);
});
