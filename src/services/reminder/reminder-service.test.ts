import { buildReminderInput } from '@test/support/helper-builders';
import { createTestDevice } from '@test/support/test-device';

import { saveReminder } from './reminder-service';

async function createReminderSaver() {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	return (overrides, reminderId) =>
		saveReminder(device.services, buildReminderInput(topic, overrides), reminderId);
}

/** Seven reminders on five weekdays each reach the limit of 35. */
async function createSaverAtLimit() {
	const saveInput = await createReminderSaver();
	for (let minute = 1; minute <= 7; minute++)
		await saveInput({ minute, weekdays: [1, 2, 3, 4, 5] });
	return saveInput;
}

test('rejects a reminder without weekdays', async () => {
	const saveInput = await createReminderSaver();

	await expect(saveInput({ weekdays: [] })).rejects.toThrow('no-weekdays');
});

test('rejects a second reminder at the same time on a shared weekday', async () => {
	const saveInput = await createReminderSaver();
	await saveInput({ weekdays: [1, 2] });

	await expect(saveInput({ weekdays: [2, 3] })).rejects.toThrow('duplicate-time');
});

test('an edited reminder does not conflict with itself', async () => {
	const saveInput = await createReminderSaver();
	const { id } = await saveInput();

	expect(await saveInput({ weekdays: [1] }, id)).toMatchObject({ id, weekdays: [1] });
});

test('rejects a reminder over the limit', async () => {
	const saveInput = await createSaverAtLimit();

	await expect(saveInput()).rejects.toThrow('limit-exceeded');
});

test('a disabled reminder does not count towards the limit', async () => {
	const saveInput = await createSaverAtLimit();

	expect(await saveInput({ enabled: false })).toMatchObject({ enabled: false });
});
