import { MINUTE_MS } from '@/domain/time';
import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pairPhones } from '@test/browser/pair-phones';
import { seedConversation } from '@test/browser/seed-conversation';
import { waitUntilStable } from '@test/browser/wait-until-stable';

test('pairs two phones and shares an entry with its photo', async ({ openPhone }) => {
	const coach = await openPhone({ device: 'coach', displayName: 'Coach' });
	const barista = await openPhone({ sampleData: 'year', displayName: 'Home barista' });
	await pairPhones(barista, coach);
	const { page } = barista;

	await barista.navigateTo(`/entry/${getSampleId('Espresso', 0)}`);
	await page.getByRole('radio', { name: 'Public' }).click();
	await page.getByRole('button', { name: 'Share', exact: true }).click();
	await page.getByRole('checkbox', { name: /Coach/ }).click();
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Preview' }).click();
	await page.getByRole('switch', { name: 'Include the note' }).click();
	await expectAccessible(page);
	await page.getByRole('button', { name: 'Send', exact: true }).click();

	await expect(page.getByText(/^Delivered/)).toBeVisible();
	await coach.page.getByRole('tab', { name: 'Feed' }).click();
	const card = coach.page.getByRole('button', { name: /Espresso.*Home barista/ });
	await expect(card).not.toContainText('Sweeter than yesterday');
	await expect
		.poll(() => card.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
		.toBeGreaterThan(0);
});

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

test('keeps the newest of 5,000 messages in view', async ({ openPhone }) => {
	const phone = await openPhone();
	const { page } = phone;
	const messages = Array.from({ length: 5000 }, (_, index) => ({
		text: `Reading ${index + 1}`,
		ageMs: (5000 - index) * 10 * MINUTE_MS,
	}));
	const newestMessage = page.getByText('Reading 5000');

	await phone.navigateTo(await seedConversation(phone, { name: 'Coach', messages }));
	await expect(newestMessage).toBeInViewport();
	expect(await page.getByText(/^Reading/).count()).toBeLessThan(100);

	// The keyboard shortens the list in the same way.
	await page.setViewportSize({ width: 390, height: 500 });
	await waitUntilStable(page);
	await expect(newestMessage).toBeInViewport();

	await newestMessage.hover();
	await page.mouse.wheel(0, -3000);
	await expect(newestMessage).not.toBeInViewport();
	await page.getByRole('textbox', { name: 'Message' }).fill('One more');
	await page.getByRole('button', { name: 'Send message' }).click();
	await expect(page.getByLabel('You: One more')).toBeInViewport();
});
