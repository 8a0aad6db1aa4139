// What the other columns of a row reveal about a cell such as "09:40".
import { pairs } from 'd3-array';

import { probeDateTime } from '@/domain/import/cells/parse-date-time';
import {
	MERIDIEM_PATTERN,
	PADDED_MORNING_PATTERN,
	parseTimeCell,
} from '@/domain/import/cells/parse-time';
import { hasWord, isClockHeader, parseHeader } from '@/domain/import/header';
import {
	type Cell,
	estimateNumber,
	getCell,
	getSamples,
	hasMatchingMajority,
	isMajority,
	type Sheet,
} from '@/domain/import/sheet';
import {
	DISTANCE_WORDS,
	DURATION_WORDS,
	END_WORDS,
	RATE_WORDS,
	TIME_WORDS,
} from '@/domain/import/vocabulary';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { convertValue } from '@/domain/units/convert-value';

/** A start and an end column, with the time between them in each sampled row, or NaN. */
interface Interval {
	readonly columnIndexes: readonly number[];
	readonly lengthsMs: readonly number[];
	readonly isOvernight: boolean;
	/** Whether their headers or cells show that both are times of day. */
	readonly isCertain: boolean;
}

const COLON_PATTERN = /^(\d+):(\d\d)(?::(\d\d))?$/;
const UNITS = [
	{ symbol: 'h', lengthMs: HOUR_MS },
	{ symbol: 'min', lengthMs: MINUTE_MS },
	{ symbol: 's', lengthMs: SECOND_MS },
];
/** A duration can leave out breaks. */
const MIN_INTERVAL_SHARE = 0.5;
const MAX_BARE_KILOMETERS = 300;

const intervalsBySheet = new WeakMap<Sheet, Interval[]>();

/** Returns 9.5 for "9:30", whose unit is still open, or a plain number, or NaN. */
function estimateLength(cell: Cell): number {
	const [, first, second, third = 0] = COLON_PATTERN.exec(String(cell)) ?? [];
	if (first === undefined) return estimateNumber(cell);
	return Number(first) + Number(second) / 60 + Number(third) / 3600;
}

function readClockMs(cell: Cell): number {
	if (!/\d[:h]\d/.test(String(cell))) return NaN;
	return (parseTimeCell(cell) ?? probeDateTime(cell)?.time)?.clockMs ?? NaN;
}

function isCertainClock(sheet: Sheet, columnIndex: number): boolean {
	const header = sheet.headers[columnIndex] ?? '';
	const [firstCell = ''] = getSamples(sheet, columnIndex);
	const isClockCell =
		MERIDIEM_PATTERN.test(String(firstCell)) || probeDateTime(firstCell) !== undefined;
	return isClockCell || isClockHeader(header) || hasWord(header, END_WORDS);
}

/** In any language, "08:10" beside "17:00" is a start and an end, unless a header says otherwise. */
function isClockPair(sheet: Sheet, startIndex: number, endIndex: number): boolean {
	const indexes = [startIndex, endIndex];
	if (indexes.every((index) => isCertainClock(sheet, index))) return true;
	const names = indexes.map((index) => sheet.headers[index]).join(' ');
	return (
		endIndex === startIndex + 1 &&
		![TIME_WORDS, DURATION_WORDS, RATE_WORDS].some((words) => hasWord(names, words)) &&
		indexes.some((index) =>
			hasMatchingMajority(getSamples(sheet, index), PADDED_MORNING_PATTERN),
		)
	);
}

function findIntervals(sheet: Sheet): Interval[] {
	const clockIndexes = [...sheet.headers.keys()].filter((columnIndex) =>
		isMajority(getSamples(sheet, columnIndex), (cell) => readClockMs(cell) >= 0),
	);
	return pairs(clockIndexes, (startIndex, endIndex) => {
		const differences = sheet.sampleRows.map(
			(row) => readClockMs(getCell(row, endIndex)) - readClockMs(getCell(row, startIndex)),
		);
		return {
			columnIndexes: [startIndex, endIndex],
			lengthsMs: differences.map((difference) => (difference + DAY_MS) % DAY_MS),
			isOvernight: isMajority(differences, (difference) => difference < 0),
			isCertain: isClockPair(sheet, startIndex, endIndex),
		};
	});
}

function getIntervals(sheet: Sheet): Interval[] {
	const intervals = intervalsBySheet.get(sheet) ?? findIntervals(sheet);
	intervalsBySheet.set(sheet, intervals);
	return intervals;
}

function findUnitForInterval(
	sheet: Sheet,
	columnIndex: number,
	interval: Interval,
): string | undefined {
	if (interval.columnIndexes.includes(columnIndex)) return undefined;
	const lengths = sheet.sampleRows
		.map((row, index) => ({
			cellLength: estimateLength(getCell(row, columnIndex)),
			intervalMs: interval.lengthsMs[index] ?? NaN,
		}))
		.filter(({ cellLength, intervalMs }) => cellLength > 0 && intervalMs > 0);
	const minShare = interval.isCertain ? MIN_INTERVAL_SHARE : 1;
	return UNITS.find(({ lengthMs }) =>
		isMajority(lengths, ({ cellLength, intervalMs }) => {
			const cellMs = cellLength * lengthMs;
			// An interval is measured on the clock, without whole days.
			if (cellMs > DAY_MS) return Math.abs((cellMs % DAY_MS) - intervalMs) < MINUTE_MS;
			return (
				cellMs >= (intervalMs - MINUTE_MS) * minShare && cellMs <= intervalMs + MINUTE_MS
			);
		}),
	)?.symbol;
}

/** Returns the unit, "h", "min" or "s", in which a column is the time between a start and an end column. */
export function findIntervalUnit(sheet: Sheet, columnIndex: number): string | undefined {
	return getIntervals(sheet)
		.map((interval) => findUnitForInterval(sheet, columnIndex, interval))
		.find(Boolean);
}

/** Returns the interval that a column starts or ends, if another column holds its duration. */
export function findMeasuredInterval(sheet: Sheet, columnIndex: number): Interval | undefined {
	const holdsDuration = (header: string, index: number, interval: Interval): boolean =>
		(hasWord(header, DURATION_WORDS) ||
			hasMatchingMajority(getSamples(sheet, index), COLON_PATTERN)) &&
		findUnitForInterval(sheet, index, interval) !== undefined;
	return getIntervals(sheet)
		.filter(({ columnIndexes }) => columnIndexes.includes(columnIndex))
		.find((interval) =>
			sheet.headers.some((header, index) => holdsDuration(header, index, interval)),
		);
}

/** Returns, for each sampled row, the kilometres of a distance column per leading unit of "23:41". */
export function listSpeeds(sheet: Sheet, columnIndex: number): number[] {
	const distanceIndex = sheet.headers.findIndex(
		(header) => hasWord(header, DISTANCE_WORDS) && !hasWord(header, RATE_WORDS),
	);
	if (distanceIndex < 0) return [];
	const { bracketText, unitWord = '' } = parseHeader(sheet.headers[distanceIndex] ?? '');
	return sheet.sampleRows
		.map((row) => {
			const distance = parseFloat(String(getCell(row, distanceIndex)).replace(',', '.'));
			const kilometers =
				convertValue(distance, bracketText ?? unitWord, 'km', 'en-US') ??
				(distance > MAX_BARE_KILOMETERS ? distance / 1000 : distance);
			return kilometers / estimateLength(getCell(row, columnIndex));
		})
		.filter((speed) => speed > 0 && Number.isFinite(speed));
}
