import {
	ADJACENT_NEGATIONS,
	INTENTION_WORDS,
	NEGATIONS,
	PLAN_WORDS,
	FUTURE_WORDS,
} from '@/domain/parser/languages/english';
import { isClauseBoundary, type Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** In terms: "didn't get round to cleaning the coop". */
const MAX_NEGATION_DISTANCE = 6;
const MAX_PLAN_DISTANCE = 10;

/** Returns the negation before the label or name at `wordIndex`. "No milk or sugar" negates both. */
export function findNegation(terms: readonly Term[], wordIndex: number): Term | undefined {
	for (let index = wordIndex - 1; index >= wordIndex - MAX_NEGATION_DISTANCE; index -= 1) {
		const term = terms[index];
		if (!term || isClauseBoundary(term) || term.kind === 'date') return undefined;
		if (
			NEGATIONS.has(term.text) ||
			(index === wordIndex - 1 && ADJACENT_NEGATIONS.has(term.text))
		)
			return term;
		const isOtherValue =
			term.kind === 'quantity' ||
			term.kind === 'name' ||
			(term.kind === 'label' && !term.value.isPartial);
		if (isOtherValue && !['or', '/'].includes(getText(terms, index + 1))) return undefined;
	}
	return undefined;
}

/** Returns the word that makes the term at `index` a plan or a wish: "need milk", "milk tomorrow". */
export function findPlanWord(terms: readonly Term[], index: number): string | undefined {
	if (FUTURE_WORDS.has(getText(terms, index + 1))) return getText(terms, index + 1);
	const earlier = terms.slice(Math.max(index - MAX_PLAN_DISTANCE, 0), index);
	return earlier
		.slice(
			earlier.findLastIndex((term) => isClauseBoundary(term) || term.kind === 'quantity') + 1,
		)
		.find(
			({ kind, text }) =>
				kind !== 'label' && (PLAN_WORDS.has(text) || INTENTION_WORDS.has(text)),
		)?.text;
}
