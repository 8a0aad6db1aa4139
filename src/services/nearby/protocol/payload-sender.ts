import { Mutex } from 'async-mutex';

import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import { createAsyncQueue } from './async-queue';
import {
	CHUNK_LENGTH,
	CHUNKS_PER_CREDIT,
	CREDIT_TIMEOUT_MS,
	INITIAL_CREDIT_COUNT,
	MAX_PAYLOAD_LENGTH,
} from './limits';
import { NearbyError } from './nearby-error';
import { MessageType, type SecureChannel } from './secure-channel';

/** Keeps the chunks that credits permit, with their pings, below `MAX_QUEUED_FRAME_COUNT`. */
const CHUNKS_PER_UNAWAITED_PING = 4;

export interface SendOptions {
	/** Lets a payload of at most one chunk go between the chunks of an earlier one. */
	readonly allowsInterleaving?: boolean;
	/** Reports the fraction of a payload of several chunks that has reached the peer. */
	readonly onProgress?: (fraction: number) => void;
	/** Called just before the payload's last frame is written. */
	readonly onFinalChunk?: () => void;
}

interface PayloadSender {
	readonly sendPayload: (payload: Uint8Array, options?: SendOptions) => Promise<void>;
	readonly addCredit: () => void;
	/** Rejects a send that is waiting for credit. */
	readonly close: (error: unknown) => void;
}

/**
 * Splits payloads into chunks and writes as many as the receiver's credits permit. `pingPeer`
 * resolves once the peer has read every earlier frame.
 */
export function createPayloadSender(
	channel: SecureChannel,
	pingPeer: () => Promise<void>,
): PayloadSender {
	const payloadMutex = new Mutex();
	const chunkMutex = new Mutex();
	const credits = createAsyncQueue<number>();
	let permittedChunkCount = INITIAL_CREDIT_COUNT * CHUNKS_PER_CREDIT;

	function waitForCredit(): Promise<number> {
		const timer = setTimeout(
			() => channel.close(new NearbyError('timeout')),
			CREDIT_TIMEOUT_MS,
		);
		return credits.takeItem().finally(() => clearTimeout(timer));
	}

	function writeChunk(type: number, chunk: Uint8Array, onWrite?: () => void): Promise<void> {
		return chunkMutex.runExclusive(async () => {
			if (permittedChunkCount === 0) permittedChunkCount = await waitForCredit();
			permittedChunkCount--;
			onWrite?.();
			await channel.writeMessage(type, chunk);
		});
	}

	/**
	 * With interleaving, at most two chunks are in transit, so that no frame waits behind a full
	 * buffer. Without it a pong can wait behind the peer's own payload, so none is awaited.
	 */
	async function writePayload(payload: Uint8Array, options: SendOptions): Promise<void> {
		const { allowsInterleaving, onProgress } = options;
		let remainder = payload;
		let previousArrival: Promise<void> | undefined;

		async function reportArrival(): Promise<void> {
			const fraction = 1 - remainder.length / payload.length;
			await pingPeer();
			onProgress?.(fraction);
		}

		for (let chunkCount = 1; remainder.length > CHUNK_LENGTH; chunkCount++) {
			await writeChunk(MessageType.chunk, remainder.subarray(0, CHUNK_LENGTH));
			remainder = remainder.subarray(CHUNK_LENGTH);
			if (allowsInterleaving) {
				const arrival = reportArrival();
				await previousArrival;
				previousArrival = arrival;
			} else if (chunkCount % CHUNKS_PER_UNAWAITED_PING === 1) {
				void reportArrival();
			}
			await yieldToEventLoop();
		}
		await writeChunk(MessageType.finalChunk, remainder, options.onFinalChunk);
	}

	return {
		async sendPayload(payload, options = {}) {
			if (payload.length > MAX_PAYLOAD_LENGTH) {
				throw new RangeError(
					`payload must be at most ${MAX_PAYLOAD_LENGTH} bytes, received ${payload.length}`,
				);
			}
			if (options.allowsInterleaving && payload.length <= CHUNK_LENGTH) {
				await writeChunk(MessageType.interleavedPayload, payload, options.onFinalChunk);
			} else {
				await payloadMutex.runExclusive(() => writePayload(payload, options));
			}
		},
		addCredit() {
			if (credits.getLength() >= INITIAL_CREDIT_COUNT) {
				throw new NearbyError(
					'invalid-frame',
					`Received more than ${INITIAL_CREDIT_COUNT} unused credits`,
				);
			}
			credits.pushItem(CHUNKS_PER_CREDIT);
		},
		close: credits.close,
	};
}
