import { expect, test } from '@playwright/test';

import { monitorBrowser } from '@test/browser/browser-monitor';

test('reports a console error', async ({ context, page }) => {
	const { violations } = monitorBrowser(context);

	await page.evaluate(() => console.error('Example'));

	await expect.poll(() => violations).toEqual(['Console error: Example']);
});

test('reports an uncaught error', async ({ context, page }) => {
	const { violations } = monitorBrowser(context);

	await page.setContent('<script>throw new Error("Example")</script>');

	await expect.poll(() => violations).toEqual([expect.stringMatching(/^Page error: .*Example/)]);
});

test('reports a request to an origin that is not allowed', async ({ context, page }) => {
	const { violations } = monitorBrowser(context);

	await page.goto('/', { waitUntil: 'commit' });

	expect(violations).toContain(`Unexpected request: ${page.url()}`);
});
