import { DATE_FIRST_WORDS, MONTH_INDEXES, WEEKDAY_INDEXES } from './date-words';
import type { DateOrder } from './locale-conventions';
import { readDayOffset } from './read-day-offset';
import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';
import { createWordSet } from './word-set';

export interface DateOptions {
	readonly dateOrder: DateOrder;
	/** Resolves relative dates and dates without a year. */
	readonly referenceTime: Date;
}

interface DateParts {
	readonly year: number | undefined;
	/** January is 1. */
	readonly month: number;
	readonly day: number;
	readonly nextIndex: number;
}

export const ORDINAL_SUFFIXES = createWordSet('st nd rd th er');
const DATE_SEPARATORS = createWordSet('/ - .');
const YEAR_PATTERN = /^(?:19|20|21)\d\d$/;
const DAY_PATTERN = /^\d\d?$/;
/** The longest interval between two 29ths of February. */
const MAX_LEAP_YEAR_INTERVAL = 8;

function orderParts(
	first: string,
	second: string,
	dateOrder: DateOrder,
): { month: number; day: number } {
	const isDayFirst = Number(first) > 12 || (dateOrder === 'day-first' && Number(second) <= 12);
	return { month: Number(isDayFirst ? second : first), day: Number(isDayFirst ? first : second) };
}

/** A two-digit year is at most 20 years after the reference year. */
function parseYear(text: string, referenceTime: Date): number | undefined {
	if (YEAR_PATTERN.test(text)) return Number(text);
	if (!/^\d\d$/.test(text)) return undefined;
	const year = 2000 + Number(text);
	return year > referenceTime.getFullYear() + 20 ? year - 100 : year;
}

/** Reads "2027-01-04", "06/01/2027", "3.10.25", "6/1" or "08.01.". */
function readNumericDate(
	tokens: readonly Token[],
	index: number,
	options: DateOptions,
): DateParts | undefined {
	const separator = getAttachedText(tokens, index + 1);
	if (!DATE_SEPARATORS.has(separator)) return undefined;
	const first = getText(tokens, index);
	if (separator === '.' && /^\d\d\.\d\d$/.test(first)) {
		return {
			year: undefined,
			month: Number(first.slice(3)),
			day: Number(first.slice(0, 2)),
			nextIndex: index + 2,
		};
	}
	const second = getAttachedText(tokens, index + 2);
	if (!DAY_PATTERN.test(second)) return undefined;
	const third =
		getAttachedText(tokens, index + 3) === separator ? getAttachedText(tokens, index + 4) : '';
	if (YEAR_PATTERN.test(first) && DAY_PATTERN.test(third)) {
		return {
			year: Number(first),
			month: Number(second),
			day: Number(third),
			nextIndex: index + 5,
		};
	}
	if (!DAY_PATTERN.test(first)) return undefined;

	const { month, day } = orderParts(first, second, options.dateOrder);
	if (third === '' && separator === '/')
		return { year: undefined, month, day, nextIndex: index + 3 };
	const year = parseYear(third, options.referenceTime);
	return year === undefined ? undefined : { year, month, day, nextIndex: index + 5 };
}

function readDay(tokens: readonly Token[], index: number): ReadResult<number> | undefined {
	const token = tokens[index];
	if (token?.kind !== 'number' || token.text.length > 2) return undefined;
	const hasSuffix = ORDINAL_SUFFIXES.has(getAttachedText(tokens, index + 1));
	return { value: Number(token.text), nextIndex: index + (hasSuffix ? 2 : 1) };
}

function skipSeparator(tokens: readonly Token[], index: number): number {
	const isSeparator =
		getText(tokens, index) === 'of' || DATE_SEPARATORS.has(getAttachedText(tokens, index));
	return isSeparator ? index + 1 : index;
}

/** Reads "2 Jan", "3rd of May 2026" or "January 1st, 2027". */
function readNamedDate(tokens: readonly Token[], index: number): DateParts | undefined {
	const leadingDay = readDay(tokens, index);
	const monthTokenIndex = leadingDay ? skipSeparator(tokens, leadingDay.nextIndex) : index;
	const monthIndex = MONTH_INDEXES.get(getText(tokens, monthTokenIndex));
	if (monthIndex === undefined) return undefined;
	const day = leadingDay ?? readDay(tokens, skipSeparator(tokens, index + 1));
	if (!day) return undefined;

	const endIndex = Math.max(day.nextIndex, monthTokenIndex + 1);
	const yearIndex =
		getText(tokens, endIndex) === ',' ? endIndex + 1 : skipSeparator(tokens, endIndex);
	const hasUnit = tokens[yearIndex + 1]?.kind === 'word' && tokens[yearIndex + 1]?.isAttached;
	const hasYear = YEAR_PATTERN.test(getText(tokens, yearIndex)) && !hasUnit;
	return {
		year: hasYear ? Number(getText(tokens, yearIndex)) : undefined,
		month: monthIndex + 1,
		day: day.value,
		nextIndex: hasYear ? yearIndex + 1 : endIndex,
	};
}

function createLocalNoon(year: number, month: number, day: number): Date | undefined {
	const date = new Date(year, month - 1, day, 12);
	return date.getDate() === day ? date : undefined;
}

/** A date without a year is its latest occurrence up to the reference day. */
function resolveDate({ year, month, day }: DateParts, referenceTime: Date): Date | undefined {
	if (month < 1 || month > 12 || day < 1 || day > 31) return undefined;
	if (year !== undefined) return createLocalNoon(year, month, day);

	const monthDifference = month - 1 - referenceTime.getMonth();
	const isLaterInYear =
		monthDifference > 0 || (monthDifference === 0 && day > referenceTime.getDate());
	const latestYear = referenceTime.getFullYear() - (isLaterInYear ? 1 : 0);
	const yearCount = month === 2 && day === 29 ? MAX_LEAP_YEAR_INTERVAL : 1;
	for (let yearOffset = 0; yearOffset < yearCount; yearOffset += 1) {
		const date = createLocalNoon(latestYear - yearOffset, month, day);
		if (date) return date;
	}
	return undefined;
}

function readAbsoluteDate(
	tokens: readonly Token[],
	index: number,
	options: DateOptions,
): ReadResult<Date> | undefined {
	const isNumber = tokens[index]?.kind === 'number';
	const parts =
		(isNumber ? readNumericDate(tokens, index, options) : undefined) ??
		readNamedDate(tokens, index);
	const date = parts && resolveDate(parts, options.referenceTime);
	return date && { value: date, nextIndex: parts.nextIndex };
}

/** Reads an absolute or relative date, and returns 12:00 local time on that day. */
export function readDate(
	tokens: readonly Token[],
	index: number,
	options: DateOptions,
): ReadResult<Date> | undefined {
	const token = tokens[index];
	if (!token) return undefined;
	const canStartDate =
		token.kind === 'number' ||
		DATE_FIRST_WORDS.has(token.text) ||
		getText(tokens, index + 2) === 'ago';
	if (!canStartDate) return undefined;

	let dateIndex = index;
	if (WEEKDAY_INDEXES.has(getText(tokens, index))) {
		dateIndex += getText(tokens, index + 1) === ',' ? 2 : 1;
	}
	const absoluteDate = readAbsoluteDate(tokens, dateIndex, options);
	if (absoluteDate) return absoluteDate;

	const { referenceTime } = options;
	const offset = readDayOffset(tokens, index, referenceTime);
	if (!offset) return undefined;
	const day = referenceTime.getDate() + offset.value;
	return {
		value: new Date(referenceTime.getFullYear(), referenceTime.getMonth(), day, 12),
		nextIndex: offset.nextIndex,
	};
}
