import { getRowId } from '@/domain/community/community';
import { joinCommunityTopic, publishTopic } from '@/services/community/community-topic-service';
import { joinCommunity } from '@/services/community/membership-service';
import { createFakeClock } from '@test/fakes/fake-clock';

import { buildGrant } from './builders';
import { createTestDevice } from './test-device';
import { waitUntil } from './wait-until';
import { startCommunityStandIn } from '../../dev/community/start-community-stand-in';
import { getPostPage } from '../../server/src/services/history-service';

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
export async function startTestCommunity(options) {
	const clock = createFakeClock();
	const standIn = await startCommunityStandIn({ getCurrentTime: clock.getTime, ...options });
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
export async function startTopicWithTwoMembers() {
	const community = await startTestCommunity();
	const author = await community.addMember('Roaster');
	const reader = await community.addMember('Taster');
	const topic = await author.addTopic();
	await author.runTask((session) => publishTopic(session, topic));

	const communityTopic = await reader.waitForRow('communityTopics');
	await joinCommunityTopic(reader.services, communityTopic.id);
	await waitUntil(() => author.state.communityMembers.get(reader.memberId)?.topicIds.length);
	return { community, author, reader, topic, communityTopic };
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
