import { max, sort } from 'd3-array';

import { isFullDate, isSpelledDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { hasWord, isDateHeader, isDayHeader, isTimeHeader } from '@/domain/import/header';
import {
	getCell,
	getSamples,
	hasMatchingMajority,
	isMajority,
	type Sheet,
} from '@/domain/import/sheet';
import {
	END_WORDS,
	MEASUREMENT_WORDS,
	OTHER_DATE_WORDS,
	RECORD_WORDS,
} from '@/domain/import/vocabulary';

import { type ScoredColumn, sumSignals } from './column-score';
import { inferDateOrder } from './resolve-column-format';

const UNIX_TIME_PATTERN = /^1\d{9}(?:\d{3})?(?:\.\d+)?$/;
/** "3/1", or a day, any month name and a year. */
const DATE_LIKE_PATTERN = /^\d\d?\/\d\d?$|\d\D{3,}(?:19|20)\d\d\b/;
/** Too many decimals for a reading such as an odometer's. */
const SERIAL_TIME_PATTERN = /^\d{5}[.,]\d{5,}$/;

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
function scoreCells(sheet: Sheet, columnIndex: number): number {
	const header = sheet.headers[columnIndex] ?? '';
	const samples = getSamples(sheet, columnIndex);
	const hasDateName =
		isDateHeader(header) ||
		(isDayHeader(header) && hasMatchingMajority(samples, DATE_LIKE_PATTERN));
	if (isMajority(samples, isFullDate)) return 200;
	if (isMajority(samples, isSpelledDate)) return 180;
	if (!isMajority(samples, (cell) => probeDateTime(cell) !== undefined))
		return hasDateName ? 100 : 0;
	if (hasDateName) return 180;

	// Without a date header, "4/5" is a score and 45000 is a count.
	const isSerial = isTimeHeader(header) && hasMatchingMajority(samples, SERIAL_TIME_PATTERN);
	return isSerial || hasMatchingMajority(samples, UNIX_TIME_PATTERN) ? 150 : 0;
}

/** Rows are typed in on or after their day, and often many on one day. NaN is a missing day. */
function isRecordedAfter(days: readonly number[], otherDays: readonly number[]): boolean {
	const delays = days.map((day, index) => day - (otherDays[index] ?? NaN));
	return (
		new Set(days).size <= new Set(otherDays).size &&
		delays.some((delay) => delay > 0) &&
		!delays.some((delay) => delay < 0)
	);
}

/** Scores each column that can date the entries, the likeliest first. */
export function scoreDateColumns(sheet: Sheet, locale: string): ScoredColumn[] {
	const rows = sheet.sampleRows;
	const candidates = sheet.headers
		.map((header, columnIndex) => ({
			header,
			columnIndex,
			cellScore: scoreCells(sheet, columnIndex),
		}))
		.filter(({ cellScore }) => cellScore > 0)
		.map((candidate) => {
			const dateOrder = inferDateOrder(sheet, candidate.columnIndex, locale);
			const days = rows.map((row) =>
				Number(probeDateTime(getCell(row, candidate.columnIndex), dateOrder)?.day),
			);
			return { ...candidate, days, dayCount: new Set(days).size };
		});
	const maxDayCount = max(candidates, ({ dayCount }) => dayCount) ?? 0;

	const columns = candidates.map(({ header, columnIndex, cellScore, days, dayCount }) => ({
		columnIndex,
		score:
			cellScore +
			sumSignals([
				[
					isDateHeader(header) ||
						isDayHeader(header) ||
						hasWord(header, MEASUREMENT_WORDS),
					12,
				],
				[hasTimes(sheet, columnIndex), 2],
				[hasWord(header, END_WORDS), -15],
				[hasWord(header, RECORD_WORDS), -35],
				[hasWord(header, OTHER_DATE_WORDS), -45],
				[dayCount < maxDayCount * 0.75, -10],
				[isMajority(days, Number.isNaN), -40],
				[candidates.some((other) => isRecordedAfter(days, other.days)), -8],
			]),
	}));
	return sort(columns, ({ score }) => -score);
}
