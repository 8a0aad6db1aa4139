import { act, screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { buildAlertInput } from '@test/support/helper-builders';
import { enterText, pressButton, renderApp, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const BANNER_TEXT = 'Time is 35 s, above 30 s.';

async function createAlertFixture(permission) {
	const device = await createTestDevice();
	const { notifications } = device.adapters;
	notifications.permission = permission;
	const topic = await device.addTopic();
	const helper = await saveHelper(device.services, buildAlertInput(topic));
	return { device, notifications, topic, helper };
}

async function saveNewEntry({ device, topic }, timeText) {
	await renderApp(device, `/entry/new?topicId=${topic.id}`);
	await enterText('Time', timeText);
	await pressButton('Save entry');
}

test('a value of 35 fires an alert set to more than 30', async () => {
	const fixture = await createAlertFixture('granted');
	const { device, notifications, helper } = fixture;

	await saveNewEntry(fixture, '35');

	expect(notifications.shownAlerts).toHaveLength(1);
	expect(device.state.helpers.get(helper.id).lastFiredAt).toBe(device.adapters.clock.getTime());
	expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('shows only a banner when notifications are denied', async () => {
	const fixture = await createAlertFixture('denied');

	await saveNewEntry(fixture, '35');

	expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
	expect(fixture.notifications.shownAlerts).toEqual([]);
});

test('tapping the notification opens the entry', async () => {
	const fixture = await createAlertFixture('granted');
	const { device, notifications } = fixture;
	await saveNewEntry(fixture, '35');
	await pressButton('Back');

	act(() => notifications.tapNotification(notifications.shownAlerts[0].target));
	await settleApp();

	const [entry] = device.state.entryList.getAll();
	expect(screen).toHavePathname(`/entry/${entry.id}`);
});

test('editing an entry fires no alert', async () => {
	const { device, notifications, topic } = await createAlertFixture('granted');
	const entry = await device.addEntry(topic, { Time: 27 });
	await renderApp(device, `/entry/${entry.id}/edit`);

	await enterText('Time', '35');
	await pressButton('Save changes');

	expect(device.state.entries.get(entry.id).revision).toBe(2);
	expect(notifications.shownAlerts).toEqual([]);
});
