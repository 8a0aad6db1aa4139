import { findConvertibleUnit } from '@/domain/import/cells/numeric-cell-parser';
import { formatHeader, parseHeader, splitWords } from '@/domain/import/header';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import { createNumericField } from '@/domain/parser/numeric-field';
import type { FieldDef, FieldType } from '@tare/protocol/field';

import { inferCellUnit, inferColumnType } from './infer-column-type';

/** The kinds of match between a field and a column, the strongest first. */
export const MATCH_SCORES = {
	exact: 50,
	name: 40,
	alias: 30,
	word: 20,
	unit: 10,
	none: 0,
} as const;

const STOP_WORDS: ReadonlySet<string> = new Set(['', 'in', 'out', 'at', 'to', 'for', 'of', 'on']);

interface ColumnSummary {
	readonly columnIndex: number;
	readonly header: string;
	readonly words: readonly string[];
	/** The header's words joined, with and without its unit. */
	readonly keys: readonly string[];
	readonly unitText: string | undefined;
	/** Undefined for an empty column. */
	readonly type: FieldType | undefined;
}

export function summarizeColumn(sheet: Sheet, columnIndex: number): ColumnSummary {
	const header = sheet.headers[columnIndex] ?? '';
	const { name, bracketText, unitWord } = parseHeader(header);
	const words = splitWords(name);
	const wordLists = [splitWords(header), words, words.filter((word) => word !== unitWord)];
	const isEmpty = getSamples(sheet, columnIndex).length === 0;
	return {
		columnIndex,
		header,
		words,
		keys: wordLists.map((wordList) => wordList.join('')).filter((key) => key !== ''),
		unitText: bracketText ?? unitWord ?? inferCellUnit(sheet, columnIndex),
		type: isEmpty ? undefined : inferColumnType(sheet, columnIndex),
	};
}

/** Creates a function that scores how well a column suits `field`. Type and unit break ties. */
export function createMatchScorer(
	field: FieldDef,
	locale: string,
): (column: ColumnSummary) => number {
	const exportedHeader = formatHeader(field);
	const nameWords = splitWords(field.name);
	const aliasWordLists = field.aliases.map(splitWords);
	const { unit } = createNumericField(field);
	const acceptedTypes = unit?.dimension === 'time' ? ['number', 'duration'] : [field.type];

	return ({ header, words, keys, unitText, type }) => {
		const hasType = type !== undefined && acceptedTypes.includes(type);
		const hasUnit = Boolean(unit && unitText && findConvertibleUnit(unitText, unit, locale));
		const bonus = Number(hasType) + Number(hasUnit);
		const isEqual = (labelWords: readonly string[]): boolean =>
			keys.includes(labelWords.join(''));
		// An alias such as "in" or "to" occurs in unrelated headers.
		const isContained = (labelWords: readonly string[]): boolean =>
			!STOP_WORDS.has(labelWords.join('')) &&
			labelWords.every((word) => words.includes(word));

		if (header === exportedHeader) return MATCH_SCORES.exact;
		if (isEqual(nameWords)) return MATCH_SCORES.name + bonus;
		if (!hasType) return MATCH_SCORES.none;
		if (aliasWordLists.some(isEqual)) return MATCH_SCORES.alias + bonus;
		if ([nameWords, ...aliasWordLists].some(isContained)) return MATCH_SCORES.word + bonus;
		return hasUnit ? MATCH_SCORES.unit : MATCH_SCORES.none;
	};
}
