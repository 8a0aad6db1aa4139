import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB, utils, write } from 'xlsx';

import {
	buildNamedField,
	buildWorkbook,
	convertContent,
	readFirstSheet,
} from '@test/support/spreadsheets';

import { readSpreadsheet } from './read-spreadsheet';

const HEADER = 'Date,Weight (kg),Note';
const FIRST_ROW = '2025-01-30,70.5,"late, tired"';
const SECOND_ROW = '2025-01-31,71,';
const CLEAN_CSV = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');
const FIELDS = [buildNamedField('Weight', { unit: 'g' })];

function buildEncryptedWorkbook() {
	const container = CFB.utils.cfb_new();
	CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(16));
	return CFB.write(container, { type: 'buffer' });
}

function buildXlsWorkbook() {
	const workbook = utils.book_new(utils.aoa_to_sheet([['Weight'], [70]]));
	return write(workbook, { type: 'buffer', bookType: 'xls' });
}

test.each([999, 1000, 2500])('reads each of %i CSV rows once across pauses', async (rowCount) => {
	const notes = Array.from({ length: rowCount }, (_, index) => `late,\nday ${index}`);
	const lines = notes.map((note) => `2025-01-30,70.5,"${note}"`);

	const { rows } = await readFirstSheet([HEADER, ...lines].join('\n'));

	expect(rows.map(({ cells }) => cells[2])).toEqual(notes);
});

describe('layout', () => {
	test.each([
		['commas', CLEAN_CSV],
		[
			'semicolons and decimal commas',
			'Date;Weight (kg);Note\n30.01.25;70,5;late, tired\n31.01.25;71,0;',
		],
		['tabs', 'Date\tWeight (kg)\tNote\n2025-01-30\t70.5\tlate, tired\n2025-01-31\t71\t'],
		[
			'a space after each delimiter',
			'Date, Weight (kg), Note\n2025-01-30, 70.5, "late, tired"\n2025-01-31, 71, ',
		],
		['a trailing delimiter on data rows', `${HEADER}\n${FIRST_ROW},\n${SECOND_ROW},`],
		['a delimiter declaration', `sep=,\n${CLEAN_CSV}`],
		['a byte order mark', `\ufeff${CLEAN_CSV}`],
		['mixed line ends', `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}\n`],
		['uppercase headers', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
		['a title', `Weight log, daily\n\n${CLEAN_CSV}`],
		['labelled metadata', `Report,Weight\nFrom,2025-01-01\nTo,2025-02-01\n${CLEAN_CSV}`],
		['metadata with units', `Name,Me\nAge,34\nHeight,180,cm\n${CLEAN_CSV}`],
		['a metadata table', `Device,Date of export,Version\nScale,2025-02-01,3\n\n${CLEAN_CSV}`],
		['group names above the header', `General,Body,Other\n${CLEAN_CSV}`],
		['a row of units', CLEAN_CSV.replace(HEADER, 'Date,Weight,Note\n,kg,')],
		['blank rows', `\n${HEADER}\n\n${FIRST_ROW}\n  \n${SECOND_ROW}\n,,\n`],
	])('reads a file with %s', async (_description, content) => {
		expect(await convertContent(content, FIELDS)).toMatchObject({
			rows: [
				{
					measuredAt: Date.parse('2025-01-30T12:00'),
					values: { Weight: 70_500 },
					note: 'late, tired',
				},
				{ measuredAt: Date.parse('2025-01-31T12:00'), values: { Weight: 71_000 } },
			],
			skippedRows: [],
		});
	});

	test('keeps the first row of a file without a header', async () => {
		const sheet = await readFirstSheet('2025-01-30,70.5\n2025-01-31,71');

		expect(sheet).toMatchObject({
			headers: ['Column A', 'Column B'],
			rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
		});
	});

	test.each([
		['Dose\n18\nlots\n19', 3],
		['Dose,Note\nlots,first\n18,ok\n19,ok', 2],
		['Note,Dose\nok,18\nbad,lots\nok,19', 3],
		['Dose,Note\n18,ok\n\nlots,bad\n19,ok', 4],
	])('does not take the invalid row of %j for a header', async (content, rowNumber) => {
		expect(await convertContent(content, [buildNamedField('Dose')])).toMatchObject({
			rows: [{ values: { Dose: 18 } }, { values: { Dose: 19 } }],
			skippedRows: [{ rowNumber }],
		});
	});

	test('does not split a single column at its decimal commas', async () => {
		const { rows } = await convertContent('Weight\n70,5\n71', FIELDS);

		expect(rows.map(({ values }) => values.Weight)).toEqual([70.5, 71]);
	});

	test('selects the first table even if the second is longer', async () => {
		const sheet = await readFirstSheet(
			'Date,Weight\n2025-01-30,70\n\nDate,Steps\n2025-01-30,7000\n2025-01-31,8000',
		);

		expect(sheet.headers).toEqual(['Date', 'Weight']);
	});

	test.each([
		[
			'dates',
			'Date,Dose,Yield,Note\n2025-01-30,18,40,ok\n\nBought,Bags,Price\n2025-01-31,2,19',
		],
		['no dates', 'Dose,Yield,Note\n18,40,ok\n\nBags,Price\n2,19'],
	])('skips a second table with %s and unrelated names', async (_description, content) => {
		expect(await convertContent(content, [buildNamedField('Dose')])).toMatchObject({
			rows: [{ values: { Dose: 18 } }],
			skippedRows: [{ rowNumber: 4 }, { rowNumber: 5 }],
		});
	});

	test('does not take a row whose note mentions a date for the header', async () => {
		const sheet = await readFirstSheet('Dose,Note\n18,new roast date\n19,');

		expect(sheet.headers).toEqual(['Dose', 'Note']);
	});

	test('finds a header with numeric names', async () => {
		const sheet = await readFirstSheet('Date,1,2\n2025-01-30,8,6');

		expect(sheet.headers).toEqual(['Date', '1', '2']);
	});

	test.each([
		['an unquoted decimal comma', '2025-02-01,70,5,', 'extra-cells'],
		['a total', 'Total,141.5,', 'summary-row'],
		['a remark', 'holiday,no scale,', 'remark'],
	])('skips only the row with %s', async (_description, row, expectedCode) => {
		const { skippedRows } = await convertContent(`${CLEAN_CSV}\n${row}\n${SECOND_ROW}`, FIELDS);

		expect(skippedRows.map(({ rowNumber, errors }) => [rowNumber, errors[0].code])).toEqual([
			[4, expectedCode],
		]);
	});
});

describe('workbook', () => {
	test.each([
		[0.091, '0.0%', '9.1%'],
		[18, '0 "days"', 18],
		[0.1 + 0.2, 'General', 0.3],
		[45_688.5, 'd-mmm-yy', '2025-01-31 12:00:00'],
		[45_688.25, 'h:mm', '2025-01-31 06:00:00'],
		[1.5, '[h]:mm', '36:00'],
	])('reads %p in the format %p as %p', async (value, format, expectedCell) => {
		const sheet = await readFirstSheet(
			buildWorkbook({ Log: [['Value'], [{ t: 'n', v: value, z: format }]] }),
		);

		expect(sheet.rows[0].cells).toEqual([expectedCell]);
	});

	test('honours the 1904 epoch', async () => {
		const rows = [['Date'], [{ t: 'n', v: 44_226, z: 'm/d/yy' }]];

		const sheet = await readFirstSheet(
			buildWorkbook({ Log: rows }, { WBProps: { date1904: true } }),
		);

		expect(sheet.rows[0].cells).toEqual(['2025-01-31']);
	});

	test.each(['A1:XFD1048576', 'B1:B1048576'])('ignores a hyperlink over %s', async (range) => {
		const parts = unzipSync(buildWorkbook({ Log: [['Value'], [1]] }));
		const path = 'xl/worksheets/sheet1.xml';
		const links = `<hyperlinks><hyperlink ref="${range}" location="A1"/></hyperlinks>`;
		parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', `$&${links}`));

		expect((await readFirstSheet(zipSync(parts))).rows).toMatchObject([{ cells: [1] }]);
	});

	test('omits empty and hidden sheets', async () => {
		const rows = [['Value'], [1]];
		const bytes = buildWorkbook(
			{ Empty: [], Lookup: rows, Log: rows },
			{ Sheets: [{}, { Hidden: 1 }, {}] },
		);

		expect(await readSpreadsheet(bytes)).toMatchObject([{ name: 'Log' }]);
	});
});

describe('limits and invalid files', () => {
	test('accepts 10,000 rows below a title and a header', async () => {
		const sheet = await readFirstSheet(`Title\n\n${HEADER}${`\n${SECOND_ROW}`.repeat(10_000)}`);

		expect(sheet.rows).toHaveLength(10_000);
	});

	test.each([
		['10,001 rows', 'too-many-rows', HEADER + `\n${SECOND_ROW}`.repeat(10_001)],
		['201 columns', 'too-many-columns', `${'Value,'.repeat(201)}\n${'1,'.repeat(201)}`],
		[
			'more blank rows than a worksheet has',
			'too-many-rows',
			`${CLEAN_CSV}${'\n'.repeat(2 ** 20)}1`,
		],
		['a line of two million commas', 'too-many-columns', `${CLEAN_CSV}${','.repeat(2e6)}`],
		[
			'a row of two million commas around a quoted line break',
			'too-many-columns',
			CLEAN_CSV + `${','.repeat(1e6)}"\n"`.repeat(2),
		],
		['no bytes', 'empty', ''],
		['only a header', 'empty', HEADER],
		['a PDF file', 'unsupported', '%PDF-1.7\n1 0 obj'],
		['a JSON file', 'unsupported', '[\n{"weight": 70},\n{"weight": 71}]'],
		['binary data', 'unsupported', Array.from({ length: 128 }, (_, index) => index)],
		['another ZIP file', 'unsupported', zipSync({ 'notes.txt': new Uint8Array(1) })],
		['an XLS workbook', 'unsupported', buildXlsWorkbook()],
		['an encrypted workbook', 'encrypted', buildEncryptedWorkbook()],
	])('rejects %s as %s', async (_description, expectedCode, content) => {
		await expect(readFirstSheet(content)).rejects.toMatchObject({ code: expectedCode });
	});

	test('names the row of an unclosed quote', async () => {
		const content = `${HEADER}\n${SECOND_ROW}\n2025-02-01,70,"open\n${SECOND_ROW}`;

		await expect(readFirstSheet(content)).rejects.toMatchObject({
			code: 'unbalanced-quotes',
			rowNumber: 3,
		});
	});
});
