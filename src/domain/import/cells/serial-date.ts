import type { Cell } from '@/domain/import/sheet';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { MAX_TIMESTAMP } from '@tare/protocol/limits';

/** A spreadsheet's serial date counts days; this one is 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25_569;
/** 1 January 2100. */
const MAX_PLAUSIBLE_SERIAL = 73_051;
const EPOCH_1904_SERIAL = 1462;
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

/** Returns whether a number without a date format can be a serial date. */
export function isPlausibleSerial(value: number): boolean {
	return value >= UNIX_EPOCH_SERIAL && value < MAX_PLAUSIBLE_SERIAL;
}

/** Returns the number in `cell` if it can be a serial date. */
export function parseSerial(cell: Cell): number | undefined {
	const text = String(cell);
	if (!SERIAL_PATTERN.test(text)) return undefined;
	const value = Number(text.replace(',', '.'));
	return isPlausibleSerial(value) ? value : undefined;
}

export function convertToEpoch1900(serial: number, is1904 = false): number {
	return is1904 ? serial + EPOCH_1904_SERIAL : serial;
}

/** Returns "2024-02-28 07:01:00". A whole `serial` has no time, unless `includesMidnight`. */
export function formatSerialDate(serial: number, includesMidnight = false): string | undefined {
	const timestamp = Math.round(((serial - UNIX_EPOCH_SERIAL) * DAY_MS) / SECOND_MS) * SECOND_MS;
	if (timestamp > MAX_TIMESTAMP) return undefined;
	const isoText = new Date(timestamp).toISOString();
	const dateText = isoText.slice(0, 10);
	const hasTime = includesMidnight || !Number.isInteger(serial);
	return hasTime ? `${dateText} ${isoText.slice(11, 19)}` : dateText;
}
