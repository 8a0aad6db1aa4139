import { sort, sum } from 'd3-array';

import { getTypeTraits } from '@/domain/fields/field-behavior';
import { createCellParser } from '@/domain/import/cells/cell-parser';
import { hasPairs, splitPair } from '@/domain/import/cells/split-pair';
import type { MappedField } from '@/domain/import/mapping/column-mapping';
import { resolveColumnFormat } from '@/domain/import/mapping/resolve-column-format';
import { listEntryRows, type Sheet } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { validateValue } from '@tare/protocol/validate-values';

/** "split" keeps the typed field, and adds a text field for the cells that it cannot read. */
type TextFallback = 'split' | 'text';

const MAX_SPLIT_SHARE = 1 / 3;

/** Reads every distinct cell of the column as the import will. */
function countInvalidCells(sheet: Sheet, mappedField: MappedField, options: ParseOptions): number {
	const { field, columnIndex } = mappedField;
	const parseCell = createCellParser(
		field,
		resolveColumnFormat(sheet, mappedField, {}, options.locale),
		options,
	);
	const isPair = hasPairs(sheet, columnIndex);
	return sum(sheet.profiles[columnIndex]?.countByCell ?? [], ([cell, count]) => {
		const value = parseCell(isPair ? (splitPair(cell)[0] ?? '') : cell);
		return value === undefined || validateValue(field, value) ? count : 0;
	});
}

/**
 * Finds the columns whose inferred types would skip more than a few stray rows, the worst first. The
 * allowance is shared by all columns: 1 row of 5, 5 of 100, and 50 of 10,000.
 */
export function findIrregularColumns(
	sheet: Sheet,
	mappedFields: readonly MappedField[],
	options: ParseOptions,
): Map<number, TextFallback> {
	const columns = mappedFields
		.filter(
			({ field, columnIndex }, index) =>
				!getTypeTraits(field.type).isText &&
				columnIndex !== mappedFields[index - 1]?.columnIndex,
		)
		.map((mappedField) => ({
			...mappedField,
			invalidCount: countInvalidCells(sheet, mappedField, options),
		}));
	const allowedCount = Math.round(Math.sqrt(listEntryRows(sheet).length) / 2);

	const fallbackByColumnIndex = new Map<number, TextFallback>();
	let skippedCount = sum(columns, ({ invalidCount }) => invalidCount);
	for (const { columnIndex, invalidCount } of sort(columns, (column) => -column.invalidCount)) {
		if (skippedCount <= allowedCount) break;
		const cellCount = sum(sheet.profiles[columnIndex]?.countByCell.values() ?? []);
		fallbackByColumnIndex.set(
			columnIndex,
			invalidCount < cellCount * MAX_SPLIT_SHARE ? 'split' : 'text',
		);
		skippedCount -= invalidCount;
	}
	return fallbackByColumnIndex;
}
