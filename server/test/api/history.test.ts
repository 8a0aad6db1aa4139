import { recordPageSchema, topicStatisticsSchema } from '@tare/protocol/community/routes';

import {
	buildPost,
	buildReply,
	buildTopic,
	DOSE_FIELD_ID,
	TIME_FIELD_ID,
} from '../support/builders';
import { parsePayloads } from '../support/test-client';
import { startCommunityWithTopic } from '../support/test-community';

let author, reader, topicId;

beforeEach(async () => {
	({ author, reader, topicId } = await startCommunityWithTopic());
});

describe('post history', () => {
	test('pages from newest to oldest, unaffected by an edit between pages', async () => {
		const posts = Array.from({ length: 4 }, () => buildPost(topicId));
		for (const post of posts) await author.publishRecord('post', post);

		const firstPage = await reader.fetchPosts({ limit: 2 });
		await author.publishRecord('post', { ...posts[0], revision: 2 });
		const secondPage = await reader.fetchPosts({ limit: 2, before: firstPage.nextBefore });

		const payloads = parsePayloads([...firstPage.records, ...secondPage.records]);
		expect(payloads.map(({ id }) => id)).toEqual(posts.map(({ id }) => id).reverse());
		expect(secondPage.nextBefore).toBeUndefined();
	});

	test('filters by topic', async () => {
		const otherTopicId = await author.publishRecord('topic', buildTopic());
		await author.publishRecord('post', buildPost(topicId));
		await author.publishRecord('post', buildPost(otherTopicId));

		const { records } = await reader.fetchPosts({ topicId });

		expect(parsePayloads(records)).toMatchObject([{ topicId }]);
	});

	test.each([{ limit: 101 }, { before: 'x' }, { topicId: 'x' }])('refuses %j', async (query) => {
		await expect(reader.fetchPosts(query)).rejects.toThrow('invalid-input');
	});
});

describe('replies', () => {
	let postId, reply;

	beforeEach(async () => {
		postId = await author.publishRecord('post', buildPost(topicId));
		reply = buildReply(postId);
		await reader.publishRecord('reply', reply);
	});

	test('are broadcast', async () => {
		const { data } = await author.waitForEvent('reply:new');

		expect(JSON.parse(data.payload)).toEqual(reply);
	});

	test('are listed under their post', async () => {
		const page = await author.callRoute('GET', `/posts/${postId}/replies`);

		expect(parsePayloads(recordPageSchema.parse(page).records)).toEqual([reply]);
	});

	test('are counted once each', async () => {
		await reader.publishRecord('reply', reply);
		await author.publishRecord('reply', buildReply(postId));

		expect((await author.fetchPosts()).replyCountByPostId).toEqual({ [postId]: 2 });
	});
});

describe('statistics', () => {
	function publishDose(member, dose, overrides) {
		const values = { [DOSE_FIELD_ID]: dose };
		return member.publishRecord('post', buildPost(topicId, { values, ...overrides }));
	}

	async function fetchStatistics(query = '') {
		return topicStatisticsSchema.parse(
			await reader.callRoute('GET', `/topics/${topicId}/statistics?${query}`),
		);
	}

	test('give interpolated quartiles and sample sizes', async () => {
		for (const dose of [20, 9, 100]) await publishDose(author, dose);
		await publishDose(reader, 18);

		expect(await fetchStatistics()).toEqual({
			postCount: 4,
			memberCount: 2,
			fields: [
				{
					fieldId: DOSE_FIELD_ID,
					postCount: 4,
					memberCount: 2,
					min: 9,
					lowerQuartile: 15.75,
					median: 19,
					upperQuartile: 40,
					max: 100,
				},
			],
		});
	});

	test('keep the smallest and the largest magnitude', async () => {
		for (const dose of [-1e15, Number.MIN_VALUE]) await publishDose(author, dose);

		expect((await fetchStatistics()).fields).toMatchObject([
			{ min: -1e15, max: Number.MIN_VALUE },
		]);
	});

	test('count each number and duration field separately', async () => {
		await author.publishRecord('post', buildPost(topicId));
		await publishDose(reader, 18);

		const { fields } = await fetchStatistics();

		const counts = Object.fromEntries(fields.map((field) => [field.fieldId, field.postCount]));
		expect(counts).toEqual({ [DOSE_FIELD_ID]: 2, [TIME_FIELD_ID]: 1 });
	});

	test('include both ends of the window', async () => {
		for (const dose of [1, 2, 3, 4]) await publishDose(author, dose, { measuredAt: dose });

		expect((await fetchStatistics('from=2&to=3')).fields).toMatchObject([{ min: 2, max: 3 }]);
	});

	test('use only the latest revision', async () => {
		const { id } = buildPost(topicId);
		await publishDose(author, 81, { id });
		await publishDose(author, 18, { id, revision: 2 });

		expect((await fetchStatistics()).fields).toMatchObject([{ postCount: 1, median: 18 }]);
	});

	test('exclude a withdrawn post', async () => {
		await author.callRoute('DELETE', `/posts/${await publishDose(author, 18)}`);

		expect(await fetchStatistics()).toEqual({ postCount: 0, memberCount: 0, fields: [] });
	});
});
