import { removeMember } from '../../src/services/member-service';
import { buildPost, buildReply, buildTopic } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

let context, author, reader, topicId;

beforeEach(async () => {
	({ context, author, reader, topicId } = await startCommunityWithTopic());
});

function setRemainingStorage({ publicKey }, remainingByteLength) {
	return context.store.runTransaction(async (transaction) => {
		const usedByteLength = await transaction.addStorageUsage(publicKey, 0);
		await transaction.addStorageUsage(
			publicKey,
			1024 ** 3 - usedByteLength - remainingByteLength,
		);
	});
}

describe('a member who has used their 1 GB of storage', () => {
	let postId;

	beforeEach(async () => {
		postId = await author.publishRecord('post', buildPost(topicId));
		await setRemainingStorage(author, 0);
	});

	test.each([
		['publish a post', () => author.publishRecord('post', buildPost(topicId))],
		['send a message', () => author.sendEnvelope(reader)],
		[
			'change their name',
			() => author.callRoute('PATCH', '/members/me', { displayName: 'Baker' }),
		],
		['join a topic', () => author.callRoute('PUT', `/topics/${topicId}/membership`)],
	])('cannot %s', async (_description, sendWrite) => {
		await expect(sendWrite()).rejects.toMatchObject({
			status: 413,
			code: 'storage-quota-exceeded',
		});
	});

	test('can withdraw a post', async () => {
		await author.callRoute('DELETE', `/posts/${postId}`);

		expect((await reader.fetchPosts()).records).toEqual([]);
	});

	test('can receive a message', async () => {
		const envelope = await reader.sendEnvelope(author);

		await author.emitEvent('message:delivered', envelope);

		expect((await reader.waitForEvent('message:delivered')).data.id).toBe(envelope.id);
	});
});

describe('a member whose undelivered message leaves no storage for another', () => {
	const plaintext = Buffer.alloc(50_000);
	let firstEnvelope;

	beforeEach(async () => {
		await setRemainingStorage(author, 100_000);
		firstEnvelope = await author.sendEnvelope(reader, { plaintext });
		await reader.fetchChanges();
	});

	test('can send it once the first is delivered', async () => {
		await reader.emitEvent('message:delivered', firstEnvelope);

		const { id } = await author.sendEnvelope(reader, { plaintext });

		expect(await reader.fetchChanges()).toMatchObject([{ data: { id } }]);
	});

	test('can send a shorter one after the refusal', async () => {
		await expect(author.sendEnvelope(reader, { plaintext })).rejects.toThrow(
			'storage-quota-exceeded',
		);

		const { id } = await author.sendEnvelope(reader);

		expect(await reader.fetchChanges()).toMatchObject([{ data: { id } }]);
	});
});

describe('erased content', () => {
	const CHANGE_OVERHEAD_BYTE_LENGTH = 1024;

	function getStorageUsage({ publicKey }) {
		return context.store.runTransaction((transaction) =>
			transaction.addStorageUsage(publicKey, 0),
		);
	}

	test('of a withdrawn post stops counting', async () => {
		const postId = await reader.publishRecord('post', buildPost(topicId));

		await reader.callRoute('DELETE', `/posts/${postId}`);

		expect(await getStorageUsage(reader)).toBe(CHANGE_OVERHEAD_BYTE_LENGTH);
	});

	test('of a reply to a withdrawn post stops counting', async () => {
		const postId = await author.publishRecord('post', buildPost(topicId));
		await reader.publishRecord('reply', buildReply(postId));

		await author.callRoute('DELETE', `/posts/${postId}`);

		expect(await getStorageUsage(reader)).toBe(CHANGE_OVERHEAD_BYTE_LENGTH);
	});

	test('of a message for a removed member stops counting', async () => {
		await reader.sendEnvelope(author);

		await removeMember(context, author.publicKey);

		expect(await getStorageUsage(reader)).toBe(CHANGE_OVERHEAD_BYTE_LENGTH);
	});
});

describe('after a member has created 100 topics', () => {
	let topicIds;

	beforeEach(async () => {
		topicIds = [topicId];
		while (topicIds.length < 100)
			topicIds.push(await author.publishRecord('topic', buildTopic()));
	});

	test('refuses another topic from that member', async () => {
		await expect(author.publishRecord('topic', buildTopic())).rejects.toThrow(
			'topic-limit-exceeded',
		);
	});

	test('refuses to let a member of all of them join another', async () => {
		for (const id of topicIds) await reader.callRoute('PUT', `/topics/${id}/membership`);
		const otherTopicId = await reader.publishRecord('topic', buildTopic());

		await expect(reader.callRoute('PUT', `/topics/${otherTopicId}/membership`)).rejects.toThrow(
			'topic-limit-exceeded',
		);
	});
});
