import * as english from '@/domain/parser/languages/english';
import { isUnknownWord, type NoteContext } from '@/domain/parser/note/note-context';
import { type Feature, listActiveFeatures } from '@/domain/parser/note/score/feature-weights';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	skipTerms,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** The terms around a quantity, each list ordered from the nearest term to the farthest. */
interface Surroundings {
	/** Back to the start of the clause, or to a word that marks the present. */
	readonly before: readonly Term[];
	/** Up to the end of the clause; empty if another quantity follows in it. */
	readonly after: readonly Term[];
}

/** In terms. Bounds the work for each quantity of a long clause. */
const MAX_CUE_DISTANCE = 12;
const MAX_UNKNOWN_UNIT_LENGTH = 4;

function hasWord(terms: readonly Term[], words: ReadonlySet<string>): boolean {
	return terms.some(({ kind, text }) => kind !== 'label' && words.has(text));
}

function takeUntil(terms: readonly Term[], isEnd: (term: Term) => boolean): readonly Term[] {
	const endIndex = terms.findIndex(isEnd);
	return endIndex < 0 ? terms : terms.slice(0, endIndex);
}

function isQuantity({ kind }: Term): boolean {
	return kind === 'quantity';
}

function isPastTime(term: Term, { referenceTime }: NoteContext): boolean {
	if (term.kind !== 'date') return english.PAST_WORDS.has(term.text);
	return term.text !== 'last_night' && term.value.getDate() !== referenceTime.getDate();
}

/** `firstIndex` and `lastIndex` bound a notation such as "120/80", whose values share their cues. */
function getSurroundings(
	terms: readonly Term[],
	firstIndex: number,
	lastIndex: number,
): Surroundings {
	const before = takeUntil(
		terms.slice(Math.max(firstIndex - MAX_CUE_DISTANCE, 0), firstIndex).reverse(),
		isClauseBoundary,
	);
	const after = takeUntil(
		terms.slice(lastIndex + 1, lastIndex + 1 + MAX_CUE_DISTANCE),
		isClauseBoundary,
	);
	const presentIndex = before.findIndex(({ text }) => english.PRESENT_WORDS.has(text));
	const endsEarlierValue = presentIndex >= 0 && before.slice(presentIndex).some(isQuantity);
	return {
		before: endsEarlierValue ? before.slice(0, presentIndex + 1) : before,
		after: after.some(isQuantity) ? [] : after,
	};
}

function isInFutureSentence(terms: readonly Term[], index: number): boolean {
	const startIndex =
		1 + skipTerms(terms, index, -1, ({ text }) => !english.SENTENCE_SEPARATORS.has(text));
	return (
		english.FUTURE_WORDS.has(getText(terms, startIndex)) &&
		!english.COPULAS.has(getText(terms, startIndex + 1))
	);
}

/** Returns what the words around a quantity tell about whether it was measured for this entry. */
export function listCues(
	terms: readonly Term[],
	firstIndex: number,
	lastIndex: number,
	context: NoteContext,
): Feature[] {
	const { before, after } = getSurroundings(terms, firstIndex, lastIndex);
	const ownBefore = takeUntil(before, isQuantity);
	const previous = ownBefore.slice(0, 1);
	const suffixIndex = lastIndex + (getLabelledField(terms[lastIndex + 1]) ? 2 : 1);
	const suffix =
		terms[suffixIndex + 1]?.kind === 'quantity'
			? []
			: terms.slice(suffixIndex, suffixIndex + 1);
	const suffixEndsPhrase =
		!isContentWord(terms[suffixIndex + 1]) &&
		!english.HOUR_BY_PART_OF_DAY.has(getText(terms, suffixIndex + 1));
	const intentionScope = takeUntil(ownBefore, (term) => hasWord([term], english.INTENTION_WORDS));
	const followsValue = terms.findIndex(isQuantity) < firstIndex;
	const precedesValue = terms.findLastIndex(isQuantity) > lastIndex;
	const hasPastPrefix = ownBefore.some((term) => isPastTime(term, context));
	const nearAfter = takeUntil(
		after,
		(term) =>
			isContentWord(term) ||
			english.COMPARISON_WORDS.has(term.text) ||
			['as', 'since', 'after'].includes(term.text),
	);
	return listActiveFeatures({
		plan:
			hasWord(before, english.PLAN_WORDS) ||
			(after.length <= 2 &&
				hasWord(after, english.PLAN_WORDS) &&
				hasWord(suffix, english.PLAN_WORDS)) ||
			isInFutureSentence(terms, firstIndex),
		intention: hasWord(before, english.INTENTION_WORDS),
		adjacentIntention:
			intentionScope.length < ownBefore.length &&
			intentionScope.filter(isContentWord).length <= 1 &&
			firstIndex === lastIndex &&
			!terms.slice(lastIndex + 1, lastIndex + 4).some(isQuantity),
		negation: hasWord(ownBefore, english.VERB_NEGATIONS),
		comparison: hasWord(
			ownBefore
				.filter(
					({ text }) =>
						!english.DETERMINERS.has(text) &&
						text !== 'of' &&
						text !== 'with' &&
						text !== 'to',
				)
				.slice(0, 1),
			english.COMPARISON_WORDS,
		),
		pastTime: nearAfter.some((term) => english.PAST_WORDS.has(term.text)),
		otherDay:
			(followsValue || precedesValue) &&
			(nearAfter.some((term) => isPastTime(term, context)) ||
				(hasPastPrefix && followsValue) ||
				(ownBefore.length === before.length && before.at(-1)?.text === 'was')),
		periodTotal:
			hasWord(ownBefore, english.PERIOD_TOTAL_WORDS) ||
			hasWord(nearAfter, english.PERIOD_TOTAL_WORDS),
		otherPerson:
			hasWord(before, english.OTHER_PERSON_WORDS) &&
			!before.some(({ text }) => text === 'with') &&
			!hasWord(
				takeUntil(before, ({ text }) => english.OTHER_PERSON_WORDS.has(text)),
				english.FIRST_PERSON_WORDS,
			),
		change:
			(hasWord(previous, english.CHANGE_PREFIXES) &&
				!isContentWord(ownBefore[1]) &&
				ownBefore[1]?.kind !== 'name') ||
			hasWord(previous, english.BOUND_PREFIXES) ||
			(hasWord(suffix, english.CHANGE_SUFFIXES) && suffixEndsPhrase),
		otherStatistic:
			hasWord(
				ownBefore.filter(({ kind }) => kind !== 'symbol').slice(0, 1),
				english.QUALIFIERS,
			) ||
			(hasWord(suffix, english.QUALIFIERS) && terms[suffixIndex + 1]?.kind !== 'label'),
		presentTime:
			hasWord(ownBefore, english.PRESENT_WORDS) || hasWord(nearAfter, english.PRESENT_WORDS),
		total: hasWord(ownBefore, english.TOTAL_WORDS) || hasWord(nearAfter, english.TOTAL_WORDS),
	});
}

/** Returns whether the word after a bare number looks like a unit: "150mA", "2 mmol/l". */
export function hasUnknownUnit(terms: readonly Term[], index: number): boolean {
	const next = terms[index + 1];
	if (!isBareNumber(terms[index]) || !next || !isContentWord(next)) return false;
	const isSymbol =
		next.isAttached || (next.text.length <= 2 && terms[index + 2]?.kind !== 'quantity');
	return (
		next.text.length <= MAX_UNKNOWN_UNIT_LENGTH &&
		(isSymbol || getText(terms, index + 2) === '/')
	);
}

/** Returns what the words around a quantity without a label tell about what it measures. */
export function listUnlabelledCues(
	terms: readonly Term[],
	index: number,
	usesLabels: boolean,
	context: NoteContext,
): Feature[] {
	const term = terms[index];
	if (term?.kind !== 'quantity') return [];
	const before = takeUntil(getSurroundings(terms, index, index).before, isQuantity);
	const previousText = getText(before, 0);
	const nounIndex = index + (getText(terms, index + 1) === 'of' ? 2 : 1);
	const precedesNoun =
		(isUnknownWord(terms[nounIndex], context) ||
			(terms[nounIndex]?.kind === 'name' && term.value.notation === 'unit')) &&
		!isBareNumber(terms[nounIndex + 1]);
	const followsWord = isUnknownWord(
		before[english.LABEL_SEPARATORS.has(previousText) ? 1 : 0],
		context,
	);
	const hasUnknownWord = before.some((word) => isUnknownWord(word, context));
	const isBare = isBareNumber(term);
	const number = getTypedNumber(term);
	return listActiveFeatures({
		identifier:
			isBare &&
			(english.INDEX_WORDS.has(previousText) ||
				(term.isAttached && followsWord) ||
				term.text === 'one'),
		hourOfDay:
			isBare &&
			english.CLOCK_PREFIXES.has(previousText) &&
			Number.isInteger(number) &&
			number <= 12,
		factor: previousText === 'x' || getText(terms, index + 1) === 'x',
		countOfOtherNoun: isBare && precedesNoun && Number.isInteger(number),
		amountOfOtherNoun: !isBare && precedesNoun,
		numberAfterOtherWord: isBare && followsWord,

		unknownLabel: usesLabels && ((followsWord && before.length <= 3) || precedesNoun),
		otherSubject: hasWord(before, english.COPULAS) && hasUnknownWord,
		otherActivity:
			hasWord(before, english.OTHER_ACTIVITY_WORDS) ||
			hasWord(terms.slice(index + 1, index + 2), english.OTHER_ACTIVITY_WORDS),

		itemSize:
			precedesNoun &&
			(english.DETERMINERS.has(previousText) ||
				english.SMALL_NUMBERS.has(getText(terms, index - 1))),
		wholeClause:
			!hasUnknownWord &&
			!precedesNoun &&
			isClauseBoundary(terms[index - 1 - before.length]) &&
			isClauseBoundary(
				terms[
					skipTerms(
						terms,
						index + 1,
						1,
						(next) =>
							!isClauseBoundary(next) &&
							!isQuantity(next) &&
							!isUnknownWord(next, context),
					)
				],
			),
	});
}
