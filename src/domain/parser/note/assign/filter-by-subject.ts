import {
	endsClause,
	findContentWord,
	listAdjacentWords,
	precedesNoun,
	rankValue,
} from '@/domain/parser/note/clause';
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
const AMOUNT_DIMENSIONS = createWordSet('mass volume length time');
const INSTRUMENT_NOUNS = createWordSet('scale scales gauge meter result');
const PRESENT_COPULAS = createWordSet('is are');
const PREDICATE_VERBS = createWordSet('is was are were has cost costs');
const INTERVAL_WORDS = createWordSet('after before into since');

/** "20% of the seedlings", "1 m from the window" and "drove 45 min" suit no field. */
function isAside(terms: readonly Term[], index: number, dimension: string): boolean {
	const nextText = getText(terms, index + 1);
	if (dimension === 'length') return nextText === 'from' && getText(terms, index + 2) === 'the';
	if (dimension === 'percentage') return nextText === 'of' && terms[index + 3]?.kind !== 'label';
	if (dimension !== 'time') return false;
	// "Took 15 min to find parking".
	if (nextText === 'to' && getText(terms, index - 1) === 'took')
		return isContentWord(terms[index + 2]);
	return (
		ASIDE_WORDS.has(findContentWord(terms, index, -1)?.text ?? '') ||
		(ASIDE_WORDS.has(nextText) && precedesNoun(terms, index))
	);
}

function isUnknownSubject(term: Term | undefined): boolean {
	return isContentWord(term) && !INSTRUMENT_NOUNS.has(term?.text ?? '');
}

/** "The flight is 8 hours" states a fact about something, while an entry reports what happened. */
function isGeneralFact(terms: readonly Term[], index: number, dimension: string): boolean {
	return (
		AMOUNT_DIMENSIONS.has(dimension) &&
		PRESENT_COPULAS.has(getText(terms, index - 1)) &&
		rankValue(terms, index) < 2 &&
		isUnknownSubject(terms[index - 2])
	);
}

/** "Lunch cost £7" has a subject of its own, and "heater kicks in at 5 °C" is a sentence of unknown words. */
function describesOtherThing(terms: readonly Term[], index: number): boolean {
	const wordsBefore = listAdjacentWords(terms, index, -1);
	const verbOffset = wordsBefore.findIndex(({ text }) => PREDICATE_VERBS.has(text));
	const subject = verbOffset < 0 ? undefined : terms[index - verbOffset - 2];
	if (subject?.kind === 'label' || isUnknownSubject(subject)) return true;
	if (wordsBefore[0]?.text === 'took') return false;
	const words = wordsBefore.concat(listAdjacentWords(terms, index, 1));
	return words.length > 2 && words.filter(isContentWord).length > 1;
}

/** "The cup ended up holding 40 g", unlike "Ethiopia 18 g" or "went out and picked 900 g plums". */
function isInUnknownSentence(terms: readonly Term[], index: number): boolean {
	if (precedesNoun(terms, index)) return false;
	const words = listAdjacentWords(terms, index, -1);
	return (words.length > 2 && words.some(isContentWord)) || describesOtherThing(terms, index);
}

/** "200 g chicken" suits "Weight" but not "Protein", and "cried for 5 min" "Time" but not "Nap". */
function namesOtherSubject(terms: readonly Term[], index: number, dimension: string): boolean {
	const isGeneric = GENERIC_DIMENSIONS.has(dimension) || dimension.startsWith('currency:');
	if (isGeneric && (precedesNoun(terms, index) || describesOtherThing(terms, index))) return true;
	if (dimension !== 'time') return false;
	if (INTERVAL_WORDS.has(getText(terms, index + 1))) return true;
	// A duration belongs to the verb before it, unless it continues a value: "43 °C for 8 h".
	if (getText(terms, index - 1) !== 'for') return isContentWord(terms[index - 1]);
	return terms[index - 2]?.kind !== 'quantity' || isBareNumber(terms[index - 2]);
}

/**
 * Returns whether any noun can be the subject of the first field's value: "900 g raspberries" suits
 * "Fruit", but "lunch cost £7" is no "Earnings" and "read for 30 min" no "Sleep".
 */
function acceptsAnySubject(
	{ unit, colonFormat }: NumericField,
	terms: readonly Term[],
	index: number,
): boolean {
	if (unit?.dimension === 'temperature') return !precedesNoun(terms, index);
	if (unit?.dimension.startsWith('currency:')) return !describesOtherThing(terms, index);
	return colonFormat !== 'hours-minutes' || getText(terms, index - 1) !== 'for';
}

/** Returns those of `fields` that the words around the unlabelled quantity at `index` allow. */
export function filterBySubject(
	fields: readonly NumericField[],
	terms: readonly Term[],
	index: number,
	{ value: { readings } }: QuantityTerm,
	{ isEnglish, dimensionFields, numericFields }: NoteContext,
): readonly NumericField[] {
	const isTerse = [terms[index - 1], terms[index + 1]].every(
		(term) => term?.kind === 'quantity' || endsClause(term),
	);
	if (isTerse) return fields;
	// A sentence of unknown words is no evidence for one of several fields of a unit.
	const isUnitShared = fields.length > 1 && fields[0]?.unit === fields[1]?.unit;
	if (isEnglish && isUnitShared && isInUnknownSentence(terms, index)) return [];

	const acceptsSubject = (field: NumericField): boolean =>
		dimensionFields.has(field) ||
		(field === numericFields[0] &&
			field.unit?.dimension === readings[0]?.unit?.dimension &&
			acceptsAnySubject(field, terms, index));
	let allowedFields = fields;
	for (const { unit } of readings) {
		const dimension = unit?.dimension ?? '';
		const suitsNoField =
			isAside(terms, index, dimension) ||
			(numericFields.length > 1 && isGeneralFact(terms, index, dimension));
		if (suitsNoField || (isEnglish && namesOtherSubject(terms, index, dimension)))
			allowedFields = allowedFields.filter(
				(field) =>
					field.unit?.dimension !== dimension || (!suitsNoField && acceptsSubject(field)),
			);
	}
	return allowedFields;
}
