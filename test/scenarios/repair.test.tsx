import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { saveEntry } from '@/services/entry/entry-service';
import { saveHelper } from '@/services/helper/helper-service';
import { saveReminder } from '@/services/reminder/reminder-service';
import { getTopicEntryList } from '@/stores/selectors';
import { buildField, buildGrant, buildTopic, getFieldId } from '@test/support/builders';
import { buildReminderInput } from '@test/support/helper-builders';
import { buildReceivedEntry } from '@test/support/library';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { addAbsentPeer, deliverQueuedItems } from '@test/support/sharing';
import { createTemplateDevice } from '@test/support/template-device';

// Today is Saturday 9 January 2027.
const SESSIONS = [
	['2027-01-02T18:00', { Exercise: 'Squat', Sets: 5, Reps: 5, Weight: 80 }],
	['2027-01-04T18:00', { Exercise: 'bench', Sets: 3, Reps: 5, Weight: 135 }],
	['2027-01-06T18:00', { Exercise: 'Bench', Sets: 3, Reps: 8, Weight: 130 }],
];
const NOTE = 'Bench press 3x8 @ 60';

let device, topic, notedEntry;

beforeEach(async () => {
	({ device, topic } = await createTemplateDevice('lifting', SESSIONS));
	const values = { Exercise: 'Bench press', Sets: 3, Reps: 8, Weight: 60 };
	notedEntry = await device.addEntry(topic, values, { rawText: NOTE });
});

afterEach(() => jest.useRealTimers());

/** Newest first. */
function listValues(fieldName, entryTopic = topic) {
	return getTopicEntryList(device.state, entryTopic.id)
		.getAll()
		.map(({ values }) => values[getFieldId(entryTopic, fieldName)]);
}

async function navigateTo(path) {
	act(() => router.push(path));
	await settleApp();
}

async function longPressEntry(name) {
	fireEvent(await screen.findByRole('button', { name }), 'longPress');
	await settleApp();
}

async function selectAllResults() {
	await pressButton('Select or export');
	await pressButton('Select entries');
	await pressButton(/^Select all/);
}

async function chooseTopicAction(name) {
	await pressButton('Topic actions');
	await pressButton(name);
}

async function confirmDialog(title, buttonName) {
	fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: buttonName }));
	await settleApp();
}

async function shareWithCoach() {
	const grants = [buildGrant(topic, (await addAbsentPeer(device, 'Coach')).person)];
	await saveEntry(device.services, { ...notedEntry, visibility: 'public', grants });
	await deliverQueuedItems(device);
}

async function editNote(note) {
	await navigateTo(`/entry/${notedEntry.id}/edit`);
	await enterText('Note', note);
	await pressButton(/^Save/);
	expect(device.state.entries.get(notedEntry.id).rawText).toBe(note);
}

function addVolumeAlert(overrides) {
	return saveHelper(device.services, {
		kind: 'alert',
		topicId: topic.id,
		fieldId: getFieldId(topic, 'Volume'),
		threshold: { operator: '>', value: 2000 },
		windowDays: 30,
		enabled: true,
		...overrides,
	});
}

describe('setting a value', () => {
	async function setWeight(text) {
		await pressButton('Set value');
		await enterText('Value', text);
		await pressButton(/^Set in/);
	}

	test('changes the long-pressed entry and the ticked one', async () => {
		await renderApp(device, '/library');
		await longPressEntry(/135/);
		await pressControl('checkbox', /130/);

		await setWeight('135 lb');

		expect(listValues('Weight')).toEqual([60, 61.23, 61.23, 80]);
		expect(screen.getAllByText('61.23 kg')).toHaveLength(2);
	});

	test('rejects a value above the field’s limit', async () => {
		await renderApp(device, '/library');
		await selectAllResults();

		await setWeight('6000');

		expect(screen.getByText('Enter 1,500 kg or less.')).toBeOnTheScreen();
		expect(listValues('Weight')).toEqual([60, 130, 135, 80]);
	});

	test('says who gets updates, and which entries are left out', async () => {
		await shareWithCoach();
		await device.putRows('entries', [buildReceivedEntry(buildTopic(), { Dose: 18 })]);
		await renderApp(device, '/library');
		await selectAllResults();

		await pressButton('Set value');

		expect(screen.getByText(/^Updates go to Coach/)).toBeOnTheScreen();
		expect(screen.getByText(/this leaves out 1 entry/)).toBeOnTheScreen();
	});

	test('is not undone by editing other words of the note', async () => {
		await renderApp(device, '/library');
		await longPressEntry(/Bench press/);
		await setWeight('62.5');

		await editNote(`${NOTE}, felt easy`);

		expect(listValues('Weight')[0]).toBe(62.5);
	});
});

describe('moving entries', () => {
	let benchTopic;

	beforeEach(async () => {
		const fields = [buildField({ name: 'Weight', unit: 'lb' }), buildField({ name: 'Reps' })];
		benchTopic = await device.addTopic({ name: 'Pressing', fields });
		await shareWithCoach();
		await renderApp(device, `/topic/${topic.id}`);
		await pressControl('radio', 'Entries');
		await enterText('Search entries', 'bench');
		await selectAllResults();
		await pressButton('Move');
		await pressButton('Pressing');
	});

	test('previews what does not fit, and the copies that remain', () => {
		expect(
			screen.getAllByText('No matching field. Kept in the note of 3 entries.'),
		).toHaveLength(2);
		expect(screen.getByText(/^Sharing with Coach ends. Copies already sent/)).toBeOnTheScreen();
	});

	test('converts the results of a search, and sends nothing', async () => {
		await pressButton('Move 3 entries');

		expect(listValues('Weight', benchTopic)).toEqual([132.3, 286.6, 297.6]);
		expect(listValues('Exercise')).toEqual(['Squat']);
		expect(device.state.outbox.size).toBe(0);
	});
});

test('exports only the selected entries', async () => {
	await renderApp(device, '/library');
	await pressControl('radio', 'Table');
	await longPressEntry(/Squat/);

	await pressButton('Export');
	await pressButton('Save as a file');

	const csv = Buffer.from(device.adapters.documentPicker.savedDocuments[0].content).toString();
	expect(csv.match(/squat|bench/gi)).toEqual(['Squat']);
});

describe('deleting entries', () => {
	test.each([
		['confirmed', 0],
		['rejected', 4],
	])('asks for the owner once and, if %s, leaves %d', async (result, entryCount) => {
		device.adapters.confirm.result = result;
		await renderApp(device, '/library');
		await selectAllResults();

		await pressButton('Delete');
		await confirmDialog('Delete 4 entries?', 'Delete');

		expect(device.adapters.confirm.prompts).toEqual(['Delete 4 entries?']);
		expect(device.state.entries.size).toBe(entryCount);
	});

	test('returns the timeline to the newest entry if nothing remains from the chosen day', async () => {
		await renderApp(device, '/library');
		await pressControl('radio', 'Timeline');
		await pressButton(/^Jan.*, 4 entries/);
		await pressButton(/^Saturday 2 January/);
		await longPressEntry(/Squat/);

		await pressButton('Delete');
		await confirmDialog('Delete 1 entry?', 'Delete');

		expect(screen.getByText(/^Bench press/)).toBeOnTheScreen();
	});
});

test('merges "bench", in any case, into "Bench press"', async () => {
	await renderApp(device, `/topic/${topic.id}`);
	await chooseTopicAction('Rename a value');

	await pressButton('Bench');
	await pressControl('radio', 'Bench press');
	await pressButton('Merge');

	expect(listValues('Exercise')).toEqual(['Bench press', 'Bench press', 'Bench press', 'Squat']);
	expect(screen.getByText('3 entries')).toBeOnTheScreen();
});

describe('changing kilograms to pounds', () => {
	async function choosePounds() {
		await chooseTopicAction('Change a unit');
		await pressButton('lb, pounds');
	}

	beforeEach(async () => {
		await addVolumeAlert();
		await renderApp(device, `/topic/${topic.id}`);
	});

	test('is offered by the field’s editor', async () => {
		await chooseTopicAction('Edit topic');
		fireEvent.press(screen.getAllByRole('button', { name: /^Weight/ })[0]);

		await pressButton('Change the unit');

		expect(screen.getByText('Lifting · Weight')).toBeOnTheScreen();
	});

	test('previews the field and its formula', async () => {
		await choosePounds();

		expect(screen.getByLabelText('Weight: 60 kg becomes 132.3 lb')).toBeOnTheScreen();
		expect(screen.getByLabelText('Volume: 1,440 kg becomes 3,175.2 lb')).toBeOnTheScreen();
	});

	test.each([
		['Convert them', [132.3, 286.6, 297.6, 176.4], 4409.2],
		['Keep the numbers', [60, 130, 135, 80], 2000],
	])('"%s" applies to the entries and an alert alike', async (method, weights, threshold) => {
		await choosePounds();

		await pressControl('radio', method);
		await pressButton('Change unit');

		expect(device.state.topics.get(topic.id).fields[2].unit).toBe('lb');
		expect(listValues('Weight')).toEqual(weights);
		expect([...device.state.helpers.values()][0].threshold.value).toBe(threshold);
	});

	test.each([
		[`${NOTE}, felt easy`, 132.3],
		['Bench press 3x8 @ 140', 140],
	])('editing the note to "%s" then gives %d lb', async (note, expected) => {
		await choosePounds();
		await pressButton('Change unit');

		await editNote(note);

		expect(listValues('Weight')[0]).toBe(expected);
	});
});

test('a duplicate has its own copy of the helpers, and no entries', async () => {
	await addVolumeAlert();
	await renderApp(device, `/topic/${topic.id}`);

	await chooseTopicAction('Duplicate');

	const copy = [...device.state.topics.values()].find(({ name }) => name === 'Lifting 2');
	expect(screen).toHavePathname(`/topic/${copy.id}`);
	expect(listValues('Weight', copy)).toEqual([]);
	expect([...device.state.helpers.values()]).toMatchObject([
		{ topicId: topic.id, fieldId: getFieldId(topic, 'Volume') },
		{ topicId: copy.id, fieldId: getFieldId(copy, 'Volume') },
	]);
});

describe('an archived topic', () => {
	beforeEach(async () => {
		await saveReminder(device.services, buildReminderInput(topic, { hour: 20 }));
		await renderApp(device, `/topic/${topic.id}`);
		await chooseTopicAction('Archive');
	});

	test('keeps its entries, and its reminders stop', () => {
		expect(listValues('Weight')).toHaveLength(4);
		expect(device.adapters.notifications.scheduledReminders.size).toBe(0);
	});

	test('regains its reminders when it is unarchived', async () => {
		await chooseTopicAction('Unarchive');

		expect(device.adapters.notifications.scheduledReminders.size).toBe(1);
	});
});

describe('the Library', () => {
	beforeEach(() => renderApp(device, '/library'));

	test('shows on each card the field that it is sorted by', async () => {
		await pressButton('Sort');
		await pressControl('radio', /Volume/);
		await pressButton('Show 4 entries');

		expect(screen.getByText('3,120 kg')).toBeOnTheScreen();
	});

	test('names the topic of a value filter', async () => {
		await pressButton('Filter by value');
		await enterText('Value', '100');
		await pressButton('Add filter');

		expect(screen.getByText('Lifting: Weight ≥ 100 kg')).toBeOnTheScreen();
	});
});
