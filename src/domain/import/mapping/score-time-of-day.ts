import { pairs } from 'd3-array';

import {
	MERIDIEM_PATTERN,
	PADDED_MORNING_PATTERN,
	parseTimeCell,
} from '@/domain/import/cells/parse-time';
import { hasPairs } from '@/domain/import/cells/split-pair';
import {
	hasWord,
	isClockHeader,
	isNoteHeader,
	isTimeHeader,
	splitWords,
} from '@/domain/import/header';
import { inferColumnType } from '@/domain/import/infer/infer-column-type';
import { inferNameAndUnit } from '@/domain/import/infer/infer-unit';
import { getCell, getSamples, isMajority, listEntryRows, type Sheet } from '@/domain/import/sheet';
import {
	AVERAGE_WORDS,
	CLOCK_WORDS,
	DURATION_WORDS,
	END_WORDS,
	MEASUREMENT_WORDS,
	RACE_WORDS,
	RANK_WORDS,
	RATE_WORDS,
	TIME_QUALIFIER_WORDS,
	TIME_WORDS,
} from '@/domain/import/vocabulary';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { findUnit } from '@/domain/units/find-unit';

import { isWithinFactor, sumSignals } from './column-score';
import { findIntervalUnit, findMeasuredInterval, listSpeeds } from './duration-evidence';

const CERTAIN_SCORE = 10;
const COMPARED_ROW_COUNT = 50;
/** "7:40", "7h40", "7 pm" or "0740", but no plain number. */
const CLOCK_TEXT_PATTERN = /\d[:h]\d|[ap]\.?m|uhr|^0\d\.?\d\d$/i;
const OVER_24_HOURS_PATTERN = /^(?:24:(?!00)|(?:2[5-9]|[3-9]\d):)[0-5]\d/;
const UNNAMED_HEADER_PATTERN = /^Column [A-Z]+$/;
/** One person's speed varies less than this from row to row. */
const MAX_SPEED_FACTOR = 1.6;
/** Results over one course vary less than this. */
const MAX_RESULT_FACTOR = 1.2;

function listClockValues(sheet: Sheet, columnIndex: number): number[] {
	return getSamples(sheet, columnIndex).flatMap((cell) => parseTimeCell(cell)?.clockMs ?? []);
}

/** A data logger's times are evenly spaced, and can start at midnight. */
function isEvenlySpaced(clockValues: readonly number[]): boolean {
	const intervals = pairs(clockValues, (previous, next) => next - previous);
	return (
		intervals.length > 2 &&
		intervals.every((interval) => interval >= 5 * MINUTE_MS && interval === intervals[0])
	);
}

/** A night's start does not count, since its row can bear the date of either day. */
function startsInterval(sheet: Sheet, columnIndex: number): boolean {
	const interval = findMeasuredInterval(sheet, columnIndex);
	return interval?.columnIndexes[0] === columnIndex && !interval.isOvernight;
}

function holdsDurations(sheet: Sheet, columnIndex: number): boolean {
	const header = sheet.headers[columnIndex] ?? '';
	if (hasWord(header, RATE_WORDS) || isClockHeader(header)) return false;
	if (/\b(?:duration|dauer|duracion|duree)\b/.test(splitWords(header).join(' '))) return true;
	if (inferColumnType(sheet, columnIndex) === 'duration') {
		return hasWord(header, DURATION_WORDS) || hasWord(header, TIME_WORDS);
	}
	const { unit = '' } = inferNameAndUnit(sheet, columnIndex, 'en-US');
	return findUnit(unit, 'en-US')?.dimension === 'time';
}

function describesRace(sheet: Sheet, columnIndex: number): boolean {
	const header = sheet.headers[columnIndex] ?? '';
	if (hasWord(header, RANK_WORDS)) return inferColumnType(sheet, columnIndex) === 'number';
	return hasWord(header, RACE_WORDS) || hasWord(header, AVERAGE_WORDS);
}

/** Weighs how the values are spread over the day, and over the rows of each day. */
function scoreValues(sheet: Sheet, columnIndex: number, dateIndex: number): number {
	const readings = listEntryRows(sheet)
		.slice(0, COMPARED_ROW_COUNT)
		.flatMap((row) => {
			const time = parseTimeCell(getCell(row, columnIndex));
			return time ? { date: getCell(row, dateIndex), clockMs: time.clockMs } : [];
		});
	const sameDaySteps = pairs(readings)
		.filter(([previous, next]) => previous.date === next.date)
		.map(([previous, next]) => next.clockMs - previous.clockMs);
	const isOrdered =
		sameDaySteps.every((step) => step >= 0) || sameDaySteps.every((step) => step <= 0);
	const isLogged =
		sameDaySteps.length > 2 && isEvenlySpaced(readings.map(({ clockMs }) => clockMs));
	if (isLogged || (isOrdered && sameDaySteps.length >= 10)) return CERTAIN_SCORE;

	const samples = getSamples(sheet, columnIndex);
	const clockValues = listClockValues(sheet, columnIndex);
	// People round a time of day, but not a result.
	const isRoundedTo = (minuteCount: number): boolean =>
		clockValues.length > 2 &&
		clockValues.every((clockMs) => clockMs % (minuteCount * MINUTE_MS) === 0);
	return sumSignals([
		[isRoundedTo(5), 1],
		[isRoundedTo(15), 5],
		[isOrdered && sameDaySteps.length > 1, 3],
		[samples.some((cell) => PADDED_MORNING_PATTERN.test(String(cell))), 2],
		[isMajority(clockValues, (clockMs) => clockMs < 5 * HOUR_MS), -9],
		[isMajority(clockValues, (clockMs) => clockMs < HOUR_MS), -6],
	]);
}

/** Weighs what the other columns say: a log has one duration, and a distance takes a matching one. */
function scoreContext(
	sheet: Sheet,
	columnIndex: number,
	dateIndex: number,
	hasPlainName: boolean,
): number {
	const otherIndexes = [...sheet.headers.keys()].filter(
		(index) =>
			index !== columnIndex &&
			index !== dateIndex &&
			!isNoteHeader(sheet.headers[index] ?? ''),
	);
	const hasOtherDuration = otherIndexes.some((index) => holdsDurations(sheet, index));
	const speeds = listSpeeds(sheet, columnIndex);
	const isBesideDate = Math.abs(columnIndex - dateIndex) === 1 || columnIndex === 0;
	const isRace =
		sheet.captions.some((caption) => hasWord(caption, RACE_WORDS)) ||
		otherIndexes.some((index) => describesRace(sheet, index));
	const isOnlyMeasurement =
		!otherIndexes.some(
			(index) => inferColumnType(sheet, index) === 'number' || hasPairs(sheet, index),
		) &&
		(otherIndexes.length === 0 ||
			isWithinFactor(listClockValues(sheet, columnIndex), MAX_RESULT_FACTOR));
	return sumSignals([
		[true, isBesideDate ? 1 : -1],
		[hasOtherDuration && hasPlainName, 4],
		[isOnlyMeasurement, -3],
		[isRace && !hasOtherDuration && speeds.length === 0, -3],
		[speeds.length > 0 && !hasOtherDuration, -2],
		[isWithinFactor(speeds, MAX_SPEED_FACTOR), hasOtherDuration ? -2 : -6],
	]);
}

/**
 * Scores a column as the time of day of the dates in `dateIndex`. A negative score is evidence for a
 * duration, and a score near 0 is ambiguous.
 */
export function scoreTimeOfDay(sheet: Sheet, columnIndex: number, dateIndex: number): number {
	const header = sheet.headers[columnIndex] ?? '';
	const isUnnamed = UNNAMED_HEADER_PATTERN.test(header);
	const hasOtherMeaning = [DURATION_WORDS, END_WORDS, RATE_WORDS].some((words) =>
		hasWord(header, words),
	);
	const isStart = startsInterval(sheet, columnIndex);
	if (!(isTimeHeader(header) || isUnnamed || isStart) || hasOtherMeaning) return -CERTAIN_SCORE;

	const texts = getSamples(sheet, columnIndex).map(String);
	const impossibleCount = texts.filter((text) => OVER_24_HOURS_PATTERN.test(text)).length;
	const canBeClock =
		texts.some((text) => CLOCK_TEXT_PATTERN.test(text)) &&
		isMajority(texts, (text) => parseTimeCell(text) !== undefined) &&
		impossibleCount * 20 < texts.length;
	if (!canBeClock || findIntervalUnit(sheet, columnIndex)) return -CERTAIN_SCORE;
	if (isStart || hasWord(header, CLOCK_WORDS)) return CERTAIN_SCORE;

	// "Time of reading" is plain, unlike "Shot time" or "Bed time".
	const plainWordSets = [TIME_WORDS, TIME_QUALIFIER_WORDS, MEASUREMENT_WORDS];
	const hasPlainName =
		isUnnamed ||
		splitWords(header).every((word) => plainWordSets.some((words) => words.has(word)));
	if (hasPlainName && texts.some((text) => MERIDIEM_PATTERN.test(text))) return CERTAIN_SCORE;
	return (
		(hasPlainName ? 2 : -4) +
		scoreValues(sheet, columnIndex, dateIndex) +
		scoreContext(sheet, columnIndex, dateIndex, hasPlainName)
	);
}
