import * as ExpoNotifications from 'expo-notifications';

import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { deleteReminder, saveReminder } from '@/services/reminder/reminder-service';
import { buildReminderInput } from '@test/support/helper-builders';
import { createTestDevice } from '@test/support/test-device';

import { createNativeNotifications } from './native-notifications';

jest.mock('expo-notifications', () => ({
	AndroidImportance: {},
	SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
	cancelScheduledNotificationAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

function getJanuaryTime(day, hour, minute = 0) {
	return new Date(2027, 0, day, hour, minute).getTime();
}

/**
 * Models ExpoSchedulingDelegate.kt: each request has one alarm, which scheduling moves to the
 * trigger's next future time. Returns the alarms' times by id.
 */
function installAlarmModel(clock) {
	const storedIds = new Set();
	const alarmTimeById = new Map();
	library.getAllScheduledNotificationsAsync.mockImplementation(async () =>
		[...storedIds].map((identifier) => ({ identifier })),
	);
	library.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
		const recurrence = { ...trigger, weekday: trigger.weekday && trigger.weekday - 1 };
		storedIds.add(identifier);
		alarmTimeById.set(
			identifier,
			trigger.date ?? getNextOccurrence(recurrence, clock.getTime()),
		);
	});
	library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
		storedIds.delete(identifier);
		alarmTimeById.delete(identifier);
	});
	return alarmTimeById;
}

/** Starts at 09:41 on 9 January, with a daily reminder at 11:00. */
async function createAlarmFixture() {
	library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
	const device = await createTestDevice({ notifications: createNativeNotifications() });
	const { clock } = device.adapters;
	const alarmTimeById = installAlarmModel(clock);
	const topic = await device.addTopic();
	const reminder = await saveReminder(device.services, buildReminderInput(topic));

	async function listAlarmTimes() {
		await device.services.reminders.reconcileSchedule();
		return [...alarmTimeById.values()];
	}

	async function restartAt(timestamp) {
		await listAlarmTimes();
		clock.advanceMs(timestamp - clock.getTime());
		await device.restartApp();
	}

	await listAlarmTimes();
	return { device, topic, reminder, alarmTimeById, listAlarmTimes, restartAt };
}

test('a cold start leaves an overdue alarm to be delivered', async () => {
	const { listAlarmTimes, restartAt } = await createAlarmFixture();

	await restartAt(getJanuaryTime(9, 11, 20));

	expect(await listAlarmTimes()).toEqual([getJanuaryTime(9, 11)]);
});

test('a cold start leaves the overdue alarm that follows a skipped day', async () => {
	const { device, topic, listAlarmTimes, restartAt } = await createAlarmFixture();
	await device.addEntry(topic, { Dose: 18 });

	await restartAt(getJanuaryTime(10, 11, 20));

	expect(await listAlarmTimes()).toContain(getJanuaryTime(10, 11));
});

test('an entry makes the overdue alarm unnecessary', async () => {
	const { device, topic, listAlarmTimes, restartAt } = await createAlarmFixture();
	await restartAt(getJanuaryTime(9, 11, 20));

	await device.addEntry(topic, { Dose: 18 });

	expect(await listAlarmTimes()).toEqual([getJanuaryTime(10, 11)]);
});

test('deleting the reminder cancels its overdue alarm', async () => {
	const { device, reminder, listAlarmTimes, restartAt } = await createAlarmFixture();
	await restartAt(getJanuaryTime(9, 11, 20));

	await deleteReminder(device.services, reminder.id);

	expect(await listAlarmTimes()).toEqual([]);
});

test('an alarm that a force-stop removed is set again once it cannot be overdue', async () => {
	const { device, alarmTimeById, listAlarmTimes, restartAt } = await createAlarmFixture();
	alarmTimeById.clear();
	await restartAt(getJanuaryTime(9, 11, 20));
	await listAlarmTimes();

	device.adapters.clock.advanceMs(getJanuaryTime(9, 12, 5) - getJanuaryTime(9, 11, 20));

	expect(await listAlarmTimes()).toEqual([getJanuaryTime(10, 11)]);
});
