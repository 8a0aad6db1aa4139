import { formatISO } from 'date-fns/formatISO';

import { foldText } from '@/domain/fold-text';
import type { Cell } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { parseBooleanWord } from '@/domain/parser/readers/boolean-words';
import { createWordSet } from '@/domain/parser/readers/word-set';
import { convertNumber, listChangesSinceUnit, type UnitChange } from '@/domain/repair/unit-change';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import type { ColumnFormat } from './column-format';
import { createNumericCellParser } from './numeric-cell-parser';
import { parseDateTime } from './parse-date-time';

/** Returns undefined if the cell is not a value of the field's type. */
export type CellParser = (cell: Cell) => FieldValue | undefined;

export interface CellOptions extends ParseOptions {
	/** The unit changes of the topic that receives the cells. */
	readonly unitChanges?: readonly UnitChange[];
}

/** Spellings that denote a boolean in a cell, but not in a note. */
const TRUE_SPELLINGS = createWordSet(
	foldText(
		'1 x t on checked j sim verdadero verdadeiro vero waar sant sand kyllä tosi tak prawda ano igen evet да истина はい 是 예',
	),
);
const FALSE_SPELLINGS = createWordSet(
	foldText(
		'0 f off unchecked ☐ não falso nee onwaar nej nei falskt falsk ei epätosi nie fałsz ne nem hayır нет ложь いいえ 否 아니요',
	),
);
/** The rest of "YES_MANUAL", "Yes.", "1.0" or an emoji with a variation selector. */
const BOOLEAN_SUFFIX_PATTERN = /(?:_manual|_auto|\.0*|\ufe0f)$/;

export function parseBooleanCell(cell: Cell): boolean | undefined {
	const word = foldText(String(cell)).replace(BOOLEAN_SUFFIX_PATTERN, '');
	if (TRUE_SPELLINGS.has(word)) return true;
	return FALSE_SPELLINGS.has(word) ? false : parseBooleanWord(word);
}

/** A column repeats few values many times. */
function memoizeParser(parseCell: CellParser): CellParser {
	const valueByCell = new Map<Cell, FieldValue | undefined>();
	return (cell) => {
		if (!valueByCell.has(cell)) valueByCell.set(cell, parseCell(cell));
		return valueByCell.get(cell);
	};
}

/** Reads a column in a former unit of `field` through the same changes that its entries had. */
function createQuantityParser(
	field: FieldDef,
	format: ColumnFormat,
	{ locale, unitChanges = [] }: CellOptions,
): CellParser {
	const parseCell = createNumericCellParser(field, format, locale);
	const changes = listChangesSinceUnit(unitChanges, field.id, format.unit ?? field.unit ?? '');
	const [firstChange] = changes;
	if (!firstChange) return parseCell;

	const formerField = { ...field, unit: firstChange.fromUnit || undefined };
	const parseFormerCell = createNumericCellParser(formerField, format, locale);
	return (cell) => {
		const formerValue = parseFormerCell(cell);
		if (formerValue === undefined) return parseCell(cell);
		return changes.reduce((value, change) => convertNumber(change, value), formerValue);
	};
}

export function createCellParser(
	field: FieldDef,
	format: ColumnFormat,
	options: CellOptions,
): CellParser {
	switch (field.type) {
		case 'number':
		case 'duration':
			return memoizeParser(createQuantityParser(field, format, options));
		case 'text':
			return String;
		case 'bool':
			return memoizeParser(parseBooleanCell);
		case 'date':
			return memoizeParser((cell) => {
				const dateTime = parseDateTime(cell, {
					dateOrder: format.dateOrder,
					referenceTime: options.referenceTime,
				});
				return dateTime && formatISO(dateTime.day, { representation: 'date' });
			});
	}
}
