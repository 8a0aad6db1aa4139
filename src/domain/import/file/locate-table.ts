import { greatest, max, mode } from 'd3-array';

import { type Grid, isFilled, type Sheet, type SheetRow } from '@/domain/import/sheet';

import { countFilledCells, hasDateHeader } from './find-header';
import { hasDateColumn, hasSharedName, isMetadata, splitTables, type Table } from './split-tables';

interface TableBounds {
	readonly header: SheetRow | undefined;
	readonly secondTableRowNumber?: number;
}

/** Returns the letters under which a spreadsheet shows a column: A for index 0, AA for 26. */
function getColumnLetters(columnIndex: number): string {
	const letter = String.fromCharCode(65 + (columnIndex % 26));
	return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Selects the first table that is not metadata, preferring one with dates; or else the widest. */
function selectTable(tables: readonly Table[]): Table | undefined {
	const candidates = tables.filter(
		(table, index) =>
			hasSharedName(table.header, tables[index + 1]?.header) || table.dataRows.length > 1,
	);
	return (
		candidates.find(
			({ header, dataRows }) =>
				header &&
				hasDateHeader(header) &&
				dataRows.some((row) => hasDateColumn(header, row)),
		) ??
		candidates.find((table) => !isMetadata(table)) ??
		greatest(tables.toReversed(), ({ dataRows }) => max(dataRows, countFilledCells))
	);
}

function findTableBounds({ source, rows }: Grid): TableBounds {
	if (source === 'tare-csv') return { header: rows[0] };

	const tables = splitTables(rows);
	const table = selectTable(tables);
	if (!table) return { header: greatest(rows, countFilledCells) };
	const secondTable = tables[tables.indexOf(table) + 1];
	return { header: table.header, secondTableRowNumber: secondTable?.startRowNumber };
}

/** An unquoted delimiter, as in 25,4, shifts the rest of a CSV row into the wrong columns. */
function markExtraCells(rows: readonly SheetRow[], header: SheetRow): SheetRow[] {
	const headerLength = header.cells.length;
	const usualLength = Math.max(
		headerLength,
		mode(rows, ({ cells }) => cells.length),
	);
	return rows.map((row) => {
		const hasExtraCells =
			row.cells.length > usualLength || row.cells.findLastIndex(isFilled) >= headerLength;
		return hasExtraCells ? { ...row, layoutError: 'extra-cells' } : row;
	});
}

/** Returns the headers of a grid's first table, and every row below them. */
export function locateTable(grid: Grid): Pick<Sheet, 'headers' | 'rows'> {
	const { header, secondTableRowNumber = Infinity } = findTableBounds(grid);
	const firstTableRows = grid.rows.filter(
		({ rowNumber }) => rowNumber > (header?.rowNumber ?? 0) && rowNumber < secondTableRowNumber,
	);
	const secondTableRows = grid.rows
		.filter(({ rowNumber }) => rowNumber >= secondTableRowNumber)
		.map((row): SheetRow => ({ ...row, layoutError: 'second-table' }));
	const rows =
		header && grid.source !== 'workbook'
			? markExtraCells(firstTableRows, header)
			: firstTableRows;

	const lastColumnIndex = max([header, ...rows], (row) =>
		row?.layoutError ? undefined : row?.cells.findLastIndex(isFilled),
	);
	const headers = Array.from(
		{ length: (lastColumnIndex ?? -1) + 1 },
		(_, index) => String(header?.cells[index] ?? '') || `Column ${getColumnLetters(index)}`,
	);
	return { headers, rows: [...rows, ...secondTableRows] };
}
