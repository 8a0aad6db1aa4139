import { unzipSync } from 'fflate';

import { MAX_FILE_BYTE_LENGTH, MAX_ROW_COUNT } from '@/domain/import/limits';
import { readSpreadsheet } from '@/domain/import/read-spreadsheet';
import { storePhotoBytes } from '@/services/entry/photo-service';
import { sendTextMessage } from '@/services/message/message-service';
import { getSettings } from '@/stores/selectors';
import { JPEG_BYTES } from '@test/fakes/fake-images';
import {
	exportArchive,
	openArchive,
	readArchiveText,
	receiveEntry,
	receiveText,
} from '@test/support/backup';
import { buildEntry, buildField } from '@test/support/builders';
import { addAbsentPeer } from '@test/support/sharing';
import { createTestDevice } from '@test/support/test-device';

import { exportBackup } from './export-backup';
import { exportCsv } from './export-csv';

let device;
let topic;

const listPaths = (archive) => Object.keys(unzipSync(archive)).sort();

beforeEach(async () => {
	device = await createTestDevice();
	topic = await device.addTopic();
});

describe('a backup', () => {
	test('holds the manifest, the entries, a CSV per topic and the photos', async () => {
		const photoFileName = await storePhotoBytes(device.adapters, JPEG_BYTES);
		const entry = await device.addEntry(topic, { Dose: 18 }, { photoFileName });
		await device.addTopic({ name: 'coffee?' });

		expect(listPaths(await exportArchive(device))).toEqual([
			'csv/Coffee.csv',
			'csv/coffee 2.csv',
			'entries/1.json',
			`photos/${entry.id}.jpg`,
			'tare-backup.json',
		]);
	});

	test('holds nothing that was received', async () => {
		const coach = await addAbsentPeer(device, 'Coach');
		await receiveText(device, coach, 'Received text');
		await receiveEntry(device, coach, 'Received note');

		expect(readArchiveText(await exportArchive(device))).not.toMatch(/Received|Coach/);
	});

	test('holds no secret key', async () => {
		await sendTextMessage(device.services, await addAbsentPeer(device, 'Coach'), 'Hello');
		const [{ pairKey }] = device.state.peers.values();
		const secrets = [pairKey, ...device.adapters.secureStorage.secrets.values()];

		const text = readArchiveText(await exportArchive(device));

		expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
	});

	test('keeps an entry whose photo file is lost', async () => {
		await device.addEntry(topic, { Dose: 18 }, { photoFileName: 'lost.jpg' });

		const backup = await openArchive(device, await exportArchive(device));

		expect(backup.entries).toMatchObject([{ hasPhoto: false }]);
	});

	test('accepts a topic that only the wire schema would reject', async () => {
		const { fields } = await device.addTopic({
			fields: [buildField({ unit: '', aliases: [''] })],
		});

		const backup = await openArchive(device, await exportArchive(device));

		expect(backup.topics[1].fields).toEqual(fields);
	});

	test('splits many entries over several files', async () => {
		await device.putRows(
			'entries',
			Array.from({ length: 1000 }, () => buildEntry(topic, { Dose: 18 })),
		);

		const backup = await openArchive(device, await exportArchive(device));

		expect([backup.fileCounts.entries, backup.entries.length]).toEqual([2, 1000]);
	});

	test('does not count as exported if saving is cancelled', async () => {
		device.adapters.documentPicker.saveResult = 'cancelled';

		await exportBackup(device.services);

		expect(getSettings(device.state).lastExportAt).toBeUndefined();
	});

	test('counts as saved even if its time cannot be recorded', async () => {
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		expect(await exportBackup(device.services)).toBe('saved');
	});

	test('leaves no temporary file if the disk fills up', async () => {
		const { fileSystem } = device.adapters;
		fileSystem.shouldFailWrite = () => fileSystem.files.size > 0;

		await expect(exportBackup(device.services)).rejects.toThrow('simulated error');

		expect(fileSystem.files.size).toBe(0);
	});
});

describe('a CSV export', () => {
	async function exportAllEntries() {
		await exportCsv(device.services, device.state.entryList.getAll());
		return device.adapters.documentPicker.savedDocuments[0];
	}

	beforeEach(() => device.addEntry(topic, { Dose: 18 }));

	test('of one topic is one file', async () => {
		const { name, content } = await exportAllEntries();

		expect(name).toBe('Coffee.csv');
		expect(Buffer.from(content).toString()).toMatch(
			/Note\r\n2027-01-09T09:41:00\.000[+-]\d\d:\d\d,18,,,\r\n$/,
		);
	});

	test('keeps received entries in a file of their own', async () => {
		await receiveEntry(device, await addAbsentPeer(device, 'Coach'), 'Try this');

		const { content } = await exportAllEntries();

		expect(listPaths(content)).toEqual(['Coffee from Coach.csv', 'Coffee.csv']);
	});

	test('continues in another file at the importer’s row limit', async () => {
		await device.putRows(
			'entries',
			Array.from({ length: MAX_ROW_COUNT }, () => buildEntry(topic, { Dose: 18 })),
		);

		const files = unzipSync((await exportAllEntries()).content);

		const [firstSheet] = await readSpreadsheet(files['Coffee.csv']);
		const [secondSheet] = await readSpreadsheet(files['Coffee part 2.csv']);
		expect([firstSheet.rows.length, secondSheet.rows.length]).toEqual([MAX_ROW_COUNT, 1]);
	});

	test('continues in another file at the importer’s size limit', async () => {
		const rawText = '€'.repeat(2000);
		await device.putRows(
			'entries',
			Array.from({ length: 3600 }, () => buildEntry(topic, {}, { rawText })),
		);

		const files = unzipSync((await exportAllEntries()).content);

		expect(Object.keys(files)).toHaveLength(2);
		expect(files['Coffee.csv'].length).toBeLessThanOrEqual(MAX_FILE_BYTE_LENGTH);
	});

	test('leaves no temporary file', async () => {
		await exportAllEntries();

		expect(device.adapters.fileSystem.files.size).toBe(0);
	});
});
