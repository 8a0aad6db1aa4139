import { storePhotoBytes } from '@/services/entry/photo-service';
import { createIdentity } from '@/services/identity-service';
import { findIdentity } from '@/stores/selectors';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildEntry } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';
import { waitUntil } from '@test/support/wait-until';

import { deleteAccount } from './app';

let device;
let topic;
let storedValues;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
	storedValues = device.adapters.keyValueStorage.values;
	const entries = Array.from({ length: 600 }, (_, index) =>
		buildEntry(topic, {}, { measuredAt: index }),
	);
	await device.putRows('entries', entries);
});

describe.each([
	['missing-key', () => device.adapters.secureStorage.secrets.delete('database-key')],
	['newer-version', () => storedValues.set('manifest/v3', 'AAAA')],
	['damaged', () => device.adapters.keyValueStorage.damageValue('entries/')],
	[
		'unavailable',
		() =>
			jest
				.spyOn(device.adapters.keyValueStorage, 'getAllKeys')
				.mockRejectedValue(new Error('I/O error')),
	],
])('a store that is %s', (reason, breakStore) => {
	test('enters recovery and changes nothing', async () => {
		await storePhotoBytes(device.adapters, JPEG_BYTES);
		breakStore();
		const { secureStorage, fileSystem } = device.adapters;
		const copyStoredData = () => [
			[...storedValues],
			[...secureStorage.secrets],
			[...fileSystem.files],
		];
		const expectedData = copyStoredData();

		await device.restartApp();
		await waitUntil(() => device.status.phase === 'recovery');

		expect(device.status.reason).toBe(reason);
		expect(copyStoredData()).toEqual(expectedData);
	});
});

test('a reinstallation does not reuse the private key that the keychain kept', async () => {
	const previousKey = findIdentity(device.state).id;
	storedValues.clear();

	await device.restartApp();
	await createIdentity(device.services, 'Runner');

	expect(findIdentity(device.state).id).not.toBe(previousKey);
});

test('start-up deletes only the photos that no entry or draft refers to', async () => {
	const [entryPhoto, draftPhoto] = await Promise.all(
		[1, 2, 3].map(() => storePhotoBytes(device.adapters, JPEG_BYTES)),
	);
	await device.addEntry(topic, {}, { photoFileName: entryPhoto });
	await device.putRows('drafts', [{ id: 'draft', topicId: topic.id, photoFileName: draftPhoto }]);

	await device.restartApp();
	await waitUntil(() => device.adapters.fileSystem.files.size < 3);

	expect(await device.adapters.fileSystem.listNames('file:///documents/photos')).toEqual([
		entryPhoto,
		draftPhoto,
	]);
});

test('start-up deletes an original that a picker left behind, and no cached font', async () => {
	const { fileSystem } = device.adapters;
	await fileSystem.writeFile('file:///cache/ImagePicker/original.heic', 'with GPS');
	await fileSystem.writeFile('file:///cache/font.ttf', 'font');

	await device.restartApp();
	await waitUntil(() => fileSystem.files.size < 2);

	expect([...fileSystem.files.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('every start excludes the directories from the system backup', async () => {
	await device.restartApp();

	expect(device.adapters.system.excludeDirectoriesFromBackup).toHaveBeenCalledTimes(2);
});

test('the next start completes an interrupted account deletion', async () => {
	jest.spyOn(device.adapters.keyValueStorage, 'removeMany').mockRejectedValueOnce(
		new Error('interrupted'),
	);
	await deleteAccount(device.app);

	await device.restartApp();

	expect(findIdentity(device.state)).toBeUndefined();
	expect([...storedValues.keys()]).toEqual(['manifest/v2']);
});

test('an account is deleted on a disk that is full until its photos are gone', async () => {
	const { keyValueStorage, fileSystem } = device.adapters;
	await storePhotoBytes(device.adapters, JPEG_BYTES);
	keyValueStorage.shouldFailWrite = () => fileSystem.files.size > 0;

	await deleteAccount(device.app);

	expect(findIdentity(device.state)).toBeUndefined();
	expect([...storedValues.keys()]).toEqual(['manifest/v2']);
});

test('an account is erased on a disk that stays full', async () => {
	const { keyValueStorage, fileSystem } = device.adapters;
	fileSystem.freeByteLength = 0;
	jest.spyOn(keyValueStorage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

	await deleteAccount(device.app);

	expect([storedValues.size, device.status.reason]).toEqual([0, 'storage-full']);
});
