import {
	type Cell,
	getCell,
	getSamples,
	isMajority,
	type Sheet,
	type SheetRow,
} from '@/domain/import/sheet';

import { convertToEpoch1900, formatSerialDate, parseSerial } from './serial-date';

/** Returns whether a column holds serial dates with a time of day. */
function hasSerialTimes(sheet: Sheet, columnIndex: number): boolean {
	return isMajority(
		getSamples(sheet, columnIndex),
		(cell) => !Number.isInteger(parseSerial(cell) ?? 0),
	);
}

/**
 * Creates a getter that returns an unformatted serial date as ISO text. Its meaning depends on the
 * workbook's epoch, and on the column: among serials with a time, a whole one is midnight.
 */
export function createDateCellGetter(sheet: Sheet, columnIndex: number): (row: SheetRow) => Cell {
	const includesMidnight = hasSerialTimes(sheet, columnIndex);
	return (row) => {
		const cell = getCell(row, columnIndex);
		const serial = parseSerial(cell);
		if (serial === undefined) return cell;
		return formatSerialDate(convertToEpoch1900(serial, sheet.is1904), includesMidnight) ?? cell;
	};
}
