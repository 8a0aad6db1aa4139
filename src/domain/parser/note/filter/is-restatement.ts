import { lacksSubject } from '@/domain/parser/note/clause';
import {
	haveSimilarMagnitude,
	isBareNumber,
	isContentWord,
	isVerb,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { CORRECTION_WORDS, WEAK_CORRECTION_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import { INTERJECTIONS, LINKING_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** A value or tuple, the next one, and the terms between them. */
interface ValuePair {
	readonly original: QuantityTerm;
	readonly originalIndex: number;
	readonly gap: readonly Term[];
	readonly replacement: QuantityTerm;
	readonly replacementIndex: number;
}

/** The words that can accompany a weak correction word: "no it was actually". */
const CORRECTION_FILLERS: ReadonlySet<string> = new Set([
	...WEAK_CORRECTION_WORDS,
	...INTERJECTIONS,
	...createWordSet('i that it its was or but'),
]);

/** "8 jars, actually 7" or "21 *12", unlike "8 jars, actually 2 lids". */
function isCorrection(
	terms: readonly Term[],
	{ original, gap, replacement, replacementIndex }: ValuePair,
): boolean {
	const nextTerm = terms[replacementIndex + 1];
	const hasNoun = isContentWord(nextTerm) && !isVerb(nextTerm);
	if (gap.some(({ text }) => CORRECTION_WORDS.has(text)))
		return !hasNoun || !isBareNumber(replacement);
	if (hasNoun) return false;
	if (gap.at(-1)?.text === '*')
		return replacement.isAttached && (gap.length > 1 || !gap[0]?.isAttached);
	const words = gap.filter(({ kind }) => kind === 'word');
	return (
		original.value.occasion !== 'current' &&
		(isBareNumber(replacement) || !isBareNumber(original)) &&
		words.some(({ text }) => WEAK_CORRECTION_WORDS.has(text)) &&
		words.every(({ text }) => CORRECTION_FILLERS.has(text))
	);
}

/** "Grind from 12 down to 11", "grind 12 → 11". Without a label, "from 38% to 95%" can be two fields. */
function isChange(terms: readonly Term[], { originalIndex, gap }: ValuePair): boolean {
	const previousTerm = terms[originalIndex - 1];
	// An arrow between masses leads from an input to an output: "dose 18 → 36".
	if (previousTerm?.kind === 'label' && gap.length === 1 && getText(gap, 0) === '→')
		return previousTerm.value.numericField?.unit?.dimension !== 'mass';
	return (
		previousTerm?.kind === 'word' &&
		previousTerm.text === 'from' &&
		gap.at(-1)?.text === 'to' &&
		terms
			.slice(Math.max(originalIndex - 5, 0), originalIndex)
			.some(({ kind }) => kind === 'label')
	);
}

/** "Meant to do 10 km but only managed 6", "was 12.5 V, 11.9 now". */
function isContrast(
	terms: readonly Term[],
	{ original, originalIndex, replacement, replacementIndex }: ValuePair,
): boolean {
	const { occasion } = original.value;
	const isOutdated =
		occasion === undefined
			? replacement.value.occasion === 'current' &&
				['was', 'were'].includes(getText(terms, originalIndex - 1))
			: occasion !== 'current' && replacement.value.occasion !== occasion;
	// An ignored bare number has no unit to pass on, and its label stays open.
	if (occasion === 'other' && isBareNumber(original)) return false;
	return (
		isOutdated &&
		lacksSubject(terms, replacementIndex) &&
		haveSimilarMagnitude(original, replacement)
	);
}

/** Returns whether a label or another value lies between the two, or follows only the second. */
function haveDifferentLabels(
	terms: readonly Term[],
	{ gap, replacementIndex }: ValuePair,
): boolean {
	const [label, ...rest] = gap[0]?.text === 'of' ? gap.slice(1) : gap;
	if (rest.some(({ kind }) => kind === 'label' || kind === 'ignored' || kind === 'clock'))
		return true;
	// The label belongs to the second value in "grind 11 temp now 93".
	if (label?.kind === 'label' && rest.every(({ text }) => LINKING_WORDS.has(text))) return true;
	const nextTerm = terms[replacementIndex + 1];
	if (nextTerm?.kind !== 'label') return false;
	return label?.kind === 'label'
		? nextTerm.value.field !== label.value.field
		: terms[replacementIndex + 2]?.kind !== 'quantity';
}

/** Returns whether the second value of `pair` corrects or updates the first. */
export function isRestatement(terms: readonly Term[], pair: ValuePair): boolean {
	if (pair.replacement.value.occasion === 'other') return false;
	const hasCue = isCorrection(terms, pair) || isChange(terms, pair) || isContrast(terms, pair);
	return hasCue && !haveDifferentLabels(terms, pair);
}
