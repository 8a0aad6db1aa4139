import { utils } from 'xlsx';

import { createGridCounter } from './grid-counter';

const ROW_END_TAG = '</row>';
/** A cell's value or inline text. A cell that is only formatted has neither. */
const VALUE_PATTERN = /<(?:v|is><t)>[^<\s]+/g;
const COLUMN_LETTERS_PATTERN = /^<c r="([A-Z]+)/;
const SHARED_STRING_ATTRIBUTE = 't="s"';

/** One shared string can be empty, so a row that has any counts its distinct values but one. */
function countValues(rowXml: string): number {
	const values = rowXml.match(VALUE_PATTERN) ?? [];
	return rowXml.includes(SHARED_STRING_ATTRIBUTE) ? new Set(values).size - 1 : values.length;
}

/** Returns the number of the last column that has a value, from 1, or 0 if cells have no address. */
function getLastColumnNumber(rowXml: string): number {
	const cellIndex = rowXml.lastIndexOf('<c ', rowXml.lastIndexOf('<v>'));
	const letters = COLUMN_LETTERS_PATTERN.exec(rowXml.slice(cellIndex))?.[1];
	return letters ? utils.decode_col(letters) + 1 : 0;
}

/**
 * Throws `SpreadsheetError` at the first row of a worksheet's XML that exceeds a limit. The counts
 * are lower bounds; `readSpreadsheet` checks the exact ones.
 */
export function assertWorksheetLimits(worksheetXml: string): void {
	const countRow = createGridCounter();
	let startIndex = 0;
	let endIndex = worksheetXml.indexOf(ROW_END_TAG);
	while (endIndex >= 0) {
		const rowXml = worksheetXml.slice(startIndex, endIndex);
		const valueCount = countValues(rowXml);
		if (valueCount > 0) countRow(Math.max(valueCount, getLastColumnNumber(rowXml)));
		startIndex = endIndex + ROW_END_TAG.length;
		endIndex = worksheetXml.indexOf(ROW_END_TAG, startIndex);
	}
}
