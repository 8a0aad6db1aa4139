import { screen } from 'expo-router/testing-library';

import { deleteAccount } from '@/services/app/app';
import { saveReminder } from '@/services/reminder/reminder-service';
import { buildReminderInput } from '@test/support/helper-builders';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

afterEach(() => jest.restoreAllMocks());

async function changeTheme(device) {
	await renderApp(device, '/settings');
	await pressControl('radio', 'Dark');
}

/** About reads `appVersion` while it renders. Returns the function that ends the failure. */
function makeAboutThrow({ adapters: { system } }) {
	jest.spyOn(console, 'error').mockImplementation(() => undefined);
	const { appVersion } = system;
	system.appVersion = Symbol('not convertible to a string');
	return () => Object.assign(system, { appVersion });
}

describe('a failed action', () => {
	test('says that nothing was lost when a write was rejected', async () => {
		const device = await createTestDevice();
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await changeTheme(device);

		expect(await screen.findByText(/didn’t accept the change. Nothing was lost/)).toBeVisible();
	});

	test('names free space when the disk is full', async () => {
		const device = await createTestDevice();
		device.adapters.keyValueStorage.shouldFailWrite = () => true;
		device.adapters.fileSystem.freeByteLength = 0;

		await changeTheme(device);

		expect(await screen.findByText(/Your phone is out of space/)).toBeVisible();
	});

	test('is logged with its cause', async () => {
		const device = await createTestDevice();
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await changeTheme(device);

		expect(await device.adapters.errorLog.readRecords()).toMatchObject([
			{ errors: [{ name: 'DatabaseWriteError' }, { name: 'Error' }] },
		]);
	});
});

describe('a screen that throws', () => {
	test('is logged', async () => {
		const device = await createTestDevice();
		makeAboutThrow(device);

		await renderApp(device, '/about');

		expect(await device.adapters.errorLog.readRecords()).toMatchObject([
			{ errors: [{ name: 'TypeError' }] },
		]);
	});

	test('renders after Try again', async () => {
		const device = await createTestDevice();
		const endFailure = makeAboutThrow(device);
		await renderApp(device, '/about');

		endFailure();
		await pressButton('Try again');

		expect(await screen.findByRole('heading', { name: 'About' })).toBeVisible();
	});

	test('can be left with Back', async () => {
		const device = await createTestDevice();
		makeAboutThrow(device);
		await renderApp(device, '/about');

		await pressButton('Back');

		expect(await screen.findByText('No entries yet')).toBeVisible();
	});
});

test('shows the error screen when the root layout throws', async () => {
	const device = await createTestDevice();
	jest.spyOn(console, 'error').mockImplementation(() => undefined);
	device.adapters.system.getLocaleSettings = () => ({ locale: 'not a language tag' });

	await renderApp(device);

	expect(await screen.findByText('This screen stopped working')).toBeVisible();
});

describe('the error log', () => {
	test('is empty at first', async () => {
		await renderApp(await createTestDevice(), '/about');

		await pressButton(/^Error log/);

		expect(await screen.findByText('No errors')).toBeVisible();
	});

	test('is copied without the messages of its errors', async () => {
		const device = await createTestDevice();
		device.adapters.errorLog.logError(new RangeError('121/78 after lunch'));
		await renderApp(device, '/error-log');

		await pressButton('Copy error log');

		const [[copiedText]] = device.adapters.clipboard.writeText.mock.calls;
		expect(copiedText).toContain('RangeError\n  at ');
		expect(copiedText).not.toContain('lunch');
	});

	test('is erased with the account', async () => {
		const { app, adapters } = await createTestDevice();
		adapters.errorLog.logError(new Error('failed'));

		await deleteAccount(app);

		expect(await adapters.errorLog.readRecords()).toEqual([]);
	});
});

describe('a reminder that the phone refuses to schedule', () => {
	async function renderRefusedReminder() {
		const device = await createTestDevice();
		const scheduleReminder = jest.spyOn(device.adapters.notifications, 'scheduleReminder');
		scheduleReminder.mockRejectedValue(new Error('alarm limit reached'));
		await saveReminder(device.services, buildReminderInput(await device.addTopic()));
		await renderApp(device, '/alerts');
		return scheduleReminder;
	}

	test('shows a warning', async () => {
		await renderRefusedReminder();

		expect(await screen.findByText('Your reminders may not arrive')).toBeVisible();
	});

	test('loses its warning after a successful retry', async () => {
		const scheduleReminder = await renderRefusedReminder();
		scheduleReminder.mockRestore();

		await pressButton(/^Your reminders may not arrive/);

		expect(screen.queryByText('Your reminders may not arrive')).toBeNull();
	});
});
