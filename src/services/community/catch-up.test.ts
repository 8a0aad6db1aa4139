import { randomUUID } from 'node:crypto';

import { getRowId } from '@/domain/community/community';
import { CACHED_POST_COUNT } from '@tare/protocol/community/limits';
import * as signatures from '@tare/protocol/community/signatures';
import { publishDoses, startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { joinCommunityTopic } from './community-topic-service';
import { loadOlderPosts } from './post-history';
import { createReply } from './post-service';

afterEach(() => jest.restoreAllMocks());

function createRange(start, end) {
	return Array.from({ length: end - start }, (_, index) => start + index);
}

function listCachedDoses(member) {
	const doses = member
		.listRows('communityPosts')
		.flatMap(({ payload }) => Object.values(payload.values));
	return doses.sort((left, right) => left - right);
}

async function runInBackground(member, action) {
	member.adapters.appLifecycle.setForeground(false);
	await action();
	member.adapters.appLifecycle.setForeground(true);
	await member.waitForState('connected');
}

test('catches up over several pages with no gap or duplicate', async () => {
	const scenario = await startTopicWithTwoMembers();
	await publishDoses(scenario, [0]);
	await scenario.reader.waitForRow('communityPosts');

	await runInBackground(scenario.reader, () => publishDoses(scenario, createRange(1, 120)));

	expect(listCachedDoses(scenario.reader)).toEqual(createRange(0, 120));
	expect(scenario.reader.listReceivedEntries()).toHaveLength(120);
});

test('drops a post that the service altered', async () => {
	const scenario = await startTopicWithTwoMembers();
	const { store } = scenario.community.context;

	await runInBackground(scenario.reader, async () => {
		await publishDoses(scenario, [18, 19]);
		const [row] = await store.listHistory({ kind: 'post', limit: 1 });
		const payload = row.payload.replace(':19}', ':20}');
		await store.runTransaction((transaction) => transaction.saveRecord({ ...row, payload }));
	});

	expect(listCachedDoses(scenario.reader)).toEqual([18]);
});

test('does not verify a cached post again', async () => {
	const scenario = await startTopicWithTwoMembers();
	await publishDoses(scenario, [18]);
	await scenario.reader.waitForRow('communityPosts');
	const verifySpy = jest.spyOn(signatures, 'hasValidSignature');

	await scenario.reader.runTask(loadOlderPosts);

	expect(verifySpy).not.toHaveBeenCalled();
});

test('lets the event loop run between two signature checks', async () => {
	const scenario = await startTopicWithTwoMembers();
	const steps = [];

	await runInBackground(scenario.reader, async () => {
		await publishDoses(scenario, [18, 19]);
		jest.spyOn(signatures, 'hasValidSignature').mockImplementation(() => {
			steps.push('check');
			setTimeout(() => steps.push('timer'), 0);
			return true;
		});
	});

	expect(steps.slice(0, 3)).toEqual(['check', 'timer', 'check']);
});

test('replaces the cache when the service does not recognise the cursor', async () => {
	const scenario = await startTopicWithTwoMembers();
	const { reader } = scenario;
	await publishDoses(scenario, [18]);
	const post = await reader.waitForRow('communityPosts');

	await runInBackground(reader, async () => {
		await publishDoses(scenario, [19]);
		await reader.putRows('communityPosts', [
			{ ...post, id: 'lost-in-a-restore', entryId: randomUUID() },
		]);
		await reader.putRows('communities', [
			{ ...reader.listRows('communities')[0], cursor: 'unknown' },
		]);
	});

	await waitUntil(() => reader.listRows('communities')[0].isHistoryComplete);
	expect(listCachedDoses(reader)).toEqual([18, 19]);
	expect(reader.listReceivedEntries()).toHaveLength(2);
});

test('drops a joined topic that the service does not have', async () => {
	const { community, reader, communityTopic } = await startTopicWithTwoMembers();
	const recordId = randomUUID();
	const unknownTopic = { ...communityTopic, recordId, id: getRowId(community.url, recordId) };

	await runInBackground(reader, async () => {
		await reader.putRows('communityTopics', [unknownTopic]);
		await joinCommunityTopic(reader.services, unknownTopic.id);
	});

	expect(reader.listRows('communityTopics')).toEqual([communityTopic]);
});

test('keeps the newest 500 posts across launches and loads older ones on demand', async () => {
	const scenario = await startTopicWithTwoMembers();
	const allDoses = createRange(0, CACHED_POST_COUNT + 20);
	scenario.reader.adapters.appLifecycle.setForeground(false);
	await publishDoses(scenario, allDoses);
	const member = await scenario.community.addMember('Baker');
	await waitUntil(() => member.state.communityPosts.size === CACHED_POST_COUNT);

	for (const launchIndex of [0, 1]) {
		if (launchIndex > 0) await member.restartApp();
		await member.waitForState('connected');
		expect(listCachedDoses(member)).toEqual(allDoses.slice(20));

		await member.runTask(loadOlderPosts);
		expect(listCachedDoses(member)).toEqual(allDoses);
	}
});

test('numbers a topic whose name an earlier one has', async () => {
	const { community, reader, communityTopic } = await startTopicWithTwoMembers();
	const recordId = randomUUID();
	await reader.putRows('communityTopics', [
		{ ...communityTopic, recordId, id: getRowId(community.url, recordId) },
	]);

	await reader.restartApp();
	await reader.waitForState('connected');

	expect(reader.listRows('communityTopics').map(({ snapshot }) => snapshot.name)).toEqual([
		'Coffee',
		'Coffee (2)',
	]);
});

describe('a phone that is 1,500 posts behind', () => {
	const doses = createRange(0, 3 * CACHED_POST_COUNT);
	let scenario, verifySpy;

	beforeEach(async () => {
		scenario = await startTopicWithTwoMembers();
		verifySpy = jest.spyOn(signatures, 'hasValidSignature').mockReturnValue(true);
	});

	test('verifies and caches only the newest 500, as after joining', async () => {
		await runInBackground(scenario.reader, async () => {
			await publishDoses(scenario, doses);
			verifySpy.mockClear();
		});

		await waitUntil(() => scenario.reader.state.communityPosts.size >= CACHED_POST_COUNT);
		expect(listCachedDoses(scenario.reader)).toEqual(doses.slice(-CACHED_POST_COUNT));
		expect(verifySpy).toHaveBeenCalledTimes(CACHED_POST_COUNT);
	});

	test('still gets an unread reply to the user’s post', async () => {
		const { community, author, reader } = scenario;
		await reader.addPost(reader.listRows('topics')[0], { Dose: 18 });
		const post = await author.waitForRow('communityPosts');
		await reader.waitForEmptyOutbox();

		await runInBackground(reader, async () => {
			await createReply(author.services, community.url, post.recordId, 'Which basket?');
			await author.waitForEmptyOutbox();
			await publishDoses(scenario, doses);
		});

		expect(reader.listRows('communityReplies')).toMatchObject([{ isUnread: true }]);
	});
});
