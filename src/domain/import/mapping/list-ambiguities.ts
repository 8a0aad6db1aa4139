import { isNumericField } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { type CellOptions, createCellParser } from '@/domain/import/cells/cell-parser';
import type { ColumnFormat } from '@/domain/import/cells/column-format';
import type { Cell, Evidence, Sheet } from '@/domain/import/sheet';
import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { type ColumnMapping, listReadColumns, type MappedField } from './column-mapping';
import { listColumnUnits } from './list-column-units';
import { findCertainColonFormat, resolveColumnFormat } from './resolve-column-format';

interface Interpretation {
	/** Pass it to `setColumnFormat` to select this interpretation. */
	readonly format: Partial<ColumnFormat>;
	/** The value of the ambiguous cell; undefined if it is then a type error. */
	readonly value: FieldValue | undefined;
	readonly isSelected: boolean;
}

/** A property of a column's format that its cells leave open. */
interface Ambiguity extends MappedField {
	readonly property: keyof ColumnFormat;
	readonly cell: Cell;
	readonly interpretations: readonly Interpretation[];
}

interface Candidate {
	readonly property: keyof ColumnFormat;
	readonly cell: Cell | undefined;
	readonly notations: readonly string[];
}

function findUndecidedCell({ notations, ambiguousCell }: Evidence<string>): Cell | undefined {
	return notations.length === 1 ? undefined : ambiguousCell;
}

function listCandidates(
	sheet: Sheet,
	mappedField: MappedField,
	mapping: ColumnMapping,
	locale: string,
): Candidate[] {
	const { field, columnIndex } = mappedField;
	const profile = sheet.profiles[columnIndex];
	if (profile && getTypeTraits(field.type).isCalendarDate) {
		const cell = findUndecidedCell(profile.dateOrder);
		const otherOrder = profile.dateOrder.likelyOrder ? 'year-first' : 'month-first';
		return [{ property: 'dateOrder', cell, notations: ['day-first', otherOrder] }];
	}
	if (!profile || !isNumericField(field)) return [];

	// A remembered unit can be the one that the field had before.
	const chosenUnit = mapping.formatByColumnIndex?.[columnIndex]?.unit;
	const units = listColumnUnits(sheet, mappedField, locale);
	const isOtherUnit = units.length === 0 && chosenUnit !== undefined && field.unit !== undefined;
	return [
		{
			property: 'decimalSeparator',
			cell: findUndecidedCell(profile.decimalSeparator),
			notations: ['.', ','],
		},
		{
			property: 'colonFormat',
			cell: findCertainColonFormat(sheet, columnIndex) ? undefined : profile.colonCell,
			notations: ['minutes-seconds', 'hours-minutes'],
		},
		{
			property: 'unit',
			cell: profile.bareNumberCell,
			notations: isOtherUnit ? [chosenUnit, field.unit] : units,
		},
	];
}

/** Lists the mapped columns that have several interpretations, with the one that `mapping` selects. */
export function listAmbiguities(
	sheet: Sheet,
	fields: readonly FieldDef[],
	mapping: ColumnMapping,
	options: CellOptions,
): Ambiguity[] {
	return listReadColumns(fields, mapping).flatMap((mappedField) => {
		const selectedFormat = resolveColumnFormat(sheet, mappedField, mapping, options.locale);
		const candidates = listCandidates(sheet, mappedField, mapping, options.locale);
		return candidates.flatMap(({ property, cell, notations }) => {
			if (cell === undefined) return [];
			const interpretations = notations.map((notation) => {
				const format = { [property]: notation };
				const parseCell = createCellParser(
					mappedField.field,
					{ ...selectedFormat, ...format },
					options,
				);
				return {
					format,
					value: parseCell(cell),
					isSelected: selectedFormat[property] === notation,
				};
			});
			const values = new Set(interpretations.map(({ value }) => value));
			return values.size > 1 ? [{ ...mappedField, property, cell, interpretations }] : [];
		});
	});
}
