import { foldText } from '@/domain/fold-text';
import type { Cell } from '@/domain/import/sheet';
import { MONTH_INDEXES } from '@/domain/parser/readers/date-words';
import type { DateOrder } from '@/domain/parser/readers/locale-conventions';
import { type DateOptions, readDate } from '@/domain/parser/readers/read-date';
import { tokenizeText } from '@/domain/parser/readers/tokenize-text';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { normalizeDateText } from './normalize-date-text';
import { parseTimeText, type TimeOfDay } from './parse-time';
import { formatSerialDate, parseSerial } from './serial-date';

export interface DateTime {
	/** 12:00 local time on the day that the cell names. */
	readonly day: Date;
	readonly time?: TimeOfDay;
}

/** `year-first` concerns two-digit years, as in "25/04/01". A four-digit year is read in any order. */
export type ColumnDateOrder = DateOrder | 'year-first';

export interface ColumnDateOptions extends Omit<DateOptions, 'dateOrder'> {
	readonly dateOrder: ColumnDateOrder;
}

/** A date of three two-digit parts that is valid with a year from 2013 to 2039 first. */
export const YEAR_FIRST_PATTERN =
	/^(1[3-9]|[23]\d)[-/.](0[1-9]|1[0-2])[-/.](0[1-9]|[12]\d|3[01])(?!\d)/;

const MAX_DATE_TIME_LENGTH = 80;
const PROBE_YEAR = 2024;
/** "05.01" is a number too. */
const DAY_DOT_MONTH_PATTERN = /^\d\d?\.\d\d$/;
/** A digit with a month's name, or the final dot of "5.1.". */
const SPELLED_DAY_PATTERN = /\d.*[a-z]{3}|[a-z]{3}.*\d|\d\.\d\d?\.(?: |$)/;
const ISO_DAY_PATTERN = /^((?:19|20)\d\d)-(0[1-9]|1[0-2])-(\d\d)$/;
const NUMBER_PATTERN = /^\d+(?:[.,]\d+)?$/;
/** "20250131", "202501310740" or "20250131T074000Z". */
const COMPACT_PATTERN = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[T_ ]?(\d{4}(?:\d\d)?Z?))?$/;
const DATE_AND_TIME_PATTERN =
	/^(.*?\d.*?)(?:T|,?\s+(?:(?:at|um|à|-)\s)?)(\d\d?(?:[:.h]\d\d.*|\s?[ap]\.?m\.?))$/i;
/** "2025年1月31日", "2025. 1. 31." or "31. 1. 2025". */
const SPACED_DATE_PATTERN = /^(\d+)(?:[年년]|\. ) ?(\d+)[月월.] ?(\d+)[日일.]?$/;
/** "31-Jan-25". */
const SHORT_YEAR_PATTERN = /^(\d\d?)[-/ ]([^\d\s./-]+)[-/ ](\d\d)$/;
/** Four digits, or the third part of "31/01/25". */
const YEAR_PATTERN = /\d{4}|\d[-/.].+[-/.]\d/;
/** Abbreviations that the note parser does not take for weekdays. */
const WEEKDAY_PREFIX_PATTERN = /^(?:sat|sun|mo|di|mi|do|fr|sa|so)\.?,? /i;
/** Unix times from 1973 to 2096 have 9 or 10 digits in seconds. */
const MIN_UNIX_SECONDS = 1e8;
const MAX_UNIX_SECONDS = 4e9;
const UNIX_TICKS_PER_SECOND = [1, 1e3, 1e6, 1e9];

/** Parses the spelling of every workbook date without tokenising it. */
function parseIsoDay(text: string): Date | undefined {
	const match = ISO_DAY_PATTERN.exec(text);
	if (!match) return undefined;
	const date = new Date(Number(match[1]), Number(match[2]) - 1, Number(match[3]), 12);
	return date.getDate() === Number(match[3]) ? date : undefined;
}

function parseDay(text: string, options: DateOptions): Date | undefined {
	const [, day, monthName, year] = SHORT_YEAR_PATTERN.exec(text) ?? [];
	const monthIndex = monthName ? MONTH_INDEXES.get(foldText(monthName)) : undefined;
	if (monthIndex !== undefined) {
		const numericText = [day, monthIndex + 1, year].join('/');
		return parseDay(numericText, { ...options, dateOrder: 'day-first' });
	}

	const tokens = tokenizeText(
		text.replace(WEEKDAY_PREFIX_PATTERN, '').replace(SPACED_DATE_PATTERN, '$1/$2/$3'),
	);
	// "Friday" and "2 days ago" are relative to a day that the file does not state.
	if (!tokens.some(({ kind }) => kind === 'number') || tokens.at(-1)?.text === 'ago') {
		return undefined;
	}
	const date = readDate(tokens, 0, options);
	return date?.nextIndex === tokens.length ? date.value : undefined;
}

function parseDateTimeText(text: string, options: DateOptions): DateTime | undefined {
	const [, dayText = text, timeText] = DATE_AND_TIME_PATTERN.exec(text) ?? [];
	return parseParts(dayText, timeText, options);
}

function parseParts(
	dayText: string,
	timeText: string | undefined,
	options: DateOptions,
): DateTime | undefined {
	const day = parseIsoDay(dayText) ?? parseDay(dayText, options);
	if (!day || timeText === undefined) return day && { day };
	const time = parseTimeText(timeText);
	return time && { day, time };
}

/** Parses a Unix time in seconds, milliseconds, microseconds or nanoseconds. */
function parseUnixTime(value: number): DateTime | undefined {
	const seconds = UNIX_TICKS_PER_SECOND.map((tickCount) => value / tickCount).find(
		(candidate) => candidate >= MIN_UNIX_SECONDS && candidate < MAX_UNIX_SECONDS,
	);
	if (seconds === undefined) return undefined;

	const date = new Date(Math.round(seconds * SECOND_MS));
	const day = new Date(date.getFullYear(), date.getMonth(), date.getDate(), 12);
	const utcOffsetMs = -date.getTimezoneOffset() * MINUTE_MS;
	const midnight = convertToTimestamp({ day, time: { clockMs: 0, utcOffsetMs } });
	return { day, time: { clockMs: date.getTime() - midnight, utcOffsetMs } };
}

/** Parses a date with an optional time, a spreadsheet's serial date or a Unix time. */
export function parseDateTime(
	cell: Cell,
	{ dateOrder, referenceTime }: ColumnDateOptions,
): DateTime | undefined {
	const text = String(cell);
	if (dateOrder === 'year-first') {
		const isoText = text.replace(YEAR_FIRST_PATTERN, '20$1-$2-$3');
		return parseDateTime(isoText, { dateOrder: 'month-first', referenceTime });
	}

	const options = { dateOrder, referenceTime };
	if (text.length > MAX_DATE_TIME_LENGTH) return undefined;
	const compactMatch = COMPACT_PATTERN.exec(text);
	if (compactMatch)
		return parseParts(compactMatch.slice(1, 4).join('-'), compactMatch[4], options);
	if (!NUMBER_PATTERN.test(text) || DAY_DOT_MONTH_PATTERN.test(text)) {
		return (
			parseDateTimeText(text, options) ?? parseDateTimeText(normalizeDateText(text), options)
		);
	}

	const serial = parseSerial(text);
	if (serial === undefined) return parseUnixTime(Number(text.replace(',', '.')));
	return parseDateTimeText(formatSerialDate(serial) ?? '', options);
}

/** Returns the date and clock reading as if they were UTC. A date without a time is 12:00. */
export function getWallTime({ day, time }: DateTime): number {
	return (
		Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) + (time?.clockMs ?? 12 * HOUR_MS)
	);
}

export function convertToTimestamp(dateTime: DateTime): number {
	const { day, time } = dateTime;
	if (!time) return day.getTime();
	if (time.utcOffsetMs !== undefined) return getWallTime(dateTime) - time.utcOffsetMs;
	return new Date(day).setHours(0, 0, 0, time.clockMs);
}

/** Parses `cell` to learn about it. A date without a year falls in a leap year. */
export function probeDateTime(
	cell: Cell,
	dateOrder: ColumnDateOrder = 'day-first',
): DateTime | undefined {
	return parseDateTime(cell, { dateOrder, referenceTime: new Date(PROBE_YEAR, 11, 31) });
}

/** Returns whether a date states its year, as every serial date and Unix time does. */
export function hasYear(dateCell: Cell): boolean {
	return YEAR_PATTERN.test(String(dateCell));
}

/** Returns whether `cell` spells a day, a month and a year, unlike the score "4/5" or a number. */
export function isFullDate(cell: Cell): boolean {
	const text = String(cell);
	return !NUMBER_PATTERN.test(text) && hasYear(text) && probeDateTime(text) !== undefined;
}

/** Returns whether `cell` can only be a date: a full one, or a day such as "2 Jan" or "5.1.". */
export function isSpelledDate(cell: Cell): boolean {
	if (typeof cell === 'number' || cell.length > MAX_DATE_TIME_LENGTH || !/\d/.test(cell))
		return false;
	if (hasYear(cell)) return isFullDate(cell);
	return SPELLED_DAY_PATTERN.test(foldText(cell)) && probeDateTime(cell) !== undefined;
}
