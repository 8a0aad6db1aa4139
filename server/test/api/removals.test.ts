import { removeRecord } from '../../src/services/record-service';
import { buildDataRequest, buildPost, buildReply, buildTopic } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

let context, author, reader, topicId, post, postId;

beforeEach(async () => {
	({ context, author, reader, topicId } = await startCommunityWithTopic());
	({ post, postId } = await author.publishPhotoPost(topicId));
});

function withdrawPost() {
	return author.callRoute('DELETE', `/posts/${postId}`);
}

function removePost() {
	return removeRecord(context, { kind: 'post', id: postId });
}

describe.each([
	['author', withdrawPost],
	['organiser', removePost],
])('a post that the %s removes', (removedBy, applyRemoval) => {
	test('is announced to connected members', async () => {
		await applyRemoval();

		const { data } = await reader.waitForEvent('record:remove');
		expect(data).toMatchObject({ kind: 'post', recordId: postId, removedBy });
	});

	test('leaves the history', async () => {
		await applyRemoval();

		expect((await reader.fetchPosts()).records).toEqual([]);
	});

	test('loses its photo', async () => {
		await applyRemoval();

		await expect(reader.callRoute('GET', `/media/${post.mediaId}`)).rejects.toThrow(
			'media-not-found',
		);
	});

	test('reaches catch-up as a removal, without its content or replies', async () => {
		await reader.publishRecord('reply', buildReply(postId));

		await applyRemoval();

		expect(await reader.fetchChanges()).toMatchObject([{ type: 'removal' }]);
	});

	test('takes no new reply', async () => {
		await applyRemoval();

		await expect(reader.publishRecord('reply', buildReply(postId))).rejects.toThrow(
			'post-not-found',
		);
	});
});

describe('a topic that the organiser removes', () => {
	function removeTopic() {
		return removeRecord(context, { kind: 'topic', id: topicId });
	}

	test('reaches catch-up as a removal, without its posts, replies or requests', async () => {
		await reader.publishRecord('reply', buildReply(postId));
		await reader.publishRecord('request', buildDataRequest(topicId));

		await removeTopic();

		expect(await reader.fetchChanges()).toMatchObject([
			{ type: 'removal', data: { recordId: topicId } },
		]);
	});

	test('loses the photos of its posts', async () => {
		await removeTopic();

		await expect(reader.callRoute('GET', `/media/${post.mediaId}`)).rejects.toThrow(
			'media-not-found',
		);
	});

	test('takes no new post', async () => {
		await removeTopic();

		await expect(author.publishRecord('post', buildPost(topicId))).rejects.toThrow(
			'topic-not-found',
		);
	});

	test('leaves the posts of another topic', async () => {
		await author.publishRecord(
			'post',
			buildPost(await author.publishRecord('topic', buildTopic())),
		);

		await removeTopic();

		expect((await reader.fetchPosts()).records).toHaveLength(1);
	});
});

test('refuses to withdraw another member’s post', async () => {
	await expect(reader.callRoute('DELETE', `/posts/${postId}`)).rejects.toThrow('not-the-author');
});

test('refuses to withdraw a topic through the post route', async () => {
	await expect(author.callRoute('DELETE', `/posts/${topicId}`)).rejects.toThrow(
		'record-not-found',
	);
});

test('changes nothing when a withdrawal is repeated', async () => {
	await withdrawPost();
	await reader.fetchChanges();

	await withdrawPost();

	expect(await reader.fetchChanges()).toEqual([]);
});

test('refuses a retry of a withdrawn revision', async () => {
	await withdrawPost();

	await expect(author.publishRecord('post', post)).rejects.toThrow('record-withdrawn');
});

test('restores a withdrawn post with a higher revision', async () => {
	await withdrawPost();

	await author.publishRecord('post', { ...post, revision: 2, mediaId: undefined });

	expect((await reader.fetchPosts()).records).toHaveLength(1);
});

test('refuses a higher revision of a post that the organiser removed', async () => {
	await removePost();
	await withdrawPost();

	await expect(author.publishRecord('post', { ...post, revision: 2 })).rejects.toThrow(
		'record-removed',
	);
});

test('stops counting a withdrawn reply', async () => {
	const replyId = await reader.publishRecord('reply', buildReply(postId));

	await reader.callRoute('DELETE', `/replies/${replyId}`);

	expect((await author.fetchPosts()).replyCountByPostId).toEqual({});
});
