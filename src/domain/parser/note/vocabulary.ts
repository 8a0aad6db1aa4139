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

/** Words that number the entries of a journal. As part of a longer name they are no label. */
export const SEQUENCE_WORDS = createWordSet(
	'day week wk month year no nr number batch round set session attempt tag woche jour semaine',
);
/** Words whose number is an identifier: "day 3", "lane 4". */
export const INDEX_WORDS: ReadonlySet<string> = new Set([
	...SEQUENCE_WORDS,
	...createWordSet(
		'lot zone chapter ch episode version stage phase lane room route hole grade size model',
	),
]);

/** Words after which the rest of the clause describes a plan, a condition or a purchase. */
export const PLAN_WORDS = createWordSet(`
	if unless should would could might will gonna must need needs want wants hoping hope plan planning
	try trying next tomorrow tmrw remember remind forecast ordered order buy bought booked thinking considering
`);
/** Words before a value that the measurement is compared with. */
export const REFERENCE_WORDS = createWordSet(`
	goal target aim aiming aimed wanted planned due supposed meant expected expecting recommended
	recommends limit usually normally previous previously vs versus instead compared ideal ideally
	predicted thought be ziel objectif
`);

export const BOUND_PREFIXES = createWordSet('below above under least');

/** Words before an amount of change: "down 2 kg". */
export const CHANGE_PREFIXES = createWordSet(`
	up down lost gained grew grown dropped rose risen fell fallen increased decreased by extra another every
`);
/** Words after an amount of change or an offset: "2 kg lighter", "10 min late". */
export const CHANGE_SUFFIXES = createWordSet(`
	ago later earlier late early more less fewer extra heavier lighter faster slower quicker longer
	shorter taller higher lower warmer colder cooler hotter bigger smaller finer coarser short old chance away
`);

/** Statistics and rates that differ from the field whose label they accompany: "max hr". */
export const QUALIFIERS = createWordSet(
	'max maximum min minimum peak lowest highest pace split splits ratio',
);

/** Words before a time of day: "at 7:05". */
export const CLOCK_PREFIXES = createWordSet(`
	at @ by until till til from to since before around bed bedtime woke wake up alarm start started
	um gegen vers
`);

/** Prepositions that introduce equipment or a location: "in the 25 m pool". */
export const LOCATIVE_PREPOSITIONS = createWordSet('in into to on from at');

export const VERB_NEGATIONS = createWordSet('never didnt dont havent hasnt hadnt couldnt cant');
export const NEGATIONS: ReadonlySet<string> = new Set([
	...VERB_NEGATIONS,
	...createWordSet(`
		no not non un without w/o wasnt werent isnt forgot forgotten skipped skip skipping missed neither
		nor ohne kein keine nicht sans pas sin ❌ 🚫
	`),
]);
/** Negations that can follow a label: "meds skipped". */
export const TRAILING_NEGATIONS = createWordSet(
	'not skipped missed forgotten forgot off free gone nicht',
);

/** Field labels that a notation implies. */
export const SET_LABELS = createWordSet('set sets round rounds intervals');
export const REPETITION_LABELS = createWordSet('rep reps repetitions repeats');
export const SCORE_LABELS = createWordSet('rating score stars');
export const PACE_LABELS = createWordSet('pace split');
export const ENTRY_DATE_LABELS = createWordSet('date day when datum');
export const FREE_TEXT_LABELS = createWordSet(
	'note notes comment comments remark remarks description',
);
export const HEIGHT_LABELS = createWordSet('height tall');
/** Labels that state a dimension, not a substance, and so suit an amount of anything. */
export const DIMENSION_LABELS = createWordSet(
	'weight load mass volume amount dose distance length height time duration session temperature',
);

/** Words that a name or alias implies, unless the topic uses the word itself. */
export const IMPLIED_ALIASES: ReadonlyMap<string, readonly string[]> = new Map(
	Object.entries({
		weight: ['wt', 'weighed'],
		height: ['ht', 'tall', 'high'],
		length: ['long'],
		width: ['wide'],
		depth: ['deep'],
		thickness: ['thick'],
		duration: ['time', 'lasted'],
		sleep: ['slept', 'asleep'],
		cost: ['paid', 'spent', 'price'],
		price: ['paid', 'cost'],
		min: ['minimum'],
		max: ['maximum'],
		pulse: ['hr'],
		'heart rate': ['hr', 'pulse'],
	}),
);
