import {
	getVisibleText,
	joinCommunity,
	joinTopic,
	pressControl,
} from '@test/browser/community-steps';
import { expectAccessible } from '@test/browser/expect-accessible';
import { test as baseTest, expect } from '@test/browser/fixtures';
import { pairPhones } from '@test/browser/pair-phones';
import type { Phone } from '@test/browser/phone';

import type { CommunityStandIn } from '../../dev/community/start-community-stand-in';

const RUN_NOTE = '5.2 mi in 43:10, hr 152, climb 300 ft';

interface Fixtures {
	/** Its Running topic has Distance (km), Time and Climb (m). */
	readonly club: CommunityStandIn;
	/** Measures in miles and feet, has joined the club's Running topic, and is on its Posts. */
	readonly runner: Phone;
}

const test = baseTest.extend<Fixtures>({
	club: async ({ startCommunity, monitor }, provideFixture) => {
		const club = await startCommunity({ hasSampleMembers: true });
		monitor.allowOrigin(club.url);
		await provideFixture(club);
	},
	runner: async ({ openPhone, club }, provideFixture) => {
		const runner = await openPhone({ displayName: 'Runner', standIns: { locale: 'en-US' } });
		await runner.navigateTo('/topic/new');
		for (const name of [/^Running/, 'Start logging', 'Close'])
			await pressControl(runner.page, name);
		await joinCommunity(runner, club.invitationLink);
		await joinTopic(runner, 'Running');
		await pressControl(runner.page, 'Posts', 'radio');
		await provideFixture(runner);
	},
});

async function writeRun({ page }: Phone): Promise<void> {
	await pressControl(page, 'Post an entry');
	await pressControl(page, 'New entry');
	await page.getByRole('textbox', { name: 'Note' }).fill(RUN_NOTE);
}

async function previewFor({ page }: Phone, ...recipientNames: readonly RegExp[]): Promise<void> {
	await pressControl(page, 'Public', 'radio');
	for (const name of recipientNames) await pressControl(page, name, 'checkbox');
	await pressControl(page, 'Preview');
}

test('a post from New entry is previewed and published in the club’s units', async ({ runner }) => {
	const { page } = runner;
	await writeRun(runner);
	await previewFor(runner, /Post in Running/);

	const preview = page.getByRole('dialog', { name: 'What they get' });
	await expect(preview).toContainText(/8\.37\s*km.*91\.44\s*m/);
	await expect(preview).not.toContainText('Heart rate');
	await expectAccessible(page);
	for (const name of ['Send when I save', 'Save entry', 'Back']) await pressControl(page, name);

	await expect(page.getByRole('button', { name: /You.*8\.37\s*km.*Sent/ })).toBeVisible();
});

test('saving an entry that was started from Posts offers to post it', async ({ runner }) => {
	const { page } = runner;
	await writeRun(runner);

	await pressControl(page, 'Save entry');
	await pressControl(page, 'Make it Public and send');

	await expect(
		page.getByRole('heading', { name: 'Replies · Harbour Coffee Club' }),
	).toBeVisible();
});

test('an edit reaches the coach in miles and the club in kilometres', async ({
	runner,
	openPhone,
}) => {
	const { page } = runner;
	const coach = await openPhone({ device: 'coach', displayName: 'Coach' });
	await pressControl(page, 'Back');
	await pairPhones(runner, coach);
	await pressControl(page, 'Communities', 'radio');
	await pressControl(page, /^Harbour/);
	await writeRun(runner);
	await previewFor(runner, /^Coach/, /Post in Running/);
	for (const name of ['Send when I save', 'Save entry', 'Edit']) await pressControl(page, name);

	await page.getByRole('textbox', { name: 'Note' }).fill('6.2 mi in 50:00');
	for (const name of ['Save changes', 'Back']) await pressControl(page, name);

	await expect(page.getByRole('button', { name: /You.*9\.98\s*km.*Sent/ })).toHaveCount(1);
	await coach.page.getByRole('tab', { name: 'Feed' }).click();
	await expect(coach.page.getByRole('button', { name: /Runner.*6\.2\s*mi/ })).toHaveCount(1);
});

test('a queued post does not show a note that was withheld', async ({ runner, club, monitor }) => {
	const { page } = runner;
	monitor.allowConsoleError(/Failed to load resource|WebSocket/);
	await runner.navigateTo('/entry/new');
	await page.getByRole('textbox', { name: 'Note' }).fill(RUN_NOTE);
	for (const name of ['Save entry', 'Back']) await pressControl(page, name);
	club.setSwitches({ isOffline: true });

	for (const name of ['Post an entry', /^5\.2 mi/]) await pressControl(page, name);
	await page.getByRole('switch', { name: 'Include the note' }).click();
	await pressControl(page, 'Make it Public and send');

	await expect(getVisibleText(page, 'Sends when the community is back')).toBeVisible();
	await expect(page.getByRole('button', { name: /You.*8\.37\s*km/ })).not.toContainText('hr 152');
});
