import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { validateValue, type ValueError } from '@tare/protocol/validate-values';

import { type CellOptions, type CellParser, createCellParser } from './cells/cell-parser';
import { createDateCellGetter } from './cells/date-cell-getter';
import { isPlaceholder, isTextPlaceholder } from './cells/placeholders';
import { hasPairs, splitPair } from './cells/split-pair';
import type { RowError } from './converted-row';
import { findUnitColumn } from './header';
import { type ColumnMapping, listMappedFields, type MappedField } from './mapping/column-mapping';
import { resolveColumnFormat } from './mapping/resolve-column-format';
import { type Cell, getCell, type Sheet, type SheetRow } from './sheet';

type ReaderOptions = ColumnMapping & CellOptions & { readonly fields: readonly FieldDef[] };

type ValueReader = (row: SheetRow) => FieldValue | RowError | undefined;

export function isEmptyText({ source }: Sheet, cell: Cell): boolean {
	return source === 'tare-csv' ? cell === '' : isTextPlaceholder(cell);
}

/** Two number fields that share a column each take one side of a cell such as "120/80". */
function createCellGetter(
	sheet: Sheet,
	field: FieldDef,
	options: ReaderOptions,
): (row: SheetRow) => Cell {
	const { fields, columnIndexByFieldId } = options;
	const columnIndex = columnIndexByFieldId[field.id];
	if (columnIndex === undefined) return () => '';
	if (getTypeTraits(field.type).isCalendarDate) return createDateCellGetter(sheet, columnIndex);

	const pairedFields = fields.filter(
		({ id, type }) =>
			getTypeTraits(type).canHaveUnit && columnIndexByFieldId[id] === columnIndex,
	);
	const sideIndex = pairedFields.length === 2 ? pairedFields.indexOf(field) : -1;
	if (sideIndex < 0 || !hasPairs(sheet, columnIndex)) {
		return (row) => getCell(row, columnIndex);
	}
	return (row) => splitPair(getCell(row, columnIndex))[sideIndex] ?? '';
}

/** Creates a lookup of the parser for a row, which depends on the row's cell in a unit column. */
function createParserLookup(
	sheet: Sheet,
	mappedField: MappedField,
	options: ReaderOptions,
): (row: SheetRow) => CellParser {
	const { field, columnIndex } = mappedField;
	const format = resolveColumnFormat(sheet, mappedField, options, options.locale);
	const unitColumnIndex = findUnitColumn(sheet, columnIndex);
	const parserByUnit = new Map<Cell, CellParser>();

	return (row) => {
		const unitCell = getCell(row, unitColumnIndex);
		let parser = parserByUnit.get(unitCell);
		if (!parser) {
			const unit = isPlaceholder(unitCell) ? format.unit : String(unitCell);
			parser = createCellParser(field, { ...format, unit }, options);
			parserByUnit.set(unitCell, parser);
		}
		return parser;
	};
}

function createFieldReader(sheet: Sheet, field: FieldDef, options: ReaderOptions): ValueReader {
	const columnIndex = options.columnIndexByFieldId[field.id];
	const getParser =
		columnIndex === undefined
			? undefined
			: createParserLookup(sheet, { field, columnIndex }, options);
	const getFieldCell = createCellGetter(sheet, field, options);
	const typeError: ValueError = { code: 'invalid-type', expectedType: field.type };

	return (row) => {
		const cell = getFieldCell(row);
		const isEmpty = getTypeTraits(field.type).isText
			? isEmptyText(sheet, cell)
			: isPlaceholder(cell);
		const value = isEmpty ? undefined : getParser?.(row)(cell);
		const valueError =
			!isEmpty && value === undefined ? typeError : validateValue(field, value);
		if (!valueError) return value;
		return { code: 'invalid-value', cellText: String(cell), field, valueError };
	};
}

/**
 * Creates a reader that returns a row's value of `field`, if any, or the reason why it is invalid.
 * A text field that shares its column with a typed field takes just the cells of another type.
 */
export function createRowValueReader(
	sheet: Sheet,
	field: FieldDef,
	options: ReaderOptions,
): ValueReader {
	const readValue = createFieldReader(sheet, field, options);
	const { isText } = getTypeTraits(field.type);
	const partner = listMappedFields(options.fields, options).find(
		(other) =>
			other.columnIndex === options.columnIndexByFieldId[field.id] &&
			getTypeTraits(other.field.type).isText !== isText,
	);
	if (!partner || field.required || partner.field.required) return readValue;

	const readTypedValue = isText ? createFieldReader(sheet, partner.field, options) : readValue;
	return (row) => {
		const result = readTypedValue(row);
		const isOtherType =
			typeof result === 'object' &&
			'valueError' in result &&
			result.valueError.code === 'invalid-type';
		if (isText) return isOtherType ? readValue(row) : undefined;
		return isOtherType ? undefined : result;
	};
}
