import { act, screen } from 'expo-router/testing-library';

import { enableBackup, getExternalFiles } from '@test/support/automatic-backup';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const OFFER_TITLE = 'Back up automatically?';
const CODE_LABEL = /^Recovery code \w /;

let device;
let topic;

async function addEntries(entryCount) {
	for (let index = 0; index < entryCount; index += 1) await device.addEntry(topic, { Dose: 18 });
}

beforeEach(async () => {
	jest.useRealTimers();
	device = await createTestDevice();
	topic = await device.addTopic();
	await addEntries(1);
});

describe('the offer', () => {
	test('appears with the tenth entry', async () => {
		await addEntries(8);
		await renderApp(device);
		expect(screen.queryByText(OFFER_TITLE)).toBeNull();

		await act(() => addEntries(1));

		expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
	});

	test.each(['No thanks', 'Set up'])('does not return after "%s"', async (buttonName) => {
		await addEntries(9);
		await renderApp(device);

		await pressButton(buttonName);

		expect(screen.queryByText(OFFER_TITLE, { includeHiddenElements: true })).toBeNull();
	});
});

describe('turning it on', () => {
	test('needs the owner', async () => {
		device.adapters.confirm.result = 'rejected';
		await renderApp(device, '/automatic-backup');

		await pressButton('Choose a folder');

		expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
	});

	test('writes the first copy once the user has kept the code', async () => {
		await renderApp(device, '/automatic-backup');
		await pressButton('Choose a folder');
		expect(screen.getByRole('button', { name: 'Turn on' })).toBeDisabled();

		await pressControl('checkbox', 'I’ve kept this code');
		await pressButton('Turn on');

		expect(await screen.findByText('Backup is on')).toBeOnTheScreen();
		expect(getExternalFiles(device).size).toBe(1);
	});
});

describe('while it is on', () => {
	let recoveryCode;

	beforeEach(async () => {
		recoveryCode = await enableBackup(device);
	});

	test('opening the app on the next day backs up the changes', async () => {
		await addEntries(1);
		device.adapters.clock.advanceDays(1);
		await renderApp(device);

		await act(() => device.restartApp());
		await settleApp(5000);

		expect(getExternalFiles(device).size).toBe(2);
	});

	test.each([
		['confirmed', 1],
		['rejected', 0],
	])('a %s owner sees the code %i times', async (confirmResult, expectedCount) => {
		device.adapters.confirm.result = confirmResult;
		await renderApp(device, '/automatic-backup');

		await pressButton('Recovery code');

		expect(screen.queryAllByLabelText(CODE_LABEL)).toHaveLength(expectedCount);
	});

	test('deleting the account says that the copies remain', async () => {
		await renderApp(device, '/settings');

		await pressButton('Delete account');

		expect(screen.getByText(/automatic copies remain/)).toBeOnTheScreen();
	});

	test('a restore accepts the right code after a wrong one', async () => {
		const [[name, content]] = getExternalFiles(device);
		const freshDevice = await createTestDevice({ displayName: null });
		freshDevice.adapters.documentPicker.nextDocument = { name, content };
		await renderApp(freshDevice, '/restore');
		await pressButton('Choose a backup');
		await enterText('Recovery code', 'a'.repeat(24));
		await pressButton('Open backup');
		expect(screen.getByText(/doesn’t open this backup/)).toBeOnTheScreen();

		await enterText('Recovery code', recoveryCode.toLowerCase());
		await pressButton('Open backup');
		await pressButton('Restore my journal');

		expect(freshDevice.state.entries.size).toBe(1);
	});

	describe('a failure', () => {
		beforeEach(async () => {
			await addEntries(1);
			device.adapters.clock.advanceDays(1);
			jest.spyOn(device.adapters.externalStorage, 'listNames').mockRejectedValueOnce(
				new Error(),
			);
			await device.services.backups.runBackup();
		});

		test('shows in Settings until a retry succeeds', async () => {
			await renderApp(device, '/settings');

			await pressButton(/The last backup failed/);
			await pressButton('Try again');

			expect(await screen.findByText('Backup is on')).toBeOnTheScreen();
		});

		test.each([
			[2, 0],
			[3, 1],
		])('after %i days puts %i warnings on the Feed', async (dayCount, expectedCount) => {
			device.adapters.clock.advanceDays(dayCount);

			await renderApp(device);

			expect(screen.queryAllByText('Automatic backup isn’t working')).toHaveLength(
				expectedCount,
			);
		});
	});
});
