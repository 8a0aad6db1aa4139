import { once } from 'node:events';

import { MINUTE_MS } from '@tare/protocol/time';

import { enforceWriteLimit } from '../../src/services/quota-service';
import { HANDSHAKE_PATH } from '../../src/socket/handshake-limit';
import { buildPost } from '../support/builders';
import { connectSocket, createSocket } from '../support/connect-socket';
import { sendRequest } from '../support/http-client';
import { consumeRateLimit } from '../support/rate-limit';
import { startCommunity, startCommunityWithTopic } from '../support/test-community';

afterEach(() => jest.restoreAllMocks());

function buildProxyHeaders(forwardedFor) {
	return { 'x-forwarded-for': forwardedFor };
}

describe('after a member’s 600th write in a minute', () => {
	let community, author, reader, topicId;

	beforeEach(async () => {
		community = await startCommunityWithTopic();
		({ author, reader, topicId } = community);
		community.advanceClock(MINUTE_MS + 15_000);
		for (let count = 0; count < 599; count += 1) {
			await enforceWriteLimit(community.context, author.publicKey);
		}
		await author.publishRecord('post', buildPost(topicId));
	});

	test('answers an HTTP write with 503 and Retry-After', async () => {
		const url = `${community.url}/topics/${topicId}/membership`;

		const { status, headers } = await sendRequest('PUT', url, { token: author.token });

		expect([status, headers.get('retry-after')]).toEqual([503, '45']);
	});

	test('answers a socket write with 503', async () => {
		await expect(author.sendEnvelope(reader)).rejects.toMatchObject({
			status: 503,
			code: 'rate-limited',
			retryAfterSeconds: 45,
		});
	});

	test('still accepts the first receipt for a message', async () => {
		const envelope = await reader.sendEnvelope(author);

		await author.emitEvent('message:delivered', envelope);

		expect((await reader.waitForEvent('message:delivered')).data.id).toBe(envelope.id);
	});

	test('answers a repeated receipt with 503', async () => {
		const envelope = await reader.sendEnvelope(author);
		await author.emitEvent('message:delivered', envelope);

		await expect(author.emitEvent('message:delivered', envelope)).rejects.toThrow(
			'rate-limited',
		);
	});

	test('still accepts reads, and other members’ writes', async () => {
		await reader.publishRecord('post', buildPost(topicId));

		expect((await author.fetchPosts()).records).toHaveLength(2);
	});

	test('accepts writes again after Retry-After', async () => {
		community.advanceClock(45_000);

		await author.publishRecord('post', buildPost(topicId));

		expect((await author.fetchPosts()).records).toHaveLength(2);
	});
});

describe('after 300 requests for open routes from one address', () => {
	function fetchInfo({ url }, forwardedFor) {
		return sendRequest('GET', `${url}/info`, { headers: buildProxyHeaders(forwardedFor) });
	}

	async function startWithExhaustedLimit(serverOptions) {
		const community = await startCommunity(serverOptions);
		const headers = buildProxyHeaders('192.0.2.1');
		await consumeRateLimit(community.app, { url: '/info', headers }, 300);
		return community;
	}

	test('answers with 503 and Retry-After', async () => {
		const { status, headers } = await fetchInfo(await startWithExhaustedLimit(), '192.0.2.1');

		expect([status, headers.get('retry-after')]).toEqual([503, '60']);
	});

	test('counts each client behind the proxy separately', async () => {
		const community = await startWithExhaustedLimit();

		expect((await fetchInfo(community, '192.0.2.2')).status).toBe(200);
	});

	test('ignores an address that the client put before the proxy’s', async () => {
		const community = await startWithExhaustedLimit();

		expect((await fetchInfo(community, '192.0.2.2, 192.0.2.1')).status).toBe(503);
	});

	test('ignores X-Forwarded-For from an untrusted peer', async () => {
		const community = await startWithExhaustedLimit({ trustedProxies: ['192.0.2.100'] });

		expect((await fetchInfo(community, '192.0.2.2')).status).toBe(503);
	});
});

describe('after 1,200 socket handshakes from one address', () => {
	/** Returns a function that connects a member through the proxy. */
	async function startWithExhaustedLimit(serverOptions) {
		const { app, url, createClient, issueInvitation } = await startCommunity(serverOptions);
		const member = createClient();
		await member.joinCommunity((await issueInvitation()).token);
		const connectFrom = (forwardedFor) =>
			connectSocket(url, member.token, buildProxyHeaders(forwardedFor));

		const headers = buildProxyHeaders('192.0.2.1');
		await consumeRateLimit(app, { url: HANDSHAKE_PATH, headers }, 1199);
		await connectFrom('192.0.2.1');
		return connectFrom;
	}

	test('does not upgrade the next connection', async () => {
		const connectFrom = await startWithExhaustedLimit();

		await expect(connectFrom('192.0.2.1')).rejects.toThrow('websocket error');
	});

	test('counts each client behind the proxy separately', async () => {
		const connectFrom = await startWithExhaustedLimit();

		expect((await connectFrom('192.0.2.2')).connected).toBe(true);
	});

	test('ignores X-Forwarded-For from an untrusted peer', async () => {
		const connectFrom = await startWithExhaustedLimit({ trustedProxies: ['192.0.2.100'] });

		await expect(connectFrom('192.0.2.2')).rejects.toThrow('websocket error');
	});
});

test('looks up one token per handshake, however many the client sends', async () => {
	const { url, context } = await startCommunity();
	const findSession = jest.spyOn(context.store, 'findSession');
	const { engine } = createSocket(url, 'first').io;
	const connectPacket = '0{"token":"second"}';

	engine.once('open', () => engine.write(connectPacket));
	await once(engine, 'close');

	expect(findSession).toHaveBeenCalledTimes(1);
});
