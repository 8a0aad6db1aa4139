import { screen, within } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { createMultiTopicDevice, listEntries, startEntry } from '@test/support/note-editor';
import { enterText, getButton, pressButton, pressControl } from '@test/support/render-app';
import { addAbsentPeer } from '@test/support/sharing';

// It is 09:41 on Saturday 9 January 2027.

const WORKOUT_NOTE = 'squat 5x5 85\nbench 60x8, 62.5x6 grindy\nface pulls 3x15 20';

let device;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createMultiTopicDevice();
});

describe('a note with several entries', () => {
	test('saves each with its own part of the note, in order', async () => {
		await startEntry(device, WORKOUT_NOTE);

		await pressButton('Save 4 entries');

		expect(listEntries(device)).toMatchObject([
			{
				rawText: 'squat 5x5 85',
				values: { Exercise: 'squat', Sets: 5, Reps: 5, Weight: 85 },
			},
			{ rawText: 'bench 60x8', values: { Exercise: 'bench', Reps: 8, Weight: 60 } },
			{ rawText: '62.5x6 grindy', values: { Exercise: 'bench', Reps: 6, Weight: 62.5 } },
			{ rawText: 'face pulls 3x15 20', values: { Sets: 3, Reps: 15, Weight: 20 } },
		]);
	});

	test('returns to the Feed with a way to the saved entries', async () => {
		await startEntry(device, WORKOUT_NOTE);

		await pressButton('Save 4 entries');
		expect(screen).toHavePathname('/');
		await pressButton('View');

		expect(screen).toHavePathname('/topic/lifting');
	});

	test('saves a correction to one row', async () => {
		await startEntry(device, WORKOUT_NOTE);

		await pressButton(/62\.5/);
		await enterText('Reps', '5');
		await pressButton('Save 4 entries');

		expect(listEntries(device).map(({ values }) => values.Reps)).toEqual([5, 8, 5, 15]);
	});

	test('can be kept as one entry', async () => {
		await startEntry(device, WORKOUT_NOTE);

		await pressButton('Keep as one entry');
		await pressButton('Save entry');

		expect(listEntries(device)).toMatchObject([{ rawText: WORKOUT_NOTE }]);
	});

	test('can be split again', async () => {
		await startEntry(device, WORKOUT_NOTE);
		await pressButton('Keep as one entry');

		await pressButton('Split into 4 entries');

		expect(getButton('Save 4 entries')).toBeEnabled();
	});

	test('cannot be saved while one row is invalid', async () => {
		await startEntry(device, '121/78 64\n1322/89 70', 'blood-pressure');

		expect(getButton('Save 2 entries')).toBeDisabled();
	});

	test('saves none if the write fails', async () => {
		await startEntry(device, WORKOUT_NOTE);
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await pressButton('Save 4 entries');

		expect(screen.getByText('Couldn’t save the entries')).toBeOnTheScreen();
		expect(listEntries(device)).toEqual([]);
	});

	test('dates each entry by its prefix', async () => {
		await startEntry(device, 'Thu 7:00 121/78\nFri 21:30 135/88', 'blood-pressure');

		await pressButton('Save 2 entries');

		expect(listEntries(device).map(({ measuredAt }) => new Date(measuredAt))).toEqual([
			new Date(2027, 0, 7, 7),
			new Date(2027, 0, 8, 21, 30),
		]);
	});

	test('checks the alerts of each entry', async () => {
		device.adapters.notifications.permission = 'granted';
		await saveHelper(device.services, {
			kind: 'alert',
			topicId: 'blood-pressure',
			fieldId: 'Systolic',
			threshold: { operator: '>', value: 140 },
			windowDays: 30,
			enabled: true,
		});
		await startEntry(device, '121/78\n150/95\n145/90', 'blood-pressure');

		await pressButton('Save 3 entries');

		expect(device.adapters.notifications.shownAlerts).toMatchObject([
			{ target: { entryId: listEntries(device)[1].id } },
		]);
		expect(screen.getByText(/Systolic is 145/)).toBeOnTheScreen();
	});

	test('asks about a reading that is lower than the line before it', async () => {
		await startEntry(device, 'Thu 14310 kWh\nFri 14200 kWh', 'meter');

		await pressButton('Save 2 entries');
		await pressButton('Yes, it was replaced');

		expect(listEntries(device).map((entry) => entry.replacedMeterIds)).toEqual([
			undefined,
			['Reading'],
		]);
	});

	test('attaches the photo to the first entry only', async () => {
		await startEntry(device, '121/78\n135/88', 'blood-pressure');

		for (const name of ['Photo', 'Choose a photo', 'Save 2 entries']) await pressButton(name);

		expect(listEntries(device).map((entry) => entry.photoFileName)).toEqual([
			expect.any(String),
			undefined,
		]);
	});

	test('previews every entry for a recipient', async () => {
		await addAbsentPeer(device, 'Coach');
		await startEntry(device, WORKOUT_NOTE);

		await pressControl('radio', 'Public');
		await pressControl('checkbox', /Coach/);
		await pressButton('Preview');

		const preview = within(screen.getByLabelText('What they get'));
		expect(preview.getByText('face pulls 3x15 20')).toBeOnTheScreen();
	});
});
