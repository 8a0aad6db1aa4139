import { io, type Socket } from 'socket.io-client';

import { acknowledgementSchema, type ClientToServerEvents } from '@tare/protocol/community/events';
import { refusalSchema } from '@tare/protocol/community/refusal';

import { REQUEST_TIMEOUT_MS } from './http-client';
import { ServiceRefusalError, SocketClosedError } from './service-error';

/** Resolves to a connected socket, which never reconnects. Aborting `signal` closes it. */
export function openSocket(origin: string, token: string, signal: AbortSignal): Promise<Socket> {
	if (signal.aborted) return Promise.reject(new SocketClosedError('aborted'));

	const socket = io(origin, {
		transports: ['websocket'],
		auth: { token },
		forceNew: true,
		autoConnect: false,
		reconnection: false,
		ackTimeout: REQUEST_TIMEOUT_MS,
	});
	return new Promise((resolve, reject) => {
		function closeSocket(error: Error): void {
			clearTimeout(timeout);
			socket.disconnect();
			reject(error);
		}

		// The library's own timeout covers the transport, but not the authentication that follows.
		const timeout = setTimeout(
			() =>
				closeSocket(
					new Error(`the socket did not connect within ${REQUEST_TIMEOUT_MS} ms`),
				),
			REQUEST_TIMEOUT_MS,
		);
		signal.addEventListener('abort', () => closeSocket(new SocketClosedError('aborted')));
		socket.once('connect_error', (error) => {
			const { data: refusal } = refusalSchema.safeParse('data' in error && error.data);
			closeSocket(refusal ? new ServiceRefusalError(refusal) : error);
		});
		socket.once('connect', () => {
			clearTimeout(timeout);
			resolve(socket);
		});
		socket.connect();
	});
}

/** Resolves once the service has committed the write. */
export async function emitWrite<Name extends keyof ClientToServerEvents>(
	socket: Socket,
	eventName: Name,
	input: Parameters<ClientToServerEvents[Name]>[0],
): Promise<void> {
	// The library would buffer the event.
	if (!socket.connected) throw new SocketClosedError('not connected');

	const acknowledgement = acknowledgementSchema.parse(
		await socket.emitWithAck<string>(eventName, input),
	);
	if (!acknowledgement.isAccepted) throw new ServiceRefusalError(acknowledgement.refusal);
}
