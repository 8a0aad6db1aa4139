import { io, type Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '@tare/protocol/community/events';

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Rejects with the `connect_error`, whose `data` is the refusal. */
export function connectSocket(url: string, token?: string): Promise<ClientSocket> {
	const socket: ClientSocket = io(url, {
		transports: ['websocket'],
		auth: { token },
		forceNew: true,
		reconnection: false,
	});
	return new Promise((resolve, reject) => {
		socket.once('connect', () => resolve(socket));
		socket.once('disconnect', (reason) => reject(new Error(reason)));
		socket.once('connect_error', (error) => {
			reject(error);
			socket.close();
		});
	});
}
