import TcpSockets from 'react-native-tcp-socket';

import type { NearbyTransport } from '@/adapters/nearby-transport';

import { openTcpStream, startTcpServer } from './tcp-streams';
import { startAdvertising, startDiscovery } from './zeroconf-discovery';

export function createNativeNearbyTransport(): NearbyTransport {
	return {
		startServer: (listener) => startTcpServer(TcpSockets, listener),
		openStream: (address) => openTcpStream(TcpSockets, address),
		startAdvertising,
		startDiscovery,
	};
}
