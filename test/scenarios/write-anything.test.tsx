import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createTopicTemplates } from '@/domain/templates/topic-templates';
import { saveHelper } from '@/services/helper/helper-service';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { buildDatedEntries } from '@test/support/series';
import { addFeedsTopic, createParticipant, linkParticipants } from '@test/support/shared-topic';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

// It is 09:41 on Saturday 9 January 2027. A template's field ids are the fields' names.

const TEMPLATE_KEYS = ['espresso', 'blood-pressure', 'lifting', 'running', 'meter'];
const WORKOUT_NOTE = 'squat 5x5 85\nbench 60x8, 62.5x6 grindy\nface pulls 3x15 20';
const PAUSE_MS = 600;

let device;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createTestDevice();
	const templates = createTopicTemplates({
		...TEST_LOCALE_SETTINGS,
		measurementSystem: 'metric',
	});
	for (const [index, id] of TEMPLATE_KEYS.entries()) {
		const { name, fields, formulas, headlineFieldIds } = templates.find(
			({ key }) => key === id,
		);
		const createdAt = TEST_START_TIME - index;
		await device.addTopic({ id, name, fields, formulas, headlineFieldIds, createdAt });
	}
});

function addHistory(topicId, rows) {
	return device.putRows('entries', buildDatedEntries(device.state.topics.get(topicId), rows));
}

async function writeNote(note) {
	await enterText('Note', note);
	await settleApp(PAUSE_MS);
}

/** Without `topicId`, opens the editor as the round button does. */
async function startEntry(note, topicId) {
	await renderApp(device, topicId ? `/entry/new?topicId=${topicId}` : '/entry/new');
	await writeNote(note);
}

function listEntries() {
	return device.state.entryList.getAll().toReversed();
}

function getButton(name) {
	return screen.getByRole('button', { name });
}

describe('the topic', () => {
	test.each([
		['121/78 64', 'blood-pressure', { Systolic: 121, Diastolic: 78, Pulse: 64 }],
		['bench 3x8 60', 'lifting', { Sets: 3, Reps: 8, Weight: 60 }],
	])('of %p is %s', async (note, topicId, values) => {
		await startEntry(note);

		await pressButton('Save entry');

		expect(listEntries()).toMatchObject([{ topicId, values }]);
	});

	test('changes without replacing the input that is being typed in', async () => {
		await renderApp(device, '/entry/new');
		const input = screen.getByLabelText('Note');

		await writeNote('121/78 64');

		expect(getButton('Topic: Blood pressure, from your note')).toBeOnTheScreen();
		expect(input).toBeOnTheScreen();
	});

	test('stays when the note is ambiguous', async () => {
		await startEntry('121/78 64');

		await writeNote('felt fine');

		expect(getButton(/^Topic: Blood pressure/)).toBeOnTheScreen();
	});

	test('stays if the editor was opened for it', async () => {
		await startEntry('121/78 64', 'running');

		expect(getButton('Topic: Running')).toBeOnTheScreen();
	});

	test.each(['Running', 'Espresso'])('stays once the user has chosen %s', async (topicName) => {
		await renderApp(device, '/entry/new');
		await pressButton('Topic: Espresso');
		await pressControl('radio', topicName);

		await writeNote('121/78 64');

		expect(getButton(`Topic: ${topicName}`)).toBeOnTheScreen();
	});

	test('stays once a value has been typed into its form', async () => {
		await renderApp(device, '/entry/new');
		await enterText('Dose', '18');

		await writeNote('121/78 64');

		expect(getButton('Topic: Espresso')).toBeOnTheScreen();
	});

	test('is never an archived one', async () => {
		const topic = device.state.topics.get('blood-pressure');
		await device.putRows('topics', [{ ...topic, archivedAt: TEST_START_TIME }]);

		await startEntry('121/78 64');

		expect(screen.queryByRole('button', { name: /^Topic: Blood pressure/ })).toBeNull();
	});

	test('is only shown by a press on Save that comes before its detection', async () => {
		await renderApp(device, '/entry/new');
		await enterText('Note', 'bench 3x8 60');

		await pressButton('Save entry');

		expect(getButton(/^Topic: Lifting/)).toBeOnTheScreen();
		expect(listEntries()).toEqual([]);
	});
});

describe('a detected topic with a partner', () => {
	beforeEach(async () => {
		const participant = await addFeedsTopic(device);
		await linkParticipants(participant, await createParticipant('Partner'));
		await addHistory('espresso', [[TEST_START_TIME + 1, { Dose: 18 }]]);
		await startEntry('feeds 120 ml');
	});

	test('names the partner before it can be saved', () => {
		expect(screen.getByText('Goes to Partner')).toBeOnTheScreen();
		expect(getButton('Save entry')).toBeDisabled();
	});

	test('sends to the partner once the name has been on screen', async () => {
		await settleApp(1000);

		await pressButton('Save entry');

		expect(listEntries()[0].grants).toMatchObject([{ destinationName: 'Partner' }]);
	});

	test('becomes Only me with one tap', async () => {
		await pressButton('Don’t send');
		await pressButton('Save entry');

		expect(listEntries()[0]).toMatchObject({ rawText: 'feeds 120 ml', grants: [] });
	});
});

describe('a note with several entries', () => {
	test('saves each with its own part of the note, in order', async () => {
		await startEntry(WORKOUT_NOTE);

		await pressButton('Save 4 entries');

		expect(listEntries()).toMatchObject([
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
		await startEntry(WORKOUT_NOTE);

		await pressButton('Save 4 entries');
		expect(screen).toHavePathname('/');
		await pressButton('View');

		expect(screen).toHavePathname('/topic/lifting');
	});

	test('saves a correction to one row', async () => {
		await startEntry(WORKOUT_NOTE);

		await pressButton(/62\.5/);
		await enterText('Reps', '5');
		await pressButton('Save 4 entries');

		expect(listEntries().map(({ values }) => values.Reps)).toEqual([5, 8, 5, 15]);
	});

	test('can be kept as one entry', async () => {
		await startEntry(WORKOUT_NOTE);

		await pressButton('Keep as one entry');
		await pressButton('Save entry');

		expect(listEntries()).toMatchObject([{ rawText: WORKOUT_NOTE }]);
	});

	test('can be split again', async () => {
		await startEntry(WORKOUT_NOTE);
		await pressButton('Keep as one entry');

		await pressButton('Split into 4 entries');

		expect(getButton('Save 4 entries')).toBeEnabled();
	});

	test('cannot be saved while one row is invalid', async () => {
		await startEntry('121/78 64\n1322/89 70', 'blood-pressure');

		expect(getButton('Save 2 entries')).toBeDisabled();
	});

	test('saves none if the write fails', async () => {
		await startEntry(WORKOUT_NOTE);
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await pressButton('Save 4 entries');

		expect(screen.getByText('Couldn’t save the entries')).toBeOnTheScreen();
		expect(listEntries()).toEqual([]);
	});

	test('dates each entry by its prefix', async () => {
		await startEntry('Thu 7:00 121/78\nFri 21:30 135/88', 'blood-pressure');

		await pressButton('Save 2 entries');

		expect(listEntries().map(({ measuredAt }) => new Date(measuredAt))).toEqual([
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
		await startEntry('121/78\n150/95\n145/90', 'blood-pressure');

		await pressButton('Save 3 entries');

		expect(device.adapters.notifications.shownAlerts).toMatchObject([
			{ target: { entryId: listEntries()[1].id } },
		]);
		expect(screen.getByText(/Systolic is 145/)).toBeOnTheScreen();
	});

	test('asks about a reading that is lower than the line before it', async () => {
		await startEntry('Thu 14310 kWh\nFri 14200 kWh', 'meter');

		await pressButton('Save 2 entries');
		await pressButton('Yes, it was replaced');

		expect(listEntries().map((entry) => entry.replacedMeterIds)).toEqual([
			undefined,
			['Reading'],
		]);
	});

	test('attaches the photo to the first entry only', async () => {
		await startEntry('121/78\n135/88', 'blood-pressure');

		for (const name of ['Photo', 'Choose a photo', 'Save 2 entries']) await pressButton(name);

		expect(listEntries().map((entry) => entry.photoFileName)).toEqual([
			expect.any(String),
			undefined,
		]);
	});

	test('previews every entry for a recipient', async () => {
		await addAbsentPeer(device, 'Coach');
		await startEntry(WORKOUT_NOTE);

		await pressControl('radio', 'Public');
		await pressControl('checkbox', /Coach/);
		await pressButton('Preview');

		const preview = within(screen.getByLabelText('What they get'));
		expect(preview.getByText('face pulls 3x15 20')).toBeOnTheScreen();
	});
});

describe('an ambiguous number', () => {
	const NOTE = '18 in 38 out 30s, on 9';

	test('is saved unfilled without an answer', async () => {
		await startEntry(NOTE, 'espresso');
		expect(screen.getByText('What is 9?')).toBeOnTheScreen();

		await pressButton('Save entry');

		expect(listEntries()[0].values).toEqual({ Dose: 18, Yield: 38, Time: 30 });
	});

	test('fills the field that the user taps', async () => {
		await startEntry(NOTE, 'espresso');

		await pressButton('9 is Grind');

		expect(screen.getByLabelText('Grind')).toHaveDisplayValue('9');
	});

	test('is understood once an entry has been saved with the answer', async () => {
		const values = { Dose: 18, Yield: 38, Time: 30, Grind: 9 };
		await addHistory('espresso', [['2027-01-08T08:00', values, { rawText: NOTE }]]);

		await startEntry('18 in 40 out 28s, on 10', 'espresso');

		expect(getButton('Grind 10')).toBeOnTheScreen();
	});

	test('is asked about only after the one before it is dismissed', async () => {
		await startEntry(`${NOTE}, maybe 7`, 'espresso');
		expect(screen.queryByText('What is 7?')).toBeNull();

		await pressButton('Skip this question');

		expect(screen.getByText('What is 7?')).toBeOnTheScreen();
	});

	test('raises no question until typing pauses', async () => {
		await renderApp(device, '/entry/new?topicId=espresso');
		fireEvent(screen.getByLabelText('Note'), 'focus');
		await enterText('Note', NOTE);
		expect(screen.queryByText('What is 9?')).toBeNull();

		await settleApp(1000);

		expect(screen.getByText('What is 9?')).toBeOnTheScreen();
	});
});

test('a typing slip blocks Save', async () => {
	await startEntry('180g 40g 27s', 'espresso');

	expect(screen.getByLabelText('Dose')).toHaveDisplayValue('180');
	expect(getButton('Save entry')).toBeDisabled();
});

describe('kept values', () => {
	beforeEach(() =>
		addHistory('espresso', [
			['2027-01-07T08:00', { Bean: 'Brazil Santos', Grind: 9 }],
			['2027-01-08T08:00', { Bean: 'Ethiopia Guji', Grind: 13 }],
		]),
	);

	test('show as chips that follow the name in the note', async () => {
		await startEntry('santos 18 in 38 out', 'espresso');

		expect(getButton('Grind 9, kept from last time')).toBeOnTheScreen();
	});

	test('change through their chip', async () => {
		await startEntry('18 in 38 out', 'espresso');

		await pressButton('Bean Ethiopia Guji, kept from last time');
		await pressButton('Use Brazil Santos');
		await pressButton('Save entry');

		expect(listEntries().at(-1).values).toMatchObject({ Bean: 'Brazil Santos', Grind: 9 });
	});
});

describe('a time in the note', () => {
	test.each([
		['yesterday evening 10:15 135/88', new Date(2027, 0, 8, 22, 15)],
		['last night at 2am 135/88', new Date(2027, 0, 9, 2)],
	])('dates %p by itself', async (note, expectedTime) => {
		await startEntry(note, 'blood-pressure');

		await pressButton('Save entry');

		expect(listEntries()[0].measuredAt).toBe(expectedTime.getTime());
	});

	test('is undone through its chip', async () => {
		await startEntry('yesterday 7pm 135/88', 'blood-pressure');

		await pressButton('Time from your note: Yesterday, 19:00');

		expect(getButton('Measured: Now')).toBeOnTheScreen();
	});

	test('is only offered if it does not lead the note', async () => {
		await startEntry('135/88 yesterday', 'blood-pressure');
		expect(getButton('Measured: Now')).toBeOnTheScreen();

		await pressButton(/^Set time: Yesterday/);

		expect(getButton(/^Measured: Yesterday/)).toBeOnTheScreen();
	});
});

describe('in Edit', () => {
	async function editEntry(topicId, values, rawText) {
		await addHistory(topicId, [['2027-01-08T08:00', values, { rawText }]]);
		await renderApp(device, `/entry/${listEntries()[0].id}/edit`);
	}

	test('a value leaves with its words', async () => {
		await editEntry('running', { Distance: 8, 'Heart rate': 150 }, '8 km, hr 150');

		await writeNote('8 km');
		await pressButton('Save changes');

		expect(listEntries()[0].values).toEqual({ Distance: 8 });
	});

	test('a typing slip blocks Save', async () => {
		await editEntry('blood-pressure', { Systolic: 122, Diastolic: 79 }, '122/79');

		await writeNote('1322/89');

		expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('1322');
		expect(getButton('Save changes')).toBeDisabled();
	});
});
