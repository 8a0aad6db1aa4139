import { buildDataRequest, buildPost, buildReply } from '../support/builders';
import { parsePayloads } from '../support/test-client';
import { startCommunityWithTopic } from '../support/test-community';

let community, author, reader, topicId;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author, reader, topicId } = community);
});

function listKinds(changes) {
	return changes.map(({ type, data }) => data.kind ?? type);
}

test('starts a new member with members, topics and requests, but no earlier post or reply', async () => {
	const postId = await author.publishRecord('post', buildPost(topicId));
	await author.publishRecord('reply', buildReply(postId));
	await author.publishRecord('request', buildDataRequest(topicId));

	const newMember = await community.addMember();

	expect(listKinds(await newMember.fetchChanges())).toEqual([
		'member',
		'member',
		'topic',
		'request',
		'member',
	]);
});

test('returns an edited post once, in its latest revision', async () => {
	const post = buildPost(topicId);
	await author.publishRecord('post', post);
	await author.publishRecord('post', { ...post, revision: 2 });

	const changes = await reader.fetchChanges();

	expect(parsePayloads(changes.map(({ data }) => data))).toMatchObject([{ revision: 2 }]);
});

test('pages through mixed changes in commit order, without a gap or duplicate', async () => {
	const expectedIds = [];
	for (let index = 0; index < 130; index += 1) {
		const post = buildPost(topicId);
		await author.publishRecord('post', post);
		expectedIds.push(post.id);
		if (index > 105) expectedIds.push((await author.sendEnvelope(reader)).id);
	}

	const changes = await reader.fetchChanges();

	expect(changes.map(({ data }) => data.id ?? JSON.parse(data.payload).id)).toEqual(expectedIds);
});

describe('with two large messages waiting', () => {
	beforeEach(async () => {
		const plaintext = Buffer.alloc(300 * 1024);
		await author.sendEnvelope(reader, { plaintext });
		await author.sendEnvelope(reader, { plaintext });
	});

	test('puts each on its own page', async () => {
		const pages = [await reader.fetchChangePage(), await reader.fetchChangePage()];

		expect(pages.map(({ changes, hasMore }) => [changes.length, hasMore])).toEqual([
			[1, true],
			[1, false],
		]);
	});

	test('includes a post published between the pages of a first catch-up', async () => {
		reader.cursor = undefined;
		await reader.fetchChangePage();

		await author.publishRecord('post', buildPost(topicId));

		expect(listKinds(await reader.fetchChanges())).toEqual(['message', 'post']);
	});
});

test('refuses a cursor from another history that used the same sequence numbers', async () => {
	const otherCommunity = await startCommunityWithTopic();
	await author.publishRecord('post', buildPost(topicId));

	reader.cursor = otherCommunity.reader.cursor;

	await expect(reader.fetchChanges()).rejects.toMatchObject({
		status: 409,
		code: 'unknown-cursor',
	});
});

test.each(['nonsense', '9.9.9.future'])('refuses the cursor %j', async (cursor) => {
	reader.cursor = cursor;

	await expect(reader.fetchChanges()).rejects.toThrow('unknown-cursor');
});
