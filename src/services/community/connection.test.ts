import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { HOUR_MS } from '@/domain/time';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { retryItem } from '@/services/outbox/outbox-service';
import { stopSharingEntry } from '@/services/sharing/sharing-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { getFieldId } from '@test/support/builders';
import { spyOnRequests, startTopicWithTwoMembers } from '@test/support/community';
import { waitUntil } from '@test/support/wait-until';

import { createReply } from './post-service';
import { createRequest } from './request-service';
import { removeMember } from '../../../server/src/services/member-service';
import { HANDSHAKE_PATH } from '../../../server/src/socket/handshake-limit';
import { consumeRateLimit } from '../../../server/test/support/rate-limit';

/** Reports each WebSocket handshake. Raw sockets would include those of Node's own `fetch` pool. */
const HANDSHAKE_CHANNEL = 'http.client.request.start';

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

function waitForFailure(member) {
	return waitUntil(() => member.listRows('outbox')[0]?.failure);
}

describe('an unreachable service', () => {
	test.each([
		['is offline', { isOffline: true }],
		['takes longer than 10 s', { delayMs: 60_000 }],
	])(
		'keeps a post queued while it %s, and gets it by itself afterwards',
		async (_title, switches) => {
			const { community, author, topic } = await startTopicWithTwoMembers();
			community.setSwitches(switches);

			const entry = await author.addPost(topic, { Dose: 18 });

			await author.waitForState('unreachable');
			expect(author.listRows('outbox').map(({ failure }) => failure)).toEqual([undefined]);

			community.setSwitches({ isOffline: false, delayMs: 0 });
			await author.waitForEmptyOutbox();
			expect(await community.listPosts()).toMatchObject([{ id: entry.id }]);
		},
	);

	test('keeps a post queued after a 5xx', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		jest.spyOn(community.context.store, 'runTransaction').mockRejectedValue(
			new Error('database outage'),
		);

		await author.addPost(topic, { Dose: 18 });

		await author.waitForState('unreachable');
		expect(author.listRows('outbox').map(({ failure }) => failure)).toEqual([undefined]);
	});

	test('keeps a post queued while its address is over the handshake limit', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		author.adapters.appLifecycle.setForeground(false);
		await author.addPost(topic, { Dose: 18 });
		await consumeRateLimit(community.app, { url: HANDSHAKE_PATH }, 1200);

		author.adapters.appLifecycle.setForeground(true);

		await author.waitForState('unreachable');
		expect(author.listRows('outbox').map(({ failure }) => failure)).toEqual([undefined]);
	});

	test('never gets a post that was cancelled in the meantime', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		community.setSwitches({ isOffline: true });
		const cancelledEntry = await author.addPost(topic, { Dose: 18 });
		const keptEntry = await author.addPost(topic, { Dose: 19 });
		await author.waitForState('unreachable');

		await stopSharingEntry(
			author.services,
			cancelledEntry.id,
			cancelledEntry.grants[0].destination,
		);
		community.setSwitches({ isOffline: false });
		author.services.communities.reconnect();

		await author.waitForEmptyOutbox();
		expect(await community.listPosts()).toMatchObject([{ id: keptEntry.id }]);
	});

	test('gets a full queue once and in order after the app restarts', async () => {
		const { community, author, reader, topic, communityTopic } =
			await startTopicWithTwoMembers();
		await author.addPost(topic, { Dose: 18 });
		await author.waitForEmptyOutbox();
		const [post] = author.listRows('communityPosts');
		const texts = ['One', 'Two', 'Three'];
		community.setSwitches({ isOffline: true });
		await author.addPost(topic, { Dose: 19 });
		await createReply(author.services, community.url, post.recordId, 'Finer next time');
		await createRequest(author.services, community.url, {
			topicId: communityTopic.recordId,
			fieldId: getFieldId(topic, 'Dose'),
			from: '2027-01-01',
			to: '2027-01-09',
		});
		for (const text of texts)
			await sendTextMessage(author.services, reader.correspondent, text);

		await author.restartApp();
		expect(author.state.outbox.size).toBe(6);
		community.setSwitches({ isOffline: false });

		await waitUntil(() => reader.state.messages.size === texts.length);
		expect(reader.listRows('messages').map(({ text }) => text)).toEqual(texts);
		expect(reader.listRows('communityPosts')).toHaveLength(2);
		expect(reader.listRows('communityReplies')).toHaveLength(1);
		expect(reader.listRows('dataRequests')).toHaveLength(1);
	});
});

test.each(['keyValueStorage', 'fileSystem'])(
	'reports a failed write to %s as the phone’s own fault, and recovers',
	async (adapterName) => {
		const { author, reader, topic } = await startTopicWithTwoMembers();
		const photoFileName = await storePhotoBytes(author.adapters, JPEG_BYTES);
		const logSpy = jest.spyOn(reader.adapters.errorLog, 'logError').mockImplementation();
		reader.adapters[adapterName].shouldFailWrite = () => true;

		await author.addPost(topic, { Dose: 18 }, { photoFileName });

		await reader.waitForState('write-failed');
		expect(logSpy).toHaveBeenCalled();
		reader.adapters[adapterName].shouldFailWrite = () => false;
		await waitUntil(() => reader.listReceivedEntries()[0]?.photoFileName);
	},
);

test('takes the community’s new name at the next connection, in grants too', async () => {
	const { community, author, topic } = await startTopicWithTwoMembers();
	const { id } = await author.addPost(topic, { Dose: 18 });
	community.context.community.name = 'Harbour Roasters';

	await author.restartApp();
	await author.waitForState('connected');

	expect(author.listRows('communities')).toMatchObject([{ name: 'Harbour Roasters' }]);
	expect(author.state.entries.get(id).grants).toMatchObject([
		{ destinationName: 'Harbour Roasters' },
	]);
});

describe('a refusal', () => {
	const failure = {
		code: 'refused',
		refusalCode: 'refused',
		reason: 'This community is not accepting anything at the moment.',
	};

	test('fails a message with the service’s reason', async () => {
		const { community, author, reader } = await startTopicWithTwoMembers();
		community.setSwitches({ isRefusing: true });

		await sendTextMessage(author.services, reader.correspondent, 'Hello');

		expect(await waitForFailure(author)).toEqual(failure);
		expect(author.getConnectionStatus().state).toBe('connected');
	});

	test('fails a post, which only the user retries', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		community.setSwitches({ isRefusing: true });
		await author.addPost(topic, { Dose: 18 });
		expect(await waitForFailure(author)).toEqual(failure);

		community.setSwitches({ isRefusing: false });
		await author.restartApp();
		const laterEntry = await author.addPost(topic, { Dose: 19 });
		await waitUntil(() => author.state.outbox.size === 1);
		expect(await community.listPosts()).toMatchObject([{ id: laterEntry.id }]);

		await retryItem(author.services, author.listRows('outbox')[0].id);
		await author.waitForEmptyOutbox();
		expect(await community.listPosts()).toHaveLength(2);
	});

	test('tells a removed member why nothing is sent', async () => {
		const { community, author, topic } = await startTopicWithTwoMembers();
		await removeMember(community.context, author.correspondent.person.publicKey);
		await author.waitForState('refused');

		await author.addPost(topic, { Dose: 18 });

		expect(await waitForFailure(author)).toEqual({
			code: 'refused',
			refusalCode: 'member-removed',
			reason: 'The organiser removed you from this community.',
		});
	});
});

test('renews an expired token without failing the item', async () => {
	const { community, author, topic } = await startTopicWithTwoMembers();
	community.clock.advanceMs(2 * HOUR_MS);

	await author.addPost(topic, { Dose: 18 });

	await author.waitForEmptyOutbox();
	expect(await community.listPosts()).toHaveLength(1);
});

test('sends nothing and opens no socket in the background, and resumes in the foreground', async () => {
	const { community, author, reader, topic } = await startTopicWithTwoMembers();
	community.setSwitches({ isOffline: true });
	await author.addPost(topic, { Dose: 18 });
	await author.waitForState('unreachable');
	for (const member of [author, reader]) member.adapters.appLifecycle.setForeground(false);
	community.setSwitches({ isOffline: false });
	const listRequests = spyOnRequests();
	const onSocket = jest.fn();
	subscribe(HANDSHAKE_CHANNEL, onSocket);

	await author.restartApp();
	jest.useFakeTimers({ advanceTimers: true });
	await sendTextMessage(author.services, reader.correspondent, 'Hello');
	author.adapters.network.setState({ isConnected: true, isWifi: false });
	await jest.advanceTimersByTimeAsync(HOUR_MS);
	jest.useRealTimers();

	expect(listRequests()).toEqual([]);
	expect(onSocket).not.toHaveBeenCalled();

	author.adapters.appLifecycle.setForeground(true);
	await author.waitForEmptyOutbox();
	unsubscribe(HANDSHAKE_CHANNEL, onSocket);
	expect(listRequests()).toContain('POST /posts');
	expect(onSocket).toHaveBeenCalled();
});

test('closes an open socket when the app enters the background', async () => {
	const { author } = await startTopicWithTwoMembers();
	const { socket } = await author.runTask(async (session) => session);

	author.adapters.appLifecycle.setForeground(false);

	expect(socket.connected).toBe(false);
});
