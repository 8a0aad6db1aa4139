import { setNote } from '@/domain/entry-editor/edit-draft';
import { openJournal } from '@/stores/journal';
import { buildEntry, buildField } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { saveDraftAsEntries } from './draft-entries';
import { createBlankDraft, hasLoadedKeptValues } from './draft-service';

describe('before the full load', () => {
	let context;
	let recentTopic;
	let oldTopic;

	beforeEach(async () => {
		const device = await createTestDevice();
		recentTopic = await device.addTopic();
		oldTopic = await device.addTopic({
			fields: [buildField({ name: 'Grind', shouldPrefill: true })],
		});
		await device.putRows('entries', [
			buildEntry(oldTopic, { Grind: 12 }, { measuredAt: 2 }),
			...Array.from({ length: 600 }, (_, index) =>
				buildEntry(recentTopic, { Dose: 18 }, { measuredAt: 100 + index }),
			),
			buildEntry(oldTopic, { Grind: 9 }, { measuredAt: 1 }),
		]);
		context = { adapters: device.adapters, journal: await openJournal(device.adapters) };
	});

	test('a new entry is saved without waiting', async () => {
		await saveDraftAsEntries(context, setNote(createBlankDraft(context, recentTopic), '18 g'));

		expect(context.journal.store.getState().isFullyLoaded).toBe(false);
	});

	test('a backdated entry does not supply a kept value', () => {
		expect(createBlankDraft(context, oldTopic).initialValues).toEqual({});
	});

	test('the kept values of a topic whose last entry is unloaded are not ready', () => {
		expect(hasLoadedKeptValues(context.journal.store.getState(), oldTopic)).toBe(false);
	});
});
