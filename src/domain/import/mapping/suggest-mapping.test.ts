import {
	buildColumnCsv,
	buildNamedField,
	buildWorkbook,
	importContent,
	readFirstSheet,
} from '@test/support/spreadsheets';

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

test.each([
	['Date,Time,Distance (km)\n2026-10-03,23:41,5', { time: '2026-10-03 12:00', Time: 1421 }],
	['Date,Distance (km),Time\n2026-10-03,40,1:35', { Time: 5700 }],
	['Date,Puzzle,Time\n2026-10-03,Cryptic,08:15', { Time: 495 }],
	[
		'Date,Time,Distance (km)\n2026-10-03,07:40,10\n2026-10-04,18:05,5',
		{ time: '2026-10-03 07:40' },
	],
	['Date,Time,Weather\n2026-10-03,21:41,wet\n2026-10-10,20:53,dry', { Time: 1301 }],
	[
		'Date,Time,km\n2026-10-03,18:30,4\n2026-10-04,18:45,4\n2026-10-05,17:15,4',
		{ time: '2026-10-03 18:30' },
	],
	['From,To,Length\n2026-03-13 20:00,2026-03-15 08:10,36:10', { Length: 130_200 }],
	['Date,Weight,Time\n2026-10-03,80,7:40', { time: '2026-10-03 07:40' }],
	['Date,Sleep time\n2026-10-03,07:40', { 'Sleep time': 27_600 }],
	['Start,End,Length\n2026-05-01 03:10,2026-05-01 03:28,18:20', { Length: 1100 }],
	[
		'Datum,Kommen,Gehen,Pause,Gesamt\n2026-03-02,08:10,17:00,0:45,8:05',
		{ time: '2026-03-02 08:10', Gehen: '17:00', Pause: 2700, Gesamt: 29_100 },
	],
	['Created at,Weighed,Weight\n2026-06-20 21:17,2026-05-02,80', { time: '2026-05-02 12:00' }],
	['Datum;Schritte\n05.01.2026;8.412', { Schritte: 8412 }],
])('starts a new topic from %j with %j', async (content, expectedEntry) => {
	const [{ entries }] = await importContent(content);

	expect(entries[0]).toMatchObject(expectedEntry);
});

test.each([
	['Date,Time,Duration\n2026-12-01,18:05,28:40', { time: '2026-12-01 18:05', Time: 1720 }],
	['Date,Start time,Distance\n2026-12-01,18:05,5', { time: '2026-12-01 18:05', Time: undefined }],
	['Date,Time\n2026-12-01,23:41', { Time: 1421 }],
	['Date,Min HR,Max HR,Avg HR\n2026-12-01,90,171,150', { 'Heart rate': 150 }],
	['Date,Min Elevation,Elev Loss,Elev Gain\n2026-12-01,80,61,64', { Elevation: 64 }],
	[
		'Datum,Uhrzeit,Strecke,Zeit\n2026-12-01,18:30,5,27:45',
		{ time: '2026-12-01 18:30', Distance: 5, Time: 1665 },
	],
	['Date,HF max (bpm),HF Ø (bpm)\n2026-12-01,171,150', { 'Heart rate': 150 }],
	['Date,Tur (km),Stigning (m)\n2026-12-01,8,120', { Distance: 8, Elevation: 120 }],
])('reads %j into Running as %j', async (content, expectedEntry) => {
	const [{ entries }] = await importContent(content, { templateName: 'Running' });

	expect(entries).toMatchObject([expectedEntry]);
});

test('reads a race time that a spreadsheet took for hours as minutes', async () => {
	const typedTime = { t: 'n', v: (23 * 60 + 41) / 1440, z: 'h:mm' };
	const bytes = buildWorkbook({
		Log: [
			['Date', 'Distance (km)', 'Time'],
			['2026-10-03', 5, typedTime],
		],
	});

	expect(await importContent(bytes)).toMatchObject([{ entries: [{ Time: 1421 }] }]);
});
