import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { getTypedNumber, isBareNumber, type QuantityTerm, type Term } from './term';

const CORRECTION_WORDS = createWordSet('actually sorry correction mean make wait oops rather no');
const CORRECTION_FILLERS = createWordSet(', . - — ( : … i that it was or');
const MAX_GAP_TERM_COUNT = 6;

/** Returns the index of the quantity that replaces the one at `index`, if there is one. */
function findReplacementIndex(terms: readonly Term[], index: number): number | undefined {
	const isLabelledChange =
		terms[index - 1]?.kind === 'word' &&
		getText(terms, index - 1) === 'from' &&
		getText(terms, index + 1) === 'to' &&
		terms
			.slice(Math.max(index - 4, 0), index)
			.some((term) => term.kind === 'label' && !term.value.isPartial);
	if (isLabelledChange) return index + 2;

	let hasCorrectionWord = false;
	for (let gapIndex = index + 1; gapIndex <= index + MAX_GAP_TERM_COUNT + 1; gapIndex += 1) {
		const text = getText(terms, gapIndex);
		if (CORRECTION_WORDS.has(text))
			hasCorrectionWord ||= text !== 'no' || getText(terms, gapIndex + 1) === ',';
		else if (!CORRECTION_FILLERS.has(text)) return hasCorrectionWord ? gapIndex : undefined;
	}
	return undefined;
}

/** Returns `replacement` in the unit of `original`, or undefined if it has another dimension. */
function inheritUnit(original: QuantityTerm, replacement: QuantityTerm): QuantityTerm | undefined {
	if (isBareNumber(replacement) && original.value.notation === 'unit') {
		const readings = original.value.readings.map(({ unit }) => ({
			value: getTypedNumber(replacement),
			unit,
		}));
		return { ...replacement, value: { notation: 'unit', readings } };
	}
	const hasSameDimension =
		original.value.readings[0]?.unit?.dimension ===
		replacement.value.readings[0]?.unit?.dimension;
	return hasSameDimension || isBareNumber(original) ? replacement : undefined;
}

/** Keeps only the final value of "5, actually 6" and of "grind from 12 to 11". */
export function applyCorrections(terms: readonly Term[]): Term[] {
	let nextIndex = 0;
	const correctedTerms: Term[] = [];
	terms.forEach((term, index) => {
		if (index < nextIndex) return;
		const replacementIndex =
			term.kind === 'quantity' ? findReplacementIndex(terms, index) : undefined;
		const replacement = replacementIndex === undefined ? undefined : terms[replacementIndex];
		const correction =
			term.kind === 'quantity' && replacement?.kind === 'quantity'
				? inheritUnit(term, replacement)
				: undefined;
		if (correction && replacementIndex !== undefined) nextIndex = replacementIndex + 1;
		correctedTerms.push(correction ?? term);
	});
	return correctedTerms;
}
