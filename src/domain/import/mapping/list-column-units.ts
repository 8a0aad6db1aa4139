import { getTypeTraits } from '@/domain/fields/field-behavior';
import { findConvertibleUnit } from '@/domain/import/cells/numeric-cell-parser';
import { isUnitText, parseHeader, splitWords } from '@/domain/import/header';
import type { Sheet } from '@/domain/import/sheet';
import { createNumericField, fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { createBareQuantity } from '@/domain/parser/readers/quantity';

import type { MappedField } from './column-mapping';
import { findIntervalUnit } from './duration-evidence';

const DURATION_UNITS = ['s', 'min', 'h'];

/** The field's name and limits decide, as they do for a note. */
function inferDurationUnit(field: NumericField, sampleValue: number): string {
	const unit = fitQuantity(createBareQuantity([sampleValue]), field)?.typedUnit;
	return unit?.symbol ?? (field.colonFormat === 'hours-minutes' ? 'min' : 's');
}

/**
 * Returns the units that a column's bare numbers can have, the likeliest first; none if they are
 * simply in the field's unit. A unit that is not convertible makes every such number a type error.
 */
export function listColumnUnits(
	sheet: Sheet,
	{ field, columnIndex }: MappedField,
	locale: string,
): string[] {
	const numericField = createNumericField(field);
	const fieldUnit = numericField.unit;
	const header = sheet.headers[columnIndex] ?? '';
	if (!fieldUnit || header.endsWith(`(${field.unit ?? fieldUnit.symbol})`)) return [];

	const { bracketText = '', unitWord = '' } = parseHeader(header);
	const findSymbol = (text: string): string | undefined =>
		findConvertibleUnit(text, fieldUnit, locale)?.symbol;
	const isDuration = getTypeTraits(field.type).isInSeconds;
	// A pace in "min/km" is a duration in minutes.
	const statedUnit = findSymbol(isDuration ? bracketText.replace(/\/.*/, '') : bracketText);
	if (statedUnit) return [statedUnit];

	const impliedUnit = findSymbol(splitWords(bracketText).at(-1) ?? '') ?? findSymbol(unitWord);
	if (isDuration) {
		const certainUnit = impliedUnit ?? findIntervalUnit(sheet, columnIndex);
		if (certainUnit) return [certainUnit];
		const sampleValue = parseFloat(String(sheet.profiles[columnIndex]?.bareNumberCell));
		return [...new Set([inferDurationUnit(numericField, sampleValue || 1), ...DURATION_UNITS])];
	}
	const columnUnit = isUnitText(bracketText) ? bracketText : impliedUnit;
	return columnUnit ? [...new Set([columnUnit, fieldUnit.symbol])] : [];
}
