import { findContentWord, precedesNoun } from '@/domain/parser/note/clause';
import type { NoteContext } from '@/domain/parser/note/note-context';
import {
	isBareNumber,
	isContentWord,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { ASIDE_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** Dimensions in which a note also measures things other than its topic. */
const GENERIC_DIMENSIONS = createWordSet('mass volume length time power percentage temperature');
const INTERVAL_WORDS = createWordSet('after before into since');

/** "20% of the seedlings", "drove 45 min" and "10 min break" suit no field. */
function isAside(terms: readonly Term[], index: number, dimension: string | undefined): boolean {
	const nextText = getText(terms, index + 1);
	if (dimension === 'percentage') return nextText === 'of' && terms[index + 3]?.kind !== 'label';
	if (dimension !== 'time') return false;
	return (
		ASIDE_WORDS.has(findContentWord(terms, index, -1)?.text ?? '') ||
		(ASIDE_WORDS.has(nextText) && precedesNoun(terms, index))
	);
}

/** "200 g chicken" suits "Weight" but not "Protein", and "cried for 5 min" "Time" but not "Nap". */
function namesOtherSubject(
	terms: readonly Term[],
	index: number,
	dimension: string | undefined,
): boolean {
	if (GENERIC_DIMENSIONS.has(dimension ?? '') && precedesNoun(terms, index)) return true;
	if (dimension !== 'time') return false;
	if (INTERVAL_WORDS.has(getText(terms, index + 1))) return true;
	// A duration belongs to the verb before it, unless it continues a value: "43 °C for 8 h".
	if (getText(terms, index - 1) !== 'for') return isContentWord(terms[index - 1]);
	return terms[index - 2]?.kind !== 'quantity' || isBareNumber(terms[index - 2]);
}

/** Returns those of `fields` that the words around the unlabelled quantity at `index` allow. */
export function filterBySubject(
	fields: NumericField[],
	terms: readonly Term[],
	index: number,
	{ value: { readings } }: QuantityTerm,
	{ isEnglish, dimensionFields, numericFields }: NoteContext,
): NumericField[] {
	// Any noun can be the subject of the first field's amount: "900 g raspberries" for "Fruit".
	const dimension = readings[0]?.unit?.dimension;
	const isMainAmount =
		numericFields[0]?.unit?.dimension === dimension && dimension !== 'temperature';
	const mainField = isMainAmount ? numericFields[0] : undefined;
	let allowedFields = fields;
	for (const { unit } of readings) {
		const hasOtherDimension = (field: NumericField): boolean =>
			field.unit?.dimension !== unit?.dimension;
		if (isAside(terms, index, unit?.dimension))
			allowedFields = allowedFields.filter(hasOtherDimension);
		else if (isEnglish && namesOtherSubject(terms, index, unit?.dimension))
			allowedFields = allowedFields.filter(
				(field) =>
					hasOtherDimension(field) || dimensionFields.has(field) || field === mainField,
			);
	}
	return allowedFields;
}
