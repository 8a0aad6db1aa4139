import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import { saveEntry } from '@/services/entry/entry-service';
import { resendMessage, sendTextMessage } from '@/services/message/message-service';
import { buildGrant, buildPeerDestination, buildValues } from '@test/support/builders';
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
	const sender = createOutboxSender(
		device.services,
		{
			acceptsItem: () => true,
			async sendItem({ recordId }) {
				const { text } = device.state.messages.get(recordId);
				attemptedTexts.push(text);
				return getResult(text);
			},
			onError,
		},
		device.services.transferStore,
	);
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

describe('with fake timers', () => {
	beforeEach(() => jest.useFakeTimers());
	afterEach(() => jest.useRealTimers());

	/** Starts the transfer of an entry with a photo to `roaster`. It stays at 40%. */
	async function startLargeTransfer() {
		const topic = await device.addTopic();
		const grants = [buildGrant(topic, roaster.person)];
		const content = { visibility: 'public', grants, photoFileName: 'cup.jpg' };
		const entry = await device.addEntry(topic, { Dose: 18 }, content);
		const sendItem = jest.fn(async () => 'delivered');
		sendItem.mockImplementationOnce((_item, reportProgress) => {
			setInterval(() => reportProgress(0.4), 300);
			return new Promise(() => undefined);
		});
		const acceptsItem = ({ destination }) => destination.publicKey === roaster.person.publicKey;
		const route = { acceptsItem, sendItem, onError: jest.fn() };
		createOutboxSender(device.services, route, device.services.transferStore).resume();
		return { topic, entry, sendItem };
	}

	test.each([
		[999, 'queued'],
		[1000, 'delivered'],
	])('%i ms into a photo, a later text is %s', async (elapsedMs, expectedState) => {
		await startLargeTransfer();
		await sendTextMessage(device.services, roaster, 'later');

		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(getMessage('later').state).toBe(expectedState);
	});

	test('an update never overtakes the attachment of its entry', async () => {
		const { topic, entry, sendItem } = await startLargeTransfer();
		const values = buildValues(topic, { Dose: 19 });
		await saveEntry(device.services, { ...entry, values, photoFileName: undefined });

		await jest.advanceTimersByTimeAsync(5000);

		expect(sendItem).toHaveBeenCalledTimes(1);
	});

	test.each([
		[900, []],
		[1200, [0.4]],
	])('after %i ms the published progress is %j', async (elapsedMs, expectedFractions) => {
		await startLargeTransfer();

		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect([...device.services.transferStore.getState().values()]).toEqual(expectedFractions);
	});

	test('a message expires while the app stays open', async () => {
		device.adapters.appLifecycle.setForeground(false);
		device.adapters.appLifecycle.setForeground(true);
		await jest.advanceTimersByTimeAsync(0);
		device.adapters.clock.advanceDays(7);

		await jest.advanceTimersByTimeAsync(60_000);

		expect(getMessage('first').state).toBe('failed');
	});
});
