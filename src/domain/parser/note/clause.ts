import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import {
	getSuffixIndex,
	getTypedNumber,
	isBareNumber,
	isContentWord,
	isPluralNoun,
	isVerb,
	type Term,
} from './term';
import { HOUR_PREFIXES, TOTAL_WORDS } from './vocabulary/cue-words';
import {
	CIRCUMSTANCE_WORDS,
	CLAUSE_SEPARATORS,
	CONJUNCTIONS,
	FREQUENCY_WORDS,
} from './vocabulary/word-classes';

/** Bounds each search for a value's context, so that parsing takes linear time. */
const MAX_PHRASE_TERM_COUNT = 8;
const READING_VERBS = createWordSet('say says reads shows showed');
const TUPLE_OPERATORS = createWordSet('/ x');

/** Returns whether `term` is punctuation between clauses, a conjunction, or outside the note. */
export function endsClause(term: Term | undefined): boolean {
	return !term || CLAUSE_SEPARATORS.has(term.text) || CONJUNCTIONS.has(term.text);
}

/** Returns the index after the quantity at `index` and those joined to it: "120/80", "3x8". */
export function findTupleEnd(terms: readonly Term[], index: number): number {
	let endIndex = index + 1;
	while (
		endIndex < index + MAX_PHRASE_TERM_COUNT &&
		TUPLE_OPERATORS.has(getText(terms, endIndex)) &&
		terms[endIndex + 1]?.kind === 'quantity'
	)
		endIndex += 2;
	return endIndex;
}

/** Returns the words between `index` and the start (`step` -1) or end (1) of its phrase, nearest first. */
export function listAdjacentWords(terms: readonly Term[], index: number, step: -1 | 1): Term[] {
	const words: Term[] = [];
	for (let distance = 1; distance <= MAX_PHRASE_TERM_COUNT; distance += 1) {
		const term = terms[index + step * distance];
		if (term?.text === ':') continue;
		if (term?.kind !== 'word' || CONJUNCTIONS.has(term.text)) break;
		words.push(term);
	}
	return words;
}

/** Returns the nearest content word of the clause before (`step` -1) or after (1) `index`. */
export function findContentWord(
	terms: readonly Term[],
	index: number,
	step: -1 | 1,
): Term | undefined {
	return listAdjacentWords(terms, index, step).find(isContentWord);
}

/** "200 g chicken" or "200 g of chicken", but not "8 km cadence 172". */
export function precedesNoun(terms: readonly Term[], index: number): boolean {
	const nounIndex = getText(terms, index + 1) === 'of' ? index + 2 : index + 1;
	const noun = terms[nounIndex];
	// "Pool" is no label of "Pool temperature" in "25 m pool".
	if (noun?.kind === 'label') return noun.value.isPartial && endsClause(terms[nounIndex + 1]);
	return noun?.kind === 'word' && isContentWord(noun) && !isBareNumber(terms[nounIndex + 1]);
}

/** "Up at 6" and "until 11" state a time of day. */
export function isHourOfDay(terms: readonly Term[], index: number): boolean {
	const term = terms[index];
	if (term?.kind !== 'quantity' || !isBareNumber(term) || term.value.scale !== undefined)
		return false;
	const hour = getTypedNumber(term);
	return (
		HOUR_PREFIXES.has(getText(terms, index - 1)) &&
		hour <= 12 &&
		(Number.isInteger(hour) || /\.[0-5][05]$/.test(term.text))
	);
}

/**
 * Returns whether the clause of the quantity at `index` leaves unsaid what it measures, as in
 * "back to 19 now" or "only managed 9". The subject then comes from earlier in the note.
 */
export function lacksSubject(terms: readonly Term[], index: number): boolean {
	// The word before "says" is an instrument: "scales say 79.6".
	const isReading = READING_VERBS.has(getText(terms, index - 1));
	if ((findContentWord(terms, index, -1) && !isReading) || isHourOfDay(terms, index))
		return false;
	const nextTerm = terms[index + 1];
	if (nextTerm?.kind === 'label')
		return (
			terms[index + 2]?.kind === 'quantity' ||
			(!nextTerm.value.numericField && !isPluralNoun(nextTerm))
		);
	if (CIRCUMSTANCE_WORDS.has(getText(terms, index + 1))) return true;
	// A participle describes the measurement: "72.8 fasted".
	if (isVerb(nextTerm) && endsClause(terms[index + 2])) return true;
	return !findContentWord(terms, index, 1);
}

/** "Twice", "3 times" or "3x". */
export function isFrequency(terms: readonly Term[], index: number): boolean {
	const nextText = getText(terms, index + 1);
	const isMultiplier = nextText === 'x' && terms[index + 2]?.kind !== 'quantity';
	return isMultiplier || nextText === 'times' || FREQUENCY_WORDS.has(getText(terms, index));
}

/** Ranks the values that compete for one field: a current one, a total, any other, an earlier one. */
export function rankValue(terms: readonly Term[], index: number): number {
	const term = terms[index];
	const occasion = term?.kind === 'quantity' ? term.value.occasion : undefined;
	if (occasion) return occasion === 'current' ? 3 : 0;
	const isTotal = [index - 1, getSuffixIndex(terms, index)].some((wordIndex) =>
		TOTAL_WORDS.has(getText(terms, wordIndex)),
	);
	return isTotal ? 2 : 1;
}
