import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';

test('error log', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/error-log' });
	await expect(phone.page.getByText('No errors')).toBeVisible();
	await captureScreen(phone.page, 'error-log-empty');

	await phone.restartApp('/settings');
	await phone.setStandIns({ isStorageWriteFailing: true });
	await phone.page.getByRole('radio', { name: 'Dark' }).click();
	await expect(phone.page.getByText('Nothing was lost')).toBeVisible();
	await phone.setStandIns({ isStorageWriteFailing: false });
	await phone.restartApp('/error-log');
	await expect(phone.page.getByText('DatabaseWriteError')).toBeVisible();
	await captureScreen(phone.page, 'error-log');
});

test('a screen that throws', async ({ openPhone, monitor }) => {
	monitor.allowConsoleError(/Symbol/);
	const phone = await openPhone();
	await phone.evaluateInApp(({ adapters }) => {
		Object.assign(adapters.system, { appVersion: Symbol('not convertible to a string') });
	});

	await phone.navigateTo('/about');

	await expect(phone.page.getByText('This screen stopped working')).toBeVisible();
	await captureScreen(phone.page, 'error-screen');
});
