import type { Page } from '@playwright/test';

import { expectAccessible } from '@test/browser/expect-accessible';
import { expect, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';
import { pairPhones, turnOnNearby } from '@test/browser/pair-phones';
import { openPartners, openPersonRow } from '@test/browser/shared-topic-steps';
import { openTemplateTopic, openTopicTab } from '@test/browser/topic-steps';

/** Starts and ends on the topic's screen. */
async function logFeed(page: Page, note: string, { isPrivate = false } = {}): Promise<void> {
	await pressButton(page, 'New entry');
	await getTextbox(page, 'Note').fill(note);
	if (isPrivate) await pressButton(page, 'Don’t send');
	await pressButton(page, 'Save entry');
	await pressButton(page, 'Back');
}

test('two paired phones keep one log', async ({ openPhone }) => {
	const partner = await openPhone({ device: 'partner', displayName: 'Partner' });
	const parent = await openPhone({ displayName: 'Parent' });
	const { page } = parent;
	await pairPhones(parent, partner);
	await openTemplateTopic(parent, 'Baby feeds', [['2027-01-09T05:40', { Amount: 70 }]]);

	await openPartners(page);
	await openPersonRow(page, 'Partner');
	await expectAccessible(page);
	await pressButton(page, 'Send invitation');
	await partner.page.getByRole('button', { name: /^Keep Baby feeds together/ }).click();
	await expectAccessible(partner.page);
	await pressButton(partner.page, 'Accept');
	await expect(page.getByRole('button', { name: /In touch with Partner now/ })).toBeVisible();
	await pressButton(page, 'Back');

	await logFeed(page, '45 ml', { isPrivate: true });
	await logFeed(page, 'bottle, 120ml');
	await logFeed(partner.page, '0.13 l in 10 min');

	await openTopicTab(page, 'Entries');
	await expect(page.getByRole('button', { name: /Partner 130 ml/ })).toBeVisible();
	await expect(page.getByRole('button', { name: /delivered 120 ml/ })).toBeVisible();
	await expect(page.getByText('365 ml').filter({ visible: true })).toBeVisible();
	await expectAccessible(page);
	await openTopicTab(partner.page, 'Entries');
	await expect(partner.page.getByText('250 ml').filter({ visible: true })).toBeVisible();
});

test('pairing from Keep together leads to the invitation', async ({ openPhone }) => {
	const partner = await openPhone({ device: 'partner', displayName: 'Partner' });
	const parent = await openPhone({ displayName: 'Parent' });
	const { page } = parent;
	await turnOnNearby(partner);
	await openTemplateTopic(parent, 'Baby feeds', []);
	await openPartners(page);

	await pressButton(page, 'Pair a phone');
	await pressButton(page, 'Turn on Nearby');
	await page.getByRole('button', { name: /^Pair with/ }).click();
	await pressButton(page, 'They match');
	await pressButton(partner.page, 'They match');
	await pressButton(page, 'Invite Partner');
	await pressButton(page, 'Send invitation');

	await expect(
		partner.page.getByRole('button', { name: /^Keep Baby feeds together/ }),
	).toBeVisible();
});
