import { createByteStreamController } from '@/adapters/byte-stream-controller';
import type { ByteStream, Closeable, NearbyTransport } from '@/adapters/nearby-transport';

import { MAX_CONNECTION_COUNT } from './limits';
import { NearbyError } from './nearby-error';

/**
 * Wraps `transport` so that at most `MAX_CONNECTION_COUNT` streams are open. Past the limit, an
 * incoming stream is closed unread and `openStream` rejects with 'busy'. `close` closes every open
 * stream and admits no more.
 */
export function limitConnections(transport: NearbyTransport): NearbyTransport & Closeable {
	const openStreams = new Set<ByteStream>();
	let isClosed = false;

	function admitStream(stream: ByteStream): ByteStream | undefined {
		if (isClosed || openStreams.size >= MAX_CONNECTION_COUNT) {
			stream.close();
			return undefined;
		}
		openStreams.add(stream);
		const counted = createByteStreamController({
			writeChunk(chunk, onWritten) {
				stream.writeChunk(chunk).then(() => onWritten(), onWritten);
			},
			close() {
				openStreams.delete(stream);
				stream.close();
			},
		});
		stream.setListener({ onData: counted.receiveChunk, onClose: () => counted.stream.close() });
		return counted.stream;
	}

	return {
		...transport,
		startServer: (listener, port) =>
			transport.startServer(
				{
					onConnection(stream) {
						const admittedStream = admitStream(stream);
						if (admittedStream) listener.onConnection(admittedStream);
					},
					onError: () => listener.onError(),
				},
				port,
			),
		async openStream(address) {
			if (isClosed) throw new NearbyError('cancelled');
			const admittedStream = admitStream(await transport.openStream(address));
			if (admittedStream) return admittedStream;
			throw new NearbyError('busy', `${MAX_CONNECTION_COUNT} connections are already open`);
		},
		close() {
			isClosed = true;
			for (const stream of [...openStreams]) stream.close();
		},
	};
}
