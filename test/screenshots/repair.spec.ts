import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import { filterByTopic, scrollResults, selectRadio } from '@test/browser/library-steps';

const LONG_PRESS_MS = 700;

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function openTopicMenu(phone, topicName) {
	const topicId = await phone.evaluateInJournal(
		({ store }, name) =>
			[...store.getState().topics.values()].find((row) => row.name === name).id,
		topicName,
	);
	await phone.navigateTo(`/topic/${topicId}`);
	await clickButton(phone.page, 'Topic actions');
}

test('selecting entries', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/library' });
	await filterByTopic(page, 'Lifting');
	await scrollResults(page, 2000);

	await page
		.getByTestId('library-results')
		.getByRole('button')
		.last()
		.click({ delay: LONG_PRESS_MS });
	await expect(page.getByRole('checkbox', { checked: true })).toBeInViewport();
	await captureScreen(page, 'repair-selection');
	await clickButton(page, /^Select all/);
	await clickButton(page, 'Set value');
	await captureScreen(page, 'repair-set-value');
	await clickButton(page, 'Close');
	await clickButton(page, /^Move$/);
	await clickButton(page, 'Body weight');
	await captureScreen(page, 'repair-move');
});

test('changing a unit', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await openTopicMenu(phone, 'Lifting');
	await captureScreen(page, 'repair-topic-menu');

	await clickButton(page, 'Change a unit');
	await clickButton(page, 'lb, pounds');
	await captureScreen(page, 'repair-unit');
	await page.getByRole('textbox', { name: 'New unit' }).fill('plates');
	await page.getByRole('textbox', { name: 'Amount in kg' }).fill('20');
	await captureScreen(page, 'repair-unit-factor');
});

test('merging a value', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await openTopicMenu(phone, 'Lifting');

	await clickButton(page, 'Rename a value');
	await captureScreen(page, 'repair-text-values');
	await clickButton(page, /^Squat/);
	await selectRadio(page, 'Bench press');
	await captureScreen(page, 'repair-merge');
});

test('an archived topic', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	await openTopicMenu(phone, 'Blood pressure');

	await clickButton(phone.page, 'Archive');
	await expect(phone.page.getByText('Archived', { exact: true })).toBeVisible();
	await captureScreen(phone.page, 'repair-archived');
});
