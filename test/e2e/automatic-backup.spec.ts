import { confirmRecoveryCode, readNewestCopy } from '@test/browser/automatic-backup-steps';
import { pickBackupFile } from '@test/browser/backup-steps';
import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';

test('an automatic copy and its code move a journal to a new phone', async ({ openPhone }) => {
	const lostPhone = await openPhone({ sampleData: 'year', path: '/automatic-backup' });
	await pressButton(lostPhone.page, 'Choose a folder');
	const codeText = await lostPhone.page.getByRole('img', { name: /^Recovery code/ }).innerText();
	await expectAccessible(lostPhone.page);
	await confirmRecoveryCode(lostPhone);
	await expectAccessible(lostPhone.page);

	const newPhone = await openPhone({ device: 'new', isOnboarded: false, path: '/restore' });
	const { page } = newPhone;
	await pickBackupFile(newPhone, await readNewestCopy(lostPhone));
	await getTextbox(page, 'Recovery code').fill(codeText);
	await pressButton(page, 'Open backup');
	await pressButton(page, 'Restore my journal');

	await expect(page.getByText('Backup restored')).toBeVisible();
});
