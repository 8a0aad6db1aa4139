import { isFullDate } from '@/domain/import/cells/parse-date-time';
import { isDateHeader } from '@/domain/import/header';
import { type Cell, getCell, isFilled, isMajority, type Sheet } from '@/domain/import/sheet';

type Table = Pick<Sheet, 'headers' | 'rows'>;

const YEAR_HEADER_PATTERN = /^(?:year|yyyy|jahr|année|año|年)$/i;
const MONTH_HEADER_PATTERN = /^(?:month|monat|mois|mes|月)$/i;
const DAY_HEADER_PATTERN = /^(?:day|tag|jour|día|日)$/i;
const UNAMBIGUOUS_DATE_PATTERN = /^(?:\d{4}-\d+|\d+-\D+)-\d+$/;
const SAMPLE_ROW_COUNT = 5;

/** `month` can include the year: "2025-01", "01/2025" or "Jan-25". Returns "" for an invalid date. */
function formatDate(year: Cell, month: Cell, day: Cell): string {
	const monthText = String(month)
		.replace(/^(\d\d?)\D(\d{4})$/, '$2-$1')
		.replace(/[ ./]+/, '-');
	const parts = /^\d/.test(monthText) ? [year, monthText, day] : [day, monthText, year];
	const dateText = parts.filter(isFilled).join('-');
	return UNAMBIGUOUS_DATE_PATTERN.test(dateText) && isFullDate(dateText) ? dateText : '';
}

/**
 * Appends a "Date" column to a table that has none, but has a month column: "Year", "Month" and
 * "Day", or a "Month" such as "Jan 2025". A month without a day means its first day.
 */
export function addDateColumn(table: Table): Table {
	const { headers, rows } = table;
	const [yearIndex, monthIndex, dayIndex] = [
		YEAR_HEADER_PATTERN,
		MONTH_HEADER_PATTERN,
		DAY_HEADER_PATTERN,
	].map((pattern) => [...headers.keys()].find((index) => pattern.test(headers[index] ?? '')));
	if (monthIndex === undefined || headers.some(isDateHeader)) return table;
	if (rows.slice(0, SAMPLE_ROW_COUNT).some(({ cells }) => cells.some(isFullDate))) return table;

	const dates = rows.map((row) =>
		formatDate(
			getCell(row, yearIndex),
			getCell(row, monthIndex),
			dayIndex === undefined ? 1 : getCell(row, dayIndex),
		),
	);
	if (!isMajority(dates, isFilled)) return table;
	return {
		headers: [...headers, 'Date'],
		rows: rows.map((row, rowIndex) => ({
			...row,
			cells: [
				...headers.map((_, columnIndex) => getCell(row, columnIndex)),
				dates[rowIndex] ?? '',
			],
		})),
	};
}
