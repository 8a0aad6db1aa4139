import { randomUUID } from 'node:crypto';

import { act, screen } from 'expo-router/testing-library';

import { saveEntry } from '@/services/entry/entry-service';
import { sendTextMessage } from '@/services/message/message-service';
import { setPeerProblem } from '@/services/nearby/nearby-state';
import { expireItems } from '@/services/outbox/outbox-expiry';
import { setTransferFraction } from '@/services/outbox/transfer-store';
import { updateSettings } from '@/services/settings-service';
import {
	receiveDirectPayload,
	receiveUnreadablePayload,
} from '@/services/sharing/receive-direct-payload';
import { shareEntry } from '@/services/sharing/sharing-service';
import { getUnreadCount } from '@/stores/selectors';
import { buildGrant, buildValues } from '@test/support/builders';
import { listMessages, renderConversation } from '@test/support/conversation';
import { pressButton, renderApp, settleApp } from '@test/support/render-app';
import { addAbsentPeer, deliverQueuedItems } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

let device;
let coach;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createTestDevice();
	coach = await addAbsentPeer(device, 'Coach');
});

function receiveText(text) {
	const record = {
		kind: 'text',
		messageId: randomUUID(),
		sentAt: device.adapters.clock.getTime(),
		text,
	};
	return receiveDirectPayload(device.services, coach, { record });
}

test('starts a conversation with a paired person from Messages', async () => {
	await renderApp(device, '/people?section=messages');

	await pressButton('New message');
	await pressButton(/Coach/);

	expect(screen).toHavePathnameWithParams(`/conversation?publicKey=${coach.person.publicKey}`);
});

test('clears the unread count on opening', async () => {
	await receiveText('How did it go?');

	await renderConversation(device, coach);

	expect(getUnreadCount(device.state)).toBe(0);
});

test('cancels a queued message', async () => {
	await sendTextMessage(device.services, coach, 'Hello');
	await renderConversation(device, coach);

	await pressButton('Cancel sending');
	await pressButton('Don’t send');

	expect([device.state.messages.size, device.state.outbox.size]).toEqual([0, 0]);
});

test('queues an expired message again on request', async () => {
	await sendTextMessage(device.services, coach, 'Hello');
	await renderConversation(device, coach);
	device.adapters.clock.advanceDays(7);
	await act(() => expireItems(device.services));

	await pressButton('Send again');

	expect(listMessages(device)).toMatchObject([{ state: 'queued' }]);
});

test.each([
	['confirmed', 0],
	['rejected', 1],
])('deleting with a %s owner check leaves %i messages', async (result, expectedCount) => {
	await receiveText('How did it go?');
	device.adapters.confirm.result = result;
	await renderConversation(device, coach);

	await pressButton('Conversation options');
	await pressButton('Delete conversation');
	await pressButton('Delete');

	expect(listMessages(device)).toHaveLength(expectedCount);
});

test('offers pairing in place of the composer for an unpaired person', async () => {
	coach = { ...coach, person: { kind: 'peer', publicKey: 'b'.repeat(64) } };
	await receiveText('How did it go?');

	await renderConversation(device, coach);

	expect(screen.queryByLabelText('Message')).toBeNull();
	await pressButton('Pair again');
	expect(screen).toHavePathname('/people');
});

test('shows no conversation for an unknown key', async () => {
	await renderApp(device, '/conversation?publicKey=unknown');

	expect(screen.getByText('Conversation not found')).toBeOnTheScreen();
});

test('attaches a private entry once the user makes it Public', async () => {
	const entry = await device.addEntry(await device.addTopic(), { Dose: 18 });
	await renderConversation(device, coach);

	await pressButton('Attach an entry');
	await pressButton(/18 g/);
	await pressButton('Make it Public and send');

	expect(listMessages(device)).toMatchObject([{ entryId: entry.id, state: 'queued' }]);
});

test('shows an attachment without the note that was withheld', async () => {
	const topic = await device.addTopic();
	const grants = [buildGrant(topic, coach.person, { includesNote: false })];
	await device.addEntry(
		topic,
		{ Dose: 18 },
		{ visibility: 'public', grants, rawText: 'Withheld' },
	);

	await renderConversation(device, coach);

	expect(screen.getByText('Dose')).toBeOnTheScreen();
	expect(screen.queryByText('Withheld')).toBeNull();
});

describe('a delivered attachment, while its recipient is away', () => {
	let topic;
	let entry;

	beforeEach(async () => {
		topic = await device.addTopic();
		const grants = [buildGrant(topic, coach.person, { includesNote: false })];
		entry = await device.addEntry(
			topic,
			{ Dose: 18 },
			{ visibility: 'public', grants, rawText: 'Sweet' },
		);
		await deliverQueuedItems(device);
	});

	test('keeps its delivered values through two edits', async () => {
		for (const dose of [19, 20]) {
			await saveEntry(device.services, {
				...entry,
				values: buildValues(topic, { Dose: dose }),
			});
		}

		await renderConversation(device, coach);

		expect(screen.getByRole('button', { name: /18\sg/ })).toBeOnTheScreen();
		expect(screen.getByText('Update waiting to send')).toBeOnTheScreen();
	});

	test('does not gain the note of a repeated attachment', async () => {
		await shareEntry(device.services, entry.id, [buildGrant(topic, coach.person)]);

		await renderConversation(device, coach);

		expect(screen.getAllByText('Sweet')).toHaveLength(1);
	});
});

test.each([
	['not-paired', 'They seem to have unpaired. Pair again to send.'],
	['storage-failed', 'Sends when their phone has free space'],
])('a queued message explains the problem %s', async (problem, expectedText) => {
	await sendTextMessage(device.services, coach, 'Hello');
	setPeerProblem(device.services.nearby.store, coach.person.publicKey, problem);

	await renderConversation(device, coach);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the progress of a slow transfer', async () => {
	await sendTextMessage(device.services, coach, 'Hello');
	const [itemId] = device.state.outbox.keys();
	setTransferFraction(device.services.transferStore, itemId, 0.437);

	await renderConversation(device, coach);

	expect(screen.getByText('Sending… 43%')).toBeOnTheScreen();
});

test('"Delivered" gives the time of delivery', async () => {
	await sendTextMessage(device.services, coach, 'Hello');
	device.adapters.clock.advanceDays(3);
	await deliverQueuedItems(device);

	await renderConversation(device, coach);

	expect(screen.getByText(/^Delivered · Today, /)).toBeOnTheScreen();
});

test('a message that arrives behind App lock stays unread', async () => {
	await renderConversation(device, coach);
	await act(() => updateSettings(device.services, { isAppLockEnabled: true }));
	device.adapters.confirm.result = 'rejected';
	act(() => device.adapters.appLifecycle.setForeground(false));
	act(() => device.adapters.appLifecycle.setForeground(true));

	await act(() => receiveText('How did it go?'));
	await settleApp();

	expect(getUnreadCount(device.state)).toBe(1);
});

test('asks for an update after a record that this version cannot decode', async () => {
	await receiveUnreadablePayload(device.services, coach);

	await renderConversation(device, coach);

	expect(screen.getByText(/^Coach sent something that needs a newer Tare/)).toBeOnTheScreen();
});

describe('People', () => {
	test.each(['nearby', 'messages'])(
		'marks an earlier failed message under %s',
		async (section) => {
			await sendTextMessage(device.services, coach, 'Hello');
			device.adapters.clock.advanceDays(7);
			await expireItems(device.services);
			await receiveText('How did it go?');

			await renderApp(device, `/people?section=${section}`);

			expect(screen.getByText(/1\snot sent$/)).toBeOnTheScreen();
			expect(
				screen.getByRole('tab', { name: 'People, 1 unread, 1 not sent' }),
			).toBeOnTheScreen();
		},
	);

	test('counts a queued entry once after an edit', async () => {
		const topic = await device.addTopic();
		const grants = [buildGrant(topic, coach.person)];
		const entry = await device.addEntry(topic, { Dose: 18 }, { visibility: 'public', grants });
		await saveEntry(device.services, { ...entry, values: buildValues(topic, { Dose: 19 }) });

		await renderApp(device, '/people');

		expect(screen.getByText(/1\swaiting to send$/)).toBeOnTheScreen();
	});
});
