import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildField } from '@test/support/builders';
import { pressButton, pressControl, renderApp, settleApp } from '@test/support/render-app';
import { buildDatedEntries } from '@test/support/series';
import { createTemplateDevice } from '@test/support/template-device';

// Day 0 is 20 December 2026, and today is day 20. The five short nights average 6 hours, and the
// other fourteen 7.5. Night 14 was not logged.
const SLEEP_HOURS = [7.5, 6, 7, 8, 5.5, 7.5, 7, 6.5, 8, 7.5, 7, 6, 7.5, 8, 0, 7, 6, 7.5, 8, 7.5];
const CUP_COUNTS = [3, 1, 1, 3, 1, 1, 3, 1, 0, 1, 3, 1, 1, 1, 1, 3, 1, 1, 1, 1];
const DAYS_BY_SYMPTOM = { Migraine: [1, 4, 7, 11, 14, 16], Headache: [0, 19] };

// The six shots with a grind above 12 total 150 s, and the other six 186 s.
const SHOTS = [
	[10, 33, 'Kenya'],
	[14, 25, 'Brazil'],
	[12, 29, 'kenya'],
	[15, 23, 'Brazil'],
	[13, 27, 'Brazil'],
	[11, 31, 'Kenya'],
	[11, 32, 'Kenya'],
	[15, 24, 'Decaf'],
	[12, 30, 'Kenya'],
	[13, 26, 'Decaf'],
	[14, 25, 'Brazil'],
	[10, 31, 'Kenya'],
];

function getDayTime(dayIndex) {
	return new Date(2026, 11, 20 + dayIndex, 8);
}

async function openTopic(topicName) {
	const symptomRows = Object.entries(DAYS_BY_SYMPTOM).flatMap(([Symptom, days]) =>
		days.map((day) => [getDayTime(day), { Symptom, Severity: 6 }]),
	);
	const { device } = await createTemplateDevice('symptoms', symptomRows);

	async function addTopic(name, fields, rows) {
		const topic = await device.addTopic({ name, fields: fields.map(buildField) });
		await device.putRows('entries', buildDatedEntries(topic, rows));
	}

	await addTopic(
		'Sleep',
		[{ name: 'Duration', type: 'duration' }],
		SLEEP_HOURS.flatMap((hours, day) =>
			hours ? [[getDayTime(day), { Duration: hours * 3600 }]] : [],
		),
	);
	await addTopic(
		'Coffee',
		[],
		CUP_COUNTS.flatMap((count, day) => Array(count).fill([getDayTime(day), {}])),
	);
	await addTopic(
		'Espresso',
		[{ name: 'Time', unit: 's' }, { name: 'Grind' }, { name: 'Bean', type: 'text' }],
		SHOTS.map(([Grind, Time, Bean], day) => [getDayTime(day), { Grind, Time, Bean }]),
	);
	const topic = [...device.state.topics.values()].find(({ name }) => name === topicName);
	await renderApp(device, `/topic/${topic.id}`);
	return device;
}

async function compareSymptom(symptom, topicName) {
	await openTopic('Symptoms');
	await pressButton('Compare with…');
	await pressButton(new RegExp(`^${topicName}`));
	await pressButton(/^Compare:/);
	await pressControl('radio', symptom);
}

async function compareShots(fieldName) {
	const device = await openTopic('Espresso');
	await pressButton('Compare with…');
	await pressControl('radio', fieldName);
	return device;
}

/** The plot is then 316 by 200 points, with 8 points of padding. */
async function tapPlot(position) {
	fireEvent(screen.getByTestId('pair-plot'), 'layout', {
		nativeEvent: { layout: { width: 316 } },
	});
	await settleApp();
	act(() =>
		fireGestureHandler(getByGestureTestId('pair-plot'), [{ ...position, state: State.ACTIVE }]),
	);
	await settleApp();
}

test('finds that short sleep goes with migraines, and claims no cause', async () => {
	await compareSymptom('Migraine', 'Sleep');

	expect(
		screen.getByText(
			'On the 5 days with Migraine, Sleep was 1:30 h lower on average than on the other 14.',
		),
	).toBeOnTheScreen();
	expect(screen.getByLabelText('With Migraine: 6:00 h over 5 days')).toBeOnTheScreen();
	expect(screen.getByLabelText('Other days: 7:30 h over 14 days')).toBeOnTheScreen();
	expect(screen.getByText(/not a cause/)).toBeOnTheScreen();
});

test('says how many more headaches it needs', async () => {
	await compareSymptom('Headache', 'Sleep');

	expect(screen.getByText('This needs 3 more days with Headache.')).toBeOnTheScreen();
});

test('offers no longer period if the period holds every entry', async () => {
	await compareSymptom('Headache', 'Sleep');

	expect(screen.queryByText('Try all time')).toBeNull();
});

describe('sleep and coffee', () => {
	beforeEach(async () => {
		await openTopic('Sleep');
		await pressButton('Compare with…');
		await pressButton(/^Coffee/);
	});

	test('have no clear link on the same day', () => {
		expect(screen.getByText('No clear link')).toBeOnTheScreen();
	});

	test('have a link through the day before', async () => {
		await pressButton(/^Match by/);
		await pressControl('radio', 'Coffee the day before');

		expect(
			screen.getByText(
				'On the 5 days with Coffee above 1 the day before, Sleep was 1:30 h lower on average than on the other 13.',
			),
		).toBeOnTheScreen();
	});

	test('a dot lists the entries of its day', async () => {
		await tapPlot({ x: 8, y: 8 });

		expect(screen.getByText('Sleep: 8:00 h · Coffee: 0')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: /^8:00\sh/ })).toBeOnTheScreen();
	});
});

test('compares two numbers entry by entry', async () => {
	await compareShots('Grind');

	expect(
		screen.getByText(
			'In the 6 entries with Grind above 12, Time was 6 s lower on average than in the other 6.',
		),
	).toBeOnTheScreen();
});

test('a dot opens its entry', async () => {
	const device = await compareShots('Grind');
	const slowestShot = [...device.state.entries.values()].find(({ values }) =>
		Object.values(values).includes(33),
	);

	await tapPlot({ x: 8, y: 30 });

	expect(screen).toHavePathname(`/entry/${slowestShot.id}`);
});

test('puts the groups of a choice side by side', async () => {
	await compareShots('Bean');

	expect(screen.getByLabelText('Kenya: 31 s over 6 entries')).toBeOnTheScreen();
	expect(screen.getByLabelText('Brazil: 25 s over 4 entries')).toBeOnTheScreen();
	expect(screen.getByLabelText('Decaf: 25 s over 2 entries')).toBeOnTheScreen();
});
