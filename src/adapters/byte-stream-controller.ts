import type { ByteStream, StreamListener } from './nearby-transport';

interface ByteSink {
	/** Never called after `close`. */
	writeChunk(chunk: Uint8Array, onWritten: (error?: Error | null) => void): void;
	/** Called once. */
	close(): void;
}

export interface ByteStreamController {
	/** The transport calls `stream.close()` when the remote side closes or the connection fails. */
	readonly stream: ByteStream;
	readonly receiveChunk: (chunk: Uint8Array) => void;
}

/** Implements the buffering and closing rules of `ByteStream` over a transport's `sink`. */
export function createByteStreamController(sink: ByteSink): ByteStreamController {
	const bufferedChunks: Uint8Array[] = [];
	const pendingWriteRejectors = new Set<(error: Error) => void>();
	let listener: StreamListener | undefined;
	let isClosed = false;

	function setListener(newListener: StreamListener): void {
		for (const chunk of bufferedChunks.splice(0)) newListener.onData(chunk);
		listener = newListener;
		if (isClosed) listener.onClose();
	}

	function receiveChunk(chunk: Uint8Array): void {
		if (isClosed) return;
		if (listener) listener.onData(chunk);
		else bufferedChunks.push(chunk);
	}

	function writeChunk(chunk: Uint8Array): Promise<void> {
		if (isClosed) return Promise.reject(new Error('Cannot write to a closed stream'));
		return new Promise((resolve, reject) => {
			pendingWriteRejectors.add(reject);
			sink.writeChunk(chunk, (error) => {
				pendingWriteRejectors.delete(reject);
				if (error) reject(error);
				else resolve();
			});
		});
	}

	function closeStream(): void {
		if (isClosed) return;
		isClosed = true;
		sink.close();
		// A closed native socket never calls back for its pending writes.
		for (const reject of pendingWriteRejectors) {
			reject(new Error('The stream closed before the write completed'));
		}
		listener?.onClose();
	}

	return { stream: { setListener, writeChunk, close: closeStream }, receiveChunk };
}
