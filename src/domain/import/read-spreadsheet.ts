import { TimeSlicer } from '@/domain/time-slicer';

import { readCsv } from './file/read-csv';
import { readWorkbook } from './file/read-workbook';
import { createSheet } from './layout/create-sheet';
import { MAX_FILE_BYTE_LENGTH } from './limits';
import type { Sheet } from './sheet';
import { assertWithinLimit, SpreadsheetError } from './spreadsheet-error';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
	return signature.every((byte, index) => bytes[index] === byte);
}

export function isZipFile(bytes: Uint8Array): boolean {
	return hasSignature(bytes, ZIP_SIGNATURE);
}

export function assertFileSize(byteLength: number): void {
	assertWithinLimit('file-too-large', 'byteLength', byteLength, MAX_FILE_BYTE_LENGTH);
}

/** xlsx is bundled without the code pages that the text of an XLS file can need. */
function assertNotCompoundFile(bytes: Uint8Array): void {
	if (!hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return;
	// The container names its streams in UTF-16.
	if (new TextDecoder('utf-16le').decode(bytes).includes('EncryptedPackage')) {
		throw new SpreadsheetError('encrypted', 'bytes is an encrypted workbook');
	}
	throw new SpreadsheetError('unsupported', 'bytes is a compound file such as XLS');
}

/**
 * Returns the sheets of a CSV or XLSX file that have data rows, or rejects with `SpreadsheetError`.
 * The caller checks the unzipped size of a ZIP file first. `fileName` can supply a missing year.
 */
export async function readSpreadsheet(
	bytes: Uint8Array,
	fileName = '',
): Promise<[Sheet, ...Sheet[]]> {
	assertFileSize(bytes.length);
	assertNotCompoundFile(bytes);
	const slicer = new TimeSlicer();
	const grids = isZipFile(bytes) ? await readWorkbook(bytes, slicer) : [await readCsv(bytes)];

	const sheets: Sheet[] = [];
	for (const grid of grids) sheets.push(await createSheet(grid, fileName, slicer));
	const [firstSheet, ...otherSheets] = sheets.filter(({ rows }) => rows.length > 0);
	if (!firstSheet) throw new SpreadsheetError('empty', 'bytes contains no data row');
	return [firstSheet, ...otherSheets];
}
