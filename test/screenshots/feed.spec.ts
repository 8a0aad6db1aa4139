import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { getTextbox, pressButton } from '@test/browser/page-controls';
import { setFullyLoaded } from '@test/browser/set-fully-loaded';
import { suspendUndoTimeout } from '@test/browser/suspend-undo-timeout';

const LONG_PRESS_MS = 700;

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

test('first tap', async ({ openPhone }) => {
	const { page } = await openPhone();
	await pressButton(page, /^Water/);
	await captureScreen(page, 'feed-template');

	await pressButton(page, 'Start logging');
	await suspendUndoTimeout(page);
	await pressButton(page, /^Add .* to Water/);
	await pressButton(page, /^Add .* to Water/);
	await pressButton(page, /^Water 2 entries/);
	await captureScreen(page, 'feed-undo');
});

test('tiles', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	const { page } = phone;
	await expect(page.getByText('420 entries')).toBeVisible();
	await setFullyLoaded(phone, false, Date.UTC(2027, 0, 9, 6));
	await page.getByRole('tab', { name: 'Feed' }).click();
	await expect(page.getByText('Loading…').first()).toBeVisible();
	await captureScreen(page, 'feed-tiles-loading');

	await setFullyLoaded(phone, true);
	const tile = page.getByRole('button', { name: 'Log Sleep' });
	await tile.scrollIntoViewIfNeeded();
	await captureScreen(page, 'feed-second-page');

	await tile.click({ delay: LONG_PRESS_MS });
	await captureScreen(page, 'feed-tile-menu');
});

test('ranks in entry detail', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	for (const [topicName, name] of [
		['Lifting', 'entry-detail-record'],
		['Blood pressure', 'entry-detail-pair'],
		['Electricity', 'entry-detail-meter'],
		['Coffee count', 'entry-detail-count'],
	]) {
		await phone.navigateTo(`/entry/${getSampleId(topicName, 0)}`);
		await captureScreen(phone.page, name);
	}
});

test('order and archive', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year', path: '/topics' });
	const { page } = phone;
	await pressButton(page, 'Reorder topics');
	await captureScreen(page, 'topics-order');

	await pressButton(page, 'Back');
	await phone.evaluateInJournal((journal) =>
		journal.commitTransaction((transaction) => {
			for (const topic of transaction.getRows('topics').slice(3)) {
				transaction.putRow('topics', { ...topic, archivedAt: transaction.currentTime });
			}
		}),
	);
	await captureScreen(page, 'topics-one-column');

	await pressButton(page, /^Archived/);
	await captureScreen(page, 'topics-archived');
});
