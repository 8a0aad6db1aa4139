import type { Locator, Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';
import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { pairPhones } from '@test/browser/pair-phones';
import { seedConversation } from '@test/browser/seed-conversation';
import { waitUntilStable } from '@test/browser/wait-until-stable';

test('counts a message as unread until its conversation is opened', async ({ openPhone }) => {
	const coach = await openPhone({ device: 'coach', displayName: 'Coach' });
	const barista = await openPhone({ displayName: 'Home barista' });
	await pairPhones(barista, coach);
	const { page } = coach;

	await barista.page.getByRole('button', { name: 'Message Coach' }).click();
	await barista.page.getByRole('textbox', { name: 'Message' }).fill('Same route on Sunday?');
	await barista.page.getByRole('button', { name: 'Send message' }).click();
	await expect(page.getByRole('tab', { name: 'People, 1 unread' })).toBeVisible();

	await page.getByRole('radio', { name: 'Messages' }).click();
	await expectAccessible(page);
	await page.getByRole('button', { name: /Home barista.*Same route.*1 unread/ }).click();
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Back' }).click();

	await expect(page.getByRole('tab', { name: 'People', exact: true })).toBeVisible();
});

test.describe('a conversation of 5,000 messages', () => {
	let page: Page;
	let newestMessage: Locator;

	test.beforeEach(async ({ openPhone }) => {
		const phone = await openPhone();
		const messages = Array.from({ length: 5000 }, (_, index) => ({
			text: `Reading ${index + 1}`,
			ageMs: (5000 - index) * 10 * MINUTE_MS,
		}));
		await phone.navigateTo(await seedConversation(phone, { name: 'Coach', messages }));
		page = phone.page;
		newestMessage = page.getByText('Reading 5000');
		await expect(newestMessage).toBeInViewport();
		await waitUntilStable(page);
	});

	async function scrollBack(): Promise<void> {
		await newestMessage.hover();
		await page.mouse.wheel(0, -3000);
		await expect(page.getByRole('button', { name: 'Go to the newest message' })).toBeVisible();
		await expect(newestMessage).not.toBeInViewport();
	}

	test('renders only the rows near the newest', async () => {
		expect(await page.getByText(/^Reading/).count()).toBeLessThan(100);
	});

	test('keeps the newest in view when the keyboard shortens the list', async () => {
		await page.setViewportSize({ width: 390, height: 500 });
		await waitUntilStable(page);

		await expect(newestMessage).toBeInViewport();
	});

	test('returns to the newest on request', async () => {
		await scrollBack();

		await page.getByRole('button', { name: 'Go to the newest message' }).click();

		await expect(newestMessage).toBeInViewport();
	});

	test('returns to the end after sending', async () => {
		await scrollBack();

		await page.getByRole('textbox', { name: 'Message' }).fill('One more');
		await page.getByRole('button', { name: 'Send message' }).click();

		await expect(page.getByLabel('You: One more')).toBeInViewport();
	});
});
