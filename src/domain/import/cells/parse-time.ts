import type { Cell } from '@/domain/import/sheet';
import { readClockTime } from '@/domain/parser/readers/read-clock-time';
import { tokenizeText } from '@/domain/parser/readers/tokenize-text';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { splitTimeZone } from './split-time-zone';

export interface TimeOfDay {
	/** The clock's reading, in milliseconds after 00:00. */
	readonly clockMs: number;
	/** Absent for a local time. */
	readonly utcOffsetMs?: number;
}

export const MERIDIEM_PATTERN = /\d\s?(?:[ap]\.?\s?m\.?|uhr)$/i;
/** People pad the hour of a morning, but rarely the minutes of a result. */
export const PADDED_MORNING_PATTERN = /^0[5-9]/;
const ISO_TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d{3})?))?(Z)?$/;
const SECOND_FRACTION_PATTERN = /(:\d\d:\d\d)[.,](\d+)/;
/** "7.40", "7h40", "0740" or "07.40.15". */
const COLONLESS_PATTERN = /^(\d\d?)[.h]?(\d\d)(?:\.?(\d\d))?$/;
/** The "p. m." of Spanish spreadsheets. */
const SPACED_MERIDIEM_PATTERN = /([ap])\.\sm\.$/i;
const DAY_FRACTION_PATTERN = /^0(?:[.,]\d+)?$/;
/** The end of "07:00-08:00" is no UTC offset. */
const TIME_RANGE_PATTERN = /^\d\d?:\d\d ?-/;

function normalizeClockText(clockText: string): string {
	const text = clockText
		.replace(SECOND_FRACTION_PATTERN, '$1')
		.replace(SPACED_MERIDIEM_PATTERN, '$1m');
	return COLONLESS_PATTERN.exec(text)?.slice(1).filter(Boolean).join(':') ?? text;
}

/** Parses the most common times without tokenising them. */
function parseIsoTime(text: string): TimeOfDay | undefined {
	const match = ISO_TIME_PATTERN.exec(text);
	if (!match) return undefined;
	const secondsMs = Math.round(Number(match[3] ?? 0) * SECOND_MS);
	const clockMs = Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS + secondsMs;
	return { clockMs, utcOffsetMs: match[4] ? 0 : undefined };
}

/** Parses "9:40 pm" or "07:31:04.250+01:00". */
export function parseTimeText(text: string): TimeOfDay | undefined {
	const isoTime = parseIsoTime(text);
	if (isoTime) return isoTime;

	const { clockText, utcOffsetMs } = splitTimeZone(text);
	const tokens = tokenizeText(normalizeClockText(clockText));
	const clockTime = readClockTime(tokens, 0);
	if (clockTime?.nextIndex !== tokens.length) return undefined;

	const { hours, minutes, seconds } = clockTime.value;
	const fractionDigits = SECOND_FRACTION_PATTERN.exec(clockText)?.[2] ?? '';
	const milliseconds = Number(fractionDigits.padEnd(3, '0').slice(0, 3));
	const clockMs = hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + milliseconds;
	return { clockMs, utcOffsetMs };
}

/** Parses a cell that holds only a time, as text or as a spreadsheet's fraction of a day. */
export function parseTimeCell(cell: Cell): TimeOfDay | undefined {
	const text = String(cell);
	if (TIME_RANGE_PATTERN.test(text)) return undefined;
	if (!DAY_FRACTION_PATTERN.test(text)) return parseTimeText(text);
	const secondCount = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
	return { clockMs: secondCount * SECOND_MS };
}
