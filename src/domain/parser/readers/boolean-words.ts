import { createWordSet } from './word-set';

const TRUE_WORDS = createWordSet('yes y yep yeah yup true done ja wahr oui vrai si ✓ ✔ ✅ ☑ 👍');
const FALSE_WORDS = createWordSet('no n nope nah false none nein falsch non faux ✗ ✘ ✖ ❌ 🚫 👎');

/** Returns the boolean that the text of a token states, if any. */
export function parseBooleanWord(word: string): boolean | undefined {
	if (TRUE_WORDS.has(word)) return true;
	return FALSE_WORDS.has(word) ? false : undefined;
}
