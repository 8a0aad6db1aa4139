import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@/domain/time';
import { exportBackupFile, pickBackupFile } from '@test/browser/backup-steps';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';

test('reminder and export', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await phone.advanceClock(31 * DAY_MS);
	await phone.restartApp();
	await expect(page.getByText('Time for a backup')).toBeVisible();
	await captureScreen(page, 'backup-reminder');

	await phone.restartApp('/settings');
	await phone.evaluateInApp(({ adapters }) => {
		adapters.documentPicker.saveDocument = () => new Promise(() => undefined);
	});
	await page.getByRole('button', { name: 'Export backup' }).click();
	await expect(page.getByText('Finishing your backup…')).toBeVisible();
	await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'backup-exporting');
});

test('a full disk, and checking a backup', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/settings' });
	const { page } = phone;
	const backupPath = await exportBackupFile(phone);
	await phone.restartApp('/restore');
	await phone.evaluateInApp(({ adapters }) => {
		adapters.fileSystem.getFreeByteLength = () => Promise.resolve(0);
	});
	await pickBackupFile(phone, backupPath);
	await expect(page.getByText('Not enough free space')).toBeVisible();
	await captureScreen(page, 'restore-no-space');

	await phone.evaluateInApp(({ adapters }) => {
		adapters.zipArchive.listItems = () => new Promise(() => undefined);
	});
	await pickBackupFile(phone, {
		name: 'tare-backup-2027-01-09.zip',
		mimeType: 'application/zip',
		buffer: await readFile(backupPath),
	});
	await expect(page.getByText('Checking…')).toBeVisible();
	await captureScreen(page, 'restore-checking');
});

test('restore', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		path: '/settings',
		displayName: 'Saturday morning espresso tasting circle',
	});
	const { page } = phone;
	const backupPath = await exportBackupFile(phone);
	await phone.evaluateInJournal(async (journal) => {
		await journal.commitTransaction((transaction) => {
			for (const { id } of transaction.state.entryList.getNewest(12)) {
				transaction.removeRow('entries', id);
				transaction.putRow('deletedEntries', { id, deletedAt: transaction.currentTime });
			}
		});
	});
	await phone.restartApp('/restore');
	await captureScreen(page, 'restore');

	await pickBackupFile(phone, {
		name: 'notes.txt',
		mimeType: 'text/plain',
		buffer: Buffer.from('Notes'),
	});
	await expect(page.getByText('This isn’t a Tare backup')).toBeVisible();
	await captureScreen(page, 'restore-invalid');

	await pickBackupFile(phone, backupPath);
	await expect(page.getByText('Check your backup')).toBeVisible();
	await captureScreen(page, 'restore-merge');

	await page.getByRole('radio', { name: 'Replace' }).click();
	await page.getByRole('button', { name: 'Replace my journal' }).click();
	await captureScreen(page, 'restore-replace');

	await page.getByRole('button', { name: 'Replace', exact: true }).click();
	await expect(page.getByText('Backup restored')).toBeVisible();
	await captureScreen(page, 'restore-result');

	await phone.damageStore();
	await page.getByRole('button', { name: 'Restore a backup' }).click();
	await pickBackupFile(phone, backupPath);
	await expect(page.getByText('Check your backup')).toBeVisible();
	await captureScreen(page, 'restore-recovery');

	const newPhone = await openPhone({ device: 'new', isOnboarded: false });
	await captureScreen(newPhone.page, 'restore-onboarding');
	await newPhone.page.getByRole('button', { name: 'Restore a backup' }).click();
	await pickBackupFile(newPhone, backupPath);
	await newPhone.evaluateInApp(({ adapters }) => {
		adapters.keyValueStorage.setMany = () => new Promise(() => undefined);
	});
	await newPhone.page.getByRole('button', { name: 'Restore my journal' }).click();
	await captureScreen(newPhone.page, 'restore-progress');
});
