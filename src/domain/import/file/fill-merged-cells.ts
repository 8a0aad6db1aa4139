import { group } from 'd3-array';
import type { Range } from 'xlsx';

import { type Cell, getCell, isFilled, type SheetRow } from '@/domain/import/sheet';

interface MergedCell {
	readonly cell: Cell;
	readonly lastRowNumber: number;
}

/** Repeats a date or text in each row that it is merged over. A repeated number would count twice. */
export function fillMergedCells(rows: readonly SheetRow[], ranges: readonly Range[]): SheetRow[] {
	const rangesByRowNumber = group(ranges, ({ s: start }) => start.r + 1);
	const mergedCellByColumnIndex = new Map<number, MergedCell>();
	return rows.map((row) => {
		const cells = [...row.cells];
		for (const [columnIndex, { cell, lastRowNumber }] of mergedCellByColumnIndex) {
			if (row.rowNumber > lastRowNumber) mergedCellByColumnIndex.delete(columnIndex);
			else if (columnIndex < cells.length) cells[columnIndex] = cell;
		}
		for (const { s: start, e: end } of rangesByRowNumber.get(row.rowNumber) ?? []) {
			const cell = getCell(row, start.c);
			if (typeof cell === 'number' || !isFilled(cell)) continue;
			mergedCellByColumnIndex.set(start.c, { cell, lastRowNumber: end.r + 1 });
		}
		return { ...row, cells };
	});
}
