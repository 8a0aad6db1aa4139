import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@tare/protocol/time';
import { waitUntil } from '@test/support/wait-until';

import { computeDigest, generateToken } from '../../src/cryptography';
import { deleteExpiredData } from '../../src/services/cleanup-service';
import { startCommunity } from '../support/test-community';

let community;
let member;

function requestSession(signedChallenge) {
	return community.createClient().callRoute('POST', '/sessions', signedChallenge);
}

beforeEach(async () => {
	community = await startCommunity();
	member = await community.addMember();
});

test('refuses a session to a non-member', async () => {
	await expect(community.createClient().renewSession()).rejects.toMatchObject({
		status: 403,
		code: 'not-a-member',
	});
});

test('refuses a replayed challenge', async () => {
	const signedChallenge = await member.signNewChallenge();

	await requestSession(signedChallenge);

	await expect(requestSession(signedChallenge)).rejects.toThrow('invalid-challenge');
});

test('refuses a challenge after 2 minutes', async () => {
	const signedChallenge = await member.signNewChallenge();

	community.advanceClock(2 * MINUTE_MS);

	await expect(requestSession(signedChallenge)).rejects.toThrow('invalid-challenge');
});

test('refuses a challenge that was signed for another origin', async () => {
	const signedChallenge = await member.signNewChallenge({
		...member.signer,
		origin: 'https://other.test',
	});

	await expect(requestSession(signedChallenge)).rejects.toThrow('invalid-signature');
});

test('refuses a challenge that another key signed', async () => {
	const signedChallenge = await community.createClient().signNewChallenge();
	const forgedChallenge = { ...signedChallenge, publicKey: member.publicKey };

	await expect(requestSession(forgedChallenge)).rejects.toThrow('invalid-signature');
});

test('requires a token on every member route', async () => {
	const id = randomUUID();
	const routes = [
		['GET', '/changes'],
		['GET', '/posts'],
		['GET', `/posts/${id}/replies`],
		['GET', `/topics/${id}/statistics`],
		['POST', '/posts'],
		['POST', '/topics'],
		['POST', '/media'],
		['PATCH', '/members/me'],
		['PUT', `/topics/${id}/membership`],
		['DELETE', `/topics/${id}/membership`],
		['DELETE', '/members/me'],
		['DELETE', `/posts/${id}`],
		['DELETE', `/replies/${id}`],
		['DELETE', `/requests/${id}`],
	];

	for (const [method, path] of routes) {
		const response = community.createClient().callRoute(method, path);
		await expect(response).rejects.toMatchObject({ status: 401, code: 'invalid-session' });
	}
});

test.each([
	['no token', undefined],
	['an unknown token', generateToken()],
])('refuses a socket with %s', async (_description, token) => {
	member.token = token;

	await expect(member.openSocket()).rejects.toMatchObject({ data: { code: 'invalid-session' } });
});

test('refuses a token after an hour', async () => {
	community.advanceClock(HOUR_MS);

	await expect(member.fetchPosts()).rejects.toThrow('invalid-session');
});

test('accepts a renewed token', async () => {
	community.advanceClock(HOUR_MS);

	await member.renewSession();

	expect(await member.fetchPosts()).toMatchObject({ records: [] });
});

test('closes a socket when its token expires', async () => {
	community.advanceClock(HOUR_MS - 1);

	await member.openSocket();
	await waitUntil(() => member.socket.disconnected);

	expect(member.socket.active).toBe(false);
});

test('deletes only expired sessions during cleanup', async () => {
	const expiredToken = member.token;
	community.advanceClock(HOUR_MS);
	await member.renewSession();

	await deleteExpiredData(community.context);

	const { store } = community.context;
	expect(await store.findSession(computeDigest(expiredToken))).toBeUndefined();
	expect(await store.findSession(computeDigest(member.token))).toBeDefined();
});
