import { greatest, max } from 'd3-array';

import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { isDateHeader, isDayHeader } from '@/domain/import/header';
import { getCell, isFilled, type SheetRow } from '@/domain/import/sheet';

import { countFilledCells, isDateUnderHeader, isValueCell } from './cell-kinds';
import { isGroupRow, isUnitRow, mergeHeaderRows } from './merge-header-rows';

/** A header on several rows has the `rowNumber` of the lowest. */
export interface HeaderRow extends SheetRow {
	readonly firstRowNumber: number;
}

/** Returns whether `header` has a name such as "Date" above a date in `dataRow`. */
export function hasDateColumn(header: SheetRow | undefined, dataRow: SheetRow): boolean {
	const names = header?.cells.map(String) ?? [];
	return names.some(
		(name, columnIndex) =>
			(isDateHeader(name) || isDayHeader(name)) &&
			isDateUnderHeader(getCell(dataRow, columnIndex), name),
	);
}

/** Searches the last adjacent rows. The first wins a tie, since a later one may be invalid data. */
function findWidestRow(rows: readonly SheetRow[]): SheetRow | undefined {
	const startIndex = rows.findLastIndex(
		(row, index) => rows[index - 1]?.rowNumber !== row.rowNumber - 1,
	);
	return greatest(rows.slice(startIndex), ({ cells }) => new Set(cells.filter(isFilled)).size);
}

/** Returns whether `row` holds units, is indented, or names values that `header` leaves unnamed. */
function continuesHeader(header: SheetRow, row: SheetRow, dataRow: SheetRow): boolean {
	if (isUnitRow(row) || isPlaceholder(getCell(row, header.cells.findIndex(isFilled))))
		return true;
	return row.cells.some(
		(cell, index) =>
			index > 0 &&
			isFilled(cell) &&
			!isFilled(getCell(header, index)) &&
			isValueCell(getCell(dataRow, index)),
	);
}

function createTwoRowHeader(upperRow: SheetRow, lowerRow: SheetRow): HeaderRow {
	const cells = mergeHeaderRows(upperRow, lowerRow);
	return { firstRowNumber: upperRow.rowNumber, rowNumber: lowerRow.rowNumber, cells };
}

/** Returns the header among `textRows`, the rows without values that precede `dataRow`. */
export function findHeader(
	textRows: readonly SheetRow[],
	dataRow: SheetRow,
): HeaderRow | undefined {
	const minCellCount = Math.max(
		Math.min(2, countFilledCells(dataRow)),
		(max(textRows, countFilledCells) ?? 0) / 2,
	);
	const candidates = textRows.filter((row) => countFilledCells(row) >= minCellCount);
	const header =
		textRows.findLast((row) => countFilledCells(row) > 1 && hasDateColumn(row, dataRow)) ??
		findWidestRow(candidates);
	if (!header) return undefined;

	const findRow = (offset: number): SheetRow | undefined =>
		textRows.find(({ rowNumber }) => rowNumber === header.rowNumber + offset);
	const [upperRow, lowerRow] = [findRow(-1), findRow(1)];
	const hasLowerRow = lowerRow && continuesHeader(header, lowerRow, dataRow);
	const namesRow = hasLowerRow
		? createTwoRowHeader(header, lowerRow)
		: { ...header, firstRowNumber: header.rowNumber };
	return upperRow && isGroupRow(upperRow, namesRow)
		? createTwoRowHeader(upperRow, namesRow)
		: namesRow;
}
