import { randomUUID } from 'node:crypto';

import { signRecord, verifyRecord } from '@tare/protocol/community/signatures';

import { BEAN_FIELD_ID, buildPost, buildTopic, DOSE_FIELD_ID } from '../support/builders';
import { PUBLIC_URL } from '../support/processes';
import { parsePayloads } from '../support/test-client';
import { startCommunityWithTopic } from '../support/test-community';

let community, author, reader, topicId;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author, reader, topicId } = community);
});

async function fetchPayloads() {
	return parsePayloads((await reader.fetchPosts()).records);
}

function submitPost(signedRecord) {
	return author.callRoute('POST', '/posts', signedRecord);
}

test('broadcasts a post that its reader can verify', async () => {
	const post = buildPost(topicId);

	const recordId = await author.publishRecord('post', post);

	const { data } = await reader.waitForEvent('post:new');
	expect(verifyRecord(data, PUBLIC_URL)).toEqual({
		kind: 'post',
		recordId,
		authorKey: author.publicKey,
		payload: post,
	});
});

test('stores any text without invalidating the signature', async () => {
	const text = 'NUL \0, lone surrogate \ud800, emoji ☕️, quotes \'"\\';
	const post = buildPost(topicId, { note: text, values: { [BEAN_FIELD_ID]: text } });

	await author.publishRecord('post', post);

	const { records } = await reader.fetchPosts();
	expect(verifyRecord(records[0], PUBLIC_URL).payload).toEqual(post);
});

test('accepts a post that omits required fields', async () => {
	const post = buildPost(topicId, { values: { [DOSE_FIELD_ID]: 18 } });

	await author.publishRecord('post', post);

	expect(await fetchPayloads()).toEqual([post]);
});

test('changes nothing when a post is repeated', async () => {
	const post = buildPost(topicId);
	await author.publishRecord('post', post);
	await reader.fetchChanges();

	await author.publishRecord('post', post);

	expect(await reader.fetchChanges()).toEqual([]);
});

test('replaces a post with a higher revision', async () => {
	const post = buildPost(topicId);
	await author.publishRecord('post', post);

	await author.publishRecord('post', { ...post, revision: 2, note: 'Edited' });

	expect(await fetchPayloads()).toMatchObject([{ revision: 2, note: 'Edited' }]);
});

test('keeps the time of first publication after an edit', async () => {
	const post = buildPost(topicId);
	const receivedAt = community.context.getCurrentTime();
	await author.publishRecord('post', post);

	community.advanceClock(1000);
	await author.publishRecord('post', { ...post, revision: 2 });

	expect((await reader.fetchPosts()).records).toMatchObject([{ receivedAt }]);
});

test('ignores a lower revision', async () => {
	const post = buildPost(topicId, { revision: 2 });
	await author.publishRecord('post', post);

	await author.publishRecord('post', { ...post, revision: 1, note: 'Stale' });

	expect(await fetchPayloads()).toEqual([post]);
});

test('keeps the highest of concurrent revisions', async () => {
	const post = buildPost(topicId);

	await Promise.all(
		[3, 6, 1, 5, 2, 4].map((revision) => author.publishRecord('post', { ...post, revision })),
	);

	expect(await fetchPayloads()).toMatchObject([{ revision: 6 }]);
});

test('keeps two members’ posts with the same id apart', async () => {
	const post = buildPost(topicId);
	const competingPost = { ...post, revision: 9 };

	await reader.publishRecord('post', competingPost);
	await author.publishRecord('post', post);

	expect(await fetchPayloads()).toEqual([post, competingPost]);
});

test('refuses a forged signature', async () => {
	const record = signRecord('post', buildPost(topicId), reader.signer);

	await expect(submitPost({ ...record, authorKey: author.publicKey })).rejects.toMatchObject({
		status: 403,
		code: 'invalid-signature',
	});
});

test('refuses a post that was signed for another community', async () => {
	const signer = { ...author.signer, origin: 'https://other.test' };
	const record = signRecord('post', buildPost(topicId), signer);

	await expect(submitPost(record)).rejects.toThrow('invalid-signature');
});

test('refuses a post that another member signed', async () => {
	const record = signRecord('post', buildPost(topicId), reader.signer);

	await expect(submitPost(record)).rejects.toThrow('not-the-author');
});

test('refuses a record of another kind', async () => {
	const record = signRecord('topic', buildTopic(), author.signer);

	await expect(submitPost(record)).rejects.toThrow('invalid-input');
});

test.each([
	['an unknown topic', { topicId: randomUUID() }, 'topic-not-found'],
	['an unknown field', { values: { [randomUUID()]: 1 } }, 'invalid-values'],
	['text in a number field', { values: { [DOSE_FIELD_ID]: '18' } }, 'invalid-values'],
	['a note over 2,000 characters', { note: 'a'.repeat(2001) }, 'invalid-input'],
	['revision 0', { revision: 0 }, 'invalid-input'],
])('refuses a post with %s', async (_description, overrides, expectedCode) => {
	await expect(author.publishRecord('post', buildPost(topicId, overrides))).rejects.toThrow(
		expectedCode,
	);
});

test('names the field whose value is out of range', async () => {
	const post = buildPost(topicId, { values: { [DOSE_FIELD_ID]: 150 } });

	await expect(author.publishRecord('post', post)).rejects.toMatchObject({
		status: 422,
		reason: 'This topic does not allow that value for Dose.',
	});
});
