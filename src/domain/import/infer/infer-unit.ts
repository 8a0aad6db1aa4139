import { findConvertibleUnit } from '@/domain/import/cells/numeric-cell-parser';
import { isPlaceholder } from '@/domain/import/cells/placeholders';
import { findUnitColumn, isUnitText, parseHeader, splitWords } from '@/domain/import/header';
import { getCell, type Sheet } from '@/domain/import/sheet';
import { findUnit, resolveStoredUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

import { inferCellUnit } from './infer-column-type';

type NameAndUnit = Pick<FieldDef, 'name' | 'unit'>;

/** Words that are more often part of a name than a unit: "Max HR", "Coffee in", "Vitamin C". */
const AMBIGUOUS_UNIT_WORD_PATTERN = /^(?:min|in|hr|bar|days?|weeks?|second|[^g%])$/;
/** Headers that also name the quantity of such a word: "temp_c", "Distance m". */
const STATED_QUANTITY_PATTERNS = [
	/\btemp(?:eratur\w?)? [cf]$/,
	/\b(?:distance|length|height|depth|elevation|altitude) (?:m|in)$/,
	/\b(?:time|duration|sleep) (?:s|min|h)$/,
	/\b(?:volume|water|fuel) l$/,
	/\bpressure bar$/,
];
/** "Mg" is magnesium. */
const ELEMENT_SYMBOL_PATTERN = /^[A-Z][a-z]$/;
/** A lowercase word in brackets is a qualifier, as in "Grip (left)", unless it is a known unit. */
const QUALIFIER_PATTERN = /^[A-Z]?[a-z ]{4,}$|^\d+ ?[-–] ?\d+$/;
const LAST_WORD_PATTERN = /^(.*?[^-])(?:(?:[\s_]in)?[\s_,]+|(?=[A-Z][a-z]*$))([^\s_]+)$/;
/** "mg/dL" or "mmol/L", but not "Rate/Cadence". */
const RATIO_PATTERN = /^[a-zµ]{1,5}\/([a-zA-Z]{1,3})$/;

function normalizeUnit(text: string, locale: string): string {
	return findUnit(text, locale)?.symbol ?? text;
}

function findWordUnit(header: string, locale: string): string | undefined {
	const { name, unitWord = '' } = parseHeader(header);
	const words = splitWords(name).join(' ');
	const isAmbiguous =
		ELEMENT_SYMBOL_PATTERN.test(name) ||
		(AMBIGUOUS_UNIT_WORD_PATTERN.test(unitWord) &&
			!STATED_QUANTITY_PATTERNS.some((pattern) => pattern.test(words)));
	return isAmbiguous ? undefined : findUnit(unitWord, locale)?.symbol;
}

function splitHeaderUnit(sheet: Sheet, columnIndex: number, locale: string): NameAndUnit {
	const header = sheet.headers[columnIndex] ?? '';
	const { name, bracketText, unitWord } = parseHeader(header);
	if (name && bracketText && bracketText.length <= MAX_NAME_LENGTH) {
		if (sheet.source === 'tare-csv') return { name, unit: bracketText };
		if (isUnitText(bracketText) || !QUALIFIER_PATTERN.test(bracketText)) {
			return { name, unit: normalizeUnit(bracketText, locale) };
		}
	}
	if (sheet.source === 'tare-csv') return { name: header };

	const [, stem = header, lastWord = ''] = LAST_WORD_PATTERN.exec(header) ?? [];
	const denominator = RATIO_PATTERN.exec(lastWord)?.[1];
	if (denominator && findUnit(denominator, locale)) {
		return { name: stem, unit: normalizeUnit(lastWord, locale) };
	}
	const unit = findWordUnit(header, locale);
	return { name: unit && lastWord.toLowerCase() === unitWord ? stem : header, unit };
}

/** Returns the first unit of a column such as "Distance Unit", if all the others convert to it. */
export function findSharedUnit(
	sheet: Sheet,
	columnIndex: number,
	locale: string,
): string | undefined {
	const unitColumnIndex = findUnitColumn(sheet, columnIndex);
	if (unitColumnIndex === undefined) return undefined;
	const cells = sheet.rows
		.filter(({ layoutError }) => !layoutError)
		.map((row) => String(getCell(row, unitColumnIndex)));
	const [firstText, ...otherTexts] = [...new Set(cells)].filter((cell) => !isPlaceholder(cell));
	if (firstText === undefined || firstText.length > MAX_NAME_LENGTH) return undefined;

	const unit = resolveStoredUnit(normalizeUnit(firstText, locale));
	const isShared = otherTexts.every((text) => findConvertibleUnit(text, unit, locale));
	return isShared ? unit.symbol : undefined;
}

/** Takes the unit of a number column from its header, its unit column or its cells. */
export function inferNameAndUnit(sheet: Sheet, columnIndex: number, locale: string): NameAndUnit {
	const { name, unit = findSharedUnit(sheet, columnIndex, locale) } = splitHeaderUnit(
		sheet,
		columnIndex,
		locale,
	);
	if (unit) return { name, unit };
	const cellUnit = inferCellUnit(sheet, columnIndex);
	return { name, unit: cellUnit && normalizeUnit(cellUnit, locale) };
}
