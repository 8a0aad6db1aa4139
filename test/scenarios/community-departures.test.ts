import { DAY_MS } from '@/domain/time';
import { deleteAccount } from '@/services/app/app';
import { joinCommunity, leaveCommunity } from '@/services/community/membership-service';
import { sendTextMessage } from '@/services/message/message-service';
import { retryItem } from '@/services/outbox/outbox-service';
import { requestDoses, spyOnRequests } from '@test/support/community';
import { startRestorableCommunity } from '@test/support/restorable-community';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { deleteExpiredData } from '../../server/src/services/cleanup-service';
import { createInvitation } from '../../server/src/services/invitation-service';
import { removeMember } from '../../server/src/services/member-service';

let scenario, community, author, reader, readerKey;

beforeEach(async () => {
	scenario = await startRestorableCommunity();
	({ community, author, reader } = scenario);
	readerKey = reader.correspondent.person.publicKey;
});

afterEach(() => jest.restoreAllMocks());

async function getMemberStatus(publicKey) {
	return (await community.context.store.findMember(publicKey))?.status;
}

function waitForMemberStatus(publicKey, status) {
	return waitUntil(async () => (await getMemberStatus(publicKey)) === status);
}

async function sendUncollectedMessage() {
	reader.setForeground(false);
	await sendTextMessage(author.services, reader.correspondent, 'Hello');
	await author.waitForEmptyOutbox();
}

describe('deleting the account', () => {
	test('tells the service', async () => {
		await deleteAccount(reader.app);

		expect(await getMemberStatus(readerKey)).toBe('left');
	});

	test('erases everything without waiting for a service that does not respond', async () => {
		community.setSwitches({ delayMs: 60_000 });
		const onSettled = jest.fn();

		const deletion = deleteAccount(reader.app).then(onSettled);

		await waitUntil(() => reader.services && reader.state.identities.size === 0);
		expect(onSettled).not.toHaveBeenCalled();
		await deletion;
	});
});

describe('leaving while offline', () => {
	beforeEach(async () => {
		author.setForeground(false);
		community.setSwitches({ isOffline: true });
		await leaveCommunity(reader.services, community.url);
	});

	test('tells the service after a restart, and sends nothing else', async () => {
		reader.setForeground(false);
		await reader.restartApp();
		community.setSwitches({ isOffline: false });
		const listRequests = spyOnRequests();

		reader.setForeground(true);

		await waitUntil(() => reader.state.pendingDepartures.size === 0);
		expect(await getMemberStatus(readerKey)).toBe('left');
		expect(listRequests()).toEqual([
			'POST /challenges',
			'POST /sessions',
			'DELETE /members/me',
		]);
	});

	test('does not end a later membership', async () => {
		community.setSwitches({ isOffline: false });

		await joinCommunity(reader.services, community.invitation);
		await reader.restartApp();
		await reader.waitForState('connected');

		expect(reader.listRows('pendingDepartures')).toEqual([]);
		expect(await getMemberStatus(readerKey)).toBe('active');
	});

	test('stops trying after 30 days', async () => {
		community.clock.advanceMs(30 * DAY_MS);

		await reader.services.communities.departures.sendDepartures();

		expect(reader.listRows('pendingDepartures')).toEqual([]);
	});
});

describe('a join whose response is lost', () => {
	let device, publicKey, invitation, abortController;

	beforeEach(async () => {
		device = await createTestDevice({ clock: community.clock });
		[publicKey] = device.state.identities.keys();
		invitation = await createInvitation(community.context, { lifetimeDays: 1, maxUseCount: 1 });
		abortController = new AbortController();
		const { fetch } = globalThis;
		const fetchSpy = jest
			.spyOn(globalThis, 'fetch')
			.mockImplementation(async (request, init) => {
				const response = await fetch(request, init);
				if (request.url.endsWith('/members')) throw new TypeError('Network request failed');
				return response;
			});
		await Promise.allSettled([
			joinCommunity(device.services, invitation, abortController.signal),
		]);
		fetchSpy.mockRestore();
	});

	test.each([
		['the user cancels', () => abortController.abort()],
		['the app restarts', () => device.restartApp()],
	])('is undone when %s', async (_title, endAttempt) => {
		expect(await getMemberStatus(publicKey)).toBe('active');

		await endAttempt();

		await waitForMemberStatus(publicKey, 'left');
	});

	test('can be retried with the same single-use invitation', async () => {
		await device.services.communities.departures.sendDepartures();

		const result = await joinCommunity(device.services, invitation, abortController.signal);

		expect(result).toEqual({ status: 'joined' });
	});
});

describe.each([
	[
		'leaves',
		async () => {
			await leaveCommunity(reader.services, community.url);
			reader.setForeground(true);
		},
	],
	['is removed', () => removeMember(community.context, readerKey)],
])('when a member %s', (_title, endMembership) => {
	test('a message that waits for them fails', async () => {
		await sendUncollectedMessage();

		await endMembership();

		await waitUntil(() => author.listRows('messages')[0].state === 'failed');
		expect(author.listFailures()).toEqual([{ code: 'recipient-left' }]);
	});

	test('their requests close', async () => {
		await requestDoses(scenario, reader);
		const { recordId } = await author.waitForRow('dataRequests');

		await endMembership();

		await waitUntil(() => author.state.dataRequests.size === 0);
		expect(await community.context.store.findRecord(recordId)).toMatchObject({ payload: null });
	});
});

test('a message that is uncollected for 30 days fails, and can be sent again', async () => {
	await sendUncollectedMessage();
	author.setForeground(false);
	community.clock.advanceMs(30 * DAY_MS);
	await deleteExpiredData(community.context);

	author.setForeground(true);
	await author.waitForState('connected');

	expect(author.listFailures()).toEqual([{ code: 'uncollected' }]);
	await retryItem(author.services, author.listRows('outbox')[0].id);
	reader.setForeground(true);
	expect(await reader.waitForRow('messages')).toMatchObject({ text: 'Hello' });
});
