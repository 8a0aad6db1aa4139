import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { Change } from '@tare/protocol/community/change';
import type { ClientToServerEvents, ServerToClientEvents } from '@tare/protocol/community/events';

import type { SessionRow } from '../store/rows';

/** A client's arguments are unknown until they are validated. */
type IncomingEvents = Record<
	keyof ClientToServerEvents,
	(input: unknown, acknowledge: unknown) => void
>;

export type SocketServer = Server<
	IncomingEvents,
	ServerToClientEvents,
	DefaultEventsMap,
	SessionRow
>;
export type MemberSocket = Socket<
	IncomingEvents,
	ServerToClientEvents,
	DefaultEventsMap,
	SessionRow
>;

/** Sends `change` to the members who may see it. Each member's room is named by their key. */
export function broadcastChange(io: SocketServer, change: Change): void {
	const { type, data } = change;
	switch (type) {
		case 'record':
			io.emit(`${data.kind}:new`, change);
			break;
		case 'removal':
			io.emit('record:remove', change);
			break;
		case 'member':
			io.emit('member:update', change);
			if (data.status !== 'active') io.in(data.publicKey).disconnectSockets(true);
			break;
		case 'envelope': {
			const eventName = data.kind === 'message' ? 'message:send' : 'request:answer';
			io.to(data.recipientKey).emit(eventName, change);
			break;
		}
		case 'receipt':
			io.to(data.senderKey).emit('message:delivered', change);
			break;
	}
}
