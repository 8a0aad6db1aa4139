import { INDEX_WORDS, PLAN_WORDS } from '@/domain/parser/note/vocabulary/cue-words';
import { FUNCTION_WORDS, MEASURE_NOUNS } from '@/domain/parser/note/vocabulary/word-classes';

/** How a word of the note relates to a word of a label. */
type WordSimilarity = 'variant' | 'abbreviation' | 'none';

const MIN_STEM_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 7;
/** The longest ending that `getStem` changes: "zing" of "fertilizing". */
const MAX_ENDING_LENGTH = 4;
const ENDINGS = ['ying', 'ing', 'ion', 'ies', 'ied', 'yed', 'ed', 'ys', 'es', 'e', 's', 'y'];

/** Returns the stem that "fertilised", "fertilizing" and "fertilizes" share. */
function getStem(word: string): string {
	const length = word.length - (ENDINGS.find((ending) => word.endsWith(ending))?.length ?? 0);
	if (length < MIN_STEM_LENGTH)
		return word.endsWith('ing') ? word : word.slice(0, MIN_STEM_LENGTH);
	const isDoubled = length > MIN_STEM_LENGTH && word[length - 1] === word[length - 2];
	const stem = word.slice(0, isDoubled ? length - 1 : length);
	return stem.endsWith('iz') ? `${stem.slice(0, -1)}s` : stem;
}

/** Returns whether one insertion, deletion, substitution or transposition at `index` equates the words. */
function isOneEditApart(first: string, second: string, index: number): boolean {
	if (first.length === second.length + 1) return first.endsWith(second.slice(index));
	if (second.length === first.length + 1) return second.endsWith(first.slice(index));
	if (first.length !== second.length) return false;
	const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
	return first.endsWith(second.slice(index + (isTransposed ? 2 : 1)));
}

/** Recognises inflections ("rested" of "rest"), misspellings and abbreviations ("temp", "sts"). */
export function compareWords(word: string, labelWord: string): WordSimilarity {
	let prefixLength = 0;
	while (prefixLength < word.length && word[prefixLength] === labelWord[prefixLength])
		prefixLength += 1;

	const isMisspelling =
		labelWord.length >= MIN_MISSPELLING_LENGTH && isOneEditApart(word, labelWord, prefixLength);
	const isShortPlural = word.slice(prefixLength) === 's' && labelWord.endsWith('s');
	if (prefixLength < MIN_STEM_LENGTH && !isMisspelling && !isShortPlural) return 'none';
	const isReserved = FUNCTION_WORDS.has(word) || INDEX_WORDS.has(word);
	if (isReserved && !MEASURE_NOUNS.has(labelWord)) return 'none';

	// The "rate" of "heart rate" is no form of "rating", although "rated" is.
	const isInflection =
		Math.max(word.length, labelWord.length) - prefixLength <= MAX_ENDING_LENGTH &&
		!(labelWord.endsWith('ing') && word.endsWith('e')) &&
		getStem(word) === getStem(labelWord);
	if (isMisspelling || isInflection) return 'variant';
	// "Need" is a word of its own, not the start of "needle".
	const isAbbreviation = (prefixLength === word.length || isShortPlural) && !PLAN_WORDS.has(word);
	return isAbbreviation ? 'abbreviation' : 'none';
}
