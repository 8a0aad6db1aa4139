import { isSameDay } from 'date-fns/isSameDay';

import { endsClause, findTupleEnd } from '@/domain/parser/note/clause';
import type { NoteContext } from '@/domain/parser/note/note-context';
import {
	getSuffixIndex,
	isContentWord,
	isVerb,
	type Term,
	toIgnoredTerm,
} from '@/domain/parser/note/term';
import {
	FUTURE_WORDS,
	type Occasion,
	OCCASION_BY_WORD,
	OTHER_PERSON_WORDS,
	PLAN_WORDS,
	REFERENCE_WORDS,
} from '@/domain/parser/note/vocabulary/cue-words';
import { DETERMINERS, SENTENCE_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import { MONTH_INDEXES } from '@/domain/parser/readers/date-words';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** The terms that a cue such as "will", "goal" or "yesterday" applies to. */
interface Scope {
	readonly occasion: Occasion;
	readonly extent: 'sentence' | 'clause' | 'value';
	/** The cue is a time, which the next time replaces: "yesterday 7 today 5". */
	readonly isTime: boolean;
	readonly hasValue?: boolean;
}

const REPORT_WORDS = createWordSet('but so did got today tonight now');
const PARTICIPANT_PRONOUNS = createWordSet('i me my we us him her them');
const VALUE_OPERATORS = createWordSet('/ x @ at in for');

/** Returns the occasion that a date or a word of time denotes. */
function getOccasion(term: Term | undefined, referenceTime: Date): Occasion | undefined {
	if (term?.kind === 'word') return OCCASION_BY_WORD.get(term.text);
	// A note written in the morning often has last night as its subject.
	if (term?.kind !== 'date' || term.text === 'last_night') return undefined;
	if (isSameDay(term.value, referenceTime)) return 'current';
	return term.value < referenceTime ? 'earlier' : 'other';
}

/** Reads the cue after a value: "80 kg last week", "5 on Thursday", "11 before", "85 kg goal". */
function findTrailingOccasion(
	terms: readonly Term[],
	valueIndex: number,
	scope: Scope | undefined,
	referenceTime: Date,
): Occasion | undefined {
	const suffixIndex = getSuffixIndex(terms, findTupleEnd(terms, valueIndex) - 1);
	const hasPreposition = ['on', 'in'].includes(getText(terms, suffixIndex));
	const index = suffixIndex + (hasPreposition ? 1 : 0);
	const term = terms[index];
	const isLast = endsClause(terms[index + 1]);
	if (scope && !(scope.isTime && isLast)) return undefined;
	if (term?.kind === 'word' && isLast) {
		if (term.text === 'before' || (hasPreposition && MONTH_INDEXES.has(term.text)))
			return 'earlier';
		if (REFERENCE_WORDS.has(term.text) && !hasPreposition && term.text !== 'instead')
			return 'other';
	}
	return getOccasion(term, referenceTime);
}

/** A sentence of plans ends at a report: "tomorrow is a rest day, ran 10 km". */
function endsScope(terms: readonly Term[], index: number, term: Term, scope: Scope): boolean {
	const { text } = term;
	// "And" continues a list of planned values, but ends the plan in "need new shoes and ran 10 km".
	if (scope.extent !== 'sentence') return endsClause(term) && !(text === 'and' && scope.hasValue);
	const isPastTense = isVerb(term) && !text.endsWith('ing') && endsClause(terms[index - 1]);
	return SENTENCE_SEPARATORS.has(text) || REPORT_WORDS.has(text) || isPastTense;
}

/** "My sister ran 10 km", unlike "with my sister 10 km" or "my sister timed me at 52:10". */
function isOtherPerson(terms: readonly Term[], index: number): boolean {
	return (
		OTHER_PERSON_WORDS.has(getText(terms, index)) &&
		endsClause(terms[index - (DETERMINERS.has(getText(terms, index - 1)) ? 2 : 1)]) &&
		!endsClause(terms[index + 1]) &&
		(getText(terms, index + 1) === 'next_to' ||
			!PARTICIPANT_PRONOUNS.has(getText(terms, index + 2)))
	);
}

/** Returns the scope that a cue at `index` opens. `scope` is that of an earlier time in the clause. */
function openScope(
	terms: readonly Term[],
	index: number,
	term: Term,
	scope: Scope | undefined,
	referenceTime: Date,
): Scope | undefined {
	const { text } = term;
	if (PLAN_WORDS.has(text) || isOtherPerson(terms, index)) {
		const opensSentence = index === 0 || SENTENCE_SEPARATORS.has(getText(terms, index - 1));
		const extent = opensSentence && FUTURE_WORDS.has(text) ? 'sentence' : 'clause';
		return { occasion: 'other', extent, isTime: false };
	}
	if (REFERENCE_WORDS.has(text)) return { occasion: 'other', extent: 'value', isTime: false };

	const occasion = getOccasion(term, referenceTime);
	if (!occasion) return undefined;
	const followsLabel =
		terms[index - 1]?.kind === 'label' &&
		!isContentWord(terms[index - 1]) &&
		terms[index - 2]?.kind !== 'quantity';
	// Elsewhere a past time is a comparison: "same as yesterday 18 g".
	const isCue =
		occasion === 'current' ||
		scope?.hasValue === true ||
		followsLabel ||
		endsClause(terms[index - 1]);
	return isCue ? { occasion, extent: 'clause', isTime: true } : undefined;
}

/** Returns the scope after `term`. */
function updateScope(
	terms: readonly Term[],
	index: number,
	term: Term,
	scope: Scope | undefined,
	referenceTime: Date,
): Scope | undefined {
	if (scope && endsScope(terms, index, term, scope)) return undefined;
	if (term.kind === 'word' || term.kind === 'date')
		return scope?.isTime === false
			? scope
			: (openScope(terms, index, term, scope, referenceTime) ?? scope);
	if (!scope) return undefined;
	if (term.text === ':' && !scope.isTime && scope.extent === 'clause')
		return { ...scope, extent: 'sentence' };
	if (term.kind !== 'quantity') return scope;
	const isContinued =
		VALUE_OPERATORS.has(getText(terms, index + 1)) && terms[index + 2]?.kind === 'quantity';
	return scope.extent === 'value' && !isContinued ? undefined : { ...scope, hasValue: true };
}

/**
 * Sets the `occasion` of each quantity that has a cue before it in its clause, or directly after it.
 * Ignores the dates, booleans and zeros of other occasions: "need milk". A numeric field's label
 * stays, because it says what a later value measures: "goal weight 80, now 84".
 */
export function markOccasions(terms: readonly Term[], { referenceTime }: NoteContext): Term[] {
	let nextScope: Scope | undefined;
	return terms.map((term, index) => {
		const scope = nextScope;
		nextScope = updateScope(terms, index, term, scope, referenceTime);
		if (term.kind === 'date' || term.text === 'no')
			return scope?.occasion === 'other' ? toIgnoredTerm(term) : term;
		const isBoolean = term.kind === 'label' && term.value.field.type === 'bool';
		if (term.kind !== 'quantity' && !isBoolean) return term;

		const occasion =
			findTrailingOccasion(terms, index, scope, referenceTime) ?? scope?.occasion;
		if (term.kind !== 'quantity') return occasion === 'other' ? toIgnoredTerm(term) : term;
		return occasion ? { ...term, value: { ...term.value, occasion } } : term;
	});
}

/** Ignores the values of other occasions, and earlier ones if the note also speaks of the present. */
export function ignoreOtherOccasions(
	terms: readonly Term[],
	{ referenceTime }: NoteContext,
): Term[] {
	// A leading date is the entry's own, unless a value contradicts it: "Tuesday 5 km, legs fine now".
	const hasEntryDate = terms[0]?.kind === 'date';
	const mentionsPresent = terms.some((term) =>
		term.kind === 'quantity'
			? term.value.occasion === 'current'
			: !hasEntryDate && getOccasion(term, referenceTime) === 'current',
	);
	return terms.map((term) => {
		if (term.kind !== 'quantity') return term;
		const { occasion } = term.value;
		return occasion === 'other' || (occasion === 'earlier' && mentionsPresent)
			? toIgnoredTerm(term)
			: term;
	});
}
