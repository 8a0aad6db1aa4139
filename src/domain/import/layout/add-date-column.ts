import {
	type DateParts,
	findDateParts,
	formatDateParts,
	listFullDates,
	parseMonth,
} from '@/domain/import/cells/date-parts';
import { isFullDate } from '@/domain/import/cells/parse-date-time';
import { isDateHeader, isDayHeader } from '@/domain/import/header';
import {
	getCell,
	isFilled,
	isMajority,
	type SheetRow,
	type SheetTitle,
	type Table,
} from '@/domain/import/sheet';

import { countFilledCells, findDateColumn, sampleFilledCells } from './cell-kinds';
import { joinCells } from './titles';

type PartIndexes = Readonly<Record<keyof DateParts, number | undefined>>;

const YEAR_HEADER_PATTERN = /^(?:year|yyyy|jahr|année|año|年)$/i;
const MONTH_HEADER_PATTERN = /^(?:month|monat|mois|mes|月)$/i;
const DAY_NUMBER_PATTERN = /^\d\d?(?:\.|st|nd|rd|th)?$/;

/** "Jan-25" is a month under "Month", and a day under any other header. */
function hasDayColumn(table: Table): boolean {
	const dateIndex = findDateColumn(table);
	if (dateIndex === undefined) return false;
	const isMonthColumn = MONTH_HEADER_PATTERN.test(table.headers[dateIndex] ?? '');
	return !isMonthColumn || sampleFilledCells(table.rows, dateIndex).some(isFullDate);
}

function findPartColumns({ headers, rows }: Table): PartIndexes {
	const findColumn = (
		isMatch: (header: string, texts: string[]) => boolean,
	): number | undefined =>
		[...headers.keys()].find((index) =>
			isMatch(headers[index] ?? '', sampleFilledCells(rows, index).map(String)),
		);
	return {
		year: findColumn((header) => YEAR_HEADER_PATTERN.test(header)),
		month: findColumn(
			(header, texts) =>
				MONTH_HEADER_PATTERN.test(header) ||
				(new Set(texts).size > 1 &&
					isMajority([...new Set(texts)], (text) => parseMonth(text) !== undefined)),
		),
		day: findColumn(
			(header, texts) =>
				(isDayHeader(header) || isDateHeader(header)) &&
				isMajority(texts, (text) => DAY_NUMBER_PATTERN.test(text)),
		),
	};
}

/** An invalid part is NaN. */
function readDateParts(row: SheetRow, indexes: PartIndexes): DateParts {
	const [year, month, day] = [indexes.year, indexes.month, indexes.day].map((index) =>
		String(getCell(row, index)),
	);
	return {
		...(year && { year: Number(year) }),
		...(month && (parseMonth(month.replace(/ (\d\d)$/, '-$1')) ?? { month: Number(month) })),
		...(day && { day: parseInt(day, 10) }),
	};
}

/** Returns the text of a row that only names the day or month of the rows below it. */
function findHeading(row: SheetRow): string | undefined {
	const text = joinCells(row);
	return countFilledCells(row) === 1 && findDateParts(text).month ? text : undefined;
}

/** Each part comes from its column, or else from the rows, the heading or the title above. */
function combineDateParts(
	rows: readonly SheetRow[],
	indexes: PartIndexes,
	title: string,
): string[] {
	const { year, month } = findDateParts(title);
	// A year alone is applied later, since the months can run into the next one.
	let parts: DateParts = month ? { year, month } : {};
	return rows.map((row) => {
		const heading = findHeading(row);
		const rowParts = {
			...parts,
			...(heading ? findDateParts(heading) : readDateParts(row, indexes)),
		};
		const date = formatDateParts(rowParts);
		if (date) parts = rowParts;
		return date;
	});
}

/** Each row takes the date of the heading or title above it, as written, so its order stays open. */
function repeatHeadingDates(rows: readonly SheetRow[], title: string): string[] {
	let dates = listFullDates(title);
	return rows.map((row) => {
		const heading = findHeading(row);
		if (heading) dates = listFullDates(heading);
		return dates.length === 1 ? (dates[0] ?? '') : '';
	});
}

/**
 * Appends a "Date" column to a table whose dates are spread over "Year", "Month" and "Day" columns,
 * headings between its rows, and its title. Returns undefined for any other table.
 */
export function addDateColumn(table: Table, title: SheetTitle | undefined): Table | undefined {
	const { headers, rows } = table;
	if (hasDayColumn(table)) return undefined;
	const indexes = findPartColumns(table);
	const partIndexes = Object.values(indexes);
	if (headers.some((header, index) => isDateHeader(header) && !partIndexes.includes(index)))
		return undefined;

	const titleText = title && !title.isExportDate ? title.text : '';
	const hasParts = (indexes.month ?? indexes.day) !== undefined;
	// Below a full date, "Day" counts from that date.
	const monthText = listFullDates(titleText).length > 0 ? '' : titleText;
	const dates = hasParts
		? combineDateParts(rows, indexes, monthText)
		: repeatHeadingDates(rows, titleText);
	if (!isMajority(dates, isFilled)) return undefined;
	return {
		headers: [...headers, 'Date'],
		datePartIndexes: partIndexes,
		rows: rows.map((row, rowIndex) => ({
			rowNumber: row.rowNumber,
			cells: [...headers.map((_, index) => getCell(row, index)), dates[rowIndex] ?? ''],
			layoutError: row.layoutError ?? (findHeading(row) ? 'remark' : undefined),
		})),
	};
}
