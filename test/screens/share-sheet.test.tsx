import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

describe.each([
	['a backup', '/settings', [/^Share backup/], /tare-backup-2027-01-09\.zip$/],
	['a CSV file', '/library', ['Select or export', 'Share with another app'], /\.csv$/],
])('sharing %s', (_description, route, buttonNames, expectedName) => {
	async function shareExport(confirmResult = 'confirmed') {
		const device = await createTestDevice();
		await device.addEntry(await device.addTopic(), { Dose: 18 });
		device.adapters.confirm.result = confirmResult;
		await renderApp(device, route);
		for (const name of buttonNames) await pressButton(name);
		const [sharedUri] = device.adapters.shareSheet.shareFile.mock.lastCall ?? [];
		return { files: device.adapters.fileSystem.files, sharedUri };
	}

	test('leaves the file for its receiver to read', async () => {
		const { files, sharedUri } = await shareExport();

		expect(sharedUri).toMatch(expectedName);
		expect(files.has(sharedUri)).toBe(true);
	});

	test('does not claim that the file was saved', async () => {
		await shareExport();

		expect(screen.queryByText(/Backup saved|Last exported|entry exported/)).toBeNull();
	});

	test('shares nothing without the confirmation', async () => {
		const { sharedUri } = await shareExport('rejected');

		expect(sharedUri).toBeUndefined();
	});
});
