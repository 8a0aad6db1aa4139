import { answerRequest } from '@/services/community/answer-service';
import { publishTopic } from '@/services/community/community-topic-service';
import { findJoinedTopic } from '@/services/community/joined-topics';
import { joinCommunity } from '@/services/community/membership-service';
import { createReply } from '@/services/community/post-service';
import { findRequestSubject } from '@/services/community/request-service';
import { saveEntry } from '@/services/entry/entry-service';
import { sendTextMessage } from '@/services/message/message-service';
import { retryItem } from '@/services/outbox/outbox-service';
import { buildValues } from '@test/support/builders';
import { publishDoses, requestDoses } from '@test/support/community';
import { startRestorableCommunity } from '@test/support/restorable-community';
import { waitUntil } from '@test/support/wait-until';

const LOST = { code: 'lost' };

let scenario, community, author, reader, topic;

beforeEach(async () => {
	scenario = await startRestorableCommunity();
	({ community, author, reader, topic } = scenario);
});

/** Restores `dump` while every phone is in the background. */
async function restoreDump(dump, members = [author, reader]) {
	for (const member of members) {
		await member.waitForEmptyOutbox();
		member.setForeground(false);
	}
	await scenario.restoreDump(dump);
}

async function reopenApp(member, expectedState = 'connected') {
	await member.restartApp();
	member.setForeground(true);
	await member.waitForState(expectedState);
}

async function sendFailedItemsAgain(member) {
	for (const { id } of member.listRows('outbox')) await retryItem(member.services, id);
	await member.waitForEmptyOutbox();
}

describe('messages', () => {
	const lostTexts = Array.from({ length: 20 }, (_, index) => `Lost ${index}`);

	beforeEach(async () => {
		reader.setForeground(false);
		await sendTextMessage(author.services, reader.correspondent, 'Kept');
		await author.waitForEmptyOutbox();
		const dump = scenario.createDump();
		for (const text of lostTexts)
			await sendTextMessage(author.services, reader.correspondent, text);
		await restoreDump(dump);
		await reopenApp(author);
	});

	test('fail if the restore lost them, and otherwise stay sent', () => {
		const listTexts = (state) =>
			author
				.listRows('messages')
				.filter((message) => message.state === state)
				.map(({ text }) => text);

		expect(listTexts('sent')).toEqual(['Kept']);
		expect(listTexts('failed')).toEqual(lostTexts);
	});

	test('arrive once and in order after Send again', async () => {
		await sendFailedItemsAgain(author);

		await reopenApp(reader);

		expect(reader.listRows('messages').map(({ text }) => text)).toEqual(['Kept', ...lostTexts]);
	});
});

describe('a lost post', () => {
	let keptEntry, lostEntry;

	beforeEach(async () => {
		keptEntry = await author.addPost(topic, { Dose: 17 });
		await author.waitForEmptyOutbox();
		const dump = scenario.createDump();
		lostEntry = await author.addPost(topic, { Dose: 18 });
		await waitUntil(() => reader.state.communityPosts.size === 2);
		await restoreDump(dump);
	});

	async function listReloadedDoses(member) {
		await reopenApp(member);
		await waitUntil(() => member.listRows('communities')[0].isHistoryComplete);
		return member
			.listReceivedEntries()
			.flatMap(({ values }) => Object.values(values))
			.sort();
	}

	test('leaves a phone that got it live', async () => {
		expect(await listReloadedDoses(reader)).toEqual([17]);
	});

	test('leaves that phone even after new posts have reused its sequence number', async () => {
		await publishDoses(scenario, [19, 20, 21]);

		expect(await listReloadedDoses(reader)).toEqual([17, 19, 20, 21]);
	});

	test('fails for its author, who can send it again', async () => {
		await reopenApp(author);
		expect(author.listRows('outbox')).toMatchObject([
			{ recordId: lostEntry.id, failure: LOST },
		]);

		await sendFailedItemsAgain(author);

		expect(await community.listPosts()).toMatchObject([
			{ id: lostEntry.id },
			{ id: keptEntry.id },
		]);
	});
});

test('a lost edit of a post fails, and can be sent again', async () => {
	const entry = await author.addPost(topic, { Dose: 18 });
	await author.waitForEmptyOutbox();
	const dump = scenario.createDump();
	const values = buildValues(topic, { Dose: 19 });
	await saveEntry(author.services, { ...entry, values });
	await restoreDump(dump);

	await reopenApp(author);

	expect(author.listFailures()).toEqual([LOST]);
	await sendFailedItemsAgain(author);
	expect(await community.listPosts()).toMatchObject([{ values }]);
});

test.each([
	[
		'reply',
		'communityReplies',
		(post) => createReply(reader.services, community.url, post.recordId, 'Nice'),
	],
	['request', 'dataRequests', () => requestDoses(scenario, reader)],
])(
	'a lost %s leaves other phones until its author sends it again',
	async (_kind, collectionName, createRecord) => {
		await author.addPost(topic, { Dose: 18 });
		const post = await reader.waitForRow('communityPosts');
		const dump = scenario.createDump();
		await createRecord(post);
		await author.waitForRow(collectionName);
		await restoreDump(dump);

		for (const member of [author, reader]) await reopenApp(member);

		expect(author.listRows(collectionName)).toEqual([]);
		expect(reader.listFailures()).toEqual([LOST]);
		await sendFailedItemsAgain(reader);
		await author.waitForRow(collectionName);
	},
);

test('a lost answer fails, and can be sent again', async () => {
	const requestId = await requestDoses(scenario, reader);
	await author.waitForRow('dataRequests');
	await reader.waitForEmptyOutbox();
	reader.setForeground(false);
	const dump = scenario.createDump();
	const entry = await author.addEntry(topic, { Dose: 18 });
	const [fieldPair] = findJoinedTopic(author.state, community.url, topic.id).fieldPairs;
	await answerRequest(author.services, {
		requestId,
		requesterName: 'Taster',
		entries: [entry],
		fieldPair,
	});
	await restoreDump(dump);

	for (const member of [author, reader]) await reopenApp(member);

	expect(author.listFailures()).toEqual([LOST]);
	await sendFailedItemsAgain(author);
	expect((await reader.waitForRow('dataAnswers')).points).toMatchObject([{ value: 18 }]);
});

test('a post in a lost topic fails, and can be sent once the topic is added again', async () => {
	const dump = scenario.createDump();
	const lostTopic = await author.addTopic({ name: 'Filter' });
	await author.runTask((session) => publishTopic(session, lostTopic));
	const entry = await author.addPost(lostTopic, { Dose: 15 });
	await restoreDump(dump);

	await reopenApp(author);

	expect(author.listFailures()).toEqual([LOST]);
	await author.runTask((session) => publishTopic(session, lostTopic));
	await sendFailedItemsAgain(author);
	expect(await community.listPosts()).toMatchObject([{ id: entry.id }]);
});

test('a reply and a request in a lost topic fail, and can be sent once the topic is added again', async () => {
	const dump = scenario.createDump();
	const lostTopic = await author.addTopic({ name: 'Filter' });
	await author.runTask((session) => publishTopic(session, lostTopic));
	const { communityTopic } = findJoinedTopic(author.state, community.url, lostTopic.id);
	await author.addPost(lostTopic, { Dose: 15 });
	const post = await author.waitForRow('communityPosts');
	await createReply(author.services, community.url, post.recordId, 'Too sour');
	await requestDoses({ community, topic: lostTopic, communityTopic }, author);
	await restoreDump(dump);

	await reopenApp(author);

	expect(author.listFailures()).toEqual([LOST, LOST, LOST]);
	expect(findRequestSubject(author.state, author.listRows('dataRequests')[0]).field.name).toBe(
		'Dose',
	);
	await author.runTask((session) => publishTopic(session, lostTopic));
	await sendFailedItemsAgain(author);
	await reopenApp(reader);
	await reader.waitForRow('dataRequests');
});

test('a member whom the restore lost sees their message fail once they join again', async () => {
	reader.setForeground(false);
	const dump = scenario.createDump();
	const member = await community.addMember('Baker');
	await sendTextMessage(member.services, reader.correspondent, 'Hello');
	await restoreDump(dump, [author, member]);
	await reopenApp(member, 'refused');

	await joinCommunity(member.services, community.invitation);
	await member.waitForState('connected');

	expect(member.listFailures()).toEqual([LOST]);
});
