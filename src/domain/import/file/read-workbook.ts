// Metro evaluates xlsx on first use. `require` would select a build with 800 KB of code pages.
import { type CellObject, read, type WorkBook, type WorkSheet } from 'xlsx';

import { type Cell, type Grid, isFilled, type SheetRow } from '@/domain/import/sheet';
import { SpreadsheetError, type SpreadsheetErrorCode } from '@/domain/import/spreadsheet-error';
import type { TimeSlicer } from '@/domain/time-slicer';

import { fillMergedCells } from './fill-merged-cells';
import { createGridCounter } from './grid-counter';
import { normalizeCellText } from './normalize-cell-text';
import { classifyNumberFormat, formatNumberCell, type NumberFormatKind } from './number-formats';
import { removeHyperlinks } from './remove-hyperlinks';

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
		return read(removeHyperlinks(bytes), {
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

async function readWorksheet(
	name: string,
	worksheet: WorkSheet,
	is1904: boolean,
	slicer: TimeSlicer,
): Promise<Grid> {
	const kindByFormat = new Map<CellObject['z'], NumberFormatKind>();
	const hourCells = new Set<Cell>();
	const countRow = createGridCounter();
	const rows: SheetRow[] = [];

	function readCell({ t: type, v: value, z: format }: CellObject): Cell {
		if (type === 'e') return ERROR_TEXT_BY_CODE[Number(value)] ?? '#ERROR!';
		if (typeof value !== 'number') return normalizeCellText(String(value ?? ''));

		const kind = kindByFormat.get(format) ?? classifyNumberFormat(String(format ?? ''));
		kindByFormat.set(format, kind);
		const cell = formatNumberCell(value, kind, is1904);
		if (kind === 'hours-minutes') hourCells.add(cell);
		return cell;
	}

	// Both levels of the array are sparse, so only their keys are visited.
	await slicer.visitItems(
		Object.entries<CellObject[]>(worksheet['!data'] ?? []),
		([rowKey, record]) => {
			const cells: Cell[] = [];
			for (const [columnKey, sourceCell] of Object.entries(record)) {
				const cell = readCell(sourceCell);
				if (!isFilled(cell)) continue;
				while (cells.length < Number(columnKey)) cells.push('');
				cells.push(cell);
			}
			if (cells.length === 0) return;
			countRow(cells.length);
			rows.push({ rowNumber: Number(rowKey) + 1, cells });
		},
	);
	return {
		name,
		source: 'workbook',
		rows: fillMergedCells(rows, worksheet['!merges'] ?? []),
		hourCells,
		is1904,
	};
}

/** Returns the visible worksheets. A formula cell has the result that was saved with it. */
export async function readWorkbook(bytes: Uint8Array, slicer: TimeSlicer): Promise<Grid[]> {
	const { SheetNames: names, Sheets: worksheets, Workbook: metadata } = parseWorkbook(bytes);
	const is1904 = Boolean(metadata?.WBProps?.date1904);
	const grids: Grid[] = [];
	for (const [sheetIndex, name] of names.entries()) {
		if (metadata?.Sheets?.[sheetIndex]?.Hidden) continue;
		// xlsx omits a worksheet that it cannot parse.
		const worksheet = worksheets[name];
		if (!worksheet) throw new SpreadsheetError('damaged', `worksheet "${name}" is unreadable`);
		grids.push(await readWorksheet(name, worksheet, is1904, slicer));
	}
	return grids;
}
