import { createByteStreamController } from '@/adapters/byte-stream-controller';
import type { ByteStream, NearbyTransport } from '@/adapters/nearby-transport';

import { MAX_CONNECTION_COUNT } from './limits';
import { NearbyError } from './nearby-error';

/**
 * Wraps `transport` so that at most `MAX_CONNECTION_COUNT` streams are open. Past the limit, an
 * incoming stream is closed unread and `openStream` rejects with 'busy'.
 */
export function limitConnections(transport: NearbyTransport): NearbyTransport {
	let connectionCount = 0;

	function admitStream(stream: ByteStream): ByteStream | undefined {
		if (connectionCount >= MAX_CONNECTION_COUNT) {
			stream.close();
			return undefined;
		}
		connectionCount++;
		const counted = createByteStreamController({
			writeChunk(chunk, onWritten) {
				stream.writeChunk(chunk).then(() => onWritten(), onWritten);
			},
			close() {
				connectionCount--;
				stream.close();
			},
		});
		stream.setListener({ onData: counted.receiveChunk, onClose: () => counted.stream.close() });
		return counted.stream;
	}

	return {
		...transport,
		startServer: (listener) =>
			transport.startServer({
				onConnection(stream) {
					const admittedStream = admitStream(stream);
					if (admittedStream) listener.onConnection(admittedStream);
				},
				onError: () => listener.onError(),
			}),
		async openStream(address) {
			const admittedStream = admitStream(await transport.openStream(address));
			if (admittedStream) return admittedStream;
			throw new NearbyError('busy', `${MAX_CONNECTION_COUNT} connections are already open`);
		},
	};
}
