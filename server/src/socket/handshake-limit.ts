import type { IncomingMessage } from 'node:http';

import type { FastifyInstance } from 'fastify';
import type { ServerOptions } from 'socket.io';

/** Socket.IO takes every request for this path before Fastify sees it. */
export const HANDSHAKE_PATH = '/socket.io/';

async function isHandshakeAllowed(
	app: FastifyInstance,
	{ headers, socket }: IncomingMessage,
): Promise<boolean> {
	const { remoteAddress } = socket;
	const { statusCode } = await app.inject({ url: HANDSHAKE_PATH, headers, remoteAddress });
	// A socket that opened after the start of a shutdown would keep the server from closing.
	return statusCode === 204 && app.server.listening;
}

/**
 * Passes each WebSocket handshake through the open route at `HANDSHAKE_PATH`, so that its rate
 * limit and the trusted proxies apply before the connection is upgraded.
 */
export function createHandshakeFilter(app: FastifyInstance): ServerOptions['allowRequest'] {
	return (request, callback) => {
		isHandshakeAllowed(app, request).then(
			(isAllowed) => callback(null, isAllowed),
			() => callback(null, false),
		);
	};
}
