import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';

test('Settings and About are accessible', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/settings' });
	await expectAccessible(page);

	await page.getByRole('button', { name: 'About' }).click();

	await expect(page.getByText('No medical advice')).toBeVisible();
	await expectAccessible(page);
});

test('About leads to the text of a licence', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/about' });

	await page.getByRole('button', { name: 'Open-source licences' }).click();
	await page.getByRole('button', { name: 'dm-serif-display' }).click();

	await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});

test('the chosen theme survives a restart', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/settings' });
	await phone.page.getByRole('radio', { name: 'Dark' }).click();
	await expect(phone.page.getByRole('radio', { name: 'Dark' })).toBeChecked();

	await phone.restartApp();

	await expect(phone.page.locator('html')).toHaveClass(/dark/);
});

test('deleting the account leads through Onboarding to an empty Feed', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/settings' });

	await page.getByRole('button', { name: 'Delete account' }).click();
	await page.getByLabel('Type DELETE to confirm').fill('DELETE');
	await page.getByRole('button', { name: 'Erase everything' }).click();
	await page.getByRole('textbox', { name: 'Display name' }).fill('Runner');
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Start my journal' }).click();

	await expect(page.getByText('No entries yet')).toBeVisible();
});
