import { getText } from '@/domain/parser/readers/tokenize-text';

import {
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	type QuantityTerm,
	type Term,
	toIgnoredTerm,
} from './term';
import {
	CHANGE_PREFIXES,
	CHANGE_SUFFIXES,
	CONJUNCTIONS,
	DETERMINERS,
	HYPOTHETICAL_WORDS,
	INDEX_WORDS,
	LABEL_SEPARATORS,
	LOCATIVE_PREPOSITIONS,
	QUALIFIERS,
} from './vocabulary';

/** Returns the text of a word that is not a label: a topic's own labels override the vocabulary. */
function getWord(terms: readonly Term[], index: number): string {
	const term = terms[index];
	return term?.kind === 'word' ? term.text : '';
}

/** "V60", "US-05", "day 3", "no. 7730214". */
function isIdentifier(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	if (
		!isBareNumber(term) ||
		term.value.scale !== undefined ||
		['/', 'x'].includes(getText(terms, index + 1))
	)
		return false;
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

/** "Down 2 kg", "up from 80", "2 kg lighter", "(was 80)". */
function isChange(terms: readonly Term[], index: number): boolean {
	const previousWord = getWord(terms, index - 1);
	if (previousWord === 'from') return CHANGE_PREFIXES.has(getWord(terms, index - 2));
	if (previousWord === 'was') return isClauseBoundary(terms[index - 2]) && index > 1;
	if (previousWord === 'than') return !['more', 'less'].includes(getWord(terms, index - 2));
	if (CHANGE_SUFFIXES.has(getWord(terms, index + 1)))
		return !isContentWord(terms[index + 2]) && terms[index + 2]?.kind !== 'label';
	const isFrequency =
		['times', 'x'].includes(getText(terms, index + 1)) || /ce$/.test(getText(terms, index));
	const isPhrasalVerb =
		['up', 'down'].includes(previousWord) && /(?:ed|woke)$/.test(getText(terms, index - 2));
	return CHANGE_PREFIXES.has(previousWord) && !isFrequency && !isPhrasalVerb;
}

/** "Moved to a 15 cm pot", "a new 58 mm tamper". */
function isEquipmentSize(terms: readonly Term[], index: number, term: QuantityTerm): boolean {
	const nextTerm = terms[index + 1];
	if ((nextTerm?.kind === 'label' && !nextTerm.value.isPartial) || isBareNumber(term))
		return false;
	if (getWord(terms, index - 1) === 'new') return isContentWord(terms[index + 1]);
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

/** Returns `terms` without the identifiers, goals, changes and sizes that measure no field. */
export function ignoreDistractors(terms: readonly Term[]): Term[] {
	let isHypothetical = false;
	return terms.map((term, index) => {
		if (term.kind === 'word' || term.kind === 'symbol') {
			if (isClauseBoundary(term) || CONJUNCTIONS.has(term.text)) isHypothetical = false;
			if (HYPOTHETICAL_WORDS.has(term.text)) isHypothetical = true;
			return term;
		}
		if (isHypothetical) {
			isHypothetical =
				term.kind !== 'quantity' || ['/', 'x'].includes(getText(terms, index + 1));
			return toIgnoredTerm(term);
		}
		if (term.kind !== 'quantity') return term;
		const isDistractor =
			isIdentifier(terms, index, term) ||
			isChange(terms, index) ||
			isEquipmentSize(terms, index, term) ||
			isOtherStatistic(terms, index, term);
		return isDistractor ? toIgnoredTerm(term) : term;
	});
}
