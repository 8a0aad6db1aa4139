import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { reloadOnTimeZoneChange } from '@/services/app/time-zone-reload';
import { enterText, pressButton, renderApp, settleApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

test('a change of time zone reloads the app only once an edited form is closed', async () => {
	const device = await createTestDevice();
	const { appLifecycle, system } = device.adapters;
	const topic = await device.addTopic();
	reloadOnTimeZoneChange(device.app);
	await renderApp(device);
	act(() => router.push(`/topic/${topic.id}/edit`));
	await enterText('Topic name', 'Filter coffee');

	act(() => appLifecycle.setForeground(false));
	system.getTimeZone = () => 'Asia/Tokyo';
	act(() => appLifecycle.setForeground(true));
	await settleApp();

	expect(system.reloadApp).not.toHaveBeenCalled();
	expect(screen.getByDisplayValue('Filter coffee')).toBeVisible();

	act(() => router.back());
	await pressButton('Discard');

	expect(system.reloadApp).toHaveBeenCalledTimes(1);
});
