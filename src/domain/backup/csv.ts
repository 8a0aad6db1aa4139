import Papa from 'papaparse';

import type { Entry } from '@/domain/entry';
import { escapeFormula } from '@/domain/import/formula-escape';
import { MINUTE_MS } from '@/domain/time';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

function formatTwoDigits(value: number): string {
	return String(Math.floor(value)).padStart(2, '0');
}

/** Returns the local time in ISO 8601, such as `2027-01-09T07:40:00.000+01:00`. */
function formatTimestamp(timestamp: number): string {
	// Historical offsets include seconds, which ISO 8601 cannot express.
	const offsetMinutes = -Math.round(new Date(timestamp).getTimezoneOffset());
	const sign = offsetMinutes < 0 ? '-' : '+';
	const magnitude = Math.abs(offsetMinutes);
	const offset = `${sign}${formatTwoDigits(magnitude / 60)}:${formatTwoDigits(magnitude % 60)}`;
	return new Date(timestamp + offsetMinutes * MINUTE_MS).toISOString().replace('Z', offset);
}

/** Returns `h:mm:ss`, followed by the decimals of `totalSeconds`. */
function formatDuration(totalSeconds: number): string {
	const hours = Math.floor(totalSeconds / 3600);
	const minutes = formatTwoDigits((totalSeconds % 3600) / 60);
	const decimals = /\.\d+$/.exec(String(totalSeconds))?.[0] ?? '';
	return `${hours}:${minutes}:${formatTwoDigits(totalSeconds % 60)}${decimals}`;
}

function formatCell(field: FieldDef, value: FieldValue = ''): string {
	if (typeof value === 'string') return escapeFormula(value);
	if (typeof value === 'number' && field.type === 'duration') return formatDuration(value);
	return String(value);
}

function formatLines(rows: string[][]): string {
	return Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
}

/** Returns the start of a CSV file that the importer recognises as Tare's own. */
export function formatCsvHeader(fields: readonly FieldDef[]): string {
	const headers = fields.map(({ name, unit }) =>
		escapeFormula(unit ? `${name} (${unit})` : name),
	);
	return BYTE_ORDER_MARK + formatLines([['Measured at', ...headers, 'Note']]);
}

export function formatCsvRows(fields: readonly FieldDef[], entries: readonly Entry[]): string {
	return formatLines(
		entries.map(({ measuredAt, values, rawText = '' }) => [
			formatTimestamp(measuredAt),
			...fields.map((field) => formatCell(field, values[field.id])),
			escapeFormula(rawText),
		]),
	);
}
