import { once } from 'node:events';
import { createServer } from 'node:http';

import { setDisplayName } from '@/services/identity-service';
import { sendTextMessage } from '@/services/message/message-service';
import { encodeInvitation } from '@tare/protocol/community/invitation';
import {
	spyOnRequests,
	startTestCommunity,
	startTopicWithTwoMembers,
} from '@test/support/community';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { blockMember, joinCommunity, leaveCommunity, unblockMember } from './membership-service';
import { readInvitation } from './read-invitation';
import { revokeInvitation } from '../../../server/src/services/invitation-service';

afterEach(() => jest.restoreAllMocks());

describe('readInvitation', () => {
	test.each([
		['valid', {}],
		['expired', { expiresAt: 0 }],
		['insecure-origin', { origin: 'http://community.test' }],
	])('reads an invitation as %s without a request', async (status, overrides) => {
		const { invitation } = await startTestCommunity();
		const device = await createTestDevice();
		const listRequests = spyOnRequests();

		const reading = readInvitation(
			device.services,
			encodeInvitation({ ...invitation, ...overrides }),
		);

		expect(reading.status).toBe(status);
		expect(listRequests()).toEqual([]);
	});

	test('recognises a community that is already joined', async () => {
		const community = await startTestCommunity();
		const member = await community.addMember('Roaster');

		expect(readInvitation(member.services, community.invitationLink).status).toBe(
			'already-joined',
		);
	});
});

describe('joinCommunity', () => {
	test('sends nothing about the user while the details differ from the invitation', async () => {
		const { invitation } = await startTestCommunity();
		const device = await createTestDevice();
		const listRequests = spyOnRequests();

		const result = await joinCommunity(device.services, {
			...invitation,
			mediaNotice: 'Photos are private.',
		});

		expect(result).toEqual({ status: 'details-changed', invitation });
		expect(listRequests()).toEqual(['GET /info']);
		expect(device.state.communities.size).toBe(0);
	});

	test('rejects a revoked invitation with the reason and saves nothing', async () => {
		const { context, invitation } = await startTestCommunity();
		const device = await createTestDevice();
		await revokeInvitation(context, invitation.id);

		await expect(joinCommunity(device.services, invitation)).rejects.toMatchObject({
			refusal: { reason: 'The organiser withdrew this invitation.' },
		});
		expect(device.state.communities.size).toBe(0);
	});

	test('does not follow a redirect away from the confirmed origin', async () => {
		const { invitation } = await startTestCommunity();
		const device = await createTestDevice();
		const requestedUrls = [];
		const server = createServer(({ url }, response) => {
			requestedUrls.push(url);
			response.writeHead(307, { Location: '/elsewhere', Connection: 'close' }).end();
		});
		await once(server.listen(0, '127.0.0.1'), 'listening');
		const origin = `http://127.0.0.1:${server.address().port}`;

		const [result] = await Promise.allSettled([
			joinCommunity(device.services, { ...invitation, origin }),
		]);
		server.close();

		expect(result.status).toBe('rejected');
		expect(requestedUrls).toEqual(['/info']);
	});

	test('connects to several communities at once', async () => {
		const member = await (await startTestCommunity()).addMember('Roaster');
		const secondCommunity = await startTestCommunity();

		await joinCommunity(member.services, secondCommunity.invitation);

		await waitUntil(() => member.state.communityMembers.size === 2);
		expect(member.getConnectionStatus().state).toBe('connected');
	});
});

test('shows a member’s new name on their earlier posts', async () => {
	const { author, reader, topic } = await startTopicWithTwoMembers();
	await author.addPost(topic, { Dose: 18 });
	const { id } = await reader.waitForRow('entries');

	await setDisplayName(author.services, 'Head Roaster');

	await waitUntil(
		() => reader.state.communityMembers.get(author.memberId).displayName !== 'Roaster',
	);
	expect(reader.state.entries.get(id).source.authorName).toBe('Head Roaster');
});

describe('leaveCommunity', () => {
	test('erases the community and its cached rows', async () => {
		const { community, author, reader, topic } = await startTopicWithTwoMembers();
		await author.addPost(topic, { Dose: 18 });
		await reader.waitForRow('entries');

		await leaveCommunity(reader.services, community.url);

		for (const name of [
			'communities',
			'communityMembers',
			'communityPosts',
			'topicLinks',
			'entries',
		]) {
			expect(reader.listRows(name)).toEqual([]);
		}
	});

	test('tells the service', async () => {
		const community = await startTestCommunity();
		const member = await community.addMember('Roaster');

		expect(await leaveCommunity(member.services, community.url)).toBe(true);

		expect(await community.context.store.listMembers()).toMatchObject([{ status: 'left' }]);
	});

	test('cancels queued posts even if the service is offline', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		community.setSwitches({ isOffline: true });
		const entry = await author.addPost(topic, { Dose: 18 });

		expect(await leaveCommunity(author.services, community.url)).toBe(false);

		expect(author.listRows('outbox')).toEqual([]);
		expect(author.state.entries.get(entry.id).grants).toEqual([]);
	});
});

describe('blockMember', () => {
	test('hides the member’s posts until they are unblocked', async () => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		await author.addPost(topic, { Dose: 18 });
		await reader.waitForRow('entries');

		await blockMember(reader.services, author.memberId);
		expect(reader.listReceivedEntries()).toHaveLength(0);

		await unblockMember(reader.services, author.memberId);
		expect(reader.listReceivedEntries()).toHaveLength(1);
	});

	test('discards the member’s messages', async () => {
		const { author, reader } = await startTopicWithTwoMembers();
		await blockMember(reader.services, author.memberId);

		await sendTextMessage(author.services, reader.correspondent, 'Hello');

		await waitUntil(() => author.listRows('messages')[0].state === 'delivered');
		expect(reader.listRows('messages')).toEqual([]);
	});
});
