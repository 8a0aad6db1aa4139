import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { API_VERSION } from '@tare/protocol/community/api-version';
import type { Change } from '@tare/protocol/community/change';
import type {
	ClientToServerEvents,
	ServerEventName,
	ServerToClientEvents,
} from '@tare/protocol/community/events';

import { adaptChange } from '../services/adapt-change';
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

/** Names the room of a member's sockets that receive their inbox in the shapes of `apiVersion`. */
export function getInboxRoom(memberKey: string, apiVersion: number): string {
	return `${memberKey}/${Math.min(apiVersion, API_VERSION)}`;
}

/** Sends `change` to the members who may see it. Each member's room is named by their key. */
export function broadcastChange(io: SocketServer, change: Change, checkpoint: string): void {
	function emitToInbox(memberKey: string, eventName: ServerEventName): void {
		for (let apiVersion = 1; apiVersion <= API_VERSION; apiVersion += 1) {
			const adaptedChange = adaptChange(change, apiVersion);
			if (!adaptedChange) continue;
			io.to(getInboxRoom(memberKey, apiVersion)).emit(eventName, adaptedChange, checkpoint);
		}
	}

	const { type, data } = change;
	if (type === 'record') io.emit(`${data.kind}:new`, change, checkpoint);
	if (type === 'removal') io.emit('record:remove', change, checkpoint);
	if (type === 'receipt') emitToInbox(data.senderKey, 'message:delivered');
	if (type === 'envelope-failure') emitToInbox(data.senderKey, 'message:failed');
	if (type === 'envelope') {
		emitToInbox(data.recipientKey, data.kind === 'message' ? 'message:send' : 'request:answer');
	}
	if (type === 'member') {
		io.emit('member:update', change, checkpoint);
		if (data.status !== 'active') io.in(data.publicKey).disconnectSockets(true);
	}
}
