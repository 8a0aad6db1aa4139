import { isUnitText, parseHeader } from '@/domain/import/header';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import { createUniqueName } from '@/domain/unique-name';
import { findUnit } from '@/domain/units/find-unit';
import { validateName } from '@/domain/validate-topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

import type { ColumnMapping } from './column-mapping';
import { inferCellUnit, inferColumnType } from './infer-column-type';
import { suggestMapping } from './suggest-mapping';

interface InferredFields {
	/** One per column, at the column's index. Only the mapped ones become part of the topic. */
	readonly fields: readonly FieldDef[];
	readonly mapping: ColumnMapping;
}

/** Words that are more often part of a name than a unit: "Max HR", "Coffee in", "Vitamin C". */
const AMBIGUOUS_UNIT_WORD_PATTERN = /^(?:min|in|hr|bar|days?|weeks?|second|[^g%])$/;
/** "Mg" is magnesium. */
const ELEMENT_SYMBOL_PATTERN = /^[A-Z][a-z]$/;
/** A lowercase word in brackets is a qualifier, as in "Grip (left)", unless it is a known unit. */
const QUALIFIER_PATTERN = /^[A-Z]?[a-z ]{4,}$|^\d+ ?[-–] ?\d+$/;

/** Turns "body_weight" into "Body weight", without the words beyond the length limit of a name. */
export function formatName(text: string): string {
	const name = text.replace(/[_\s]+/g, ' ').trim();
	const isLowercase = name === name.toLowerCase();
	const capitalizedName = isLowercase ? name.charAt(0).toUpperCase() + name.slice(1) : name;
	if (capitalizedName.length <= MAX_NAME_LENGTH) return capitalizedName;
	const spaceIndex = capitalizedName.lastIndexOf(' ', MAX_NAME_LENGTH);
	return capitalizedName.slice(0, spaceIndex > 0 ? spaceIndex : MAX_NAME_LENGTH);
}

function normalizeUnit(text: string, locale: string): string {
	return findUnit(text, locale)?.symbol ?? text;
}

function inferNameAndUnit(
	sheet: Sheet,
	columnIndex: number,
	locale: string,
): Pick<FieldDef, 'name' | 'unit'> {
	const header = sheet.headers[columnIndex] ?? '';
	const { name, bracketText, unitWord = '' } = parseHeader(header);
	if (name && bracketText && bracketText.length <= MAX_NAME_LENGTH) {
		if (sheet.source === 'tare-csv') return { name, unit: bracketText };
		if (isUnitText(bracketText) || !QUALIFIER_PATTERN.test(bracketText)) {
			return { name, unit: normalizeUnit(bracketText, locale) };
		}
	}
	const isAmbiguous =
		AMBIGUOUS_UNIT_WORD_PATTERN.test(unitWord) || ELEMENT_SYMBOL_PATTERN.test(name);
	const wordUnit =
		isAmbiguous || sheet.source === 'tare-csv' ? undefined : findUnit(unitWord, locale);
	if (wordUnit) {
		const [, stem = header, lastWord] =
			/^(.+?)(?:[\s_]in)?[\s_,]+([^\s_]+)$/.exec(header) ?? [];
		return {
			name: lastWord?.toLowerCase() === unitWord ? stem : header,
			unit: wordUnit.symbol,
		};
	}
	const cellUnit = inferCellUnit(sheet, columnIndex);
	return { name: header, unit: cellUnit && normalizeUnit(cellUnit, locale) };
}

/** Infers the fields of a new topic, and maps every column that is not the date, time or note. */
export function inferFields(sheet: Sheet, locale: string, createId: () => string): InferredFields {
	const isExport = sheet.source === 'tare-csv';
	const fields: FieldDef[] = [];
	for (const [columnIndex, header] of sheet.headers.entries()) {
		const isEmpty = getSamples(sheet, columnIndex).length === 0;
		const numberField = inferNameAndUnit(sheet, columnIndex, locale);
		const type = isEmpty && numberField.unit ? 'number' : inferColumnType(sheet, columnIndex);
		const { name, unit } = type === 'number' ? numberField : { name: header, unit: undefined };
		const validName = isExport && !validateName(name) ? name : formatName(name) || 'Field';
		const usedNames = fields.map((field) => field.name);
		const uniqueName = createUniqueName(validName, usedNames, MAX_NAME_LENGTH);
		fields.push({ id: createId(), name: uniqueName, type, unit, required: false, aliases: [] });
	}

	const mapping = suggestMapping(sheet, [], locale);
	const reservedIndexes = [...mapping.timestampColumnIndexes, mapping.noteColumnIndex];
	const mappedColumns = fields
		.map((field, columnIndex) => [field.id, columnIndex] as const)
		.filter(([, columnIndex]) => !reservedIndexes.includes(columnIndex))
		.filter(([, columnIndex]) => isExport || getSamples(sheet, columnIndex).length > 0)
		.slice(0, MAX_FIELD_COUNT);
	return {
		fields,
		mapping: { ...mapping, columnIndexByFieldId: Object.fromEntries(mappedColumns) },
	};
}
