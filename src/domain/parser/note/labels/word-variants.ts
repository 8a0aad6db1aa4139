import {
	BASE_FORM_BY_WORD,
	FUNCTION_WORDS,
	INDEX_WORDS,
	INTENTION_WORDS,
	MEASURE_NOUNS,
} from '@/domain/parser/languages/english';

/** How a word of the note relates to a word of a label. */
type WordSimilarity = 'variant' | 'abbreviation' | 'none';

/** A word with its stem, which is computed once because each word is compared many times. */
export interface StemmedWord {
	readonly text: string;
	readonly stem: string;
}

/** The dot after a longer word ends a sentence. */
export const MAX_ABBREVIATION_LENGTH = 4;
const MIN_STEM_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 7;
/** By their last letter, the longest first. */
const ENDINGS: ReadonlyMap<string, readonly string[]> = new Map([
	['s', ['iness', 'ness', 'ings', 'ions', 'ies', 'ys', 'es', 's']],
	['g', ['ying', 'ing']],
	['d', ['ied', 'yed', 'ed']],
	['n', ['ion']],
	['e', ['e']],
	['y', ['y']],
]);
const VOWELS = 'aeiou';

/** Finds the stem that "fertilised", "fertilizing" and "fertilizes", or "fed" and "feeds", share. */
export function stemWord(text: string): StemmedWord {
	const word = BASE_FORM_BY_WORD.get(text) ?? text;
	const ending = ENDINGS.get(word.charAt(word.length - 1))?.find((suffix) =>
		word.endsWith(suffix),
	);
	const length = word.length - (ending === undefined || word.endsWith('us') ? 0 : ending.length);
	if (length < MIN_STEM_LENGTH)
		return { text, stem: word.endsWith('ing') ? word : word.slice(0, MIN_STEM_LENGTH) };
	const isDoubled = length > MIN_STEM_LENGTH && word[length - 1] === word[length - 2];
	const stem = word.slice(0, isDoubled ? length - 1 : length);
	return { text, stem: stem.endsWith('iz') ? `${stem.slice(0, -1)}s` : stem };
}

/** Returns whether one insertion, deletion, substitution or transposition equates the words. */
function isOneEditApart(first: string, second: string): boolean {
	if (Math.abs(first.length - second.length) > 1) return false;
	let index = 0;
	while (index < first.length && first[index] === second[index]) index += 1;
	if (first.length > second.length) return first.endsWith(second.slice(index));
	if (second.length > first.length) return second.endsWith(first.slice(index));
	const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
	return first.endsWith(second.slice(index + (isTransposed ? 2 : 1)));
}

/** "Temp" is the start of "temperature"; "lvl" and "sts" are consonants of "level" and "stitches". */
function isAbbreviation(word: string, labelWord: string): boolean {
	if (word.length < MIN_STEM_LENGTH || word.length >= labelWord.length) return false;
	const isPlural = word.length > MIN_STEM_LENGTH && word[word.length - 1] === 's';
	if (labelWord.startsWith(isPlural ? word.slice(0, -1) : word)) return true;
	let offset = 1;
	for (let index = 1; index < word.length && offset > 0; index += 1) {
		const letter = word.charAt(index);
		offset = VOWELS.includes(letter) ? 0 : labelWord.indexOf(letter, offset) + 1;
	}
	return offset > 0;
}

/** Recognises inflections ("rested" of "rest"), misspellings and abbreviations. */
export function compareWords({ text, stem }: StemmedWord, labelWord: StemmedWord): WordSimilarity {
	// The "rate" of "heart rate" is no form of "rating", although "rated" is.
	const isInflection =
		stem === labelWord.stem
			? !(labelWord.text.endsWith('ing') && text.endsWith('e'))
			: text.length === labelWord.text.length + 1 && text === `${labelWord.text}s`;
	const isVariant =
		isInflection ||
		(labelWord.text.length >= MIN_MISSPELLING_LENGTH && isOneEditApart(text, labelWord.text));
	if (!isVariant && !isAbbreviation(text, labelWord.text)) return 'none';
	const isReserved = FUNCTION_WORDS.has(text) || INDEX_WORDS.has(text);
	if (isReserved && !MEASURE_NOUNS.has(labelWord.text)) return 'none';
	if (isVariant) return 'variant';
	// "Need" is a word of its own, not the start of "needle".
	return INTENTION_WORDS.has(text) ? 'none' : 'abbreviation';
}
