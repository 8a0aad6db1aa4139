import {
	MAX_GRID_CELL_COUNT,
	MAX_GRID_COLUMN_COUNT,
	MAX_GRID_ROW_COUNT,
} from '@/domain/import/limits';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';

/**
 * Creates a function to call for each non-blank row of one sheet, with the number of its last filled
 * column. It throws `SpreadsheetError` at the first row that exceeds a limit.
 */
export function createGridCounter(): (columnCount: number) => void {
	let rowCount = 0;
	let cellCount = 0;
	return (columnCount) => {
		rowCount += 1;
		cellCount += columnCount;
		assertWithinLimit('too-many-rows', 'rowCount', rowCount, MAX_GRID_ROW_COUNT);
		assertWithinLimit('too-many-columns', 'columnCount', columnCount, MAX_GRID_COLUMN_COUNT);
		assertWithinLimit('too-many-columns', 'cellCount', cellCount, MAX_GRID_CELL_COUNT);
	};
}
