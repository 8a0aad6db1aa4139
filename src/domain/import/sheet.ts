import type { DateOrder } from '@/domain/parser/readers/locale-conventions';
import type { DecimalSeparator } from '@/domain/parser/readers/numeral';

/** An empty cell is "". Only a workbook has numbers; its dates and durations become ISO text. */
export type Cell = string | number;

export interface SheetRow {
	/** The number that a spreadsheet shows, from 1. */
	readonly rowNumber: number;
	readonly cells: readonly Cell[];
	/** Present if the cells do not correspond to the sheet's headers. */
	readonly layoutError?: 'second-table' | 'extra-cells';
}

/** The non-blank rows of a CSV file or a worksheet, before its header is located. */
export interface Grid {
	/** Empty for a CSV file. */
	readonly name: string;
	/** The text of Tare's own CSV export is verbatim, and its numbers have a decimal point. */
	readonly source: 'csv' | 'tare-csv' | 'workbook';
	readonly rows: readonly SheetRow[];
	/** The columns that a workbook formats as hours and minutes. */
	readonly hourColumnIndexes?: ReadonlySet<number>;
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

export interface ColumnProfile {
	/** The first cells, without placeholders. */
	readonly samples: readonly Cell[];
	readonly decimalSeparator: Evidence<DecimalSeparator>;
	readonly dateOrder: Evidence<DateOrder>;
	/** The first cell such as "7:40". */
	readonly colonCell?: Cell;
	/** The first non-zero number without a unit. */
	readonly bareNumberCell?: Cell;
}

export interface Sheet extends Grid {
	/** One per column. A column without a name has one such as "Column C". */
	readonly headers: readonly string[];
	/** The rows below the header. */
	readonly rows: readonly SheetRow[];
	readonly profiles: readonly ColumnProfile[];
}

export interface Spreadsheet {
	readonly fileName: string;
	readonly sheets: readonly [Sheet, ...Sheet[]];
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

export function isMajority<Sample>(
	samples: readonly Sample[],
	isMatch: (sample: Sample) => boolean,
): boolean {
	return samples.filter(isMatch).length * 2 > samples.length;
}
