import type { FastifyInstance, FastifyRequest, HTTPMethods } from 'fastify';

import { createSignedRecordSchema } from '@tare/protocol/community/records';
import {
	changesQuerySchema,
	CHECKPOINT_HEADER,
	lookupRequestSchema,
	pageQuerySchema,
	postsQuerySchema,
	profileSchema,
	recordParamsSchema,
	statisticsQuerySchema,
} from '@tare/protocol/community/routes';

import { addTransferRoutes } from './transfer-routes';
import { getChangePage } from '../services/catch-up-service';
import { encodeLatestCheckpoint } from '../services/checkpoint';
import type { ServiceContext } from '../services/context';
import {
	getPostPage,
	getReplyPage,
	getTopicSamples,
	getTopicStatistics,
} from '../services/history-service';
import { lookUpItems } from '../services/lookup-service';
import { joinTopic, leaveCommunity, leaveTopic, renameMember } from '../services/member-service';
import { enforceWriteLimit } from '../services/quota-service';
import { publishRecord, withdrawRecord } from '../services/record-service';
import { authenticateToken } from '../services/session-service';

declare module 'fastify' {
	interface FastifyRequest {
		/** The authenticated member's public key. Member routes only. */
		memberKey: string;
	}
}

const signedTopicSchema = createSignedRecordSchema('topic');
const signedPostSchema = createSignedRecordSchema('post');

function parseRecordId(params: unknown): string {
	return recordParamsSchema.parse(params).id;
}

function addReadRoutes(app: FastifyInstance, { store }: ServiceContext): void {
	app.get('/changes', ({ memberKey, query }) =>
		getChangePage(store, memberKey, changesQuerySchema.parse(query)),
	);
	app.get('/posts', ({ query }) => getPostPage(store, postsQuerySchema.parse(query)));
	app.get('/posts/:id/replies', ({ params, query }) =>
		getReplyPage(store, parseRecordId(params), pageQuerySchema.parse(query)),
	);
	app.get('/topics/:id/statistics', ({ params, query }) =>
		getTopicStatistics(store, parseRecordId(params), statisticsQuerySchema.parse(query)),
	);
	app.get('/topics/:id/samples', ({ params, query }) =>
		getTopicSamples(store, parseRecordId(params), statisticsQuerySchema.parse(query)),
	);
	app.post('/lookups', ({ memberKey, body }) =>
		lookUpItems(store, memberKey, lookupRequestSchema.parse(body)),
	);
}

function addWriteRoutes(app: FastifyInstance, context: ServiceContext): void {
	function addRoute(
		method: HTTPMethods,
		url: string,
		handleWrite: (request: FastifyRequest) => Promise<void>,
	): void {
		app.route({
			method,
			url,
			async handler(request, reply) {
				await handleWrite(request);
				return reply.code(204).send();
			},
		});
	}

	addRoute('PATCH', '/members/me', ({ memberKey, body }) =>
		renameMember(context, memberKey, profileSchema.parse(body).displayName),
	);
	addRoute('DELETE', '/members/me', ({ memberKey }) => leaveCommunity(context, memberKey));
	addRoute('POST', '/topics', ({ memberKey, body }) =>
		publishRecord(context, memberKey, signedTopicSchema.parse(body)),
	);
	addRoute('PUT', '/topics/:id/membership', ({ memberKey, params }) =>
		joinTopic(context, memberKey, parseRecordId(params)),
	);
	addRoute('DELETE', '/topics/:id/membership', ({ memberKey, params }) =>
		leaveTopic(context, memberKey, parseRecordId(params)),
	);
	addRoute('POST', '/posts', ({ memberKey, body }) =>
		publishRecord(context, memberKey, signedPostSchema.parse(body)),
	);
	addRoute('DELETE', '/posts/:id', ({ memberKey, params }) =>
		withdrawRecord(context, memberKey, { kind: 'post', id: parseRecordId(params) }),
	);
	addRoute('DELETE', '/replies/:id', ({ memberKey, params }) =>
		withdrawRecord(context, memberKey, { kind: 'reply', id: parseRecordId(params) }),
	);
	addRoute('DELETE', '/requests/:id', ({ memberKey, params }) =>
		withdrawRecord(context, memberKey, { kind: 'request', id: parseRecordId(params) }),
	);
}

export function registerMemberRoutes(
	app: FastifyInstance,
	context: ServiceContext,
	done: () => void,
): void {
	app.decorateRequest('memberKey', '');
	// Runs before the body is read, so a refused caller cannot make the service buffer an upload.
	app.addHook('onRequest', async (request) => {
		const token = /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1];
		const { memberKey } = await authenticateToken(context, token);
		request.memberKey = memberKey;
		if (request.method !== 'GET') await enforceWriteLimit(context, memberKey);
	});
	app.addHook('onSend', async (_request, reply) => {
		if (reply.statusCode >= 400) return;
		reply.header(CHECKPOINT_HEADER, await encodeLatestCheckpoint(context.store));
	});

	addReadRoutes(app, context);
	addWriteRoutes(app, context);
	addTransferRoutes(app, context);
	done();
}
