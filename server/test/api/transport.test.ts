import { once } from 'node:events';
import { request } from 'node:http';

import { waitUntil } from '@test/support/wait-until';

import { buildPost } from '../support/builders';
import { sendRequest } from '../support/http-client';
import { startCommunityWithTopic } from '../support/test-community';

let community, author, reader, topicId;

beforeEach(async () => {
	community = await startCommunityWithTopic();
	({ author, reader, topicId } = community);
});

test('answers the health check without a token', async () => {
	const response = await sendRequest('GET', `${community.url}/health`);

	expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('refuses malformed JSON with a code and a reason', async () => {
	const response = author.callRoute('POST', '/posts', Buffer.from('{'), {
		'content-type': 'application/json',
	});

	await expect(response).rejects.toMatchObject({
		status: 400,
		code: 'invalid-input',
		reason: 'The community could not read what was sent.',
	});
});

test.each([
	['an unknown route', '/unknown', 'route-not-found'],
	['an invalid escape', '/media/%ff', 'invalid-input'],
	['an overlong id', `/media/${'a'.repeat(500)}`, 'invalid-input'],
])('refuses a URL with %s', async (_description, path, expectedCode) => {
	await expect(author.callRoute('GET', path)).rejects.toThrow(expectedCode);
});

test('refuses invalid input on every socket event', async () => {
	const names = [
		'reply:new',
		'request:new',
		'message:send',
		'request:answer',
		'message:delivered',
	];

	for (const name of names) {
		await expect(author.emitEvent(name, null)).rejects.toThrow('invalid-input');
	}
});

test('ignores a socket write without an acknowledgement callback', async () => {
	author.socket.emit('message:send', author.buildEnvelope(reader), 'not a callback');

	const { id } = await author.sendEnvelope(reader);

	expect(await reader.fetchChanges()).toMatchObject([{ data: { id } }]);
});

test('allows a bearer token, but no credentials, from any web origin', async () => {
	const { headers } = await sendRequest('OPTIONS', `${community.url}/members/me`, {
		headers: {
			origin: 'http://localhost:8081',
			'access-control-request-method': 'DELETE',
			'access-control-request-headers': 'authorization',
		},
	});

	expect(headers.get('access-control-allow-origin')).toBe('*');
	expect(headers.get('access-control-allow-methods')).toContain('DELETE');
	expect(headers.get('access-control-allow-headers')).toBe('authorization');
	expect(headers.has('access-control-allow-credentials')).toBe(false);
});

test('answers 503 when the store fails', async () => {
	jest.spyOn(community.context.store, 'runTransaction').mockRejectedValue(
		new Error('ECONNRESET'),
	);
	const expected = { status: 503, code: 'unavailable' };

	await expect(author.publishRecord('post', buildPost(topicId))).rejects.toMatchObject(expected);
	await expect(author.sendEnvelope(reader)).rejects.toMatchObject(expected);
});

test('finishes a request in flight at shutdown, then closes its connection', async () => {
	const { app, url } = community;
	const headers = {
		authorization: `Bearer ${author.token}`,
		'content-type': 'application/json',
		connection: 'keep-alive',
	};
	const renameRequest = request(`${url}/members/me`, { method: 'PATCH', headers });
	renameRequest.flushHeaders();
	await once(app.server, 'request');

	void app.close();
	await waitUntil(() => !app.server.listening);
	renameRequest.end(JSON.stringify({ displayName: 'Roaster' }));

	const [response] = await once(renameRequest, 'response');
	expect([response.statusCode, response.headers.connection]).toEqual([204, 'close']);
});

test('logs no content, token, key, media id or client address', async () => {
	const { post } = await author.publishPhotoPost(topicId);
	const headers = { 'x-forwarded-for': '192.0.2.1' };
	await sendRequest('GET', `${community.url}/media/${post.mediaId}`, { headers });
	await sendRequest('GET', `${community.url}/media/${post.mediaId}/unknown`, { headers });
	await sendRequest('GET', `${community.url}/media/${post.mediaId}%ff`, { headers });
	const queryError = new Error(`Failed query\nparams: ${post.mediaId}`);
	jest.spyOn(community.context.store, 'findMediaContent').mockRejectedValue(queryError);
	await sendRequest('GET', `${community.url}/media/${post.mediaId}`, { headers });

	const log = community.logLines.join('');

	expect(log).toContain('"route":"/media/:id"');
	for (const secret of ['Guji', author.token, author.publicKey, post.mediaId, '192.0.2.1']) {
		expect(log).not.toContain(secret);
	}
});
