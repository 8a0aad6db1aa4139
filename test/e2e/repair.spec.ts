import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { filterByTopic, selectRadio } from '@test/browser/library-steps';
import { openTemplateTopic } from '@test/browser/topic-steps';

async function clickButtons(page, ...names) {
	for (const name of names) await page.getByRole('button', { name }).last().click();
}

test('an untidy lifting log is merged, corrected and converted', async ({ openPhone }) => {
	const phone = await openPhone();
	const { page } = phone;
	await openTemplateTopic(phone, 'Lifting', [
		['2027-01-02T18:00', { Exercise: 'Bench press', Sets: 3, Reps: 8, Weight: 60 }],
		['2027-01-04T18:00', { Exercise: 'bench', Sets: 3, Reps: 5, Weight: 135 }],
	]);

	await clickButtons(page, 'Topic actions', 'Rename a value', /^bench/);
	await selectRadio(page, 'Bench press');
	await clickButtons(page, 'Merge');
	await expect(page.getByRole('button', { name: /^Bench press.*2 entries/ })).toBeVisible();
	await page.goBack();

	await selectRadio(page, 'Entries');
	await page.getByRole('button', { name: /135/ }).click({ delay: 700 });
	await expectAccessible(page);
	await clickButtons(page, 'Set value');
	await page.getByRole('textbox', { name: 'Value' }).fill('135 lb');
	await clickButtons(
		page,
		'Set in 1 entry',
		'Topic actions',
		'Change a unit',
		'lb, pounds',
		'Change unit',
	);
	await selectRadio(page, 'Table');

	// 24 × 132.3 lb + 15 × 134.99 lb.
	await expect(page.getByLabel(/^Volume 5,200(\.05)? lb Total/)).toBeAttached();
});

test('the note column fits beside the pinned date', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });
	await page.setViewportSize({ width: 320, height: 568 });
	await filterByTopic(page, 'Espresso');
	await selectRadio(page, 'Table');

	const noteCell = page.getByLabel(/^Note /).first();
	await noteCell.evaluate((cell) => cell.scrollIntoView({ inline: 'start', block: 'nearest' }));

	await expect(async () => {
		const dateBox = await page
			.getByLabel(/^Date /)
			.last()
			.boundingBox();
		expect(dateBox.x).toBeGreaterThanOrEqual(0);
		expect((await noteCell.boundingBox()).x).toBeGreaterThanOrEqual(dateBox.x + dateBox.width);
	}).toPass({ timeout: 5000 });
});
