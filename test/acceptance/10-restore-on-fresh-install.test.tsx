import { screen } from 'expo-router/testing-library';

import { sendTextMessage } from '@/services/message/message-service';
import { exportArchive, receiveText } from '@test/support/backup';
import { pressButton, pressControl, renderApp } from '@test/support/render-app';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

beforeEach(async () => {
	const oldDevice = await createTestDevice();
	const coach = await addAbsentPeer(oldDevice, 'Coach');
	await oldDevice.addEntry(
		await oldDevice.addTopic(),
		{ Dose: 18 },
		{ rawText: 'Sweet and round' },
	);
	await receiveText(oldDevice, coach, 'How was it?');
	await sendTextMessage(oldDevice.services, coach, 'Best shot so far');
	const content = await exportArchive(oldDevice);

	const device = await createTestDevice({ displayName: null });
	device.adapters.documentPicker.nextDocument = { name: 'tare-backup.zip', content };
	await renderApp(device);
	await pressButton('Restore a backup');
	await pressButton('Choose a backup');
	await pressButton('Restore my journal');
	await pressButton('Open my journal');
});

test('topics and entries reappear in the Feed', () => {
	expect(screen.getByRole('button', { name: 'Log Coffee' })).toBeOnTheScreen();
	expect(screen.getByText('Sweet and round')).toBeOnTheScreen();
});

test('written messages reappear, and received ones do not', async () => {
	await pressControl('tab', /People/);
	await pressControl('radio', /Messages/);
	await pressButton(/Coach/);

	expect(screen).toHavePathname('/conversation');
	expect(screen.getByText('Best shot so far')).toBeOnTheScreen();
	expect(screen.queryByText('How was it?')).toBeNull();
});
