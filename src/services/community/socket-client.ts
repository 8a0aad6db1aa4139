import { io, type Socket } from 'socket.io-client';

import { API_VERSION } from '@tare/protocol/community/api-version';
import { refusalSchema } from '@tare/protocol/community/refusal';

import { IDLE_TIMEOUT_MS } from './fetch-from-origin';
import { ServiceRefusalError, SocketClosedError } from './service-error';

/** Resolves to a connected socket, which never reconnects. Aborting `signal` closes it. */
export function openSocket(origin: string, token: string, signal: AbortSignal): Promise<Socket> {
	if (signal.aborted) return Promise.reject(new SocketClosedError('aborted'));

	const socket = io(origin, {
		transports: ['websocket'],
		auth: { token, apiVersion: API_VERSION },
		forceNew: true,
		autoConnect: false,
		reconnection: false,
	});
	return new Promise((resolve, reject) => {
		function closeSocket(error: Error): void {
			clearTimeout(timeout);
			socket.disconnect();
			reject(error);
		}

		// The library's own timeout covers the transport, but not the authentication that follows.
		const timeout = setTimeout(
			() => closeSocket(new Error(`the socket did not connect within ${IDLE_TIMEOUT_MS} ms`)),
			IDLE_TIMEOUT_MS,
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
