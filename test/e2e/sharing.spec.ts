import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { pairPhones } from '@test/browser/pair-phones';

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
