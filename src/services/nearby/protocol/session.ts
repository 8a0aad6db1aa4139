import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import { createUnexpectedMessageError, type Message } from './handshake-messages';
import { IDLE_TIMEOUT_MS, PING_INTERVAL_MS } from './limits';
import { NearbyError } from './nearby-error';
import { createPayloadReceiver } from './payload-receiver';
import { createPayloadSender } from './payload-sender';
import { MessageType, type SecureChannel } from './secure-channel';

/** An authenticated, encrypted, ordered channel to one paired peer. */
export interface Session {
	/** The peer's identity key. */
	readonly peerKey: string;
	/**
	 * Sends payloads of up to `MAX_PAYLOAD_LENGTH` bytes, in call order. Resolves once the system
	 * has the bytes, which is no proof of delivery; rejects with a `NearbyError` if the session ends
	 * first. It waits while the peer is not reading, so a receive loop must not await it.
	 */
	readonly sendPayload: (payload: Uint8Array) => Promise<void>;
	/**
	 * Waits for the next complete payload. Once the session has ended and no payload is left,
	 * rejects with the `NearbyError` that ended it.
	 */
	readonly receivePayload: () => Promise<Uint8Array>;
	/** Resolves when the session ends, for any reason. */
	readonly closed: Promise<void>;
	/** Idempotent. Discards unread payloads. */
	readonly close: () => void;
}

export function createSession(channel: SecureChannel, peerKey: string): Session {
	const sender = createPayloadSender(channel);
	const receiver = createPayloadReceiver(channel);
	const pingTimer = setInterval(
		() => void channel.sendControlMessage(MessageType.ping),
		PING_INTERVAL_MS,
	);

	async function handleMessage(message: Message): Promise<void> {
		switch (message.type) {
			case MessageType.chunk:
			case MessageType.finalChunk: {
				receiver.addChunk(message);
				return;
			}
			case MessageType.credit: {
				sender.addCredit();
				return;
			}
			case MessageType.ping:
				// Awaited, so that a peer that never reads cannot fill the socket's write queue.
				return channel.sendControlMessage(MessageType.pong);
			case MessageType.pong:
				return;
			default:
				throw createUnexpectedMessageError(message);
		}
	}

	async function readMessages(): Promise<never> {
		for (;;) {
			channel.restartTimeout(IDLE_TIMEOUT_MS);
			const message = await channel.readMessage();
			await handleMessage(message);
			// With no frame queued, the next read yields by itself.
			if (message.type === MessageType.chunk && channel.hasQueuedFrame())
				await yieldToEventLoop();
		}
	}

	function endSession(error: unknown): void {
		clearInterval(pingTimer);
		channel.close(error);
		sender.close(error);
		receiver.close(error);
	}

	return {
		peerKey,
		sendPayload: sender.sendPayload,
		receivePayload: receiver.receivePayload,
		closed: readMessages().catch(endSession),
		close() {
			endSession(new NearbyError('cancelled'));
			receiver.discardPayloads();
		},
	};
}
