import type { Entry } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { escapeFormula } from '@/domain/import/formula-escape';
import { formatHeader } from '@/domain/import/header';
import { MINUTE_MS } from '@/domain/time';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const QUOTED_TEXT_PATTERN = /[",\r\n\ufeff]|^ | $/;

function formatTwoDigits(value: number): string {
	return (value < 10 ? '0' : '') + String(Math.floor(value));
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

/** Only text can need quotes. Papa Parse would examine every number and date too. */
function formatText(text: string): string {
	const cell = escapeFormula(text);
	return QUOTED_TEXT_PATTERN.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function formatCell(field: FieldDef, value: FieldValue | undefined): string {
	if (value === undefined) return '';
	if (typeof value === 'string') return formatText(value);
	if (typeof value === 'number' && getTypeTraits(field.type).isInSeconds)
		return formatDuration(value);
	return String(value);
}

/** Returns the start of a CSV file that the importer recognises as Tare's own. */
export function formatCsvHeader(fields: readonly FieldDef[]): string {
	const headers = fields.map(formatHeader).map(formatText);
	return BYTE_ORDER_MARK + ['Measured at', ...headers, 'Note'].join(',') + LINE_END;
}

export function formatCsvRow(fields: readonly FieldDef[], entry: Entry): string {
	const { measuredAt, values, rawText = '' } = entry;
	const cells = fields.map((field) => `${formatCell(field, values[field.id])},`);
	return `${formatTimestamp(measuredAt)},${cells.join('')}${formatText(rawText)}${LINE_END}`;
}
