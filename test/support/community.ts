import { randomUUID } from 'node:crypto';

import { getRowId } from '@/domain/community/community';
import { joinCommunityTopic, publishTopic } from '@/services/community/community-topic-service';
import { joinCommunity } from '@/services/community/membership-service';
import { createRequest } from '@/services/community/request-service';
import { loadKeyPair } from '@/services/identity-service';
import { signRecord } from '@tare/protocol/community/signatures';
import { createFakeClock } from '@test/fakes/fake-clock';

import { buildGrant, buildValues, getFieldId } from './builders';
import { createTestDevice } from './test-device';
import { waitUntil } from './wait-until';
import { createNativeSigner } from '../../dev/community/native-signer';
import { startCommunityStandIn } from '../../dev/community/start-community-stand-in';
import { getPostPage } from '../../server/src/services/history-service';
import { publishRecord } from '../../server/src/services/record-service';

const startedStandIns = [];

afterEach(async () => {
	await Promise.all(startedStandIns.splice(0).map((standIn) => standIn.close()));
});

/** Adds to a test device what a test needs to act as a member of the community at `communityId`. */
function addMemberHelpers(device, communityId) {
	const [publicKey] = device.state.identities.keys();
	return Object.assign(device, {
		memberId: getRowId(communityId, publicKey),
		correspondent: { person: { kind: 'member', communityId, publicKey }, name: 'Member' },
		listRows: (collectionName) => [...device.state[collectionName].values()],
		listReceivedEntries: () => device.state.entryList.getAll().filter(({ source }) => source),
		getConnectionStatus: () =>
			device.services.communities.store.getState().statusByCommunityId[communityId],
		waitForState: (state) => waitUntil(() => device.getConnectionStatus().state === state),
		waitForRow: (collectionName) => waitUntil(() => device.listRows(collectionName)[0]),
		waitForEmptyOutbox: () => waitUntil(() => device.state.outbox.size === 0),
		listFailures: () => device.listRows('outbox').flatMap(({ failure }) => failure ?? []),
		setForeground: (isForeground) => device.adapters.appLifecycle.setForeground(isForeground),
		runTask: (task) => device.services.communities.runTask(communityId, task),
		/** Saves a public entry with a grant for the community. */
		addPost(topic, valueByFieldName, { grant, ...overrides } = {}) {
			const grants = [buildGrant(topic, { kind: 'community', communityId }, grant)];
			return device.addEntry(topic, valueByFieldName, {
				visibility: 'public',
				grants,
				...overrides,
			});
		},
	});
}

/** Starts the community stand-in on loopback, on a clock that its members share. It stops after the test. */
export async function startTestCommunity({ proxy, ...options } = {}) {
	const clock = createFakeClock();
	const standIn = await startCommunityStandIn({
		getCurrentTime: clock.getTime,
		origin: proxy?.origin,
		...options,
	});
	if (proxy) proxy.targetPort = standIn.app.server.address().port;
	startedStandIns.push(standIn);

	return {
		...standIn,
		clock,
		async addMember(displayName) {
			const device = addMemberHelpers(
				await createTestDevice({ displayName, clock }),
				standIn.url,
			);
			await joinCommunity(device.services, standIn.invitation);
			await device.waitForState('connected');
			return device;
		},
		/** Resolves to the payloads that the service holds, newest first. */
		async listPosts() {
			const { records } = await getPostPage(standIn.context.store, { limit: 100 });
			return records.map(({ payload }) => JSON.parse(payload));
		},
	};
}

/** Two connected members who have joined a Coffee topic that `author` created. */
export async function startTopicWithTwoMembers(options) {
	const community = await startTestCommunity(options);
	const author = await community.addMember('Roaster');
	const reader = await community.addMember('Taster');
	const topic = await author.addTopic();
	await author.runTask((session) => publishTopic(session, topic));

	const communityTopic = await reader.waitForRow('communityTopics');
	await joinCommunityTopic(reader.services, communityTopic.id);
	await waitUntil(() => author.state.communityMembers.get(reader.memberId)?.topicIds.length);
	return { community, author, reader, topic, communityTopic };
}

/** Writes one post per dose straight into the service, as `author`, whose app goes to the background. */
export async function publishDoses({ community, author, topic, communityTopic }, doses) {
	const signer = createNativeSigner(
		community.url,
		(await loadKeyPair(author.services)).privateKey,
	);
	author.setForeground(false);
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
			signRecord('post', payload, signer),
		);
	}
}

/** Queues `member`'s request for doses, and resolves to its row id. */
export function requestDoses({ community, topic, communityTopic }, member) {
	return createRequest(member.services, community.url, {
		topicId: communityTopic.recordId,
		fieldId: getFieldId(topic, 'Dose'),
		from: '2027-01-01',
		to: '2027-01-31',
	});
}

/** Records the requests that the app makes from now on, without changing them. Restore it after the test. */
export function spyOnRequests() {
	const fetchSpy = jest.spyOn(globalThis, 'fetch');
	return () =>
		fetchSpy.mock.calls.map(([{ method, url }]) => `${method} ${new URL(url).pathname}`);
}

export function readBearerToken(member) {
	return member.runTask(async ({ socket }) => socket.auth.token);
}
