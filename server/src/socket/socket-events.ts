import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';

import { createEnvelopeSchema, envelopeReferenceSchema } from '@tare/protocol/community/envelope';
import type { Acknowledgement, ClientToServerEvents } from '@tare/protocol/community/events';
import { createSignedRecordSchema } from '@tare/protocol/community/records';

import { convertToRefusal } from '../error-reporting';
import type { MemberSocket, SocketServer } from './broadcast';
import { enforceWriteLimit, requireMember } from '../services/access-service';
import type { ServiceContext } from '../services/context';
import { confirmDelivery, sendEnvelope } from '../services/envelope-service';
import { publishRecord } from '../services/record-service';
import { authenticateToken } from '../services/session-service';

type WriteHandler<Input> = (
	context: ServiceContext,
	memberKey: string,
	input: Input,
) => Promise<void>;

interface WriteEvent {
	readonly name: keyof ClientToServerEvents;
	readonly handleWrite: WriteHandler<unknown>;
}

function defineEvent<Input>(
	name: WriteEvent['name'],
	schema: z.ZodType<Input>,
	handler: WriteHandler<Input>,
): WriteEvent {
	return {
		name,
		async handleWrite(context, memberKey, input) {
			await enforceWriteLimit(context, memberKey);
			await handler(context, memberKey, schema.parse(input));
		},
	};
}

const WRITE_EVENTS = [
	defineEvent('reply:new', createSignedRecordSchema('reply'), publishRecord),
	defineEvent('request:new', createSignedRecordSchema('request'), publishRecord),
	defineEvent('message:send', createEnvelopeSchema('message'), sendEnvelope),
	defineEvent('request:answer', createEnvelopeSchema('answer'), sendEnvelope),
	defineEvent('message:delivered', envelopeReferenceSchema, confirmDelivery),
];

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
			handleWrite(context, socket.data.memberKey, input).then(
				() => acknowledge({ isAccepted: true }),
				(error: unknown) => {
					acknowledge({ isAccepted: false, refusal: convertToRefusal(error, logger) });
				},
			);
		});
	}
}

/** Keeps the socket open only while its session and its membership last. */
function bindToSession(socket: MemberSocket, { store, getCurrentTime }: ServiceContext): void {
	const { memberKey, expiresAt } = socket.data;
	void socket.join(memberKey);
	// A removal between authentication and joining the room would have missed this socket.
	requireMember(store, memberKey).catch(() => socket.disconnect(true));

	const expiryTimer = setTimeout(() => socket.disconnect(true), expiresAt - getCurrentTime());
	socket.on('disconnect', () => clearTimeout(expiryTimer));
}

export function registerSocketEvents(
	io: SocketServer,
	context: ServiceContext,
	logger: FastifyBaseLogger,
): void {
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
