import { fireEvent, screen } from 'expo-router/testing-library';

import { TEST_START_TIME } from '@test/fakes/fake-clock';
import {
	addHistory,
	createMultiTopicDevice,
	listEntries,
	startEntry,
	writeNote,
} from '@test/support/note-editor';
import {
	enterText,
	getButton,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { addFeedsTopic, createParticipant, linkParticipants } from '@test/support/shared-topic';

// It is 09:41 on Saturday 9 January 2027.

let device;

beforeEach(async () => {
	jest.useRealTimers();
	device = await createMultiTopicDevice();
});

describe('the topic', () => {
	test.each([
		['121/78 64', 'blood-pressure', { Systolic: 121, Diastolic: 78, Pulse: 64 }],
		['bench 3x8 60', 'lifting', { Sets: 3, Reps: 8, Weight: 60 }],
	])('of %p is %s', async (note, topicId, values) => {
		await startEntry(device, note);

		await pressButton('Save entry');

		expect(listEntries(device)).toMatchObject([{ topicId, values }]);
	});

	test('changes without replacing the input that is being typed in', async () => {
		await renderApp(device, '/entry/new');
		const input = screen.getByLabelText('Note');

		await writeNote('121/78 64');

		expect(getButton('Topic: Blood pressure, from your note')).toBeOnTheScreen();
		expect(input).toBeOnTheScreen();
	});

	test('stays when the note is ambiguous', async () => {
		await startEntry(device, '121/78 64');

		await writeNote('felt fine');

		expect(getButton(/^Topic: Blood pressure/)).toBeOnTheScreen();
	});

	test('stays if the editor was opened for it', async () => {
		await startEntry(device, '121/78 64', 'running');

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

		await startEntry(device, '121/78 64');

		expect(screen.queryByRole('button', { name: /^Topic: Blood pressure/ })).toBeNull();
	});

	test('is only shown by a press on Save that comes before its detection', async () => {
		await renderApp(device, '/entry/new');
		await enterText('Note', 'bench 3x8 60');

		await pressButton('Save entry');

		expect(getButton(/^Topic: Lifting/)).toBeOnTheScreen();
		expect(listEntries(device)).toEqual([]);
	});
});

describe('a detected topic with a partner', () => {
	beforeEach(async () => {
		const participant = await addFeedsTopic(device);
		await linkParticipants(participant, await createParticipant('Partner'));
		await addHistory(device, 'espresso', [[TEST_START_TIME + 1, { Dose: 18 }]]);
		await startEntry(device, 'feeds 120 ml');
	});

	test('names the partner before it can be saved', () => {
		expect(screen.getByText('Goes to Partner')).toBeOnTheScreen();
		expect(getButton('Save entry')).toBeDisabled();
	});

	test('sends to the partner once the name has been on screen', async () => {
		await settleApp(1000);

		await pressButton('Save entry');

		expect(listEntries(device)[0].grants).toMatchObject([{ destinationName: 'Partner' }]);
	});

	test('becomes Only me with one tap', async () => {
		await pressButton('Don’t send');
		await pressButton('Save entry');

		expect(listEntries(device)[0]).toMatchObject({ rawText: 'feeds 120 ml', grants: [] });
	});
});

describe('an ambiguous number', () => {
	const NOTE = '18 in 38 out 30s, on 9';

	test('is saved unfilled without an answer', async () => {
		await startEntry(device, NOTE, 'espresso');
		expect(screen.getByText('What is 9?')).toBeOnTheScreen();

		await pressButton('Save entry');

		expect(listEntries(device)[0].values).toEqual({ Dose: 18, Yield: 38, Time: 30 });
	});

	test('fills the field that the user taps', async () => {
		await startEntry(device, NOTE, 'espresso');

		await pressButton('9 is Grind');

		expect(screen.getByLabelText('Grind')).toHaveDisplayValue('9');
	});

	test('is understood once an entry has been saved with the answer', async () => {
		const values = { Dose: 18, Yield: 38, Time: 30, Grind: 9 };
		await addHistory(device, 'espresso', [['2027-01-08T08:00', values, { rawText: NOTE }]]);

		await startEntry(device, '18 in 40 out 28s, on 10', 'espresso');

		expect(getButton('Grind 10')).toBeOnTheScreen();
	});

	test('is asked about only after the one before it is dismissed', async () => {
		await startEntry(device, `${NOTE}, maybe 7`, 'espresso');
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
	await startEntry(device, '180g 40g 27s', 'espresso');

	expect(screen.getByLabelText('Dose')).toHaveDisplayValue('180');
	expect(getButton('Save entry')).toBeDisabled();
});

describe('kept values', () => {
	beforeEach(() =>
		addHistory(device, 'espresso', [
			['2027-01-07T08:00', { Bean: 'Brazil Santos', Grind: 9 }],
			['2027-01-08T08:00', { Bean: 'Ethiopia Guji', Grind: 13 }],
		]),
	);

	test('show as chips that follow the name in the note', async () => {
		await startEntry(device, 'santos 18 in 38 out', 'espresso');

		expect(getButton('Grind 9, kept from last time')).toBeOnTheScreen();
	});

	test('change through their chip', async () => {
		await startEntry(device, '18 in 38 out', 'espresso');

		await pressButton('Bean Ethiopia Guji, kept from last time');
		await pressButton('Use Brazil Santos');
		await pressButton('Save entry');

		expect(listEntries(device).at(-1).values).toMatchObject({
			Bean: 'Brazil Santos',
			Grind: 9,
		});
	});
});

describe('a time in the note', () => {
	test.each([
		['yesterday evening 10:15 135/88', new Date(2027, 0, 8, 22, 15)],
		['last night at 2am 135/88', new Date(2027, 0, 9, 2)],
	])('dates %p by itself', async (note, expectedTime) => {
		await startEntry(device, note, 'blood-pressure');

		await pressButton('Save entry');

		expect(listEntries(device)[0].measuredAt).toBe(expectedTime.getTime());
	});

	test('is undone through its chip', async () => {
		await startEntry(device, 'yesterday 7pm 135/88', 'blood-pressure');

		await pressButton('Time from your note: Yesterday, 19:00');

		expect(getButton('Measured: Now')).toBeOnTheScreen();
	});

	test('is only offered if it does not lead the note', async () => {
		await startEntry(device, '135/88 yesterday', 'blood-pressure');
		expect(getButton('Measured: Now')).toBeOnTheScreen();

		await pressButton(/^Set time: Yesterday/);

		expect(getButton(/^Measured: Yesterday/)).toBeOnTheScreen();
	});
});

describe('in Edit', () => {
	async function editEntry(topicId, values, rawText) {
		await addHistory(device, topicId, [['2027-01-08T08:00', values, { rawText }]]);
		await renderApp(device, `/entry/${listEntries(device)[0].id}/edit`);
	}

	test('a value leaves with its words', async () => {
		await editEntry('running', { Distance: 8, 'Heart rate': 150 }, '8 km, hr 150');

		await writeNote('8 km');
		await pressButton('Save changes');

		expect(listEntries(device)[0].values).toEqual({ Distance: 8 });
	});

	test('a typing slip blocks Save', async () => {
		await editEntry('blood-pressure', { Systolic: 122, Diastolic: 79 }, '122/79');

		await writeNote('1322/89');

		expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('1322');
		expect(getButton('Save changes')).toBeDisabled();
	});
});
