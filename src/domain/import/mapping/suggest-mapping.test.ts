import { buildColumnCsv, buildNamedField, readFirstSheet } from '@test/support/spreadsheets';

import { suggestMapping } from './suggest-mapping';

const fields = [
	buildNamedField('Dose', { unit: 'g', aliases: ['in', 'grounds'] }),
	buildNamedField('Yield', { unit: 'g' }),
	buildNamedField('Temperature', { unit: '°C' }),
];

test.each([
	['DOSE', { Dose: 1 }],
	['yield_g', { Yield: 1 }],
	['Grounds (oz)', { Dose: 1 }],
	['Target dose', { Dose: 1 }],
	['Water (°F)', { Temperature: 1 }],
	['Mass (g)', {}],
	['Days in bag', {}],
])('maps the header %p as %j', async (header, expectedIndexes) => {
	const sheet = await readFirstSheet(buildColumnCsv(header, ['18']));

	expect(suggestMapping(sheet, fields, 'en-GB').columnIndexByFieldId).toEqual(expectedIndexes);
});

test('leaves the column of a date field to that field', async () => {
	const sheet = await readFirstSheet('Roast date,Brewed\n2025-01-20,2025-01-31');

	const mapping = suggestMapping(
		sheet,
		[buildNamedField('Roast date', { type: 'date' })],
		'en-GB',
	);

	expect(mapping).toMatchObject({
		columnIndexByFieldId: { 'Roast date': 0 },
		timestampColumnIndexes: [1],
	});
});

test.each([
	[
		['07:30', '19:45'],
		[0, 1],
	],
	[
		['00:00', '00:05', '00:10', '00:15'],
		[0, 1],
	],
	[['23:10', '27:30'], [0]],
	[['0:27', '0:28'], [0]],
])('for the Time cells %j, suggests the timestamp columns %j', async (cells, expectedIndexes) => {
	const sheet = await readFirstSheet(buildColumnCsv('Time', cells));

	expect(suggestMapping(sheet, [], 'en-GB').timestampColumnIndexes).toEqual(expectedIndexes);
});

test('takes neither a score nor a count for the date', async () => {
	const sheet = await readFirstSheet('Rating,Odometer\n4/5,45000');

	expect(suggestMapping(sheet, [], 'en-GB').timestampColumnIndexes).toEqual([]);
});

test.each([
	['follows an end date', 'End date,Start date\n2025-02-01,2025-01-31'],
	['holds serial dates', 'Score,Start\n81,45677.9501157407'],
])('suggests a start column that %s', async (_description, content) => {
	const sheet = await readFirstSheet(content);

	expect(suggestMapping(sheet, [], 'en-GB').timestampColumnIndexes).toEqual([1]);
});
