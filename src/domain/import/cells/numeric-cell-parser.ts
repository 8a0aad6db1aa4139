import type { Cell } from '@/domain/import/sheet';
import { createNumericField, fitQuantity } from '@/domain/parser/numeric-field';
import { createNumericParser } from '@/domain/parser/numeric-parser';
import { type DecimalSeparator, isNumeral, parseNumeral } from '@/domain/parser/readers/numeral';
import { createUnitQuantity } from '@/domain/parser/readers/quantity';
import { createUnitLookup } from '@/domain/parser/readers/read-unit';
import { createUnitKey } from '@/domain/units/find-unit';
import type { Unit } from '@/domain/units/unit-table';
import type { FieldDef } from '@tare/protocol/field';

import type { ColumnFormat } from './column-format';
import { removeQualifier } from './qualifier';

const UNITLESS_FIELD: FieldDef = { id: '', name: '', type: 'number', required: false, aliases: [] };
const EXPONENT_PATTERN = /^[-+]?\d+(?:[.,]\d+)?e[-+]?\d+$/i;
const SPACE_GROUPED_PATTERN = /^-?\d{1,3}(?: \d{3})+(?!\d)/;
const SIGNED_CURRENCY_PATTERN = /^-([£$€¥₹])(.+)$/;
const ISO_DURATION_PREFIX_PATTERN = /^PT(?=\d)/;

/** Returns the meaning of `unitText` that converts to `fieldUnit`: "m" is minutes for a duration. */
export function findConvertibleUnit(
	unitText: string,
	fieldUnit: Unit,
	locale: string,
): Unit | undefined {
	const findUnits = createUnitLookup([fieldUnit], locale);
	return findUnits(createUnitKey(unitText)).find(
		({ dimension }) => dimension === fieldUnit.dimension,
	);
}

/** Parses the most common cells without tokenising them, and exponents, which notes never have. */
function parsePlainNumber(cell: Cell, decimalSeparator: DecimalSeparator): number | undefined {
	if (typeof cell === 'number') return cell;
	if (isNumeral(cell)) return parseNumeral(cell, decimalSeparator)[0];
	return EXPONENT_PATTERN.test(cell) ? Number(cell.replace(',', '.')) : undefined;
}

/** Creates a parser that returns a cell's value in the unit of a number or duration field. */
export function createNumericCellParser(
	field: FieldDef,
	{ decimalSeparator, colonFormat, unit: unitText }: ColumnFormat,
	locale: string,
): (cell: Cell) => number | undefined {
	const numericField = createNumericField(field);
	const fieldUnit = numericField.unit;
	const columnUnit =
		fieldUnit && unitText ? findConvertibleUnit(unitText, fieldUnit, locale) : fieldUnit;
	const parseBareNumber = createNumericParser(UNITLESS_FIELD, { locale, decimalSeparator });
	const parseQuantity = createNumericParser(field, { locale, decimalSeparator, colonFormat });

	function convertToFieldUnit(value: number): number | undefined {
		if (columnUnit === fieldUnit) return value;
		if (!columnUnit) return undefined;
		return fitQuantity(createUnitQuantity([value], [columnUnit]), numericField)?.value;
	}

	return (rawCell) => {
		const cell = typeof rawCell === 'number' ? rawCell : removeQualifier(rawCell);
		const plainNumber = parsePlainNumber(cell, decimalSeparator);
		if (plainNumber !== undefined) return convertToFieldUnit(plainNumber);

		const text = String(cell)
			.replace(SPACE_GROUPED_PATTERN, (digits) => digits.replace(/ /g, ''))
			.replace(SIGNED_CURRENCY_PATTERN, '-$2 $1')
			.replace(ISO_DURATION_PREFIX_PATTERN, '');
		// "5k" is 5 km rather than 5,000 if the field is a distance.
		const bareNumber = /:|k$/i.test(text) ? undefined : parseBareNumber(text);
		return bareNumber === undefined ? parseQuantity(text) : convertToFieldUnit(bareNumber);
	};
}
