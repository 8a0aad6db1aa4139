import {
	convertToEpoch1900,
	formatSerialDate,
	isPlausibleSerial,
} from '@/domain/import/cells/serial-date';
import type { Cell } from '@/domain/import/sheet';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { removeRoundingError } from '@/domain/units/convert-value';

export type NumberFormatKind =
	'number' | 'percent' | 'date' | 'date-time' | 'hours-minutes' | 'duration';

/** The precision of a spreadsheet; further digits of a formula's result are rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Quoted and escaped text, padding, and bracketed codes other than elapsed time such as [h]. */
const LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general|am\/pm/g;

/** Classifies a workbook's number format code, such as "m/d/yy h:mm". */
export function classifyNumberFormat(formatCode: string): NumberFormatKind {
	const code = formatCode.toLowerCase().replace(LITERAL_PATTERN, '');
	if (code.includes('%')) return 'percent';
	if (/[0#?]/.test(code.replace(/s\]?\.0+/g, 's'))) return 'number';
	if (/[yd]|mmm/.test(code)) return code.includes('h') ? 'date-time' : 'date';
	if (/s|\[m/.test(code)) return 'duration';
	return code.includes('h') ? 'hours-minutes' : 'number';
}

function formatElapsedTime(dayCount: number, kind: NumberFormatKind): string {
	const totalMs = Math.round(Math.abs(dayCount) * DAY_MS);
	const minutesAndSeconds = new Date(totalMs % HOUR_MS).toISOString().slice(14, -1);
	const zeroSuffixPattern = kind === 'hours-minutes' ? /(?::00)?\.000$/ : /\.000$/;
	const hours = `${dayCount < 0 ? '-' : ''}${Math.floor(totalMs / HOUR_MS)}`;
	return `${hours}:${minutesAndSeconds.replace(zeroSuffixPattern, '')}`;
}

/** Returns a plain number as it is, and a date, duration or percentage as locale-independent text. */
export function formatNumberCell(value: number, kind: NumberFormatKind, is1904: boolean): Cell {
	if (!Number.isFinite(value * DAY_MS)) return '#NUM!';
	if (kind === 'number') {
		return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
	}
	if (kind === 'percent') return `${removeRoundingError(value * 100)}%`;

	// A format can hide the date or the time of a cell that has both.
	const serial = convertToEpoch1900(value, is1904);
	const hasDateFormat = kind === 'date' || kind === 'date-time';
	const hasDate = hasDateFormat ? value >= 1 : isPlausibleSerial(serial);
	if (!hasDate) return formatElapsedTime(value, kind);
	return formatSerialDate(serial, kind === 'date-time') ?? value;
}
