import { greatest } from 'd3-array';

import { findDateParts, formatDateParts, parseMonth } from '@/domain/import/cells/date-parts';
import { isSpelledDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { isUnitHeader, isUnitText } from '@/domain/import/header';
import { MAX_COLUMN_COUNT } from '@/domain/import/limits';
import {
	type Cell,
	getCell,
	type Grid,
	isFilled,
	isMajority,
	type SheetRow,
	takeSamples,
} from '@/domain/import/sheet';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';

import { isTextCell, sampleFilledCells } from './cell-kinds';
import type { LocatedTable } from './locate-table';
import { joinCells } from './titles';

const MAX_HEADER_ROW_INDEX = 20;
const MIN_DAY_NUMBER_COUNT = 7;

function isDateText(cell: Cell): boolean {
	return isSpelledDate(cell) || (String(cell).includes('/') && probeDateTime(cell) !== undefined);
}

/** Returns the date that each cell of `row` names, or "": a date, a month, or a day of the title's month. */
function listDates({ cells }: SheetRow, title: string): string[] {
	const firstDayIndex = cells.findIndex((cell) => String(cell) === '1');
	const isDayNumber = (cell: Cell, index: number): boolean =>
		firstDayIndex > 0 && isFilled(cell) && Number(cell) === index - firstDayIndex + 1;
	const hasDayNumbers = cells.filter(isDayNumber).length >= MIN_DAY_NUMBER_COUNT;
	return cells.map((cell, index) => {
		if (hasDayNumbers && isDayNumber(cell, index)) {
			return formatDateParts({ ...findDateParts(title), day: Number(cell) });
		}
		const month = parseMonth(String(cell));
		if (month) return formatDateParts(month);
		return isDateText(cell) ? String(cell) : '';
	});
}

/** Names each of `rows` from the columns left of the dates, with the unit from a column of units. */
function listRowNames(
	header: SheetRow,
	dates: readonly string[],
	rows: readonly SheetRow[],
): string[] | undefined {
	const firstDateIndex = dates.findIndex(isFilled);
	const otherIndexes = [...dates.keys()].filter((index) => !dates[index]);
	const unitIndex = otherIndexes.find(
		(index) =>
			isUnitHeader(String(getCell(header, index))) ||
			(index > 0 &&
				isMajority(sampleFilledCells(rows, index), (cell) => isUnitText(String(cell)))),
	);
	const textIndexes = otherIndexes.filter(
		(index) =>
			index < firstDateIndex &&
			index !== unitIndex &&
			isMajority(rows, (row) => isTextCell(getCell(row, index))),
	);
	const nameIndex = greatest(
		textIndexes,
		(index) => new Set(sampleFilledCells(rows, index)).size,
	);
	if (nameIndex === undefined) return undefined;
	return rows.map((row) => {
		const name = String(getCell(row, nameIndex)) || `Row ${row.rowNumber}`;
		const unit = getCell(row, unitIndex);
		return isPlaceholder(unit) ? name : `${name} (${unit})`;
	});
}

function transposeBelow(
	grid: Grid,
	header: SheetRow,
	headerIndex: number,
): LocatedTable | undefined {
	const titleRows = grid.rows.slice(0, headerIndex);
	const title = [String(getCell(header, 0)), ...titleRows.map(joinCells), grid.name].join(' ');
	const dates = listDates(header, title);
	const dateIndexes = [...dates.keys()].filter((index) => dates[index]);
	if (dateIndexes.length < 2) return undefined;
	const hasLabelBetweenDates = header.cells
		.slice(dateIndexes[0], dateIndexes[1])
		.some((cell, offset) => offset > 0 && isFilled(cell));
	if (hasLabelBetweenDates) return undefined;

	const rows = grid.rows
		.slice(headerIndex + 1)
		.filter((row) => dateIndexes.some((index) => isFilled(getCell(row, index))));
	// Otherwise `header` is a data row, or a title that states a period.
	if (!isMajority(takeSamples(rows), ({ cells }) => !cells.some(isDateText))) return undefined;
	const names = listRowNames(header, dates, rows);
	if (!names) return undefined;

	assertWithinLimit('too-many-columns', 'columnCount', names.length, MAX_COLUMN_COUNT);
	const columns = dateIndexes.map((index) => ({
		rowNumber: index + 1,
		cells: [dates[index] ?? '', ...rows.map((row) => getCell(row, index))],
	}));
	return { headers: ['Date', ...names], rows: columns, titleRows };
}

/** Returns a table with a row for each date, if `grid` has dates across the top and names down the side. */
export function transposeTable(grid: Grid): LocatedTable | undefined {
	for (const [rowIndex, row] of grid.rows.slice(0, MAX_HEADER_ROW_INDEX).entries()) {
		const table = transposeBelow(grid, row, rowIndex);
		if (table) return table;
	}
	return undefined;
}
