import { utils, write } from 'xlsx';

import { convertSheet } from '@/domain/import/convert-sheet';
import { suggestMapping } from '@/domain/import/mapping/suggest-mapping';
import { readSpreadsheet } from '@/domain/import/read-spreadsheet';

import { buildField } from './builders';

/** A cell is a plain value, or an xlsx cell object such as `{ t: 'n', v: 0.5, z: '0%' }`. */
export function buildWorkbook(rowsBySheetName, metadata = {}) {
	const workbook = { ...utils.book_new(), Workbook: metadata };
	for (const [name, rows] of Object.entries(rowsBySheetName)) {
		utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
	}
	return new Uint8Array(write(workbook, { type: 'array', bookSST: true }));
}

/** Builds a field whose id is its name. */
export function buildNamedField(name, overrides = {}) {
	return buildField({ id: name, name, ...overrides });
}

export async function readFirstSheet(content) {
	const [sheet] = await readSpreadsheet(new Uint8Array(Buffer.from(content)));
	return sheet;
}

/** Converts the first sheet with the suggested mapping. */
export async function convertContent(content, fields, locale = 'en-GB') {
	const sheet = await readFirstSheet(content);
	return convertSheet(sheet, { ...suggestMapping(sheet, fields, locale), fields, locale });
}

/** Returns CSV text with a date column and one column of `cells`. */
export function buildColumnCsv(header, cells) {
	return [`Date,"${header}"`, ...cells.map((cell) => `2025-01-31,"${cell}"`)].join('\n');
}
