import { exportBackupFile, pickBackupFile } from '@test/browser/backup-steps';
import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';

test('a backup moves a journal to a new phone', async ({ openPhone }) => {
	const backupPath = await exportBackupFile(
		await openPhone({ sampleData: 'year', path: '/settings' }),
	);
	const phone = await openPhone({ device: 'new', isOnboarded: false });
	const { page } = phone;

	await page.getByRole('button', { name: 'Restore a backup' }).click();
	await pickBackupFile(phone, backupPath);
	await page.getByRole('button', { name: 'Restore my journal' }).click();
	await expect(page.getByText('Backup restored')).toBeVisible();
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Open my journal' }).click();
	await expect(page.getByRole('button', { name: 'Log Espresso' })).toBeVisible();

	await phone.navigateTo('/restore');
	await pickBackupFile(phone, backupPath);
	await expect(page.getByText('There is nothing to add.')).toBeVisible();
	await expectAccessible(page);
});
