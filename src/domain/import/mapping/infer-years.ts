import { greatest, least, pairs, sum } from 'd3-array';

import { findDateParts, listFullDates, parseYearHeading } from '@/domain/import/cells/date-parts';
import {
	type ColumnDateOptions,
	type ColumnDateOrder,
	hasYear,
	probeDateTime,
} from '@/domain/import/cells/parse-date-time';
import { joinCells } from '@/domain/import/layout/titles';
import { getCell, listDistinctCells, type Sheet, type SheetRow } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';

import { type ColumnMapping, TIMESTAMP_FIELD } from './column-mapping';
import { resolveColumnFormat } from './resolve-column-format';

/** The years of a column whose dates leave them out. */
interface InferredYears {
	/** The row with the earliest such date. */
	readonly firstRow: SheetRow;
	readonly firstYear: number;
	/** The years after `firstYear`, for each row whose date has no year. */
	readonly yearOffsetByRow: ReadonlyMap<SheetRow, number>;
}

interface DatedRow {
	readonly row: SheetRow;
	/** The share of its year that precedes the date. */
	readonly yearFraction: number;
	/** From the cell, or from a heading directly above. */
	readonly statedYear: number | undefined;
}

interface RowWithYear extends DatedRow {
	/** Counted from 0 at the first row, if no row states a year. */
	readonly year: number;
}

/** A row up to about six weeks out of order does not start another year. */
const MAX_BACKWARD_STEP = 0.12;
/** In years of length: a log more likely stays within one year, and has its oldest row first. */
const NEW_YEAR_COST = 0.5;
const DESCENDING_COST = 0.3;

function getYearFraction(date: Date): number {
	return (date.getMonth() + (date.getDate() - 1) / 31) / 12;
}

function listDatedRows(sheet: Sheet, columnIndex: number, dateOrder: ColumnDateOrder): DatedRow[] {
	const cells = listDistinctCells(sheet, columnIndex);
	if (!cells.some((cell) => !hasYear(cell) && probeDateTime(cell))) return [];
	const dayByCell = new Map(cells.map((cell) => [cell, probeDateTime(cell, dateOrder)?.day]));
	const datedRows: DatedRow[] = [];
	let headingYear: number | undefined;
	for (const row of sheet.rows) {
		if (row.layoutError === 'remark')
			headingYear = parseYearHeading(joinCells(row)) ?? headingYear;
		const cell = getCell(row, columnIndex);
		const day = dayByCell.get(cell);
		if (!day || row.layoutError) continue;
		const statedYear = hasYear(cell) ? day.getFullYear() : headingYear;
		datedRows.push({ row, yearFraction: getYearFraction(day), statedYear });
		headingYear = undefined;
	}
	return datedRows;
}

/** Returns the change of year from each row to the next, in the direction that makes the log shorter. */
function listYearSteps(rows: readonly DatedRow[]): number[] {
	const differences = pairs(rows, (previous, next) => next.yearFraction - previous.yearFraction);
	const ascendingSteps = differences.map(
		(difference) => -Math.floor(difference + MAX_BACKWARD_STEP),
	);
	const descendingSteps = differences.map((difference) =>
		Math.floor(MAX_BACKWARD_STEP - difference),
	);
	const measureLength = (steps: readonly number[]): number =>
		sum(
			steps,
			(step, index) =>
				Math.abs(step + (differences[index] ?? 0)) + Math.abs(step) * NEW_YEAR_COST,
		);
	return measureLength(ascendingSteps) <= measureLength(descendingSteps) + DESCENDING_COST
		? ascendingSteps
		: descendingSteps;
}

function assignYears(rows: readonly DatedRow[]): RowWithYear[] {
	const steps = listYearSteps(rows);
	const anchorIndex = Math.max(
		0,
		rows.findIndex(({ statedYear }) => statedYear),
	);
	let year = (rows[anchorIndex]?.statedYear ?? 0) - sum(steps.slice(0, anchorIndex));
	return rows.map((row, index) => {
		year = row.statedYear ?? year + (steps[index - 1] ?? 0);
		return { ...row, year };
	});
}

/** The log starts in its title's year, or else ends as late as it can. It never runs into a future year. */
function chooseFirstYear(
	{ title }: Sheet,
	first: RowWithYear,
	last: RowWithYear,
	{ dateOrder, referenceTime }: ColumnDateOptions,
): number {
	const [exportDateText = ''] = title?.isExportDate ? listFullDates(title.text) : [];
	const latestDay = probeDateTime(exportDateText, dateOrder)?.day ?? referenceTime;
	const latestFirstYear = latestDay.getFullYear() - (last.year - first.year);
	const titleYear = title && !title.isExportDate ? findDateParts(title.text).year : undefined;
	if (titleYear) return Math.min(titleYear, latestFirstYear);
	return latestFirstYear - Number(last.yearFraction > getYearFraction(latestDay));
}

/** Gives years to dates such as "2 Jan" so that the rows keep their order. Undefined if all have one. */
export function inferYears(
	sheet: Sheet,
	mapping: ColumnMapping,
	{ locale, referenceTime }: ParseOptions,
): InferredYears | undefined {
	const [columnIndex] = mapping.timestampColumnIndexes;
	if (columnIndex === undefined) return undefined;
	const { dateOrder } = resolveColumnFormat(
		sheet,
		{ field: TIMESTAMP_FIELD, columnIndex },
		mapping,
		locale,
	);
	const rows = assignYears(listDatedRows(sheet, columnIndex, dateOrder));
	const yearlessRows = rows.filter(({ row }) => !hasYear(getCell(row, columnIndex)));
	const first = least(yearlessRows, ({ year, yearFraction }) => year + yearFraction);
	const last = greatest(yearlessRows, ({ year, yearFraction }) => year + yearFraction);
	if (!first || !last) return undefined;
	const hasStatedYear = rows.some(({ statedYear }) => statedYear);
	const firstYear = hasStatedYear
		? first.year
		: chooseFirstYear(sheet, first, last, { dateOrder, referenceTime });
	return {
		firstRow: first.row,
		firstYear: mapping.firstYear ?? firstYear,
		yearOffsetByRow: new Map(yearlessRows.map(({ row, year }) => [row, year - first.year])),
	};
}
