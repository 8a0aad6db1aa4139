import type { ByteStream } from '@/adapters/nearby-transport';

import { createAsyncQueue } from './async-queue';
import { createFrameDecoder, encodeFrame } from './framing';
import { HANDSHAKE_TIMEOUT_MS, MAX_QUEUED_FRAME_COUNT } from './limits';
import { NearbyError } from './nearby-error';

/** Frames over a `ByteStream`. */
export interface Connection {
	/** Frames that arrived before a remote close stay readable. */
	readonly readFrame: () => Promise<Uint8Array>;
	readonly writeFrame: (frame: Uint8Array) => Promise<void>;
	readonly hasQueuedFrame: () => boolean;
	/** Closes the connection with 'timeout' after `timeoutMs`, replacing the previous timeout. */
	readonly restartTimeout: (timeoutMs: number) => void;
	/** Discards unread frames. Later reads and writes reject with the first `error`. */
	readonly close: (error: unknown) => void;
}

function createConnection(stream: ByteStream): Connection {
	const frames = createAsyncQueue<Uint8Array>();
	let timer: ReturnType<typeof setTimeout> | undefined;
	let closeError: unknown;

	function endConnection(error: unknown): void {
		closeError ??= error;
		clearTimeout(timer);
		frames.close(closeError);
		stream.close();
	}

	function abortConnection(error: unknown): void {
		frames.discardItems();
		endConnection(error);
	}

	const decodeChunk = createFrameDecoder((frame) => {
		if (frames.getLength() >= MAX_QUEUED_FRAME_COUNT) {
			throw new NearbyError(
				'invalid-frame',
				`More than ${MAX_QUEUED_FRAME_COUNT} frames are unread`,
			);
		}
		frames.pushItem(frame);
	});

	stream.setListener({
		onData(chunk) {
			try {
				decodeChunk(chunk);
			} catch (error) {
				abortConnection(error);
			}
		},
		onClose: () => endConnection(new NearbyError('disconnected')),
	});

	return {
		readFrame: frames.takeItem,
		writeFrame: (frame) =>
			stream.writeChunk(encodeFrame(frame)).catch(() => {
				endConnection(new NearbyError('disconnected'));
				throw closeError;
			}),
		hasQueuedFrame: () => frames.getLength() > 0,
		restartTimeout(timeoutMs) {
			clearTimeout(timer);
			if (closeError !== undefined) return;
			timer = setTimeout(() => abortConnection(new NearbyError('timeout')), timeoutMs);
		},
		close: abortConnection,
	};
}

/** Runs `handshake` over `stream` under the handshake timeout, and closes `stream` if it fails. */
export async function runHandshake<Result>(
	stream: ByteStream,
	handshake: (connection: Connection) => Promise<Result>,
): Promise<Result> {
	const connection = createConnection(stream);
	connection.restartTimeout(HANDSHAKE_TIMEOUT_MS);
	try {
		return await handshake(connection);
	} catch (error) {
		connection.close(error);
		throw error;
	}
}
