import { greatest, max } from 'd3-array';

import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { isDateHeader, isUnitText, parseHeader } from '@/domain/import/header';
import { type Cell, getCell, isFilled, type SheetRow } from '@/domain/import/sheet';

export function countFilledCells({ cells }: SheetRow): number {
	return cells.filter(isFilled).length;
}

export function hasDateHeader({ cells }: SheetRow): boolean {
	return cells.some((cell) => typeof cell === 'string' && isDateHeader(cell));
}

function removeBrackets(cell: Cell): string {
	return String(cell).replace(/^[([](.*)[)\]]$/, '$1');
}

function isUnitRow({ cells }: SheetRow): boolean {
	const texts = cells.filter((cell) => !isPlaceholder(cell)).map(String);
	const units = texts.filter((text) => isUnitText(text) || removeBrackets(text) !== text);
	return units.length * 2 >= texts.length;
}

/** Merges a row of units, or of names below group names, into the row above it. */
function mergeHeaderRows(upperRow: SheetRow, lowerRow: SheetRow): SheetRow {
	const length = Math.max(upperRow.cells.length, lowerRow.cells.length);
	const hasGroupNames = lowerRow.cells.some(
		(cell, columnIndex) => isFilled(cell) && !isFilled(getCell(upperRow, columnIndex)),
	);
	const cells = Array.from({ length }, (_, columnIndex) => {
		const upperText = String(getCell(upperRow, columnIndex));
		const lowerText = removeBrackets(getCell(lowerRow, columnIndex));
		if (isPlaceholder(lowerText) || parseHeader(upperText).bracketText === lowerText) {
			return upperText;
		}
		const isName = upperText === '' || (hasGroupNames && !isUnitText(lowerText));
		return isName ? lowerText : `${upperText} (${lowerText})`;
	});
	return { rowNumber: lowerRow.rowNumber, cells };
}

/** Searches the last adjacent rows. The first wins a tie, since a later one may be invalid data. */
function findWidestRow(rows: readonly SheetRow[]): SheetRow | undefined {
	const startIndex = rows.findLastIndex(
		(row, index) => rows[index - 1]?.rowNumber !== row.rowNumber - 1,
	);
	return greatest(rows.slice(startIndex), ({ cells }) => new Set(cells.filter(isFilled)).size);
}

/**
 * Returns the header among `textRows`, the rows without values that precede `dataRow`. A header on
 * two rows is merged, and has the number of the lower one.
 */
export function findHeader(textRows: readonly SheetRow[], dataRow: SheetRow): SheetRow | undefined {
	const minCellCount = Math.max(
		Math.min(2, countFilledCells(dataRow)),
		(max(textRows, countFilledCells) ?? 0) / 2,
	);
	const candidates = textRows.filter((row) => countFilledCells(row) >= minCellCount);
	const header = candidates.findLast(hasDateHeader) ?? findWidestRow(candidates);
	if (!header) return undefined;

	const nextRow = textRows.find(({ rowNumber }) => rowNumber === header.rowNumber + 1);
	if (!nextRow) return header;
	const isIndented = isPlaceholder(getCell(nextRow, header.cells.findIndex(isFilled)));
	return isIndented || isUnitRow(nextRow) ? mergeHeaderRows(header, nextRow) : header;
}
