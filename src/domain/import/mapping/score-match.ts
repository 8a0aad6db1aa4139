import { findConvertibleUnit } from '@/domain/import/cells/numeric-cell-parser';
import {
	formatHeader,
	hasWord,
	isClockHeader,
	parseHeader,
	splitWords,
} from '@/domain/import/header';
import { inferCellUnit, inferColumnType } from '@/domain/import/infer/infer-column-type';
import { estimateNumber, getSamples, isMajority, type Sheet } from '@/domain/import/sheet';
import {
	AVERAGE_WORDS,
	DURATION_WORDS,
	EXTREME_WORDS,
	RATE_WORDS,
	TIME_WORDS,
} from '@/domain/import/vocabulary';
import { createNumericField, isWithinLimits } from '@/domain/parser/numeric-field';
import { convertValue } from '@/domain/units/convert-value';
import type { FieldDef, FieldType } from '@tare/protocol/field';

import { isWithinFactor, sumSignals } from './column-score';

/** The kinds of match between a field and a column, the strongest first. */
export const MATCH_SCORES = {
	exact: 50,
	name: 40,
	alias: 30,
	word: 20,
	/** "Max HR" for the field "HR". */
	otherQuantity: 10,
	/** A unit of the field's magnitude: miles suit a field in km better than one in m. */
	unit: 5,
	distantUnit: 4,
	none: 0,
} as const;

const MAX_UNIT_FACTOR = 4;
const STOP_WORDS: ReadonlySet<string> = new Set(['', 'in', 'out', 'at', 'to', 'for', 'of', 'on']);

interface ColumnSummary {
	readonly header: string;
	readonly words: readonly string[];
	/** The header's words joined, with and without its unit. */
	readonly keys: readonly string[];
	readonly unitText: string | undefined;
	/** Undefined for an empty column. */
	readonly type: FieldType | 'clock' | undefined;
	readonly numbers: readonly number[];
	/** Words such as "max" or "pace", which name another quantity than the rest of the header. */
	readonly qualifiers: readonly string[];
}

function getColumnType(sheet: Sheet, columnIndex: number): ColumnSummary['type'] {
	if (getSamples(sheet, columnIndex).length === 0) return undefined;
	const type = inferColumnType(sheet, columnIndex);
	return type === 'duration' && isClockHeader(sheet.headers[columnIndex] ?? '') ? 'clock' : type;
}

export function summarizeColumn(sheet: Sheet, columnIndex: number): ColumnSummary {
	const header = sheet.headers[columnIndex] ?? '';
	const { name, bracketText, unitWord } = parseHeader(header);
	const headerWords = splitWords(header);
	const words = splitWords(name);
	const copyNumber = sheet.headers
		.slice(0, columnIndex + 1)
		.filter((other) => other === header).length;
	const wordLists = [
		headerWords,
		words,
		words.filter((word) => word !== unitWord),
		words.filter((word) => !AVERAGE_WORDS.has(word)),
		// A new topic numbers the fields of a repeated header.
		[...words, String(copyNumber)],
	];
	const type = getColumnType(sheet, columnIndex);
	const isDuration =
		type === 'duration' && (hasWord(header, DURATION_WORDS) || hasWord(header, TIME_WORDS));
	return {
		header,
		words: headerWords,
		keys: wordLists.map((wordList) => wordList.join('')).filter((key) => key !== ''),
		unitText: isDuration ? 's' : (bracketText ?? unitWord ?? inferCellUnit(sheet, columnIndex)),
		type,
		numbers: getSamples(sheet, columnIndex).map(estimateNumber).filter(Number.isFinite),
		qualifiers: headerWords.filter((word) => EXTREME_WORDS.has(word) || RATE_WORDS.has(word)),
	};
}

/** Creates a function that scores how well a column suits `field`, from its name, type, unit and values. */
export function createMatchScorer(
	field: FieldDef,
	locale: string,
): (column: ColumnSummary) => number {
	const exportedHeader = formatHeader(field);
	const nameWords = splitWords(field.name);
	const aliasWordLists = field.aliases.map(splitWords);
	const fieldWords = [nameWords, ...aliasWordLists].flat();
	const numericField = createNumericField(field);
	const { unit } = numericField;
	const acceptedTypes = unit?.dimension === 'time' ? ['number', 'duration'] : [field.type];
	const isFieldUnit = (text = ''): boolean =>
		Boolean(unit && text && findConvertibleUnit(text, unit, locale));

	function scoreName({ header, words, keys }: ColumnSummary, hasType: boolean): number {
		const isEqual = (labelWords: readonly string[]): boolean =>
			keys.includes(labelWords.join(''));
		// An alias such as "in" or "to" occurs in unrelated headers.
		const isContained = (labelWords: readonly string[]): boolean =>
			!STOP_WORDS.has(labelWords.join('')) &&
			labelWords.every((word) => words.includes(word));

		if (header === exportedHeader) return MATCH_SCORES.exact;
		if (isEqual(nameWords)) return MATCH_SCORES.name;
		if (!hasType) return MATCH_SCORES.none;
		if (aliasWordLists.some(isEqual)) return MATCH_SCORES.alias;
		return [nameWords, ...aliasWordLists].some(isContained)
			? MATCH_SCORES.word
			: MATCH_SCORES.none;
	}

	return (column) => {
		const { words, unitText, type, numbers, qualifiers } = column;
		const hasType = type !== undefined && acceptedTypes.includes(type);
		const hasUnit = isFieldUnit(unitText);
		const isOtherQuantity = qualifiers.some(
			(word) => !fieldWords.includes(word) && !isFieldUnit(word),
		);
		const nameScore = scoreName(column, hasType);
		if (nameScore === MATCH_SCORES.none) {
			if (!hasType || !hasUnit || isOtherQuantity) return MATCH_SCORES.none;
			const factor = convertValue(1, unitText ?? '', unit?.symbol ?? '', locale) ?? Infinity;
			return isWithinFactor([1, Math.abs(factor)], MAX_UNIT_FACTOR)
				? MATCH_SCORES.unit
				: MATCH_SCORES.distantUnit;
		}
		const isOutOfRange =
			!hasUnit && isMajority(numbers, (value) => !isWithinLimits(value, numericField));
		return (
			(isOtherQuantity ? MATCH_SCORES.otherQuantity : nameScore) +
			sumSignals([
				[hasType, 1],
				[hasUnit, 1],
				[words.some((word) => AVERAGE_WORDS.has(word)), 3],
				[isOutOfRange && field.type === 'number', -2],
				[
					nameScore === MATCH_SCORES.word &&
						words.every((word) => fieldWords.includes(word)),
					2,
				],
			])
		);
	};
}
