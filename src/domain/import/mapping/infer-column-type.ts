import { parseBooleanCell } from '@/domain/import/cells/cell-parser';
import { isFullDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { isDateHeader, isUnitText } from '@/domain/import/header';
import { type Cell, getSamples, isMajority, type Sheet } from '@/domain/import/sheet';
import { normalizeCharacters } from '@/domain/parser/readers/normalize-characters';
import type { FieldType } from '@tare/protocol/field';

const COLON_DURATION_PATTERN = /^\d+(?::[0-5]\d){1,2}(?:[.,]\d+)?$/;
const COMPOUND_DURATION_PATTERN = /^(?:PT\d|\d+ ?(?:h|hrs?|min) ?\d|\d+ ?m ?\d+ ?s)/i;
/** Captures a currency symbol before the number, or one word after it. */
const QUANTITY_PATTERN =
	/^[-+−]?([£$€¥₹])?[.,]?\d+(?:[.,]\d+|['\s]\d{3})*(?:e[-+]?\d+)?\s?([^\d\s.,:-][^\d\s]{0,11})?$/i;
/** Captures the first unit of "7 lb 9 oz", "11 st 4 lb" or "5 ft 11 in". */
const COMPOUND_QUANTITY_PATTERN = /^\d+ ?(lbs?|st|ft) ?\d+(?:\.\d+)? ?(?:oz|lbs?|in)?$/i;

function inferCellType(cell: Cell): FieldType {
	if (typeof cell === 'number') return 'number';
	if (isFullDate(cell)) return 'date';
	if (COLON_DURATION_PATTERN.test(cell) || COMPOUND_DURATION_PATTERN.test(cell))
		return 'duration';
	const text = normalizeCharacters(cell);
	if (QUANTITY_PATTERN.test(text) || COMPOUND_QUANTITY_PATTERN.test(text)) return 'number';
	return parseBooleanCell(cell) === undefined ? 'text' : 'bool';
}

/** Returns the type of most cells. Tare's export has no invalid cells, so there all must agree. */
export function inferColumnType(sheet: Sheet, columnIndex: number): FieldType {
	const samples = getSamples(sheet, columnIndex);
	const hasDateHeader =
		sheet.source !== 'tare-csv' && isDateHeader(sheet.headers[columnIndex] ?? '');
	if (hasDateHeader && isMajority(samples, (cell) => probeDateTime(cell) !== undefined))
		return 'date';

	const types = samples.map(inferCellType);
	const distinctTypes = [...new Set(types)];
	if (sheet.source === 'tare-csv' && distinctTypes.length > 1) return 'text';
	return distinctTypes.find((type) => isMajority(types, (other) => other === type)) ?? 'text';
}

/** Returns the unit that most cells state, or else the first known unit that any states. */
export function inferCellUnit(sheet: Sheet, columnIndex: number): string | undefined {
	const units = getSamples(sheet, columnIndex).map((cell) => {
		const match = QUANTITY_PATTERN.exec(String(cell));
		return match?.[1] ?? match?.[2] ?? COMPOUND_QUANTITY_PATTERN.exec(String(cell))?.[1];
	});
	return (
		units.find((unit) => unit && isMajority(units, (other) => other === unit)) ??
		units.find((unit) => unit && isUnitText(unit))
	);
}
