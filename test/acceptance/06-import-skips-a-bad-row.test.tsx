import { screen } from 'expo-router/testing-library';

import { getFieldId } from '@test/support/builders';
import { pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const CSV_TEXT = `Date,Dose (g),Yield (g),Time (s)
2025-03-02,18,38,27
2025-03-03,18.5,39,28
2025-03-04,lots,38,29
2025-03-05,19,36,26
2025-03-06,17,37,27`;

test('adds 4 rows of 5 and reports the one with text in a number column', async () => {
	const device = await createTestDevice();
	const topic = await device.addTopic();
	device.adapters.documentPicker.nextDocument = { name: 'shots.csv', content: CSV_TEXT };
	await renderApp(device, `/import?topicId=${topic.id}`);

	await pressButton('Choose a file');
	await pressButton('Continue');
	await pressButton('Preview rows');
	await pressButton('Import 4 rows');

	expect(screen.getByLabelText('Added: 4')).toBeOnTheScreen();
	expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
	expect(screen.getByText('Row 4')).toBeOnTheScreen();
	expect(screen.getByText('Dose needs a number, but this row says “lots”.')).toBeOnTheScreen();
	const doses = device.state.entryList
		.getAll()
		.map(({ values }) => values[getFieldId(topic, 'Dose')]);
	expect(doses).toEqual([17, 19, 18.5, 18]);
});
