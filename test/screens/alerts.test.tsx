import { act, screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/domain/time';
import { saveHelper } from '@/services/helper/helper-service';
import { saveReminder } from '@/services/reminder/reminder-service';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildAlertInput, buildReminderInput } from '@test/support/helper-builders';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function createDeviceWithTopic() {
	const device = await createTestDevice();
	return { device, topic: await device.addTopic(), notifications: device.adapters.notifications };
}

describe('helper editor', () => {
	test('previews the chosen stat', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await device.addEntry(topic, { Dose: 18 });
		await device.addEntry(topic, { Dose: 19 });
		await renderApp(device, `/topic/${topic.id}/helper`);

		await pressControl('radio', 'Total');

		expect(screen.getByText('37 g')).toBeOnTheScreen();
	});

	test('shows an empty window as having no values, not as 0', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await device.addEntry(topic, { Dose: 18 }, { measuredAt: TEST_START_TIME - 30 * DAY_MS });
		await renderApp(device, `/topic/${topic.id}/helper`);

		await pressControl('radio', 'Total');

		expect(screen.getByText('No values')).toBeOnTheScreen();
	});

	test('says how a threshold in another unit was read', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await renderApp(device, `/topic/${topic.id}/helper?kind=alert`);

		await enterText('Threshold value', '0.02 kg');

		expect(screen.getByText('Read as 20 g')).toBeOnTheScreen();
	});

	test('previews a threshold on a chart of the window', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await device.addEntry(topic, { Dose: 18 });
		await renderApp(device, `/topic/${topic.id}/helper?kind=alert`);

		await enterText('Threshold value', '20');

		expect(screen.getByLabelText(/Dose: 18 g\. Alert above 20 g\.$/)).toBeOnTheScreen();
	});

	test('does not save an alert without a threshold', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await renderApp(device, `/topic/${topic.id}/helper?kind=alert`);

		await pressButton('Save helper');

		expect(screen.getByText('Enter a number, such as 12 g.')).toBeOnTheScreen();
		expect(device.state.helpers.size).toBe(0);
	});

	test.each([
		['Alert', 'granted'],
		['Trend', 'undetermined'],
	])(
		'saving a helper of kind %s leaves the permission %s',
		async (kindLabel, expectedPermission) => {
			const { device, topic, notifications } = await createDeviceWithTopic();
			await renderApp(device, `/topic/${topic.id}/helper?kind=alert`);
			await enterText('Threshold value', '20');

			await pressControl('radio', kindLabel);
			await pressButton('Save helper');

			expect(device.state.helpers.size).toBe(1);
			expect(notifications.permission).toBe(expectedPermission);
		},
	);
});

describe('Alerts screen', () => {
	test('opens the system settings when permission is denied', async () => {
		const { device, notifications } = await createDeviceWithTopic();
		notifications.permission = 'denied';
		await renderApp(device, '/alerts');

		await pressButton('Open Settings');

		expect(device.adapters.system.openSettings).toHaveBeenCalledTimes(1);
	});

	test('shows a permission that was granted in the system settings', async () => {
		const { device, notifications } = await createDeviceWithTopic();
		const { appLifecycle } = device.adapters;
		await renderApp(device, '/alerts');
		act(() => appLifecycle.setForeground(false));
		await settleApp();

		notifications.permission = 'granted';
		act(() => appLifecycle.setForeground(true));
		await settleApp();

		expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
	});

	test('turns an alert off', async () => {
		const { device, topic } = await createDeviceWithTopic();
		const helper = await saveHelper(device.services, buildAlertInput(topic));
		await renderApp(device, '/alerts');

		await pressControl('switch', 'Time above 30 s');

		expect(device.state.helpers.get(helper.id).enabled).toBe(false);
	});

	test('names the limit when one more reminder is turned on', async () => {
		const { device, topic } = await createDeviceWithTopic();
		await saveReminder(device.services, buildReminderInput(topic, { enabled: false }));
		for (let minute = 1; minute <= 7; minute++) {
			await saveReminder(
				device.services,
				buildReminderInput(topic, { minute, weekdays: [1, 2, 3, 4, 5] }),
			);
		}
		await renderApp(device, '/alerts');

		await pressControl('switch', 'Coffee at 11:00');

		expect(await screen.findByText(/can keep 35 reminders on/)).toBeOnTheScreen();
	});
});

test('a reminder that launches the app opens New entry for its topic', async () => {
	const { device, topic, notifications } = await createDeviceWithTopic();
	jest.spyOn(notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
		listener({ kind: 'new-entry', topicId: topic.id });
		return () => undefined;
	});

	await renderApp(device);

	expect(screen).toHavePathnameWithParams(`/entry/new?topicId=${topic.id}`);
});

test('Entry detail compares the headline value with the 30-day average', async () => {
	const { device, topic } = await createDeviceWithTopic();
	await device.addEntry(topic, { Dose: 90 }, { measuredAt: TEST_START_TIME - 30 * DAY_MS });
	await device.addEntry(topic, { Dose: 21 }, { measuredAt: TEST_START_TIME - 29 * DAY_MS });
	const entry = await device.addEntry(topic, { Dose: 18 });

	await renderApp(device, `/entry/${entry.id}`);

	expect(screen.getByText(/1\.5 g under your average/)).toBeOnTheScreen();
});

test('Entry detail names the threshold that the entry meets', async () => {
	const { device, topic } = await createDeviceWithTopic();
	await saveHelper(device.services, buildAlertInput(topic));
	const entry = await device.addEntry(topic, { Time: 35 });

	await renderApp(device, `/entry/${entry.id}`);

	expect(screen.getByText('Time above 30 s')).toBeOnTheScreen();
});
