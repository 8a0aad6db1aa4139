import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';
import { DAY_MS } from '@tare/protocol/time';

import { deleteExpiredData } from '../../src/services/cleanup-service';
import { buildJpeg } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

const photo = buildJpeg(100);

let context, advanceClock, author, reader, uploadId;

beforeEach(async () => {
	({ context, advanceClock, author, reader } = await startCommunityWithTopic());
	uploadId = randomUUID();
});

function sendPart(offset, content, id = uploadId) {
	return author.callRoute('PUT', `/uploads/${id}?offset=${offset}`, content);
}

function commitPhoto(member = author) {
	return member.callRoute('POST', `/media?entryId=${randomUUID()}&uploadId=${uploadId}`, {});
}

test('joins the parts of a photo', async () => {
	await sendPart(0, photo.subarray(0, 40));
	await sendPart(40, photo.subarray(40));

	const { mediaId } = await commitPhoto();

	expect(await reader.callRoute('GET', `/media/${mediaId}`)).toEqual(photo);
});

test.each([0, 20, 60])(
	'ignores a part at offset %i of 40 bytes, and tells where to continue',
	async (offset) => {
		await sendPart(0, photo.subarray(0, 40));

		expect(await sendPart(offset, photo.subarray(offset))).toEqual({ byteLength: 40 });
	},
);

test('refuses a part beyond the size of a photo', async () => {
	await expect(sendPart(MAX_PHOTO_BYTE_LENGTH, photo)).rejects.toThrow('media-too-large');
});

test('keeps an upload from other members', async () => {
	await sendPart(0, photo);

	await expect(commitPhoto(reader)).rejects.toThrow('unavailable');
});

test('deletes an unfinished upload after a day', async () => {
	await sendPart(0, photo);

	advanceClock(DAY_MS);
	await deleteExpiredData(context);
	await author.renewSession();

	await expect(commitPhoto()).rejects.toMatchObject({ status: 503 });
});

test('replaces a member’s oldest upload with their ninth', async () => {
	await sendPart(0, photo);
	advanceClock(1);

	for (let index = 0; index < 8; index += 1) await sendPart(0, photo, randomUUID());

	await expect(commitPhoto()).rejects.toMatchObject({ status: 503 });
});

test('refuses an uploaded envelope that is malformed', async () => {
	await sendPart(0, photo);

	await expect(author.callRoute('POST', `/envelopes?uploadId=${uploadId}`, {})).rejects.toThrow(
		'invalid-input',
	);
});

describe('a large envelope', () => {
	let envelope, path;

	beforeEach(async () => {
		envelope = author.buildEnvelope(reader, { plaintext: Buffer.alloc(20_000) });
		path = `/envelopes/message/${author.publicKey}/${envelope.id}`;
		await sendPart(0, Buffer.from(JSON.stringify(envelope)));
		await author.callRoute('POST', `/envelopes?uploadId=${uploadId}`, {});
	});

	test('reaches API version 1 whole, live and in catch-up', async () => {
		const expectedChange = { type: 'envelope', data: { ciphertext: envelope.ciphertext } };

		expect(await reader.waitForEvent('message:send')).toMatchObject(expectedChange);
		expect(await reader.fetchChanges()).toMatchObject([expectedChange]);
	});

	test('reaches API version 2 as a notice, and then as a download', async () => {
		reader.apiVersion = 2;

		expect(await reader.fetchChanges()).toMatchObject([{ type: 'envelope-notice' }]);
		expect((await reader.callRoute('GET', path)).ciphertext).toBe(envelope.ciphertext);
	});

	test('can be downloaded only by its recipient', async () => {
		await expect(author.callRoute('GET', path)).rejects.toThrow('record-not-found');
	});
});
