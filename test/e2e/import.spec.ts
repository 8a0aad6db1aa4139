import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { buildCsvFile, chooseFile, getImportFixturePath } from '@test/browser/import-actions';
import { pressButton } from '@test/browser/page-controls';

test('creates a topic from a workbook', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/import' });
	const { page } = phone;

	await chooseFile(phone, getImportFixturePath('xlsx-title-rows-multiple-sheets.xlsx'));
	await expectAccessible(page);
	await pressButton(page, 'Continue');
	await page.getByLabel('Topic name').fill('Reef tank');
	await expectAccessible(page);
	await pressButton(page, 'Preview rows');
	await expect(page.getByText('8.1 dKH')).toBeVisible();
	await expectAccessible(page);
	await pressButton(page, 'Import 5 rows');
	await expect(page.getByLabel('Added: 5')).toBeVisible();
	await expectAccessible(page);
	await pressButton(page, 'View topic');

	await expect(page.getByRole('heading', { name: 'Reef tank' })).toBeVisible();
});

test('converts units and applies the chosen date order', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		path: `/import?topicId=${getSampleId('Body weight')}`,
	});
	const { page } = phone;

	await chooseFile(phone, buildCsvFile('scale.csv', ['Date;Weight (lbs)', '03/04/2025;150,5']));
	await pressButton(page, 'Continue');
	await page.getByRole('radio', { name: '4 Mar 2025' }).click();
	await expectAccessible(page);
	await pressButton(page, 'Preview rows');

	await expect(page.getByLabel(/4 Mar 2025.*68\.266 kg/)).toBeVisible();
});
