import { retryItem } from '@/services/outbox/outbox-service';
import { encodeInvitation } from '@tare/protocol/community/invitation';
import { spyOnRequests, startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { blockMember, joinCommunity } from './membership-service';
import { readInvitation } from './read-invitation';
import { createInvitation } from '../../../server/src/services/invitation-service';
import { leaveCommunity, removeMember } from '../../../server/src/services/member-service';

afterEach(() => jest.restoreAllMocks());

describe.each([
	['member-removed', removeMember],
	['not-a-member', leaveCommunity],
])('a phone that the service refuses with %s', (_code, endMembership) => {
	let community, author, reader, topic;

	beforeEach(async () => {
		({ community, author, reader, topic } = await startTopicWithTwoMembers());
	});

	async function refuseAuthor() {
		await endMembership(community.context, author.correspondent.person.publicKey);
		await author.waitForState('refused');
		community.clock.advanceMs(1);
	}

	function issueInvitation() {
		return createInvitation(community.context, { lifetimeDays: 1, maxUseCount: 1 });
	}

	async function rejoinCommunity() {
		await joinCommunity(author.services, await issueInvitation());
		await author.waitForState('connected');
	}

	test('reads a new invitation as valid, without a request', async () => {
		reader.adapters.appLifecycle.setForeground(false);
		await refuseAuthor();
		const link = encodeInvitation(await issueInvitation());
		const listRequests = spyOnRequests();

		expect(readInvitation(author.services, link).status).toBe('valid');
		expect(listRequests()).toEqual([]);
	});

	test('keeps its grants, topic links and blocks when it joins again', async () => {
		await author.addPost(topic, { Dose: 18 });
		await author.waitForEmptyOutbox();
		await blockMember(author.services, reader.memberId);
		const listKeptRows = () => ['entries', 'topicLinks', 'blockedMembers'].map(author.listRows);
		const expectedRows = listKeptRows();
		await refuseAuthor();

		await rejoinCommunity();

		expect(listKeptRows()).toEqual(expectedRows);
	});

	test('receives the posts that it missed when it joins again', async () => {
		await refuseAuthor();
		await reader.addPost(reader.listRows('topics')[0], { Dose: 19 }, { rawText: 'Missed' });
		await reader.waitForEmptyOutbox();

		await rejoinCommunity();

		expect(author.listReceivedEntries()).toMatchObject([{ rawText: 'Missed' }]);
	});

	test('can retry a refused post after it joins again', async () => {
		await refuseAuthor();
		const entry = await author.addPost(topic, { Dose: 18 });
		const item = await waitUntil(() =>
			author.listRows('outbox').find(({ failure }) => failure),
		);
		await rejoinCommunity();

		await retryItem(author.services, item.id);

		await author.waitForEmptyOutbox();
		expect(await community.listPosts()).toMatchObject([{ id: entry.id }]);
	});
});
