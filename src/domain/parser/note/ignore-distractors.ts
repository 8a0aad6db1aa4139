import { getText } from '@/domain/parser/readers/tokenize-text';

import { listCandidateFields } from './list-candidate-fields';
import { findFieldByLabel, type NoteContext } from './note-context';
import {
	getSuffixIndex,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	type LabelTerm,
	type QuantityTerm,
	type Term,
	toIgnoredTerm,
} from './term';
import {
	CHANGE_PREFIXES,
	CHANGE_SUFFIXES,
	DETERMINERS,
	INDEX_WORDS,
	LABEL_SEPARATORS,
	LOCATIVE_PREPOSITIONS,
	QUALIFIERS,
	REPETITION_LABELS,
	SET_LABELS,
} from './vocabulary';

/** Returns the text of a word that is not a label: a topic's own labels override the vocabulary. */
function getWord(terms: readonly Term[], index: number): string {
	const term = terms[index];
	return term?.kind === 'word' ? term.text : '';
}

/** "Page 212" identifies one item; it is no count for the field "Pages". */
function namesSingleItem({ text, value: { field } }: LabelTerm): boolean {
	return (
		field.type === 'number' &&
		field.unit === undefined &&
		`${text}s` === field.name.toLowerCase() &&
		!field.aliases.includes(text)
	);
}

/** "V60", "US-05", "day 3", "no. 7730214", "900 g of the 464 wax". */
function isIdentifier(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	if (
		!isBareNumber(term) ||
		term.value.scale !== undefined ||
		['/', 'x'].includes(getText(terms, index + 1))
	)
		return false;
	if (
		getWord(terms, index - 1) === 'the' &&
		getText(terms, index - 2) === 'of' &&
		terms[index - 3]?.kind === 'quantity'
	)
		return true;
	const previousTerm = terms[index - 1];
	if (
		previousTerm?.kind === 'label' &&
		namesSingleItem(previousTerm) &&
		!isBareNumber(terms[index - 2])
	)
		return true;
	const isHyphenated = getText(terms, index - 1) === '-' && terms[index - 1]?.isAttached;
	if (term.isAttached && isContentWord(terms[index - (isHyphenated ? 2 : 1)])) return true;
	const wordIndex =
		getText(terms, index - 1) === '.' && getWord(terms, index - 2).length === 2
			? index - 2
			: index - 1;
	return (
		INDEX_WORDS.has(getWord(terms, wordIndex)) &&
		terms[wordIndex - 1]?.kind !== 'label' &&
		/^(?:\d+|[a-z]+)$/.test(term.text)
	);
}

/** "Down 2 kg", "up from 80", "2 kg lighter", "(was 80)", "the last 2 km". */
function isChangeOrPart(terms: readonly Term[], index: number): boolean {
	const previousWord = getWord(terms, index - 1);
	if (previousWord === 'from') return CHANGE_PREFIXES.has(getWord(terms, index - 2));
	if (previousWord === 'first' || previousWord === 'last')
		return getWord(terms, index - 2) === 'the';
	if (previousWord === 'was') return isClauseBoundary(terms[index - 2]) && index > 1;
	if (previousWord === 'than') return !['more', 'less'].includes(getWord(terms, index - 2));
	const suffixIndex = getSuffixIndex(terms, index);
	if (CHANGE_SUFFIXES.has(getWord(terms, suffixIndex))) {
		return !isContentWord(terms[suffixIndex + 1]) && terms[suffixIndex + 1]?.kind !== 'label';
	}
	const isFrequency =
		['times', 'x'].includes(getText(terms, index + 1)) || /ce$/.test(getText(terms, index));
	const isPhrasalVerb =
		['up', 'down'].includes(previousWord) && /(?:ed|woke|put)$/.test(getText(terms, index - 2));
	return CHANGE_PREFIXES.has(previousWord) && !isFrequency && !isPhrasalVerb;
}

/** "12 puffs left", unlike "15 min left side". */
function isRemainder(terms: readonly Term[], index: number): boolean {
	const wordIndex = getSuffixIndex(terms, index);
	const word = getWord(terms, wordIndex);
	if (word === 'left' && getWord(terms, wordIndex + 1) === 'on') return true;
	if (word === 'left') return wordIndex > index + 1 && isClauseBoundary(terms[wordIndex + 1]);
	return word === 'remaining' || (word === 'to' && getWord(terms, wordIndex + 1) === 'go');
}

/** "Not 6", and both numbers of "4 or 5". */
function isUnasserted(terms: readonly Term[], index: number): boolean {
	const previousWord = getWord(terms, index - 1);
	if (previousWord === 'or') return isBareNumber(terms[index - 2]);
	const hasAlternative =
		getWord(terms, index + 1) === 'or' && terms[index + 2]?.kind === 'quantity';
	return previousWord === 'not' || (hasAlternative && isBareNumber(terms[index]));
}

/** "Moved to a 15 cm pot", "a new 58 mm tamper". */
function isEquipmentSize(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	const nextTerm = terms[index + 1];
	if (getWord(terms, index - 1) === 'new')
		return isContentWord(nextTerm) || nextTerm?.text === '/';
	if ((nextTerm?.kind === 'label' && !nextTerm.value.isPartial) || isBareNumber(term))
		return false;

	return (
		DETERMINERS.has(getWord(terms, index - 1)) &&
		LOCATIVE_PREPOSITIONS.has(getText(terms, index - 2))
	);
}

/** "Max hr 179", "pace 5:30", "1:16 ratio". */
function isOtherStatistic(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	const previousIndex = index - (LABEL_SEPARATORS.has(getText(terms, index - 1)) ? 2 : 1);
	if (terms[previousIndex]?.kind === 'label')
		return QUALIFIERS.has(getWord(terms, previousIndex - 1));
	if (term.value.notation !== 'colon') return false;
	const qualifiesNextValue =
		!isClauseBoundary(terms[index + 2]) && terms[index + 2]?.kind !== 'word';
	return (
		QUALIFIERS.has(getWord(terms, previousIndex)) ||
		(QUALIFIERS.has(getWord(terms, index + 1)) && !qualifiesNextValue)
	);
}

/** "4x400m" states no field's value, unless the topic counts sets or has two lengths: "120x80cm". */
function isRepeatedAmount(terms: readonly Term[], index: number, context: NoteContext): boolean {
	const signIndex = getText(terms, index - 1) === 'x' ? index - 1 : index + 1;
	if (getText(terms, signIndex) !== 'x') return false;
	const amounts = [terms[signIndex - 1], terms[signIndex + 1]].filter(
		(factor) => !isBareNumber(factor),
	);
	const [amount] = amounts;
	if (amounts.length !== 1 || amount?.kind !== 'quantity') return false;
	if (findFieldByLabel(context, SET_LABELS) ?? findFieldByLabel(context, REPETITION_LABELS))
		return false;
	const candidates = listCandidateFields(amount.value, context.numericFields);
	return candidates.filter(({ unit }) => unit?.dimension === 'length').length < 2;
}

/** Returns `terms` without the identifiers, changes and sizes that measure no field. */
export function ignoreDistractors(terms: readonly Term[], context: NoteContext): Term[] {
	return terms.map((term, index) => {
		if (term.kind !== 'quantity') return term;
		const isDistractor =
			isIdentifier(terms, index, term) ||
			isChangeOrPart(terms, index) ||
			isRemainder(terms, index) ||
			isUnasserted(terms, index) ||
			isRepeatedAmount(terms, index, context) ||
			isEquipmentSize(terms, index, term) ||
			isOtherStatistic(terms, index, term);
		return isDistractor ? toIgnoredTerm(term) : term;
	});
}
