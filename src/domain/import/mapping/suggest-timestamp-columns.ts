import { greatest, pairs } from 'd3-array';

import { isFullDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { parseTimeCell } from '@/domain/import/cells/parse-time';
import { isDateHeader, isDayHeader, isEndHeader, isTimeHeader } from '@/domain/import/header';
import { type Cell, getSamples, isMajority, type Sheet } from '@/domain/import/sheet';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

const UNIX_TIME_PATTERN = /^1\d{9}(?:\d{3})?(?:\.\d+)?$/;
/** "7:40", "7h40", "7 pm" or "0740", but no plain number. */
const CLOCK_TEXT_PATTERN = /\d[:h]\d|[ap]\.?m|^0\d\.?\d\d$/i;
/** "3/1", or a day, any month name and a year. */
const DATE_LIKE_PATTERN = /^\d\d?\/\d\d?$|\d\D{3,}(?:19|20)\d\d\b/;
/** Too many decimals for a reading such as an odometer's. */
const SERIAL_TIME_PATTERN = /^\d{5}[.,]\d{5,}$/;
const OVER_24_HOURS_PATTERN = /^(?:2[5-9]|[3-9]\d):[0-5]\d/;

function hasMatchingMajority(samples: readonly Cell[], pattern: RegExp): boolean {
	return isMajority(samples, (cell) => pattern.test(String(cell)));
}

/** Returns whether a column of dates has a time other than midnight. */
export function hasTimes(sheet: Sheet, columnIndex: number): boolean {
	return getSamples(sheet, columnIndex).some((cell) =>
		Boolean(probeDateTime(cell)?.time?.clockMs),
	);
}

/**
 * Returns 0 for a column without dates. A date header counts even if its cells are unreadable, so
 * that those rows are reported instead of taking the time of the import.
 */
function scoreDateColumn(sheet: Sheet, columnIndex: number): number {
	const header = sheet.headers[columnIndex] ?? '';
	const samples = getSamples(sheet, columnIndex);
	const hasDateName =
		isDateHeader(header) ||
		(isDayHeader(header) && hasMatchingMajority(samples, DATE_LIKE_PATTERN));
	const headerScore = hasDateName ? 2 : 0;
	if (isMajority(samples, isFullDate))
		return 4 + headerScore + (hasTimes(sheet, columnIndex) ? 1 : 0);
	if (!isMajority(samples, (cell) => probeDateTime(cell) !== undefined)) return headerScore;
	if (headerScore > 0) return 3 + headerScore;

	// Without a date header, "4/5" is a score and 45000 is a count.
	const isDate =
		hasMatchingMajority(samples, UNIX_TIME_PATTERN) || hasMatchingMajority(samples, /[a-z]/i);
	if (!isTimeHeader(header)) return isDate ? 1 : 0;
	return isDate || hasMatchingMajority(samples, SERIAL_TIME_PATTERN) ? 3 : 0;
}

/** A data logger's times are evenly spaced, and can start at midnight. */
function isEvenlySpaced(values: readonly number[]): boolean {
	const intervals = pairs(values, (previous, next) => next - previous);
	return (
		intervals.length > 2 &&
		isMajority(intervals, (interval) => interval >= MINUTE_MS && interval === intervals[0])
	);
}

/** A column named "Time" holds durations if it mostly stays below one hour, or passes 24:00. */
function isTimeColumn(sheet: Sheet, columnIndex: number): boolean {
	if (!isTimeHeader(sheet.headers[columnIndex] ?? '')) return false;
	const texts = getSamples(sheet, columnIndex)
		.map(String)
		.filter((text) => CLOCK_TEXT_PATTERN.test(text));
	if (texts.some((text) => OVER_24_HOURS_PATTERN.test(text))) return false;
	const clockValues = texts.map((text) => parseTimeCell(text)?.clockMs ?? 0);
	return isMajority(clockValues, (clockMs) => clockMs >= HOUR_MS) || isEvenlySpaced(clockValues);
}

/** Of two equally likely columns, prefers "Start" to "End". */
export function suggestDateColumn(
	sheet: Sheet,
	columnIndexes: readonly number[],
): number | undefined {
	const candidates = columnIndexes
		.map((columnIndex) => ({ columnIndex, score: scoreDateColumn(sheet, columnIndex) }))
		.filter(({ score }) => score > 0);
	const isEnd = (columnIndex: number): boolean => isEndHeader(sheet.headers[columnIndex] ?? '');
	return greatest(candidates, ({ columnIndex, score }) => score - (isEnd(columnIndex) ? 0.5 : 0))
		?.columnIndex;
}

export function suggestTimeColumn(
	sheet: Sheet,
	columnIndexes: readonly number[],
	dateColumnIndex: number | undefined,
): number | undefined {
	if (dateColumnIndex === undefined || hasTimes(sheet, dateColumnIndex)) return undefined;
	return columnIndexes.find((columnIndex) => isTimeColumn(sheet, columnIndex));
}
