import * as ExpoNotifications from 'expo-notifications';

import { describeOnPlatform } from '@test/native/describe-on-platform';

import { createNativeNotifications } from './native-notifications';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { DEFAULT: 5, HIGH: 6 },
	SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
	addNotificationResponseReceivedListener: jest.fn(),
	cancelAllScheduledNotificationsAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const target = { kind: 'new-entry', topicId: 'topic-id' };
const content = { title: 'Blood pressure', body: 'Time to log a reading.', target };
const subscription = { remove: jest.fn() };
let notifications;

function buildResponse(data) {
	return { notification: { request: { content: { data } } } };
}

function emitTap(data) {
	const [handleResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
	handleResponse(buildResponse(data));
}

beforeEach(() => {
	jest.clearAllMocks();
	library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
	library.getLastNotificationResponse.mockReturnValue(null);
	library.clearLastNotificationResponse.mockImplementation(() => {
		library.getLastNotificationResponse.mockReturnValue(null);
	});
	library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
	library.requestPermissionsAsync.mockResolvedValue({ granted: true });
	notifications = createNativeNotifications();
});

describe('permission', () => {
	test.each([
		['granted', { status: 'granted', granted: true, canAskAgain: true }],
		['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
		['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
		['denied', { status: 'denied', granted: false, canAskAgain: false }],
	])('is %s for %j', async (expected, response) => {
		library.getPermissionsAsync.mockResolvedValue(response);

		expect(await notifications.getPermission()).toBe(expected);
	});

	test('is denied when the user declines a prompt that could be shown again', async () => {
		library.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

		expect(await notifications.requestPermission()).toBe('denied');
	});

	describeOnPlatform('android', () => {
		test('is requested only after a channel exists', async () => {
			await notifications.requestPermission('Alerts');

			const [channelCallOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
			const [requestCallOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
			expect(channelCallOrder).toBeLessThan(requestCallOrder);
		});
	});
});

describe('scheduling', () => {
	test('shows notifications while the app is open', async () => {
		const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

		expect(await handleNotification()).toMatchObject({
			shouldShowBanner: true,
			shouldShowList: true,
		});
	});

	test('shows an alert immediately, with its target', async () => {
		await notifications.showAlert(content);

		expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
			content: { title: content.title, body: content.body, data: target, sound: true },
			trigger: { channelId: 'alerts' },
		});
	});

	test.each([
		[
			{ kind: 'once', timestamp: 1_800_000_000_000 },
			{ type: 'date', date: 1_800_000_000_000 },
		],
		[
			{ kind: 'daily', hour: 7, minute: 30 },
			{ type: 'daily', hour: 7, minute: 30 },
		],
		[
			{ kind: 'weekly', weekday: 0, hour: 7, minute: 30 },
			{ type: 'weekly', weekday: 1, hour: 7, minute: 30 },
		],
	])('schedules the trigger %j as %j', async (trigger, expectedTrigger) => {
		await notifications.scheduleReminder({ ...content, id: 'reminder-id', trigger });

		expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
			identifier: 'reminder-id',
			trigger: { ...expectedTrigger, channelId: 'reminders' },
		});
	});

	describeOnPlatform('android', () => {
		test('gives the channel the name that the notification carries', async () => {
			await notifications.showAlert({ ...content, channelName: 'Alertes' });

			expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
				name: 'Alertes',
				importance: library.AndroidImportance.HIGH,
			});
		});
	});

	test('lists the ids of scheduled reminders', async () => {
		library.getAllScheduledNotificationsAsync.mockResolvedValue([
			{ identifier: 'reminder-id' },
		]);

		expect(await notifications.getScheduledIds()).toEqual(['reminder-id']);
	});

	test('clears both scheduled and delivered notifications', async () => {
		await notifications.clearNotifications();

		expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
		expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
	});
});

describe('taps', () => {
	const listener = jest.fn();

	test('reports the target of a tapped notification', () => {
		notifications.subscribeToTaps(listener);

		emitTap(target);

		expect(listener.mock.calls).toEqual([[target]]);
	});

	test('reports the tap that launched the app to the first subscription only', () => {
		library.getLastNotificationResponse.mockReturnValue(buildResponse(target));

		notifications.subscribeToTaps(listener);
		notifications.subscribeToTaps(listener);

		expect(listener.mock.calls).toEqual([[target]]);
	});

	test('ignores a notification with an unknown target', () => {
		notifications.subscribeToTaps(listener);

		emitTap({ kind: 'unknown' });

		expect(listener).not.toHaveBeenCalled();
	});

	test('removes the native listener on unsubscribe', () => {
		const unsubscribe = notifications.subscribeToTaps(listener);

		unsubscribe();

		expect(subscription.remove).toHaveBeenCalledTimes(1);
	});
});
