import { group } from 'd3-array';

import { listColumnKeys } from '@/domain/import/header';
import { MAX_COLUMN_COUNT } from '@/domain/import/limits';
import { getCell, isFilled, type SheetRow, type Table } from '@/domain/import/sheet';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';

import { isTextCell } from './cell-kinds';

function getNames(header: SheetRow | undefined): Set<string> {
	return new Set(header?.cells.filter(isTextCell).map((cell) => String(cell).toLowerCase()));
}

/** Returns whether `header` repeats most names of `firstHeader`, in any order. */
export function isRepeatedHeader(
	header: SheetRow | undefined,
	firstHeader: SheetRow | undefined,
): boolean {
	const names = getNames(header);
	const firstNames = [...getNames(firstHeader)];
	return firstNames.filter((name) => names.has(name)).length * 2 > firstNames.length;
}

/**
 * Joins the parts of a table whose header is repeated, aligning their columns by name. It drops the
 * series of varying length that some exports append to each record: "23:10, 23:15" or "Event, Event".
 */
export function joinTables(tables: readonly Table[]): Table {
	const keyLists = tables.map(({ headers }) => listColumnKeys(headers));
	if (new Set(keyLists.map(String)).size === 1) {
		return { headers: tables[0]?.headers ?? [], rows: tables.flatMap(({ rows }) => rows) };
	}

	const allColumns = tables.flatMap(({ headers }, tableIndex) =>
		headers.flatMap((header, columnIndex) => {
			const isSeries = !isTextCell(header) || header === headers[columnIndex - 1];
			const key = keyLists[tableIndex]?.[columnIndex] ?? '';
			return isSeries ? [] : { header, key };
		}),
	);
	const columns = [...group(allColumns, ({ key }) => key).values()].flatMap((occurrences) =>
		occurrences.slice(0, 1),
	);
	assertWithinLimit('too-many-columns', 'columnCount', columns.length, MAX_COLUMN_COUNT);

	const rows = tables.flatMap((table, tableIndex) => {
		const columnIndexes = columns.map(({ key }) => keyLists[tableIndex]?.indexOf(key));
		return table.rows.map((row) => ({
			...row,
			cells: columnIndexes.map((index) => getCell(row, index)),
		}));
	});
	return {
		headers: columns.map(({ header }) => header),
		rows: rows.filter(({ cells, layoutError }) => layoutError ?? cells.some(isFilled)),
	};
}
