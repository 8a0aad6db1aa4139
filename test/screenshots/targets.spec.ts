import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { scrollToTop } from '@test/browser/page-controls';
import { chooseOption, openTemplateTopic, openTopicTab } from '@test/browser/topic-steps';

function getTopicPath(topicName: string) {
	return `/topic/${getSampleId(topicName)}`;
}

test('weekly target', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: getTopicPath('Running') });
	await expect(page.getByText('Weeks on target')).toBeAttached();
	await captureScreen(page, 'target-week');

	await scrollToTop(page.getByText('Distance per week'));
	await captureScreen(page, 'target-week-figures');

	await page.getByRole('button', { name: 'Back', exact: true }).click();
	await captureScreen(page, 'target-tiles');
});

test('ranges of a pair', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: getTopicPath('Blood pressure') });
	await expect(page.getByText('In your range').first()).toBeAttached();
	await captureScreen(page, 'target-range');
});

test('target editor', async ({ openPhone }) => {
	const phone = await openPhone({ standIns: { notificationPermission: 'granted' } });
	const { page } = phone;
	await openTemplateTopic(phone, 'Reef tank', [
		['2027-01-04T19:00', { Alkalinity: 8.4, Calcium: 430, Magnesium: 1320 }],
		['2027-01-08T19:00', { Alkalinity: 7.6, Calcium: 465, Magnesium: 1310 }],
	]);
	await openTopicTab(page, 'Helpers');
	await page.getByRole('button', { name: /^Set targets/ }).click();
	await page.getByLabel('Alkalinity: At least').fill('8');
	await page.getByLabel('Alkalinity: At most').fill('9');
	await page.getByRole('switch', { name: 'Alert outside 8–9 dKH' }).click();
	await page.getByLabel('Calcium: At least').fill('400');
	await page.getByLabel('Calcium: At most').fill('45');
	await page.getByRole('button', { name: 'Save targets' }).click();
	await captureScreen(page, 'target-editor-error');

	await page.getByLabel('Calcium: At most').fill('450');
	await captureScreen(page, 'target-editor');

	await page.getByRole('button', { name: 'Save targets' }).click();
	await expect(page.getByRole('button', { name: /^Calcium/ })).toBeVisible();
	await captureScreen(page, 'target-list');
});

test('table with values outside their range', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: getTopicPath('Reef tank') });
	await openTopicTab(page, 'Entries');
	await page.getByRole('radio', { name: 'Table' }).click();
	await page.getByRole('img', { name: 'Below your range' }).first().scrollIntoViewIfNeeded();
	await captureScreen(page, 'target-marks-table');
});

test('cards with values outside their range', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: getTopicPath('Reef tank') });
	await openTopicTab(page, 'Entries');
	const card = page.getByRole('button', { name: /your range/ }).first();
	await card.scrollIntoViewIfNeeded();
	await captureScreen(page, 'target-marks-cards');

	await card.click();
	await captureScreen(page, 'target-marks-entry');
});

test('targets with long content', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'long-content', path: getTopicPath('Long') });
	await captureScreen(page, 'target-long');

	await page.getByRole('button', { name: /This month’s average/ }).click();
	await captureScreen(page, 'target-editor-long');
});

test('helper that counts one name', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: `${getTopicPath('Lifting')}/helper`,
	});
	await chooseOption(page, /^Field/, 'Entry count');
	await chooseOption(page, /^Exercise/, 'Squat');
	await page.getByRole('radio', { name: 'This month' }).click();
	await captureScreen(page, 'helper-editor-count');
});
