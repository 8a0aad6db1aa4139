import { storePhotoBytes } from '@/services/entry/photo-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { exportArchive, openArchive, readJournalContent } from '@test/support/backup';
import { createTestDevice } from '@test/support/test-device';

import { recoverFromBackup } from './restore-backup';

const FAULTS = {
	damaged: ({ keyValueStorage }) => keyValueStorage.damageValue('topics/'),
	'missing-key': ({ secureStorage }) => secureStorage.secrets.delete('database-key'),
	'newer-version': ({ keyValueStorage }) => keyValueStorage.values.set('manifest/v3', 'AAAA'),
};

let device;
let expectedContent;

/** Backs up one entry, adds another, breaks the store, and resolves to the opened backup. */
async function enterRecovery(reason) {
	device = await createTestDevice();
	const topic = await device.addTopic();
	const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
	await device.addEntry(topic, { Dose: 18 }, { photoFileName });
	const archive = await exportArchive(device);
	expectedContent = readJournalContent(device);
	await device.addEntry(topic, { Dose: 19 });

	FAULTS[reason](device.adapters);
	await device.restartApp();
	expect(device.status).toEqual({ phase: 'recovery', reason });
	return openArchive(device, archive);
}

function readStoredData({ keyValueStorage, secureStorage, fileSystem }) {
	return [keyValueStorage.values, secureStorage.secrets, fileSystem.files].map(
		(values) => new Map(values),
	);
}

describe.each(Object.keys(FAULTS))('with the recovery reason %s', (reason) => {
	test('the journal opens with the content of the backup', async () => {
		const backup = await enterRecovery(reason);

		await recoverFromBackup(device.adapters, backup);
		await device.restartApp();

		expect(readJournalContent(device)).toEqual(expectedContent);
	});

	test('a failed write changes nothing', async () => {
		const backup = await enterRecovery(reason);
		const expectedData = readStoredData(device.adapters);
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await expect(recoverFromBackup(device.adapters, backup)).rejects.toThrow('simulated');

		expect(readStoredData(device.adapters)).toEqual(expectedData);
	});
});

test('nothing changes if the new database key cannot be stored', async () => {
	const backup = await enterRecovery('missing-key');
	const expectedData = readStoredData(device.adapters);
	device.adapters.secureStorage.setSecret = () => Promise.reject(new Error('simulated'));

	await expect(recoverFromBackup(device.adapters, backup)).rejects.toThrow('simulated');

	expect(readStoredData(device.adapters)).toEqual(expectedData);
});
