import { buildTopic } from '@test/support/builders';
import {
	buildColumnCsv,
	buildNamedField,
	buildWorkbook,
	convertContent,
	readFirstSheet,
} from '@test/support/spreadsheets';

import { convertSheet } from './convert-sheet';
import { planTopicImport } from './import-plan';

async function convertColumn(header, cells, fieldOverrides, locale) {
	const field = buildNamedField('Value', fieldOverrides);
	const { rows } = await convertContent(buildColumnCsv(header, cells), [field], locale);
	return rows.map(({ values }) => values.Value);
}

async function convertTimestamps(header, cells, locale) {
	const content = [`${header};Value`, ...cells.map((cell) => `${cell};1`)].join('\n');
	const { rows } = await convertContent(content, [buildNamedField('Value')], locale);
	return rows.map(({ measuredAt }) => measuredAt);
}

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
		['Value', '<0.1', {}],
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
		const sheet = await readFirstSheet(buildColumnCsv('BP', ['120/80']));
		const { mapping } = planTopicImport(sheet, topic, 'en-GB');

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

describe('timestamps', () => {
	test.each([
		['31 Jan 2025', '2025-01-31T12:00'],
		['31-Jan-25', '2025-01-31T12:00'],
		['20250131', '2025-01-31T12:00'],
		['2025年1月31日', '2025-01-31T12:00'],
		['Sat, 1 Feb 2025 07:40', '2025-02-01T07:40'],
		['January 31, 2025 at 7:40 PM', '2025-01-31T19:40'],
		['31.1.2025 7.40', '2025-01-31T07:40'],
		['2025-03-09 07:40', '2025-03-09T07:40-04:00'],
		['2025-01-31T07:40:05.250+05:30', '2025-01-31T02:10:05.250Z'],
		['2025-01-31 07:40:05 -0800', '2025-01-31T15:40:05Z'],
		['2025-01-31T07:40Z', '2025-01-31T07:40Z'],
		['2025/01/31 7:40:05 PM PST', '2025-01-31T19:40:05-08:00'],
		['2025-01-31T07:40+01:00[Europe/Berlin]', '2025-01-31T06:40Z'],
		['Fri Jan 31 07:40:05 UTC 2025', '2025-01-31T07:40:05Z'],
		['7:40 pm, 1/31/2025', '2025-01-31T19:40'],
		['31/01/2025 7:40 p. m.', '2025-01-31T19:40'],
		['2025:01:31 07:40:05', '2025-01-31T07:40:05'],
		['2025-01-31_07-40-05', '2025-01-31T07:40:05'],
		['2025-Jan-31', '2025-01-31T12:00'],
		['2025/1/31(金)', '2025-01-31T12:00'],
		['31 de março de 2025', '2025-03-31T12:00'],
		['Fr,\u00a031.01.2025', '2025-01-31T12:00'],
		['31-dic-25', '2025-12-31T12:00'],
		['45688,25', '2025-01-31T06:00'],
		['1762065000', '2025-11-02T01:30-05:00'],
	])('reads %p as %s', async (cell, expectedTime) => {
		expect(await convertTimestamps('Date', [cell])).toEqual([Date.parse(expectedTime)]);
	});

	test.each([
		'2025-02-30',
		'2025-01-31 25:00',
		'2025-01-31 07:40 CST',
		'Friday',
		'2 days ago',
		'17',
	])('skips the date %p', async (cell) => {
		expect(await convertTimestamps('Date', [cell])).toEqual([]);
	});

	test.each([
		[['03/04/2025', '13/04/2025'], 'en-US', '2025-04-03T12:00'],
		[['03/04/2025', '03/14/2025'], 'en-GB', '2025-03-04T12:00'],
		[['03/04/2025'], 'en-US', '2025-03-04T12:00'],
		[['03.04.2025'], 'en-US', '2025-04-03T12:00'],
	])('reads the first of %j under %s as %s', async (cells, locale, expectedTime) => {
		const [timestamp] = await convertTimestamps('Date', cells, locale);

		expect(timestamp).toBe(Date.parse(expectedTime));
	});

	test.each([
		['Year;Month;Day', '2025;3;4', '2025-03-04T12:00'],
		['Day;Month;Year', '4;March;2025', '2025-03-04T12:00'],
		['Year;Month', '2025;3', '2025-03-01T12:00'],
		['Month', 'March 2025', '2025-03-01T12:00'],
		['Month', 'Mar-25', '2025-03-01T12:00'],
		['Month', '03/2025', '2025-03-01T12:00'],
	])('combines the columns %p with the cells %p as %s', async (headers, cells, expectedTime) => {
		expect(await convertTimestamps(headers, [cells])).toEqual([Date.parse(expectedTime)]);
	});

	test('skips an unreadable date under "Data" instead of using the current time', async () => {
		expect(await convertTimestamps('Data', ['3 sty 2025'])).toEqual([]);
	});

	test('reads a whole serial date among serials with a time as midnight', async () => {
		const timestamps = await convertTimestamps('Date', ['45687.75', '45688', '45688.25']);

		expect(timestamps[1]).toBe(Date.parse('2025-01-31T00:00'));
	});

	test('reads an unformatted serial date in the epoch of its workbook', async () => {
		const bytes = buildWorkbook(
			{
				Log: [
					['Date', 'Value'],
					[44_226, 1],
				],
			},
			{ WBProps: { date1904: true } },
		);

		const { rows } = await convertContent(bytes, [buildNamedField('Value')]);

		expect(rows[0].measuredAt).toBe(Date.parse('2025-01-31T12:00'));
	});

	test('takes UTC from the header', async () => {
		expect(await convertTimestamps('Date (UTC)', ['2025-01-31 07:40'])).toEqual([
			Date.parse('2025-01-31T07:40Z'),
		]);
	});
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

	await convertSheet(sheet, {
		fields: [buildNamedField('Value')],
		columnIndexByFieldId: { Value: 1 },
		timestampColumnIndexes: [0],
		locale: 'en-GB',
	});

	expect(onTimeout).toHaveBeenCalled();
});
