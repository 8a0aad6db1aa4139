import { screen } from 'expo-router/testing-library';

import { buildField } from '@test/support/builders';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

async function renderEditor() {
	const device = await createTestDevice();
	await device.addTopic({ fields: [buildField({ name: 'Water', unit: '°C', max: 100 })] });
	await renderApp(device, '/entry/new');
	return device;
}

test.each([
	['Water', '150'],
	['Note', 'water 150'],
])('blocks saving and shows an inline error when %s is %p', async (label, text) => {
	const device = await renderEditor();

	await enterText(label, text);
	await pressButton('Save entry');

	expect(screen.getByText('Enter 100 °C or less.')).toBeOnTheScreen();
	expect(device.state.entries.size).toBe(0);
});

test('saves once the value is within the limit', async () => {
	const device = await renderEditor();
	await enterText('Water', '150');

	await enterText('Water', '100');
	await pressButton('Save entry');

	expect(device.state.entries.size).toBe(1);
});
