import { extent, greatest, group, max, min } from 'd3-array';

import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { hasWord, isNoteHeader, isUnitHeader, parseHeader } from '@/domain/import/header';
import {
	estimateNumber,
	getCell,
	getSamples,
	isMajority,
	listEntryRows,
	type Sheet,
	type SheetRow,
	type Table,
} from '@/domain/import/sheet';
import { KIND_WORDS, METRIC_WORDS, READING_WORDS, VALUE_WORDS } from '@/domain/import/vocabulary';
import { resolveStoredUnit } from '@/domain/units/find-unit';

import { isTextCell } from './cell-kinds';

interface NamedTable extends Table {
	readonly name: string;
	/** The column of the whole sheet from which each column comes. */
	readonly sourceIndexes: readonly number[];
}

interface ValueColumns {
	readonly nameIndex: number;
	readonly valueIndex: number;
	readonly unitIndex: number | undefined;
}

const MAX_NAME_COUNT = 100;
const MIN_SCORE = 3;
/** Apple Health's "HKQuantityTypeIdentifierBodyMass", or "sensor.cellar_humidity". */
const NAMESPACE_PATTERN = /^(?:HK\w+?TypeIdentifier|[a-z_]+\.)(?=[A-Za-z])/;

function groupByCell(rows: readonly SheetRow[], columnIndex: number): SheetRow[][] {
	const filledRows = rows.filter((row) => !isPlaceholder(getCell(row, columnIndex)));
	return [
		...group(filledRows, (row) => String(getCell(row, columnIndex)).toLowerCase()).values(),
	];
}

function countDimensions(rows: readonly SheetRow[], unitIndex: number | undefined): number {
	const units = new Set(rows.map((row) => String(getCell(row, unitIndex))));
	return new Set([...units].map((unit) => unit && resolveStoredUnit(unit).dimension)).size;
}

function hasDisjointRanges(groups: readonly SheetRow[][], valueIndex: number): boolean {
	const ranges = groups.map((rows) =>
		extent(rows, (row) => estimateNumber(getCell(row, valueIndex))),
	);
	return (max(ranges, ([low]) => low) ?? 0) > 2 * (min(ranges, ([, high]) => high) ?? 0);
}

/** 2 for a word that only this layout has, 1 for a word that an ordinary log can have too. */
function scoreHeader(
	header: string,
	strongWords: ReadonlySet<string>,
	weakWords: ReadonlySet<string>,
): number {
	return hasWord(header, strongWords) ? 2 : Number(hasWord(header, weakWords));
}

/** Adds up the signs that the names stand for different quantities: headers, units and magnitudes. */
function scoreColumns(sheet: Sheet, { nameIndex, valueIndex, unitIndex }: ValueColumns): number {
	const rows = listEntryRows(sheet);
	const groups = groupByCell(rows, nameIndex);
	if (groups.length > MAX_NAME_COUNT || groups.flat().length * 2 <= rows.length) return 0;
	const nameScore = scoreHeader(sheet.headers[nameIndex] ?? '', METRIC_WORDS, KIND_WORDS);
	const hasUnitPerName =
		countDimensions(rows, unitIndex) > 1 &&
		groups.every((part) => countDimensions(part, unitIndex) === 1);
	if (nameScore === 0 && !hasUnitPerName && groups.length === rows.length) return 0;
	return (
		nameScore +
		scoreHeader(sheet.headers[valueIndex] ?? '', VALUE_WORDS, READING_WORDS) +
		(hasUnitPerName ? 2 : 0) +
		Number(hasDisjointRanges(groups, valueIndex))
	);
}

function findValueColumns(sheet: Sheet): ValueColumns | undefined {
	const { headers } = sheet;
	const columnIndexes = [...headers.keys()];
	const unitIndex = columnIndexes.find((index) => isUnitHeader(headers[index] ?? ''));
	const numberIndexes = columnIndexes.filter((index) =>
		getSamples(sheet, index).map(estimateNumber).some(Number.isFinite),
	);
	const genericIndexes = numberIndexes.filter((index) => {
		const header = headers[index] ?? '';
		return (
			scoreHeader(header, VALUE_WORDS, READING_WORDS) > 0 && !parseHeader(header).bracketText
		);
	});
	const [valueIndex, otherValueIndex] =
		genericIndexes.length === 0 && unitIndex !== undefined ? numberIndexes : genericIndexes;
	if (valueIndex === undefined || otherValueIndex !== undefined) return undefined;

	const candidates = columnIndexes
		.filter(
			(index) =>
				index !== unitIndex && index !== valueIndex && !isNoteHeader(headers[index] ?? ''),
		)
		.filter((index) => isMajority(getSamples(sheet, index), isTextCell))
		.map((nameIndex) => ({ nameIndex, valueIndex, unitIndex }))
		.map((columns) => ({ ...columns, score: scoreColumns(sheet, columns) }))
		.filter(({ score }) => score >= MIN_SCORE);
	return greatest(candidates, ({ score }) => score);
}

/**
 * Returns a table for each name of a sheet that has one row per value, or else none. The name heads
 * the values, which come first, followed by their units. The first table lists the unusable rows.
 */
export function splitByName(sheet: Sheet): NamedTable[] {
	const columns = findValueColumns(sheet);
	if (!columns) return [];
	const { nameIndex, valueIndex, unitIndex = valueIndex } = columns;
	const sourceIndexes = [...new Set([valueIndex, unitIndex, ...sheet.headers.keys()])].filter(
		(index) => index !== nameIndex,
	);
	const unusableRows = sheet.rows
		.filter((row) => row.layoutError ?? isPlaceholder(getCell(row, nameIndex)))
		.map((row): SheetRow => ({ ...row, layoutError: row.layoutError ?? 'no-name' }));

	return groupByCell(listEntryRows(sheet), nameIndex).map((rows, tableIndex) => {
		const name = String(rows[0]?.cells[nameIndex]).replace(NAMESPACE_PATTERN, '');
		const headers = sheet.headers.with(unitIndex, 'Unit').with(valueIndex, name);
		return {
			name,
			sourceIndexes,
			headers: sourceIndexes.map((index) => headers[index] ?? ''),
			rows: [...rows, ...(tableIndex === 0 ? unusableRows : [])]
				.sort((left, right) => left.rowNumber - right.rowNumber)
				.map((row) => ({
					...row,
					cells: sourceIndexes.map((index) => getCell(row, index)),
				})),
		};
	});
}
