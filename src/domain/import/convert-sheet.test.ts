import { buildTopic } from '@test/support/builders';
import {
	buildColumnCsv,
	buildNamedField,
	convertContent,
	importContent,
	planContent,
	readFirstSheet,
} from '@test/support/spreadsheets';

import { convertSheet } from './convert-sheet';

async function convertColumn(header, cells, fieldOverrides, locale) {
	const field = buildNamedField('Value', fieldOverrides);
	const { rows } = await convertContent(buildColumnCsv(header, cells), [field], locale);
	return rows.map(({ values }) => values.Value);
}

afterEach(() => jest.restoreAllMocks());

describe('values', () => {
	test.each([
		['Value', '-5,5', {}, -5.5],
		['Value', '1.5E+03', {}, 1500],
		['Value', '1 320.5', {}, 1320.5],
		['Value', '５２．５', {}, 52.5],
		['Value', '1.5 kg', { unit: 'g' }, 1500],
		['Value (kg)', '500 g', { unit: 'g' }, 500],
		['Value [°F]', '-4', { unit: '°C' }, -20],
		['value_kg', '2', { unit: 'g' }, 2000],
		['Value (morning)', '2', { unit: 'g' }, 2],
		['Value (min)', '1.5', { type: 'duration' }, 90],
		['Value (h:mm)', '7:40', { type: 'duration' }, 27_600],
		['Value', '1h 20m', { type: 'duration' }, 4800],
		['Value', 'PT1M30S', { type: 'duration' }, 90],
		['Value', '0', { type: 'bool' }, false],
		['Value', 'Sim', { type: 'bool' }, true],
		['Value', 'Não', { type: 'bool' }, false],
		['Value', 'ЛОЖЬ', { type: 'bool' }, false],
		['Value', '-$12.50', { unit: '$' }, -12.5],
		['Value', '=""007""', { type: 'text' }, '007'],
		['Value', '45688', { type: 'date' }, '2025-01-31'],
		['Value', '007', { type: 'text' }, '007'],
	])('reads %p with the cell %p into %j as %p', async (header, cell, field, expectedValue) => {
		expect(await convertColumn(header, [cell], field)).toEqual([expectedValue]);
	});

	test.each([
		['Value', '3-4', {}],
		['Value', '1e999', {}],
		['Value', '5 ml', { unit: 'g' }],
		['Value (mg/dL)', '99', { unit: 'mmol/L' }],
		['Value', '150', { max: 100 }],
		['Value', '-5', { type: 'duration' }],
		['Value', 'maybe', { type: 'bool' }],
	])('skips %p with the cell %p for %j', async (header, cell, field) => {
		expect(await convertColumn(header, [cell], field)).toEqual([]);
	});

	test.each([
		[['1,320', '25,4'], 'en-US', [1.32, 25.4]],
		[['1,320', '25.4'], 'de-DE', [1320, 25.4]],
		[['1,320'], 'en-US', [1320]],
		[['1,320'], 'de-DE', [1.32]],
	])('reads the column %j under %s as %j', async (cells, locale, expectedValues) => {
		expect(await convertColumn('Value', cells, {}, locale)).toEqual(expectedValues);
	});

	test('splits a column such as 120/80 between the fields of a headline pair', async () => {
		const fields = ['Systolic', 'Diastolic'].map((name) =>
			buildNamedField(name, { unit: 'mmHg' }),
		);
		const topic = buildTopic({ fields, headlineFieldIds: ['Systolic', 'Diastolic'] });
		const { sheet, mapping } = await planContent(buildColumnCsv('BP', ['120/80']), topic);

		const { rows } = await convertSheet(sheet, { ...mapping, fields, locale: 'en-GB' });

		expect(rows[0].values).toEqual({ Systolic: 120, Diastolic: 80 });
	});

	test('converts each value from the unit in the next column', async () => {
		const content = 'Date,Distance,Distance Unit\n2025-01-30,2,km\n2025-01-31,500,m';

		const { rows } = await convertContent(content, [
			buildNamedField('Distance', { unit: 'km' }),
		]);

		expect(rows.map(({ values }) => values.Distance)).toEqual([2, 0.5]);
	});

	test.each([
		['2025-01-31,--,', { code: 'invalid-value', valueError: { code: 'required' } }],
		[`2025-01-31,1,${'a'.repeat(2001)}`, { code: 'note-too-long' }],
		[',1,', { code: 'invalid-date' }],
	])('gives the reason for skipped row %#', async (row, expectedError) => {
		const fields = [buildNamedField('Value', { required: true })];

		const { skippedRows } = await convertContent(`Date,Value,Note\n${row}`, fields);

		expect(skippedRows).toMatchObject([{ rowNumber: 2, errors: [expectedError] }]);
	});
});

test.each([
	['<0.03', 0.03],
	['> 500', 500],
	['~5', 5],
	['≤0,5', 0.5],
	['ca. 12', 12],
	['500+', 500],
])('stores the number of %p and keeps the cell in the note', async (cell, expectedValue) => {
	const [{ entries }] = await importContent(`Date;PO4 (ppm);Note\n2025-01-31;${cell};cloudy`);

	expect(entries).toMatchObject([{ PO4: expectedValue, note: `cloudy\nPO4: ${cell}` }]);
});

test('skips a date after today, but not a later time today', async () => {
	const [{ skippedRows }] = await importContent(
		'Date,Dose\n2027-01-09 23:59,18\n2027-01-10 00:00,19',
	);

	expect(skippedRows).toMatchObject([{ rowNumber: 3, errors: [{ code: 'future-date' }] }]);
});

test('counts the rows of a file that has only dates', async () => {
	const [{ fields, entries }] = await importContent('Date\n2025-01-31 07:40\n2025-01-31 14:05');

	expect([fields.length, entries.length]).toEqual([0, 2]);
});

describe('a CSV file that Tare exported', () => {
	const fields = [
		buildNamedField('Gravity'),
		buildNamedField('Time', { type: 'duration' }),
		buildNamedField('Note', { type: 'text' }),
	];
	const content = `\ufeffMeasured at,Gravity,Time,Note,Note\r\n2025-01-31T00:00:00.000+01:00,1.234,1:00:27.125,n/a,"'=1+1\r\n rest "\r\n`;

	test.each(['en-US', 'de-DE'])('reads back unchanged under %s', async (locale) => {
		const { rows } = await convertContent(content, fields, locale);

		expect(rows).toEqual([
			{
				rowNumber: 2,
				measuredAt: Date.parse('2025-01-30T23:00Z'),
				values: { Gravity: 1.234, Time: 3627.125, Note: 'n/a' },
				note: '=1+1\r\n rest ',
			},
		]);
	});
});

test('yields to the event loop while it converts a long sheet', async () => {
	const sheet = await readFirstSheet(buildColumnCsv('Value', Array(2000).fill('1')));
	const onTimeout = jest.fn();
	setTimeout(onTimeout, 0);
	let currentTime = 0;
	jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 1));

	await convertSheet(sheet, {
		fields: [buildNamedField('Value')],
		columnIndexByFieldId: { Value: 1 },
		timestampColumnIndexes: [0],
		locale: 'en-GB',
	});

	expect(onTimeout).toHaveBeenCalled();
});
