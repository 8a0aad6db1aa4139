import { screen } from 'expo-router/testing-library';

import { deleteEntry } from '@/services/entry/entry-service';
import { exportArchive } from '@test/support/backup';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

let device;
let exportedEntry;

const listNotes = () => device.state.entryList.getAll().map(({ rawText }) => rawText);

beforeEach(async () => {
	device = await createTestDevice();
	const topic = await device.addTopic();
	exportedEntry = await device.addEntry(topic, { Dose: 18 }, { rawText: 'Exported' });
	device.adapters.documentPicker.nextDocument = {
		name: 'tare-backup.zip',
		content: await exportArchive(device),
	};
	device.adapters.clock.advanceDays(1);
	await device.addEntry(topic, { Dose: 19 }, { rawText: 'Added later' });
});

describe('restoring from Settings', () => {
	async function pickBackup() {
		await renderApp(device, '/settings');
		await pressButton('Restore backup');
		await pressButton('Choose a backup');
	}

	async function replaceJournal() {
		await pickBackup();
		await pressControl('radio', /^Replace/);
		await pressButton('Replace my journal');
		await pressButton('Replace');
	}

	test('a merge brings back a deleted entry if the user says so, and ends in the Feed', async () => {
		await deleteEntry(device.services, exportedEntry.id);
		await pickBackup();

		await pressControl('switch', /^Bring back deleted entries/);
		await pressButton('Merge into my journal');
		await pressButton('Open my journal');

		expect(screen.getByText('Exported')).toBeOnTheScreen();
	});

	test.each([
		[true, 'granted'],
		[false, 'undetermined'],
	])(
		'a reminder with enabled=%s leaves the notification permission %s',
		async (enabled, expectedPermission) => {
			await device.putRows('reminders', [
				{
					id: 'reminder',
					topicId: exportedEntry.topicId,
					hour: 8,
					minute: 0,
					weekdays: [1],
					enabled,
				},
			]);
			await pickBackup();

			await pressButton('Merge into my journal');
			await pressButton('Open my journal');

			expect(device.adapters.notifications.permission).toBe(expectedPermission);
		},
	);

	test('a confirmed replace erases later entries', async () => {
		await replaceJournal();

		expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
		expect(listNotes()).toEqual(['Exported']);
	});

	test('a replace with a failed confirmation changes nothing', async () => {
		device.adapters.confirm.result = 'rejected';

		await replaceJournal();

		expect(listNotes()).toEqual(['Added later', 'Exported']);
	});

	test('a failed replace is reported, and stays selected for a retry', async () => {
		device.adapters.keyValueStorage.shouldFailWrite = jest.fn().mockReturnValueOnce(true);
		await replaceJournal();
		await screen.findByText('Couldn’t restore the backup');

		await pressButton('Replace my journal');
		await pressButton('Replace');

		expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
	});

	test('a merge that changes nothing does not claim a restore', async () => {
		await pickBackup();

		await pressButton('Merge into my journal');

		expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
	});

	test('leaving deletes the extracted files', async () => {
		await pickBackup();
		await screen.findByText('Check your backup');

		await pressButton('Back');

		expect(device.adapters.fileSystem.files.size).toBe(0);
	});
});

describe('restoring from the recovery screen', () => {
	beforeEach(async () => {
		device.adapters.keyValueStorage.damageValue('topics/');
		await device.restartApp();
		await renderApp(device);
		await pressButton(/^Restore a backup/);
	});

	test('opens the journal with the content of the backup', async () => {
		await pressButton('Choose a backup');
		await pressButton('Replace my journal');
		await pressButton('Replace');
		await pressButton('Open my journal');

		expect(await screen.findByText('Exported')).toBeOnTheScreen();
	});

	test('erases nothing for a file that is not a backup', async () => {
		const { documentPicker, keyValueStorage } = device.adapters;
		const expectedValues = new Map(keyValueStorage.values);
		documentPicker.nextDocument = { name: 'notes.txt', content: 'Not a ZIP' };

		await pressButton('Choose a backup');

		expect(await screen.findByText('This isn’t a Tare backup')).toBeOnTheScreen();
		expect(keyValueStorage.values).toEqual(expectedValues);
	});
});

test.each(['Not now', 'Export backup'])(
	'"%s" removes the reminder from the Feed',
	async (label) => {
		device.adapters.clock.advanceDays(30);
		await renderApp(device);

		await pressButton(label);

		expect(screen.queryByText('Time for a backup')).toBeNull();
	},
);
