import { FUNCTION_WORDS, INDEX_WORDS } from './vocabulary';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 7;

/** Returns the stem that "fertilised", "fertilizing" and "fertilizes" share. */
function getStem(word: string): string {
	const stem = word
		.replace(/ie[sd]$/, 'y')
		.replace(/(?:ing|ed|es|e|s)$/, '')
		.replace(/iz$/, 'is')
		.replace(/(.)\1$/, '$1');
	return stem.length < 3 ? word : stem;
}

/** Returns whether one insertion, deletion, substitution or transposition separates the words. */
function isOneEditApart(first: string, second: string): boolean {
	if (Math.abs(first.length - second.length) > 1) return false;
	let index = 0;
	while (index < first.length && first[index] === second[index]) index += 1;
	const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
	return (
		first.slice(index + 1) === second.slice(index + 1) ||
		first.slice(index + 1) === second.slice(index) ||
		first.slice(index) === second.slice(index + 1) ||
		(isTransposed && first.slice(index + 2) === second.slice(index + 2))
	);
}

/** Returns whether `word` is an inflection or a misspelling of `labelWord`. */
export function isWordVariant(word: string, labelWord: string): boolean {
	if (FUNCTION_WORDS.has(word) || INDEX_WORDS.has(word)) return false;
	if (labelWord.length >= MIN_MISSPELLING_LENGTH && isOneEditApart(word, labelWord)) return true;
	// The "rate" of "heart rate" is no form of "rating", although "rated" is.
	if (labelWord.endsWith('ing') && word.endsWith('e')) return false;
	return getStem(word) === getStem(labelWord);
}

/** Returns whether `word` is the start of `labelWord`, as "temp" is of "temperature". */
export function isAbbreviation(word: string, labelWord: string): boolean {
	return (
		word.length >= MIN_ABBREVIATION_LENGTH &&
		labelWord.startsWith(word) &&
		!FUNCTION_WORDS.has(word) &&
		!INDEX_WORDS.has(word)
	);
}
