import { JPEG_BYTES } from '@test/fakes/fake-images';
import { buildEntry, buildField } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

import { deleteEntry, saveEntry } from './entry-service';
import { getPhotoUri, storePhoto, storePhotoBytes } from './photo-service';

let device;
let topic;

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic({ fields: [buildField({ name: 'Water', max: 100 })] });
});

test('saving the same input twice makes one entry', async () => {
	const input = buildEntry(topic, { Water: 93 });

	await Promise.all([saveEntry(device.services, input), saveEntry(device.services, input)]);

	expect(device.state.entryList.entryCount).toBe(1);
});

test('rejects a value above the maximum of its field', async () => {
	await expect(device.addEntry(topic, { Water: 150 })).rejects.toThrow('above-max');
});

test('rejects a note of more than 2,000 characters', async () => {
	await expect(device.addEntry(topic, {}, { rawText: 'a'.repeat(2001) })).rejects.toThrow(
		'note-too-long',
	);
});

test('accepts an edit that keeps a value outside a limit tightened since', async () => {
	const entry = await device.addEntry(topic, { Water: 93 });
	await device.putRows('topics', [{ ...topic, fields: [{ ...topic.fields[0], max: 90 }] }]);

	await saveEntry(device.services, { ...entry, rawText: 'edited' });

	expect(device.state.entries.get(entry.id)).toMatchObject({ rawText: 'edited', revision: 2 });
});

test('saving removes the draft of the entry', async () => {
	const input = buildEntry(topic, { Water: 93 });
	await device.putRows('drafts', [{ id: input.id, topicId: topic.id }]);

	await saveEntry(device.services, input);

	expect(device.state.drafts.size).toBe(0);
});

test('deleting leaves only the id and the deletion time', async () => {
	const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
	const { id } = await device.addEntry(topic, { Water: 93 }, { photoFileName });

	await deleteEntry(device.services, id);

	expect(device.state.entries.size).toBe(0);
	expect(device.adapters.fileSystem.files.size).toBe(0);
	expect(device.state.deletedEntries.get(id)).toEqual({
		id,
		deletedAt: device.adapters.clock.getTime(),
	});
});

test('a failed deletion keeps the photo', async () => {
	const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
	const { id } = await device.addEntry(topic, {}, { photoFileName });
	device.adapters.keyValueStorage.shouldFailWrite = () => true;

	await expect(deleteEntry(device.services, id)).rejects.toThrow('simulated');

	expect(device.adapters.fileSystem.files.size).toBe(1);
});

test('storing a photo keeps only its re-encoded copy', async () => {
	const { fileSystem } = device.adapters;

	const photoFileName = await storePhoto(device.adapters, fileSystem.addCachedFile('with GPS'));

	expect([...fileSystem.files]).toEqual([
		[getPhotoUri(device.adapters, photoFileName), JPEG_BYTES],
	]);
});
