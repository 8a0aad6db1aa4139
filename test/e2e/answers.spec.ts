import { readFile } from 'node:fs/promises';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pressButton } from '@test/browser/page-controls';
import { openPressureReport } from '@test/browser/report-steps';

test('a dot of a comparison leads to its entry', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: `/topic/${getSampleId('Sleep')}`,
	});
	await pressButton(page, 'Compare with…');
	await pressButton(page, /^Water/);
	await expect(page.getByRole('heading', { name: 'Sleep and Water' })).toBeInViewport({
		ratio: 1,
	});
	await expectAccessible(page);

	await page.getByTestId('pair-plot').click();
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /Quality/ })
		.click();

	await expect(page).toHaveURL(/\/entry\//);
});

test('a report is shared as a PDF file', async ({ openPhone }) => {
	const phone = await openPhone();
	await openPressureReport(phone, 5);
	await expect(phone.page.getByText('Summary')).toBeVisible();
	await expectAccessible(phone.page);

	const download = await phone.receiveFile(() => pressButton(phone.page, 'Share PDF'));

	expect(download.suggestedFilename()).toBe('Blood pressure 2027-01-09.pdf');
	expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});
