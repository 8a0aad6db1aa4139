import { isSpelledDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { removeQualifier } from '@/domain/import/cells/qualifier';
import { isDateHeader, isDayHeader } from '@/domain/import/header';
import {
	type Cell,
	getCell,
	isFilled,
	isMajority,
	type SheetRow,
	type Table,
	takeSamples,
} from '@/domain/import/sheet';

/** A number with an optional short unit, a numeric date or a time. */
const NUMERIC_PATTERN = /^[-+£$€]?\d[\d.,:/TEe +-]*[^\d\s]{0,3}$/;
const MAX_NUMERIC_LENGTH = 40;

export function isNumericCell(cell: Cell): boolean {
	if (typeof cell === 'number') return true;
	return NUMERIC_PATTERN.test(removeQualifier(cell.slice(0, MAX_NUMERIC_LENGTH)));
}

/** Returns whether `cell` is a number, a date or a time. */
export function isValueCell(cell: Cell): boolean {
	return isNumericCell(cell) || isSpelledDate(cell);
}

export function isTextCell(cell: Cell): boolean {
	return isFilled(cell) && !isValueCell(cell);
}

export function countFilledCells({ cells }: SheetRow): number {
	return cells.filter(isFilled).length;
}

export function sampleFilledCells(rows: readonly SheetRow[], columnIndex: number): Cell[] {
	return takeSamples(rows.map((row) => getCell(row, columnIndex)).filter(isFilled));
}

/** "4/5" and 45688 are dates only under a name such as "Date". */
export function isDateUnderHeader(cell: Cell, header: string): boolean {
	const hasDateName = isDateHeader(header) || isDayHeader(header);
	return hasDateName ? probeDateTime(cell) !== undefined : isSpelledDate(cell);
}

/** Returns the leftmost column of dates, which gives a table its structure. */
export function findDateColumn({ headers, rows }: Table): number | undefined {
	const tableRows = rows.filter(({ layoutError }) => !layoutError);
	return [...headers.keys()].find((columnIndex) =>
		isMajority(sampleFilledCells(tableRows, columnIndex), (cell) =>
			isDateUnderHeader(cell, headers[columnIndex] ?? ''),
		),
	);
}
