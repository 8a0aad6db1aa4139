import type { DateOrder } from '@/domain/parser/readers/locale-conventions';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';

/** An empty cell is "". Only a workbook has numbers; its dates and durations become ISO text. */
export type Cell = string | number;

export type LayoutError = 'second-table' | 'extra-cells' | 'summary-row' | 'remark' | 'no-name';

export interface SheetRow {
	/** The number that a spreadsheet shows, from 1. In a transposed sheet, that of the column. */
	readonly rowNumber: number;
	readonly cells: readonly Cell[];
	/** Present if the row is no entry, or its cells do not correspond to the sheet's headers. */
	readonly layoutError?: LayoutError;
}

/** The non-blank rows of a CSV file or a worksheet, before its header is located. */
export interface Grid {
	/** Empty for a CSV file. */
	readonly name: string;
	/** The text of Tare's own CSV export is verbatim, and its numbers have a decimal point. */
	readonly source: 'csv' | 'tare-csv' | 'workbook';
	readonly rows: readonly SheetRow[];
	/** Absent for a workbook. */
	readonly delimiter?: string;
	/** The cells that a workbook formats as hours and minutes. */
	readonly hourCells?: ReadonlySet<Cell>;
	/** Whether a workbook counts its serial dates from 1904. */
	readonly is1904?: boolean;
}

/** What the cells of one column reveal about a notation. */
export interface Evidence<Notation> {
	/** The notations that at least one cell requires. */
	readonly notations: readonly Notation[];
	/** The first cell whose value depends on the notation. */
	readonly ambiguousCell?: string;
}

export interface DateOrderEvidence extends Evidence<DateOrder> {
	/** Present if the choice is between the day and a two-digit year coming first. */
	readonly likelyOrder?: 'day-first' | 'year-first';
}

export interface ColumnProfile {
	/** How often each cell occurs, without placeholders. */
	readonly countByCell: ReadonlyMap<Cell, number>;
	/** Cells from the whole column, in order, without placeholders. */
	readonly samples: readonly Cell[];
	readonly decimalSeparator: Evidence<DecimalSeparator>;
	readonly dateOrder: DateOrderEvidence;
	/** The first cell such as "7:40". */
	readonly colonCell?: Cell;
	/** The first non-zero number without a unit. */
	readonly bareNumberCell?: Cell;
}

export interface Table {
	/** One per column. A column without a name has one such as "Column C". */
	readonly headers: readonly string[];
	/** The rows below the header. */
	readonly rows: readonly SheetRow[];
	/** The columns, such as "Month", from which the last column's dates were made. */
	readonly datePartIndexes?: readonly (number | undefined)[];
}

/** A title that has a year or a month. */
export interface SheetTitle {
	readonly text: string;
	/** Whether it dates the file, as "Exported 5 March 2026" does, rather than the rows. */
	readonly isExportDate: boolean;
}

export interface Sheet extends Grid, Table {
	readonly profiles: readonly ColumnProfile[];
	/** Entry rows from the whole sheet, in order. */
	readonly sampleRows: readonly SheetRow[];
	/** The title rows, the sheet's name and the file's, which can tell what is logged. */
	readonly captions: readonly string[];
	readonly title?: SheetTitle;
	/** Whether the file has dates across the top, so that `rows` are its columns. */
	readonly isTransposed?: boolean;
	/** If the sheet has one row per value, the rows of each name. Otherwise empty. */
	readonly parts: readonly Sheet[];
	/** The name that the rows of a part share. */
	readonly partName?: string;
}

export interface Spreadsheet {
	readonly fileName: string;
	readonly sheets: readonly [Sheet, ...Sheet[]];
}

const SAMPLE_COUNT = 50;
const LEADING_SAMPLE_COUNT = 3;

/** Returns the letters under which a spreadsheet shows a column: A for index 0, AA for 26. */
export function getColumnLetters(columnIndex: number): string {
	const letter = String.fromCharCode(65 + (columnIndex % 26));
	return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

export function listEntryRows({ rows }: Table): SheetRow[] {
	return rows.filter(({ layoutError }) => !layoutError);
}

/** Returns the first items, then evenly spaced ones. */
export function takeSamples<Item>(items: readonly Item[]): Item[] {
	const stride = Math.ceil(items.length / SAMPLE_COUNT);
	return items.filter((_, index) => index < LEADING_SAMPLE_COUNT || index % stride === 0);
}

/** Reads a plain number with either decimal separator, or returns NaN. For evidence, never for a value. */
export function estimateNumber(cell: Cell): number {
	return cell === '' ? NaN : Number(String(cell).replace(',', '.'));
}

export function getCell({ cells }: SheetRow, columnIndex: number | undefined): Cell {
	return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function isFilled(cell: Cell): boolean {
	return cell !== '';
}

export function getSamples({ profiles }: Sheet, columnIndex: number): readonly Cell[] {
	return profiles[columnIndex]?.samples ?? [];
}

export function listDistinctCells({ profiles }: Sheet, columnIndex: number): Cell[] {
	return [...(profiles[columnIndex]?.countByCell.keys() ?? [])];
}

export function hasMatchingMajority(samples: readonly Cell[], pattern: RegExp): boolean {
	return isMajority(samples, (cell) => pattern.test(String(cell)));
}

export function isMajority<Sample>(
	samples: readonly Sample[],
	isMatch: (sample: Sample) => boolean,
): boolean {
	return samples.filter(isMatch).length * 2 > samples.length;
}
