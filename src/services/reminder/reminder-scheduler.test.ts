import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/domain/time';
import { deleteAccount } from '@/services/app/app';
import { deleteEntry } from '@/services/entry/entry-service';
import { updateSettings } from '@/services/settings-service';
import { deleteTopic, updateTopic } from '@/services/topic/topic-service';
import { buildReminderInput } from '@test/support/helper-builders';
import { createTestDevice } from '@test/support/test-device';

import { deleteReminder, saveReminder } from './reminder-service';

const DUE_TIME = new Date(2027, 0, 9, 11).getTime();
const DAILY_TRIGGER = { kind: 'daily', hour: 11, minute: 0 };
const SATURDAY = 6;

function isTriggerDue(trigger, date) {
	if (trigger.kind === 'once') return trigger.timestamp === date.getTime();
	const isSameTime = trigger.hour === date.getHours() && trigger.minute === date.getMinutes();
	return isSameTime && (trigger.kind === 'daily' || trigger.weekday === date.getDay());
}

function listIntegers(length, getInteger = (index) => index) {
	return Array.from({ length }, (_item, index) => getInteger(index));
}

async function createSchedulerFixture(overrides) {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	const reminder = await saveReminder(device.services, buildReminderInput(topic, overrides));

	/** The fake notifications use only microtasks, so a run has ended by the next macrotask. */
	async function getSchedule() {
		await new Promise(setImmediate);
		return [...device.adapters.notifications.scheduledReminders.values()];
	}

	/** Simulates a closed app: returns the day offset of each delivery at 11:00. */
	async function listDeliveryDays(dayCount) {
		const schedule = await getSchedule();
		return listIntegers(dayCount).flatMap((dayOffset) =>
			schedule
				.filter(({ trigger }) =>
					isTriggerDue(trigger, new Date(2027, 0, 9 + dayOffset, 11)),
				)
				.map(() => dayOffset),
		);
	}

	await getSchedule();
	return { device, topic, reminder, getSchedule, listDeliveryDays };
}

describe('schedule', () => {
	test('an everyday reminder is one repeating notification that opens New entry', async () => {
		const { topic, getSchedule } = await createSchedulerFixture();

		expect(await getSchedule()).toMatchObject([
			{
				title: 'Coffee',
				trigger: DAILY_TRIGGER,
				target: { kind: 'new-entry', topicId: topic.id },
			},
		]);
	});

	test('delivers only on the chosen weekdays', async () => {
		const { listDeliveryDays } = await createSchedulerFixture({ weekdays: [0, 3] });

		expect(await listDeliveryDays(14)).toEqual([1, 4, 8, 11]);
	});

	test('omits the topic name while app lock is on', async () => {
		const { device, getSchedule } = await createSchedulerFixture();

		await updateSettings(device.services, { isAppLockEnabled: true });

		expect(await getSchedule()).toHaveLength(1);
		expect(JSON.stringify(await getSchedule())).not.toContain('Coffee');
	});

	test.each([5, 34, 100])(
		'stays under 64 notifications with %d more skipped reminders',
		async (reminderCount) => {
			const { device, topic, reminder, getSchedule } = await createSchedulerFixture();
			const reminders = listIntegers(reminderCount).map((index) => ({
				...reminder,
				id: randomUUID(),
				hour: 10 + Math.floor(index / 60),
				minute: index % 60,
			}));

			await device.putRows('reminders', reminders);
			await device.addEntry(topic, { Dose: 18 });

			const { length } = await getSchedule();
			expect(length).toBeGreaterThanOrEqual(35);
			expect(length).toBeLessThan(64);
		},
	);
});

describe('skipping', () => {
	test.each([
		['exactly two hours before skips it', -2 * HOUR_MS, [1]],
		['1 ms earlier does not', -2 * HOUR_MS - 1, [0, 1]],
		['dated after it does not', 1, [0, 1]],
	])('an entry %s', async (_title, offsetMs, expectedDays) => {
		const { device, topic, listDeliveryDays } = await createSchedulerFixture();

		await device.addEntry(topic, { Dose: 18 }, { measuredAt: DUE_TIME + offsetMs });

		expect(await listDeliveryDays(2)).toEqual(expectedDays);
	});

	test('an entry in another topic skips nothing', async () => {
		const { device, listDeliveryDays } = await createSchedulerFixture();

		await device.addEntry(await device.addTopic({ name: 'Filter' }), { Dose: 18 });

		expect(await listDeliveryDays(2)).toEqual([0, 1]);
	});

	test('an everyday reminder comes once a day for a year after a skip', async () => {
		const { device, topic, listDeliveryDays } = await createSchedulerFixture();

		await device.addEntry(topic, { Dose: 18 });

		expect(await listDeliveryDays(366)).toEqual(listIntegers(365, (index) => index + 1));
	});

	test('a weekly reminder comes once a week for a year after a skip', async () => {
		const { device, topic, listDeliveryDays } = await createSchedulerFixture({
			weekdays: [SATURDAY],
		});

		await device.addEntry(topic, { Dose: 18 });

		expect(await listDeliveryDays(366)).toEqual(listIntegers(52, (index) => 7 * (index + 1)));
	});

	test('deleting the entry restores the reminder', async () => {
		const { device, topic, getSchedule } = await createSchedulerFixture();
		const entry = await device.addEntry(topic, { Dose: 18 });

		await deleteEntry(device.services, entry.id);

		expect(await getSchedule()).toMatchObject([{ trigger: DAILY_TRIGGER }]);
	});

	test('the next foreground after the skipped time restores the repeating trigger', async () => {
		const { device, topic, getSchedule } = await createSchedulerFixture();
		const { appLifecycle, clock } = device.adapters;
		await device.addEntry(topic, { Dose: 18 });
		appLifecycle.setForeground(false);
		await getSchedule();

		clock.advanceMs(2 * HOUR_MS);
		appLifecycle.setForeground(true);

		expect(await getSchedule()).toMatchObject([{ trigger: DAILY_TRIGGER }]);
	});
});

describe('reconciliation', () => {
	test.each([
		[
			'the reminder is deleted',
			({ device, reminder }) => deleteReminder(device.services, reminder.id),
		],
		[
			'the reminder is disabled',
			({ device, reminder }) =>
				saveReminder(device.services, { ...reminder, enabled: false }, reminder.id),
		],
		['the topic is deleted', ({ device, topic }) => deleteTopic(device.services, topic.id)],
		['the account is deleted', ({ device }) => deleteAccount(device.app)],
	])('cancels the notification when %s', async (_title, applyChange) => {
		const fixture = await createSchedulerFixture();

		await applyChange(fixture);

		expect(await fixture.getSchedule()).toEqual([]);
	});

	test('follows a renamed topic', async () => {
		const { device, topic, getSchedule } = await createSchedulerFixture();

		await updateTopic(device.services, topic.id, { ...topic, name: 'Espresso' });

		expect(await getSchedule()).toMatchObject([{ title: 'Espresso' }]);
	});

	test('schedules listed notifications again at start-up', async () => {
		const { device, getSchedule } = await createSchedulerFixture();
		const scheduleReminder = jest.spyOn(device.adapters.notifications, 'scheduleReminder');

		await device.restartApp();
		await getSchedule();

		expect(scheduleReminder).toHaveBeenCalledTimes(1);
	});

	test('retries a refused notification on the next run', async () => {
		const { device, topic, getSchedule } = await createSchedulerFixture();
		jest.spyOn(device.adapters.notifications, 'scheduleReminder').mockRejectedValueOnce(
			new Error('not authorised'),
		);
		await saveReminder(device.services, buildReminderInput(topic, { hour: 20 }));
		expect(await getSchedule()).toHaveLength(1);

		await device.services.reminders.reconcileSchedule();

		expect(await getSchedule()).toHaveLength(2);
	});

	test('replaces a scheduled reminder when the language changes', async () => {
		const { device, getSchedule } = await createSchedulerFixture();

		await updateSettings(device.services, { language: 'de' });

		expect(await getSchedule()).toMatchObject([{ body: 'Zeit für einen Eintrag.' }]);
	});

	test('does not run for an entry in a topic without reminders', async () => {
		const { device, getSchedule } = await createSchedulerFixture();
		const otherTopic = await device.addTopic({ name: 'Filter' });
		await getSchedule();
		const getScheduledIds = jest.spyOn(device.adapters.notifications, 'getScheduledIds');

		await device.addEntry(otherTopic, { Dose: 18 });
		await getSchedule();

		expect(getScheduledIds).not.toHaveBeenCalled();
	});
});
