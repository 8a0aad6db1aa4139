import { screen } from 'expo-router/testing-library';

import {
	chooseOption,
	enterText,
	pressButton,
	pressControl,
	renderApp,
} from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

// Today is Saturday 9 January 2027.
const SESSIONS = [
	['2026-11-20T18:00', { Exercise: 'Squat', Sets: 1, Reps: 1, Weight: 100 }],
	['2026-12-14T18:00', { Exercise: 'Squat', Sets: 5, Reps: 5, Weight: 75 }],
	['2026-12-16T18:00', { Exercise: 'Bench press', Sets: 3, Reps: 8, Weight: 60 }],
	['2026-12-18T18:00', { Exercise: 'Deadlift', Sets: 1, Reps: 5, Weight: 115 }],
	['2026-12-26T18:00', { Exercise: 'squat', Sets: 5, Reps: 5, Weight: 80 }],
	['2027-01-05T18:00', { Exercise: 'Bench press', Sets: 3, Reps: 8, Weight: 62.5 }],
	['2027-01-07T18:00', { Exercise: 'Squat', Sets: 5, Reps: 5, Weight: 85 }],
];

async function openLifting(sessions = SESSIONS) {
	const { device, topic } = await createTemplateDevice('lifting', sessions);
	await renderApp(device, `/topic/${topic.id}`);
	return { device, topic };
}

function getGroup(name) {
	return screen.getByRole('checkbox', { name });
}

test('opens split by exercise, on the one logged last', async () => {
	await openLifting();

	expect(getGroup('Squat, 3 entries, 85 kg')).toBeChecked();
	expect(screen.getByText('Trend · Up 10 kg in 24 days')).toBeOnTheScreen();
});

test('lists the record of each exercise', async () => {
	await openLifting();

	await chooseOption(/^Period/, 'All time');

	expect(getGroup('Squat, 4 entries, 100 kg')).toBeOnTheScreen();
	expect(getGroup('Bench press, 2 entries, 62.5 kg')).toBeOnTheScreen();
	expect(getGroup('Deadlift, 1 entry, 115 kg')).toBeOnTheScreen();
});

test('lists the average of each exercise', async () => {
	await openLifting();

	await chooseOption(/^Each group shows/, 'Average');

	expect(getGroup('Squat, 3 entries, 80 kg')).toBeOnTheScreen();
});

test('tapping an exercise narrows the chart to it', async () => {
	await openLifting();

	await pressControl('checkbox', /^Bench press/);

	expect(screen.getByLabelText(/Weight: lowest 60 kg, highest 62.5 kg/)).toBeOnTheScreen();
});

test('tapping the ticked exercise charts every entry', async () => {
	await openLifting();

	await pressControl('checkbox', /^Squat/);

	expect(screen.getByText('Highest · 6 entries')).toBeOnTheScreen();
});

test('totals the volume of each exercise', async () => {
	await openLifting();

	await pressControl('radio', 'Volume');

	// 25 × (75 + 80 + 85) and 24 × (60 + 62.5).
	expect(getGroup('Squat, 3 entries, 6,000 kg')).toBeOnTheScreen();
	expect(getGroup('Bench press, 2 entries, 2,940 kg')).toBeOnTheScreen();
});

test('an entry without sets adds one set to the volume', async () => {
	await openLifting([
		...SESSIONS,
		['2027-01-08T18:00', { Exercise: 'Deadlift', Reps: 3, Weight: 120 }],
	]);

	await pressControl('radio', 'Volume');

	// 5 × 115 + 3 × 120.
	expect(getGroup('Deadlift, 2 entries, 935 kg')).toBeOnTheScreen();
});

test('the report charts only the exercises with several entries', async () => {
	await openLifting();

	await pressButton('Print or share a report');

	expect(screen.getByText('Bench press · Weight (kg)')).toBeOnTheScreen();
	expect(screen.queryByText('Deadlift · Weight (kg)')).toBeNull();
});

test('steps back to the 30 days before', async () => {
	await openLifting();

	await pressButton('Previous period');

	expect(screen.getByText('11 Nov – 10 Dec 2026')).toBeOnTheScreen();
	expect(getGroup('Squat, 1 entry, 100 kg')).toBeOnTheScreen();
});

test('a new record shows on returning to the topic', async () => {
	await openLifting();

	await pressButton('New entry');
	await enterText('Exercise', 'Squat');
	await enterText(/^Weight/, '90');
	await pressButton('Save entry');
	await pressButton('Back');

	expect(getGroup('Squat, 4 entries, 90 kg')).toBeOnTheScreen();
});

test('remembers the field, span and view after a restart', async () => {
	const { device, topic } = await openLifting();
	await pressControl('radio', 'Volume');
	await chooseOption(/^Period/, '12 months');
	await chooseOption(/^Period/, 'Weekly totals');

	screen.unmount();
	jest.useRealTimers();
	await device.restartApp();
	await renderApp(device, `/topic/${topic.id}`);

	expect(screen.getByRole('button', { name: 'Period: 12 months' })).toBeOnTheScreen();
	expect(screen.getByLabelText(/Volume per week/)).toBeOnTheScreen();
});

test('the table summarises the entries that a search finds', async () => {
	await openLifting();
	await pressControl('radio', 'Entries');
	await pressControl('radio', 'Table');

	await enterText('Search entries', 'squat');

	expect(screen.getByLabelText('Weight 85 kg Average')).toBeOnTheScreen();
	expect(screen.getByLabelText('Volume 6,100 kg Total')).toBeOnTheScreen();
});
