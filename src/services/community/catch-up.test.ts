import { randomUUID } from 'node:crypto';

import { getRowId } from '@/domain/community/community';
import { loadKeyPair } from '@/services/identity-service';
import { CACHED_POST_COUNT } from '@tare/protocol/community/limits';
import * as signatures from '@tare/protocol/community/signatures';
import { buildValues } from '@test/support/builders';
import { startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { joinCommunityTopic } from './community-topic-service';
import { loadOlderPosts } from './post-history';
import { createNativeSigner } from '../../../dev/community/native-signer';
import { publishRecord } from '../../../server/src/services/record-service';

afterEach(() => jest.restoreAllMocks());

function createRange(start, end) {
	return Array.from({ length: end - start }, (_, index) => start + index);
}

/** Writes one post per dose straight into the service, as `author`. */
async function publishDoses({ community, author, topic, communityTopic }, doses) {
	const signer = createNativeSigner(
		community.url,
		(await loadKeyPair(author.services)).privateKey,
	);
	author.adapters.appLifecycle.setForeground(false);
	for (const dose of doses) {
		community.clock.advanceMs(1);
		const payload = {
			id: randomUUID(),
			revision: 1,
			topicId: communityTopic.recordId,
			measuredAt: community.clock.getTime(),
			values: buildValues(topic, { Dose: dose }),
		};
		await publishRecord(
			community.context,
			signer.keyPair.publicKey,
			signatures.signRecord('post', payload, signer),
		);
	}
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
