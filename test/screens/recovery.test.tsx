import { screen } from 'expo-router/testing-library';

import { saveHelper } from '@/services/helper/helper-service';
import { buildAlertInput } from '@test/support/helper-builders';
import { damageValues, quarantineValues, salvageDevice } from '@test/support/recovery';
import { pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	await device.addEntry(topic, { Dose: 18 });
	await device.addEntry(topic, { Dose: 19 });
});

test('a page whose read always rejects is offered a salvage, with its size', async () => {
	const { keyValueStorage } = device.adapters;
	const { getMany } = keyValueStorage;
	keyValueStorage.getMany = (keys) =>
		keys[0].startsWith('entries/') ? Promise.reject(new Error('I/O error')) : getMany(keys);
	await device.restartApp();
	await renderApp(device);

	await pressButton(/^Keep what is readable/);

	expect(await screen.findByText('2 entries')).toBeOnTheScreen();
});

test.each(['/alerts', '/topic'])(
	'%s opens for a placeholder topic whose alert has no field',
	async (path) => {
		await saveHelper(device.services, buildAlertInput(topic));
		await quarantineValues(device, 'topics');

		await renderApp(device, path === '/topic' ? `/topic/${topic.id}` : path);

		expect(
			await screen.findAllByText(path === '/topic' ? 'Recovered topic' : /^Alerts/),
		).not.toHaveLength(0);
	},
);

describe('what is set aside', () => {
	let undoDamage;

	beforeEach(async () => {
		undoDamage = await damageValues(device, 'entries');
		await salvageDevice(device);
		await renderApp(device, '/settings');
		await pressButton(/^Set aside/);
	});

	test('comes back on a retry once it is readable', async () => {
		undoDamage();

		await pressButton('Try to read it now');

		expect(await screen.findByText('Nothing is set aside')).toBeOnTheScreen();
		expect(device.state.entries.size).toBe(2);
	});

	test.each([
		['confirmed', 0],
		['rejected', 1],
	])('after a %s erasure has %i pages', async (result, expectedPageCount) => {
		device.adapters.confirm.result = result;

		await pressButton('Erase what is set aside');
		await pressButton('Erase');

		expect(device.state.quarantinedPages.size).toBe(expectedPageCount);
	});
});
