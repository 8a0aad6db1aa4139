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

interface PayloadSender {
	readonly sendPayload: (payload: Uint8Array) => Promise<void>;
	readonly addCredit: () => void;
	/** Rejects a send that is waiting for credit. */
	readonly close: (error: unknown) => void;
}

/** Splits payloads into chunks and writes as many as the receiver's credits permit. */
export function createPayloadSender(channel: SecureChannel): PayloadSender {
	const mutex = new Mutex();
	const credits = createAsyncQueue<number>();
	let permittedChunkCount = INITIAL_CREDIT_COUNT * CHUNKS_PER_CREDIT;

	function waitForCredit(): Promise<number> {
		const timer = setTimeout(
			() => channel.close(new NearbyError('timeout')),
			CREDIT_TIMEOUT_MS,
		);
		return credits.takeItem().finally(() => clearTimeout(timer));
	}

	async function writeChunk(type: number, chunk: Uint8Array): Promise<void> {
		if (permittedChunkCount === 0) permittedChunkCount = await waitForCredit();
		permittedChunkCount--;
		await channel.writeMessage(type, chunk);
	}

	async function writePayload(payload: Uint8Array): Promise<void> {
		let remainder = payload;
		while (remainder.length > CHUNK_LENGTH) {
			await writeChunk(MessageType.chunk, remainder.subarray(0, CHUNK_LENGTH));
			remainder = remainder.subarray(CHUNK_LENGTH);
			await yieldToEventLoop();
		}
		await writeChunk(MessageType.finalChunk, remainder);
	}

	return {
		async sendPayload(payload) {
			if (payload.length > MAX_PAYLOAD_LENGTH) {
				throw new RangeError(
					`payload must be at most ${MAX_PAYLOAD_LENGTH} bytes, received ${payload.length}`,
				);
			}
			await mutex.runExclusive(() => writePayload(payload));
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
