import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';

test('Settings', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: '/settings',
		standIns: { confirmResult: 'no-screen-lock' },
	});
	await captureScreen(page, 'settings');

	await page.getByRole('button', { name: 'Display name' }).click();
	await captureScreen(page, 'settings-name');
	await page.getByRole('button', { name: 'Save', exact: true }).click();

	await page.getByRole('button', { name: 'Delete account' }).click();
	await expect(page.getByText('This phone has no screen lock')).toBeVisible();
	await captureScreen(page, 'settings-no-screen-lock');

	await page.getByRole('button', { name: 'Continue' }).click();
	await captureScreen(page, 'settings-delete-account');
});

test('About', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/about' });
	await captureScreen(page, 'about');

	await page.getByRole('button', { name: 'Open-source licences' }).click();
	await expect(page.getByRole('heading', { name: 'Licences' })).toBeVisible();
	await captureScreen(page, 'about-licences');

	await page.getByRole('button', { name: 'dm-serif-display' }).click();
	await expect(page.getByRole('dialog')).toBeVisible();
	await captureScreen(page, 'about-licence-text');
});

test('lock', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/settings' });
	const lockSwitch = phone.page.getByRole('switch', { name: 'App lock' });
	await lockSwitch.click();
	await expect(lockSwitch).toBeChecked();

	await phone.setStandIns({ confirmResult: 'rejected' });
	await phone.restartApp();
	await captureScreen(phone.page, 'lock');
});
