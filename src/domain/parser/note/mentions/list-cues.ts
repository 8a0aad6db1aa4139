import { group } from 'd3-array';

import * as english from '@/domain/parser/languages/english';
import {
	findFieldByRole,
	isUnknownWord,
	type NoteContext,
} from '@/domain/parser/note/note-context';
import { type Feature, listActiveFeatures } from '@/domain/parser/note/score/feature-weights';
import {
	getLabelledField,
	getTypedNumber,
	isBareNumber,
	isClauseBoundary,
	isContentWord,
	isQuantity,
	skipTerms,
	type Term,
} from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** The parts of a sentence around a value. */
type Scope =
	'sentenceStart' | 'clause' | 'subject' | 'before' | 'verb' | 'prefix' | 'suffix' | 'after';

/** A cue holds if one of its words is in one of its scopes. */
const CUE_RULES: readonly (readonly [Feature, ReadonlySet<string>, ...Scope[]])[] = [
	['plan', english.PLAN_WORDS, 'clause', 'suffix'],
	['plan', english.FUTURE_WORDS, 'sentenceStart'],
	['weakCue', english.INTENTION_WORDS, 'clause'],
	['weakCue', english.WEAK_CHANGE_PREFIXES, 'prefix'],
	['weakCue', english.SEQUENCE_PREPOSITIONS, 'before', 'suffix'],
	['hypothetical', english.INTENTION_WORDS, 'verb'],
	['hypothetical', english.VERB_NEGATIONS, 'before'],
	['otherValue', english.COMPARISON_WORDS, 'prefix'],
	['otherValue', english.PAST_WORDS, 'after'],
	['otherValue', english.OTHER_PERSON_WORDS, 'subject'],
	['otherDay', english.ORIGIN_PREFIXES, 'prefix'],
	['change', english.CHANGE_PREFIXES, 'prefix'],
	['change', english.CHANGE_SUFFIXES, 'suffix'],
	['otherStatistic', english.QUALIFIERS, 'prefix', 'suffix'],
	['otherStatistic', english.PERIOD_TOTAL_WORDS, 'before', 'after'],
	['presentValue', english.PRESENT_WORDS, 'before', 'after'],
	['presentValue', english.TOTAL_WORDS, 'before', 'after'],
];
const RULES_BY_WORD = group(
	CUE_RULES.flatMap(([cue, words, ...scopes]) =>
		[...words].map((word) => ({ word, cue, scopes })),
	),
	({ word }) => word,
);
/** In terms. Bounds the work for each quantity of a long sentence. */
const MAX_CUE_DISTANCE = 14;
const MAX_UNKNOWN_UNIT_LENGTH = 4;

function takeUntil(
	terms: readonly Term[],
	isEnd: (term: Term, index: number) => boolean,
): readonly Term[] {
	const endIndex = terms.findIndex(isEnd);
	return endIndex < 0 ? terms : terms.slice(0, endIndex);
}

/** `earlier` and `later` are the terms on each side of a value, the nearest first. */
function getScopes(
	earlier: readonly Term[],
	later: readonly Term[],
): Record<Scope, readonly Term[]> {
	// "Got" ends the scope of "target" in "target 36, got 38".
	const clause = takeUntil(
		earlier,
		(term, index) =>
			isClauseBoundary(term) ||
			(isQuantity(term) && english.PRESENT_WORDS.has(getText(earlier, index - 1))),
	);
	const before = takeUntil(clause, isQuantity);
	const rest = takeUntil(later, isClauseBoundary);
	const [suffix, afterSuffix] = rest.slice(getLabelledField(rest[0]) ? 1 : 0);
	const isModifier =
		rest.some(isQuantity) ||
		isContentWord(afterSuffix) ||
		afterSuffix?.kind === 'name' ||
		(afterSuffix?.kind === 'label' && !getLabelledField(afterSuffix)) ||
		english.HOUR_BY_PART_OF_DAY.has(afterSuffix?.text ?? '');
	// The "up" of "warm up 2 km" belongs to the word before it.
	const isParticle =
		['up', 'down', '+'].includes(getText(before, 0)) &&
		(isContentWord(before[1]) || before[1]?.kind === 'name');
	const verbIndex = before.findIndex(isContentWord);
	return {
		sentenceStart: takeUntil(
			earlier,
			({ text }) => english.SENTENCE_SEPARATORS.has(text) || english.COPULAS.has(text),
		).slice(-1),
		clause,
		subject: clause.some(({ text }) => text === 'with')
			? []
			: takeUntil(clause, ({ text }) => english.FIRST_PERSON_WORDS.has(text)),
		before,
		verb: later.slice(0, 3).some(isQuantity)
			? []
			: takeUntil(
					before,
					(term, index) =>
						(index > verbIndex && isContentWord(term)) ||
						(term.kind === 'label' && !term.value.numericField),
				),
		prefix: isParticle
			? []
			: before.slice(0, [':', 'of', 'was'].includes(getText(before, 0)) ? 2 : 1),
		// After a run, "faster than" compares the whole entry.
		suffix: suffix && !isModifier && !isQuantity(earlier[0]) ? [suffix] : [],
		after: rest.some(isQuantity)
			? []
			: takeUntil(
					rest,
					(term) => isContentWord(term) || english.OTHER_TIME_PREFIXES.has(term.text),
				),
	};
}

/**
 * Returns what the words around a value tell about whether it was measured for this entry.
 * `firstIndex` and `lastIndex` bound a notation such as "120/80", whose values share their cues.
 */
export function listCues(
	terms: readonly Term[],
	firstIndex: number,
	lastIndex: number,
	{ referenceTime }: NoteContext,
): Feature[] {
	const earlier = terms.slice(Math.max(firstIndex - MAX_CUE_DISTANCE, 0), firstIndex).reverse();
	const later = terms.slice(lastIndex + 1, lastIndex + 1 + MAX_CUE_DISTANCE);
	const value = terms[lastIndex];
	const isDuration = isQuantity(value) && value.value.readings[0]?.unit?.dimension === 'time';
	const cueTerms = earlier.concat(later).filter(({ kind, text }) => {
		if (kind === 'label' || (english.DURATION_CUE_WORDS.has(text) && !isDuration)) return false;
		return kind === 'date' || text === 'was' || RULES_BY_WORD.has(text);
	});
	if (cueTerms.length === 0) return [];

	const termsByScope = getScopes(earlier, later);
	const cues = cueTerms.flatMap((term) =>
		(RULES_BY_WORD.get(term.text) ?? [])
			.filter(({ scopes }) => scopes.some((scope) => termsByScope[scope].includes(term)))
			.map(({ cue }) => cue),
	);
	// A past time before the note's first value dates the entry; elsewhere it sets a value apart.
	const { clause, before, after } = termsByScope;
	const isPast = (term: Term): boolean =>
		term.kind === 'date'
			? term.text !== 'last_night' && term.value.getDate() !== referenceTime.getDate()
			: english.PAST_WORDS.has(term.text);
	const hasLaterUpdate = later.some(
		({ text }, index) =>
			english.PRESENT_TIME_WORDS.has(text) && later.slice(index).some(isQuantity),
	);
	const hasOtherValue = earlier.some(isQuantity) || later.some(isQuantity);
	if (
		((earlier.some(isQuantity) || hasLaterUpdate) && before.some(isPast)) ||
		(hasOtherValue &&
			(after.some(isPast) || (clause.at(-1)?.text === 'was' && before === clause)))
	)
		cues.push('otherDay');
	// "Up 3 times" is no change, and the plus of "15 km +520 m" rather joins two values.
	const isFrequency = isQuantity(value) && value.value.isFrequency;
	const isAddend =
		getText(earlier, 0) === '+' && !isBareNumber(value) && earlier.some(isQuantity);
	return [...new Set(cues)].flatMap((cue) => {
		if (cue !== 'change') return cue;
		if (isFrequency) return [];
		return isAddend ? 'weakCue' : cue;
	});
}

/** Returns whether the word after a bare number looks like a unit: "150mA", "2 mmol/l". */
export function hasUnknownUnit(
	terms: readonly Term[],
	index: number,
	context: NoteContext,
): boolean {
	const next = terms[index + 1];
	if (!isBareNumber(terms[index]) || !next || !isUnknownWord(next, context)) return false;
	const isSymbol =
		next.isAttached ||
		(next.text.length <= 2 &&
			!isQuantity(terms[index + 2]) &&
			getText(terms, index + 2) !== ':');
	return (
		next.text.length <= MAX_UNKNOWN_UNIT_LENGTH &&
		(isSymbol || getText(terms, index + 2) === '/')
	);
}

/** Returns what the words around a quantity without a label tell about what it measures. */
export function listUnlabelledCues(
	terms: readonly Term[],
	index: number,
	context: NoteContext,
): Feature[] {
	const term = terms[index];
	if (!isQuantity(term) || term.value.isFrequency) return [];
	const isNeutral = (other: Term): boolean =>
		!isClauseBoundary(other) && !isQuantity(other) && !isUnknownWord(other, context);
	const subjectIndex = skipTerms(terms, index - 1, -1, isNeutral);
	const hasSubject = isUnknownWord(terms[subjectIndex], context);
	const previousText = getText(terms, index - 1);
	const nounIndex = index + (getText(terms, index + 1) === 'of' ? 2 : 1);
	const isBare = isBareNumber(term);
	// A name is a noun for a count before it ("2 eggs") and for a mass beside it ("salmon 150g").
	const noun = terms[nounIndex];
	const unit = term.value.readings[0]?.unit;
	const isPortion = unit?.dimension === 'mass' && !findFieldByRole(context, 'load');
	const isRoute = unit?.symbol === 'km' || unit?.symbol === 'mi';
	const isNoun =
		isUnknownWord(noun, context) ||
		(noun?.kind === 'name' && (isPortion || (isBare && !noun.value.field.choices)));
	const precedesNoun = isNoun && !term.value.scale && !isBareNumber(terms[nounIndex + 1]);
	const isInteger = isBare && Number.isInteger(getTypedNumber(term));
	return listActiveFeatures({
		identifier:
			[previousText, getText(terms, index + 1)].includes('x') ||
			(isBare &&
				((english.INDEX_WORDS.has(previousText) && !term.text.includes('.')) ||
					(term.isAttached && hasSubject && subjectIndex === index - 1) ||
					term.text === 'one')),
		hourOfDay:
			isInteger && english.CLOCK_PREFIXES.has(previousText) && getTypedNumber(term) <= 12,
		countOfOtherNoun: isInteger && precedesNoun,
		amountOfOtherNoun:
			!isBare && (precedesNoun || (isPortion && terms[index - 1]?.kind === 'name')),
		otherSubject:
			hasSubject &&
			(english.OTHER_ACTIVITY_WORDS.has(getText(terms, subjectIndex)) ||
				english.COPULAS.has(getText(terms, subjectIndex + 1))),
		itemSize:
			precedesNoun &&
			!isRoute &&
			(english.DEFINITE_DETERMINERS.has(previousText) ||
				english.SMALL_NUMBERS.has(previousText)),
		wholeClause:
			!hasSubject &&
			!precedesNoun &&
			isClauseBoundary(terms[skipTerms(terms, index + 1, 1, isNeutral)]),
	});
}
