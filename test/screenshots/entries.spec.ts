import type { StoreApi } from 'zustand/vanilla';

import type { JournalState } from '@/stores/journal-state';
import { captureScreen } from '@test/browser/capture-screen';
import { expect, getSampleId, test } from '@test/browser/fixtures';
import { getTextbox, pressButton, scrollToTop } from '@test/browser/page-controls';
import { renderScreenshot, RUN_SUMMARY } from '@test/browser/render-screenshot';
import { waitUntilStable } from '@test/browser/wait-until-stable';

const DAMAGED_FILE = { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.from('text') };

test('new entry', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await pressButton(page, 'Log Espresso');
	await expect(getTextbox(page, 'Note')).toBeFocused();
	await captureScreen(page, 'entry-new-empty');

	await getTextbox(page, 'Note').fill('18 g in, 40 g out in 27 s. Sweeter than yesterday');
	await captureScreen(page, 'entry-new-parsed');

	await pressButton(page, 'Dose 18 g');
	await captureScreen(page, 'entry-new-chip-sheet');
	await page.getByRole('button', { name: 'Swap with Yield' }).click();

	await getTextbox(page, 'Note').fill('Yesterday 7pm 0.6 oz in, 38 g out in 27 s, temp 150');
	await getTextbox(page, 'Time').fill('29');
	await captureScreen(page, 'entry-new-corrected');

	await page.getByRole('button', { name: 'Measured' }).click();
	await captureScreen(page, 'entry-new-time-sheet');

	await phone.restartApp();
	await pressButton(page, 'New entry');
	await expect(page.getByText('Draft restored')).toBeVisible();
	await captureScreen(page, 'entry-new-restored');

	await pressButton(page, 'Topic: Espresso');
	await captureScreen(page, 'entry-new-topic-sheet');
});

test('unsaved entry', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await pressButton(page, 'Log Espresso');
	await getTextbox(page, 'Note').fill('18 g in, 40 g out in 27 s');
	await getTextbox(page, 'Bean').clear();
	await scrollToTop(getTextbox(page, 'Bean'));
	await captureScreen(page, 'entry-new-suggestions');

	await pressButton(page, 'Close');
	await captureScreen(page, 'entry-new-discard');
	await pressButton(page, 'Keep editing');

	await phone.setStandIns({ isStorageWriteFailing: true });
	await pressButton(page, 'Save entry');
	await expect(page.getByText('Couldn’t save the entry').first()).toBeVisible();
	await captureScreen(page, 'entry-new-save-failed');
});

test('photo', async ({ openPhone }) => {
	const phone = await openPhone({
		sampleData: 'year',
		standIns: { cameraPermission: 'denied' },
	});
	const { page } = phone;
	await pressButton(page, 'Log Espresso');
	await pressButton(page, 'Photo');
	await captureScreen(page, 'entry-photo-sheet');

	await pressButton(page, 'Take a photo');
	await captureScreen(page, 'entry-camera-denied');

	await phone.setStandIns({ cameraPermission: 'granted', isCameraFailing: true });
	await pressButton(page, 'Try again');
	await expect(page.getByText('The camera didn’t start')).toBeVisible();
	await captureScreen(page, 'entry-camera-failed');

	await phone.setStandIns({ isCameraFailing: false });
	await pressButton(page, 'Try again');
	await captureScreen(page, 'entry-camera');

	await pressButton(page, 'Take photo');
	await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
	await captureScreen(page, 'entry-photo-attached');

	await pressButton(page, 'Photo');
	await phone.pickFile(DAMAGED_FILE, () => pressButton(page, 'Choose a photo'));
	await expect(page.getByText('Couldn’t add that photo')).toBeVisible();
	await captureScreen(page, 'entry-photo-failed');

	await phone.evaluateInApp(({ adapters }) => {
		adapters.images.encodeJpeg = () => new Promise(() => undefined);
	});
	await pressButton(page, 'Photo');
	await phone.pickFile(DAMAGED_FILE, () => pressButton(page, 'Choose a photo'));
	await expect(page.getByText('Adding the photo…')).toBeVisible();
	await captureScreen(page, 'entry-photo-adding');
});

test('read from screenshot', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await pressButton(page, 'Log Running');
	const openPicker = (): Promise<void> => pressButton(page, 'Read from screenshot');

	await phone.pickFile(DAMAGED_FILE, openPicker);
	await expect(page.getByText('Couldn’t read that image')).toBeVisible();
	await captureScreen(page, 'entry-screenshot-unreadable');

	await phone.pickFile(await renderScreenshot(page, { Weather: 'Cloudy' }), openPicker);
	await expect(page.getByText('No values found')).toBeVisible({ timeout: 120_000 });
	await captureScreen(page, 'entry-screenshot-nothing-found');

	await phone.pickFile(await renderScreenshot(page, RUN_SUMMARY), openPicker);
	await expect(page.getByText('Found 3 values')).toBeVisible({ timeout: 120_000 });
	await captureScreen(page, 'entry-screenshot-read');

	await phone.setStandIns({ photoPermission: 'denied' });
	await openPicker();
	await captureScreen(page, 'entry-screenshot-denied');

	await phone.setStandIns({ photoPermission: 'granted' });
	await phone.evaluateInApp(({ adapters }) => {
		adapters.textRecognizer.recognizeText = () => new Promise(() => undefined);
	});
	await phone.pickFile(DAMAGED_FILE, openPicker);
	await expect(page.getByText('Reading the screenshot…')).toBeVisible();
	await captureScreen(page, 'entry-screenshot-reading');
});

test('entry detail', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const { page } = phone;
	await phone.navigateTo(`/entry/${getSampleId('Espresso', 0)}`);
	await captureScreen(page, 'entry-detail-photo');

	await pressButton(page, 'View data');
	await captureScreen(page, 'entry-detail-view-data');

	await pressButton(page, 'Entry options');
	await pressButton(page, 'View whole photo');
	await captureScreen(page, 'entry-detail-whole-photo');

	await phone.navigateTo(`/entry/${getSampleId('Running', 0)}`);
	await captureScreen(page, 'entry-detail');

	await pressButton(page, 'Entry options');
	await captureScreen(page, 'entry-detail-menu');

	await pressButton(page, 'Delete entry');
	await captureScreen(page, 'entry-detail-delete');
	await pressButton(page, 'Cancel');

	await phone.setStandIns({ confirmResult: 'no-screen-lock' });
	await pressButton(page, 'Entry options');
	await pressButton(page, 'Delete entry');
	await captureScreen(page, 'entry-detail-delete-no-screen-lock');
	await pressButton(page, 'Cancel');

	await pressButton(page, 'Edit');
	await captureScreen(page, 'entry-edit');

	await phone.evaluateInJournal(
		async (journal, entryId: string) => {
			await journal.commitTransaction((transaction) => {
				const entry = transaction.getRow('entries', entryId);
				transaction.putRow('entries', {
					...entry,
					id: 'received-run',
					topicId: 'received',
					origin: 'nearby',
					source: {
						authorName: 'Coach',
						topic: transaction.getRow('topics', entry.topicId),
					},
				});
			});
		},
		getSampleId('Running', 1),
	);
	await phone.navigateTo('/entry/received-run');
	await captureScreen(page, 'entry-detail-received');

	await phone.navigateTo('/entry/missing');
	await captureScreen(page, 'entry-not-found');
});

test('missing photo', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'year' });
	const entryId = getSampleId('Espresso', 0);
	await phone.evaluateInJournal(
		(journal, id: string) =>
			journal.commitTransaction((transaction) => {
				const entry = transaction.getRow('entries', id);
				transaction.putRow('entries', { ...entry, photoFileName: 'missing.jpg' });
			}),
		entryId,
	);

	await phone.navigateTo(`/entry/${entryId}`);
	await captureScreen(phone.page, 'entry-detail-photo-missing');
});

test('loading', async ({ openPhone }) => {
	const phone = await openPhone({ sampleData: 'long-content', path: '/entry/missing' });
	await expect(phone.page.getByText('Entry not found')).toBeVisible();

	await phone.evaluateInJournal(({ store }) =>
		(store as StoreApi<JournalState>).setState({ isFullyLoaded: false }),
	);
	await captureScreen(phone.page, 'entry-loading');

	await pressButton(phone.page, 'Back');
	await waitUntilStable(phone.page);
	await scrollToTop(phone.page.getByText('Loading older entries…'));
	await captureScreen(phone.page, 'feed-loading');
});

test('long content', async ({ openPhone }) => {
	const path = `/entry/${getSampleId('Long', 0)}`;
	const phone = await openPhone({ sampleData: 'long-content', path });
	const { page } = phone;
	const scrollToText = (text: string): Promise<void> =>
		scrollToTop(page.getByText(text, { exact: true }).filter({ visible: true }).last());
	await pressButton(page, 'View data');
	await captureScreen(page, 'entry-long-detail');
	await scrollToText('Weight of green coffee before it went in');
	await captureScreen(page, 'entry-long-detail-values');

	await pressButton(page, 'Edit');
	await captureScreen(page, 'entry-long-edit');
	await scrollToText('Time from loading the drum to cooling it');
	await captureScreen(page, 'entry-long-edit-values');

	await phone.navigateTo('/entry/new');
	await pressButton(page, 'Save entry');
	await captureScreen(page, 'entry-long-required');
});

test('example', async ({ openPhone }) => {
	const phone = await openPhone({ path: '/entry/new' });
	const { page } = phone;
	await captureScreen(page, 'entry-new-no-topics');

	await phone.navigateTo('/example');
	await captureScreen(page, 'example');

	await pressButton(page, 'See the result');
	await captureScreen(page, 'example-result');
});
