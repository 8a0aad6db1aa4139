import { MAX_GRID_ROW_COUNT } from '@/domain/import/limits';
import { mapInBatches } from '@/domain/import/map-in-batches';
import { type Cell, isFilled, type SheetRow } from '@/domain/import/sheet';
import { assertWithinLimit } from '@/domain/import/spreadsheet-error';

const UNNORMALIZED_PATTERN = /[\0\u0300-\u036f\u3099\u309a]/;

/** Trims `text`, removes NUL padding and composes accents. */
export function normalizeCellText(text: string): string {
	if (!UNNORMALIZED_PATTERN.test(text)) return text.trim();
	return text.replace(/\0/g, '').normalize('NFC').trim();
}

/** Returns the non-blank rows of `records`. Both levels of the array may be sparse. */
export async function readGridRows<SourceCell>(
	records: readonly (readonly (SourceCell | undefined)[])[],
	readCell: (sourceCell: SourceCell, columnIndex: number) => Cell,
): Promise<SheetRow[]> {
	let rowCount = 0;

	function readRow(rowIndex: number): SheetRow | undefined {
		const cells = Array.from(records[rowIndex] ?? [], (sourceCell, columnIndex) =>
			sourceCell === undefined ? '' : readCell(sourceCell, columnIndex),
		);
		if (!cells.some(isFilled)) return undefined;
		rowCount += 1;
		assertWithinLimit('too-many-rows', 'rowCount', rowCount, MAX_GRID_ROW_COUNT);
		return { rowNumber: rowIndex + 1, cells };
	}

	const rows = await mapInBatches(Object.keys(records).map(Number), readRow, {
		cellCountPerItem: records.at(-1)?.length ?? 1,
	});
	return rows.filter((row) => row !== undefined);
}
