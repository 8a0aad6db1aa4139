import { screen } from 'expo-router/testing-library';

import { saveTarget } from '@/services/helper/target-service';
import { changeUnit } from '@/services/repair/unit-service';
import { getFieldId } from '@test/support/builders';
import { buildTargetInput } from '@test/support/helper-builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

// Today is Saturday 9 January 2027, and weeks start on Monday.
const RUNS = [
	// 32 km, followed by a week without a run.
	['2026-11-30T18:00', 12],
	['2026-12-05T09:00', 20],
	// 29.9 km.
	['2026-12-15T18:00', 10],
	['2026-12-19T09:00', 19.9],
	// Exactly 30 km, completed late on Sunday.
	['2026-12-22T18:00', 10.1],
	['2026-12-27T23:30', 19.9],
	// 33 km, started early on Monday.
	['2026-12-28T00:15', 15],
	['2027-01-02T09:00', 18],
	// 26 km so far.
	['2027-01-04T18:00', 10.4],
	['2027-01-06T18:00', 7.4],
	['2027-01-08T18:00', 8.2],
];

function createRunningDevice() {
	return createTemplateDevice(
		'running',
		RUNS.map(([time, Distance]) => [time, { Distance, Time: 3600 }]),
	);
}

async function createTargetDevice(range = { min: 30 }) {
	const { device, topic } = await createRunningDevice();
	await saveTarget(
		device.services,
		buildTargetInput(topic, 'Distance', { period: 'week', ...range }),
	);
	return { device, topic, openTopic: () => renderApp(device, `/topic/${topic.id}`) };
}

async function logRun(distanceText) {
	await pressButton('New entry');
	await enterText(/^Distance/, distanceText);
	await pressButton('Save entry');
}

test('sets at least 30 km a week from the topic', async () => {
	const { device, topic } = await createRunningDevice();
	await renderApp(device, `/topic/${topic.id}`);

	await pressButton('Set a target…');
	await enterText('Distance: At least', '30');
	await pressButton(/^Distance target applies to/);
	await pressControl('radio', 'Weekly total');
	await pressButton('Save targets');

	expect(screen.getByText('26 of 30 km')).toBeOnTheScreen();
	expect(screen.getByText('This week · 4 km to go')).toBeOnTheScreen();
	expect(
		screen.getByLabelText(/Distance per week.*Your target: At least 30 km/),
	).toBeOnTheScreen();
});

test('the unfinished week neither counts nor breaks the streak', async () => {
	const { openTopic } = await createTargetDevice();

	await openTopic();

	expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
	expect(screen.getByText('2 weeks')).toBeOnTheScreen();
});

test('a run that reaches the target extends the streak', async () => {
	const { openTopic } = await createTargetDevice();
	await openTopic();

	await logRun('4');
	await pressButton('Back');

	expect(screen.getByText('This week · Target reached')).toBeOnTheScreen();
	expect(await screen.findByText('3 weeks')).toBeOnTheScreen();
});

test('a week that ends short breaks the streak on Monday', async () => {
	const { device, openTopic } = await createTargetDevice();

	device.adapters.clock.advanceDays(2);
	await openTopic();

	expect(await screen.findByText('3 of 6')).toBeOnTheScreen();
	expect(screen.getByText('0 weeks')).toBeOnTheScreen();
});

test('the target follows a change to miles', async () => {
	const { device, topic, openTopic } = await createTargetDevice();
	const fieldIds = [getFieldId(topic, 'Distance')];

	await changeUnit(device.services, topic.id, {
		fieldIds,
		fromUnit: 'km',
		toUnit: 'mi',
		method: 'convert',
	});
	await openTopic();

	// 6.462 + 4.598 + 5.095, of 30 ÷ 1.609344.
	expect(screen.getByText('16.155 of 18.64 mi')).toBeOnTheScreen();
});

test('a run that passes the week’s maximum notifies, and its entry says why', async () => {
	const { device, openTopic } = await createTargetDevice({ min: 30, max: 40, hasAlert: true });
	const { notifications } = device.adapters;
	notifications.permission = 'granted';
	await openTopic();

	await logRun('15');

	expect(notifications.shownAlerts).toHaveLength(1);
	expect(screen.getByText('Distance totals 41 km for the week, above 40 km.')).toBeOnTheScreen();
});

test('the Feed’s tile shows the week’s progress', async () => {
	const { device } = await createTargetDevice();

	await renderApp(device);

	expect(screen.getByRole('button', { name: 'Log Running' })).toHaveAccessibilityValue({
		text: '26 km, of 30 this week',
	});
});
