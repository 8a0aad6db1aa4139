import { formatCsvHeader, formatCsvRow } from '@/domain/backup/csv';
import { deleteTopic } from '@/services/topic/topic-service';
import { getFieldId } from '@test/support/builders';
import { importFile, planFile } from '@test/support/import-file';
import { buildColumnCsv } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

import { commitImport, undoImport } from './import-service';
import { previewImport } from './preview-import';

const MEASURED_AT = Date.parse('2025-01-31T12:00');

/** Without `topic`, the import creates one. */
function importDoses(device, doses, topic = undefined) {
	return importFile(device, buildColumnCsv('Dose', doses), { topicId: topic?.id });
}

function listDosesOldestFirst(device, topic) {
	const fieldId = getFieldId(topic, 'Dose');
	return device.state.entryList
		.getAll()
		.map(({ values }) => values[fieldId])
		.reverse();
}

describe('commitImport', () => {
	test('stores rows with equal timestamps in file order', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		const doses = [18, 20, 17, 19, 16, 21, 15];

		await importDoses(device, doses, topic);
		await device.restartApp();

		expect(listDosesOldestFirst(device, topic)).toEqual(doses);
	});

	test('makes entries private in a topic that defaults to public', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic({ defaultVisibility: 'public' });

		await importDoses(device, [18], topic);

		expect(device.state.entryList.getAll()).toMatchObject([
			{ visibility: 'private', grants: [] },
		]);
	});

	test('adds only the rows that exceed the equal entries in the topic', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await importDoses(device, [18, 18], topic);

		const [result] = await importDoses(device, [18, 18, 18, 19], topic);

		expect(result.duplicateCount).toBe(2);
		expect(listDosesOldestFirst(device, topic).sort()).toEqual([18, 18, 18, 19]);
	});

	test.each([
		['note', '2025-01-31,18,sweet'],
		['time', '2025-01-31 12:01,18,'],
	])('adds a row that differs only in its %s', async (_difference, row) => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		await device.addEntry(topic, { Dose: 18 }, { measuredAt: MEASURED_AT });

		const [result] = await importFile(device, `Date,Dose,Note\n${row}`, { topicId: topic.id });

		expect(result.entryIds).toHaveLength(1);
	});

	test('stores no topic, entry or layout if the write fails', async () => {
		const device = await createTestDevice();
		device.adapters.keyValueStorage.shouldFailWrite = () => true;

		await expect(importDoses(device, [18])).rejects.toThrow();
		device.adapters.keyValueStorage.shouldFailWrite = () => false;
		await device.restartApp();

		const { topics, entries, importLayouts } = device.state;
		expect([topics.size, entries.size, importLayouts.size]).toEqual([0, 0, 0]);
	});

	test('adds no row if one has become invalid since the preview', async () => {
		const device = await createTestDevice();
		const topic = await device.addTopic();
		const plans = await planFile(device, buildColumnCsv('Dose', [18, 25]), {
			topicId: topic.id,
		});
		const preview = await previewImport(device.services, plans, 'en-GB');
		await device.putRows('topics', [
			{ ...topic, fields: topic.fields.map((field) => ({ ...field, max: 20 })) },
		]);

		await expect(commitImport(device.services, preview)).rejects.toThrow('row 3');

		expect(device.state.entries.size).toBe(0);
	});

	test('gives each topic of a file with one row per value its own colour', async () => {
		const device = await createTestDevice();

		const results = await importFile(
			device,
			'Date,Metric,Value\n2025-01-31,Weight,70\n2025-01-31,Steps,8412',
		);

		expect(new Set(results.map(({ topic }) => topic.color)).size).toBe(2);
	});
});

describe('a file without a date column', () => {
	/** Imports one day after the previous import or entry. */
	function importContent(device, topic, content) {
		device.adapters.clock.advanceDays(1);
		return importFile(device, content, { topicId: topic.id });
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
		const results = await importDoses(device, [18, 19], topic);

		await undoImport(device.services, results);

		expect(listDosesOldestFirst(device, topic)).toEqual([18]);
	});

	test('removes the topic that the import created', async () => {
		const device = await createTestDevice();
		const results = await importDoses(device, [18]);

		await undoImport(device.services, results);

		expect([device.state.topics.size, device.state.entries.size]).toEqual([0, 0]);
	});

	test('keeps an entry that was logged later in the new topic', async () => {
		const device = await createTestDevice();
		const results = await importDoses(device, [18]);
		const [{ topic }] = results;
		await device.addEntry(topic, { Dose: 20 });

		await undoImport(device.services, results);

		expect(listDosesOldestFirst(device, topic)).toEqual([20]);
	});

	test('forgets the choices of the import', async () => {
		const device = await createTestDevice();
		const results = await importDoses(device, [18], await device.addTopic());

		await undoImport(device.services, results);

		expect(device.state.importLayouts.size).toBe(0);
	});
});

test('deleting a topic deletes its layouts', async () => {
	const device = await createTestDevice();
	const [{ topic }] = await importDoses(device, [18]);

	await deleteTopic(device.services, topic.id);

	expect(device.state.importLayouts.size).toBe(0);
});
