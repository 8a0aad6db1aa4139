import type { FastifyInstance, FastifyRequest, HTTPMethods } from 'fastify';

import { createSignedRecordSchema } from '@tare/protocol/community/records';
import {
	changesQuerySchema,
	mediaQuerySchema,
	pageQuerySchema,
	postsQuerySchema,
	profileSchema,
	recordParamsSchema,
	statisticsQuerySchema,
} from '@tare/protocol/community/routes';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';

import { RefusalError } from '../errors';
import { getChangePage } from '../services/catch-up-service';
import type { ServiceContext } from '../services/context';
import { getPostPage, getReplyPage, getTopicStatistics } from '../services/history-service';
import { uploadMedia } from '../services/media-service';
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
		getChangePage(store, memberKey, changesQuerySchema.parse(query).cursor),
	);
	app.get('/posts', ({ query }) => getPostPage(store, postsQuerySchema.parse(query)));
	app.get('/posts/:id/replies', ({ params, query }) =>
		getReplyPage(store, parseRecordId(params), pageQuerySchema.parse(query)),
	);
	app.get('/topics/:id/statistics', ({ params, query }) =>
		getTopicStatistics(store, parseRecordId(params), statisticsQuerySchema.parse(query)),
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

function addUploadRoute(app: FastifyInstance, context: ServiceContext): void {
	app.post('/media', { bodyLimit: MAX_PHOTO_BYTE_LENGTH }, ({ memberKey, query, body }) => {
		const { entryId } = mediaQuerySchema.parse(query);
		if (!Buffer.isBuffer(body)) throw new RefusalError('unsupported-media');
		return uploadMedia(context, memberKey, { entryId, content: body });
	});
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

	addReadRoutes(app, context);
	addWriteRoutes(app, context);
	addUploadRoute(app, context);
	done();
}
