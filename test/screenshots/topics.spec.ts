import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { scrollToTop } from '@test/browser/page-controls';
import { setFullyLoaded } from '@test/browser/set-fully-loaded';

const LONG_PRESS_MS = 700;

test('topic list', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/topics' });
	const card = page.getByRole('button', { name: /^Espresso.*entries/ });
	await expect(card).toBeVisible();
	await captureScreen(page, 'topics');

	await card.click({ delay: LONG_PRESS_MS });
	await captureScreen(page, 'topics-menu');

	await page.getByRole('button', { name: 'Delete topic' }).click();
	await captureScreen(page, 'topics-delete');
});

test('topics during the background load', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	const { page } = phone;
	await expect(page.getByText(/^420 entries/)).toBeVisible();
	await setFullyLoaded(phone, false, Date.UTC(2027, 0, 1));
	await captureScreen(page, 'topics-loading');

	await page.getByRole('button', { name: /^Espresso/ }).click();
	await captureScreen(page, 'topic-loading');
});

test('deleted topic', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/deleted' });
	await expect(page.getByText('Topic not found')).toBeVisible();
	await captureScreen(page, 'topic-not-found');
});

test('new topic from a template', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topics' });
	await captureScreen(page, 'topics-empty');

	await page.getByRole('button', { name: 'New topic' }).click();
	await captureScreen(page, 'topic-gallery');

	await page.getByRole('button', { name: /^Espresso/ }).click();
	await captureScreen(page, 'topic-template');

	await page.getByRole('button', { name: 'Start logging' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
	await page.getByRole('button', { name: 'Close' }).click();
	await captureScreen(page, 'topics-no-entries');

	await page.getByRole('button', { name: /^Espresso/ }).click();
	await captureScreen(page, 'topic-no-entries');

	await page.getByRole('button', { name: 'Write an entry' }).click();
	await page.getByRole('textbox', { name: 'Note' }).fill('18 g in, 40 g out in 27 s');
	await page.getByRole('button', { name: 'Save entry' }).click();
	await page.getByRole('button', { name: 'Back' }).click();
	await captureScreen(page, 'topic-one-entry');
});

test('topic editor', async ({ openPhone }) => {
	const { page } = await openPhone({ path: '/topic/new' });
	await page.getByRole('button', { name: 'Start from scratch' }).click();
	await captureScreen(page, 'topic-editor');

	await page.getByRole('button', { name: 'Icon and colour' }).click();
	await captureScreen(page, 'topic-editor-appearance');
	await page.getByRole('button', { name: 'Done' }).click();

	await page.getByRole('button', { name: 'Choose a unit' }).click();
	await captureScreen(page, 'topic-editor-units');
	await page.getByRole('radio', { name: 'kg, kilograms' }).click();

	await page.getByRole('button', { name: 'More options' }).click();
	await page.getByRole('textbox', { name: 'Min' }).fill('500 g');
	await page.getByRole('textbox', { name: 'Max' }).fill('heavy');
	await page.getByRole('button', { name: 'Create topic' }).click();
	await scrollToTop(page.getByRole('heading', { name: 'Fields', exact: true }));
	await captureScreen(page, 'topic-editor-errors');
});

test('topic without a numeric field', async ({ openPhone }) => {
	const { page, navigateTo } = await openPhone({ path: '/topic/new' });
	await page.getByRole('button', { name: 'Start from scratch' }).click();
	await page.getByRole('textbox', { name: 'Topic name' }).fill('Birds');
	await page.getByRole('textbox', { name: 'Field name' }).fill('Species');
	await page.getByRole('radio', { name: 'Text' }).click();
	await page.getByRole('button', { name: 'Create topic' }).click();
	await page.getByRole('textbox', { name: 'Species' }).fill('Goldfinch');
	const topicId = new URL(page.url()).searchParams.get('topicId');
	await page.getByRole('button', { name: 'Save entry' }).click();
	await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
	await navigateTo(`/topic/${topicId}`);
	await captureScreen(page, 'topic-count');
});

test('editor of a topic with entries', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: `/topic/${getSampleId('Running')}/edit`,
	});
	await page.getByRole('button', { name: /^Distance/ }).click();
	await scrollToTop(page.getByRole('heading', { name: 'Fields', exact: true }));
	await captureScreen(page, 'topic-editor-locked');

	await page.getByRole('button', { name: 'Reorder' }).click();
	await scrollToTop(page.getByRole('heading', { name: 'Fields', exact: true }));
	await captureScreen(page, 'topic-editor-reorder');

	await scrollToTop(page.getByRole('heading', { name: 'Headline' }));
	await captureScreen(page, 'topic-editor-headline');

	await page.getByRole('button', { name: /^Pace/ }).click();
	await scrollToTop(page.getByRole('heading', { name: 'Formulas' }));
	await captureScreen(page, 'topic-editor-formula');
});

test('topic with long content', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'long-content', path: '/topics' });
	await captureScreen(phone.page, 'topics-long');

	await phone.navigateTo(`/topic/${getSampleId('Long')}`);
	await captureScreen(phone.page, 'topic-long');

	await phone.navigateTo(`/topic/${getSampleId('Long')}/edit`);
	await captureScreen(phone.page, 'topic-editor-long');
});
