import { createWordSet } from '@/domain/parser/readers/word-set';

// Every entry has the form of a token's text: lowercase, without accents or apostrophes. An
// underscore joins the words of a phrase, which `readPhrase` turns into one term.

export const SENTENCE_SEPARATORS: ReadonlySet<string> = new Set(['\n', '.', '!', '?', ';', '|']);
export const CLAUSE_SEPARATORS: ReadonlySet<string> = new Set([
	...SENTENCE_SEPARATORS,
	...createWordSet(', ( ) — • ·'),
]);
export const CONJUNCTIONS = createWordSet(
	'and but so then though although because cos cause which whereas plus comma & und aber et mais',
);
export const LABEL_SEPARATORS = createWordSet(': = - —');
export const RUN_OPERATORS = createWordSet('/ → > x @ over');
export const THIRD_PERSON_PRONOUNS = createWordSet('he she they');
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
		level score count size x actually currently holding sitting solid steady bei von ist war de est
	`),
]);

/** Linking words that can also stand for a field: "level 27" for "Tank level". */
export const MEASURE_NOUNS = createWordSet('level score count average averaged averaging');

export const TIME_WORDS = createWordSet(`
	morning afternoon evening night overnight tonight today now am pm after before again this
	morgens mittags abends matin soir
`);

/** Words after a value that introduce its circumstances, not its subject: "72.6 after lunch". */
export const CIRCUMSTANCE_WORDS: ReadonlySet<string> = new Set([
	...TIME_WORDS,
	...createWordSet(
		'with without when while since despite according as instead rather vs compared',
	),
]);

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

export const INTERJECTIONS = createWordSet(
	'er erm um uh hmm hm oh ah ugh wow yay lol yeah no nope well',
);

/**
 * Words that say nothing about what a value measures: pronouns, adverbs, verbs of measurement and
 * opinions. Unlike a function word, each can still be an ordinary label, such as "finished".
 */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
	...FUNCTION_WORDS,
	...INTERJECTIONS,
	...createWordSet(`
		hes shes weve theyre him us mine hers ours theirs these those some any
		back right way even much more less yet somehow somewhere anyway perhaps kinda sorta barely
		finally basically literally honestly definitely easily apparently eventually slightly totally
		completely absolutely surprisingly officially mostly possibly hardly fairly nicely
		a_bit a_touch a_little a_lot at_all at_last so_far in_the_end all_in all_up kind_of sort_of
		or_so bang_on spot_on close_to more_like this_time as_usual as_always no_problem id_say
		id_give call_it think guess reckon say saying
		get gets getting give given giving go goes gone come comes coming make makes take takes taken
		doing being put lasted managed ended finished stopped settled stayed staying stuck sits held hovering
		landed clocked counted logged recorded showing tested checked seems looks looking felt feels
		feeling dropped fell rose climbed jumped crept creeping dipped bumped upped lowered raised
		good great nice lovely decent fine easy gentle quick perfect normal healthy respectable
		bad awful terrible poor rubbish rough shocking measly mere whopping full whole better worse
		stable unchanged same
	`),
]);

export const FREQUENCY_WORDS: ReadonlyMap<string, number> = new Map([
	['once', 1],
	['twice', 2],
	['thrice', 3],
]);
