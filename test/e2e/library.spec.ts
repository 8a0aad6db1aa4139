import type { Locator, Page } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { filterByTopic, scrollResults, selectRadio } from '@test/browser/library-steps';

const YEAR_OPTIONS = { sampleData: 'year', path: '/library' } as const;
const LARGE_OPTIONS = { sampleData: '100000-entries', path: '/library' } as const;
const VIEWS = ['Cards', 'Table', 'Timeline'];
const MAX_MOUNTED_ROW_COUNT = 60;

/** Further than the first page of any view reaches. */
const SCROLL_DISTANCE = 20_000;

/** Every entry's row has its time of day in its name. */
function getRows(page: Page): Locator {
	return page.getByTestId('library-results').getByRole('button', { name: /\d:\d\d/ });
}

/** Resolves once all entries are loaded. */
async function waitForLargeJournal(page: Page): Promise<void> {
	await expect(page.getByText('100,000 entries')).toBeVisible({ timeout: 120_000 });
}

for (const view of VIEWS) {
	test(`the ${view} view is accessible`, async ({ openPhone }) => {
		const { page } = await openPhone(YEAR_OPTIONS);

		await selectRadio(page, view);

		await expectAccessible(page);
	});
}

test('the filter sheet is accessible', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);

	await page.getByRole('button', { name: 'Filters' }).click();

	await expectAccessible(page);
});

test('filters by a calculated field', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	await filterByTopic(page, 'Espresso');
	await selectRadio(page, 'Table');

	await page.getByRole('button', { name: 'Filter by value' }).click();
	await selectRadio(page, 'Ratio');
	await page.getByRole('textbox', { name: 'Value' }).pressSequentially('2.2');
	await page.getByRole('button', { name: 'Add filter' }).click();

	await expect(page.getByRole('button', { name: /Ratio 2\.2/ }).first()).toBeVisible();
	await expect(page.getByRole('button', { name: /Ratio 2\.[01]/ })).toHaveCount(0);
});

test('a second tap on a table header reverses the order', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	await filterByTopic(page, 'Espresso');
	await selectRadio(page, 'Table');

	await page.getByRole('button', { name: 'Sort by Ratio' }).click();
	await page.getByRole('button', { name: 'Sort by Ratio, now descending' }).click();

	await expect(page.getByRole('button', { name: 'Sort by Ratio, now ascending' })).toBeVisible();
	await expect(page.getByRole('button', { name: /Ratio 2\.[2-9]/ })).toHaveCount(0);
});

test('sorting by a text field starts from A', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	await page.getByRole('button', { name: 'Sort' }).click();

	await selectRadio(page, 'Bean');

	await expect(page.getByRole('radio', { name: 'A to Z' })).toBeChecked();
});

test('the date column stays in view while the table scrolls sideways', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	await filterByTopic(page, 'Espresso');
	await selectRadio(page, 'Table');

	await page.getByRole('button', { name: 'Sort by Ratio' }).scrollIntoViewIfNeeded();

	await expect(page.getByRole('button', { name: 'Sort by Dose' })).not.toBeInViewport();
	await expect(page.getByRole('button', { name: 'Sort by Date' })).toBeInViewport();
});

test.describe('a month of the heat map', () => {
	test.use({ viewport: { width: 320, height: 568 } });

	async function openDecember(page: Page): Promise<void> {
		await selectRadio(page, 'Timeline');
		await page.getByRole('button', { name: /^Dec 2026/ }).click();
	}

	test('is accessible', async ({ openPhone }) => {
		const { page } = await openPhone(YEAR_OPTIONS);

		await openDecember(page);

		await expectAccessible(page);
	});

	test('has 44-point days on the narrowest phone', async ({ openPhone }) => {
		const { page } = await openPhone(YEAR_OPTIONS);
		await openDecember(page);

		const targetSize = await page
			.getByRole('button', { name: /15 December 2026, \d+ entr/ })
			.evaluate(({ clientWidth, clientHeight }) => Math.min(clientWidth, clientHeight));

		expect(targetSize).toBeGreaterThanOrEqual(44);
	});
});

test('the search field keeps its focus when new results reset the scroll offset', async ({
	openPhone,
}) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	const searchField = page.getByLabel('Search entries');
	await expect.poll(() => scrollResults(page, 1000)).toBeGreaterThan(900);

	await searchField.fill('e');
	await expect.poll(() => scrollResults(page, 0)).toBeLessThan(900);
	await page.evaluate(() => new Promise(requestAnimationFrame));

	await expect(searchField).toBeFocused();
});

test('clearing the search focuses its field', async ({ openPhone }) => {
	const { page } = await openPhone(YEAR_OPTIONS);
	await page.getByLabel('Search entries').pressSequentially('crema');
	await page.getByLabel('Search entries').blur();

	await page.getByRole('button', { name: 'Clear search' }).click();

	await expect(page.getByLabel('Search entries')).toBeFocused();
});

test.describe('with 100,000 entries', () => {
	test.slow();

	for (const view of VIEWS) {
		test(`the ${view} view mounts a bounded number of rows`, async ({ openPhone }) => {
			const { page } = await openPhone(LARGE_OPTIONS);
			await waitForLargeJournal(page);
			await selectRadio(page, view);

			await expect
				.poll(() => scrollResults(page, 4000), { intervals: [100], timeout: 60_000 })
				.toBeGreaterThan(SCROLL_DISTANCE);

			await expect(getRows(page).first()).toBeVisible();
			expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
		});
	}

	test('the timeline jumps to a day two years ago', async ({ openPhone }) => {
		const { page } = await openPhone(LARGE_OPTIONS);
		await waitForLargeJournal(page);
		await selectRadio(page, 'Timeline');

		await page.getByRole('button', { name: /^Jan,/ }).click();
		await page.getByRole('button', { name: 'Previous year' }).click();
		await page.getByRole('button', { name: 'Previous year' }).click();
		await page.getByRole('button', { name: /14 January 2025, \d+ entries/ }).click();

		await expect(page.getByRole('dialog')).toHaveCount(0);
		await expect(page.getByRole('heading', { name: 'January 2025' })).toBeInViewport();
	});

	test('a search typed at start-up finds every match', async ({ openPhone }) => {
		const { page } = await openPhone(LARGE_OPTIONS);

		await page.getByLabel('Search entries').pressSequentially('espresso');

		await expect(page.getByText('16,667 entries')).toBeVisible({ timeout: 120_000 });
	});
});
