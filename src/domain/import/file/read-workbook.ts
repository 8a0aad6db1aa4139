// Metro evaluates xlsx on first use. `require` would select a build with 800 KB of code pages.
import { type CellObject, read, type WorkBook, type WorkSheet } from 'xlsx';

import type { Cell, Grid } from '@/domain/import/sheet';
import { SpreadsheetError, type SpreadsheetErrorCode } from '@/domain/import/spreadsheet-error';

import { classifyNumberFormat, formatNumberCell, type NumberFormatKind } from './number-formats';
import { normalizeCellText, readGridRows } from './read-grid-rows';

const ERROR_TEXT_BY_CODE: Readonly<Record<number, string>> = {
	0x00: '#NULL!',
	0x07: '#DIV/0!',
	0x0f: '#VALUE!',
	0x17: '#REF!',
	0x1d: '#NAME?',
	0x24: '#NUM!',
	0x2a: '#N/A',
};

/** xlsx throws plain errors, so only the message identifies the cause. */
function classifyParseError(message: string): SpreadsheetErrorCode {
	if (/password|encrypt/i.test(message)) return 'encrypted';
	return /unsupported zip file|find workbook|namespace/i.test(message)
		? 'unsupported'
		: 'damaged';
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
	try {
		return read(bytes, {
			type: 'array',
			dense: true,
			cellNF: true,
			cellText: false,
			cellHTML: false,
			cellFormula: false,
		});
	} catch (error) {
		const reason = String(error);
		throw new SpreadsheetError(classifyParseError(reason), `xlsx rejected bytes: ${reason}`);
	}
}

async function readWorksheet(name: string, worksheet: WorkSheet, is1904: boolean): Promise<Grid> {
	const kindByFormat = new Map<CellObject['z'], NumberFormatKind>();
	const hourColumnIndexes = new Set<number>();

	function readCell({ t: type, v: value, z: format }: CellObject, columnIndex: number): Cell {
		if (type === 'e') return ERROR_TEXT_BY_CODE[Number(value)] ?? '#ERROR!';
		if (typeof value !== 'number') return normalizeCellText(String(value ?? ''));

		const kind = kindByFormat.get(format) ?? classifyNumberFormat(String(format ?? ''));
		kindByFormat.set(format, kind);
		if (kind === 'hours-minutes') hourColumnIndexes.add(columnIndex);
		return formatNumberCell(value, kind, is1904);
	}

	const rows = await readGridRows<CellObject>(worksheet['!data'] ?? [], readCell);
	return { name, source: 'workbook', rows, hourColumnIndexes, is1904 };
}

/** Returns the visible worksheets. A formula cell has the result that was saved with it. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
	const { SheetNames: names, Sheets: worksheets, Workbook: metadata } = parseWorkbook(bytes);
	const is1904 = Boolean(metadata?.WBProps?.date1904);
	const grids: Grid[] = [];
	for (const [sheetIndex, name] of names.entries()) {
		if (metadata?.Sheets?.[sheetIndex]?.Hidden) continue;
		// xlsx omits a worksheet that it cannot parse.
		const worksheet = worksheets[name];
		if (!worksheet) throw new SpreadsheetError('damaged', `worksheet "${name}" is unreadable`);
		grids.push(await readWorksheet(name, worksheet, is1904));
	}
	return grids;
}
