import { createWordSet } from '@/domain/parser/readers/word-set';

// Every entry has the form of a token's text: lowercase, without accents or apostrophes.

export const SENTENCE_SEPARATORS: ReadonlySet<string> = new Set(['\n', '.', '!', '?', ';', '|']);
export const CLAUSE_SEPARATORS: ReadonlySet<string> = new Set([
	...SENTENCE_SEPARATORS,
	...createWordSet(', ( ) — • ·'),
]);
export const CONJUNCTIONS = createWordSet('and but so then though because plus & und aber et mais');
export const LABEL_SEPARATORS = createWordSet(': = - —');
export const DETERMINERS = createWordSet('a an the my our his her their its each every one');

/** Words before a value that do not change what it measures: "down about 2 kg". */
export const APPROXIMATORS = createWordSet(
	'~ about approx approximately roughly nearly almost maybe probably exactly ca circa environ',
);

/** Words that directly precede a label's value: "pH dropped to 6.4". */
export const LINKING_WORDS: ReadonlySet<string> = new Set([
	...APPROXIMATORS,
	...createWordSet(`
		is was were are at of to for around only just still now like a an been avg average averaged
		averaging total reads read reading says said shows showed hit reached measured its today tonight
		level score count x actually currently holding sitting solid steady bei von ist war de est
	`),
]);

/** Linking words that can also stand for a field: "level 27" for "Tank level". */
export const MEASURE_NOUNS = createWordSet('level score count average averaged averaging');

export const TIME_WORDS = createWordSet(`
	morning afternoon evening night overnight tonight today now am pm after before again this
	morgens mittags abends matin soir
`);

export const PRESENT_WORDS = createWordSet('today tonight now currently');

/** Words that never name the subject of a measurement. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set([
	...CONJUNCTIONS,
	...DETERMINERS,
	...LINKING_WORDS,
	...TIME_WORDS,
	...createWordSet(`
		i im ive we he she it they you me them that which there here in out on off into from with
		w/ without by over under up down along through across during until since while when as if or
		not no be am has have had did do done got get gave took used went came made all both very
		really quite pretty bit too also already ish times flat overall altogether straight long
		vs versus than instead wasnt didnt please ok okay mit im auf fur nach en avec dans sur con por
	`),
]);
