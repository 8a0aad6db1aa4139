import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@tare/protocol/time';

import { enforceWriteLimit } from '../../src/services/quota-service';
import { buildJpeg, buildPost, buildTopic } from '../support/builders';
import { sendRequest } from '../support/http-client';
import { parsePayloads } from '../support/test-client';
import { startCommunity, startCommunityWithTopic } from '../support/test-community';

test('refuses a post over 1 MB', async () => {
	const { author, topicId } = await startCommunityWithTopic();
	const post = buildPost(topicId, { note: 'a'.repeat(1024 * 1024) });

	await expect(author.publishRecord('post', post)).rejects.toThrow('record-too-large');
});

describe('posts that together exceed what one query reads', () => {
	const ids = Array.from({ length: 5 }, () => randomUUID());
	let reader;

	beforeEach(async () => {
		const community = await startCommunityWithTopic();
		({ reader } = community);
		for (const id of ids) {
			await community.author.publishRecord(
				'post',
				buildPost(community.topicId, { id, padding: 'a'.repeat(1_000_000) }),
			);
		}
	});

	test('all reach catch-up in order', async () => {
		const records = (await reader.fetchChanges()).map(({ data }) => data);

		expect(parsePayloads(records).map(({ id }) => id)).toEqual(ids);
	});

	test('all appear in the history, newest first', async () => {
		const pages = [await reader.fetchPosts()];
		while (pages.at(-1).nextBefore)
			pages.push(await reader.fetchPosts({ before: pages.at(-1).nextBefore }));

		const records = pages.flatMap((page) => page.records);
		expect(parsePayloads(records).map(({ id }) => id)).toEqual(ids.toReversed());
	});
});

test.each([5 * 1024 * 1024 + 1, 20 * 1024 * 1024])(
	'refuses a %i-byte photo',
	async (byteLength) => {
		const { author } = await startCommunityWithTopic();

		const upload = author.uploadPhoto(randomUUID(), buildJpeg(byteLength));

		await expect(upload).rejects.toMatchObject({ status: 413, code: 'media-too-large' });
	},
);

test.each([{ min: -1e308 }, { max: 1e308 }])(
	'refuses a topic with the limit %j, under which statistics could overflow',
	async (limit) => {
		const { author } = await startCommunityWithTopic();
		const topic = buildTopic();
		Object.assign(topic.snapshot.fields[0], limit);

		await expect(author.publishRecord('topic', topic)).rejects.toThrow('invalid-input');
	},
);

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

describe('the limit on open routes', () => {
	function fetchInfo({ url }, forwardedFor) {
		return sendRequest('GET', `${url}/info`, { headers: { 'x-forwarded-for': forwardedFor } });
	}

	async function startWithExhaustedLimit(serverOptions) {
		const community = await startCommunity(serverOptions);
		// The rate limit plugin reads Date.now, and its window must not end during the test.
		jest.spyOn(Date, 'now').mockReturnValue(Date.now());
		for (let count = 0; count < 300; count += 1) await fetchInfo(community, '192.0.2.1');
		return community;
	}

	afterEach(() => jest.restoreAllMocks());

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
