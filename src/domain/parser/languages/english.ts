import { combineWords, createWordSet, indexWords } from '@/domain/parser/readers/word-set';

import type { Language } from './language';

// Every word has the form of a token's text: lowercase, without accents or apostrophes. An
// underscore joins the words of a phrase, which `readPhrase` turns into one term.

export const ENGLISH: Language = {
	code: 'en',
	months: [
		'january jan',
		'february feb',
		'march mar',
		'april apr',
		'may',
		'june jun',
		'july jul',
		'august aug',
		'september sep sept',
		'october oct',
		'november nov',
		'december dec',
	],
	weekdays: [
		'sunday sun',
		'monday mon',
		'tuesday tue tues',
		'wednesday wed weds',
		'thursday thu thur thurs',
		'friday fri',
		'saturday sat',
	],
	trueWords: 'yes y yep yeah yup true done ✓ ✔ ✅ ☑ 👍',
	falseWords: 'no n nope nah false none ✗ ✘ ✖ ❌ 🚫 👎',
	numberParts: {},
	phrases: {},
};

export const SMALL_NUMBERS = indexWords([
	'zero nil',
	...createWordSet(`
		one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
		sixteen seventeen eighteen nineteen
	`),
]);
export const TENS_FROM_TWENTY = indexWords([
	...createWordSet('twenty thirty forty fifty sixty seventy eighty ninety'),
]);
export const FREQUENCY_WORDS: ReadonlyMap<string, number> = new Map(
	Object.entries({ once: 1, twice: 2, thrice: 3 }),
);

export const REPETITION_COUNT_BY_WORD: ReadonlyMap<string, number> = new Map(
	Object.entries({ single: 1, singles: 1, double: 2, doubles: 2, triple: 3, triples: 3 }),
);

/** A base form, then its irregular forms. */
const IRREGULAR_VERBS = `
	eat ate eaten, bleed bled, blow blew blown, break broke broken, build built, burn burnt,
	catch caught, dig dug, draw drew drawn, drink drank drunk, drive drove driven, fall fell fallen,
	feed fed, feel felt, find found, fly flew flown, freeze froze frozen, grind ground,
	grow grew grown, hang hung, hear heard, hold held, lay laid, light lit, lose lost, pay paid,
	ride rode ridden, rise rose risen, run ran, see saw seen, sell sold, send sent, shoot shot,
	sit sat, sleep slept, sow sown, spend spent, sting stung, swim swam swum, throw threw thrown,
	wake woke woken, wear wore worn, win won, write wrote written
`;
export const BASE_FORM_BY_WORD: ReadonlyMap<string, string> = new Map(
	IRREGULAR_VERBS.split(',').flatMap((row) => {
		const [baseForm = '', ...forms] = row.trim().split(' ');
		return forms.map((form) => [form, baseForm] as const);
	}),
);

export const SENTENCE_SEPARATORS = createWordSet('. ! ? ; |', ['\n']);
export const CLAUSE_SEPARATORS = createWordSet(', ( ) — • ·', SENTENCE_SEPARATORS);
export const CONJUNCTIONS = createWordSet(
	'and but so then though although because cos cause which whereas while yet plus comma &',
);
export const LABEL_SEPARATORS = createWordSet(': = - —');
/** These join values into one notation: "120/80", "18 → 36". */
export const RUN_OPERATORS = createWordSet('/ → > x * over');
export const DEFINITE_DETERMINERS = createWordSet('the my our your his her their its each every');
export const DETERMINERS = createWordSet('a an', DEFINITE_DETERMINERS);
export const COPULAS = createWordSet('is was are were');
/** Words before a value that do not change what it measures. */
export const APPROXIMATORS = createWordSet(
	'~ about approx approximately roughly nearly almost maybe probably exactly ca circa',
	combineWords('just slightly a_little a_bit', 'under over'),
);
/** Words between a label and its value: "pH reads 6.4". */
export const LINKING_WORDS = createWordSet(
	`at of to for around only just still now like a an been avg average averaged averaging total
	reads read reading says said shows showed hit reached measured its today tonight level score
	count size x actually currently holding sitting solid steady`,
	APPROXIMATORS,
	COPULAS,
);
/** Linking words that can also stand for a field: "level 27" for "Tank level". */
export const MEASURE_NOUNS = createWordSet('level score count average averaged averaging');
export const HOUR_BY_PART_OF_DAY: ReadonlyMap<string, number> = new Map(
	Object.entries({
		morning: 8,
		noon: 12,
		midday: 12,
		afternoon: 15,
		evening: 19,
		night: 21,
		tonight: 21,
	}),
);
/** Weekday abbreviations that are also ordinary words. */
export const AMBIGUOUS_WEEKDAYS = createWordSet('sat sun');

/** Words that never name the subject of a measurement. */
export const FUNCTION_WORDS = createWordSet(
	`i im ive we he she it they you me them that there here one in out on off into from with w/
	without by over under up down along through across despite against during until since when as if or not no be am
	pm has have had did do done got get gave took used went came made all both very really quite
	pretty bit too also already ish times flat overall altogether straight long vs versus than
	instead wasnt didnt please ok okay overnight after before again this`,
	CONJUNCTIONS,
	DETERMINERS,
	LINKING_WORDS,
	HOUR_BY_PART_OF_DAY.keys(),
);
/**
 * Words that say nothing about what a value measures: pronouns, adverbs, verbs of measurement and
 * opinions. Unlike a function word, each can still be an ordinary label, such as "finished".
 */
export const FILLER_WORDS = createWordSet(
	`er erm um uh hmm hm oh ah ugh wow yay lol yes yeah nope well hes shes weve theyre him us mine hers
	ours theirs these those some any back right way even much more less somehow somewhere anyway
	perhaps barely finally basically literally honestly definitely easily apparently eventually
	slightly totally mostly hardly fairly nicely a_bit a_touch a_little a_lot at_all at_last so_far
	kind_of sort_of or_so bang_on spot_on close_to as_usual id_say call_it think guess reckon say
	first_time that_one last_one other_one next_to next_day next_morning have_to_say could_only
	gets getting give given giving go goes gone come comes coming make makes take taken doing being
	put lasted managed ended finished stopped settled stayed staying stuck sits held hovering landed
	clocked counted logged recorded showing tested checked seems looks looking felt feels feeling
	dropped fell fallen rose risen climbed jumped crept creeping dipped bumped upped lowered raised
	good great nice lovely decent fine easy gentle quick slow hard heavy perfect normal healthy new
	bad awful terrible poor rough mere whopping full whole better worse stable unchanged same
	early late first sorry oops whoops`,
	FUNCTION_WORDS,
);

/** Words that number the entries of a journal. As part of a longer name they are no label. */
export const SEQUENCE_WORDS = createWordSet(
	'day week wk month year nr number batch round set session attempt',
);
/** Words whose number is an identifier: "day 3", "lane 4". */
export const INDEX_WORDS = createWordSet(
	'lot zone chapter ch episode version stage phase lane room route hole grade size model',
	SEQUENCE_WORDS,
);
/** Words before a time of day: "at 7:05". */
export const CLOCK_PREFIXES = createWordSet(
	'at @ by until till til from to since before around bed bedtime woke wake up alarm start started',
);
/** An hour after one of these and "at" is a time of day: "woke at 3". */
export const WAKING_WORDS = createWordSet('up woke wake awake alarm');
export const BEDTIME_WORDS = createWordSet('bed bedtime asleep sleep', WAKING_WORDS);
/** "At" and "a" stand for the translated connector of "23h à 7h". */
export const RANGE_CONNECTORS = createWordSet('to until till til - — → awake at a');

const PERIODS = 'week wk weekend month year season summer winter time session batch visit';

/** At the start of a sentence, these make all of it a plan. */
export const FUTURE_WORDS = createWordSet(
	'tomorrow tmrw plan todo reminder',
	combineWords('next', PERIODS),
);
/** Words that state that a value is intended or expected, not measured. */
export const PLAN_WORDS = createWordSet(
	`goal target aim aiming aimed shooting_for going_for planned planning wanted due supposed meant
	expected expecting recommended recommends advertised limit ideal ideally predicted forecast gw
	asked_for paying_for calls_for calling_for quoted`,
	FUTURE_WORDS,
	combineWords(
		'manual recipe instructions label pattern guide packet pack bottle tin bag box book doctor vet coach',
		'says say said suggests',
	),
);
/** Words that open a wish, a condition, a purchase or advice, which may end before the value. */
export const INTENTION_WORDS = createWordSet(`
	if unless should would could might will ill itll wont gonna going_to must need needs want wants
	wanna hoping hope hoped hopefully wish try trying next remember remind dont_forget ordered order
	buy bought booked thinking thought promised have_to has_to id_like prescribed suggested ought missed failed
`);
/** Words before a value that the measurement is compared with. */
export const COMPARISON_WORDS = createWordSet(
	'vs versus instead_of compared_to compared_with than beats beating previous previously not',
	combineWords('up down', 'from'),
);
/** These precede an earlier value ("from 82 kg"), or a value of the entry ("8 tops from 15 attempts"). */
export const ORIGIN_PREFIXES = createWordSet('from');
/** Words before the time of something other than the entry. */
export const OTHER_TIME_PREFIXES = createWordSet(
	'since until till to from by before after as like',
	COMPARISON_WORDS,
);
/** Words that date a value before the entry's own. */
export const PAST_WORDS = createWordSet(
	'earlier initially originally at_first started_at starting reckoned usually normally typically used_to sw',
	combineWords('last', PERIODS),
	combineWords(PERIODS, 'ago'),
);
/** Words that make a value the sum of several entries. */
export const PERIOD_TOTAL_WORDS = createWordSet(
	'lifetime ytd for_the_week',
	combineWords('this for_the', 'month season year'),
	combineWords('weekly monthly yearly running', 'total'),
);
export const PRESENT_TIME_WORDS = createWordSet(
	'now current currently today todays tonight this_morning this_evening this_week this_time',
);
/** Words that mark the entry's own value among others. */
export const PRESENT_WORDS = createWordSet(
	'this_one actual actually mine got managed cw',
	PRESENT_TIME_WORDS,
);
export const TOTAL_WORDS = createWordSet('total altogether overall in_the_end all_in all_up');
/** Words before a part of the previous values: "10 km 50:30, first 5k in 26:00". */
export const PART_WORDS = createWordSet('first last final fastest including incl');
/** As a clause's subject, these make its values someone else's. A child or parent can be a journal's subject. */
export const OTHER_PERSON_WORDS = createWordSet(`
	mate friend buddy neighbour neighbor colleague coworker boss bloke guy lady someone somebody
	wife husband partner girlfriend boyfriend brother sister cousin hers theirs
`);
export const FIRST_PERSON_WORDS = createWordSet('i im ive me we us');
/** Words between a value and its replacement. */
export const CORRECTION_WORDS = createWordSet(`
	sorry correction oops whoops typo misread miscounted recounted i_mean i_meant tell_a_lie my_bad
	scratch_that make_that make_it hang_on actually wait rather nope no now more_like *
`);
const CHANGE_VERBS =
	'up down lost gained grew grown dropped rose risen fell fallen increased decreased';
/** Words before an amount of change or a bound: "down 2 kg", "below 50%". */
export const CHANGE_PREFIXES = createWordSet(
	`${CHANGE_VERBS} extra every + < below above under sub between`,
	combineWords(CHANGE_VERBS, 'by another'),
);
/** These can also precede a measurement: "drained by 3:10". */
export const WEAK_CHANGE_PREFIXES = createWordSet('by least');
const TIME_OFFSET_SUFFIXES = createWordSet('ago later late early old');
/** Beside these, a duration tends to be that of something else: "after a 10 min warm-up". */
export const SEQUENCE_PREPOSITIONS = createWordSet('after before');
/** Cues that apply only to a duration. */
export const DURATION_CUE_WORDS = createWordSet(
	'pace split splits',
	TIME_OFFSET_SUFFIXES,
	SEQUENCE_PREPOSITIONS,
);
/** Words after an amount of change or an offset: "2 kg lighter", "10 min late". */
export const CHANGE_SUFFIXES = createWordSet(
	`
	earlier more less fewer extra heavier lighter faster slower quicker longer
	shorter taller higher lower warmer colder cooler hotter bigger smaller finer coarser short old
	chance away apart ahead remaining each new
`,
	TIME_OFFSET_SUFFIXES,
);
/** Statistics and rates that differ from the field whose label they accompany: "max hr". */
export const QUALIFIERS = createWordSet(
	'max maximum min minimum peak lowest highest pace split splits ratio',
);
/** Activities whose duration a note on any topic mentions in passing. */
export const OTHER_ACTIVITY_WORDS = createWordSet(
	'drove waited queued delayed warmup bloom bloomed',
);
/** Words that make a label describe the surroundings: "room temp". */
export const AMBIENT_WORDS = createWordSet('air room ambient outside outdoor');

export const VERB_NEGATIONS = createWordSet('never didnt dont havent hasnt hadnt couldnt cant');
export const NEGATIONS = createWordSet(
	`no not non none nothing un without w/o wasnt werent isnt forgot forgotten skipped skip skipping
	missed neither nor avoided ran_out run_out stopped_taking stopped_my stopped_the ❌ 🚫`,
	VERB_NEGATIONS,
);
/** Words that negate only the next word: "off leash", "nearly capsized". */
export const ADJACENT_NEGATIONS = createWordSet('zero off nearly almost stopped quit paused');
/** Negations that can follow a label: "meds skipped". */
export const TRAILING_NEGATIONS = createWordSet(
	'not skipped missed forgotten forgot cancelled canceled stopped paused off free gone',
);
/** Words that turn a negation into a degree: "swelling not too bad". */
export const DEGREE_WORDS = createWordSet('too so as very much bad up down');

/** Caption words of a screenshot that denote something other than the current measurement. */
export const OTHER_STATISTIC_WORDS = createWordSet(
	`best record longest fastest remaining left change loss lost trend week weekly month monthly year yesterday
	starting ago next threshold previous vs`,
	PLAN_WORDS,
	PAST_WORDS,
	PERIOD_TOTAL_WORDS,
	QUALIFIERS,
);
export const CURRENT_CAPTION_WORDS = createWordSet('today todays now current latest day daily');
export const NEUTRAL_CAPTION_WORDS = createWordSet(
	'result measurement time duration workout activity summary volume rate hours',
	CURRENT_CAPTION_WORDS,
);

/** Field labels that a notation implies. */
export const FIELD_LABELS = {
	sets: createWordSet('set sets round rounds intervals'),
	repetitions: createWordSet('rep reps repetitions repeats'),
	load: createWordSet('weight load'),
	effort: createWordSet('rpe effort'),
	score: createWordSet('rating score stars quality note'),
	pace: createWordSet('pace split'),
	water: createWordSet('water'),
	entryDate: createWordSet('date day when'),
	freeText: createWordSet('note notes comment comments remark remarks description'),
	/** These state a dimension, not a substance, and so suit an amount of anything. */
	dimension: createWordSet(
		'weight load mass volume amount dose distance length height time duration session temperature cost price calories',
	),
};

/** Words that a name or alias implies, unless the topic uses the word itself. */
export const IMPLIED_ALIASES: ReadonlyMap<string, readonly string[]> = new Map(
	Object.entries({
		weight: ['wt', 'weighed', 'scale'],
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
		max: ['maximum', 'top'],
		top: ['max'],
		average: ['avg'],
		original: ['starting', 'initial'],
		final: ['finished', 'ended'],
		medication: ['pill', 'tablet', 'medicine'],
		odometer: ['mileage'],
		pressure: ['barometer'],
		pulse: ['hr', 'heart rate'],
		'heart rate': ['hr', 'pulse'],
		systolic: ['top', 'upper'],
		diastolic: ['bottom'],
		glucose: ['sugar', 'bg'],
		elevation: ['climb', 'ascent', 'gain', 'vert', 'uphill'],
		'wake ups': ['awake', 'awakenings'],
		reps: ['rm'],
		rating: ['give it', 'gave it'],
	}),
);
