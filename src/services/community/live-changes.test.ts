import { EventEmitter } from 'node:events';

import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '@/domain/time';
import { createTestDevice } from '@test/support/test-device';

import { listenForLiveChanges } from './live-changes';

/** Never dialled: the app is in the background, and the session's socket is a fake. */
const COMMUNITY_ID = 'https://community.test';

let device, socket, mutex, abortController, requestCatchUp;

beforeEach(async () => {
	device = await createTestDevice();
	device.adapters.appLifecycle.setForeground(false);
	await device.putRows('communities', [{ id: COMMUNITY_ID }]);
	jest.useFakeTimers();
	socket = new EventEmitter();
	mutex = new Mutex();
	abortController = new AbortController();
	requestCatchUp = jest.fn();
	const session = {
		...device.services,
		communityId: COMMUNITY_ID,
		socket,
		signal: abortController.signal,
		appliedSequence: 0,
	};
	listenForLiveChanges(session, mutex, {
		requestCatchUp,
		onApplied: jest.fn(),
		onError: jest.fn(),
	});
});

afterEach(() => jest.useRealTimers());

function emitRename(sequence, displayName) {
	const member = { publicKey: 'a'.repeat(64), status: 'active', topicIds: [], joinedAt: 0 };
	socket.emit('member:update', { type: 'member', data: { ...member, sequence, displayName } });
	return jest.advanceTimersByTimeAsync(0);
}

function listMemberNames() {
	return [...device.state.communityMembers.values()].map(({ displayName }) => displayName);
}

test('applies an event without a catch-up', async () => {
	await emitRename(1, 'Roaster');

	expect(listMemberNames()).toEqual(['Roaster']);
	expect(requestCatchUp).not.toHaveBeenCalled();
});

test('catches up instead of applying an event that is out of order', async () => {
	await emitRename(2, 'Head Roaster');

	await emitRename(1, 'Roaster');

	expect(listMemberNames()).toEqual(['Head Roaster']);
	expect(requestCatchUp).toHaveBeenCalledTimes(1);
});

test('catches up instead of applying an event that arrives during another task', async () => {
	await mutex.runExclusive(() => emitRename(1, 'Roaster'));
	await mutex.waitForUnlock();

	expect(listMemberNames()).toEqual([]);
	expect(requestCatchUp).toHaveBeenCalledTimes(1);
});

test('catches up once within a minute of the events that it applied', async () => {
	await emitRename(1, 'Roaster');
	await emitRename(2, 'Head Roaster');

	await jest.advanceTimersByTimeAsync(MINUTE_MS);

	expect(requestCatchUp).toHaveBeenCalledTimes(1);
});

test('does not catch up after the session has ended', async () => {
	await emitRename(1, 'Roaster');

	abortController.abort();
	await jest.advanceTimersByTimeAsync(MINUTE_MS);

	expect(requestCatchUp).not.toHaveBeenCalled();
});
