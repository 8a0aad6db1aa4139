import { MAX_COLUMN_COUNT, MAX_GRID_ROW_COUNT } from '@/domain/import/limits';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';

const ROW_END_TAG = '</row>';
/** A cell's value or inline text. A cell that is only formatted has neither. */
const VALUE_PATTERN = /<(?:v|is><t)>[^<\s]+/g;
const SHARED_STRING_ATTRIBUTE = 't="s"';

/** One shared string can be empty, so a row that has any counts its distinct values but one. */
function countValues(rowXml: string): number {
	const values = rowXml.match(VALUE_PATTERN) ?? [];
	return rowXml.includes(SHARED_STRING_ATTRIBUTE) ? new Set(values).size - 1 : values.length;
}

/**
 * Throws `SpreadsheetError` at the first row of a worksheet's XML that exceeds a limit. The counts
 * are lower bounds; `readSpreadsheet` checks the exact ones.
 */
export function assertWorksheetLimits(worksheetXml: string): void {
	let rowCount = 0;
	let startIndex = 0;
	let endIndex = worksheetXml.indexOf(ROW_END_TAG);
	while (endIndex >= 0) {
		const valueCount = countValues(worksheetXml.slice(startIndex, endIndex));
		if (valueCount > 0) rowCount += 1;
		assertWithinLimit('too-many-rows', 'rowCount', rowCount, MAX_GRID_ROW_COUNT);
		assertWithinLimit('too-many-columns', 'columnCount', valueCount, MAX_COLUMN_COUNT);
		startIndex = endIndex + ROW_END_TAG.length;
		endIndex = worksheetXml.indexOf(ROW_END_TAG, startIndex);
	}
}
