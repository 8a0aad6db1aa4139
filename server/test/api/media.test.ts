import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';
import { DAY_MS } from '@tare/protocol/time';

import { generateToken } from '../../src/cryptography';
import { deleteExpiredData } from '../../src/services/cleanup-service';
import { buildJpeg, buildPost } from '../support/builders';
import { sendRequest } from '../support/http-client';
import { startCommunityWithTopic } from '../support/test-community';

const ENTRY_ID = randomUUID();

let community, author, reader, topicId;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author, reader, topicId } = community);
});

function fetchMedia(mediaId) {
	return sendRequest('GET', `${community.url}/media/${mediaId}`);
}

test('serves a 5 MB photo unchanged to anyone holding its id', async () => {
	const content = buildJpeg(MAX_PHOTO_BYTE_LENGTH);

	const { body } = await fetchMedia(await author.uploadPhoto(ENTRY_ID, content));

	expect(content.equals(body)).toBe(true);
});

test('serves media with a fixed content type and nosniff', async () => {
	const { headers } = await fetchMedia(await author.uploadPhoto(ENTRY_ID));

	expect(headers.get('content-type')).toBe('image/jpeg');
	expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('returns the same id for a repeated upload', async () => {
	const content = buildJpeg();
	const mediaId = await author.uploadPhoto(ENTRY_ID, content);

	expect(await author.uploadPhoto(ENTRY_ID, content)).toBe(mediaId);
});

test('gives another member’s copy of a photo another id', async () => {
	const content = buildJpeg();
	const mediaId = await author.uploadPhoto(ENTRY_ID, content);

	expect(await reader.uploadPhoto(ENTRY_ID, content)).not.toBe(mediaId);
});

test.each(['image/jpeg', 'image/svg+xml', 'text/plain'])('refuses SVG sent as %s', async (type) => {
	const response = author.callRoute('POST', `/media?entryId=${ENTRY_ID}`, Buffer.from('<svg/>'), {
		'content-type': type,
	});

	await expect(response).rejects.toMatchObject({ status: 415, code: 'unsupported-media' });
});

test('refuses a photo beyond the member’s 1 GB', async () => {
	const existingMedia = {
		id: generateToken(),
		ownerKey: author.publicKey,
		postId: randomUUID(),
		digest: generateToken(),
		content: buildJpeg(),
		byteLength: 1024 ** 3 - 64,
		expiresAt: null,
	};
	await community.context.store.runTransaction((writer) => writer.insertMedia(existingMedia));
	await author.uploadPhoto(ENTRY_ID, buildJpeg(64));

	await expect(author.uploadPhoto(ENTRY_ID)).rejects.toThrow('media-quota-exceeded');
});

test('refuses a post that names another member’s photo', async () => {
	const mediaId = await reader.uploadPhoto(ENTRY_ID);
	const post = buildPost(topicId, { id: ENTRY_ID, mediaId });

	await expect(author.publishRecord('post', post)).rejects.toThrow('media-not-found');
});

test('keeps a photo that an edit still names', async () => {
	const { post } = await author.publishPhotoPost(topicId);

	await author.publishRecord('post', { ...post, revision: 2 });

	expect((await fetchMedia(post.mediaId)).status).toBe(200);
});

test('deletes a photo that an edit drops', async () => {
	const { post } = await author.publishPhotoPost(topicId);

	await author.publishRecord('post', { ...post, revision: 2, mediaId: undefined });

	expect((await fetchMedia(post.mediaId)).status).toBe(404);
});

test('deletes only unpublished photos after a day', async () => {
	const { post } = await author.publishPhotoPost(topicId);
	const unpublishedMediaId = await author.uploadPhoto(ENTRY_ID);

	community.advanceClock(DAY_MS);
	await deleteExpiredData(community.context);

	expect((await fetchMedia(unpublishedMediaId)).status).toBe(404);
	expect((await fetchMedia(post.mediaId)).status).toBe(200);
});
