import { screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

async function openNewEntry(templateKey, rows = []) {
	const { device, topic } = await createTemplateDevice(templateKey, rows);
	await renderApp(device, `/entry/new?topicId=${topic.id}`);
	return { device, topic };
}

function getNewestEntry(device) {
	return device.state.entryList.getNewest(1)[0];
}

describe('scales and choices', () => {
	test('are saved with one tap each', async () => {
		const { device } = await openNewEntry('mood');

		await pressControl('radio', 'Mood: 4');
		await pressControl('checkbox', 'Tired');
		await pressControl('checkbox', 'Calm');
		await pressButton('Save entry');

		expect(getNewestEntry(device).values).toEqual({ Mood: 4, Feelings: 'Tired, Calm' });
	});

	test('a value between two steps is shown in an input', async () => {
		await openNewEntry('mood');

		await enterText('Note', 'mood 3.5');

		expect(screen.getByLabelText('Mood')).toHaveDisplayValue('3.5');
	});

	test('a choice typed while logging joins the topic, even if it was not confirmed', async () => {
		const { device, topic } = await openNewEntry('mood');

		await pressButton('Add a choice to Feelings');
		await enterText('New choice for Feelings', 'Restless');
		await pressButton('Save entry');

		expect(device.state.topics.get(topic.id).fields[2].choices).toContain('Restless');
	});
});

test('hints at the last weight of the chosen exercise', async () => {
	await openNewEntry('lifting', [
		['2027-01-05T08:00', { Exercise: 'Bench press', Weight: 60 }],
		['2027-01-06T08:00', { Exercise: 'Deadlift', Weight: 120 }],
	]);

	await pressButton('Bench press');

	expect(screen.getByLabelText('Weight')).toHaveProp('placeholder', 'Last 60');
});

describe('a lower meter reading', () => {
	const READINGS = [['2027-01-01T00:00', { Reading: 14_000 }]];

	async function submitLowerReading() {
		const { device } = await openNewEntry('meter', READINGS);
		await enterText('Reading', '12');
		await pressButton('Save entry');
		return device;
	}

	test.each([
		['Yes, it was replaced', ['Reading']],
		['No, save it anyway', undefined],
	])('is saved after the answer %p', async (answer, replacedMeterIds) => {
		const device = await submitLowerReading();

		await pressButton(answer);

		expect(getNewestEntry(device)).toMatchObject({ values: { Reading: 12 }, replacedMeterIds });
	});

	test('leads to the earlier reading, which may be the slip', async () => {
		const device = await submitLowerReading();

		await pressButton('Check the earlier reading');

		expect(screen).toHavePathname(`/entry/${getNewestEntry(device).id}`);
	});

	test('loses its mark once it is corrected to a higher one', async () => {
		const device = await submitLowerReading();
		await pressButton('Correct the reading');
		await pressControl('switch', 'The meter was replaced');

		await enterText('Reading', '14120');
		await pressButton('Save entry');

		expect(getNewestEntry(device)).toMatchObject({
			values: { Reading: 14_120 },
			replacedMeterIds: undefined,
		});
	});

	test('can be marked later, in Edit', async () => {
		const rows = [...READINGS, ['2027-01-05T00:00', { Reading: 12 }]];
		const { device } = await createTemplateDevice('meter', rows);
		await renderApp(device, `/entry/${getNewestEntry(device).id}/edit`);

		await pressControl('switch', 'The meter was replaced');
		await pressButton('Save changes');

		expect(getNewestEntry(device).replacedMeterIds).toEqual(['Reading']);
	});
});

describe('a formula that uses a change', () => {
	const FILL_UPS = [['2027-01-01T10:00', { Odometer: 48_286, Litres: 41 }]];
	const NOTE = '38.2 l at 48912 km';

	test('is shown while the entry is written', async () => {
		await openNewEntry('fuel', FILL_UPS);

		await enterText('Note', NOTE);

		expect(screen.getByText('6.1 l/100 km')).toBeOnTheScreen();
	});

	test('is shown on the card', async () => {
		const rows = [...FILL_UPS, ['2027-01-08T10:00', { Odometer: 48_912, Litres: 38.2 }]];
		const { device } = await createTemplateDevice('fuel', rows);

		await renderApp(device, '/library');

		expect(screen.getByText('6.1 l/100 km')).toBeOnTheScreen();
	});

	test('sets off an alert', async () => {
		const { device, topic } = await createTemplateDevice('fuel', FILL_UPS);
		device.adapters.notifications.permission = 'granted';
		await saveHelper(device.services, {
			kind: 'alert',
			topicId: topic.id,
			fieldId: 'Consumption',
			threshold: { operator: '>', value: 6 },
			windowDays: 30,
			enabled: true,
		});
		await renderApp(device, `/entry/new?topicId=${topic.id}`);

		await enterText('Note', NOTE);
		await pressButton('Save entry');

		expect(device.adapters.notifications.shownAlerts).toHaveLength(1);
	});
});
