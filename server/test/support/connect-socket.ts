import { io, type Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '@tare/protocol/community/events';

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

type RequestHeaders = Record<string, string>;

export function createSocket(
	url: string,
	token?: string,
	headers?: RequestHeaders,
	apiVersion?: number,
): ClientSocket {
	return io(url, {
		transports: ['websocket'],
		auth: { token, apiVersion },
		extraHeaders: headers,
		forceNew: true,
		reconnection: false,
	});
}

/** Rejects with the `connect_error`, whose `data` is the refusal. */
export function connectSocket(
	url: string,
	token?: string,
	headers?: RequestHeaders,
	apiVersion?: number,
): Promise<ClientSocket> {
	const socket = createSocket(url, token, headers, apiVersion);
	return new Promise((resolve, reject) => {
		socket.once('connect', () => resolve(socket));
		socket.once('disconnect', (reason) => reject(new Error(reason)));
		socket.once('connect_error', (error) => {
			reject(error);
			socket.close();
		});
	});
}
