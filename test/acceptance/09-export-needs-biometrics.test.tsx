import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

let device;

beforeEach(async () => {
	device = await createTestDevice();
	await device.addEntry(await device.addTopic(), { Dose: 18 });
	await renderApp(device, '/settings');
});

test('a failed confirmation produces no file', async () => {
	const { confirm, documentPicker, fileSystem } = device.adapters;
	const writeFile = jest.spyOn(fileSystem, 'writeFile');
	confirm.result = 'rejected';

	await pressButton(/^Export backup/);

	expect(confirm.prompts).toEqual(['Export a backup?']);
	expect(writeFile).not.toHaveBeenCalled();
	expect(documentPicker.savedDocuments).toEqual([]);
});

test('a confirmed export saves one ZIP, and Settings shows its date', async () => {
	await pressButton(/^Export backup/);

	expect(await screen.findByText('Last exported 9 Jan 2027')).toBeOnTheScreen();
	expect(device.adapters.documentPicker.savedDocuments).toMatchObject([
		{ name: 'tare-backup-2027-01-09.zip' },
	]);
});
