import type { Assignments } from '@/domain/parser/note/assignments';
import { isClauseBoundary, type LabelTerm, type Term } from '@/domain/parser/note/term';
import { NEGATIONS, TRAILING_NEGATIONS } from '@/domain/parser/note/vocabulary/cue-words';
import { CONJUNCTIONS, LABEL_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import { parseBooleanWord } from '@/domain/parser/readers/boolean-words';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** In terms: "didn't get round to cleaning the coop". */
const MAX_NEGATION_DISTANCE = 6;
/** Words that negate only the next word: "off leash", "nearly capsized". */
const ADJACENT_NEGATIONS = createWordSet('zero off nearly almost');
/** Words that turn a negation into a degree: "swelling not too bad", "swelling gone down". */
const DEGREE_WORDS = createWordSet('too so as very much bad up down');

interface Answer {
	readonly value: boolean;
	readonly end: number;
}

/** Reads the answer in "meds: no", "fasted? yes" or "meds skipped". */
function readAnswer(terms: readonly Term[], labelIndex: number): Answer | undefined {
	const separator = getText(terms, labelIndex + 1);
	const hasSeparator =
		LABEL_SEPARATORS.has(separator) || ['?', 'was', 'is', 'has', 'have'].includes(separator);
	const answerIndex = labelIndex + (hasSeparator ? 2 : 1);
	const answer = terms[answerIndex];
	if (!answer) return undefined;
	if (answer.text === '0') return { value: false, end: answer.end };

	const isNegation =
		TRAILING_NEGATIONS.has(answer.text) && !DEGREE_WORDS.has(getText(terms, answerIndex + 1));
	const value = isNegation ? false : parseBooleanWord(answer.text);
	if (value === undefined) return undefined;
	// In "fasted no coffee" the negation belongs to the word after it.
	const nextTerm = terms[answerIndex + 1];
	const negatesNextTerm =
		nextTerm?.kind === 'label'
			? nextTerm.value.field.type === 'bool' &&
				!nextTerm.value.isPartial &&
				parseBooleanWord(getText(terms, answerIndex + 2)) === undefined
			: nextTerm?.kind === 'word' && answer.text === 'no';
	return !hasSeparator && NEGATIONS.has(answer.text) && negatesNextTerm
		? undefined
		: { value, end: answer.end };
}

/** Returns the negation before a label. "No milk or sugar" negates both. */
function findNegation(terms: readonly Term[], labelIndex: number): Term | undefined {
	for (let index = labelIndex - 1; index >= labelIndex - MAX_NEGATION_DISTANCE; index -= 1) {
		const term = terms[index];
		if (!term || isClauseBoundary(term) || CONJUNCTIONS.has(term.text)) return undefined;
		if (
			NEGATIONS.has(term.text) ||
			(index === labelIndex - 1 && ADJACENT_NEGATIONS.has(term.text))
		)
			return term;
		const isOtherValue =
			term.kind === 'quantity' || (term.kind === 'label' && !term.value.isPartial);
		if (isOtherValue && !['or', '/'].includes(getText(terms, index + 1))) return undefined;
	}
	return undefined;
}

/** "Cleaned the panels" has both words of the name "Panels cleaned". */
function completesLabel(terms: readonly Term[], index: number, label: LabelTerm): boolean {
	return terms
		.slice(Math.max(index - MAX_NEGATION_DISTANCE, 0), index)
		.some(
			(term) =>
				term.kind === 'label' &&
				term.value.field === label.value.field &&
				term.text !== label.text,
		);
}

/** Sets each boolean field that the note mentions: true, unless it is negated. */
export function bindBooleans(terms: readonly Term[], assignments: Assignments): void {
	terms.forEach((term, index) => {
		if (term.kind !== 'label' || term.value.field.type !== 'bool') return;
		const { field, isNegated, isPartial } = term.value;
		const answer = readAnswer(terms, index);
		if (answer) {
			assignments.assignValue(field, answer.value, { start: term.start, end: answer.end });
			return;
		}
		if ((isPartial && !completesLabel(terms, index, term)) || getText(terms, index + 1) === '?')
			return;
		// "Before meds" says neither yes nor no.
		if (getText(terms, index - 1) === 'before') return;
		const negation = findNegation(terms, index);
		assignments.assignValue(field, !isNegated && !negation, {
			start: (negation ?? term).start,
			end: term.end,
		});
	});
}
