import type { Page } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { openTopicTab } from '@test/browser/topic-steps';

const TOPIC_PATH = `/topic/${getSampleId('Espresso')}`;
const TOPIC_OPTIONS = { sampleData: 'year', path: TOPIC_PATH } as const;

async function addWeekdayReminder(page: Page): Promise<void> {
	await page.getByRole('button', { name: 'Add reminder' }).click();
	await page.getByLabel('Reminder time').fill('14:30');
	await page.getByRole('checkbox', { name: 'Saturday' }).click();
	await page.getByRole('checkbox', { name: 'Sunday' }).click();
	await page.getByRole('button', { name: 'Save reminder' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new alert appears on its topic’s screen', async ({ openPhone }) => {
	const { page } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');
	await page.getByRole('button', { name: 'Add helper' }).click();
	await page.getByRole('radio', { name: 'Alert' }).click();
	await page.getByRole('button', { name: /^Field/ }).click();
	await page.getByRole('radio', { name: 'Dose' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
	await page.getByRole('radio', { name: 'Below', exact: true }).click();
	await page.getByRole('textbox', { name: 'Threshold value' }).pressSequentially('17.5');

	await page.getByRole('button', { name: 'Save helper' }).click();

	await expect(page.getByRole('button', { name: /Dose below 17.5 g/ })).toBeVisible();
});

test('a deleted alert leaves its topic’s screen', async ({ openPhone }) => {
	const { page } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');
	const card = page.getByRole('button', { name: /Time above 30 s/ });
	await card.click();

	await page.getByRole('button', { name: 'Delete helper' }).click();
	await page.getByRole('button', { name: 'Delete', exact: true }).click();

	await expect(page.getByRole('button', { name: 'Add helper' })).toBeVisible();
	await expect(card).toBeHidden();
});

test('typing after choosing Other replaces the number of days', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: `${TOPIC_PATH}/helper` });
	await page.getByRole('radio', { name: 'Other' }).click();
	await expect(page.getByRole('textbox', { name: 'Number of days' })).toBeFocused();

	await page.keyboard.type('14');

	await expect(page.getByText('Average · 14 days')).toBeVisible();
});

test('a reminder for five weekdays schedules five notifications', async ({ openPhone }) => {
	const { page, listNotifications } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');

	await addWeekdayReminder(page);

	await expect
		.poll(async () =>
			(await listNotifications()).scheduled.filter(({ title }) => title === 'Espresso'),
		)
		.toHaveLength(5);
});

test('a new reminder is listed under Alerts', async ({ openPhone }) => {
	const { page, navigateTo } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');
	await addWeekdayReminder(page);

	await navigateTo('/alerts');

	await expect(page.getByRole('switch', { name: 'Espresso at 14:30' })).toBeChecked();
});

test('the alert editor is accessible', async ({ openPhone }) => {
	const { page } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');

	await page.getByRole('button', { name: /Time above 30 s/ }).click();

	await expectAccessible(page);
});

test('the reminder sheet is accessible', async ({ openPhone }) => {
	const { page } = await openPhone(TOPIC_OPTIONS);
	await openTopicTab(page, 'Helpers');

	await page.getByRole('button', { name: 'Add reminder' }).click();

	await expectAccessible(page);
});

test('the Alerts screen is accessible', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: '/alerts' });

	await expectAccessible(page);
});
