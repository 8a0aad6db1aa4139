import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';

const TOPIC_PATH = `/topic/${getSampleId('Espresso')}`;

test('adds an alert to a topic and deletes it', async ({ openPhone }) => {
	const { page } = await openPhone({ sampleData: 'year', path: TOPIC_PATH });
	const card = page.getByRole('button', { name: /Dose below 17.5 g/ });
	await page.getByRole('button', { name: 'Add helper' }).click();
	await page.getByRole('radio', { name: 'Alert' }).click();
	await page.getByRole('button', { name: /^Field/ }).click();
	await page.getByRole('radio', { name: 'Dose' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
	await page.getByRole('button', { name: /^Threshold/ }).click();
	await page.getByRole('radio', { name: 'Below', exact: true }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
	await page.getByRole('textbox', { name: 'Threshold value' }).fill('17.5');
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Save helper' }).click();

	await card.click();
	await page.getByRole('button', { name: 'Delete helper' }).click();
	await page.getByRole('button', { name: 'Delete', exact: true }).click();

	await expect(page.getByRole('button', { name: 'Add helper' })).toBeVisible();
	await expect(card).toBeHidden();
});

test('schedules a reminder and lists it under Alerts', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: TOPIC_PATH });
	const { page } = phone;
	await page.getByRole('button', { name: 'Add reminder' }).click();
	await page.getByLabel('Reminder time').fill('14:30');
	await page.getByRole('checkbox', { name: 'Saturday' }).click();
	await page.getByRole('checkbox', { name: 'Sunday' }).click();
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Save reminder' }).click();
	await expect(page.getByRole('dialog')).toBeHidden();

	await phone.navigateTo('/alerts');

	await expect(page.getByRole('switch', { name: 'Espresso at 14:30' })).toBeChecked();
	await expectAccessible(page);
	const { scheduled } = await phone.listNotifications();
	expect(scheduled.filter(({ title }) => title === 'Espresso')).toHaveLength(5);
});
