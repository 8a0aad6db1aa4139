import { createWordSet } from '@/domain/parser/readers/word-set';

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
