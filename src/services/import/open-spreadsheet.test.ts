import { zipSync } from 'fflate';
import xlsx from 'xlsx';

import { MAX_FILE_BYTE_LENGTH, MAX_UNZIPPED_BYTE_LENGTH } from '@/domain/import/limits';
import { buildWorkbook } from '@test/support/spreadsheets';
import { createTestDevice } from '@test/support/test-device';

import { openSpreadsheet } from './open-spreadsheet';

const LOG_ROWS = [['Dose'], [18]];
const EXCESS_ROW_COUNT = 12_000;

function openContent({ adapters }, content) {
	return openSpreadsheet(adapters, {
		name: 'log',
		uri: adapters.fileSystem.addCachedFile(content),
	});
}

function buildLongSheet(trailingRow) {
	return [...LOG_ROWS, ...Array(EXCESS_ROW_COUNT).fill(trailingRow)];
}

afterEach(() => jest.restoreAllMocks());

test.each([
	['a CSV file', () => 'Dose\n18'],
	['an empty file', () => ''],
	['a workbook', () => buildWorkbook({ Log: LOG_ROWS })],
	['an oversized workbook', () => buildWorkbook({ Log: [Array(201).fill(1)] })],
])('leaves no copy of %s', async (_description, createContent) => {
	const device = await createTestDevice();

	await Promise.allSettled([openContent(device, createContent())]);

	expect(device.adapters.fileSystem.files.size).toBe(0);
});

test.each([
	['file-too-large', () => new Uint8Array(MAX_FILE_BYTE_LENGTH + 1)],
	[
		'unzipped-too-large',
		() => zipSync({ sheet: new Uint8Array(MAX_UNZIPPED_BYTE_LENGTH + 1) }, { level: 1 }),
	],
	['too-many-rows', () => buildWorkbook({ Log: buildLongSheet([18, 'sweet']) })],
	['too-many-columns', () => buildWorkbook({ Log: [[...Array(16_383), 1]] })],
	['damaged', () => buildWorkbook({ Log: LOG_ROWS }).slice(0, 2000)],
])('rejects a file as %s before parsing it', async (expectedCode, createContent) => {
	const device = await createTestDevice();
	const readSpy = jest.spyOn(xlsx, 'read');

	await expect(openContent(device, createContent())).rejects.toMatchObject({
		code: expectedCode,
	});

	expect(readSpy).not.toHaveBeenCalled();
});

test('parses a valid workbook once', async () => {
	const device = await createTestDevice();
	const readSpy = jest.spyOn(xlsx, 'read');

	await openContent(device, buildWorkbook({ Log: LOG_ROWS }));

	expect(readSpy).toHaveBeenCalledTimes(1);
});

test.each([
	['formatted cells', { t: 'z', z: '0.0' }],
	['empty text', ''],
])('does not count trailing rows of %s', async (_description, cell) => {
	const device = await createTestDevice();

	const { sheets } = await openContent(
		device,
		buildWorkbook({ Log: buildLongSheet([cell, cell]) }),
	);

	expect(sheets[0].rows).toHaveLength(1);
});

test('reads a row below a gap that exceeds the row limit', async () => {
	const device = await createTestDevice();

	const { sheets } = await openContent(
		device,
		buildWorkbook({ Log: [...buildLongSheet([]), [19]] }),
	);

	expect(sheets[0].rows.map(({ cells }) => cells)).toEqual([[18], [19]]);
});

test('applies no row limit to a hidden sheet', async () => {
	const device = await createTestDevice();
	const bytes = buildWorkbook(
		{ Log: LOG_ROWS, Lookup: buildLongSheet([18]) },
		{ Sheets: [{}, { Hidden: 1 }] },
	);

	const { sheets } = await openContent(device, bytes);

	expect(sheets).toMatchObject([{ name: 'Log' }]);
});
