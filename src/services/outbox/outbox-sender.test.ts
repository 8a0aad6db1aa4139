import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import { resendMessage, sendTextMessage } from '@/services/message/message-service';
import { buildPeerDestination } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { expireItems } from './outbox-expiry';
import { createOutboxSender } from './outbox-sender';

const coach = { person: buildPeerDestination(), name: 'Coach' };
const roaster = { person: buildPeerDestination(), name: 'Roaster' };
let device;

beforeEach(async () => {
	device = await createTestDevice();
	await sendTextMessage(device.services, coach, 'first');
});

/** Resumes a sender whose transport answers with `getResult(text)`. */
function startSender(getResult = () => 'delivered') {
	const attemptedTexts = [];
	const onError = jest.fn();
	const sender = createOutboxSender(device.services, {
		acceptsItem: () => true,
		async sendItem({ recordId }) {
			const { text } = device.state.messages.get(recordId);
			attemptedTexts.push(text);
			return getResult(text);
		},
		onError,
	});
	sender.resume();
	return { sender, attemptedTexts, onError };
}

function getMessage(text) {
	return [...device.state.messages.values()].find((message) => message.text === text);
}

function rejectFirstText(text) {
	if (text === 'first') throw new Error('timeout');
	return 'delivered';
}

test('sends the items of a conversation in order', async () => {
	const { attemptedTexts } = startSender();

	await Promise.all(
		['second', 'third'].map((text) => sendTextMessage(device.services, coach, text)),
	);
	await waitUntil(() => device.state.outbox.size === 0);

	expect(attemptedTexts).toEqual(['first', 'second', 'third']);
});

test('keeps an item queued after a transport error', async () => {
	const { onError } = startSender(rejectFirstText);

	await waitUntil(() => onError.mock.calls.length === 1);

	expect(getMessage('first').state).toBe('queued');
});

test('a stuck item blocks its own conversation and no other', async () => {
	await sendTextMessage(device.services, coach, 'second');
	await sendTextMessage(device.services, roaster, 'unrelated');
	const { sender, attemptedTexts, onError } = startSender(rejectFirstText);
	await waitUntil(() => onError.mock.calls.length === 1);

	sender.resume();
	await waitUntil(() => onError.mock.calls.length === 2);

	expect(attemptedTexts).toEqual(['first', 'unrelated', 'first']);
});

test('keeps sending when a send from before a reconnection fails', async () => {
	const getResult = jest
		.fn(() => 'delivered')
		.mockRejectedValueOnce(new Error('connection closed'));
	const { sender, onError } = startSender(getResult);

	sender.pause();
	sender.resume();
	await waitUntil(() => getMessage('first').state === 'delivered');

	expect(onError).not.toHaveBeenCalled();
});

test('an item whose payload is forbidden fails without blocking its conversation', async () => {
	startSender(jest.fn(() => 'delivered').mockRejectedValueOnce(new SharingForbiddenError()));

	await sendTextMessage(device.services, coach, 'second');
	await waitUntil(() => getMessage('second').state === 'delivered');

	expect(getMessage('first').state).toBe('failed');
});

test('does not retry a refused item', async () => {
	const { attemptedTexts } = startSender(() => ({ code: 'refused', reason: 'Not a member.' }));

	await sendTextMessage(device.services, coach, 'second');
	await waitUntil(() => getMessage('second').state === 'failed');

	expect(attemptedTexts).toEqual(['first', 'second']);
});

test.each([
	[6, 'queued'],
	[7, 'failed'],
])('after %i days a nearby message is %s', async (dayCount, expectedState) => {
	device.adapters.clock.advanceDays(dayCount);

	await expireItems(device.services);

	expect(getMessage('first').state).toBe(expectedState);
});

test('never sends an expired item', async () => {
	device.adapters.clock.advanceDays(7);

	const { attemptedTexts } = startSender();
	await waitUntil(() => getMessage('first').state === 'failed');

	expect(attemptedTexts).toEqual([]);
});

test('sends an expired message again on request', async () => {
	device.adapters.clock.advanceDays(7);
	await expireItems(device.services);
	const { attemptedTexts } = startSender();

	await resendMessage(device.services, getMessage('first').id);
	await waitUntil(() => getMessage('first').state === 'delivered');

	expect(attemptedTexts).toEqual(['first']);
});
