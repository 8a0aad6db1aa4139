import { randomUUID } from 'node:crypto';

import { buildJpeg, buildPost, buildTopic } from '../support/builders';
import { parsePayloads } from '../support/test-client';
import { startCommunityWithTopic } from '../support/test-community';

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
