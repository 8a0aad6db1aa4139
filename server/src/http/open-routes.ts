import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { getOriginHost } from '@tare/protocol/community/origin';
import {
	type CommunityInfo,
	joinRequestSchema,
	mediaParamsSchema,
	sessionRequestSchema,
} from '@tare/protocol/community/routes';
import { MINUTE_MS, SECOND_MS } from '@tare/protocol/time';

import { RefusalError } from '../errors';
import type { ServiceContext } from '../services/context';
import { getMediaContent } from '../services/media-service';
import { joinCommunity } from '../services/member-service';
import { createChallenge, createSession, redeemChallenge } from '../services/session-service';
import { HANDSHAKE_PATH } from '../socket/handshake-limit';

// Per client address, and high enough for many members joining on one Wi-Fi network.
const MAX_REQUESTS_PER_MINUTE = 300;
const MAX_MEDIA_REQUESTS_PER_MINUTE = 1200;
const MAX_HANDSHAKES_PER_MINUTE = 1200;

const MEDIA_HEADERS = {
	'content-type': 'image/jpeg',
	'content-security-policy': "default-src 'none'; sandbox",
};

export async function registerOpenRoutes(
	app: FastifyInstance,
	context: ServiceContext,
): Promise<void> {
	await app.register(rateLimit, {
		max: MAX_REQUESTS_PER_MINUTE,
		timeWindow: MINUTE_MS,
		errorResponseBuilder: (_request, { ttl }) =>
			new RefusalError('rate-limited', { retryAfterSeconds: Math.ceil(ttl / SECOND_MS) }),
	});

	app.get('/health', async () => {
		await context.store.findLatestCheckpoint();
		return { status: 'ok' };
	});

	app.get('/info', (): CommunityInfo => {
		const { origin, name, description, mediaNotice } = context.community;
		return { name, host: getOriginHost(origin), description, mediaNotice };
	});

	app.post('/challenges', () => createChallenge(context));

	app.post('/sessions', async ({ body }) => {
		const sessionRequest = sessionRequestSchema.parse(body);
		await redeemChallenge(context, sessionRequest);
		return createSession(context, sessionRequest.publicKey, sessionRequest.checkpoint);
	});

	app.post('/members', async ({ body }) => {
		const joinRequest = joinRequestSchema.parse(body);
		await redeemChallenge(context, joinRequest);
		await joinCommunity(context, joinRequest);
		return createSession(context, joinRequest.publicKey);
	});

	const mediaConfig = { rateLimit: { max: MAX_MEDIA_REQUESTS_PER_MINUTE } };
	app.get('/media/:id', { config: mediaConfig }, async ({ params }, reply) => {
		const content = await getMediaContent(context, mediaParamsSchema.parse(params).id);
		return reply.headers(MEDIA_HEADERS).send(content);
	});

	// Only `createHandshakeFilter` reaches this route.
	const handshakeConfig = { rateLimit: { max: MAX_HANDSHAKES_PER_MINUTE } };
	app.get(HANDSHAKE_PATH, { config: handshakeConfig }, (_request, reply) =>
		reply.code(204).send(),
	);
}
