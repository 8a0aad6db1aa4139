import { act, screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { enterText, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

test('lists entries newest first, under their day', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await device.addEntry(topic, { Dose: 18 });
	await device.addEntry(topic, { Dose: 17 }, { measuredAt: TEST_START_TIME - DAY_MS });

	await renderApp(device);

	const rows = screen.getAllByText(/^(Today|Yesterday|1\d g)$/);
	['Today', '18 g', 'Yesterday', '17 g'].forEach((text, index) =>
		expect(rows[index]).toHaveTextContent(text),
	);
});

test('shows an entry as soon as it is saved', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await renderApp(device);

	await act(() => device.addEntry(topic, { Dose: 18 }));

	expect(screen.getByRole('button', { name: 'Dose' })).toHaveTextContent(/18 g/);
});

test('a tile shows the last value and how long ago it was logged', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	await device.addEntry(topic, { Dose: 18 }, { measuredAt: TEST_START_TIME - 2 * HOUR_MS });

	await renderApp(device);

	expect(screen.getByRole('button', { name: 'Log Coffee' })).toHaveAccessibilityValue({
		text: /^18 g, 2\sh\sago$/,
	});
});

test('a newcomer saves a first entry within four taps of giving a name', async () => {
	const device = await createTestDevice({ displayName: null });
	await renderApp(device);
	await enterText('Display name', 'Home barista');

	await pressButton('Start my journal');
	await pressButton(/^Blood pressure/);
	await pressButton('Start logging');
	await enterText('Note', '121/78');
	await pressButton('Save entry');

	expect(device.state.entries.size).toBe(1);
});

describe('the order of topics', () => {
	let device;
	let topics;

	beforeEach(async () => {
		device = await createTestDevice();
		topics = [];
		for (const [index, name] of ['Tea', 'Sleep', 'Weight'].entries()) {
			topics.push(await device.addTopic({ name, createdAt: index }));
		}
	});

	function listTileLabels() {
		return screen
			.getAllByRole('button', { name: /^Log / })
			.map(({ props }) => props.accessibilityLabel);
	}

	test('does not change when one is logged', async () => {
		await device.addEntry(topics[2], { Dose: 18 });

		await renderApp(device);

		expect(listTileLabels()).toEqual(['Log Tea', 'Log Sleep', 'Log Weight']);
	});

	test('is set in Topics', async () => {
		await renderApp(device, '/topics');

		await pressButton('Reorder topics');
		await pressButton('Move Weight');
		await pressButton('Move to the top');
		await pressButton('Back');
		await pressControl('tab', 'Feed');

		expect(listTileLabels()).toEqual(['Log Weight', 'Log Tea', 'Log Sleep']);
	});

	test('leaves an archived topic to its own list', async () => {
		await device.putRows('topics', [{ ...topics[0], archivedAt: TEST_START_TIME }]);
		await renderApp(device);
		expect(listTileLabels()).toEqual(['Log Sleep', 'Log Weight']);

		await pressControl('tab', 'Topics');
		await pressButton(/^Archived/);

		expect(screen.getByRole('button', { name: /^Tea/ })).toBeOnTheScreen();
	});
});
