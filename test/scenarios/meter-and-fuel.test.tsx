import { screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

// Today is Saturday 9 January 2027.

async function showDecember() {
	await pressButton(/^Period/);
	await pressControl('radio', 'Month');
	await pressButton('Previous period');
}

describe('an electricity meter', () => {
	const READINGS = [
		['2026-12-01T00:00', { Reading: 14_000 }],
		['2027-01-01T00:00', { Reading: 14_310 }],
		['2027-01-09T00:00', { Reading: 14_430 }],
	];

	async function openDecember(rows) {
		const { device, topic } = await createTemplateDevice('meter', rows);
		await renderApp(device, `/topic/${topic.id}`);
		await showDecember();
	}

	test('shows a month’s use, not the sum of its readings', async () => {
		await openDecember(READINGS);

		expect(screen.getByText('December 2026')).toBeOnTheScreen();
		expect(screen.getByText('310 kWh')).toBeOnTheScreen();
	});

	test('spreads the use evenly over the days', async () => {
		await openDecember(READINGS);

		expect(screen.getByLabelText(/per day: lowest 10 kWh, highest 10 kWh/)).toBeOnTheScreen();
	});

	test('invents no use from a reading with a missing digit', async () => {
		await openDecember([...READINGS, ['2026-12-15T00:00', { Reading: 1414 }]]);

		expect(screen.getByText('310 kWh')).toBeOnTheScreen();
	});

	test('adds the use of the old meter and of its replacement', async () => {
		await openDecember([
			['2026-12-01T00:00', { Reading: 14_000 }],
			['2026-12-11T00:00', { Reading: 14_100 }],
			['2026-12-11T09:00', { Reading: 2 }, { replacedMeterIds: ['Reading'] }],
			['2027-01-01T00:00', { Reading: 225 }],
		]);

		expect(screen.getByText('323 kWh')).toBeOnTheScreen();
	});

	test('still charts the readings themselves', async () => {
		await openDecember(READINGS);

		await pressButton(/^Period/);
		await pressControl('radio', 'Each value');

		expect(screen.getByText('14,000 kWh')).toBeOnTheScreen();
	});

	// 120 kWh in eight days is 15 a day, and six of them are in the last seven days.
	test.each([
		['sum', '90 kWh'],
		['mean', '15 kWh'],
		['last', '14,430 kWh'],
	])('gives a helper the %s of %s', async (stat, expectedText) => {
		const { device, topic } = await createTemplateDevice('meter', READINGS);
		const helper = { kind: 'stat', topicId: topic.id, fieldId: 'Reading', windowDays: 7 };
		await saveHelper(device.services, { ...helper, stat, enabled: true });
		await renderApp(device, `/topic/${topic.id}`);

		await pressControl('radio', 'Helpers');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe('a car', () => {
	const FILL_UPS = [
		['2026-11-28T10:00', { Car: 'Golf', Odometer: 48_286, Litres: 41, Cost: 60.1 }],
		['2026-12-12T10:00', { Car: 'Golf', Odometer: 48_912, Litres: 38.2, Cost: 57.49 }],
		['2026-12-15T10:00', { Car: 'Van', Odometer: 120_400, Litres: 60, Cost: 90 }],
		['2026-12-20T10:00', { Car: 'Golf', Odometer: 49_012, Litres: 9, Cost: 13.49 }],
	];

	beforeEach(async () => {
		jest.useRealTimers();
		const { device, topic } = await createTemplateDevice('fuel', FILL_UPS);
		await renderApp(device, `/topic/${topic.id}`);
		await showDecember();
	});

	test('measures each fill-up from the same car’s previous one, even in another month', () => {
		// 38.2 l in 626 km, and 9 l in 100 km.
		expect(screen.getByLabelText(/Consumption: lowest 6\.1 .*, highest 9 /)).toBeOnTheScreen();
	});

	test('averages consumption as total litres ÷ total distance', () => {
		// 47.2 l in 726 km. The mean of the two quotients would be 7.55.
		expect(screen.getByRole('checkbox', { name: /^Golf, 2 entries, 6\.5 / })).toBeOnTheScreen();
	});

	test('offers no total of consumption', async () => {
		await pressButton(/^Each group shows/);

		expect(screen.getByRole('radio', { name: 'Highest' })).toBeOnTheScreen();
		expect(screen.queryByRole('radio', { name: 'Total' })).toBeNull();
	});

	test('totals the cost to the penny', async () => {
		await pressControl('radio', 'Cost');

		expect(screen.getByText(/160\.98/)).toBeOnTheScreen();
	});
});
