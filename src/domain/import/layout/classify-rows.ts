import { parseYearHeading } from '@/domain/import/cells/date-parts';
import { probeDateTime } from '@/domain/import/cells/parse-date-time';
import { hasWord, isTimeHeader } from '@/domain/import/header';
import {
	type Cell,
	getCell,
	isFilled,
	isMajority,
	type SheetRow,
	type Table,
	takeSamples,
} from '@/domain/import/sheet';
import { SUMMARY_WORDS } from '@/domain/import/vocabulary';

import {
	countFilledCells,
	findDateColumn,
	isNumericCell,
	isTextCell,
	isValueCell,
} from './cell-kinds';
import { joinCells } from './titles';

const DITTO_PATTERN = /^(?:|["”〃]|''|-"-|ditto|dito|idem|same)$/i;
const MAX_LABEL_WORD_COUNT = 2;

function isDitto(cell: Cell): boolean {
	return DITTO_PATTERN.test(String(cell));
}

/** "Total" or "Weekly average", but not "Total body workout". */
function hasSummaryLabel({ cells }: SheetRow): boolean {
	const label = cells.find(isFilled) ?? '';
	if (typeof label === 'number' || isNumericCell(label)) return false;
	return label.split(' ').length <= MAX_LABEL_WORD_COUNT && hasWord(label, SUMMARY_WORDS);
}

/** Marks the totals and remarks between the rows of a table. A row with a date is neither. */
export function markNonEntryRows(table: Table): Table {
	const dateIndex = findDateColumn(table);
	const hasNumbers = isMajority(takeSamples(table.rows), ({ cells }) =>
		cells.some((cell, columnIndex) => columnIndex !== dateIndex && isNumericCell(cell)),
	);

	function isRemark(row: SheetRow): boolean {
		if (dateIndex === undefined) return false;
		if (countFilledCells(row) === 1 && parseYearHeading(joinCells(row))) return true;
		if (row.cells.some(isValueCell)) return false;
		return !isDitto(getCell(row, dateIndex)) || (hasNumbers && countFilledCells(row) === 1);
	}

	const rows = table.rows.map((row): SheetRow => {
		if (row.layoutError) return row;
		const isSummary = hasSummaryLabel(row);
		if (!(isSummary || isRemark(row)) || probeDateTime(getCell(row, dateIndex))) return row;
		return { ...row, layoutError: isSummary ? 'summary-row' : 'remark' };
	});
	return { ...table, rows };
}

/** Copies a date that is written once, and its time, into the rows below it, up to a total. */
export function fillDatesDown(table: Table): Table {
	const dateIndex = findDateColumn(table);
	if (dateIndex === undefined) return table;
	const hasTime = isTimeHeader(table.headers[dateIndex + 1] ?? '');
	const isContinued = (row: SheetRow): boolean => isDitto(getCell(row, dateIndex));
	// If any row has a time of its own, a blank one is missing rather than repeated.
	const sharesTime =
		hasTime &&
		table.rows.filter(isContinued).every((row) => isDitto(getCell(row, dateIndex + 1)));
	const sharedIndexes = sharesTime ? [dateIndex, dateIndex + 1] : [dateIndex];
	const lastDatedIndex = table.rows.findLastIndex((row) => !isContinued(row));

	let datedRow: SheetRow | undefined;
	const rows = table.rows.map((row, rowIndex) => {
		const followsGap = table.rows[rowIndex - 1]?.rowNumber !== row.rowNumber - 1;
		const isUnlabelledSum =
			followsGap && rowIndex > lastDatedIndex && !row.cells.some(isTextCell);
		if (isUnlabelledSum || row.layoutError === 'summary-row') datedRow = undefined;
		if (row.layoutError !== 'remark' && !isContinued(row)) datedRow = row;
		const sourceRow = datedRow;
		if (row.layoutError || !sourceRow || sourceRow === row) return row;
		return {
			...row,
			cells: table.headers.map((_, index) =>
				getCell(sharedIndexes.includes(index) ? sourceRow : row, index),
			),
		};
	});
	return { ...table, rows };
}
