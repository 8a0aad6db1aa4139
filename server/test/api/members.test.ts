import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { removeMember } from '../../src/services/member-service';
import { buildPost } from '../support/builders';
import { startCommunityWithTopic } from '../support/test-community';

test('tells other members of a new name', async () => {
	const { author, reader } = await startCommunityWithTopic();

	await author.callRoute('PATCH', '/members/me', { displayName: 'Roaster' });

	expect(await reader.fetchChanges()).toMatchObject([
		{ data: { publicKey: author.publicKey, displayName: 'Roaster' } },
	]);
});

test.each(['Roaster', 'Roaster \ud83d'])(
	'changes nothing when the name %j is repeated',
	async (displayName) => {
		const { author, reader } = await startCommunityWithTopic();
		await author.callRoute('PATCH', '/members/me', { displayName });
		await reader.fetchChanges();

		await author.callRoute('PATCH', '/members/me', { displayName });

		expect(await reader.fetchChanges()).toEqual([]);
	},
);

test('lists a topic once, however often the member joins it', async () => {
	const { author, reader, topicId } = await startCommunityWithTopic();

	await reader.callRoute('PUT', `/topics/${topicId}/membership`);
	await reader.callRoute('PUT', `/topics/${topicId}/membership`);

	expect(await author.fetchChanges()).toMatchObject([{ data: { topicIds: [topicId] } }]);
});

test('lets a member leave a topic', async () => {
	const { author, reader, topicId } = await startCommunityWithTopic();
	await reader.callRoute('PUT', `/topics/${topicId}/membership`);

	await reader.callRoute('DELETE', `/topics/${topicId}/membership`);

	expect(await author.fetchChanges()).toMatchObject([{ data: { topicIds: [] } }]);
});

test('refuses to join an unknown topic', async () => {
	const { reader } = await startCommunityWithTopic();

	await expect(reader.callRoute('PUT', `/topics/${randomUUID()}/membership`)).rejects.toThrow(
		'topic-not-found',
	);
});

test('refuses the token of a member who left', async () => {
	const { author } = await startCommunityWithTopic();

	await author.callRoute('DELETE', '/members/me');

	await expect(author.fetchPosts()).rejects.toThrow('not-a-member');
});

test('keeps the posts of a member who left', async () => {
	const { author, reader, topicId } = await startCommunityWithTopic();
	await author.publishRecord('post', buildPost(topicId));

	await author.callRoute('DELETE', '/members/me');

	expect((await reader.fetchPosts()).records).toHaveLength(1);
});

test('lets a member who left join again', async () => {
	const { author, reader, issueInvitation } = await startCommunityWithTopic();
	await author.callRoute('DELETE', '/members/me');

	await author.joinCommunity((await issueInvitation()).token);

	expect(await reader.fetchChanges()).toMatchObject([{ data: { status: 'active' } }]);
});

test('closes the socket of a member at removal', async () => {
	const { author, context } = await startCommunityWithTopic();
	const disconnection = once(author.socket, 'disconnect');

	await removeMember(context, author.publicKey);

	expect(await disconnection).toContain('io server disconnect');
});

test('refuses a write on a socket that missed the removal', async () => {
	const { author, reader, context } = await startCommunityWithTopic();

	await removeMember({ ...context, broadcastChange: jest.fn() }, author.publicKey);

	await expect(author.sendEnvelope(reader)).rejects.toThrow('member-removed');
});

describe('a removed member', () => {
	let community;
	let member;
	let earlierInvitation;

	beforeEach(async () => {
		community = await startCommunityWithTopic();
		member = community.author;
		earlierInvitation = await community.issueInvitation();
		await removeMember(community.context, member.publicKey);
		community.advanceClock(1);
	});

	test('cannot use an earlier token', async () => {
		await expect(member.fetchPosts()).rejects.toMatchObject({
			status: 403,
			code: 'member-removed',
		});
	});

	test('cannot get a new token', async () => {
		await expect(member.renewSession()).rejects.toThrow('member-removed');
	});

	test('cannot open a socket', async () => {
		await expect(member.openSocket()).rejects.toThrow('member-removed');
	});

	test('cannot join with an invitation from before the removal', async () => {
		await expect(member.joinCommunity(earlierInvitation.token)).rejects.toThrow(
			'member-removed',
		);
	});

	test('can join with an invitation from after the removal', async () => {
		await member.joinCommunity((await community.issueInvitation()).token);

		expect(await community.reader.fetchChanges()).toMatchObject([
			{ data: { status: 'active' } },
		]);
	});

	test('cannot reuse that invitation after a second removal', async () => {
		const { token } = await community.issueInvitation(2);
		await member.joinCommunity(token);

		await removeMember(community.context, member.publicKey);

		await expect(member.joinCommunity(token)).rejects.toThrow('member-removed');
	});
});
