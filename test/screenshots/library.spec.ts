import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import {
	filterByTopic,
	scrollResults,
	selectRadio,
	showResults,
} from '@test/browser/library-steps';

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
	await page.getByRole('button', { name: /15 December 2026, \d/ }).click();
	await captureScreen(page, 'library-topic-timeline');
	await selectRadio(page, 'Table');
	await scrollResults(page, 300);
	await captureScreen(page, 'library-topic-table');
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

test('empty library', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/library' });

	await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
	await captureScreen(page, 'library-empty');
});
