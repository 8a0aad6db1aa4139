import type { Locator, Page } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { filterByTopic, scrollResults, selectRadio } from '@test/browser/library-steps';

const MAX_MOUNTED_ROW_COUNT = 60;

/** Further than the first page of any view reaches. */
const SCROLL_DISTANCE = 20_000;

/** Every entry's row has its time of day in its name. */
function getRows(page: Page): Locator {
	return page.getByTestId('library-results').getByRole('button', { name: /\d:\d\d/ });
}

test('every view and the filter sheet are accessible', async ({ openPhone }) => {
	test.slow();
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });

	for (const view of ['Cards', 'Table', 'Timeline']) {
		await selectRadio(page, view);
		await expectAccessible(page);
	}
	await page.getByRole('button', { name: 'Filters' }).click();
	await expectAccessible(page);
});

test('filters by a calculated field and sorts on a header tap', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });
	await filterByTopic(page, 'Espresso');
	await page.getByRole('button', { name: 'Filter by value' }).click();
	await selectRadio(page, 'Ratio');
	await page.getByRole('textbox', { name: 'Value' }).fill('2.2');
	await page.getByRole('button', { name: 'Add filter' }).click();
	await selectRadio(page, 'Table');

	await page.getByRole('button', { name: 'Sort by Ratio' }).click();
	await page.getByRole('button', { name: 'Sort by Ratio, now descending' }).click();

	await expect(page.getByRole('button', { name: /Ratio 2\.20/ }).first()).toBeVisible();
	await expect(page.getByRole('button', { name: /Ratio 2\.[01]/ })).toHaveCount(0);
});

test('the search field keeps its focus when new results reset the scroll offset', async ({
	openPhone,
}) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });
	const searchField = page.getByLabel('Search entries');
	await expect.poll(() => scrollResults(page, 1000)).toBeGreaterThan(900);

	await searchField.fill('e');
	await expect.poll(() => scrollResults(page, 0)).toBeLessThan(900);
	await page.evaluate(() => new Promise(requestAnimationFrame));

	await expect(searchField).toBeFocused();
});

test('mounts a bounded number of rows with 100,000 entries', async ({ openPhone }) => {
	test.slow();
	const { page } = await openPhone({ sampleData: '100000-entries', path: '/library' });
	await expect(page.getByText('100,000 entries')).toBeVisible({ timeout: 60_000 });

	for (const view of ['Cards', 'Table', 'Timeline']) {
		await test.step(`scrolls the ${view} view past its first page`, async () => {
			await selectRadio(page, view);
			await expect
				.poll(() => scrollResults(page, 4000), { intervals: [100], timeout: 60_000 })
				.toBeGreaterThan(SCROLL_DISTANCE);
			await expect(getRows(page).first()).toBeVisible();
			expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
		});
	}

	await test.step('jumps nine years back', async () => {
		await page.getByLabel('Jump to a day').fill('2018-03-14');
		await expect(page.getByRole('heading', { name: 'March 2018' })).toBeVisible();
		expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
	});

	await test.step('searches as the user types', async () => {
		await page.getByLabel('Search entries').pressSequentially('espresso');
		await expect(page.getByText('16,667 entries')).toBeVisible();
	});
});
