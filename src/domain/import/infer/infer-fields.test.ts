import { validateTopic } from '@/domain/validate-topic';
import { buildTopic } from '@test/support/builders';
import {
	buildColumnCsv,
	IMPORT_OPTIONS,
	importContent,
	readFirstSheet,
} from '@test/support/spreadsheets';

import { inferFields } from './infer-fields';

test.each([
	['Weight (lbs)', ['150', 'lots', '151'], ['Weight', 'number', 'lb']],
	['body_weight_kg', ['70'], ['Body weight', 'number', 'kg']],
	['Water (gal)', ['2'], ['Water', 'number', 'UK gal']],
	['TDS', ['9.1%'], ['TDS', 'number', '%']],
	['Max HR', ['171'], ['Max HR', 'number', undefined]],
	['Mg', ['1320'], ['Mg', 'number', undefined]],
	['Grip (left)', ['40'], ['Grip (left)', 'number', undefined]],
	['Pace', ['5:30'], ['Pace', 'duration', undefined]],
	['Keeper', ['TRUE', 'no'], ['Keeper', 'bool', undefined]],
	['Roasted', ['12/20/2024'], ['Roasted', 'date', undefined]],
	['Glucose mmol/L', ['6.4'], ['Glucose', 'number', 'mmol/L']],
	['Stroke Rate/Cadence', ['22'], ['Stroke Rate/Cadence', 'number', undefined]],
	['temp_c', ['6.5'], ['Temp', 'number', '°C']],
	['Vitamin C', ['500'], ['Vitamin C', 'number', undefined]],
	['bodyWeightKg', ['70'], ['Body weight', 'number', 'kg']],
	['Weight', ['7 lb 9 oz'], ['Weight', 'number', 'lb']],
	['Time in bed (seconds)', ['27725'], ['Time in bed', 'duration', undefined]],
	['Time (s)', ['28'], ['Time', 'number', 's']],
	['Sleep [h:mm]', ['7:40'], ['Sleep', 'duration', undefined]],
	['End time', ['17:00:10'], ['End time', 'text', undefined]],
	['End', ['2025-02-01 06:30'], ['End', 'text', undefined]],
	['Short date', ['May 9'], ['Short date', 'text', undefined]],
	['Activity ID', ['9100000011'], ['Activity ID', 'text', undefined]],
	['Record Type', ['0'], ['Record Type', 'text', undefined]],
	['Mood', ['calm'], ['Mood', 'text', undefined]],
])('infers %p with the cells %j as %j', async (header, cells, expectedField) => {
	const sheet = await readFirstSheet(buildColumnCsv(header, cells));

	const { name, type, unit } = inferFields(sheet, IMPORT_OPTIONS).fields[1];

	expect([name, type, unit]).toEqual(expectedField);
});

test('gives valid names to duplicate, long and missing headers', async () => {
	const longHeader = 'a'.repeat(60);
	const sheet = await readFirstSheet(`Date,${longHeader},${longHeader},,_\n2025-01-31,1,2,3,4`);

	const { fields } = inferFields(sheet, IMPORT_OPTIONS);

	expect(validateTopic(buildTopic({ fields }))).toEqual([]);
});

test.each([
	['Odometer', ['48286', '48912'], { meaning: 'meter' }],
	['Reading (kWh)', ['14930', '14620', '14310', '14000'], { meaning: 'meter' }],
	['Reading', ['95', '101', '110', '124'], { meaning: undefined }],
	['Meter', ['5.4', '6.1', '5.2'], { meaning: undefined }],
	['Schritte', ['8412', '6200'], { meaning: 'amount' }],
	['Cost per litre', ['1.45'], { meaning: undefined }],
	['Mood', ['3', '4'], { isScale: true, min: 1, max: 5 }],
	['Pain', ['2', '4'], { isScale: true, min: 0, max: 10 }],
	['Focus (1-7)', ['2'], { isScale: true, min: 1, max: 7 }],
	['Rating', ['3.5', '4'], { isScale: undefined }],
	['Arm', ['Left', 'right', 'left', 'Right'], { choices: ['Left', 'right'] }],
	[
		'Tags',
		['tea, walk', 'walk', 'tea'],
		{ choices: ['tea', 'walk'], allowsMultipleChoices: true },
	],
	['Title', ['Long loop', 'Hills', 'Easy'], { choices: undefined }],
	['Exercise', ['Squat', 'Row'], { isEntryName: true }],
])('suggests for %p with the cells %j: %j', async (header, cells, expectedProperties) => {
	const sheet = await readFirstSheet(buildColumnCsv(header, cells));

	expect(inferFields(sheet, IMPORT_OPTIONS).fields[1]).toMatchObject(expectedProperties);
});

describe('a column of 100 numbers and words', () => {
	async function importWords(wordCount) {
		const cells = [...Array(100 - wordCount).fill('2.5'), ...Array(wordCount).fill('trace')];
		const [topic] = await importContent(buildColumnCsv('Rain', cells));
		return topic;
	}

	test('skips the rows of a few stray words', async () => {
		expect((await importWords(3)).skippedRows).toHaveLength(3);
	});

	test('keeps frequent words in a second field', async () => {
		const { entries } = await importWords(17);

		expect([entries[0].Rain, entries[99]['Rain (text)']]).toEqual([2.5, 'trace']);
	});

	test('is text if a third of it is words', async () => {
		const { entries } = await importWords(40);

		expect([entries[0].Rain, entries[99].Rain]).toEqual(['2.5', 'trace']);
	});
});

test('limits the skipped rows over all columns together', async () => {
	const rows = Array.from({ length: 8 }, (_, index) => [
		'2025-01-31',
		...Array(8).fill(5).with(index, 'off'),
	]);

	const [{ skippedRows }] = await importContent(['Date,A,B,C,D,E,F,G,H', ...rows].join('\n'));

	expect(skippedRows).toHaveLength(1);
});
