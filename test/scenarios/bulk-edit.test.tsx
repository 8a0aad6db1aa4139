import { fireEvent, screen, within } from 'expo-router/testing-library';

import { saveEntry } from '@/services/entry/entry-service';
import { buildField, buildGrant, buildTopic } from '@test/support/builders';
import { buildReceivedEntry } from '@test/support/library';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createLiftingFixture, editNote, listValues, NOTE } from '@test/support/repair';
import { addAbsentPeer, deliverQueuedItems } from '@test/support/sharing';

let device, topic, notedEntry;

beforeEach(async () => {
	({ device, topic, notedEntry } = await createLiftingFixture());
});

afterEach(() => jest.useRealTimers());

async function longPressEntry(name) {
	fireEvent(await screen.findByRole('button', { name }), 'longPress');
	await settleApp();
}

async function selectAllResults() {
	await pressButton('Select or export');
	await pressButton('Select entries');
	await pressButton(/^Select all/);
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

		expect(listValues(device, topic, 'Weight')).toEqual([60, 61.23, 61.23, 80]);
		expect(screen.getAllByText('61.23 kg')).toHaveLength(2);
	});

	test('rejects a value above the field’s limit', async () => {
		await renderApp(device, '/library');
		await selectAllResults();

		await setWeight('6000');

		expect(screen.getByText('Enter 1,500 kg or less.')).toBeOnTheScreen();
		expect(listValues(device, topic, 'Weight')).toEqual([60, 130, 135, 80]);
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

		await editNote(device, notedEntry, `${NOTE}, felt easy`);

		expect(listValues(device, topic, 'Weight')[0]).toBe(62.5);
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

		expect(listValues(device, benchTopic, 'Weight')).toEqual([132.3, 286.6, 297.6]);
		expect(listValues(device, topic, 'Exercise')).toEqual(['Squat']);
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
