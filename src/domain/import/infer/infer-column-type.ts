import { greatest } from 'd3-array';

import { parseBooleanCell } from '@/domain/import/cells/cell-parser';
import { isSpelledDate, probeDateTime } from '@/domain/import/cells/parse-date-time';
import { removeQualifier } from '@/domain/import/cells/qualifier';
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

const MIN_DURATION_SHARE = 0.2;

function inferCellType(cell: Cell): FieldType {
	if (typeof cell === 'number') return 'number';
	if (isSpelledDate(cell)) return 'date';
	if (COLON_DURATION_PATTERN.test(cell) || COMPOUND_DURATION_PATTERN.test(cell))
		return 'duration';
	const text = normalizeCharacters(removeQualifier(cell));
	if (QUANTITY_PATTERN.test(text) || COMPOUND_QUANTITY_PATTERN.test(text)) return 'number';
	return parseBooleanCell(cell) === undefined ? 'text' : 'bool';
}

/** Returns the type that reads most cells. Tare's export has no invalid cells, so there all must agree. */
export function inferColumnType(sheet: Sheet, columnIndex: number): FieldType {
	const samples = getSamples(sheet, columnIndex);
	const hasDateHeader =
		sheet.source !== 'tare-csv' && isDateHeader(sheet.headers[columnIndex] ?? '');
	if (hasDateHeader && isMajority(samples, (cell) => probeDateTime(cell) !== undefined))
		return 'date';

	const types = samples.map(inferCellType);
	if (sheet.source === 'tare-csv' && new Set(types).size > 1) return 'text';
	// A duration field also reads "45" and "45 min", and a yes/no field "1" and "0".
	const commonType =
		greatest(types, (type) => types.filter((other) => other === type).length) ?? 'text';
	if (commonType !== 'number') return commonType;
	if (types.includes('bool') && samples.every((cell) => parseBooleanCell(cell) !== undefined))
		return 'bool';
	const durationCount = types.filter((type) => type === 'duration').length;
	return durationCount >= types.length * MIN_DURATION_SHARE ? 'duration' : 'number';
}

/** Returns the unit that most cells state, or else the first known unit that any states. */
export function inferCellUnit(sheet: Sheet, columnIndex: number): string | undefined {
	const units = getSamples(sheet, columnIndex).map((cell) => {
		const match = QUANTITY_PATTERN.exec(removeQualifier(String(cell)));
		return match?.[1] ?? match?.[2] ?? COMPOUND_QUANTITY_PATTERN.exec(String(cell))?.[1];
	});
	return (
		units.find((unit) => unit && isMajority(units, (other) => other === unit)) ??
		units.find((unit) => unit && isUnitText(unit))
	);
}
