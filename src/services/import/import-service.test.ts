import { formatCsvHeader, formatCsvRow } from '@/domain/backup/csv';
import { planTopicImport } from '@/domain/import/import-plan';
import { MINUTE_MS } from '@/domain/time';
import { buildTopic, buildValues, getFieldId } from '@test/support/builders';
import { readFirstSheet } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

import { importRows, undoImport } from './import-service';
import { previewImport } from './preview-import';

const MEASURED_AT = Date.parse('2025-01-31T12:00');

function buildRows(topic, doses, overrides = {}) {
	return doses.map((dose, index) => ({
		rowNumber: index + 2,
		measuredAt: MEASURED_AT,
		values: buildValues(topic, { Dose: dose }),
		...overrides,
	}));
}

function buildNewTopic() {
	const topic = buildTopic();
	delete topic.id;
	return topic;
}

function listDosesOldestFirst(device, topic) {
	const fieldId = getFieldId(topic, 'Dose');
	return device.state.entryList
		.getAll()
		.map(({ values }) => values[fieldId])
		.reverse();
}

describe('importRows', () => {
	test('stores rows with equal timestamps in file order', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		const doses = [18, 20, 17, 19, 16, 21, 15];

		await importRows(device.services, topic, buildRows(topic, doses));
		await device.restartApp();

		expect(listDosesOldestFirst(device, topic)).toEqual(doses);
	});

	test('makes entries private in a topic that defaults to public', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic({ defaultVisibility: 'public' });

		await importRows(device.services, topic, buildRows(topic, [18]));

		expect(device.state.entryList.getAll()).toMatchObject([
			{ visibility: 'private', grants: [] },
		]);
	});

	test('adds only the rows that exceed the equal entries in the topic', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await importRows(device.services, topic, buildRows(topic, [18, 18]));

		const result = await importRows(device.services, topic, buildRows(topic, [18, 18, 18, 19]));

		expect(result.duplicateCount).toBe(2);
		expect(listDosesOldestFirst(device, topic).sort()).toEqual([18, 18, 18, 19]);
	});

	test.each([{ note: 'sweet' }, { measuredAt: MEASURED_AT + 1 }])(
		'adds a row that differs by %j',
		async (difference) => {
			const device = await createTestDevice();
			const topic = await device.addTopic();
			await importRows(device.services, topic, buildRows(topic, [18]));

			const result = await importRows(
				device.services,
				topic,
				buildRows(topic, [18], difference),
			);

			expect(result.entryIds).toHaveLength(1);
		},
	);

	test('stores neither the new topic nor an entry if the write fails', async () => {
		const device = await createTestDevice();
		const topic = buildNewTopic();
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await expect(importRows(device.services, topic, buildRows(topic, [18]))).rejects.toThrow();
		device.adapters.keyValueStorage.shouldFailWrite = () => false;
		await device.restartApp();

		expect([device.state.topics.size, device.state.entries.size]).toEqual([0, 0]);
	});

	test('adds no row if one is invalid for the stored topic', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();

		await expect(
			importRows(device.services, topic, buildRows(topic, [18, 'lots'])),
		).rejects.toThrow('row 3');

		expect(device.state.entries.size).toBe(0);
	});
});

describe('a file without a date column', () => {
	/** Imports one day after the previous import or entry. */
	async function importContent(device, topic, content) {
		device.adapters.clock.advanceDays(1);
		const plan = planTopicImport(await readFirstSheet(content), topic, 'en-GB');
		const { rows } = await previewImport(device.services, plan, 'en-GB');
		device.adapters.clock.advanceMs(MINUTE_MS);
		return importRows(device.services, topic, rows);
	}

	test.each([
		['the same file', 'Dose\n18\n18\n19', [18, 18, 19]],
		['a longer export', 'Dose\n18\n18\n19\n18\n20', [18, 18, 19, 18, 20]],
	])('adds only the new rows of %s', async (_description, content, expectedDoses) => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await importContent(device, topic, 'Dose\n18\n18\n19');
		await device.restartApp();

		await importContent(device, topic, content);

		expect(listDosesOldestFirst(device, topic)).toEqual(expectedDoses);
	});

	test('adds a row that has the values of a logged entry', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await device.addEntry(topic, { Dose: 18 });

		await importContent(device, topic, 'Dose\n18');

		expect(listDosesOldestFirst(device, topic)).toEqual([18, 18]);
	});

	test('is not added again from the CSV file that Tare exported', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await importContent(device, topic, 'Dose\n18');
		const rowText = formatCsvRow(topic.fields, device.state.entryList.getAll()[0]);

		await importContent(device, topic, formatCsvHeader(topic.fields) + rowText);

		expect(listDosesOldestFirst(device, topic)).toEqual([18]);
	});
});

describe('undoImport', () => {
	test('removes only the imported entries', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await device.addEntry(topic, { Dose: 18 }, { measuredAt: MEASURED_AT });
		const result = await importRows(device.services, topic, buildRows(topic, [18, 19]));

		await undoImport(device.services, result);

		expect(listDosesOldestFirst(device, topic)).toEqual([18]);
	});

	test('removes the topic that the import created', async () => {
		const device = await createTestDevice();
		const topic = buildNewTopic();
		const result = await importRows(device.services, topic, buildRows(topic, [18]));

		await undoImport(device.services, result);

		expect([device.state.topics.size, device.state.entries.size]).toEqual([0, 0]);
	});

	test('keeps an entry that was logged later in the new topic', async () => {
		const device = await createTestDevice();
		const topic = buildNewTopic();
		const result = await importRows(device.services, topic, buildRows(topic, [18]));
		await device.addEntry(result.topic, { Dose: 20 });

		await undoImport(device.services, result);

		expect(listDosesOldestFirst(device, topic)).toEqual([20]);
	});
});
