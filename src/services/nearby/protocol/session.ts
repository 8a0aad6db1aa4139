import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import { createUnexpectedMessageError, type Message } from './handshake-messages';
import { IDLE_TIMEOUT_MS, PING_INTERVAL_MS } from './limits';
import { NearbyError } from './nearby-error';
import { createPayloadReceiver } from './payload-receiver';
import { createPayloadSender, type SendOptions } from './payload-sender';
import { MessageType, type SecureChannel } from './secure-channel';

/** An authenticated, encrypted, ordered channel to one paired peer. */
export interface Session {
	/** The peer's identity key. */
	readonly peerKey: string;
	/** The body of the peer's Ready message. */
	readonly peerGreeting: Uint8Array;
	/**
	 * Sends payloads of up to `MAX_PAYLOAD_LENGTH` bytes, in call order. Resolves once the system
	 * has the bytes, which is no proof of delivery; rejects with a `NearbyError` if the session ends
	 * first. It waits while the peer is not reading, so a receive loop must not await it.
	 */
	readonly sendPayload: (payload: Uint8Array, options?: SendOptions) => Promise<void>;
	/**
	 * Waits for the next complete payload. Once the session has ended and no payload is left,
	 * rejects with the `NearbyError` that ended it.
	 */
	readonly receivePayload: () => Promise<Uint8Array>;
	/** Returns true between the first and the final chunk of an incoming payload. */
	readonly isReceivingPayload: () => boolean;
	/** Resolves when the session ends, for any reason. */
	readonly closed: Promise<void>;
	/** Idempotent. Discards unread payloads. */
	readonly close: () => void;
}

export function createSession(
	channel: SecureChannel,
	peer: Pick<Session, 'peerKey' | 'peerGreeting'>,
): Session {
	const sender = createPayloadSender(channel, pingPeer);
	const receiver = createPayloadReceiver(channel);
	const pongListeners: (() => void)[] = [];
	const pingTimer = setInterval(() => void pingPeer(), PING_INTERVAL_MS);

	/** Resolves at the matching pong, or once the session has ended. */
	function pingPeer(): Promise<void> {
		return new Promise((resolve) => {
			pongListeners.push(resolve);
			channel.writeMessage(MessageType.ping).catch(() => resolve());
		});
	}

	async function handleMessage(message: Message): Promise<void> {
		switch (message.type) {
			case MessageType.chunk:
			case MessageType.finalChunk:
			case MessageType.interleavedPayload: {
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
			case MessageType.pong: {
				pongListeners.shift()?.();
				return;
			}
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
		for (const listener of pongListeners.splice(0)) listener();
	}

	return {
		...peer,
		sendPayload: sender.sendPayload,
		receivePayload: receiver.receivePayload,
		isReceivingPayload: receiver.isReceivingPayload,
		closed: readMessages().catch(endSession),
		close() {
			endSession(new NearbyError('cancelled'));
			receiver.discardPayloads();
		},
	};
}
