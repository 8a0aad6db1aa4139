import {
	getTypedNumber,
	isBareNumber,
	isContentWord,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { PRESENT_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { measurePastMarker } from './ignore-other-occasions';

const CORRECTION_WORDS = createWordSet(
	'actually sorry correction mean meant make scratch wait oops typo rather well nope no now er erm hang',
);
const PHRASE_TEXTS = new Set([
	'\n',
	...CORRECTION_WORDS,
	...createWordSet(', . - — ( : … * i that it its was or but last week month more like on'),
]);
const MAX_GAP_TERM_COUNT = 6;

/** Returns the index of the "to" if "from 12 to 11" starts at `index` and follows a label. */
function findChangeTarget(terms: readonly Term[], index: number): number | undefined {
	if (terms[index + 1]?.kind !== 'quantity') return undefined;
	const toIndex = index + 2 + measurePastMarker(terms, index + 2, true);
	const isLabelled = terms
		.slice(Math.max(index - 3, 0), index)
		.some(({ kind }) => kind === 'label');
	return isLabelled && getText(terms, toIndex) === 'to' ? toIndex : undefined;
}

/** Returns the index after a phrase such as ", actually", "last week, today" or " *". */
function findCorrectionEnd(terms: readonly Term[], startIndex: number): number | undefined {
	let endIndex = startIndex;
	while (terms[endIndex]?.kind === 'date' || PHRASE_TEXTS.has(getText(terms, endIndex)))
		endIndex += 1;
	const texts = terms.slice(startIndex, endIndex).map(({ text }) => text);
	if (texts.length === 0 || texts.length > MAX_GAP_TERM_COUNT) return undefined;
	// The first value is the current one in "8 now, 11 before", and a factor in "8*11".
	if (texts[0] === 'now' && terms[startIndex + 1]?.kind === 'symbol') return undefined;
	if (texts[0] === '*' && terms[startIndex]?.isAttached) return undefined;

	const hasAsterisk = texts.at(-1) === '*' && terms[endIndex]?.isAttached === true;
	if (hasAsterisk || texts.some((text) => CORRECTION_WORDS.has(text))) return endIndex;
	const isPresent = [-1, 1].some((step) => PRESENT_WORDS.has(getText(terms, endIndex + step)));
	return isPresent && measurePastMarker(terms, startIndex, true) > 0 ? endIndex : undefined;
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
	return hasSameDimension ? replacement : undefined;
}

/** In "8 jars, actually 2 lids", the second number has a subject of its own. */
function hasOwnSubject(
	terms: readonly Term[],
	index: number,
	originalLabel: Term | undefined,
): boolean {
	const nextTerm = terms[index + 1];
	if (nextTerm?.kind === 'label')
		return originalLabel
			? nextTerm.text !== originalLabel.text
			: terms[index + 2]?.kind !== 'quantity';
	return isBareNumber(terms[index]) && isContentWord(nextTerm) && !nextTerm?.text.endsWith('ing');
}

/** Keeps only the final value of "8 jars, actually 7" and of "grind from 12 to 11". */
export function applyCorrections(terms: readonly Term[]): Term[] {
	const correctedTerms: Term[] = [];
	let nextIndex = 0;
	terms.forEach((term, index) => {
		if (term.kind === 'word' && term.text === 'from')
			nextIndex = findChangeTarget(terms, index) ?? nextIndex;
		if (index < nextIndex) return;
		correctedTerms.push(term);
		if (term.kind !== 'quantity') return;

		const label = terms[index + 1]?.kind === 'label' ? terms[index + 1] : undefined;
		const replacementIndex = findCorrectionEnd(terms, index + (label ? 2 : 1));
		if (replacementIndex === undefined || hasOwnSubject(terms, replacementIndex, label)) return;
		const replacement = terms[replacementIndex];
		const correction =
			replacement?.kind === 'quantity' ? inheritUnit(term, replacement) : undefined;
		if (!correction) return;

		// "Now" stays, because it ends the scope of an earlier "last week".
		const presentWords = terms
			.slice(index, replacementIndex)
			.filter(({ text }) => text === 'now');
		correctedTerms.splice(-1, 1, ...presentWords, correction);
		if (label) correctedTerms.push(label);
		nextIndex = replacementIndex + 1;
	});
	return correctedTerms;
}
