import { bisectLeft, greatest, max, mode } from 'd3-array';

import {
	getColumnLetters,
	type Grid,
	isFilled,
	type SheetRow,
	type Table,
} from '@/domain/import/sheet';

import { countFilledCells } from './cell-kinds';
import { hasDateColumn } from './find-header';
import { isRepeatedHeader, joinTables } from './join-tables';
import { type Block, hasSharedName, isMetadata, splitBlocks } from './split-blocks';

export interface LocatedTable extends Table {
	/** The rows above the header. */
	readonly titleRows: readonly SheetRow[];
}

function findWidestBlock(blocks: readonly Block[]): Block | undefined {
	return greatest(blocks.toReversed(), ({ dataRows }) => max(dataRows, countFilledCells));
}

/** Selects the first block that is not metadata, preferring one with dates; or else the widest. */
function selectBlock(blocks: readonly Block[]): Block | undefined {
	const candidates = blocks.filter(
		(block, index) =>
			hasSharedName(block.header, blocks[index + 1]?.header) || block.dataRows.length > 1,
	);
	return (
		candidates.find(({ header, dataRows }) =>
			dataRows.slice(0, 5).some((row) => hasDateColumn(header, row)),
		) ??
		candidates.find((block) => !isMetadata(block)) ??
		findWidestBlock(blocks.filter((block) => !isMetadata(block))) ??
		findWidestBlock(blocks)
	);
}

/** An unquoted delimiter, as in 25,4, shifts the rest of a CSV row into the wrong columns. */
function markExtraCells(rows: readonly SheetRow[], header: SheetRow): SheetRow[] {
	const headerLength = header.cells.length;
	const usualLength = Math.max(
		headerLength,
		mode(rows, ({ cells }) => cells.length),
	);
	return rows.map((row) => {
		const hasExtraCells =
			row.cells.length > usualLength || row.cells.findLastIndex(isFilled) >= headerLength;
		return hasExtraCells ? { ...row, layoutError: 'extra-cells' } : row;
	});
}

function createTable(
	{ source }: Grid,
	header: SheetRow | undefined,
	bodyRows: readonly SheetRow[],
): Table {
	const rows = header && source !== 'workbook' ? markExtraCells(bodyRows, header) : bodyRows;
	const lastColumnIndex = max([header, ...rows], (row) =>
		row?.layoutError ? undefined : row?.cells.findLastIndex(isFilled),
	);
	const headers = Array.from(
		{ length: (lastColumnIndex ?? -1) + 1 },
		(_, index) => String(header?.cells[index] ?? '') || `Column ${getColumnLetters(index)}`,
	);
	return { headers, rows };
}

/** Takes the widest row for the header of Tare's own export, or of a grid without any value. */
function locatePlainTable(grid: Grid): LocatedTable {
	const header =
		grid.source === 'tare-csv' ? grid.rows[0] : greatest(grid.rows, countFilledCells);
	const bodyRows = grid.rows.filter(({ rowNumber }) => rowNumber > (header?.rowNumber ?? 0));
	return { ...createTable(grid, header, bodyRows), titleRows: [] };
}

/** Returns the headers of a grid's first table, and every row below them but repeated headers. */
export function locateTable(grid: Grid): LocatedTable {
	const allBlocks = grid.source === 'tare-csv' ? [] : splitBlocks(grid.rows);
	const firstBlock = selectBlock(allBlocks);
	if (!firstBlock) return locatePlainTable(grid);

	const laterBlocks = allBlocks.slice(allBlocks.indexOf(firstBlock) + 1);
	const endRowNumber =
		laterBlocks.find(({ header }) => !isRepeatedHeader(header, firstBlock.header))
			?.startRowNumber ?? Infinity;
	const blocks = [
		firstBlock,
		...laterBlocks.filter((block) => block.startRowNumber < endRowNumber),
	];

	const rowNumbers = grid.rows.map(({ rowNumber }) => rowNumber);
	const sliceRows = (start: number, end: number): SheetRow[] =>
		grid.rows.slice(bisectLeft(rowNumbers, start), bisectLeft(rowNumbers, end));
	const { headers, rows } = joinTables(
		blocks.map(({ header }, index) => {
			const nextRowNumber = blocks[index + 1]?.header?.firstRowNumber ?? endRowNumber;
			return createTable(
				grid,
				header,
				sliceRows((header?.rowNumber ?? 0) + 1, nextRowNumber),
			);
		}),
	);
	const secondTableRows = sliceRows(endRowNumber, Infinity).map((row): SheetRow => ({
		...row,
		layoutError: 'second-table',
	}));
	return {
		headers,
		rows: [...rows, ...secondTableRows],
		titleRows: sliceRows(0, firstBlock.header?.firstRowNumber ?? 0),
	};
}
