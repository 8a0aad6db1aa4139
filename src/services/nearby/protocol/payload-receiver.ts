import { concatBytes } from '@noble/hashes/utils.js';

import { createAsyncQueue } from './async-queue';
import { createUnexpectedMessageError, type Message } from './handshake-messages';
import {
	CHUNK_LENGTH,
	CHUNKS_PER_CREDIT,
	INITIAL_CREDIT_COUNT,
	MAX_PAYLOAD_LENGTH,
	MAX_UNREAD_CHUNK_COUNT,
} from './limits';
import { NearbyError } from './nearby-error';
import { MessageType, type SecureChannel } from './secure-channel';

interface PayloadReceiver {
	/** Throws if the chunk breaks a length or flow-control limit. */
	readonly addChunk: (message: Message) => void;
	readonly receivePayload: () => Promise<Uint8Array>;
	readonly isReceivingPayload: () => boolean;
	readonly discardPayloads: () => void;
	readonly close: (error: unknown) => void;
}

/** Reassembles payloads, and returns credits to the sender while its caller keeps reading. */
export function createPayloadReceiver(channel: SecureChannel): PayloadReceiver {
	const completePayloads = createAsyncQueue<Uint8Array[]>();
	const currentChunks: Uint8Array[] = [];
	let uncreditedChunkCount = 0;
	let unreadChunkCount = 0;

	function returnCredits(): void {
		if (unreadChunkCount >= MAX_UNREAD_CHUNK_COUNT) return;
		while (uncreditedChunkCount >= CHUNKS_PER_CREDIT) {
			uncreditedChunkCount -= CHUNKS_PER_CREDIT;
			void channel.sendControlMessage(MessageType.credit);
		}
	}

	function validateChunk(message: Message): void {
		const { length } = message.body;
		const minLength = message.type === MessageType.chunk ? CHUNK_LENGTH : 0;
		if (length < minLength || length > CHUNK_LENGTH)
			throw createUnexpectedMessageError(message);
		if (currentChunks.length * CHUNK_LENGTH + length > MAX_PAYLOAD_LENGTH) {
			throw new NearbyError('invalid-frame', `payload exceeds ${MAX_PAYLOAD_LENGTH} bytes`);
		}
		if (uncreditedChunkCount >= INITIAL_CREDIT_COUNT * CHUNKS_PER_CREDIT) {
			throw new NearbyError('invalid-frame', 'Received a chunk that no credit permits');
		}
	}

	function completePayload(chunks: Uint8Array[]): void {
		unreadChunkCount += chunks.length;
		completePayloads.pushItem(chunks);
	}

	return {
		addChunk(message) {
			validateChunk(message);
			uncreditedChunkCount++;
			if (message.type === MessageType.interleavedPayload) completePayload([message.body]);
			else currentChunks.push(message.body);
			if (message.type === MessageType.finalChunk) completePayload(currentChunks.splice(0));
			returnCredits();
		},
		async receivePayload() {
			const chunks = await completePayloads.takeItem();
			unreadChunkCount -= chunks.length;
			returnCredits();
			return concatBytes(...chunks);
		},
		isReceivingPayload: () => currentChunks.length > 0,
		discardPayloads: completePayloads.discardItems,
		close: completePayloads.close,
	};
}
