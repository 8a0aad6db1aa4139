import { act, screen } from 'expo-router/testing-library';

import { updateSettings } from '@/services/settings-service';
import { getIdentity, getSettings } from '@/stores/selectors';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

let device;

beforeEach(async () => {
	device = await createTestDevice();
});

test('changes the display name', async () => {
	await renderApp(device, '/settings');

	await pressButton(/Home barista/);
	await enterText('Display name', ' Runner ');
	await pressButton('Save');

	expect(getIdentity(device.state).displayName).toBe('Runner');
});

describe('app lock', () => {
	async function lockDevice() {
		const entry = await device.addEntry(
			await device.addTopic(),
			{},
			{ rawText: 'private note' },
		);
		await updateSettings(device.services, { isAppLockEnabled: true });
		device.adapters.confirm.result = 'rejected';
		await device.restartApp();
		return entry;
	}

	test('turning it on covers the app switcher', async () => {
		await renderApp(device, '/settings');

		await pressControl('switch', 'App lock');

		expect(device.adapters.system.setAppSwitcherCover).toHaveBeenLastCalledWith(true);
	});

	test.each(['rejected', 'no-screen-lock'])('stays off after the result %p', async (result) => {
		device.adapters.confirm.result = result;
		await renderApp(device, '/settings');

		await pressControl('switch', 'App lock');

		expect(getSettings(device.state).isAppLockEnabled).toBe(false);
	});

	test('hides a linked entry until the owner unlocks', async () => {
		const entry = await lockDevice();
		await renderApp(device, `/entry/${entry.id}`);
		expect(screen.queryByText('private note')).toBeNull();

		device.adapters.confirm.result = 'confirmed';
		await pressButton('Unlock');

		expect(screen.getByText('private note')).toBeOnTheScreen();
	});

	test('hides the entry of a tapped notification', async () => {
		const entry = await lockDevice();
		await renderApp(device);

		act(() =>
			device.adapters.notifications.tapNotification({ kind: 'entry', entryId: entry.id }),
		);
		await settleApp();

		expect(screen.getByText('Tare is locked')).toBeOnTheScreen();
		expect(screen.queryByText('private note')).toBeNull();
	});
});

describe('recovery', () => {
	beforeEach(async () => {
		await device.addEntry(await device.addTopic(), { Dose: 18 });
	});

	test('opens the journal on a retry once the key is available again', async () => {
		jest.spyOn(device.adapters.secureStorage, 'getSecret').mockResolvedValueOnce(undefined);
		await device.restartApp();
		await renderApp(device);

		await pressButton('Try again');

		expect(screen.getByRole('button', { name: 'Dose' })).toHaveTextContent(/18 g/);
	});

	test.each([
		['confirmed', 'Dose'],
		['rejected', 'Keep what is readable'],
	])('keeping what is readable, when %s, shows %p', async (result, expectedText) => {
		device.adapters.confirm.result = result;
		device.adapters.keyValueStorage.damageValue('manifest/');
		await device.restartApp();
		await renderApp(device);

		await pressButton(/Keep what is readable/);
		await pressButton('Continue');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
