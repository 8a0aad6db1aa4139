import TcpSockets from 'react-native-tcp-socket';

import { isWifiBypassed, unbindProcess } from '@/adapters/native/local-network';
import type { ByteStream, NearbyTransport } from '@/adapters/nearby-transport';
import type { NearbyAddress } from '@/domain/nearby-address';

import { openTcpStream, startTcpServer } from './tcp-streams';
import { startAdvertising, startDiscovery } from './zeroconf-discovery';

async function openStream(address: NearbyAddress): Promise<ByteStream> {
	if (!(await isWifiBypassed())) return openTcpStream(TcpSockets, address);
	// The library binds the whole process as well as the socket, which would cut off communities.
	return openTcpStream(TcpSockets, address, { interface: 'wifi' }).finally(unbindProcess);
}

export function createNativeNearbyTransport(): NearbyTransport {
	return {
		startServer: (listener, port) => startTcpServer(TcpSockets, listener, port),
		openStream,
		startAdvertising,
		startDiscovery,
	};
}
