import { screen } from 'expo-router/testing-library';

import { buildValues } from '@test/support/builders';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const NOTE = '18 g in, 40 g out in 27 s';

async function writeNoteOffline() {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	device.adapters.network.setState({ isConnected: false, isWifi: false });
	await renderApp(device);
	await pressButton('Log Coffee');
	await enterText('Note', NOTE);
	return { device, topic };
}

test('fills dose, yield and time from the note in airplane mode', async () => {
	await writeNoteOffline();

	expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18');
	expect(screen.getByLabelText('Yield')).toHaveDisplayValue('40');
	expect(screen.getByLabelText('Time')).toHaveDisplayValue('27');
});

test('saves the entry and opens its detail screen', async () => {
	const { device, topic } = await writeNoteOffline();

	await pressButton('Save entry');

	const entries = device.state.entryList.getAll();
	expect(entries).toMatchObject([
		{ rawText: NOTE, values: buildValues(topic, { Dose: 18, Yield: 40, Time: 27 }) },
	]);
	expect(screen).toHavePathname(`/entry/${entries[0].id}`);
});
