import { captureScreen } from '@test/browser/capture-screen';
import { expect, test } from '@test/browser/fixtures';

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
