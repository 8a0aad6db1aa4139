import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';

const SCREENS = [
	{ name: 'onboarding', heading: 'Measure anything.', options: { isOnboarded: false } },
	{ name: 'feed', heading: 'Today', options: { sampleData: 'year' } },
	{ name: 'feed-long', heading: 'Feed', options: { sampleData: 'long-content' } },
	{ name: 'feed-empty', heading: 'No entries yet', options: {} },
	{ name: 'not-found', heading: 'Nothing at this link', options: { path: '/unknown' } },
] as const;

for (const { name, heading, options } of SCREENS) {
	test(name, async ({ openPhone }) => {
		const { page } = await openPhone(options);

		await expect(page.getByRole('heading', { name: heading })).toBeVisible();
		await captureScreen(page, name);
	});
}

test('first steps', async ({ openPhone }) => {
	const { page } = await openPhone({ isOnboarded: false });
	await pressButton(page, 'Start my journal');
	await expect(getTextbox(page, 'Display name')).toBeFocused();
	await captureScreen(page, 'onboarding-error');

	await page.keyboard.type('Home barista\n');
	await pressButton(page, 'New topic');
	await pressButton(page, /^Espresso/);
	await pressButton(page, 'Start logging');
	await expect(getTextbox(page, 'Note')).toBeFocused();
	await pressButton(page, 'Close');
	await captureScreen(page, 'feed-empty-with-topic');

	await pressButton(page, 'Log Espresso');
	await getTextbox(page, 'Note').fill('18 g in, 40 g out in 27 s');
	await pressButton(page, 'Save entry');
	await expect(page.getByRole('heading', { name: 'This morning' })).toBeVisible();
	await captureScreen(page, 'entry-detail-first');
});
