import { max, sum } from 'd3-array';

/** The size of a table's text, in pixels. The other lengths are estimates at this size. */
export const TABLE_FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.3;
const CELL_PADDING = 8;

/** The width between the margins of A4 paper, which is narrower than Letter. */
export const CONTENT_WIDTH = 686;

/** A wrapped text is about this many characters wide for each of its lines. */
const TEXT_ASPECT_RATIO = 6;
const MAX_UNWRAPPED_LENGTH = 12;
const MAX_LINE_LENGTH = 40;

export interface ColumnHeader {
	readonly title: string;
	readonly isNumeric?: boolean;
}

export interface TableColumn extends ColumnHeader {
	readonly cells: readonly string[];
	readonly minWidth: number;
}

export interface TableRow {
	/** The row's index in each column's `cells`. */
	readonly index: number;
	/** Spans the table, below the cells. */
	readonly note?: string;
	/** A group of the last row that is not nested. */
	readonly isNested?: boolean;
}

export interface ReportTable {
	readonly columns: readonly TableColumn[];
	readonly rows: readonly TableRow[];
}

export function createTableColumn(header: ColumnHeader, cells: readonly string[]): TableColumn {
	const wordLength = max(header.title.split(' '), ({ length }) => length) ?? 0;
	const cellLength = max(cells, ({ length }) => length) ?? 0;
	const wrappedLength = Math.max(Math.sqrt(cellLength * TEXT_ASPECT_RATIO), MAX_UNWRAPPED_LENGTH);
	const characterCount = Math.max(
		Math.min(wordLength, MAX_UNWRAPPED_LENGTH),
		header.isNumeric ? cellLength : Math.min(cellLength, wrappedLength, MAX_LINE_LENGTH),
	);
	return { ...header, cells, minWidth: characterCount * CHARACTER_WIDTH + CELL_PADDING };
}

export function sumWidths(columns: readonly TableColumn[]): number {
	return sum(columns, ({ minWidth }) => minWidth);
}

/** Divides `columns` into sets that fit the page, each of which starts with `keyColumns`. */
export function fitColumns(
	keyColumns: readonly TableColumn[],
	columns: readonly TableColumn[],
): TableColumn[][] {
	let currentSet = [...keyColumns];
	const sets = [currentSet];
	for (const column of columns) {
		if (sumWidths(currentSet) + column.minWidth > CONTENT_WIDTH) {
			currentSet = [...keyColumns];
			sets.push(currentSet);
		}
		currentSet.push(column);
	}
	return sets;
}

/** Estimates the lines of text that a row takes on the page. */
export function estimateLineCount(
	columns: readonly TableColumn[],
	{ index, note }: TableRow,
): number {
	const countLines = (text: string, width: number): number =>
		Math.max(Math.ceil((text.length * CHARACTER_WIDTH) / width), 1);
	const scale = CONTENT_WIDTH / sumWidths(columns);
	const cellLineCount =
		max(columns, ({ cells, minWidth }) => countLines(cells[index] ?? '', minWidth * scale)) ??
		1;
	return cellLineCount + sum(note?.split('\n') ?? [], (line) => countLines(line, CONTENT_WIDTH));
}
