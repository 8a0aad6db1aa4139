import { DAY_MS } from '@/domain/time';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { openTopicTab } from '@test/browser/topic-steps';

const TOPIC_PATH = `/topic/${getSampleId('Espresso')}`;

test('helpers', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		path: TOPIC_PATH,
		standIns: { notificationPermission: 'denied' },
	});
	const { page } = phone;
	await openTopicTab(page, 'Helpers');
	await captureScreen(page, 'helpers');

	await phone.navigateTo(`/topic/${getSampleId('Blood pressure')}`);
	await expect(page.getByRole('heading', { name: 'Blood pressure' })).toBeVisible();
	await openTopicTab(page, 'Helpers');
	await captureScreen(page, 'helpers-and-reminders');

	await phone.advanceClock(60 * DAY_MS);
	await phone.restartApp(TOPIC_PATH);
	await openTopicTab(page, 'Helpers');
	await captureScreen(page, 'helpers-empty-window');

	await phone.navigateTo(`/entry/new?topicId=${getSampleId('Espresso')}`);
	await page.getByRole('textbox', { name: 'Note' }).fill('18 g in, 40 g out in 35 s');
	await page.getByRole('button', { name: 'Save entry' }).click();
	await expect(page.getByText('Time is 35 s, above 30 s.').last()).toBeVisible();
	await captureScreen(page, 'alert-banner');
});

test('helper editor', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: `${TOPIC_PATH}/helper` });
	await expect(page.getByText('Average · 30 days')).toBeVisible();
	await captureScreen(page, 'helper-editor-stat');

	await page.getByRole('radio', { name: 'Trend' }).click();
	await captureScreen(page, 'helper-editor-trend');

	await page.getByRole('radio', { name: 'Alert' }).click();
	await captureScreen(page, 'helper-editor-no-threshold');
	await page.getByRole('textbox', { name: 'Threshold value' }).fill('30');
	await captureScreen(page, 'helper-editor-alert');

	await page.getByRole('textbox', { name: 'Threshold value' }).fill('');
	await page.getByRole('radio', { name: 'Other' }).click();
	await page.getByRole('textbox', { name: 'Number of days' }).fill('0');
	await page.getByRole('button', { name: 'Save helper' }).click();
	await captureScreen(page, 'helper-editor-errors');
});

test('disabled helper', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: TOPIC_PATH });
	await openTopicTab(page, 'Helpers');
	await page.getByRole('button', { name: /Trend · 30 days/ }).click();
	await page.getByRole('switch', { name: 'Enabled' }).click();
	await captureScreen(page, 'helper-editor-off');

	await page.getByRole('button', { name: 'Delete helper' }).click();
	await captureScreen(page, 'helper-delete');
});

test('alerts and reminders', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/alerts' });
	await captureScreen(page, 'alerts-undetermined');

	await page.getByRole('button', { name: 'Allow notifications' }).click();
	await page.getByRole('button', { name: 'Add reminder' }).click();
	await page.getByRole('radio', { name: 'Espresso' }).click();
	await page.getByLabel('Reminder time').fill('09:42');
	await page.getByRole('checkbox', { name: 'Sunday' }).click();
	await page.getByRole('button', { name: 'Save reminder' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
	await captureScreen(page, 'alerts');

	await page.getByRole('button', { name: 'Espresso at' }).click();
	await captureScreen(page, 'reminder-sheet');
});

test('reminder at a time that is already used', async ({ openPhone }) => {
	const { page } = await openPhone({
		sampleData: 'year',
		path: `/topic/${getSampleId('Blood pressure')}`,
	});
	await openTopicTab(page, 'Helpers');
	await page.getByRole('button', { name: 'Add reminder' }).click();
	await page.getByLabel('Reminder time').fill('06:30');
	await page.getByRole('button', { name: 'Save reminder' }).click();
	await captureScreen(page, 'reminder-error');
});

test('alerts without topics or permission', async ({ openPhone }) => {
	const { page } = await openPhone({
		path: '/alerts',
		standIns: { notificationPermission: 'denied' },
	});
	await captureScreen(page, 'alerts-empty-denied');
});

test('helpers with long content', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'long-content',
		path: `/topic/${getSampleId('Long')}`,
		standIns: { notificationPermission: 'granted' },
	});
	const { page } = phone;
	await openTopicTab(page, 'Helpers');
	await captureScreen(page, 'helpers-long');

	await page.getByRole('button', { name: /Met by/ }).click();
	await captureScreen(page, 'helper-editor-long');

	await phone.navigateTo('/alerts');
	await captureScreen(page, 'alerts-long');
});
