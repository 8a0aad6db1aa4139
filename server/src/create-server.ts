import type { FastifyInstance } from 'fastify';
import { Server, type ServerOptions } from 'socket.io';

import { MAX_RECORD_BYTE_LENGTH } from '@tare/protocol/community/limits';
import { MINUTE_MS, SECOND_MS } from '@tare/protocol/time';

import { summarizeError } from './error-reporting';
import { createHttpApp, type HttpOptions } from './http/create-http-app';
import { registerMemberRoutes } from './http/member-routes';
import { registerOpenRoutes } from './http/open-routes';
import { deleteExpiredData } from './services/cleanup-service';
import type { Community, ServiceContext } from './services/context';
import { broadcastChange, type SocketServer } from './socket/broadcast';
import { createHandshakeFilter } from './socket/handshake-limit';
import { registerSocketEvents } from './socket/socket-events';
import type { Store } from './store/store';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const SOCKET_AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;

interface CommunityServerOptions extends HttpOptions {
	readonly store: Store;
	readonly community: Community;
	/** Relays events between the instances that share `store`. */
	readonly socketAdapter?: ServerOptions['adapter'];
	readonly getCurrentTime?: () => number;
}

export interface CommunityServer {
	/** `app.listen` starts the server. `app.close` stops it and leaves the store open. */
	readonly app: FastifyInstance;
	readonly io: SocketServer;
	readonly context: ServiceContext;
}

function scheduleCleanup(app: FastifyInstance, context: ServiceContext): void {
	function runCleanup(): void {
		deleteExpiredData(context).catch((error: unknown) => {
			app.log.error({ error: summarizeError(error) }, 'Deleting expired data failed');
		});
	}

	app.server.once('listening', () => {
		const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
		app.server.once('close', () => clearInterval(timer));
	});
}

export function createServer(options: CommunityServerOptions): CommunityServer {
	const { store, community, socketAdapter, getCurrentTime = Date.now } = options;
	const app = createHttpApp(options);
	const io: SocketServer = new Server(app.server, {
		adapter: socketAdapter,
		// Without long polling, a load balancer needs no sticky sessions.
		transports: ['websocket'],
		serveClient: false,
		allowRequest: createHandshakeFilter(app),
		connectTimeout: SOCKET_AUTHENTICATION_TIMEOUT_MS,
		// Above the record limit, so that an oversized record gets a refusal, not a disconnection.
		maxHttpBufferSize: 2 * MAX_RECORD_BYTE_LENGTH,
	});
	const context: ServiceContext = {
		store,
		community,
		getCurrentTime,
		broadcastChange: (change, checkpoint) => broadcastChange(io, change, checkpoint),
	};

	app.register(registerOpenRoutes, context);
	app.register(registerMemberRoutes, context);
	registerSocketEvents(io, context, app.log);
	scheduleCleanup(app, context);

	// Open sockets would keep the HTTP server from closing; requests in flight still broadcast.
	app.addHook('preClose', (done) => {
		io.engine.close();
		done();
	});
	app.addHook('onClose', () => io.close());
	return { app, io, context };
}
