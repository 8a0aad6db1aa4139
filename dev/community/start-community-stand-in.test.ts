import { once } from 'node:events';

import { decodeInvitation } from '@tare/protocol/community/invitation';
import { verifyRecord } from '@tare/protocol/community/signatures';

import { startCommunityStandIn } from './start-community-stand-in';
import { buildTopic } from '../../server/test/support/builders';
import { registerCleanup } from '../../server/test/support/cleanup';
import { TestClient } from '../../server/test/support/test-client';

async function startWithMember(options) {
	const standIn = await startCommunityStandIn(options);
	registerCleanup(standIn.close);
	const { origin, token } = decodeInvitation(standIn.invitationLink, Date.now());
	const member = new TestClient(origin, origin);
	await member.joinCommunity(token);
	await member.openSocket();
	return { standIn, member };
}

test('drops an open socket when it goes offline', async () => {
	const { standIn, member } = await startWithMember();
	const disconnection = once(member.socket, 'disconnect');

	standIn.setSwitches({ isOffline: true });

	expect(await disconnection).toContain('transport close');
});

test('drops requests and handshakes while offline', async () => {
	const { standIn, member } = await startWithMember();

	standIn.setSwitches({ isOffline: true });

	await expect(member.fetchPosts()).rejects.toThrow('fetch failed');
	await expect(member.openSocket()).rejects.toThrow('websocket error');
});

test('comes back online through PUT /dev/switches', async () => {
	const { standIn, member } = await startWithMember();
	standIn.setSwitches({ isOffline: true });

	await member.callRoute('PUT', '/dev/switches', { isOffline: false });

	await member.openSocket();
	expect(await member.fetchPosts()).toMatchObject({ records: [] });
});

test('refuses HTTP and socket writes while refusing', async () => {
	const { standIn, member } = await startWithMember();
	const expected = { status: 403, code: 'refused' };

	standIn.setSwitches({ isRefusing: true });

	await expect(member.publishRecord('topic', buildTopic())).rejects.toMatchObject(expected);
	await expect(member.sendEnvelope(member)).rejects.toMatchObject(expected);
	expect(await member.fetchChanges()).toMatchObject([{ type: 'member' }]);
});

test('makes HTTP and socket calls time out under a longer delay', async () => {
	const { standIn, member } = await startWithMember();

	standIn.setSwitches({ delayMs: 60_000 });

	const response = fetch(`${standIn.url}/info`, { signal: AbortSignal.timeout(200) });
	await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
	const acknowledgement = member.socket.timeout(200).emitWithAck('message:send', {});
	await expect(acknowledgement).rejects.toThrow('timed out');
});

test('reports its invitation and switches', async () => {
	const { standIn, member } = await startWithMember();

	expect(await member.callRoute('GET', '/dev/state')).toEqual({
		invitationLink: standIn.invitationLink,
		switches: { delayMs: 0, isOffline: false, isRefusing: false },
	});
});

test.each([
	['http://localhost:8081', 200],
	['https://example.org', 403],
])('answers a page at %s that asks for its state with %i', async (origin, expectedStatus) => {
	const { standIn } = await startWithMember();

	const { status } = await fetch(`${standIn.url}/dev/state`, { headers: { origin } });

	expect(status).toBe(expectedStatus);
});

test('offers three sample topics, each with enough recent posts to compare', async () => {
	const { standIn, member } = await startWithMember({ hasSampleMembers: true });
	const from = Date.now() - 30 * 24 * 60 * 60 * 1000;

	const topics = (await member.fetchChanges())
		.filter(({ data }) => data.kind === 'topic')
		.map(({ data }) => verifyRecord(data, standIn.url));

	const names = topics.map(({ payload }) => payload.snapshot.name);
	expect(names).toEqual(['Espresso', 'Pour-over', 'Running']);
	for (const { recordId } of topics) {
		const path = `/topics/${recordId}/statistics?from=${from}`;
		expect((await member.callRoute('GET', path)).postCount).toBeGreaterThanOrEqual(30);
	}
});
