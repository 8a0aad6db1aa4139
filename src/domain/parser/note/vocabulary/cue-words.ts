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

/** Returns every phrase of one of `firstWords` and one of `secondWords`. */
function combineWords(firstWords: string, secondWords: string): string[] {
	return [...createWordSet(firstWords)].flatMap((first) =>
		[...createWordSet(secondWords)].map((second) => `${first}_${second}`),
	);
}

const PERIODS = 'week wk weekend month year season summer winter time session batch visit';

/** At the start of a sentence, these make all of it a plan. */
export const FUTURE_WORDS: ReadonlySet<string> = new Set([
	...createWordSet('tomorrow tmrw plan todo reminder'),
	...combineWords('next', PERIODS),
]);
/** Words after which the rest of the clause describes a plan, a condition, a purchase or advice. */
export const PLAN_WORDS: ReadonlySet<string> = new Set([
	...createWordSet(`
		if unless should would could might will itll theyll wont gonna going_to going_for must need needs
		want wants wanna hoping hope hoped hopefully wish planning try trying next
		remember remind dont_forget forecast ordered order buy bought booked thinking
		considering promised promising quoted retest recheck signed_up says_to said_to told_to
		have_to has_to wait_to theyre_saying told_me_to calls_for id_like id_love
		offering offers prescribed suggested suggests tempted asked_to takes lasts
	`),
	...FUTURE_WORDS,
	...combineWords('ill', 'do go try use add give make get take drop put aim be'),
	...combineWords(
		`manual recipe instructions label pattern guide spec packet pack bottle tin bag box book doctor
		nurse vet coach`,
		'says say said suggests suggested',
	),
]);
/** Words next to a value that the measurement is compared with. */
export const REFERENCE_WORDS = createWordSet(`
	goal target aim aiming aimed shooting_for wanted planned due supposed meant expected expecting
	recommended recommends advertised limit usually normally typically used_to previous previously vs
	versus instead compared beats beating ideal ideally predicted thought to_be asked_for paying_for ziel objectif
`);
/** As a clause's subject, these make its values someone else's. A child or parent can be a journal's subject. */
export const OTHER_PERSON_WORDS = createWordSet(`
	mate friend buddy neighbour neighbor colleague coworker boss bloke guy lady someone somebody
	wife husband partner girlfriend boyfriend brother sister cousin
`);
/** Phrases that contain a cue word or a number word without being one. */
export const NEUTRAL_PHRASES = createWordSet(
	'have_to_say that_one last_one other_one next_to next_day next_morning before_going after_going could_only',
);

/** Whether a value belongs to this entry, precedes its other values, or is no part of the entry. */
export type Occasion = 'current' | 'earlier' | 'other';

const OCCASION_WORDS: readonly (readonly [Occasion, Iterable<string>])[] = [
	['current', createWordSet('now currently todays this_time this_one actual real mine')],
	[
		'earlier',
		createWordSet(
			'earlier initially originally at_first started_at yesterdays reckoned claims claimed',
		),
	],
	[
		'other',
		[
			...combineWords('last next', PERIODS),
			...combineWords('this for_the', 'month season year'),
			...combineWords('weekly monthly yearly running', 'total'),
		],
	],
];
export const OCCASION_BY_WORD: ReadonlyMap<string, Occasion> = new Map(
	OCCASION_WORDS.flatMap(([occasion, words]) =>
		[...words].map((word) => [word, occasion] as const),
	),
);

/** Words between a value and its replacement. */
export const CORRECTION_WORDS = createWordSet(`
	sorry correction oops whoops typo misread miscounted recounted i_mean i_meant i_lied tell_a_lie
	my_bad scratch_that make_that make_it no_wait wait_no or_rather hang_on
`);
/** These correct a value only without other words: "18, well 17", unlike "18, went well, 36". */
export const WEAK_CORRECTION_WORDS = createWordSet(
	'actually wait rather well nope no now more_like',
);
/** Words next to the value that sums up the others. */
export const TOTAL_WORDS = createWordSet('total altogether overall in_the_end all_in all_up');

export const BOUND_PREFIXES = createWordSet('below above under least');

/** Words before an amount of change: "down 2 kg". */
export const CHANGE_PREFIXES = createWordSet(`
	up down lost gained grew grown dropped rose risen fell fallen increased decreased by extra another every
`);
/** Words after an amount of change or an offset: "2 kg lighter", "10 min late". */
export const CHANGE_SUFFIXES = createWordSet(`
	ago later earlier late early more less fewer extra heavier lighter faster slower quicker longer
	shorter taller higher lower warmer colder cooler hotter bigger smaller finer coarser short old chance away apart ahead
`);

/** Activities whose duration a note on any topic mentions in passing: "drove 45 min to get there". */
export const ASIDE_WORDS = createWordSet(
	'slept sleep awake drove drive driving waited wait waiting queued queue delay delayed break warmup',
);

/** Statistics and rates that differ from the field whose label they accompany: "max hr". */
export const QUALIFIERS = createWordSet(
	'max maximum min minimum peak lowest highest pace split splits ratio',
);

/** Words that make a label describe the surroundings: "room temp". */
export const AMBIENT_WORDS = createWordSet('air room ambient outside outdoor');

/** Words before a time of day: "at 7:05". */
export const CLOCK_PREFIXES = createWordSet(`
	at @ by until till til from to since before around bed bedtime woke wake up alarm start started
	um gegen vers
`);

export const HOUR_PREFIXES = createWordSet('at around by until till til since before after');

/** Prepositions that introduce equipment or a location: "in the 25 m pool". */
export const LOCATIVE_PREPOSITIONS = createWordSet('in into to on from at');

export const VERB_NEGATIONS = createWordSet('never didnt dont havent hasnt hadnt couldnt cant');
export const NEGATIONS: ReadonlySet<string> = new Set([
	...VERB_NEGATIONS,
	...createWordSet(`
		no not non none nothing un without w/o wasnt werent isnt forgot forgotten skipped skip skipping missed neither
		nor avoided dodged ohne kein keine nicht sans pas sin ❌ 🚫
	`),
]);
/** Negations that can follow a label: "meds skipped". */
export const TRAILING_NEGATIONS = createWordSet(
	'not skipped missed forgotten forgot cancelled canceled off free gone nicht',
);
