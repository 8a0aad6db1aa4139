import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { setNote } from '@/domain/entry-editor/edit-draft';
import { reloadOnTimeZoneChange } from '@/services/app/time-zone-reload';
import { openNewDraft } from '@/services/entry/draft-service';
import { DraftSession } from '@/services/entry/draft-session';
import { saveReminder } from '@/services/reminder/reminder-service';
import { createFakeSystem } from '@test/fakes/fake-system';
import { buildReminderInput } from '@test/support/helper-builders';
import { createTestDevice } from '@test/support/test-device';

import { createNativeSystem } from './native-system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization');

/** Models Hermes, which reads the system's time zone once per runtime. */
async function createDeviceWithTimeZone() {
	const { getTimeZone, reloadApp } = createNativeSystem();
	getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
	const device = await createTestDevice({
		system: { ...createFakeSystem(), getTimeZone, reloadApp },
	});
	reloadOnTimeZoneChange(device.app);
	const reloadedTimeZone = new Promise((resolve) => {
		reloadAppAsync.mockReset().mockImplementation(async () => {
			await device.restartApp();
			resolve(getTimeZone());
		});
	});

	function reopenInTimeZone(timeZone) {
		device.adapters.appLifecycle.setForeground(false);
		getCalendars.mockReturnValue([{ timeZone }]);
		device.adapters.appLifecycle.setForeground(true);
	}

	return { device, reloadedTimeZone, reopenInTimeZone };
}

test('starts a new runtime in the new time zone', async () => {
	const { reloadedTimeZone, reopenInTimeZone } = await createDeviceWithTimeZone();

	reopenInTimeZone('Europe/Paris');

	expect(await reloadedTimeZone).toBe('Europe/Paris');
});

test('keeps running in an unchanged time zone', async () => {
	const { device, reopenInTimeZone } = await createDeviceWithTimeZone();

	reopenInTimeZone('Europe/London');

	expect(device.status.phase).toBe('running');
});

test('keeps a draft that was not stored yet', async () => {
	const { device, reloadedTimeZone, reopenInTimeZone } = await createDeviceWithTimeZone();
	const topic = await device.addTopic();
	const session = new DraftSession(device.services, openNewDraft(device.services, topic), {
		shouldAutosave: true,
	});
	session.open();
	session.updateDraft((draft) => setNote(draft, '18 g in'));

	reopenInTimeZone('Europe/Paris');
	await reloadedTimeZone;

	expect(openNewDraft(device.services, topic).note).toBe('18 g in');
});

test('sets each alarm again, since Android fixes its instant when it is set', async () => {
	const { device, reloadedTimeZone, reopenInTimeZone } = await createDeviceWithTimeZone();
	await saveReminder(device.services, buildReminderInput(await device.addTopic()));
	await device.services.reminders.reconcileSchedule();
	const scheduleReminder = jest.spyOn(device.adapters.notifications, 'scheduleReminder');

	reopenInTimeZone('Europe/Paris');
	await reloadedTimeZone;
	await device.services.reminders.reconcileSchedule();

	expect(scheduleReminder).toHaveBeenCalledTimes(1);
});
