import {
	type ByteStreamController,
	createByteStreamController,
} from '@/adapters/byte-stream-controller';
import type { ByteStream, NearbyTransport, ServerListener } from '@/adapters/nearby-transport';
import type { NearbyAddress } from '@/domain/nearby-address';
import { SECOND_MS } from '@/domain/time';

import { joinTabBus } from './tab-bus';

const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
const EPHEMERAL_PORT = 49152;

/** Each end of a connection has a random id; `targetId` names the receiving end. */
type StreamMessage =
	| {
			readonly type: 'connect';
			readonly targetId: string;
			readonly sourceId: string;
			readonly address: NearbyAddress;
	  }
	| { readonly type: 'accept' | 'close'; readonly targetId: string }
	| { readonly type: 'data'; readonly targetId: string; readonly chunk: Uint8Array };

/** Stands in for TCP between browser tabs. */
export function createPreviewStreams(
	host: string,
): Pick<NearbyTransport, 'startServer' | 'openStream'> {
	const serversByPort = new Map<number, ServerListener>();
	const endpointsById = new Map<string, ByteStreamController>();
	const acceptHandlersById = new Map<string, () => void>();
	const sendMessage = joinTabBus('tare-nearby-streams', handleMessage);

	function createStream(localId: string, remoteId: string): ByteStream {
		const endpoint = createByteStreamController({
			writeChunk(chunk, onWritten) {
				sendMessage({ type: 'data', targetId: remoteId, chunk });
				onWritten();
			},
			close() {
				endpointsById.delete(localId);
				acceptHandlersById.delete(localId);
				sendMessage({ type: 'close', targetId: remoteId });
			},
		});
		endpointsById.set(localId, endpoint);
		return endpoint.stream;
	}

	function handleMessage(message: StreamMessage): void {
		switch (message.type) {
			case 'connect': {
				const server = serversByPort.get(message.address.port);
				if (!server || message.address.host !== host) return;
				sendMessage({ type: 'accept', targetId: message.sourceId });
				server.onConnection(createStream(message.targetId, message.sourceId));
				return;
			}
			case 'accept':
				acceptHandlersById.get(message.targetId)?.();
				return;
			case 'data':
				endpointsById.get(message.targetId)?.receiveChunk(message.chunk);
				return;
			case 'close':
				endpointsById.get(message.targetId)?.stream.close();
		}
	}

	window.addEventListener('pagehide', () => {
		for (const { stream } of [...endpointsById.values()]) stream.close();
	});

	return {
		startServer(listener, port = EPHEMERAL_PORT) {
			serversByPort.set(port, listener);
			return Promise.resolve({ port, close: () => serversByPort.delete(port) });
		},
		openStream(address) {
			const sourceId = crypto.randomUUID();
			const targetId = crypto.randomUUID();
			const stream = createStream(sourceId, targetId);
			return new Promise((resolve, reject) => {
				const timer = setTimeout(() => {
					stream.close();
					reject(new Error(`No tab listens on ${address.host}:${address.port}`));
				}, CONNECT_TIMEOUT_MS);
				acceptHandlersById.set(sourceId, () => {
					clearTimeout(timer);
					resolve(stream);
				});
				sendMessage({ type: 'connect', targetId, sourceId, address });
			});
		},
	};
}
