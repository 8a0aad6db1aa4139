import { fireEvent, screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { saveReminder } from '@/services/reminder/reminder-service';
import { getFieldId } from '@test/support/builders';
import { buildReminderInput } from '@test/support/helper-builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createLiftingFixture, editNote, listValues, NOTE } from '@test/support/repair';

let device, topic, notedEntry;

beforeEach(async () => {
	({ device, topic, notedEntry } = await createLiftingFixture());
});

afterEach(() => jest.useRealTimers());

async function chooseTopicAction(name) {
	await pressButton('Topic actions');
	await pressButton(name);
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

test('merges "bench", in any case, into "Bench press"', async () => {
	await renderApp(device, `/topic/${topic.id}`);
	await chooseTopicAction('Rename a value');

	await pressButton('Bench');
	await pressControl('radio', 'Bench press');
	await pressButton('Merge');

	expect(listValues(device, topic, 'Exercise')).toEqual([
		'Bench press',
		'Bench press',
		'Bench press',
		'Squat',
	]);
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
		expect(listValues(device, topic, 'Weight')).toEqual(weights);
		expect([...device.state.helpers.values()][0].threshold.value).toBe(threshold);
	});

	test.each([
		[`${NOTE}, felt easy`, 132.3],
		['Bench press 3x8 @ 140', 140],
	])('editing the note to "%s" then gives %d lb', async (note, expected) => {
		await choosePounds();
		await pressButton('Change unit');

		await editNote(device, notedEntry, note);

		expect(listValues(device, topic, 'Weight')[0]).toBe(expected);
	});
});

test('a duplicate has its own copy of the helpers, and no entries', async () => {
	await addVolumeAlert();
	await renderApp(device, `/topic/${topic.id}`);

	await chooseTopicAction('Duplicate');

	const copy = [...device.state.topics.values()].find(({ name }) => name === 'Lifting 2');
	expect(screen).toHavePathname(`/topic/${copy.id}`);
	expect(listValues(device, copy, 'Weight')).toEqual([]);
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
		expect(listValues(device, topic, 'Weight')).toHaveLength(4);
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
