import { screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { saveTarget } from '@/services/helper/target-service';
import { buildAlertInput, buildTargetInput } from '@test/support/helper-builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';

async function createTankDevice() {
	const { device, topic } = await createTemplateDevice('reef-tank', [
		['2027-01-04T19:00', { Alkalinity: 8.4 }],
		['2027-01-06T19:00', { Alkalinity: 9 }],
		['2027-01-08T19:00', { Alkalinity: 7.6 }],
	]);
	await saveTarget(device.services, buildTargetInput(topic, 'Alkalinity', { min: 8, max: 9 }));
	return { device, topic, listTargets: () => [...device.state.helpers.values()] };
}

test('one save sets, switches and removes the ranges of several fields', async () => {
	const { device, topic, listTargets } = await createTankDevice();
	await renderApp(device, `/topic/${topic.id}/targets`);

	await enterText('Alkalinity: At least', '');
	await enterText('Alkalinity: At most', ' ');
	await enterText('Nitrate: At most', '10');
	await enterText('Temperature: At least', '24');
	await enterText('Temperature: At most', '77 °F');
	await pressControl('switch', 'Alert outside 24–25 °C');
	await pressButton('Save targets');

	expect(listTargets()).toMatchObject([
		{ min: undefined, max: 10, hasAlert: false },
		{ min: 24, max: 25, hasAlert: true },
	]);
});

test('a reversed range is not saved', async () => {
	const { device, topic, listTargets } = await createTankDevice();
	await renderApp(device, `/topic/${topic.id}/targets`);

	await enterText('Alkalinity: At most', '7');
	await pressButton('Save targets');

	expect(screen.getByText('This can’t be lower than “At least”.')).toBeOnTheScreen();
	expect(listTargets()).toMatchObject([{ max: 9 }]);
});

test('the Overview counts the entries in range', async () => {
	const { device, topic } = await createTankDevice();

	await renderApp(device, `/topic/${topic.id}`);

	expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('the Feed marks only the value outside its range', async () => {
	const { device } = await createTankDevice();

	await renderApp(device);

	expect(screen.getByLabelText(/your range/)).toHaveAccessibleName('Below your range');
});

test('the Alerts screen switches a target’s alert', async () => {
	const { device, listTargets } = await createTankDevice();
	await renderApp(device, '/alerts');

	await pressControl('switch', 'Alkalinity · Alert outside 8–9 dKH');

	expect(listTargets()).toMatchObject([{ hasAlert: true }]);
});

test.each([
	[[27, 35], 'The latest, 35 s, meets it'],
	[[35, 27], 'The latest is 27 s'],
])('an alert above 30 s with the values %j says %p', async (times, expectedText) => {
	const rows = times.map((Time, index) => [`2027-01-0${index + 1}T08:00`, { Time }]);
	const { device, topic } = await createTemplateDevice('espresso', rows);
	const helper = await saveHelper(device.services, buildAlertInput(topic));

	await renderApp(device, `/topic/${topic.id}/helper?helperId=${helper.id}`);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
