import { isFullDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { isDateHeader } from '@/domain/import/header';
import { type Cell, getCell, isFilled, type SheetRow } from '@/domain/import/sheet';

import { countFilledCells, findHeader } from './find-header';

export interface Table {
	/** The row of the table's title, or else of its header. */
	readonly startRowNumber: number;
	readonly header: SheetRow | undefined;
	/** The rows that hold a number or a date. */
	readonly dataRows: SheetRow[];
}

/** A number with an optional short unit, a numeric date or a time. */
const NUMERIC_PATTERN = /^[-+£$€]?\d[\d.,:/T +-]*[^\d\s]{0,3}$/;

function isNumericCell(cell: Cell): boolean {
	return typeof cell === 'number' || NUMERIC_PATTERN.test(cell.slice(0, 40));
}

function isDataRow({ cells }: SheetRow, followsDataRow: boolean): boolean {
	// A header can have numbers too: "Date, 1, 2, 3".
	const isHeader = !followsDataRow && isDateHeader(String(cells.find(isFilled)));
	return (!isHeader && cells.some(isNumericCell)) || cells.some(isFullDate);
}

/** Returns whether every row is a lone cell or a labelled value, such as "Exported, 2025-01-31". */
export function isMetadata({ dataRows }: Table): boolean {
	return dataRows.every(({ cells }) => {
		const [label = '', ...values] = cells.filter(isFilled);
		if (values.length !== 1) return values.length === 0;
		return !isNumericCell(label) && !isFullDate(label);
	});
}

function listNames(header: SheetRow | undefined): string[] {
	return header?.cells.filter(isFilled).map((cell) => String(cell).toLowerCase()) ?? [];
}

export function hasSharedName(
	header: SheetRow | undefined,
	otherHeader: SheetRow | undefined,
): boolean {
	const otherNames = listNames(otherHeader);
	return listNames(header).some((name) => otherNames.includes(name));
}

/** Returns whether `header` has a name such as "Date" above a date in `dataRow`. */
export function hasDateColumn(
	header: SheetRow | undefined,
	dataRow: SheetRow | undefined,
): boolean {
	if (!header || !dataRow) return false;
	return header.cells.some(
		(cell, columnIndex) =>
			isDateHeader(String(cell)) && probeDateTime(getCell(dataRow, columnIndex)),
	);
}

/** Counts the distinct names that `header` has above the numbers and dates of `dataRow`. */
function countValueNames(header: SheetRow, dataRow: SheetRow): number {
	const names = header.cells.filter((name, columnIndex) => {
		const cell = getCell(dataRow, columnIndex);
		return isFilled(name) && (isNumericCell(cell) || isFullDate(cell));
	});
	return new Set(names).size;
}

/** Distinguishes the header of another table from an invalid row or a repeated header in `table`. */
function startsNewTable(table: Table, header: SheetRow, dataRow: SheetRow): boolean {
	const names = listNames(header);
	const tableNames = listNames(table.header);
	if (names.join() === tableNames.join()) return false;
	if (hasSharedName(header, table.header)) return true;

	const lastRow = table.dataRows.at(-1) ?? dataRow;
	const followsGap = header.rowNumber > lastRow.rowNumber + 1;
	if (hasDateColumn(header, dataRow)) return followsGap || !hasDateColumn(table.header, dataRow);
	if (names.length < countFilledCells(dataRow)) return false;
	const isWider = names.length > Math.max(tableNames.length, countFilledCells(lastRow));
	if (isWider) return true;
	return followsGap && (isMetadata(table) || countValueNames(header, dataRow) > 1);
}

/** Splits non-blank rows into the tables, and blocks of metadata, that are stacked in a sheet. */
export function splitTables(rows: readonly SheetRow[]): Table[] {
	const tables: Table[] = [];
	let textRows: SheetRow[] = [];
	for (const row of rows) {
		const table = tables.at(-1);
		if (!isDataRow(row, table?.dataRows.at(-1)?.rowNumber === row.rowNumber - 1)) {
			textRows.push(row);
			continue;
		}
		const header = textRows.length > 0 ? findHeader(textRows, row) : undefined;
		if (!table || (header && startsNewTable(table, header, row))) {
			tables.push({
				startRowNumber: (textRows[0] ?? row).rowNumber,
				header,
				dataRows: [row],
			});
		} else {
			table.dataRows.push(row);
		}
		textRows = [];
	}
	return tables;
}
