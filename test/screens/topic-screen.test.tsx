import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildField } from '@test/support/builders';
import { buildDoseAlert, createCoffeeDevice } from '@test/support/coffee-topic';
import { pressControl, renderApp } from '@test/support/render-app';
import { createTemplateDevice } from '@test/support/template-device';
import { createTestDevice } from '@test/support/test-device';

describe('the topic screen', () => {
	test('shows the average', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('18 g')).toBeOnTheScreen();
	});

	test('shows the fitted change over the days with values', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('Trend · Up 4 g in 2 days')).toBeOnTheScreen();
	});

	test('summarises the values and the enabled alerts for screen readers', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);
		await device.putRows('helpers', [
			buildDoseAlert(topic, 21),
			buildDoseAlert(topic, 22, { enabled: false }),
		]);

		await renderApp(device, `/topic/${topic.id}`);

		expect(
			screen.getByLabelText(
				/Dose: lowest 15 g, highest 20 g, latest 19 g\. Alert above 21 g\.$/,
			),
		).toBeOnTheScreen();
	});

	test('offers no chart of a field without values', async () => {
		const { device, topic } = await createCoffeeDevice([18]);
		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.queryByRole('radio', { name: 'Yield' })).toBeNull();
	});

	test('counts the entries of a topic without numbers', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic({
			fields: [buildField({ name: 'Bean', type: 'text' })],
		});
		await device.addEntry(topic, { Bean: 'Kenya' });

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByLabelText(/Entry count per day: 1\./)).toBeOnTheScreen();
	});

	test('counts the logged days instead of a lowest day of zero', async () => {
		const times = [
			'2027-01-04T08:00',
			'2027-01-04T09:00',
			'2027-01-04T10:00',
			'2027-01-07T08:00',
		];
		const rows = times.map((time) => [time, {}]);
		const { device, topic } = await createTemplateDevice('coffee-count', rows);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.root).toHaveTextContent(/Daily average2Days logged/);
	});

	test('shows only a chart and three figures for one field with five entries', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic({ fields: [buildField()] });
		for (const Value of [1, 2, 3, 4, 5]) await device.addEntry(topic, { Value });

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getAllByText(/^(Lowest|Highest|Latest)$/)).toHaveLength(3);
		expect(screen.queryByText(/^(Entry count|Split by)/)).toBeNull();
	});

	test('lists only its own entries', async () => {
		const { device, topic } = await createCoffeeDevice([15, 20]);
		await device.addEntry(await device.addTopic({ name: 'Tea' }), { Dose: 3 });
		await renderApp(device, `/topic/${topic.id}`);

		await pressControl('radio', 'Entries');

		expect(screen.getByText('2 entries')).toBeOnTheScreen();
	});
});

describe('during the background load', () => {
	/** Entries measured up to `newestUnloadedTimestamp` may be missing. */
	async function createLoadingDevice(newestUnloadedTimestamp = TEST_START_TIME - DAY_MS) {
		const { device, topic } = await createCoffeeDevice([15, 20, 19]);
		device.services.journal.store.setState({ isFullyLoaded: false, newestUnloadedTimestamp });
		return { device, topic };
	}

	test('a topic card shows its last value', async () => {
		const { device } = await createLoadingDevice();

		await renderApp(device, '/topics');

		expect(screen.getByText('19 g')).toBeOnTheScreen();
	});

	test('a topic card shows no value while a newer entry may be unloaded', async () => {
		const { device } = await createLoadingDevice(TEST_START_TIME + 1);

		await renderApp(device, '/topics');

		expect(screen.getByRole('button', { name: /^Coffee/ })).not.toHaveTextContent(/19/);
	});

	test('the topic screen offers New entry', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
	});

	test('the chart shows no average of the loaded entries alone', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('Loading your entries…')).toBeOnTheScreen();
		expect(screen.queryByText(/^Average/)).toBeNull();
	});

	test('the chart shows a period that is loaded', async () => {
		const { device, topic } = await createLoadingDevice(TEST_START_TIME - 40 * DAY_MS);

		await renderApp(device, `/topic/${topic.id}`);

		expect(screen.getByText('Average · 3 entries')).toBeOnTheScreen();
	});

	test('the editor of a topic with entries opens', async () => {
		const { device, topic } = await createLoadingDevice();

		await renderApp(device, `/topic/${topic.id}/edit`);

		expect(screen.getByRole('button', { name: 'Save topic' })).toBeOnTheScreen();
	});
});
