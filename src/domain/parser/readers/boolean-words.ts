import { foldText } from '@/domain/fold-text';
import { LANGUAGES } from '@/domain/parser/languages/languages';

import { createWordSet } from './word-set';

const TRUE_WORDS = createWordSet(foldText(LANGUAGES.map(({ trueWords }) => trueWords).join(' ')));
const FALSE_WORDS = createWordSet(
	foldText(LANGUAGES.map(({ falseWords }) => falseWords).join(' ')),
);

/** Returns the boolean that the text of a token states, if any. */
export function parseBooleanWord(word: string): boolean | undefined {
	if (TRUE_WORDS.has(word)) return true;
	return FALSE_WORDS.has(word) ? false : undefined;
}
