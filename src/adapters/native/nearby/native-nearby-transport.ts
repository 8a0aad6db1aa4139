import TcpSockets from 'react-native-tcp-socket';

import type { NearbyTransport } from '@/adapters/nearby-transport';

import { openTcpStream, startTcpServer } from './tcp-streams';
import { startAdvertising, startDiscovery } from './zeroconf-discovery';

export function createNativeNearbyTransport(): NearbyTransport {
	return {
		startServer: (listener, port) => startTcpServer(TcpSockets, listener, port),
		openStream: (address) => openTcpStream(TcpSockets, address),
		startAdvertising,
		startDiscovery,
	};
}
