import { isFullDate } from '@/domain/import/cells/parse-date-time';
import { type Cell, isFilled, type SheetRow } from '@/domain/import/sheet';

import { countFilledCells, findHeader, hasDateHeader } from './find-header';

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

function isDataRow(row: SheetRow, followsDataRow: boolean): boolean {
	// A header can have numbers too: "Date, 1, 2, 3".
	const hasValue = row.cells.some(isNumericCell) && (followsDataRow || !hasDateHeader(row));
	return hasValue || row.cells.some(isFullDate);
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

/** Tells the header of another table from a remark, or a repeated header, inside `table`. */
function startsNewTable(table: Table, header: SheetRow, dataRow: SheetRow): boolean {
	const names = listNames(header);
	const tableNames = listNames(table.header);
	if (names.join() === tableNames.join()) return false;
	if (names.some((name) => tableNames.includes(name))) return true;
	if (table.dataRows.length === 1 && hasDateHeader(header)) return true;
	// One column, such as a row index, may have no name.
	if (names.length < countFilledCells(dataRow) - (hasDateHeader(header) ? 1 : 0)) return false;

	const followsGap = header.rowNumber - 1 !== table.dataRows.at(-1)?.rowNumber;
	return followsGap || names.length > tableNames.length || isMetadata(table);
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
