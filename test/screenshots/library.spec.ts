import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import {
	filterByTopic,
	scrollResults,
	selectRadio,
	showResults,
} from '@test/browser/library-steps';
import { setFullyLoaded } from '@test/browser/set-fully-loaded';

test('library views', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });

	for (const view of ['Cards', 'Table', 'Timeline']) {
		await selectRadio(page, view);
		await captureScreen(page, `library-${view.toLowerCase()}`);
	}
	await page.getByLabel('Search entries').fill('matcha');
	await expect(page.getByText('No entries match')).toBeVisible();
	await captureScreen(page, 'library-no-results');
});

test('library with one topic', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });

	await filterByTopic(page, 'Espresso');
	await page.getByRole('button', { name: 'Filter by value' }).click();
	await page.getByRole('button', { name: 'Add filter' }).click();
	await captureScreen(page, 'library-condition');
	await page.getByRole('textbox', { name: 'Value' }).fill('25 s');
	await page.getByRole('button', { name: 'Add filter' }).click();

	await selectRadio(page, 'Timeline');
	await page.getByRole('button', { name: /^Dec 2026/ }).click();
	await captureScreen(page, 'library-month');
	await page.getByRole('button', { name: /15 December 2026, \d/ }).click();
	await captureScreen(page, 'library-topic-timeline');
	await selectRadio(page, 'Table');
	await scrollResults(page, 300);
	await captureScreen(page, 'library-topic-table');
	await page.getByRole('button', { name: 'Sort by Bean' }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'library-topic-table-scrolled');
});

test('library sheets', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });

	await page.getByRole('button', { name: 'Any date' }).click();
	await selectRadio(page, 'Choose dates');
	await selectRadio(page, 'Choose times');
	await captureScreen(page, 'library-dates');
	await selectRadio(page, 'Last 30 days');
	await selectRadio(page, 'Morning');
	await showResults(page);

	await page.getByRole('button', { name: 'Filters' }).click();
	await page.getByRole('checkbox', { name: 'Running' }).click();
	await captureScreen(page, 'library-filters');
	await showResults(page);

	await page.getByRole('button', { name: 'Sort' }).click();
	await selectRadio(page, 'Pace');
	await captureScreen(page, 'library-sort');
});

test('library with long content', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'long-content', path: '/library' });

	await selectRadio(page, 'Timeline');
	await captureScreen(page, 'library-long-timeline');
	await filterByTopic(page, /./);
	await selectRadio(page, 'Table');
	await captureScreen(page, 'library-long-table');
});

test('heat map of a sparse topic', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });

	await filterByTopic(page, 'Running');
	await selectRadio(page, 'Timeline');
	await captureScreen(page, 'library-sparse-timeline');
});

test('heat map of a dense journal', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: '100000-entries', path: '/library' });
	await expect(page.getByText('100,000 entries')).toBeVisible({ timeout: 60_000 });

	await selectRadio(page, 'Timeline');
	await captureScreen(page, 'library-dense-timeline');
});

test('library during the background load', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	const { page } = phone;
	await expect(page.getByText(/^420 entries/)).toBeVisible();
	await setFullyLoaded(phone, false);

	await page.getByRole('tab', { name: 'Library' }).click();
	await captureScreen(page, 'library-loading');
});

test('failed search', async ({ openPhone }) => {
	const { page, evaluateInJournal } = await openPhone({ sampleData: 'year', path: '/library' });
	await expect(page.getByRole('button', { name: 'Select or export' })).toBeVisible();
	await evaluateInJournal(({ store }) => {
		store.getState().entryList.getAll = () => {
			throw new RangeError('out of memory');
		};
	});

	await page.getByLabel('Search entries').fill('crema');
	await expect(page.getByText('Couldn’t search your entries')).toBeVisible();
	await captureScreen(page, 'library-error');
});

test('empty library', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/library' });

	await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
	await captureScreen(page, 'library-empty');
});
