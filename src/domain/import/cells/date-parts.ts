import { foldText } from '@/domain/fold-text';
import { isUnitText } from '@/domain/import/header';

import { findMonthNumber } from './normalize-date-text';
import { probeDateTime, type ColumnDateOrder } from './parse-date-time';

/** As much of a date as a text states. A part that it does not state has no key. */
export interface DateParts {
	readonly year?: number;
	/** January is 1. */
	readonly month?: number;
	readonly day?: number;
}

const MAX_TITLE_LENGTH = 200;
const FULL_DATE_PATTERN =
	/\d{1,4}[-./]\d\d?[-./]\d{2,4}|\d\d?[a-z.]{0,2} (?:de )?[a-z]+\.?,? (?:de )?\d{4}|[a-z]+\.? \d\d?[a-z]{0,2},? \d{4}/g;
/** Captures a year and the word after it, which is a unit in "Goal: 2000 kcal". */
const YEAR_PATTERN = /(?<![\d#])((?:19|20)\d\d)(?!\d) ?([a-z]*)/g;
/** "2025-01" or "01/2025". */
const NUMERIC_MONTH_PATTERN = /^(?:\d{4}[-/](\d\d?)|(\d\d?)[-./](?:19|20)\d\d)$/;
/** "January", "Jan 2025" or "Jan-25". */
const NAMED_MONTH_PATTERN = /^([^\d\s.'/-]+)\.?(?:[ /-]?\d{4}| ?['-](\d\d))?$/;

function findYear(text: string): DateParts {
	const match = [...text.matchAll(YEAR_PATTERN)].find(([, , word = '']) => !isUnitText(word));
	return match ? { year: Number(match[1]) } : {};
}

/** Returns the parts of `title` that spell a day, a month and a year. */
export function listFullDates(title: string): string[] {
	const matches = foldText(title.slice(0, MAX_TITLE_LENGTH)).match(FULL_DATE_PATTERN) ?? [];
	return matches.filter((match) => probeDateTime(match));
}

/** Finds the first date, month or year in a title such as "Rainfall, March 2025". */
export function findDateParts(title: string, dateOrder?: ColumnDateOrder): DateParts {
	const date = probeDateTime(listFullDates(title)[0] ?? '', dateOrder)?.day;
	if (date) return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };

	const text = foldText(title.slice(0, MAX_TITLE_LENGTH));
	const month = text
		.split(/[^a-z]+/)
		.map(findMonthNumber)
		.find(Boolean);
	return month ? { ...findYear(text), month } : findYear(text);
}

/** Parses a cell that holds only a month, with or without its year. */
export function parseMonth(text: string): DateParts | undefined {
	const [, trailingMonth, leadingMonth] = NUMERIC_MONTH_PATTERN.exec(text) ?? [];
	const [, monthName = '', shortYear] = NAMED_MONTH_PATTERN.exec(text) ?? [];
	const month = findMonthNumber(monthName) ?? Number(trailingMonth ?? leadingMonth);
	if (!(month >= 1 && month <= 12)) return undefined;
	return shortYear ? { year: 2000 + Number(shortYear), month } : { ...findYear(text), month };
}

/** Returns the year of a heading such as "2025" or "March 2025". */
export function parseYearHeading(text: string): number | undefined {
	return /^\d{4}$/.test(text) ? findYear(text).year : parseMonth(text)?.year;
}

/** Returns "2025-3-1", or "1.3." without a year, or "" without a month. `day` defaults to 1. */
export function formatDateParts({ year, month, day = 1 }: DateParts): string {
	if (!month || !day || Number.isNaN(year)) return '';
	return year === undefined ? `${day}.${month}.` : `${year}-${month}-${day}`;
}
