import type { FastifyBaseLogger } from 'fastify';

import { apiVersionSchema } from '@tare/protocol/community/api-version';
import type { Acknowledgement } from '@tare/protocol/community/events';

import { convertToRefusal } from '../error-reporting';
import { getInboxRoom, type MemberSocket, type SocketServer } from './broadcast';
import { WRITE_EVENTS } from './write-events';
import { requireMember } from '../services/access-service';
import { encodeLatestCheckpoint } from '../services/checkpoint';
import type { ServiceContext } from '../services/context';
import { authenticateToken } from '../services/session-service';

function isCallback(value: unknown): value is (result: Acknowledgement) => void {
	return typeof value === 'function';
}

function listenForWrites(
	socket: MemberSocket,
	context: ServiceContext,
	logger: FastifyBaseLogger,
): void {
	for (const { name, handleWrite } of WRITE_EVENTS) {
		socket.on(name, (input, acknowledge) => {
			if (!isCallback(acknowledge)) return;
			handleWrite(context, socket.data.memberKey, input)
				.then(() => encodeLatestCheckpoint(context.store))
				.then(
					(checkpoint) => acknowledge({ isAccepted: true, checkpoint }),
					(error: unknown) => {
						acknowledge({
							isAccepted: false,
							refusal: convertToRefusal(error, logger),
						});
					},
				);
		});
	}
}

/** Keeps the socket open only while its session and its membership last. */
function bindToSession(socket: MemberSocket, { store, getCurrentTime }: ServiceContext): void {
	const { memberKey, expiresAt } = socket.data;
	const apiVersion = apiVersionSchema.parse(socket.handshake.auth.apiVersion);
	void socket.join([memberKey, getInboxRoom(memberKey, apiVersion)]);
	// A removal between authentication and joining the room would have missed this socket.
	requireMember(store, memberKey).catch(() => socket.disconnect(true));

	const expiryTimer = setTimeout(() => socket.disconnect(true), expiresAt - getCurrentTime());
	socket.on('disconnect', () => clearTimeout(expiryTimer));
}

/** The rate limit counts handshakes, so each may cause only one token lookup. */
function closeOnRepeatedAuthentication(io: SocketServer): void {
	const seenConnections = new WeakSet<MemberSocket['conn']>();
	io.use(({ conn: connection }, next) => {
		if (seenConnections.has(connection)) {
			connection.close();
			next(new Error('the connection has already sent a token'));
			return;
		}
		seenConnections.add(connection);
		next();
	});
}

export function registerSocketEvents(
	io: SocketServer,
	context: ServiceContext,
	logger: FastifyBaseLogger,
): void {
	closeOnRepeatedAuthentication(io);
	io.use((socket, next) => {
		authenticateToken(context, socket.handshake.auth.token).then(
			(session) => {
				socket.data = session;
				next();
			},
			(error: unknown) => {
				const refusal = convertToRefusal(error, logger);
				next(Object.assign(new Error(refusal.code), { data: refusal }));
			},
		);
	});

	io.on('connection', (socket) => {
		bindToSession(socket, context);
		listenForWrites(socket, context, logger);
	});
}
