import { getTypeTraits } from '@/domain/fields/field-behavior';
import { findConvertibleUnit } from '@/domain/import/cells/numeric-cell-parser';
import { formatHeader, splitWords } from '@/domain/import/header';
import { isMajority } from '@/domain/import/sheet';
import { AVERAGE_WORDS } from '@/domain/import/vocabulary';
import { createNumericField, isWithinLimits } from '@/domain/parser/numeric-field';
import { convertValue } from '@/domain/units/convert-value';
import type { FieldDef } from '@tare/protocol/field';

import { isWithinFactor, sumSignals } from './column-score';
import type { ColumnSummary } from './summarize-column';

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

/** Creates a function that scores how well a column suits `field`, from its name, type, unit and values. */
export function createMatchScorer(
	field: FieldDef,
	locale: string,
): (column: ColumnSummary) => number {
	const exportedHeader = formatHeader(field);
	const nameWords = splitWords(field.name);
	const aliasWordLists = field.aliases.map(splitWords);
	const labels = [nameWords, ...aliasWordLists];
	const fieldWords = [...labels.flat(), ...splitWords(exportedHeader)];
	const numericField = createNumericField(field);
	const { unit } = numericField;
	const acceptedTypes = unit?.dimension === 'time' ? ['number', 'duration'] : [field.type];
	const isFieldUnit = (text = ''): boolean =>
		Boolean(unit && text && findConvertibleUnit(text, unit, locale));

	function scoreName(
		{ header, words, keys, translations }: ColumnSummary,
		hasType: boolean,
	): number {
		const isEqual = (labelWords: readonly string[]): boolean =>
			keys.includes(labelWords.join(''));
		// An alias such as "in" or "to" occurs in unrelated headers.
		const isContained = (labelWords: readonly string[]): boolean =>
			!STOP_WORDS.has(labelWords.join('')) &&
			[words, ...translations].some((wordList) =>
				labelWords.every((word) => wordList.includes(word)),
			);
		const isTranslation = (labelWords: readonly string[]): boolean =>
			labelWords.length > 0 &&
			translations.some((wordList) => wordList.join() === labelWords.join());

		if (header === exportedHeader) return MATCH_SCORES.exact;
		if (isEqual(nameWords)) return MATCH_SCORES.name;
		if (!hasType) return MATCH_SCORES.none;
		if (aliasWordLists.some(isEqual) || labels.some(isTranslation)) return MATCH_SCORES.alias;
		return labels.some(isContained) ? MATCH_SCORES.word : MATCH_SCORES.none;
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
				[isOutOfRange && getTypeTraits(field.type).canHaveUnit, -2],
				[
					nameScore === MATCH_SCORES.word &&
						words.every((word) => fieldWords.includes(word)),
					2,
				],
			])
		);
	};
}
