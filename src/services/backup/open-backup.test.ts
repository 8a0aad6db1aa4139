import { randomUUID } from 'node:crypto';

import { readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import {
	editArchive,
	editArchiveJson,
	exportArchive,
	openArchive,
	restoreArchive,
} from '@test/support/backup';
import { buildValues } from '@test/support/builders';
import { createTestDevice } from '@test/support/test-device';

let archive;
let topic;
let entry;
let device;

const removeFile = (path) => editArchive(archive, (files) => Reflect.deleteProperty(files, path));
const nestArchive = (...directoryPaths) =>
	editArchive(archive, (files) => {
		for (const [path, bytes] of Object.entries(files)) {
			Reflect.deleteProperty(files, path);
			for (const directoryPath of directoryPaths) files[`${directoryPath}/${path}`] = bytes;
		}
	});
const editManifest = (changes) =>
	editArchiveJson(archive, 'tare-backup.json', (manifest) => Object.assign(manifest, changes));
const editEntry = (changes) =>
	editArchiveJson(archive, 'entries/1.json', (entries) => Object.assign(entries[0], changes));

beforeEach(async () => {
	const source = await createTestDevice();
	topic = await source.addTopic();
	const photoFileName = await storePhotoBytes(source.adapters, JPEG_BYTES);
	entry = await source.addEntry(topic, { Dose: 18 }, { photoFileName });
	archive = await exportArchive(source);
	device = await createTestDevice();
});

test.each([
	['a text file', 'not-a-backup', () => 'Date,Dose'],
	['a ZIP without a manifest', 'not-a-backup', () => removeFile('tare-backup.json')],
	[
		'a later version with another layout',
		'newer-version',
		() => editManifest({ version: 3, topics: null }),
	],
	['a backup outside the archive’s root', 'not-a-backup', () => nestArchive('a/../..')],
	['two backups', 'several-backups', () => nestArchive('January', 'February')],
	['a missing entry file', 'damaged', () => removeFile('entries/1.json')],
	['a missing photo', 'damaged', () => removeFile(`photos/${entry.id}.jpg`)],
	[
		'an entry file that is not JSON',
		'damaged',
		() => editArchive(archive, (files) => (files['entries/1.json'] = JPEG_BYTES)),
	],
	[
		'an impossible file count',
		'damaged',
		() => editManifest({ fileCounts: { entries: 1e12, messages: 0 } }),
	],
	['a repeated topic', 'damaged', () => editManifest({ topics: [topic, topic] })],
	['an entry without a topic', 'damaged', () => editEntry({ topicId: randomUUID() })],
	[
		'text in a number field',
		'damaged',
		() => editEntry({ values: buildValues(topic, { Dose: 'lots' }) }),
	],
	['an entry id that is a path', 'damaged', () => editEntry({ id: '../../documents/x' })],
])('rejects %s as %s, and leaves no file', async (_title, code, createArchive) => {
	await expect(openArchive(device, createArchive())).rejects.toMatchObject({ code });

	expect(device.adapters.fileSystem.files.size).toBe(0);
});

test('rejects an archive whose content exceeds the free space', async () => {
	device.adapters.fileSystem.freeByteLength = 100;

	await expect(openArchive(device, archive)).rejects.toMatchObject({
		code: 'insufficient-space',
	});
});

test.each(['tare-backup-2027-01-09', 'My files/100% Tare (1)'])(
	'restores a backup that was zipped again inside %p',
	async (directoryPath) => {
		await restoreArchive(device, nestArchive(directoryPath));

		const { photoFileName } = device.state.entries.get(entry.id);
		expect(await readPhotoBytes(device.adapters, photoFileName)).toEqual(JPEG_BYTES);
	},
);

test('extracts no file that the format does not define', async () => {
	await openArchive(
		device,
		editArchive(archive, (files) => (files['photos/../../extra.jpg'] = JPEG_BYTES)),
	);

	expect([...device.adapters.fileSystem.files.keys()].join()).not.toContain('extra');
});
