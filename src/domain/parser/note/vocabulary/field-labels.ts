import { createWordSet } from '@/domain/parser/readers/word-set';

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
	'weight load mass volume amount dose distance length height time duration session temperature cost price',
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
		pressure: ['barometer'],
		pulse: ['hr'],
		'heart rate': ['hr', 'pulse'],
	}),
);
