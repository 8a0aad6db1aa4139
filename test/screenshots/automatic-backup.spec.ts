import { DAY_MS } from '@/domain/time';
import { confirmRecoveryCode, readNewestCopy } from '@test/browser/automatic-backup-steps';
import { pickBackupFile } from '@test/browser/backup-steps';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';

/** Changes the display name `dayCount` days later, and waits for the backup that this causes. */
async function backUpLater(phone, dayCount) {
	await phone.advanceClock(dayCount * DAY_MS);
	await phone.evaluateInApp(async ({ statusStore }) => {
		const { journal, backups } = statusStore.getState().services;
		await journal.commitTransaction((transaction) => {
			const [identity] = transaction.getRows('identities');
			transaction.putRow('identities', {
				...identity,
				displayName: `${identity.displayName} `,
			});
		});
		await backups.runBackup();
	});
}

test('the offer and the set-up', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await phone.evaluateInJournal((journal) =>
		journal.commitTransaction((transaction) => transaction.removeRow('settings', 'settings')),
	);
	await expect(page.getByText('Back up automatically?')).toBeVisible();
	await captureScreen(page, 'automatic-backup-offer');

	await pressButton(page, 'Set up');
	await captureScreen(page, 'automatic-backup-introduction');
	await pressButton(page, 'Choose a folder');
	await captureScreen(page, 'automatic-backup-code');

	await phone.evaluateInApp(({ adapters }) => {
		adapters.externalStorage.exportArchive = () => new Promise(() => undefined);
	});
	await page.getByRole('checkbox').click();
	await pressButton(page, 'Turn on');
	await expect(page.getByText('Backing up…')).toBeVisible();
	await captureScreen(page, 'automatic-backup-running');
});

test('copies, and a failure', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/automatic-backup' });
	const { page } = phone;
	await pressButton(page, 'Choose a folder');
	await confirmRecoveryCode(phone);
	for (const dayCount of [28, 1]) await backUpLater(phone, dayCount);
	await phone.restartApp('/automatic-backup');
	await captureScreen(page, 'automatic-backup-on');
	await pressButton(page, 'Recovery code');
	await captureScreen(page, 'automatic-backup-code-sheet');

	await phone.setStandIns({ isExternalStorageMissing: true });
	for (const dayCount of [1, 3]) await backUpLater(phone, dayCount);
	await phone.restartApp();
	await captureScreen(page, 'automatic-backup-feed-warning');
	await pressButton(page, 'Check backup');
	await captureScreen(page, 'automatic-backup-failed');
	await phone.restartApp('/settings');
	await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'automatic-backup-settings-warning');
});

test('restoring a copy', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/automatic-backup' });
	const { page } = phone;
	await pressButton(page, 'Choose a folder');
	await confirmRecoveryCode(phone);
	await phone.navigateTo('/restore');
	await pickBackupFile(phone, await readNewestCopy(phone));
	await getTextbox(page, 'Recovery code').fill('7k2m 9xqd 4hwn b8rt c3vf 6zpa');
	await pressButton(page, 'Open backup');
	await expect(page.getByText(/doesn’t open this backup/)).toBeVisible();
	await captureScreen(page, 'restore-wrong-code');
});

test('the export menu, and a link to an unknown topic', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/library' });
	await pressButton(phone.page, 'Select or export');
	await captureScreen(phone.page, 'library-export-menu');

	await phone.restartApp('/entry/new?topic=Tea');
	await expect(phone.page.getByText('Topic not found')).toBeVisible();
	await captureScreen(phone.page, 'entry-link-unknown-topic');
});
