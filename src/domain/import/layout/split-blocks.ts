import { extent } from 'd3-array';

import { isSpelledDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { isDateHeader } from '@/domain/import/header';
import {
	type Cell,
	estimateNumber,
	getCell,
	isFilled,
	isMajority,
	type SheetRow,
} from '@/domain/import/sheet';

import { countFilledCells, isNumericCell, isTextCell, isValueCell } from './cell-kinds';
import { findHeader, hasDateColumn, type HeaderRow } from './find-header';

/** A header and the rows up to the next one. */
export interface Block {
	/** The row of the block's title, or else of its header. */
	readonly startRowNumber: number;
	readonly header: HeaderRow | undefined;
	/** The rows that hold a number or a date. */
	readonly dataRows: SheetRow[];
}

const DATE_ORDERS = ['day-first', 'month-first'] as const;
const MAX_TITLE_ROW_COUNT = 10;
const COMPARED_ROW_COUNT = 20;
/** How far outside the range of the rows above it a number can be, and still continue them. */
const MAX_CHANGE_FACTOR = 2;

/** A header can have numbers or times after its names: "Date, 1, 2" or "Id, From, 23:10". */
function isHeaderWithValues({ cells }: SheetRow, nextRow: SheetRow | undefined): boolean {
	const names = cells.slice(0, cells.findIndex(isNumericCell));
	if (!nextRow || !names.some(isFilled)) return false;
	const namedCells = nextRow.cells.filter(
		(cell, index) => isTextCell(names[index] ?? '') && isValueCell(cell),
	);
	const hasNames = namedCells.length > 2 || isDateHeader(String(names.find(isFilled)));
	return hasNames && namedCells.some(isSpelledDate) && !cells.some(isSpelledDate);
}

function isDataRow(row: SheetRow, nextRow: SheetRow | undefined): boolean {
	if (row.cells.some(isNumericCell)) return !isHeaderWithValues(row, nextRow);
	return row.cells.some(isSpelledDate);
}

/** Returns whether every row is a lone cell or a labelled value, such as "Exported, 2025-01-31". */
export function isMetadata({ header, dataRows }: Block): boolean {
	const canBeTitle = !header && dataRows.length <= MAX_TITLE_ROW_COUNT;
	return dataRows.every(({ cells }) => {
		const [label = '', ...values] = cells.filter(isFilled);
		return values.length === 0 || (isTextCell(label) && (canBeTitle || values.length === 1));
	});
}

/** Returns whether two headers have the same name in any column. */
export function hasSharedName(
	header: SheetRow | undefined,
	otherHeader: SheetRow | undefined,
): boolean {
	if (!header || !otherHeader) return false;
	return header.cells.some(
		(name, columnIndex) =>
			isFilled(name) &&
			String(name).toLowerCase() === String(getCell(otherHeader, columnIndex)).toLowerCase(),
	);
}

function hasSameKind(cell: Cell, other: Cell): boolean {
	return isValueCell(other) === isValueCell(cell) && isSpelledDate(other) === isSpelledDate(cell);
}

function continuesColumn(earlierCells: readonly Cell[], cell: Cell): boolean {
	const magnitude = Math.abs(estimateNumber(cell));
	if (Number.isNaN(magnitude)) return earlierCells.some((other) => hasSameKind(cell, other));
	const [minValue = NaN, maxValue = NaN] = extent(earlierCells, (other) =>
		Math.abs(estimateNumber(other)),
	);
	return magnitude >= minValue / MAX_CHANGE_FACTOR && magnitude <= maxValue * MAX_CHANGE_FACTOR;
}

/** Returns whether the dates of the last three `rows` run in one direction. */
function hasOrderedDates(rows: readonly SheetRow[]): boolean {
	const dateCells = rows.slice(-3).map(({ cells }) => cells.find(isSpelledDate) ?? '');
	return DATE_ORDERS.some((dateOrder) => {
		const [first = NaN, second = NaN, third = NaN] = dateCells.map((cell) =>
			Number(probeDateTime(cell, dateOrder)?.day),
		);
		return (second - first) * (third - second) > 0;
	});
}

/** Returns whether `row` keeps the magnitudes of most columns, or the kinds of all and the order of dates. */
function continuesBlock({ dataRows }: Block, row: SheetRow): boolean {
	const earlierRows = dataRows.slice(-COMPARED_ROW_COUNT);
	const columns = row.cells.flatMap((cell, columnIndex) =>
		isFilled(cell)
			? {
					cell,
					earlierCells: earlierRows
						.map((other) => getCell(other, columnIndex))
						.filter(isFilled),
				}
			: [],
	);
	if (isMajority(columns, ({ cell, earlierCells }) => continuesColumn(earlierCells, cell)))
		return true;
	const keepsKinds = columns.every(({ cell, earlierCells }) =>
		earlierCells.some((other) => hasSameKind(cell, other)),
	);
	return keepsKinds && hasOrderedDates([...earlierRows, row]);
}

/** Counts the distinct names that `header` has above the numbers and dates of `dataRow`. */
function countValueNames(header: SheetRow, dataRow: SheetRow): number {
	const names = header.cells.filter(
		(name, columnIndex) => !isPlaceholder(name) && isValueCell(getCell(dataRow, columnIndex)),
	);
	return new Set(names).size;
}

function hasLowercaseName({ cells }: SheetRow): boolean {
	return cells.some((cell) => /^[a-z]{2}/.test(String(cell)));
}

/** Distinguishes a header from a remark or an invalid row in `block`. */
function startsBlock(block: Block, header: HeaderRow, dataRow: SheetRow): boolean {
	if (hasSharedName(header, block.header)) return true;
	const namesDate = hasDateColumn(header, dataRow);
	if (namesDate && !hasDateColumn(block.header, dataRow)) return true;
	if (continuesBlock(block, dataRow)) return false;

	const nameCount = countValueNames(header, dataRow);
	const valueCount = dataRow.cells.filter(isValueCell).length;
	if (!block.header)
		return block.dataRows.length <= MAX_TITLE_ROW_COUNT && nameCount * 2 > valueCount;
	if (nameCount < valueCount && !namesDate) return false;

	const lastRow = block.dataRows.at(-1) ?? dataRow;
	if (
		countFilledCells(header) >
		Math.max(countFilledCells(block.header), countFilledCells(lastRow))
	)
		return true;
	const followsGap = header.firstRowNumber > lastRow.rowNumber + 1;
	const isStyledAsHeader = hasLowercaseName(block.header) || !hasLowercaseName(header);
	return followsGap && (namesDate || isMetadata(block) || (nameCount > 1 && isStyledAsHeader));
}

/** Splits non-blank rows into the tables, and blocks of metadata, that are stacked in a sheet. */
export function splitBlocks(rows: readonly SheetRow[]): Block[] {
	const blocks: Block[] = [];
	let textRows: SheetRow[] = [];
	for (const [rowIndex, row] of rows.entries()) {
		if (!isDataRow(row, rows[rowIndex + 1])) {
			textRows.push(row);
			continue;
		}
		const block = blocks.at(-1);
		const header = textRows.length > 0 ? findHeader(textRows, row) : undefined;
		if (!block || (header && startsBlock(block, header, row))) {
			blocks.push({
				startRowNumber: (textRows[0] ?? row).rowNumber,
				header,
				dataRows: [row],
			});
		} else {
			block.dataRows.push(row);
		}
		textRows = [];
	}
	return blocks;
}
