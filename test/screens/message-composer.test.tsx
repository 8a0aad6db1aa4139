import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listMessages, renderConversation } from '@test/support/conversation';
import { enterText, pressButton, renderApp, settleApp } from '@test/support/render-app';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

let device;
let coach;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createTestDevice();
	coach = await addAbsentPeer(device, 'Coach');
});

test('queues a message for an absent peer', async () => {
	await renderConversation(device, coach);

	await enterText('Message', ' Same route on Sunday? ');
	await pressButton('Send message');

	expect(listMessages(device)).toMatchObject([
		{ text: 'Same route on Sunday?', state: 'queued' },
	]);
});

test('refuses a message of more than 2,000 characters', async () => {
	await renderConversation(device, coach);

	await enterText('Message', 'a'.repeat(2001));

	expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('keeps the typed text after a failed write', async () => {
	await renderConversation(device, coach);
	device.adapters.keyValueStorage.shouldFailWrite = () => true;

	await enterText('Message', 'Hello');
	await pressButton('Send message');

	expect(screen.getByText('Couldn’t send the message')).toBeOnTheScreen();
	expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

describe('while a message is being saved', () => {
	/** Synchronous, so that a pending write cannot finish first. */
	function typeText(text) {
		fireEvent.changeText(screen.getByLabelText('Message'), text);
	}

	function sendText(text) {
		typeText(text);
		fireEvent.press(screen.getByRole('button', { name: 'Send message' }));
	}

	beforeEach(() => renderConversation(device, coach));

	test('keeps the text that is typed next', async () => {
		sendText('Hello');

		typeText('Same');
		await settleApp();

		expect(screen.getByLabelText('Message')).toHaveDisplayValue('Same');
	});

	test('queues the next message after it', async () => {
		sendText('Hello');

		sendText('Same route?');
		await settleApp();

		expect(listMessages(device)).toMatchObject([{ text: 'Hello' }, { text: 'Same route?' }]);
	});

	test('a failure restores its text before the text that is typed next', async () => {
		device.adapters.keyValueStorage.shouldFailWrite = () => true;
		sendText('Hello');

		typeText('Same');
		await settleApp();

		expect(screen.getByLabelText('Message')).toHaveProp('value', 'Hello\nSame');
	});
});

test('sends once after a double tap within one frame', async () => {
	await renderConversation(device, coach);
	await enterText('Message', 'Hello');
	const sendButton = screen.getByRole('button', { name: 'Send message' });

	act(() => {
		fireEvent.press(sendButton);
		fireEvent.press(sendButton);
	});
	await settleApp();

	expect(listMessages(device)).toHaveLength(1);
});

describe('a half-written message', () => {
	test('is there when the conversation is opened again', async () => {
		await renderApp(device, '/people');
		await pressButton('Message Coach');
		await enterText('Message', 'Same route on');

		await pressButton('Back');
		await pressButton('Message Coach');

		expect(screen.getByLabelText('Message')).toHaveDisplayValue('Same route on');
	});

	test('is stored as soon as the app leaves the foreground', async () => {
		await renderConversation(device, coach);
		await enterText('Message', 'Same route on');

		act(() => device.adapters.appLifecycle.setForeground(false));
		await settleApp(0);

		expect([...device.state.conversations.values()]).toMatchObject([
			{ draftText: 'Same route on' },
		]);
	});

	test('is no longer stored once it is sent', async () => {
		await renderConversation(device, coach);
		await enterText('Message', 'Hello');
		await settleApp(500);

		await pressButton('Send message');

		expect([...device.state.conversations.values()]).toMatchObject([{ draftText: undefined }]);
	});
});
