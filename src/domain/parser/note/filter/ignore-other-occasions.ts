import { getSuffixIndex, type Term, toIgnoredTerm } from '@/domain/parser/note/term';
import { PLAN_WORDS, REFERENCE_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import {
	CLAUSE_SEPARATORS,
	CONJUNCTIONS,
	PRESENT_WORDS,
	SENTENCE_SEPARATORS,
	TIME_WORDS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

const PERIODS = createWordSet('week month year time session batch');
const TOTAL_PERIODS = createWordSet('month season year');
/** Sources of instructions: "the manual says 36". */
const SOURCE_WORDS = createWordSet(
	'manual recipe instructions label pattern guide spec packet pack bottle tin bag box book doctor nurse vet coach',
);
const REPORTING_VERBS = createWordSet('says say said calls suggests suggested');
const MARKER_WORDS = new Set([
	...SOURCE_WORDS,
	...REPORTING_VERBS,
	...PLAN_WORDS,
	...REFERENCE_WORDS,
	'going',
	'last',
	'yesterday',
]);
const VALUE_OPERATORS = createWordSet('/ x @ at in for');

/** What a marker hides: the rest of its sentence or clause, or everything up to its value. */
type Scope = 'sentence' | 'clause' | 'value' | 'past-value';

/** Returns the number of terms in a "last week" at `index`, or in a "yesterday" that is compared with today. */
export function measurePastMarker(
	terms: readonly Term[],
	index: number,
	mentionsPresent: boolean,
): number {
	const text = getText(terms, index);
	if (text === 'last') return PERIODS.has(getText(terms, index + 1)) ? 2 : 0;
	return text === 'yesterday' && mentionsPresent ? 1 : 0;
}

/** Recognises "going to add", but not "before going to bed" or "next to the river". */
function startsPlan(terms: readonly Term[], index: number, word: string): boolean {
	if (SOURCE_WORDS.has(word)) return REPORTING_VERBS.has(getText(terms, index + 1));
	const precedesTo = getText(terms, index + 1) === 'to';
	if (REPORTING_VERBS.has(word)) return precedesTo;
	if (word === 'going') return precedesTo && !TIME_WORDS.has(getText(terms, index - 1));
	return word === 'next' ? !precedesTo : PLAN_WORDS.has(word);
}

function getScope(
	terms: readonly Term[],
	index: number,
	term: Term,
	mentionsPresent: boolean,
): Scope | undefined {
	if (measurePastMarker(terms, index, mentionsPresent) > 0) {
		const previousTerm = terms[index - 1];
		const opensClause =
			!previousTerm || previousTerm.kind === 'symbol' || CONJUNCTIONS.has(previousTerm.text);
		return opensClause ? 'past-value' : undefined;
	}
	if (term.kind === 'label') return undefined;
	if (startsPlan(terms, index, term.text)) return 'clause';
	return REFERENCE_WORDS.has(term.text) ? 'value' : undefined;
}

/** "80 kg last week", "2 kg feed tomorrow", "120 eggs this month". */
function precedesOtherOccasion(
	terms: readonly Term[],
	valueIndex: number,
	mentionsPresent: boolean,
): boolean {
	const index = getSuffixIndex(terms, valueIndex);
	const text = getText(terms, index);
	if (text === 'this') return TOTAL_PERIODS.has(getText(terms, index + 1));
	if (text === 'next') return !['to', 'day', 'morning'].includes(getText(terms, index + 1));
	return text === 'tomorrow' || measurePastMarker(terms, index, mentionsPresent) > 0;
}

/** "And" continues a list of planned values, but ends the plan in "need new shoes and ran 10 km". */
function endsScope(text: string, scope: Scope, isInList: boolean): boolean {
	if (scope === 'sentence') return SENTENCE_SEPARATORS.has(text);
	if (text === 'and') return !isInList;
	return (
		CLAUSE_SEPARATORS.has(text) ||
		CONJUNCTIONS.has(text) ||
		(text === 'now' && scope === 'past-value')
	);
}

/** Returns `terms` without plans ("next time try 500 g"), goals and earlier values ("80 last week"). */
export function ignoreOtherOccasions(terms: readonly Term[]): Term[] {
	const mentionsPresent = terms.some(
		({ kind, text }) => kind !== 'symbol' && PRESENT_WORDS.has(text),
	);
	let scope: Scope | undefined;
	let isInList = false;
	return terms.map((term, index) => {
		const { kind, text } = term;
		if (scope === 'clause' && text === ':') scope = 'sentence';
		if (scope && endsScope(text, scope, isInList)) scope = undefined;
		if (kind === 'symbol') return term;
		if (!scope) {
			isInList = false;
			if (MARKER_WORDS.has(text)) scope = getScope(terms, index, term, mentionsPresent);
			return kind === 'quantity' && precedesOtherOccasion(terms, index, mentionsPresent)
				? toIgnoredTerm(term)
				: term;
		}
		if (kind === 'quantity') {
			isInList = true;
			const isValueScope = scope === 'value' || scope === 'past-value';
			const isContinued =
				VALUE_OPERATORS.has(getText(terms, index + 1)) &&
				terms[index + 2]?.kind === 'quantity';
			if (isValueScope && !isContinued) scope = undefined;
		}
		// A label still says what a later value measures: "recipe says 1 kg sugar but I used 700 g".
		const isHint = kind === 'label' && isInList && term.value.numericField !== undefined;
		return kind === 'word' || isHint ? term : toIgnoredTerm(term);
	});
}
