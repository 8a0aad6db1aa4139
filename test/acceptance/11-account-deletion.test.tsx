import { screen } from 'expo-router/testing-library';

import { storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { getIdentity } from '@/stores/selectors';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildPeerDestination } from '@test/support/builders';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

let device;

beforeEach(async () => {
	device = await createTestDevice();
	const { adapters } = device;
	const topic = await device.addTopic();
	const coach = buildPeerDestination();
	adapters.notifications.permission = 'granted';
	adapters.fileSystem.addCachedFile('picked spreadsheet');
	await device.addEntry(
		topic,
		{ Dose: 18 },
		{ photoFileName: await storePhotoBytes(adapters, JPEG_BYTES) },
	);
	await device.putRows('reminders', [
		{ id: 'reminder', topicId: topic.id, hour: 20, minute: 0, weekdays: [1], enabled: true },
	]);
	await device.putRows('peers', [
		{ id: coach.publicKey, displayName: 'Coach', pairKey: 'ab'.repeat(32) },
	]);
	await sendTextMessage(device.services, { person: coach, name: 'Coach' }, 'Still queued');
	await renderApp(device, '/settings');
});

async function deleteAccountInSettings() {
	await pressButton('Delete account');
	await enterText(CONFIRMATION_LABEL, 'DELETE');
	await pressButton('Erase everything');
}

test('deleting the account leaves no record, secret, file or notification', async () => {
	const { keyValueStorage, secureStorage, fileSystem, notifications } = device.adapters;
	const previousSecrets = [...secureStorage.secrets.values()];
	expect(notifications.scheduledReminders.size).toBeGreaterThan(0);

	await deleteAccountInSettings();

	expect([...keyValueStorage.values.keys()]).toEqual(['manifest/v2']);
	expect(
		[...secureStorage.secrets.values()].filter((secret) => previousSecrets.includes(secret)),
	).toEqual([]);
	expect(fileSystem.files.size).toBe(0);
	expect(notifications.scheduledReminders.size).toBe(0);
});

test('the app then opens at Onboarding, which makes a new key and an empty Feed', async () => {
	const previousKey = getIdentity(device.state).id;
	await deleteAccountInSettings();

	await enterText('Display name', 'Runner');
	await pressButton('Start my journal');

	expect(getIdentity(device.state).id).not.toBe(previousKey);
	expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('a failed confirmation does not reach the last step', async () => {
	device.adapters.confirm.result = 'rejected';

	await pressButton('Delete account');

	expect(screen.queryByLabelText(CONFIRMATION_LABEL)).toBeNull();
});

test('any text but DELETE leaves the button disabled', async () => {
	await pressButton('Delete account');

	await enterText(CONFIRMATION_LABEL, 'DELET');

	expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});
