import cors from '@fastify/cors';
import fastify, { type FastifyInstance, LogController } from 'fastify';

import { MAX_RECORD_BYTE_LENGTH } from '@tare/protocol/community/limits';
import { CHECKPOINT_HEADER } from '@tare/protocol/community/routes';
import { MINUTE_MS } from '@tare/protocol/time';

import { RefusalError } from '../errors';
import { sendRefusal } from './send-refusal';

export interface HttpOptions {
	/** The addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
	readonly trustedProxies?: string[];
	/** Receives one JSON line per log entry. Nothing is logged without it. */
	readonly logStream?: { write(line: string): void };
}

/** Returns a Fastify instance with the behaviour that all routes share, and no route. */
export function createHttpApp({
	trustedProxies = ['loopback'],
	logStream,
}: HttpOptions): FastifyInstance {
	const app = fastify({
		bodyLimit: MAX_RECORD_BYTE_LENGTH,
		requestTimeout: MINUTE_MS,
		trustProxy: trustedProxies,
		frameworkErrors: sendRefusal,
		logger: logStream && { stream: logStream },
		// Fastify's own request log holds client addresses and URLs, which contain media ids.
		logController: new LogController({ disableRequestLogging: true }),
	});

	// Any origin is safe: access takes a bearer token, which a browser never attaches by itself.
	app.register(cors, {
		origin: '*',
		methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
		exposedHeaders: ['retry-after', CHECKPOINT_HEADER],
	});

	// A body that is not JSON reaches its route as bytes, where only an upload accepts it.
	app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
		done(null, body),
	);

	app.addHook('onSend', (_request, reply, _payload, done) => {
		reply.headers({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
		// During shutdown, a kept-alive connection would delay the exit until its timeout.
		if (!app.server.listening) reply.header('connection', 'close');
		done();
	});
	app.addHook(
		'onResponse',
		({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
			const durationMs = Math.round(elapsedTime);
			log.info(
				{ method, route: routeOptions.url, statusCode, durationMs },
				'Request completed',
			);
			done();
		},
	);

	app.setErrorHandler(sendRefusal);
	app.setNotFoundHandler(() => {
		throw new RefusalError('route-not-found');
	});
	return app;
}
