import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';

test('salvage and quarantine', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await phone.damageStore();
	await expect(page.getByText('Part of your journal is damaged')).toBeVisible();
	await captureScreen(page, 'recovery-damaged');

	await phone.evaluateInApp(async ({ adapters: { keyValueStorage } }) => {
		const pageKey = (await keyValueStorage.getAllKeys()).find((key) =>
			key.startsWith('topics/'),
		);
		await keyValueStorage.setMany({ [pageKey]: 'AAAA' });
	});
	await page.getByRole('button', { name: 'Keep what is readable' }).click();
	await expect(page.getByText('To set aside')).toBeVisible();
	await captureScreen(page, 'recovery-salvage');

	await page.getByRole('button', { name: 'Continue' }).click();
	await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
	await captureScreen(page, 'recovery-feed');

	await phone.restartApp('/settings');
	const quarantineRow = page.getByRole('button', { name: 'Set aside' });
	await quarantineRow.scrollIntoViewIfNeeded();
	await captureScreen(page, 'recovery-settings');

	await quarantineRow.click();
	await captureScreen(page, 'recovery-quarantine');

	await page.getByRole('button', { name: 'Erase what is set aside' }).click();
	await captureScreen(page, 'recovery-quarantine-erase');
});

test('empty quarantine', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/quarantine' });
	await captureScreen(page, 'recovery-quarantine-empty');
});

test('missing key', async ({ openPhone }) => {
	const phone = await openPhone();
	await phone.deleteDatabaseKey();
	await captureScreen(phone.page, 'recovery-missing-key');
});
